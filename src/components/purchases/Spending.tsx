import { View } from 'react-native';
import { max, share, type Decimal } from '@/planning/decimal';
import { isActive } from '@/planning/lifecycle';
import type { ProjectPlan } from '@/planning/projectPlan';
import {
  describeForecast,
  describeStillToBuy,
  describeVariance,
} from '@/planning/wording/findings';
import { formatMoney } from '@/planning/wording/format';
import { FindingLine } from '../projects/FindingLine';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Meter } from '../ui/Meter';
import { Spread } from '../ui/Spread';
import { Caption } from '../ui/Text';

/** What was paid, against the plan and the forecast. */
export function Spending({ plan }: { plan: ProjectPlan }) {
  const { planned, actual, refunded, stillToBuy, forecast, hasPlan } = plan.totals;
  const { cost, leftOut } = describeStillToBuy(plan);
  const hasForecast = isActive(plan.project) && cost !== undefined;
  const reach = hasForecast ? forecast : actual;
  const money = (amount: Decimal) => formatMoney(amount, plan.project.currencyCode);
  const fill = (amount: Decimal, className: string) => ({
    share: share(amount, max(planned, reach)),
    className,
  });
  return (
    <Card className="gap-1.5">
      <View accessible>
        <Caption>Actual paid · {plan.project.name}</Caption>
        <Figure>{money(actual)}</Figure>
        <FindingLine
          lead={refunded.gt(0) ? `After ${money(refunded)} refunded` : undefined}
          finding={describeVariance(plan)}
        />
      </View>
      {hasPlan && (
        <>
          <Spread accessible className="pt-1">
            <Caption>Planned</Caption>
            <Caption isNumber weight="semibold" color="ink" className="ml-auto">
              {money(planned)}
            </Caption>
          </Spread>
          <Meter fills={[fill(planned, 'bg-pack')]} />
          <Spread accessible className="pt-1">
            <Caption>{hasForecast ? `Paid + ${money(stillToBuy)} still to buy` : 'Paid'}</Caption>
            <Caption isNumber weight="semibold" color="ink" className="ml-auto">
              {money(reach)}
            </Caption>
          </Spread>
          <Meter fills={[fill(reach, 'bg-accent-soft'), fill(actual, 'bg-accent')]} />
          {hasForecast && !!leftOut && <Caption>Leaves out {leftOut}</Caption>}
          <FindingLine finding={describeForecast(plan)} />
        </>
      )}
    </Card>
  );
}
