import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { percentBought, type MaterialFigures } from '@/planning/materialFigures';
import { formatQuantity } from '@/planning/wording/format';
import { describeGap, describeNeed } from '@/planning/wording/phrases';
import { Badge } from '../ui/Badge';
import { Figure } from '../ui/Figure';
import { Meter } from '../ui/Meter';
import { Spread } from '../ui/Spread';
import { Caption, Span } from '../ui/Text';

interface MaterialNeedProps extends PropsWithChildren {
  figures: MaterialFigures;
  /** What to do next, for a material that is neither planned nor bought. */
  hint: string;
}

/** How much there is to buy, over how much of it is bought. Its child is what can be done about that. */
export function MaterialNeed({ figures, hint, children }: MaterialNeedProps) {
  const { material, toBuy, purchased } = figures;
  return (
    <View>
      <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-1.5">
        <Figure>{formatQuantity(toBuy, material.unit)}</Figure>
        <Caption>{describeNeed(material)}</Caption>
      </View>
      <Meter fills={[{ share: percentBought(figures) / 100, className: 'bg-accent' }]} />
      <Spread className="-mb-2 min-h-11">
        {figures.isUnplanned && purchased.eq(0) ? (
          <Caption>{hint}</Caption>
        ) : (
          <Caption className="py-1">
            <Span>{formatQuantity(purchased, material.unit)} bought</Span> · {describeGap(figures)}
          </Caption>
        )}
        <View className="ml-auto max-w-full flex-row flex-wrap items-center gap-x-3">
          {figures.isUnplanned && <Badge label="Not planned" tone="warning" />}
          {children}
        </View>
      </Spread>
    </View>
  );
}
