import { View } from 'react-native';
import { max, share, type Decimal } from '@/planning/decimal';
import type { ProjectPlan } from '@/planning/projectPlan';
import { describeForecast, describeVariance } from '@/planning/wording/findings';
import { formatMoney } from '@/planning/wording/format';
import { FindingLine } from '../projects/FindingLine';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Meter } from '../ui/Meter';
import { Spread } from '../ui/Spread';
import { Caption } from '../ui/Text';

/** What was paid, against the plan and the forecast. */
export function Spending({ plan }: { plan: ProjectPlan }) {
  const { planned, actual, stillToBuy, forecast } = plan.totals;
  const money = (amount: Decimal) => formatMoney(amount, plan.project.currencyCode);
  const fill = (amount: Decimal, className: string) => ({
    share: share(amount, max(planned, forecast)),
    className,
  });
  return (
    <Card className="gap-1.5">
      <View accessible>
        <Caption>Actual paid · {plan.project.name}</Caption>
        <Figure>{money(actual)}</Figure>
        <FindingLine finding={describeVariance(plan)} />
      </View>
      <Spread accessible className="pt-1">
        <Caption>Planned</Caption>
        <Caption weight="semibold" color="ink">
          {money(planned)}
        </Caption>
      </Spread>
      <Meter fills={[fill(planned, 'bg-pack')]} />
      <Spread accessible className="pt-1">
        <Caption>Paid + {money(stillToBuy)} still to buy</Caption>
        <Caption weight="semibold" color="ink">
          {money(forecast)}
        </Caption>
      </Spread>
      <Meter fills={[fill(forecast, 'bg-accent-soft'), fill(actual, 'bg-accent')]} />
      <FindingLine finding={describeForecast(plan)} />
    </Card>
  );
}
