import type { Option } from '../comparison';
import { decimal, divide, type Decimal, type Numeric } from '../decimal';
import type { Movement } from '../ledger';
import type { MaterialFigures } from '../materialFigures';
import { cover, shortOf, withOneFewer, type Cover, type OneFewer, type Pack } from '../packs';
import {
  formatAmount,
  formatCount,
  formatExact,
  formatPer,
  formatUnitPrice,
  inUnit,
} from './format';

/** One line of working, in exact values, that can be checked on a calculator. */
export interface Step {
  title: string;
  /** Ends in the sign that leads to the result. */
  working: string;
  result: string;
  note: string;
  tip?: string;
}

const exactly = (value: Numeric, unit: string) => inUnit(formatExact(value), unit);
const packs = (count: number) => formatCount(count, 'pack');

/** `a − b =`, never below 0, and with `≈` where the tolerance turned a tiny difference into none. */
function difference(a: Decimal, b: Numeric, result: Decimal): string {
  const terms = `${formatExact(a)} − ${formatExact(b)}`;
  if (shortOf(decimal(b), a).gt(0)) return `max(0, ${terms}) =`;
  return `${terms} ${a.minus(b).eq(result) ? '=' : '≈'}`;
}

const ceiling = (quantity: Decimal, packSize: number, held: Decimal) =>
  `ceil(${formatExact(quantity)} / ${formatExact(packSize)}) ${held.gte(quantity) ? '=' : '≈'}`;

const costWorking = ({ packs: count, cost }: Cover, { packPrice }: Pack) => ({
  working: `${formatExact(count)} × ${formatAmount(packPrice)} =`,
  result: formatAmount(cost),
});

/** The division in words: 5.06, rounded up. */
function describeQuotient(quantity: Decimal, packSize: number, count: number): string {
  const quotient = divide(quantity, packSize, 2, 'nearest');
  const isExact = quotient.times(packSize).eq(quantity);
  if (quotient.eq(count)) return isExact ? 'An exact fit' : 'Almost an exact fit';
  if (isExact) return `${formatExact(quotient)}, rounded up`;
  return `${quotient.eq(count - 1) ? 'Just over' : 'About'} ${formatExact(quotient)}, rounded up`;
}

function describeLastPack({ packs: count, coversWastePct }: OneFewer): string | undefined {
  if (!coversWastePct) return undefined;
  const reach = coversWastePct.gt(0)
    ? `up to ${formatExact(coversWastePct)}% waste`
    : 'the job if nothing is wasted';
  return `The last pack is there only for the waste allowance: ${packs(count)} ${count === 1 ? 'covers' : 'cover'} ${reach}.`;
}

function wholePacksStep({ material, toBuy }: MaterialFigures, option: Option): Step {
  const { packSize } = option.quote;
  const fewer = withOneFewer(material, packSize);
  const consequence = fewer
    ? `${packs(fewer.packs)} would leave you ${exactly(fewer.shortage, material.unit)} short`
    : 'one pack covers it';
  return {
    title: 'Whole packs',
    working: ceiling(toBuy, packSize, option.held),
    result: formatExact(option.packs),
    note:
      option.packs > 0
        ? `${describeQuotient(toBuy, packSize, option.packs)}: ${consequence}`
        : 'There is nothing to buy',
    tip: fewer ? describeLastPack(fewer) : undefined,
  };
}

/** The sum behind a required quantity. */
interface Working {
  sum: string | null;
  isRounded: boolean;
}

/** From what was measured to what there is to buy. */
export function needSteps(
  { material, needed, toBuy }: MaterialFigures,
  working: Working | null,
): Step[] {
  const { unit, requiredQty, wastePct, alreadyHave } = material;
  const steps = [
    !!working?.sum && {
      title: 'Required quantity',
      working: `${working.sum.replace(/(\d) (?![+−×÷])/g, '$1\u00a0')} ${working.isRounded ? '≈' : '='}`,
      result: exactly(requiredQty, unit),
      note: working.isRounded ? 'Your sum, rounded down at the fourth decimal' : 'Your sum',
    },
    {
      title: 'Needed',
      working: `${formatExact(requiredQty)} × (1 + ${formatExact(wastePct)}/100) =`,
      result: exactly(needed, unit),
      note: 'Required quantity plus waste',
    },
    !!alreadyHave && {
      title: 'To buy',
      working: difference(needed, alreadyHave, toBuy),
      result: exactly(toBuy, unit),
      note: 'Needed less what you already have',
    },
  ];
  return steps.filter((step) => step !== false);
}

function unitPriceStep({ quote, unitPrice }: Option, unit: string): Step {
  const scaled = unitPrice.basis === 1 ? '' : ` × ${formatExact(unitPrice.basis)}`;
  const sign = unitPrice.isExact ? '=' : '≈';
  return {
    title: 'Unit price',
    working: `${formatAmount(quote.packPrice)} / ${formatExact(quote.packSize)}${scaled} ${unitPrice.isUnderACent ? 'is' : sign}`,
    result: `${formatUnitPrice(unitPrice, formatAmount)} ${formatPer(unitPrice, unit)}`,
    note: 'For reference: quotes are ranked by cost',
  };
}

/** From there to one quote's cost and surplus. */
export function quoteSteps(figures: MaterialFigures, option: Option, currency: string): Step[] {
  const { unit } = figures.material;
  const { quote, held } = option;
  return [
    wholePacksStep(figures, option),
    {
      title: 'Cost',
      ...costWorking(option, quote),
      note: `Packs times pack price, in ${currency}`,
    },
    {
      title: 'Surplus',
      working: difference(held, figures.toBuy, option.surplus),
      result: exactly(option.surplus, unit),
      note: `${packs(option.packs)} of ${exactly(quote.packSize, unit)} ${option.packs === 1 ? 'holds' : 'hold'} ${exactly(held, unit)}`,
    },
    unitPriceStep(option, unit),
  ];
}

/** From what was bought to what is left to buy in packs of this size. Empty before any purchase. */
export function purchaseSteps(
  figures: MaterialFigures,
  lines: readonly Movement[],
  { quote }: Option,
): Step[] {
  if (lines.length === 0) return [];
  const { toBuy, purchased, gap, shortage, extra, isCovered } = figures;
  const { unit, alreadyHave, hasEnough } = figures.material;
  const remaining = cover(shortage, quote);
  const terms = (sign: number) =>
    lines
      .filter((line) => Math.sign(line.packs) === sign)
      .map((line) => `${formatExact(line.packsBought)} × ${formatExact(line.packSize)}`);
  const returned = terms(-1);
  return [
    {
      title: 'Purchased',
      working: `${[terms(1).join(' + '), ...returned].join(' − ')} =`,
      result: exactly(purchased, unit),
      note: `Packs bought times their pack size${returned.length > 0 ? ', less those returned' : ''}`,
    },
    {
      title: 'Shortage',
      working: difference(toBuy, purchased, gap),
      result: exactly(gap, unit),
      note: extra.gt(0)
        ? `You have ${exactly(extra, unit)} extra`
        : `${alreadyHave ? 'To buy' : 'Needed'} less purchased`,
    },
    {
      title: 'Remaining packs',
      working: hasEnough
        ? 'You have enough, so'
        : ceiling(shortage, quote.packSize, remaining.held),
      result: formatExact(remaining.packs),
      note: isCovered
        ? 'Nothing is left to buy'
        : describeQuotient(shortage, quote.packSize, remaining.packs),
    },
    ...(isCovered
      ? []
      : [
          {
            title: 'To finish',
            ...costWorking(remaining, quote),
            note: 'Remaining packs times pack price',
          },
        ]),
  ];
}
