import type { Option } from '../comparison';
import type { MaterialEntry } from '../records';
import { formatMoney, formatQuantity } from './format';
import { listed, quoteName } from './phrases';

export interface Verdict {
  headline: string;
  detail: string;
}

/** Which quote is cheapest for the whole need, by how much, and why a lower unit price loses. */
export function verdictOn(
  material: MaterialEntry,
  options: readonly Option[],
  currency: string,
): Verdict | null {
  const [best, second] = options;
  if (!best) return null;

  const { unit } = material;
  const name = (option: Option) => quoteName(option.quote, material, currency);
  const extra = (option: Option) => formatMoney(option.extraCost, currency);
  const isFree = best.cost.eq(0);
  const price = isFree ? 'free' : formatMoney(best.cost, currency);
  const coversJob = `${name(best)} covers this job for ${price}.`;
  if (!second) {
    return { headline: coversJob, detail: 'There is no other quote to compare it with.' };
  }

  const tied = options.filter((option) => option.lowestCost);
  const next = options[tied.length];
  const tempting = options.find((option) => option.lowestUnitPrice);
  const winsOutright = tied.length === 1 && !isFree;

  function headline(winner: Option, runnerUp: Option) {
    if (winsOutright) return `${name(winner)} is ${extra(runnerUp)} cheaper for this job.`;
    if (tied.length === 1) return coversJob;
    return `${listed(tied.map(name))} ${isFree ? 'are free' : `tie at ${price}`} for this job.`;
  }

  const sentences: string[] = [];
  if (second.lowestCost && best.surplus.lt(second.surplus)) {
    sentences.push(`${name(best)} leaves the least over.`);
  }
  if (next && next !== tempting) {
    sentences.push(
      winsOutright ? `The next best is ${name(next)}.` : `${name(next)} costs ${extra(next)} more.`,
    );
  }
  if (tempting) {
    const isInHeadline = winsOutright && tempting === next;
    const over = `leaves ${formatQuantity(tempting.surplus, unit)} over`;
    const total = isInHeadline ? '' : ` and comes to ${extra(tempting)} more`;
    sentences.push(`${name(tempting)} costs less per ${unit}, but ${over}${total}.`);
  } else if (next && !isFree) {
    sentences.push(`No other quote costs less per ${unit}.`);
  }
  return { headline: headline(best, second), detail: sentences.join(' ') };
}
