import { cheapestOf, rankOffers, type QuoteCover } from './comparison';
import { divide, max, ZERO, type Decimal } from './decimal';
import { cover, neededFor, shortOf, toBuyFor, type Cover } from './packs';
import type { MaterialEntry, Quote } from './records';

export interface MaterialFigures {
  material: MaterialEntry;
  /** The required quantity, with waste. */
  needed: Decimal;
  /** That, less what was already in hand. */
  toBuy: Decimal;
  /** Bought − returned. */
  purchased: Decimal;
  /** What the purchases miss of `toBuy`. */
  gap: Decimal;
  /** The gap, unless the user has said that they have enough. */
  shortage: Decimal;
  extra: Decimal;
  isCovered: boolean;
  /** Whether there is anything to buy, and no quote is selected for it. */
  isUnplanned: boolean;
  /** The selected quote for the whole job, and for what is still short. */
  choice: (QuoteCover & { remaining: Cover }) | null;
}

export function figuresOf(material: MaterialEntry, purchased: Decimal): MaterialFigures {
  const toBuy = toBuyFor(material);
  const gap = shortOf(toBuy, purchased);
  const shortage = material.hasEnough ? ZERO : gap;
  const quote = material.quotes.find(({ id }) => id === material.selectedQuoteId);
  return {
    material,
    needed: neededFor(material),
    toBuy,
    purchased,
    gap,
    shortage,
    extra: max(ZERO, purchased.minus(toBuy)),
    isCovered: shortage.eq(0),
    isUnplanned: !quote && toBuy.gt(0),
    choice: quote ? { quote, ...cover(toBuy, quote), remaining: cover(shortage, quote) } : null,
  };
}

/** From here on, the question is what finishes the job. */
export const isPartBought = ({ purchased, isCovered }: MaterialFigures): boolean =>
  purchased.gt(0) && !isCovered;

/** What is still short in this quote's packs, and whether it beats another quote and loses to none. */
export function finishWith(quote: Quote, { material, shortage }: MaterialFigures) {
  const offers = rankOffers(shortage, material.quotes);
  const cheapest = cheapestOf(offers);
  const finish = { quote, ...cover(shortage, quote) };
  return {
    ...finish,
    isCheapest:
      cheapest.length < offers.length && cheapest.some((offer) => offer.quote.id === quote.id),
  };
}

/** Rounded down, so that 100 always means covered. */
export const percentBought = ({ toBuy, purchased, isCovered }: MaterialFigures): number =>
  isCovered ? 100 : divide(purchased.times(100), toBuy, 0, 'down').toNumber();

export interface Switch {
  quote: Quote;
  saving: Decimal;
}

/** A cheaper quote than the selected one. None once anything is bought, as switching would reprice that. */
export function betterSwitch({
  material,
  choice,
  toBuy,
  purchased,
}: MaterialFigures): Switch | null {
  if (!choice || purchased.gt(0)) return null;
  const [best] = rankOffers(toBuy, material.quotes);
  return best?.cost.lt(choice.cost)
    ? { quote: best.quote, saving: choice.cost.minus(best.cost) }
    : null;
}

/** What Select cheapest selects: the best offer of each unplanned material that has one. */
export const cheapestForUnplanned = (materials: readonly MaterialFigures[]): Quote[] =>
  materials.flatMap(
    ({ isUnplanned, toBuy, material }) =>
      (isUnplanned && rankOffers(toBuy, material.quotes)[0]?.quote) || [],
  );
