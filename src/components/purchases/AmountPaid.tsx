import { View } from 'react-native';
import { purchaseRules, type PurchaseValues } from '@/planning/input/purchaseForm';
import type { Estimate, ReadLine } from '@/planning/input/purchaseLines';
import type { PurchaseKind } from '@/planning/ledger';
import { currencySymbol, formatMoney } from '@/planning/wording/format';
import { moreOrLess } from '@/planning/wording/phrases';
import { describeLinePrices, PURCHASE_WORDS } from '@/planning/wording/purchases';
import { digitsWidth, fixedTextSizes } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { NumberMessage, SumResult } from '../numbers/NumberMessage';
import { useNumberField } from '../numbers/useNumberField';
import { Button } from '../ui/Button';
import { edgeOf } from '../ui/form/FieldBox';
import { GrowingInput } from '../ui/form/GrowingInput';
import type { Form } from '../ui/form/useField';
import { Icon } from '../ui/Icon';
import { Caption, Text } from '../ui/Text';
import { useCardWidth } from '../ui/useColumnWidth';

interface AmountPaidProps {
  form: Form<PurchaseValues>;
  kind: PurchaseKind;
  lines: readonly ReadLine[];
  /** It is offered, and never filled in unasked. */
  estimate: Estimate;
  currency: string;
  autoFocus: boolean;
}

export function AmountPaid({ form, kind, lines, estimate, currency, autoFocus }: AmountPaidProps) {
  const field = useNumberField({
    form,
    name: 'amountPaid',
    label: PURCHASE_WORDS[kind].amount,
    rule: purchaseRules(currency).amountPaid,
    next: 'store',
  });
  const palette = usePalette();
  const paid = field.reading.value;
  const difference = paid === undefined ? undefined : estimate?.amount.neg().plus(paid);
  const linePrices = describeLinePrices(lines, paid, kind, currency);
  const symbol = currencySymbol(currency);
  const room = useCardWidth();
  const isLong =
    digitsWidth(symbol.length + field.input.value.length, fixedTextSizes.amount) > room;
  return (
    <View className={`rounded-card bg-card ${edgeOf(field.isFocused, !!field.fault)}`}>
      <View className="gap-1 px-3.5 py-2.5">
        <Caption weight="semibold">{PURCHASE_WORDS[kind].amount}</Caption>
        <View className="flex-row items-center gap-2">
          <Text
            size={isLong ? 'heading' : 'amount'}
            allowFontScaling={isLong}
            weight="bold"
            color="muted"
          >
            {symbol}
          </Text>
          <GrowingInput
            {...field.input}
            aria-invalid={!!field.fault}
            autoFocus={autoFocus}
            allowFontScaling={isLong}
            placeholder={field.fault ? '' : '0.00'}
            placeholderTextColor={palette.edge}
            className={`min-h-12 font-bold ${isLong ? 'py-3.25 text-count' : 'py-0 text-amount'}`}
          />
        </View>
        <SumResult field={field} />
        <NumberMessage field={field} />
        {estimate && (
          <View className="flex-row flex-wrap items-center gap-x-2">
            {difference?.eq(0) ? (
              <>
                <Icon name="checkmark-circle" size={17} color="accent" />
                <Caption>Matches the {estimate.source} prices</Caption>
              </>
            ) : (
              <>
                <Button
                  variant="tint"
                  isCompact
                  label={`Use ${estimate.source} ${formatMoney(estimate.amount, currency)}`}
                  onPress={() => field.setNumber(estimate.amount)}
                />
                {difference && (
                  <Caption>
                    {moreOrLess(difference, currency)} than {estimate.source}
                  </Caption>
                )}
              </>
            )}
          </View>
        )}
        {!!linePrices && <Caption>{linePrices}</Caption>}
      </View>
    </View>
  );
}
