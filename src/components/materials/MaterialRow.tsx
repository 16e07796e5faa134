import { memo } from 'react';
import { View } from 'react-native';
import { betterSwitch, type MaterialFigures } from '@/planning/materialFigures';
import { percentBought } from '@/planning/progress';
import { formatCount, formatMoney, formatQuantity } from '@/planning/wording/format';
import { describeGap, describeSwitch } from '@/planning/wording/phrases';
import { Badge } from '../ui/Badge';
import { Pressable } from '../ui/Pressable';
import { ProgressRing } from '../ui/ProgressRing';
import { Lead, Spread } from '../ui/Spread';
import { Caption, Span, Text } from '../ui/Text';

function describeChoice({ material: { quotes, unit }, choice }: MaterialFigures): string {
  if (choice) {
    return `${formatCount(choice.packs, 'pack')} × ${formatQuantity(choice.quote.packSize, unit)} · ${choice.quote.label}`;
  }
  if (quotes.length === 0) return 'Add a quote to price it';
  return quotes.length === 1
    ? 'Select its quote'
    : `Choose one of ${formatCount(quotes.length, 'quote')}`;
}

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
          {choice ? (
            <Text size="row" weight="bold">
              {formatMoney(choice.cost, currency)}
            </Text>
          ) : (
            <Caption weight="semibold" color="warning">
              Not planned
            </Caption>
          )}
        </Spread>
        <Caption>{describeChoice(figures)}</Caption>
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
