import type { FieldRule } from './fieldRules';
import { unitNamed } from './units';

/** A sign that a phone's number pad lacks. */
export interface Key {
  label: string;
  /** What a screen reader says. */
  name: string;
  /** What it types. */
  text: string;
}

const key = (text: string, name: string): Key => ({ label: text.trim(), name, text });

const OPERATORS = [
  key(' + ', 'Plus'),
  key(' − ', 'Minus'),
  key(' × ', 'Times'),
  key(' ÷ ', 'Divided by'),
  key('(', 'Open bracket'),
  key(')', 'Close bracket'),
];
const MONEY_KEYS = [...OPERATORS, key('%', 'Per cent')];

const KEYS_BY_FAMILY: Record<string, Key[] | undefined> = {
  metres: [...OPERATORS, key(' m', 'Metres'), key(' cm', 'Centimetres'), key(' mm', 'Millimetres')],
  feet: [
    ...OPERATORS,
    key('′ ', 'Feet'),
    key('″', 'Inches'),
    key('½', 'Half'),
    key('¼', 'Quarter'),
    key('¾', 'Three quarters'),
  ],
  litres: [...OPERATORS, key(' ml', 'Millilitres'), key(' L', 'Litres')],
  gallons: [...OPERATORS, key(' qt', 'Quarts'), key(' gal', 'Gallons')],
  grams: [...OPERATORS, key(' g', 'Grams'), key(' kg', 'Kilograms')],
  pounds: [...OPERATORS, key(' oz', 'Ounces'), key(' lb', 'Pounds')],
};

/** Null for a field that takes no sums. */
export function keysFor({ unit, currency }: FieldRule): readonly Key[] | null {
  if (unit !== undefined) return KEYS_BY_FAMILY[unitNamed(unit).family] ?? OPERATORS;
  return currency === undefined ? null : MONEY_KEYS;
}

/** The text with the key typed over the selection, and where the cursor then stands. */
export function typeKey(text: string, { start, end }: { start: number; end: number }, key: Key) {
  const before = (text.slice(0, start) + key.text).replace(/ +/g, ' ');
  const after = before.endsWith(' ') ? text.slice(end).trimStart() : text.slice(end);
  return { text: before + after, cursor: before.length };
}
