import { memo } from 'react';
import { View } from 'react-native';
import type { RowToBuy, StoreToVisit } from '@/planning/listToBuy';
import type { MaterialFigures } from '@/planning/materialFigures';
import { formatMoney, formatQuantity } from '@/planning/wording/format';
import { describeChoice, describePacks } from '@/planning/wording/phrases';
import { Amount } from '../ui/Amount';
import { Checkbox } from '../ui/Checkbox';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Lead, Spread } from '../ui/Spread';
import { Caption, Span, Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

interface StoreHeadingProps {
  store: StoreToVisit;
  currency: string;
  isAllTicked: boolean;
  onTick: (materialIds: string[], isTicked: boolean) => void;
}

export function StoreHeading({
  store: { name, rows, subtotal },
  currency,
  isAllTicked,
  onTick,
}: StoreHeadingProps) {
  return (
    <Spread className="pt-1">
      <Lead className="py-2">
        <Text role="heading" size="row" weight="semibold">
          {name}
          <Span weight="regular" color="muted">
            {' '}
            · {formatMoney(subtotal, currency)}
          </Span>
        </Text>
      </Lead>
      {/* As wide for either label, so that a tick wraps the heading no differently. */}
      <View className="ml-auto w-text-button items-end">
        <TextButton
          label={isAllTicked ? 'Untick all' : 'Tick all'}
          onPress={() =>
            onTick(
              rows.map(({ material }) => material.id),
              !isAllTicked,
            )
          }
        />
      </View>
    </Spread>
  );
}

interface TickRowProps extends Pick<StoreHeadingProps, 'currency' | 'onTick'> {
  row: RowToBuy;
  isTicked: boolean;
  onOpen: (materialId: string) => void;
}

export const TickRow = memo(function TickRow({
  row,
  currency,
  isTicked,
  onTick,
  onOpen,
}: TickRowProps) {
  const { id, name, unit } = row.material;
  const { quote, remaining } = row.choice;
  const packs = describePacks(remaining.packs, quote.packSize, unit);
  const cost = formatMoney(remaining.cost, currency);
  const color = isTicked ? 'muted' : 'ink';
  return (
    <View className="-mr-4 flex-row items-center">
      <Checkbox
        label={name}
        hint={[packs, quote.note, cost].filter(Boolean).join(', ')}
        isChecked={isTicked}
        onChange={(value) => onTick([id], value)}
        className="flex-1 gap-3.5 py-2.5"
      >
        <Spread className="flex-1">
          <Lead>
            <Text size="row" weight="semibold" color={color}>
              {name}
            </Text>
            <Caption>
              <Span color={color}>{packs}</Span>
              {!!quote.note && ` · ${quote.note}`}
            </Caption>
          </Lead>
          <Amount weight="semibold" color={color}>
            {cost}
          </Amount>
        </Spread>
      </Checkbox>
      <IconButton
        label={`Open ${name}`}
        icon="chevron-forward"
        size={18}
        color="muted"
        onPress={() => onOpen(id)}
      />
    </View>
  );
});

interface UnplannedRowProps extends Pick<TickRowProps, 'onOpen'> {
  figures: MaterialFigures;
}

export function UnplannedRow({ figures, onOpen }: UnplannedRowProps) {
  const { id, name, unit } = figures.material;
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(id)}
      className="-mr-0.75 flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <View className="flex-1">
        <Text size="row" weight="semibold">
          {name}
        </Text>
        <Caption>
          {formatQuantity(figures.shortage, unit)} · {describeChoice(figures)}
        </Caption>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  );
}
