import * as fc from 'fast-check';

/** Decimals with these places up to a maximum, half of them of an everyday size. */
const decimals = (places, least, most) =>
  fc
    .oneof(
      fc.bigInt(BigInt(least), BigInt(Math.min(most, 50) * 10 ** places)),
      fc.bigInt(BigInt(least), BigInt(most * 10 ** places)),
    )
    .map((digits) => Number(`${digits}e-${places}`));

export const quantity = decimals(4, 1, 1e9);
export const money = decimals(2, 0, 1e9);
export const waste = decimals(2, 0, 100);

const AWKWARD = [
  'a',
  'Z',
  ' ',
  '"',
  "'",
  '\\',
  '/',
  '\n',
  '\t',
  '{',
  '}',
  '[',
  ']',
  ',',
  ':',
  '²',
  'é',
  '🧱',
  '\u2028',
  '%',
];

export const text = (maxLength = 12) => fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength });
export const name = text(10).map((rest) => `m${rest}`);
