import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { formatCount, formatMoney, formatQuantity } from '@/planning/format';
import { betterSwitch, type MaterialPlan } from '@/planning/materialPlan';
import { describeGap, describeSwitch } from '@/planning/phrases';
import { percentBought } from '@/planning/progress';
import { Badge } from '../ui/Badge';
import { ProgressRing } from '../ui/ProgressRing';
import { Lead, Spread } from '../ui/Spread';
import { Caption, Span, Text } from '../ui/Text';

function describeChoice({ material: { quotes, unit }, choice }: MaterialPlan): string {
  if (choice) {
    return `${formatCount(choice.packs, 'pack')} × ${formatQuantity(choice.quote.packSize, unit)} · ${choice.quote.label}`;
  }
  if (quotes.length === 0) return 'Add a quote to price it';
  return quotes.length === 1
    ? 'Select its quote'
    : `Choose one of ${formatCount(quotes.length, 'quote')}`;
}

interface MaterialRowProps {
  plan: MaterialPlan;
  currency: string;
  isReadOnly: boolean;
  onOpen: (materialId: string) => void;
}

export const MaterialRow = memo(function MaterialRow({
  plan,
  currency,
  isReadOnly,
  onOpen,
}: MaterialRowProps) {
  const { material, needed, purchased, choice, isCovered } = plan;
  const better = !isReadOnly && betterSwitch(plan);
  const shortTone = purchased.gt(0) ? 'warning' : 'neutral';
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(material.id)}
      className="flex-row gap-3 py-3 active:opacity-60"
    >
      <ProgressRing percent={percentBought(plan)} />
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
        <Caption>{describeChoice(plan)}</Caption>
        <Spread>
          <Caption>{formatQuantity(purchased, material.unit)} bought</Caption>
          <Badge label={describeGap(plan)} tone={isCovered ? 'accent' : shortTone} />
        </Spread>
        {better && (
          <Caption weight="semibold" color="info">
            {describeSwitch(better, plan, currency)}
          </Caption>
        )}
      </View>
    </Pressable>
  );
});
