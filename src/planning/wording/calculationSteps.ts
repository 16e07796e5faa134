import type { Option } from '../comparison';
import type { Decimal, Numeric } from '../decimal';
import { cover, withOneFewer } from '../packs';
import type { Progress } from '../progress';
import type { Line, Material } from '../records';
import {
  formatAmount,
  formatCount,
  formatExact,
  formatPer,
  formatUnitPrice,
  withUnit,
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

const exactly = (value: Numeric, unit: string) => withUnit(formatExact(value), unit);
const packs = (count: number) => formatCount(count, 'pack');

/** `a − b =`, or `≈` where the tolerance turned a tiny difference into none. */
const difference = (a: Decimal, b: Decimal, result: Decimal) =>
  `${formatExact(a)} − ${formatExact(b)} ${a.minus(b).eq(result) ? '=' : '≈'}`;

const ceiling = (quantity: Decimal, packSize: number, held: Decimal) =>
  `ceil(${formatExact(quantity)} / ${formatExact(packSize)}) ${held.gte(quantity) ? '=' : '≈'}`;

function wholePacksStep(material: Material, needed: Decimal, option: Option): Step {
  const fewer = withOneFewer(material, option.quote.packSize);
  return {
    title: 'Whole packs',
    working: ceiling(needed, option.quote.packSize, option.held),
    result: formatExact(option.packs),
    note: fewer
      ? `${packs(fewer.packs)} would leave you ${exactly(fewer.shortage, material.unit)} short`
      : 'One pack covers the whole need',
    tip: fewer?.coversWastePct
      ? `The last pack is there only for the waste allowance: ${packs(fewer.packs)} ` +
        `${fewer.packs === 1 ? 'covers' : 'cover'} up to ${formatExact(fewer.coversWastePct)}% waste.`
      : undefined,
  };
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

/** From the required quantity to one quote's cost and surplus. */
export function planningSteps(
  material: Material,
  needed: Decimal,
  option: Option,
  currency: string,
): Step[] {
  const { unit } = material;
  const { quote, held } = option;
  return [
    {
      title: 'Needed',
      working: `${formatExact(material.requiredQty)} × (1 + ${formatExact(material.wastePct)}/100) =`,
      result: exactly(needed, unit),
      note: 'Required quantity plus waste',
    },
    wholePacksStep(material, needed, option),
    {
      title: 'Cost',
      working: `${formatExact(option.packs)} × ${formatAmount(quote.packPrice)} =`,
      result: formatAmount(option.cost),
      note: `Packs times pack price, in ${currency}`,
    },
    {
      title: 'Surplus',
      working: difference(held, needed, option.surplus),
      result: exactly(option.surplus, unit),
      note: `${packs(option.packs)} of ${exactly(quote.packSize, unit)} ${option.packs === 1 ? 'holds' : 'hold'} ${exactly(held, unit)}`,
    },
    unitPriceStep(option, unit),
  ];
}

/** From what was bought to what is left to buy in packs of this size. Empty before any purchase. */
export function purchaseSteps(
  progress: Progress,
  lines: readonly Line[],
  { quote }: Option,
  unit: string,
): Step[] {
  if (lines.length === 0) return [];
  const { needed, purchased, shortage, extra, isCovered } = progress;
  const remaining = cover(shortage, quote);
  const bought = lines.map(
    (line) => `${formatExact(line.packsBought)} × ${formatExact(line.packSize)}`,
  );
  return [
    {
      title: 'Purchased',
      working: `${bought.join(' + ')} =`,
      result: exactly(purchased, unit),
      note: 'Packs bought times their pack size',
    },
    {
      title: 'Shortage',
      working: extra.gt(0)
        ? `max(0, ${formatExact(needed)} − ${formatExact(purchased)}) =`
        : difference(needed, purchased, shortage),
      result: exactly(shortage, unit),
      note: extra.gt(0) ? `You have ${exactly(extra, unit)} extra` : 'Needed less purchased',
    },
    {
      title: 'Remaining packs',
      working: ceiling(shortage, quote.packSize, remaining.held),
      result: formatExact(remaining.packs),
      note: isCovered
        ? 'Nothing is left to buy'
        : `${formatAmount(remaining.cost)} still to pay with this quote`,
    },
  ];
}
