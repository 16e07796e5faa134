import type { GenericSchema } from 'valibot';
import type { DecimalMark, FieldRule } from './fieldRules';
import { fieldText, readNumber } from './readNumber';

/** A record's fields as a form holds them: each number is the text that was typed. */
export type AsTyped<Input> = {
  [Name in keyof Input]: NonNullable<Input[Name]> extends number ? string : Input[Name];
};

/** How a record becomes a form's text, and what is typed there a record. */
export interface FormReader<Values, Input> {
  /** What the form holds when it opens. */
  start(mark: DecimalMark): Values;
  /** The schema that storage checks too. */
  schema: GenericSchema<unknown, Input>;
  /** Reads each number. One that cannot be read is undefined, which the schema refuses. */
  read(values: Values, mark: DecimalMark): Record<keyof Input, unknown>;
  /** Mends a draft's references to records that have gone since it was typed. */
  refit?(values: Values): Values;
}

/** The number in each field that has a rule: null where it may be blank and is, undefined where it fails. */
export function readNumbers<Name extends string>(
  values: Record<NoInfer<Name>, string>,
  rules: Record<Name, FieldRule>,
  mark: DecimalMark,
) {
  const numbers = {} as Record<Name, number | null | undefined>;
  for (const name in rules) {
    const isLeftOut = rules[name].isOptional && values[name].trim() === '';
    numbers[name] = isLeftOut ? null : readNumber(values[name], rules[name], mark).value;
  }
  return numbers;
}

/** The text of each field that has a rule, blank where there is no number yet. */
export function fieldTexts<Name extends string>(
  record: Record<NoInfer<Name>, number | null> | undefined,
  rules: Record<Name, FieldRule>,
  mark: DecimalMark,
) {
  const texts = {} as Record<Name, string>;
  for (const name in rules) texts[name] = fieldText(record?.[name], rules[name], mark);
  return texts;
}
