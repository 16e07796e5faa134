import { View } from 'react-native';
import type { ProjectPlan } from '@/planning/projectPlan';
import { describeVariance } from '@/planning/wording/findings';
import { formatMoney } from '@/planning/wording/format';
import { Card } from '../ui/Card';
import { RoundIcon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FindingLine } from './FindingLine';

/** How a finished project ended against its plan. */
export function FinalCost({ plan }: { plan: ProjectPlan }) {
  return (
    <Card className="flex-row items-center gap-3">
      <RoundIcon name="flag-outline" />
      <View className="flex-1">
        <Text weight="semibold">
          Ended at {formatMoney(plan.totals.actual, plan.project.currencyCode)} paid
        </Text>
        <FindingLine finding={describeVariance(plan)} />
      </View>
    </Card>
  );
}
