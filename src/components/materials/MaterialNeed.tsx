import { View } from 'react-native';
import type { MaterialFigures } from '@/planning/materialFigures';
import { percentBought } from '@/planning/progress';
import { formatExact, formatQuantity } from '@/planning/wording/format';
import { describeGap } from '@/planning/wording/phrases';
import { Figure } from '../ui/Figure';
import { ProgressRing } from '../ui/ProgressRing';
import { Lead, Spread } from '../ui/Spread';
import { Caption } from '../ui/Text';

/** How much is needed, beside how much of it is bought. */
export function MaterialNeed({ figures }: { figures: MaterialFigures }) {
  const { unit, requiredQty, wastePct } = figures.material;
  return (
    <Spread className="gap-y-1 pb-1">
      <View accessible className="max-w-full">
        <Caption>Needed</Caption>
        <Figure>{formatQuantity(figures.needed, unit)}</Figure>
        <Caption>
          {wastePct > 0
            ? `${formatQuantity(requiredQty, unit)} + ${formatExact(wastePct)}% waste`
            : 'No waste allowance'}
        </Caption>
      </View>
      <Lead className="flex-row items-center gap-2.5">
        <View accessible className="flex-1">
          <Caption weight="semibold" color="ink" className="text-right">
            {formatQuantity(figures.purchased, unit)} bought
          </Caption>
          <Caption className="text-right">{describeGap(figures)}</Caption>
        </View>
        <ProgressRing percent={percentBought(figures)} />
      </Lead>
    </Spread>
  );
}
