import { least } from '../lists';
import type { DecimalMark, FieldRule } from './fieldRules';
import type { Fraction } from './fraction';
import { pastDoubt, readDecimal, readFraction } from './numerals';
import { askForNumber, unfinishedText, Unreadable, wrongText } from './reading';
import { relativesOf, unitNamed, type Unit } from './units';

export type Sign = '+' | '−' | '×' | '÷' | '(' | ')' | '%';

export type Token =
  | { kind: 'number'; amount: Fraction; spelling: string }
  | { kind: 'unit'; unit: Unit }
  | { kind: Sign };

const TYPED_SIGNS: [Sign, string][] = [
  ['+', '+'],
  ['−', '−-'],
  ['×', '×x*·'],
  ['÷', '÷/'],
  ['(', '('],
  [')', ')'],
  ['%', '%'],
];

/** Arabic, Persian and full-width digits, each of which has its value in its last four bits. */
const OTHER_DIGITS = /[٠-٩۰-۹０-９]/g;
/** The dash of a round price: `8,-`. */
const NO_CENTS = /(\d[.,])-+(?= ?(?:$|[^\d( .,]))/g;
/** Builders write 5′ 6″ as `5'-6"`. */
const DASHED_INCHES = /^-[\d.,/ ]+(?:["”“″]|'')/;

const tidy = (text: string) =>
  text
    .toLowerCase()
    .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replaceAll('٫', '.')
    .replace(/[–—]/g, '-')
    .replace(
      /(-?)([¼-¾⅐-⅞])/g,
      (_, dash: string, part: string) => (dash || ' ') + part.normalize('NFKD'),
    )
    .replaceAll('⁄', '/')
    .replace(/\s+/g, ' ')
    .trim();

const isLetter = (character = '') => character !== character.toUpperCase();

/** Whether the word is not just the start of a longer one. An x after it is a times sign. */
function startsWithWord(text: string, word: string): boolean {
  if (!text.startsWith(word)) return false;
  const [next = '', second] = text.slice(word.length);
  if (/\d\d/.test(word.slice(-1) + next)) return false;
  return !isLetter(next) || (next === 'x' && !isLetter(second));
}

/** What may stand by a number in this field. A currency's sign has no unit. */
function wordsOf({ unit, signs = [] }: FieldRule): { word: string; unit?: Unit }[] {
  const units = unit === undefined ? [] : relativesOf(unitNamed(unit));
  return [
    ...signs.map((sign) => ({ word: sign.toLowerCase() })),
    ...units.flatMap((unit) => unit.spellings.map((word) => ({ word, unit }))),
  ].filter(({ word }) => /^[^\d.,()+−×÷*/-]/.test(word) && word !== 'x');
}

function refuseWord(rest: string, rule: FieldRule): never {
  const [stray] = /^.[^\d()+−×÷*/-]*/.exec(rest) ?? [''];
  const named = `“${stray.trim()}”`;
  let message = askForNumber(rule);
  if (rule.currency) message = `Enter an amount in ${rule.currency}, without ${named}`;
  else if (rule.unit) message = `Enter a number in ${rule.unit}, without ${named}`;
  else if (rule.unit === '') message = `Choose the unit first, or leave out ${named}`;
  const isBegun =
    /^['’]\d{0,2}$/.test(rest) || wordsOf(rule).some(({ word }) => word.startsWith(rest));
  throw (isBegun ? unfinishedText : wrongText)(message);
}

/** Splits a field's text into numbers, units and signs. It stops at the first number that is in doubt. */
export function tokenize(typedText: string, rule: FieldRule, mark: DecimalMark): Token[] {
  const isMoney = rule.currency !== undefined;
  const text = isMoney ? tidy(typedText).replace(NO_CENTS, '$1') : tidy(typedText);
  const tokens: Token[] = [];
  let words: ReturnType<typeof wordsOf> | undefined;
  let at = 0;

  function ask(typed: string, meanings: string[]): never {
    const choices = meanings.map((meaning) => ({
      label: meaning,
      text: text.slice(0, at) + pastDoubt(meaning, rule, mark) + text.slice(at + typed.length),
    }));
    const message = typed === text ? 'Which do you mean?' : `Which do you mean by ${typed}?`;
    throw new Unreadable({ status: 'ambiguous', message, choices });
  }

  // Each of these takes what it can from the start of the rest, and returns its length.

  function takeNumber(rest: string): number {
    const [feet = ''] = /^\d+['’‘′]/.exec(rest) ?? [];
    const [inches] = (feet && DASHED_INCHES.exec(rest.slice(feet.length))) || [];
    if (inches) {
      ask(
        feet + inches,
        [' ', ' − '].map((joint) => feet + joint + inches.slice(1)),
      );
    }

    // In 100/2/5 the second stroke divides.
    const numeral = (text[at - 1] !== '/' && readFraction(rest)) || readDecimal(rest, rule, mark);
    if (!numeral) return 0;
    if (numeral.meanings) ask(numeral.typed, numeral.meanings);
    tokens.push({ kind: 'number', amount: numeral.amount, spelling: numeral.spelling });
    return numeral.typed.length;
  }

  function takeWord(rest: string): number {
    words ??= wordsOf(rule);
    const longest = least(
      words.filter(({ word }) => startsWithWord(rest, word)),
      (a, b) => b.word.length - a.word.length,
    );
    if (!longest) return 0;
    const { word, unit } = longest;
    if (unit) tokens.push({ kind: 'unit', unit });
    const hasFullStop = isLetter(word.at(-1)) && rest[word.length] === '.';
    return word.length + Number(hasFullStop);
  }

  function takeSign([character = '', next]: string): number {
    if (character === ' ') return 1;
    const [kind] = TYPED_SIGNS.find(([, typed]) => typed.includes(character)) ?? [];
    if (!kind || (kind === '%' && !isMoney) || (character === 'x' && isLetter(next))) return 0;
    tokens.push({ kind });
    return 1;
  }

  while (at < text.length) {
    const rest = text.slice(at);
    at += takeNumber(rest) || takeSign(rest) || takeWord(rest) || refuseWord(rest, rule);
  }
  return tokens;
}

/** The app's own spelling of a sum, with this gap on both sides of each operator. */
export const spell = (tokens: readonly Token[], gap: string): string =>
  tokens
    .map((token, index) => {
      if (token.kind === 'number') {
        return (tokens[index - 1]?.kind === 'unit' ? ' ' : '') + token.spelling;
      }
      if (token.kind === 'unit') {
        return (/^[′″]/.test(token.unit.symbol) ? '' : ' ') + token.unit.symbol;
      }
      return '()%'.includes(token.kind) ? token.kind : gap + token.kind + gap;
    })
    .join('');
