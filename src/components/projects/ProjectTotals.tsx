import type { ProjectPlan } from '@/planning/projectPlan';
import { formatMoney } from '@/planning/wording/format';
import { HeroCard } from '../ui/HeroCard';
import { Spread } from '../ui/Spread';
import { Stat } from '../ui/Stat';
import { BudgetMeter } from './BudgetMeter';

export function ProjectTotals({ plan }: { plan: ProjectPlan }) {
  const { budget, currencyCode } = plan.project;
  const { planned, actual, budgetRemaining } = plan.totals;
  const isOver = budgetRemaining?.lt(0);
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
          look={isOver ? 'alarm' : 'hero'}
          label={isOver ? 'Over budget' : 'Remaining'}
          value={budgetRemaining ? formatMoney(budgetRemaining, currencyCode) : '—'}
        />
      </Spread>
    </HeroCard>
  );
}
