import { max, ZERO, type Decimal } from './decimal';
import { cover, toBuyFor, type Cover, type Need } from './packs';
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
  toBuy: Decimal;
  /** The most that any option holds: the scale that their pack bars share. */
  scale: Decimal;
  options: Option[];
}

/** By cost, then surplus, then order of entry. */
export const rank = (quantity: Decimal, quotes: readonly Quote[]): QuoteCover[] =>
  quotes
    .map((quote) => ({ quote, ...cover(quantity, quote) }))
    .sort((a, b) => a.cost.cmp(b.cost) || a.surplus.cmp(b.surplus));

/** Several packs at no price are most likely one leftover, and so no real offer. */
export const isLeftover = ({ quote, packs }: QuoteCover): boolean =>
  quote.packPrice === 0 && packs > 1;

/** The ranking that the app recommends from. */
export const rankOffers = (quantity: Decimal, quotes: readonly Quote[]): QuoteCover[] =>
  rank(quantity, quotes).filter((offer) => !isLeftover(offer));

/** Those of a ranking that tie for its first place. */
export const cheapestOf = <Offer extends Cover>(ranked: readonly Offer[]): Offer[] =>
  ranked.filter(({ cost }) => ranked[0]?.cost.eq(cost));

export function compare(need: Need, quotes: readonly Quote[]): Comparison {
  const toBuy = toBuyFor(need);
  const ranked = rank(toBuy, quotes);
  const lowest = ranked[0]?.cost ?? ZERO;
  const cheapest = cheapestOf(ranked);
  const basis = unitBasis(quotes);

  return {
    toBuy,
    scale: ranked.reduce((most, { held }) => max(most, held), toBuy),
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
