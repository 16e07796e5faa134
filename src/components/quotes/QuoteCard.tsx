import { View } from 'react-native';
import { isLeftover, type Comparison, type Option, type QuoteCover } from '@/planning/comparison';
import {
  formatCount,
  formatExact,
  formatMoney,
  formatPer,
  formatQuantity,
  formatUnitPrice,
  plural,
} from '@/planning/wording/format';
import { describePack } from '@/planning/wording/phrases';
import { Amount } from '../ui/Amount';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Lead, Spread } from '../ui/Spread';
import { Caption, Span, Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { PackBar } from './PackBar';

interface QuoteCardProps {
  option: Option;
  comparison: Comparison;
  /** What is still short in this quote's packs, once part is bought. */
  finish?: QuoteCover & { isCheapest: boolean };
  unit: string;
  currency: string;
  isSelected: boolean;
  isReadOnly: boolean;
  onSelect: () => void;
  onMenu: () => void;
  onShowCalculation: () => void;
}

function QuoteFigures({
  option,
  unit,
  currency,
}: Pick<QuoteCardProps, 'option' | 'unit' | 'currency'>) {
  const { packs, surplus, unitPrice } = option;
  return (
    <Spread>
      <Caption>
        <Span>{formatExact(packs)}</Span> {plural(packs, 'pack')}
      </Caption>
      <Caption>
        <Span>{formatQuantity(surplus, unit)}</Span> surplus
      </Caption>
      <Caption>
        <Span>{formatUnitPrice(unitPrice, (amount) => formatMoney(amount, currency))}</Span>{' '}
        {formatPer(unitPrice, unit)}
      </Caption>
    </Spread>
  );
}

function ToFinish({ finish, currency }: Required<Pick<QuoteCardProps, 'finish' | 'currency'>>) {
  const { packs, cost, isCheapest } = finish;
  return (
    <Spread
      className={`mt-0.5 rounded-field px-2.5 py-1.5 ${isCheapest ? 'bg-accent-tint' : 'bg-page'}`}
    >
      {isCheapest ? (
        <Caption weight="semibold" color="accent">
          Cheapest to finish
        </Caption>
      ) : (
        <Caption>{isLeftover(finish) ? 'Only if you can get' : 'To finish'}</Caption>
      )}
      <Caption weight="semibold" color={isCheapest ? 'accent' : 'ink'}>
        {formatCount(packs, 'pack')} · {formatMoney(cost, currency)}
      </Caption>
    </Spread>
  );
}

export function QuoteCard(props: QuoteCardProps) {
  const {
    option,
    comparison,
    finish,
    unit,
    currency,
    isSelected,
    isReadOnly,
    onSelect,
    onMenu,
    onShowCalculation,
  } = props;
  const { quote, cost, extraCost } = option;
  return (
    // The whole card takes a tap. For a screen reader, the radio and the two buttons are siblings.
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID="quote-card"
      onPress={isReadOnly ? undefined : onSelect}
      className={`rounded-card border-2 bg-card px-3.5 pt-3 ${isSelected ? 'border-accent' : 'border-card'}`}
    >
      <Pressable
        role="radio"
        aria-checked={isSelected}
        disabled={isReadOnly}
        onPress={onSelect}
        className="gap-1.5 active:opacity-70"
      >
        <View className={`flex-row items-center gap-2.5 ${isReadOnly ? '' : 'pr-6'}`}>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'accent' : 'muted'}
          />
          <Spread className="flex-1">
            <Lead>
              <Text size="row" weight="semibold">
                {quote.label}
              </Text>
              <Caption>{describePack(quote, unit, currency)}</Caption>
            </Lead>
            <View className="ml-auto max-w-full items-end">
              <Amount size="figure">{formatMoney(cost, currency)}</Amount>
              {extraCost.gt(0) && <Caption>{formatMoney(extraCost, currency)} more</Caption>}
            </View>
          </Spread>
        </View>
        <PackBar
          cover={option}
          needed={comparison.toBuy}
          scale={comparison.scale}
          isHighlighted={isSelected}
        />
        <QuoteFigures option={option} unit={unit} currency={currency} />
        {finish && <ToFinish finish={finish} currency={currency} />}
        {!!quote.note && <Caption>{quote.note}</Caption>}
      </Pressable>
      {!isReadOnly && (
        <IconButton
          label={`More for ${quote.label}`}
          icon="ellipsis-vertical"
          size={18}
          color="muted"
          onPress={onMenu}
          className="absolute -right-0.5 top-2.5"
        />
      )}
      <Spread className="py-0.5">
        {option.lowestCost && option.packs > 0 && (
          <Badge label="Lowest project cost" icon="trophy" tone="accent" />
        )}
        {option.lowestUnitPrice && <Badge label="Lowest unit price" icon="pricetag" tone="info" />}
        <TextButton
          label="Show calculation"
          icon="chevron-forward"
          onPress={onShowCalculation}
          className="ml-auto"
        />
      </Spread>
    </Pressable>
  );
}
