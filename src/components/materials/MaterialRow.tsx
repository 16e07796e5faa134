import { memo } from 'react';
import { View } from 'react-native';
import { betterSwitch, percentBought, type MaterialFigures } from '@/planning/materialFigures';
import { formatMoney, formatQuantity } from '@/planning/wording/format';
import { describeChoice, describeGap, describeSwitch } from '@/planning/wording/phrases';
import { Badge } from '../ui/Badge';
import { Pressable } from '../ui/Pressable';
import { ProgressRing } from '../ui/ProgressRing';
import { Lead, Spread } from '../ui/Spread';
import { Caption, Span, Text } from '../ui/Text';

interface MaterialRowProps {
  figures: MaterialFigures;
  currency: string;
  isReadOnly: boolean;
  onOpen: (materialId: string) => void;
}

export const MaterialRow = memo(function MaterialRow({
  figures,
  currency,
  isReadOnly,
  onOpen,
}: MaterialRowProps) {
  const { material, needed, purchased, choice, isCovered } = figures;
  const better = !isReadOnly && betterSwitch(figures);
  const shortTone = purchased.gt(0) ? 'warning' : 'neutral';
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(material.id)}
      className="flex-row gap-3 py-3 active:opacity-60"
    >
      <ProgressRing percent={percentBought(figures)} />
      <View className="flex-1 gap-0.5">
        <Spread>
          <Lead>
            <Text size="row" weight="semibold">
              {material.name}
              <Span weight="regular" color="muted">
                {' '}
                · {formatQuantity(needed, material.unit)}
              </Span>
            </Text>
          </Lead>
          {!figures.isUnplanned ? (
            <Text size="row" weight="bold">
              {formatMoney(choice?.cost ?? 0, currency)}
            </Text>
          ) : (
            <Caption weight="semibold" color="warning">
              Not planned
            </Caption>
          )}
        </Spread>
        {!(isReadOnly && figures.isUnplanned) && <Caption>{describeChoice(figures)}</Caption>}
        <Spread>
          <Caption>
            {!!material.alreadyHave &&
              `${formatQuantity(material.alreadyHave, material.unit)} in hand · `}
            {formatQuantity(purchased, material.unit)} bought
          </Caption>
          <Badge label={describeGap(figures)} tone={isCovered ? 'accent' : shortTone} />
        </Spread>
        {better && (
          <Caption weight="semibold" color="info">
            {describeSwitch(better, figures, currency)}
          </Caption>
        )}
      </View>
    </Pressable>
  );
});
