import { View } from 'react-native';
import { formatExact, formatQuantity } from '@/planning/format';
import type { MaterialPlan } from '@/planning/materialPlan';
import { describeGap } from '@/planning/phrases';
import { percentBought } from '@/planning/progress';
import { ProgressRing } from '../ui/ProgressRing';
import { Lead, Spread } from '../ui/Spread';
import { Figure } from '../ui/Figure';
import { Caption } from '../ui/Text';

/** How much is needed, beside how much of it is bought. */
export function MaterialNeed({ plan }: { plan: MaterialPlan }) {
  const { unit, requiredQty, wastePct } = plan.material;
  return (
    <Spread className="gap-y-1 pb-1">
      <View accessible className="max-w-full">
        <Caption>Needed</Caption>
        <Figure>{formatQuantity(plan.needed, unit)}</Figure>
        <Caption>
          {wastePct > 0
            ? `${formatQuantity(requiredQty, unit)} + ${formatExact(wastePct)}% waste`
            : 'No waste allowance'}
        </Caption>
      </View>
      <Lead className="flex-row items-center gap-2.5">
        <View accessible className="flex-1">
          <Caption weight="semibold" color="ink" className="text-right">
            {formatQuantity(plan.purchased, unit)} bought
          </Caption>
          <Caption className="text-right">{describeGap(plan)}</Caption>
        </View>
        <ProgressRing percent={percentBought(plan)} />
      </Lead>
    </Spread>
  );
}
