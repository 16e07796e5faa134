import {
  cheapestOf,
  isLeftover,
  rank,
  rankOffers,
  type Option,
  type QuoteCover,
} from '../comparison';
import type { Decimal } from '../decimal';
import { isPartBought, type MaterialFigures } from '../materialFigures';
import { cover } from '../packs';
import type { MaterialEntry, Quote } from '../records';
import type { Finding } from './findings';
import { formatExact, formatMoney, formatQuantity, perUnit } from './format';
import { describePacks, listed, moreOrLess, quoteName } from './phrases';

/** At most two sentences, each true of all the quotes when read on its own. */
export interface Verdict {
  headline: string;
  detail: string;
  /** Stands in for the detail while the material can be changed. */
  advice?: string;
}

function wordsFor(material: MaterialEntry, currency: string) {
  const name = ({ quote }: QuoteCover) => quoteName(quote, material, currency);
  return {
    name,
    names: (offers: readonly QuoteCover[]) => listed(offers.map(name)),
    money: (amount: Decimal) => formatMoney(amount, currency),
  };
}

const leftoverVerdict = (name: string, packs: number, task: string): Verdict => ({
  headline: `${name} is free, but ${task} takes ${formatExact(packs)} such packs.`,
  detail: '',
  advice: 'If it is a leftover, edit the material and enter it as Already have.',
});

/** Which quote is cheapest for the whole job, by how much, and why a lower unit price loses. */
export function verdictOn(
  material: MaterialEntry,
  options: readonly Option[],
  currency: string,
): Verdict | null {
  const { name, names, money } = wordsFor(material, currency);
  const tied = cheapestOf(options);
  const [best] = tied;
  if (!best) return null;
  if (best.packs === 0) return { headline: 'What you already have covers this job.', detail: '' };

  const runnersUp = cheapestOf(options.slice(tied.length));
  const [next] = runnersUp;
  const whatIsNext = next
    ? `${names(runnersUp)} ${runnersUp.length > 1 ? 'cost' : 'costs'} ${money(next.extraCost)} more.`
    : '';

  if (best.cost.eq(0)) {
    const gifts = tied.filter((option) => !isLeftover(option));
    if (gifts.length === 0) return leftoverVerdict(name(best), best.packs, 'this job');
    const verb = gifts.length > 1 ? 'each cover' : 'covers';
    return { headline: `${names(gifts)} ${verb} this job for free.`, detail: whatIsNext };
  }

  const tempting = options.find((option) => option.lowestUnitPrice);
  const trap =
    tempting &&
    `${name(tempting)} costs less ${perUnit(material.unit)}, but leaves ${formatQuantity(tempting.surplus, material.unit)} over.`;

  if (tied.length > 1) {
    const wasteful = tied.filter(({ surplus }) => surplus.gt(best.surplus));
    return {
      headline: `${names(tied)} tie at ${money(best.cost)} for this job.`,
      detail:
        trap ??
        (wasteful.length > 0
          ? `${name(best)} leaves less over than ${names(wasteful)}.`
          : whatIsNext),
    };
  }
  if (!next) {
    return {
      headline: `${name(best)} covers this job for ${money(best.cost)}.`,
      detail: 'There is no other quote to compare it with.',
    };
  }
  return {
    headline: `${name(best)} is ${money(next.extraCost)} cheaper for this job.`,
    detail: trap ?? `The next best ${runnersUp.length > 1 ? 'are' : 'is'} ${names(runnersUp)}.`,
  };
}

/** Which quote covers what is still short for least. `purchase` is the one to record. */
export function verdictOnFinishing(
  { material, shortage }: MaterialFigures,
  currency: string,
): (Verdict & { purchase?: Quote }) | null {
  const { name, names, money } = wordsFor(material, currency);
  const offers = rankOffers(shortage, material.quotes);
  const [best, next] = offers;
  if (!best) {
    const [leftover] = rank(shortage, material.quotes);
    return leftover ? leftoverVerdict(name(leftover), leftover.packs, 'finishing') : null;
  }

  const tied = cheapestOf(offers);
  if (tied.length > 1) {
    const { quote } = tied.find((offer) => offer.quote.id === material.selectedQuoteId) ?? best;
    return {
      headline: `${names(tied)} tie at ${money(best.cost)} to finish.`,
      detail: '',
      purchase: quote,
    };
  }
  return {
    headline: next
      ? `${name(best)} is ${money(next.cost.minus(best.cost))} cheaper to finish:`
      : `${name(best)} finishes the job for ${money(best.cost)}:`,
    detail: `${describePacks(best.packs, best.quote.packSize, material.unit)}.`,
    purchase: best.quote,
  };
}

/** A quote that is being typed, set against the best of the others for what there is to buy. */
export function verdictOnTyped(quote: Quote, figures: MaterialFigures, currency: string) {
  const isFinishing = isPartBought(figures);
  const quantity = isFinishing ? figures.shortage : figures.toBuy;
  const others = figures.material.quotes.filter(({ id }) => id !== quote.id);
  const offer = { quote, ...cover(quantity, quote) };
  const [rival] = rankOffers(quantity, others);

  function say(headline: string, detail: string, mood: Finding['mood'] = 'neutral') {
    return { offer, quantity, headline, detail, mood };
  }

  if (offer.packs === 0) return say('Nothing to buy', 'You already have enough');
  if (isLeftover(offer)) {
    return say(`Takes ${formatExact(offer.packs)} free packs`, 'Enter a leftover as Already have');
  }
  if (!rival) {
    return say(isFinishing ? 'To finish' : 'For this job', 'Nothing to compare it with yet');
  }

  const { name } = wordsFor({ ...figures.material, quotes: [...others, quote] }, currency);
  const against = `${name(rival)}, ${isFinishing ? 'to finish' : 'for this job'}`;
  const gap = offer.cost.minus(rival.cost);
  if (gap.eq(0)) return say('The same', `as ${against}`);
  return say(moreOrLess(gap, currency), `than ${against}`, gap.lt(0) ? 'good' : 'bad');
}
