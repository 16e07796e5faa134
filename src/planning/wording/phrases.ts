import type { Decimal } from '../decimal';
import type { MaterialFigures, Switch } from '../materialFigures';
import type { Pack } from '../packs';
import { findFigures, type ProjectPlan } from '../projectPlan';
import type { Material, MaterialEntry, PurchaseEntry, Quote } from '../records';
import { storeKey } from '../shopping';
import { formatDay } from './dates';
import { formatCount, formatExact, formatMoney, formatQuantity } from './format';

/** A, B and C. */
export const listed = (items: readonly string[]): string =>
  [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');

/** Says what goes with a deleted record, given how many of each thing it holds. */
export function alsoDeletes(counts: Record<string, number>): string {
  const held = Object.entries(counts).flatMap(([noun, count]) =>
    count > 0 ? formatCount(count, noun) : [],
  );
  return held.length > 0 ? `This also deletes its ${listed(held)}.` : 'Nothing else goes with it.';
}

/** €4.20 more, €4.20 less. */
export const moreOrLess = (difference: Decimal, currency: string): string =>
  `${formatMoney(difference, currency)} ${difference.gt(0) ? 'more' : 'less'}`;

/** 15 kg for €19.90. */
export const describePack = (
  { packSize, packPrice }: Pack,
  unit: string,
  currency: string,
): string => `${formatQuantity(packSize, unit)} for ${formatMoney(packPrice, currency)}`;

/** 4 × 15 kg. */
export const describePacks = (packs: number, packSize: number, unit: string): string =>
  `${formatExact(packs)} × ${formatQuantity(packSize, unit)}`;

/** Tue 5 Jan 2027 · Brindlow DIY. */
export const describeDayAndStore = ({ date, store }: PurchaseEntry): string =>
  formatDay(date) + (store && ` · ${store}`);

const LINES_NAMED = 4;

/** 4 × Tile adhesive, 3 × Primer. */
export function describeLines({ lines }: PurchaseEntry, plan: ProjectPlan): string {
  if (lines.length === 0) return 'No materials';
  const named = lines
    .slice(0, LINES_NAMED)
    .map(
      (line) =>
        `${formatExact(line.packsBought)}\u00a0×\u00a0${findFigures(plan, line.materialId)?.material.name}`,
    )
    .join(', ');
  return lines.length > LINES_NAMED ? `${named} and ${lines.length - LINES_NAMED} more` : named;
}

/** The quote's label, with as much of its pack as tells it from the material's other quotes. */
export function quoteName(
  quote: Quote,
  { quotes, unit }: Pick<MaterialEntry, 'quotes' | 'unit'>,
  currency: string,
): string {
  const namesakes = quotes.filter(
    (other) => other.id !== quote.id && storeKey(other.label) === storeKey(quote.label),
  );
  if (namesakes.length === 0) return quote.label;
  const sharesSize = namesakes.some((other) => other.packSize === quote.packSize);
  return `${quote.label} (${sharesSize ? describePack(quote, unit, currency) : formatQuantity(quote.packSize, unit)})`;
}

/** 25.8 kg short · 2 packs, 0.38 m² extra, or Covered. */
export function describeGap({
  material,
  choice,
  shortage,
  extra,
  isCovered,
}: MaterialFigures): string {
  if (isCovered) return extra.gt(0) ? `${formatQuantity(extra, material.unit)} extra` : 'Covered';
  const packs = choice ? formatCount(choice.remaining.packs, 'pack') : '—';
  return `${formatQuantity(shortage, material.unit)} short · ${packs}`;
}

export function describeSwitch(
  { quote, saving }: Switch,
  { material }: MaterialFigures,
  currency: string,
): string {
  return `Switching to ${quoteName(quote, material, currency)} saves ${formatMoney(saving, currency)}`;
}

/** Where a purchase leaves a material. */
export function describeEffect({
  shortage,
  extra,
  isCovered,
  material: { unit },
}: MaterialFigures): string {
  if (!isCovered) return `${formatQuantity(shortage, unit)} still short`;
  return extra.gt(0)
    ? `Covers the need, ${formatQuantity(extra, unit)} extra`
    : 'Covers the need exactly';
}

/** 6 packs × 15 kg · Brindlow DIY, or what is to be done to get there. */
export function describeChoice({
  material: { quotes, unit },
  choice,
  toBuy,
}: MaterialFigures): string {
  if (toBuy.eq(0)) return 'You already have it';
  if (choice) {
    const { packs, quote } = choice;
    const isSoldSingly = quote.packSize === 1 && /^(pcs?|pieces?)$/i.test(unit);
    const amount = isSoldSingly
      ? formatQuantity(packs, unit)
      : `${formatCount(packs, 'pack')} × ${formatQuantity(quote.packSize, unit)}`;
    return `${amount} · ${quote.label}`;
  }
  if (quotes.length === 0) return 'Add a quote to price it';
  return quotes.length === 1
    ? 'Select its quote'
    : `Choose one of ${formatCount(quotes.length, 'quote')}`;
}

/** needed: 78 kg + 10% waste. */
export function describeNeed({ requiredQty, wastePct, alreadyHave, unit }: Material): string {
  const required =
    formatQuantity(requiredQty, unit) + (wastePct > 0 ? ` + ${formatExact(wastePct)}% waste` : '');
  if (alreadyHave) return `to buy: ${required}, less ${formatQuantity(alreadyHave, unit)} you have`;
  return wastePct > 0 ? `needed: ${required}` : 'needed, with no waste';
}
