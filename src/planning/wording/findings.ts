import { isActive } from '../lifecycle';
import type { ProjectPlan, Totals } from '../projectPlan';
import { formatCount, formatExact, formatMoney, formatQuantity } from './format';

const NOTHING_PLANNED = 'Nothing is planned yet';

/** A statement, and whether it is good or bad news. */
export interface Finding {
  text: string;
  mood: 'good' | 'neutral' | 'bad';
}

/** Paid against planned. While anything is short, unspent is not saved. */
export function describeVariance({ project, totals, shortages }: ProjectPlan): Finding {
  const { variance, hasPlan } = totals;
  if (!hasPlan) {
    return { text: isActive(project) ? NOTHING_PLANNED : 'Nothing was planned', mood: 'neutral' };
  }
  const amount = formatMoney(variance, project.currencyCode);
  if (variance.gt(0)) return { text: `${amount} over plan`, mood: 'bad' };
  const short = `with ${formatCount(shortages.length, 'material')} short`;
  if (variance.eq(0)) {
    return {
      text: shortages.length > 0 ? `On plan, but ${short}` : 'Exactly on plan',
      mood: 'neutral',
    };
  }
  if (shortages.length === 0) return { text: `${amount} under plan`, mood: 'good' };
  return {
    text: `${amount} under plan${isActive(project) ? ' so far' : `, ${short}`}`,
    mood: 'neutral',
  };
}

/** Which of the two has taken the remaining budget below zero, if either has. */
export function whatIsOverBudget({
  budgetRemaining,
  actual,
  planned,
}: Totals): 'Plan' | 'Paid' | null {
  if (!budgetRemaining?.lt(0)) return null;
  return actual.gte(planned) ? 'Paid' : 'Plan';
}

/** A forecast over budget. It is said only while the remaining budget does not say so itself. */
export const describeForecast = ({ project, totals }: ProjectPlan): Finding | null =>
  isActive(project) && totals.forecastOverBudget.gt(0) && !whatIsOverBudget(totals)
    ? {
        text: `Heading ${formatMoney(totals.forecastOverBudget, project.currencyCode)} over budget`,
        mood: 'bad',
      }
    : null;

/**
 * What is left to buy: the `cost` of the planned materials that are short, or else a `state` in
 * its place, and the unplanned ones that either leaves out.
 */
export function describeStillToBuy({ project, totals, shortages }: ProjectPlan) {
  const unplanned = shortages.filter(({ isUnplanned }) => isUnplanned).length;
  const leftOut = unplanned > 0 ? `${formatExact(unplanned)} not planned` : undefined;
  if (shortages.length > unplanned) {
    return { cost: formatMoney(totals.stillToBuy, project.currencyCode), leftOut };
  }
  if (unplanned === 0) return { state: 'Nothing left to buy' };
  return totals.hasPlan
    ? { state: 'All that is planned is bought', leftOut }
    : { state: NOTHING_PLANNED };
}

/** What makes a ledger impossible, if anything does. */
export function describeOverdraft({ project, materials, totals }: ProjectPlan): string | null {
  const overdrawn = materials.find(({ purchased }) => purchased.lt(0));
  if (overdrawn) {
    const { name, unit } = overdrawn.material;
    return `${formatQuantity(overdrawn.purchased.abs(), unit)} more ${name} returned than bought`;
  }
  return totals.actual.lt(0)
    ? `${formatMoney(totals.actual, project.currencyCode)} more refunded than paid`
    : null;
}
