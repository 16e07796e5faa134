import type { ProjectPlan } from '@/planning/projectPlan';
import { whatIsOverBudget } from '@/planning/wording/findings';
import { formatMoney } from '@/planning/wording/format';
import { HeroCard } from '../ui/HeroCard';
import { Spread } from '../ui/Spread';
import { Stat } from '../ui/Stat';
import { BudgetMeter } from './BudgetMeter';

export function ProjectTotals({ plan }: { plan: ProjectPlan }) {
  const { budget, currencyCode } = plan.project;
  const { planned, actual, budgetRemaining } = plan.totals;
  const culprit = whatIsOverBudget(plan.totals);
  return (
    <HeroCard label="Planned total" figure={formatMoney(planned, currencyCode)}>
      <BudgetMeter plan={plan} on="hero" />
      <Spread className="gap-y-1">
        <Stat look="hero" label="Actual paid" value={formatMoney(actual, currencyCode)} />
        <Stat
          look="hero"
          label="Budget"
          value={budget === null ? 'Not set' : formatMoney(budget, currencyCode)}
        />
        <Stat
          look={culprit ? 'alarm' : 'hero'}
          label={culprit ? `${culprit} over budget` : 'Remaining'}
          value={budgetRemaining ? formatMoney(budgetRemaining, currencyCode) : '—'}
        />
      </Spread>
    </HeroCard>
  );
}
