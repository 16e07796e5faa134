import { memo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { lineRules, type PurchaseValues } from '@/planning/input/purchaseForm';
import { fieldText } from '@/planning/input/readNumber';
import type { MaterialEntry, Quote } from '@/planning/records';
import { withUnit } from '@/planning/wording/format';
import { FieldPair, NumberField } from '../numbers/NumberField';
import { NumberMessage } from '../numbers/NumberMessage';
import { useNumberField } from '../numbers/useNumberField';
import { AS_TYPED, type Form } from '../ui/form/useField';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Lead, Spread } from '../ui/Spread';
import { Caption, Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { choosePack } from './choosePack';
import { PackStepper } from './PackStepper';

interface LineFieldsProps {
  form: Form<PurchaseValues>;
  index: number;
  material: MaterialEntry;
  /** Where the purchase leaves this material. */
  effect: string;
  currency: string;
  onRemove: (index: number) => void;
}

export const LineFields = memo(function LineFields({
  form,
  index,
  material,
  effect,
  currency,
  onRemove,
}: LineFieldsProps) {
  const line = `lines.${index}` as const;
  const [quoteId, packSize] = useWatch({
    control: form.control,
    name: [`${line}.quoteId`, `${line}.packSize`],
  });
  const rules = lineRules(material.unit, currency);
  const packs = useNumberField({
    form,
    name: `${line}.packsBought`,
    label: 'Packs bought',
    rule: rules.packsBought,
  });
  const [hadPrice] = useState(() => form.getValues(`${line}.linePrice`) !== '');
  const [wantsPrice, setWantsPrice] = useState(false);
  const hasPrice = hadPrice || wantsPrice;
  const quote = material.quotes.find(({ id }) => id === quoteId);

  function handleSwap(chosen: Quote | null) {
    form.setValue(
      `${line}.packSize`,
      chosen ? fieldText(chosen.packSize, rules.packSize, form.decimalMark) : packSize,
      AS_TYPED,
    );
    form.setValue(`${line}.quoteId`, chosen?.id ?? null, AS_TYPED);
  }

  return (
    <View testID="purchase-line" className="pt-3">
      <Spread>
        <Lead>
          <Pressable
            role="button"
            accessibilityHint="Chooses another pack"
            onPress={() => choosePack(material, currency, handleSwap)}
            className="min-h-11 justify-center active:opacity-60"
          >
            <Text size="row" weight="semibold">
              {material.name}
            </Text>
            <View className="flex-row items-center gap-1">
              <Caption weight="semibold" color="accent">
                {quote ? `${withUnit(packSize, material.unit)} · ${quote.label}` : 'No quote'}
              </Caption>
              <Icon name="chevron-down" size={14} color="accent" />
            </View>
          </Pressable>
        </Lead>
        <PackStepper field={packs} />
      </Spread>
      <NumberMessage field={packs} />
      {(!quote || hasPrice) && (
        <View className="pt-2">
          <FieldPair>
            {!quote && (
              <NumberField
                form={form}
                name={`${line}.packSize`}
                label="Pack size"
                rule={rules.packSize}
                isPaired
              />
            )}
            {hasPrice && (
              <NumberField
                form={form}
                name={`${line}.linePrice`}
                label="Line price"
                placeholder="All packs"
                rule={rules.linePrice}
                isPaired
                autoFocus={wantsPrice}
              />
            )}
          </FieldPair>
        </View>
      )}
      <Caption className="pt-1">{effect}</Caption>
      <Spread>
        {!hasPrice && <TextButton label="Add line price" onPress={() => setWantsPrice(true)} />}
        <TextButton
          label="Remove line"
          leadingIcon="trash-outline"
          color="danger"
          onPress={() => onRemove(index)}
          className="ml-auto"
        />
      </Spread>
    </View>
  );
});
