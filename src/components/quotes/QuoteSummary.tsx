import type { Option } from '@/planning/comparison';
import type { MaterialFigures } from '@/planning/materialFigures';
import { formatQuantity } from '@/planning/wording/format';
import { describePack } from '@/planning/wording/phrases';
import { Card } from '../ui/Card';
import { Spread } from '../ui/Spread';
import { Caption, Text } from '../ui/Text';
import { JobCost } from './JobCost';

interface QuoteSummaryProps {
  option: Option;
  figures: MaterialFigures;
  currency: string;
}

export function QuoteSummary({
  option,
  figures: { material, toBuy },
  currency,
}: QuoteSummaryProps) {
  const { name, unit } = material;
  return (
    <Card className="gap-1.5">
      <JobCost cover={option} needed={toBuy} currency={currency}>
        <Text size="row" weight="semibold">
          {option.quote.label}
        </Text>
        <Caption>
          {name} · {describePack(option.quote, unit, currency)}
        </Caption>
      </JobCost>
      <Spread>
        <Caption>
          {formatQuantity(toBuy, unit)} {material.alreadyHave ? 'to buy' : 'needed'}
        </Caption>
        <Caption>{formatQuantity(option.surplus, unit)} surplus</Caption>
      </Spread>
    </Card>
  );
}
