import * as fc from 'fast-check';
import { moneyIn, PACKS_FIELD, quantityIn, WASTE_FIELD } from '@/planning/input/fieldRules';
import { keysFor, typeKey } from '@/planning/input/keys';
import { fieldText, readNumber } from '@/planning/input/readNumber';
import { formatMoney } from '@/planning/wording/format';
import { money, quantity, waste } from '../../support/arbitraries';
import { SEEDED } from '../../support/inputs';

const region = fc.constantFrom('.', ',');
const RUNS = { ...SEEDED, numRuns: 1000 };

/** On pairs of big integers, apart from the app's own arithmetic. */
const OPERATIONS = {
  '+': ([a, b], [c, d]) => [a * d + c * b, b * d],
  '−': ([a, b], [c, d]) => [a * d - c * b, b * d],
  '×': ([a, b], [c, d]) => [a * c, b * d],
  '÷': ([a, b], [c, d]) => [a * d, d === 0n ? 0n : b * c],
};

/** A sum with only the brackets that it needs, and its exact value. `binds` is 1 for + and −, 2 for × and ÷. */
const { randomSum } = fc.letrec((tie) => ({
  randomSum: fc.oneof(
    { maxDepth: 3 },
    fc.tuple(fc.nat(9999), region).map(([cents, mark]) => ({
      text: String(cents / 100).replace('.', mark),
      exact: [BigInt(cents), 100n],
      binds: 3,
    })),
    fc
      .tuple(fc.bigInt(1n, 9n), fc.bigInt(1n, 9n))
      .map((exact) => ({ text: exact.join('/'), exact, binds: 3 })),
    {
      weight: 6,
      arbitrary: fc
        .tuple(tie('randomSum'), fc.constantFrom(...'+−×÷'), tie('randomSum'))
        .map(([left, sign, right]) => {
          const binds = '+−'.includes(sign) ? 1 : 2;
          const side = (part, least) => (part.binds < least ? `(${part.text})` : part.text);
          return {
            text: `${side(left, binds)} ${sign} ${side(right, binds + 1)}`,
            exact: OPERATIONS[sign](left.exact, right.exact),
            binds,
          };
        }),
    },
  ),
}));

test.each([
  ['down', quantityIn('m', 'down'), () => 0n],
  ['up', quantityIn('m', 'up'), (bottom) => bottom - 1n],
  ['half up', moneyIn('EUR'), (bottom) => bottom / 2n],
])('a random sum equals its value in exact fractions, rounded %s once', (_, rule, carry) => {
  fc.assert(
    fc.property(randomSum, region, ({ text, exact }, mark) => {
      const [top, bottom] = exact.map((part) => (exact[1] < 0n ? -part : part));
      const value =
        bottom > 0n &&
        top >= 0n &&
        Number(
          `${(top * 10n ** BigInt(rule.decimals) + carry(bottom)) / bottom}e-${rule.decimals}`,
        );
      const isAllowed = value !== false && value <= rule.max && (value > 0 || rule.allowsZero);
      expect(readNumber(text, rule, mark).value).toBe(isAllowed ? value : undefined);
    }),
    RUNS,
  );
});

const PIECES = [
  ...'0112359.,  +-−×x÷/()%½\'"€\n',
  '500',
  '2.131',
  ' m',
  'cm',
  'm2',
  'ft',
  'İ',
  '\ud83e',
  'constructor',
];
const anyText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 8 }),
  fc.string({ unit: 'binary' }),
  fc
    .tuple(fc.constantFrom('(', '9', '9×', '7÷', '1/7+', '.5+', '1m×'), fc.nat(220))
    .map(([piece, count]) => `${piece.repeat(count)}1`),
  randomSum.map(({ text }) => `${text} + 2.1310`),
);
const anyUnit = fc.oneof(fc.constantFrom('m', 'm²', 'ft', 'pcs'), fc.string({ maxLength: 3 }));

test('no text makes the reader throw, in any field', () => {
  const rule = fc.oneof(
    anyUnit.map((unit) => quantityIn(unit, 'up')),
    fc.constantFrom(moneyIn('EUR'), moneyIn(''), WASTE_FIELD, PACKS_FIELD),
  );
  fc.assert(
    fc.property(anyText, rule, region, (...call) => {
      const { value, message } = readNumber(...call);
      expect(Number.isFinite(value) || message.length > 0).toBe(true);
    }),
    { ...RUNS, numRuns: 4000 },
  );
});

test('a stored number, put back in its field, reads as itself in either kind of region', () => {
  fc.assert(
    fc.property(
      quantity,
      fc.integer({ min: 1, max: 99_999 }),
      waste,
      money,
      region,
      (amount, thousandths, allowance, price, mark) => {
        for (const [value, rule] of [
          [amount, quantityIn('kg', 'up')],
          [thousandths / 1000, quantityIn('kg', 'up')],
          [allowance, WASTE_FIELD],
          [price, moneyIn('EUR')],
        ]) {
          expect(readNumber(fieldText(value, rule, mark), rule, mark).value).toBe(value);
        }
        expect(readNumber(formatMoney(price, 'EUR'), moneyIn('EUR'), mark).value).toBe(price);
      },
    ),
    RUNS,
  );
});

test('so does a stored sum', () => {
  fc.assert(
    fc.property(anyText, anyUnit, region, region, (text, unit, typedIn, openedIn) => {
      const rule = quantityIn(unit, 'down');
      const { value, sum } = readNumber(text, rule, typedIn);
      fc.pre(!!sum);
      expect(readNumber(fieldText(sum, rule, openedIn), rule, openedIn)).toMatchObject({
        value,
        sum,
      });
    }),
    RUNS,
  );
});

test.each([
  ['12', 1, 1, 'Times', '1 × 2', 4],
  ['1 + 2', 2, 3, 'Minus', '1 − 2', 4],
  ['80', 2, 2, 'Centimetres', '80 cm', 5],
])('in %j, from %d to %d, the key %s gives %j', (before, start, end, keyName, after, cursor) => {
  const key = keysFor(quantityIn('m²', 'down')).find((key) => key.name === keyName);
  expect(typeKey(before, { start, end }, key)).toEqual({ text: after, cursor });
});
