import type { Decimal } from '../decimal';
import { isActive } from '../lifecycle';
import type { ProjectPlan } from '../projectPlan';
import { formatCount, formatMoney } from './format';

/** A statement, and whether it is good or bad news. */
export interface Finding {
  text: string;
  mood: 'good' | 'neutral' | 'bad';
}

function against(target: string, difference: Decimal, currency: string): Finding {
  if (difference.eq(0)) return { text: `Exactly on ${target}`, mood: 'neutral' };
  const amount = formatMoney(difference, currency);
  return difference.gt(0)
    ? { text: `${amount} over ${target}`, mood: 'bad' }
    : { text: `${amount} under ${target}`, mood: 'good' };
}

/** Paid against planned. While anything is short, unspent is not saved. */
export function describeVariance({ project, totals, shortages }: ProjectPlan): Finding {
  const finding = against('plan', totals.variance, project.currencyCode);
  if (finding.mood !== 'good' || shortages.length === 0) return finding;
  const caveat = isActive(project)
    ? ' so far'
    : `, with ${formatCount(shortages.length, 'material')} short`;
  return { text: finding.text + caveat, mood: 'neutral' };
}

/** Paid against the budget, as a finished project reports it. */
export const describePaidAgainstBudget = ({ project, totals }: ProjectPlan): Finding | null =>
  project.budget === null
    ? null
    : against('budget', totals.actual.minus(project.budget), project.currencyCode);

/** Null unless the forecast is over budget. */
export const describeForecast = ({ project, totals }: ProjectPlan): Finding | null =>
  totals.forecastOverBudget.gt(0)
    ? {
        text: `That would be ${formatMoney(totals.forecastOverBudget, project.currencyCode)} over budget`,
        mood: 'bad',
      }
    : null;
