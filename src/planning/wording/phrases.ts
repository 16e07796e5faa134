import type { Decimal } from '../decimal';
import { storeKey } from '../listToBuy';
import type { MaterialFigures, Switch } from '../materialFigures';
import type { Pack } from '../packs';
import type { Counts, Material, MaterialEntry, Quote } from '../records';
import { formatCount, formatExact, formatMoney, formatQuantity } from './format';

/** A, B and C. */
export const listed = (items: readonly string[]): string =>
  [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');

/** 2 quotes and 1 photo. What there is none of is left out. */
export const listCounts = (counts: Record<string, number>) =>
  listed(
    Object.entries(counts).flatMap(([noun, count]) => (count > 0 ? formatCount(count, noun) : [])),
  );

/** Says what goes with a deleted record, given how many of each thing it holds. */
export function alsoDeletes(counts: Record<string, number>): string {
  const held = listCounts(counts);
  return held ? `This also deletes its ${held}.` : 'Nothing else goes with it.';
}

export const describeCounts = ({ projects, materials, batches, images }: Counts): string =>
  listCounts({ project: projects, material: materials, purchase: batches, photo: images }) ||
  'no projects';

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

/** 25.8 kg short · 2 packs, 0.38 m² extra, Covered or Enough. */
export function describeGap({
  material,
  choice,
  shortage,
  extra,
  isCovered,
}: MaterialFigures): string {
  if (material.hasEnough) return 'Enough';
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

/** 6 packs × 15 kg · Brindlow DIY, or what is to be done to get there. */
export function describeChoice({
  material: { quotes, unit },
  choice,
  toBuy,
}: MaterialFigures): string {
  if (toBuy.eq(0)) return 'Nothing to buy';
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
