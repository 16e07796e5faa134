import { memo } from 'react';
import { View } from 'react-native';
import { betterSwitch, percentBought, type MaterialFigures } from '@/planning/materialFigures';
import { formatMoney, formatQuantity } from '@/planning/wording/format';
import { describeChoice, describeGap, describeSwitch } from '@/planning/wording/phrases';
import { Amount } from '../ui/Amount';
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
            <Amount>{formatMoney(choice?.cost ?? 0, currency)}</Amount>
          ) : (
            <Caption weight="semibold" color="warning" className="ml-auto">
              Not planned
            </Caption>
          )}
        </Spread>
        {!(isReadOnly && figures.isUnplanned) && <Caption>{describeChoice(figures)}</Caption>}
        {!!material.alreadyHave && (
          <Caption>Already have {formatQuantity(material.alreadyHave, material.unit)}</Caption>
        )}
        <Spread>
          <Caption>{formatQuantity(purchased, material.unit)} bought</Caption>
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
