import { rank, type QuoteCover } from './comparison';
import type { Decimal } from './decimal';
import { cover, neededFor, type Cover } from './packs';
import { progressOf, type Progress } from './progress';
import type { MaterialEntry, Quote } from './records';

export interface MaterialFigures extends Progress {
  material: MaterialEntry;
  /** The selected quote for the whole need, and for what is still short. Null when not planned. */
  choice: (QuoteCover & { remaining: Cover }) | null;
}

export function figuresOf(material: MaterialEntry, purchased: Decimal): MaterialFigures {
  const progress = progressOf(neededFor(material), purchased);
  const quote = material.quotes.find(({ id }) => id === material.selectedQuoteId);
  return {
    ...progress,
    material,
    choice: quote
      ? { quote, ...cover(progress.needed, quote), remaining: cover(progress.shortage, quote) }
      : null,
  };
}

export interface Switch {
  quote: Quote;
  saving: Decimal;
}

/** The quote that covers what is still short for less than the selected one, if there is one. */
export function betterSwitch({ material, choice, shortage }: MaterialFigures): Switch | null {
  const [best] = rank(shortage, material.quotes);
  if (!choice || !best?.cost.lt(choice.remaining.cost)) return null;
  return { quote: best.quote, saving: choice.remaining.cost.minus(best.cost) };
}
