import { sum, type Decimal } from '../decimal';
import type { PurchaseKind } from '../ledger';
import type { MaterialFigures } from '../materialFigures';
import { findFigures, type ProjectPlan } from '../projectPlan';
import type { Purchase, PurchaseEntry } from '../records';
import { formatDay } from './dates';
import { formatExact, formatMoney, formatQuantity } from './format';
import { moreOrLess } from './phrases';

/** The words in which a purchase and a return differ. */
export const PURCHASE_WORDS = {
  purchase: {
    noun: 'Purchase',
    amount: 'Amount paid',
    lines: 'What you bought',
    packs: 'Packs bought',
    verb: 'paid',
    noLines: 'A delivery or a fee',
  },
  return: {
    noun: 'Return',
    amount: 'Amount refunded',
    lines: 'What you took back',
    packs: 'Packs returned',
    verb: 'got back',
    noLines: 'Money back alone',
  },
} satisfies Record<PurchaseKind, object>;

/** Tue 5 Jan 2027 · Brindlow DIY. */
export const describeDayAndStore = ({ date, store }: Purchase): string =>
  formatDay(date) + (store && ` · ${store}`);

const LINES_NAMED = 4;

/** 4 × Tile adhesive, 3 × Primer. Two lines of one material name their sizes. */
export function describeLines({ kind, lines }: PurchaseEntry, plan: ProjectPlan): string {
  if (lines.length === 0) return kind === 'return' ? 'Money back' : 'No materials';
  const named = lines.slice(0, LINES_NAMED).map((line) => {
    const { name = '', unit = '' } = findFigures(plan, line.materialId)?.material ?? {};
    const hasTwin = lines.some((other) => other !== line && other.materialId === line.materialId);
    return `${formatExact(line.packsBought)}\u00a0×\u00a0${name}${hasTwin ? ` (${formatQuantity(line.packSize, unit)})` : ''}`;
  });
  const more = lines.length > LINES_NAMED ? ` and ${lines.length - LINES_NAMED} more` : '';
  return (kind === 'return' ? 'Returned ' : '') + named.join(', ') + more;
}

/** Where a purchase or a return leaves a material. */
export function describeEffect(figures: MaterialFigures, kind: PurchaseKind): string {
  const { toBuy, purchased, gap, extra } = figures;
  const quantity = (value: Decimal) => formatQuantity(value, figures.material.unit);
  if (purchased.lt(0)) return 'More returned than bought';
  if (kind === 'return') return `Leaves ${formatExact(purchased)} of ${quantity(toBuy)}`;
  if (gap.gt(0)) return `${quantity(gap)} still short`;
  return extra.gt(0) ? `Covers the need, ${quantity(extra)} extra` : 'Covers the need exactly';
}

/** The line prices set against the amount. Null when no line has one. */
export function describeLinePrices(
  lines: readonly { linePrice?: number | null }[],
  amount: number | undefined,
  kind: PurchaseKind,
  currency: string,
): string | null {
  const prices = lines.flatMap(({ linePrice }) => linePrice ?? []);
  if (prices.length === 0) return null;
  const total = sum(prices);
  const subject =
    prices.length === lines.length
      ? 'Line prices'
      : `Prices on ${prices.length} of ${lines.length} lines`;
  const sentence = `${subject} come to ${formatMoney(total, currency)}`;
  if (amount === undefined) return sentence;
  const comparison = total.eq(amount)
    ? 'the same as'
    : `${moreOrLess(total.minus(amount), currency)} than`;
  return `${sentence}, ${comparison} you ${PURCHASE_WORDS[kind].verb}`;
}
