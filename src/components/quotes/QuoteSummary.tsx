import type { Option } from '@/planning/comparison';
import { formatQuantity } from '@/planning/format';
import type { MaterialPlan } from '@/planning/materialPlan';
import { describePack } from '@/planning/phrases';
import { Card } from '../ui/Card';
import { Spread } from '../ui/Spread';
import { Caption, Text } from '../ui/Text';
import { JobCost } from './JobCost';

interface QuoteSummaryProps {
  option: Option;
  plan: MaterialPlan;
  currency: string;
}

export function QuoteSummary({ option, plan: { material, needed }, currency }: QuoteSummaryProps) {
  const { name, unit } = material;
  return (
    <Card className="gap-1.5">
      <JobCost cover={option} needed={needed} currency={currency}>
        <Text size="row" weight="semibold">
          {option.quote.label}
        </Text>
        <Caption>
          {name} · {describePack(option.quote, unit, currency)}
        </Caption>
      </JobCost>
      <Spread>
        <Caption>{formatQuantity(needed, unit)} needed</Caption>
        <Caption>{formatQuantity(option.surplus, unit)} surplus</Caption>
      </Spread>
    </Card>
  );
}
