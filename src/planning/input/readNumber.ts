import { decimal, type Numeric } from '../decimal';
import { faultIn } from '../numberRules';
import type { FieldRule } from './fieldRules';

export type Reading =
  | { value: number; fault?: undefined; choices?: undefined }
  /** `choices` holds each thing that ambiguous text could mean. */
  | { value?: undefined; fault: string; choices?: number[] };

/** 12, 12.5, 12,5, .5, 5. */
const PLAIN = /^(?=.*\d)(\d*)[.,]?(\d*)$/;
/** 1,234.5 and 1,20,000; 1.234,5; 1 234,5 and 1'234.5. Each captures the whole part and the fraction. */
const GROUPED = [
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
];
/** Arabic, Persian and full-width digits, each of which has its value in its last four bits. */
const OTHER_DIGITS = /[٠-٩۰-۹０-９]/g;
const LONGEST = 64;

function bare(text: string, signs: readonly string[] = []): string {
  const typed = text.trim().toLowerCase();
  const known = signs
    .map((sign) => sign.trim().toLowerCase())
    .filter((sign) => /^[^\d.,]/.test(sign));
  const before = known.find((sign) => typed.startsWith(sign)) ?? '';
  const after = known.find((sign) => typed.endsWith(sign)) ?? '';
  return typed
    .slice(before.length, typed.length - after.length)
    .trim()
    .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace('٫', '.');
}

function valueBy(pattern: RegExp, text: string) {
  const [, whole, fraction = ''] = pattern.exec(text) ?? [];
  return whole === undefined ? [] : [decimal(`0${whole.replace(/\D/g, '')}.${fraction}0`)];
}

/** Reads a number as people type it, the same way in every region. */
export function readNumber(text: string, rule: FieldRule): Reading {
  const typed = text.length > LONGEST ? '' : bare(text, rule.signs);
  const values = [PLAIN, ...GROUPED].flatMap((pattern) => valueBy(pattern, typed));
  const [value] = values;
  if (!value) {
    const forNegative = /^[-−]/.test(typed) && faultIn(decimal(-1), rule);
    return { fault: forNegative || `Enter a number, such as ${rule.example}` };
  }

  const fault = faultIn(value, rule);
  // A lone point is the decimal mark. It is in doubt only where three decimals have no use: €1.200.
  const isAmbiguous = values.length > 1 && (typed.includes(',') || (rule.decimals < 3 && !fault));
  const choices = values
    .filter((choice) => !faultIn(choice, rule))
    .map((choice) => choice.toNumber());
  if (isAmbiguous && choices.length > 0) {
    return { fault: choices.length > 1 ? 'Which do you mean?' : 'Do you mean this?', choices };
  }
  return fault ? { fault } : { value: value.toNumber() };
}

const ENDINGS = ['', '0', '1', '00', '000', '.0', ',0', ',000', '0,000', '00,000'];

/** Whether typing on could still make this a valid number. */
export function canBecomeValid(text: string, rule: FieldRule): boolean {
  const restOfSigns = (rule.signs ?? []).flatMap((sign) =>
    [...sign].map((_, index) => sign.slice(index)),
  );
  return [...ENDINGS, ...restOfSigns.flatMap((rest) => [rest, `${rest}1`])].some(
    (ending) => !readNumber(text + ending, rule).fault,
  );
}

/** A stored number as its field shows it. */
export const fieldText = (value: Numeric | undefined): string =>
  value === undefined ? '' : decimal(value).toFixed();

export const moneyText = (value: Numeric | null | undefined): string =>
  value === undefined || value === null ? '' : decimal(value).toFixed(2);
