import { max, ZERO, type Decimal } from './decimal';
import { cover, neededFor, type Cover, type Need } from './packs';
import type { Quote } from './records';
import { byUnitPrice, unitBasis, unitPriceOf, type UnitPrice } from './unitPrice';

export interface QuoteCover extends Cover {
  quote: Quote;
}

/** One quote, worked out for the whole need and set against the others. */
export interface Option extends QuoteCover {
  unitPrice: UnitPrice;
  /** How much more it costs than the cheapest. */
  extraCost: Decimal;
  lowestCost: boolean;
  /** True only where the lowest unit price is not also the cheapest job. */
  lowestUnitPrice: boolean;
}

export interface Comparison {
  needed: Decimal;
  /** The most that any option holds: the scale that their pack bars share. */
  scale: Decimal;
  options: Option[];
}

/** By cost, then surplus, then order of entry. */
export const rank = (quantity: Decimal, quotes: readonly Quote[]): QuoteCover[] =>
  quotes
    .map((quote) => ({ quote, ...cover(quantity, quote) }))
    .sort((a, b) => a.cost.cmp(b.cost) || a.surplus.cmp(b.surplus));

export function compare(need: Need, quotes: readonly Quote[]): Comparison {
  const needed = neededFor(need);
  const ranked = rank(needed, quotes);
  const lowest = ranked[0]?.cost ?? ZERO;
  const cheapest = ranked.filter(({ cost }) => cost.eq(lowest));
  const basis = unitBasis(quotes);

  return {
    needed,
    scale: ranked.reduce((most, { held }) => max(most, held), needed),
    options: ranked.map((option) => ({
      ...option,
      unitPrice: unitPriceOf(option.quote, basis),
      extraCost: option.cost.minus(lowest),
      lowestCost: option.cost.eq(lowest),
      lowestUnitPrice:
        cheapest.every(({ quote }) => byUnitPrice(option.quote, quote) < 0) &&
        quotes.every((quote) => byUnitPrice(option.quote, quote) <= 0),
    })),
  };
}
