import type { Option } from '@/planning/comparison';
import { formatMoney, formatQuantity } from '@/planning/format';
import type { MaterialPlan } from '@/planning/materialPlan';
import { describePack } from '@/planning/phrases';
import { Card } from '../ui/Card';
import { Lead, Spread } from '../ui/Spread';
import { Caption, Text } from '../ui/Text';
import { PackBar } from './PackBar';

interface QuoteSummaryProps {
  option: Option;
  plan: MaterialPlan;
  currency: string;
}

export function QuoteSummary({ option, plan: { material, needed }, currency }: QuoteSummaryProps) {
  const { name, unit } = material;
  return (
    <Card className="gap-1.5">
      <Spread>
        <Lead>
          <Text size="row" weight="semibold">
            {option.quote.label}
          </Text>
          <Caption>
            {name} · {describePack(option.quote, unit, currency)}
          </Caption>
        </Lead>
        <Text size="total" weight="bold">
          {formatMoney(option.cost, currency)}
        </Text>
      </Spread>
      <PackBar cover={option} needed={needed} isHighlighted />
      <Spread>
        <Caption>{formatQuantity(needed, unit)} needed</Caption>
        <Caption>{formatQuantity(option.surplus, unit)} surplus</Caption>
      </Spread>
    </Card>
  );
}
