import type { Decimal } from '@/planning/decimal';
import type { ProjectPlan } from '@/planning/projectPlan';
import { describeForecast, describeVariance } from '@/planning/wording/findings';
import { formatMoney } from '@/planning/wording/format';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Lead, Spread } from '../ui/Spread';
import { Caption, Text } from '../ui/Text';
import { FindingLine } from './FindingLine';

interface ForecastProps {
  plan: ProjectPlan;
  onRecordPurchase: () => void;
}

/** Where an active project's spending is heading. */
export function Forecast({ plan, onRecordPurchase }: ForecastProps) {
  const { project, totals, shortages, purchases } = plan;
  const money = (amount: Decimal) => formatMoney(amount, project.currencyCode);
  return (
    <Card>
      <Spread className="gap-y-2">
        <Lead>
          {shortages.length > 0 ? (
            <>
              <Text weight="semibold">{money(totals.stillToBuy)} still to buy</Text>
              <Caption>Heading for {money(totals.forecast)} in all</Caption>
              <FindingLine finding={describeForecast(plan)} />
            </>
          ) : (
            <Text weight="semibold">Everything is bought</Text>
          )}
          {purchases.length > 0 && <FindingLine finding={describeVariance(plan)} />}
        </Lead>
        <Button label="Record purchase" variant="tint" isCompact onPress={onRecordPurchase} />
      </Spread>
    </Card>
  );
}
