import { decimal, divide } from '../decimal';
import type { DecimalMark, FieldRule } from './fieldRules';
import { fraction, plus, type Fraction } from './fraction';
import { askForNumber, unfinishedText, wrongText } from './reading';

/** One number as it was typed: its amount, or else the spellings of each thing that it could mean. */
export type Numeral = { typed: string } & (
  { amount: Fraction; spelling: string; meanings?: undefined } | { meanings: string[] }
);

/** 12, 12.5, 12,5, .5, 5. */
const PLAIN = /^(?=.*\d)(\d*)[.,]?(\d*)$/;
/** 1,234.5 and 1,20,000; 1.234,5; 1 234,5 and 1'234.5. Each captures the whole part and the decimals. */
const GROUPED = [
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
];
const DIGITS = /^(?:[1-9]\d{0,2}(?:[ '’]\d{3})+(?!\d)(?:[.,]\d*)?|[\d.,]+)/;
/** A lone mark, or a grouped number whose last group is not whole yet. */
const BEGUN = /^(?:[.,]|[1-9]\d{0,2}([.,])(?:\d{2,3}\1)+\d{0,2})$/;
/** 1/2, 30 1/2 and 12-1/2. */
const FRACTION = /^(?:(\d+)([ -]))?(\d+)\/(\d+)(?![\d.,])/;
/** A point with three digits after it, which could be grouping thousands. */
const THREE_DECIMALS = /(^|[^\d.])[1-9]\d{0,2}\.\d{3}(?!\d)/g;

/** Whether `2.131` could be 2131 here: money has no use for a third decimal. */
const doubtsEveryPoint = (rule: FieldRule, mark: DecimalMark) => mark === ',' || rule.decimals < 3;

/** Text in the app's own spelling, with a fourth decimal wherever three would be asked about. */
export const pastDoubt = (text: string, rule: FieldRule, mark: DecimalMark): string =>
  doubtsEveryPoint(rule, mark) ? text.replace(THREE_DECIMALS, (number) => `${number}0`) : text;

export function readFraction(text: string): Numeral | null {
  const [typed, whole, joint, top = '', bottom = ''] = FRACTION.exec(text) ?? [];
  if (!typed || Number(bottom) === 0) return null;
  const part = fraction(top, bottom);
  if (!whole) return { typed, amount: part, spelling: typed };
  if (part.top.gte(part.bottom) || top.startsWith('0')) return null;
  // The space of `2 100/250` could be grouping thousands.
  if (joint === ' ' && top.length === 3) {
    return { typed, meanings: [`(${whole} + ${top}/${bottom})`, typed.replace(' ', '')] };
  }
  if (joint === ' ') return { typed, amount: plus(fraction(whole), part), spelling: typed };

  const exact = divide(part.top, part.bottom, 6, 'down');
  const meanings =
    exact.times(bottom).eq(top) && Number(whole) > 0
      ? [exact.plus(whole).toFixed(), exact.neg().plus(whole).toFixed()]
      : [typed.replace('-', ' '), typed.replace('-', ' − ')];
  return { typed, meanings };
}

export function readDecimal(text: string, rule: FieldRule, mark: DecimalMark): Numeral | null {
  const [typed] = DIGITS.exec(text) ?? [];
  if (!typed) return null;
  const meanings = [PLAIN, ...GROUPED].flatMap((pattern) => {
    const [, whole, decimals = ''] = pattern.exec(typed) ?? [];
    return whole === undefined
      ? []
      : decimal(`0${whole.replace(/\D/g, '')}.${decimals}0`).toFixed();
  });
  const [spelling, other] = meanings;
  if (!spelling) throw (BEGUN.test(text) ? unfinishedText : wrongText)(askForNumber(rule));

  const isInDoubt = other && (/,|0$/.test(typed) || doubtsEveryPoint(rule, mark));
  return isInDoubt ? { typed, meanings } : { typed, amount: fraction(spelling), spelling };
}
