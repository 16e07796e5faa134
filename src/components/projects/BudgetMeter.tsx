import { max, share } from '@/planning/decimal';
import type { ProjectPlan } from '@/planning/projectPlan';
import { Meter } from '../ui/Meter';

const LOOKS = {
  card: { track: 'bg-divider', over: 'bg-danger', planned: 'bg-accent-soft', paid: 'bg-accent' },
  hero: {
    track: 'bg-hero-track',
    over: 'bg-hero-over',
    planned: 'bg-hero-soft',
    paid: 'bg-on-hero',
  },
};

interface BudgetMeterProps {
  plan: ProjectPlan;
  on: keyof typeof LOOKS;
}

/** Paid and planned as parts of the budget. What goes past the budget is red. */
export function BudgetMeter({ plan: { project, totals }, on }: BudgetMeterProps) {
  if (project.budget === null) return null;
  const look = LOOKS[on];
  const whole = max(project.budget, max(totals.planned, totals.actual));
  const budgetShare = share(project.budget, whole);
  const withinBudget = (part: number) => Math.min(budgetShare, part);
  return (
    <Meter
      trackClassName={whole.gt(project.budget) ? look.over : look.track}
      fills={[
        { share: withinBudget(share(totals.planned, whole)), className: look.planned },
        { share: withinBudget(share(totals.actual, whole)), className: look.paid },
      ]}
    />
  );
}
