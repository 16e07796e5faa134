import { decimal } from '../decimal';
import { faultIn } from '../numberRules';
import type { FieldRule } from './fieldRules';
import { fraction, minus, over, plus, times, type Fraction } from './fraction';
import { askForNumber, mendableText, unfinishedText, wrongText, type Unreadable } from './reading';
import type { Sign, Token } from './tokens';
import { unitNamed, type Unit } from './units';

/** An amount in the material's own unit, or for lengths in a power of it. A bare number has power 0. */
interface Measure {
  amount: Fraction;
  power: number;
}

const HUNDRED = fraction(100);

/**
 * Works a sum out exactly, by recursive descent:
 *
 *     sum     = product { (+ | −) (number % | product) }
 *     product = measure { (× | ÷) measure }
 *     measure = operand [ unit { number smaller-unit } ]
 *     operand = number | "(" sum ")"
 */
export function evaluate(tokens: readonly Token[], rule: FieldRule): Fraction {
  const own = unitNamed(rule.unit ?? '');
  let at = 0;

  const take = (...signs: Sign[]) => signs.find((sign) => tokens[at]?.kind === sign && ++at);

  const wrongKind = () =>
    mendableText(
      own.power > 1
        ? `Give each length its unit, so that it comes to ${rule.unit}`
        : `That does not come to ${rule.unit}. Check its units`,
    );

  function unexpected(): Unreadable {
    const rest = tokens
      .slice(at)
      .map(({ kind }) => kind)
      .join(' ');
    if (rest === '') return unfinishedText('Close the bracket');
    if (rest.startsWith(')')) return wrongText('A bracket is closed that was never opened');
    if (rest.startsWith('%')) return wrongText('Put a percentage after + or −, as in 19.90 − 10%');
    if (tokens[at - 1]?.kind === '%') {
      return wrongText('Put brackets around the sum with the percentage');
    }
    // `1 2` may be on its way to `1 200` or `1 2/3`.
    const isBegun = /^number( ÷( number)?)?$/.test(rest);
    return (isBegun ? unfinishedText : wrongText)('Put + − × or ÷ between the numbers');
  }

  function operand(): Measure {
    const token = tokens[at++];
    if (token?.kind === 'number') return { amount: token.amount, power: 0 };
    if (token?.kind === '(') {
      const inner = sum();
      if (!take(')')) throw unexpected();
      return inner;
    }
    if (at > 1) {
      throw token
        ? wrongText('A number is missing from the sum')
        : unfinishedText('Finish the sum');
    }
    const forNegative = token?.kind === '−' && faultIn(decimal(-1), rule);
    throw (token ? wrongText : unfinishedText)(forNegative || askForNumber(rule));
  }

  const converted = (amount: Fraction, { size, power }: Unit) =>
    times(amount, fraction(size ** power, own.size ** power));

  function measure(): Measure {
    const first = operand();
    let last = tokens[at];
    if (last?.kind !== 'unit') return first;
    if (first.power !== 0) throw wrongKind();
    const { power } = last.unit;
    let amount = converted(first.amount, last.unit);
    for (at += 1; ; at += 2) {
      const [part, next] = [tokens[at], tokens[at + 1]];
      if (part?.kind !== 'number') break;
      if (!next) throw unfinishedText(`Give ${part.spelling} its unit`);
      if (next.kind !== 'unit' || next.unit.power !== power || next.unit.size >= last.unit.size) {
        break;
      }
      amount = plus(amount, converted(part.amount, next.unit));
      last = next;
    }
    return { amount, power };
  }

  function product(): Measure {
    let { amount, power } = measure();
    for (let sign; (sign = take('×', '÷'));) {
      const right = measure();
      if (sign === '÷' && right.amount.top.eq(0)) throw mendableText('Nothing can be divided by 0');
      amount = (sign === '×' ? times : over)(amount, right.amount);
      power += sign === '×' ? right.power : -right.power;
    }
    return { amount, power };
  }

  function percentageOf({ amount, power }: Measure): Measure {
    const share = over(operand().amount, HUNDRED);
    take('%');
    return { amount: times(amount, share), power };
  }

  /** A term with no unit is in the material's. */
  const powerOf = ({ power }: Measure) => power || own.power;

  function sum(): Measure {
    let total = product();
    for (let sign; (sign = take('+', '−'));) {
      const term = tokens[at + 1]?.kind === '%' ? percentageOf(total) : product();
      if (powerOf(term) !== powerOf(total)) throw wrongKind();
      total = {
        amount: (sign === '+' ? plus : minus)(total.amount, term.amount),
        power: total.power || term.power,
      };
    }
    return total;
  }

  const result = sum();
  if (at < tokens.length) throw unexpected();
  if (powerOf(result) !== own.power) throw wrongKind();
  return result.amount;
}
