import { decimal, divide, fitsDecimals, type Numeric } from '../decimal';
import { MAX_LENGTH } from '../limits';
import { faultIn } from '../numberRules';
import { formatExact } from '../wording/format';
import { evaluate } from './evaluate';
import type { DecimalMark, FieldRule } from './fieldRules';
import { fraction, times } from './fraction';
import { pastDoubt } from './numerals';
import {
  askForNumber,
  mendableText,
  unfinishedText,
  Unreadable,
  wrongText,
  type Reading,
  type Value,
} from './reading';
import { spell, tokenize, type Token } from './tokens';
import { unitNamed } from './units';

const TOO_LONG = `Use at most ${MAX_LENGTH.sum} characters`;

/** A decimal on its own, or with the very unit that the field is in. */
function isPlain([first, second, ...rest]: readonly Token[], { unit = '' }: FieldRule): boolean {
  if (first?.kind !== 'number' || first.spelling.includes('/') || rest.length > 0) return false;
  return !second || (second.kind === 'unit' && second.unit.size === unitNamed(unit).size);
}

/** With spaces if it then still fits a field, in any region. */
function spellToFit(tokens: readonly Token[], rule: FieldRule): string {
  const sum = [spell(tokens, ' '), spell(tokens, '')].find(
    (spelling) => pastDoubt(spelling, rule, ',').length <= MAX_LENGTH.sum,
  );
  if (!sum) throw wrongText(TOO_LONG);
  return sum;
}

function valueOf(text: string, rule: FieldRule, mark: DecimalMark): Value {
  if (text.trim().length > MAX_LENGTH.sum) throw wrongText(TOO_LONG);
  const tokens = tokenize(text, rule, mark);
  const { top, bottom } = times(evaluate(tokens, rule), fraction(rule.factor ?? 1));
  const isSum = !isPlain(tokens, rule);
  if (isSum && !rule.rounding) throw wrongText(askForNumber(rule));

  // A plain number keeps every decimal that was typed, so that too many are refused.
  const decimals = isSum || rule.factor ? rule.decimals : MAX_LENGTH.sum;
  const value = divide(top, bottom, decimals, rule.rounding ?? 'nearest');
  const isNegative = top.times(bottom).lt(0);
  const fault = faultIn(isNegative ? decimal(-1) : value, rule);
  if (fault && isSum) throw mendableText(`That comes to ${formatExact(value)}. ${fault}`);
  if (fault) throw (value.eq(0) ? unfinishedText : wrongText)(fault);
  return {
    status: 'value',
    value: value.abs().toNumber(),
    sum: isSum ? spellToFit(tokens, rule) : null,
    isRounded: !value.times(bottom).eq(top),
    hasUnits: tokens.some(({ kind }) => kind === 'unit'),
  };
}

function read(text: string, rule: FieldRule, mark: DecimalMark): Reading {
  try {
    return valueOf(text, rule, mark);
  } catch (stop) {
    if (stop instanceof Unreadable) return stop.reading;
    throw stop;
  }
}

/** The one reader of every number field: plain numbers, fractions, units and sums. */
export function readNumber(text: string, rule: FieldRule, mark: DecimalMark): Reading {
  const reading = read(text, rule, mark);
  if (reading.status !== 'ambiguous' || !reading.choices) return reading;

  // Only what the field allows is offered.
  const outcomes = reading.choices.map((choice) => ({
    choice,
    outcome: read(choice.text, rule, mark),
  }));
  const choices = outcomes.flatMap(({ choice, outcome }) =>
    outcome.status === 'wrong' ? [] : choice,
  );
  if (choices.length === 0) return outcomes[0]?.outcome ?? reading;
  return choices.length > 1 ? reading : { ...reading, message: 'Do you mean this?', choices };
}

/** A stored number or sum as its field shows it, so that it reads as itself with no question. */
export function fieldText(
  stored: Numeric | string | null | undefined,
  rule: FieldRule,
  mark: DecimalMark,
): string {
  if (stored === null || stored === undefined) return '';
  if (typeof stored === 'string') return pastDoubt(stored, rule, mark);
  const value = decimal(stored);
  const isInCents = rule.currency !== undefined && fitsDecimals(value, 2);
  return pastDoubt(value.toFixed(isInCents ? 2 : undefined), rule, mark);
}
