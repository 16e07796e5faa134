import { memo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { PurchaseValues } from '@/planning/input/purchaseForm';
import { lineRules } from '@/planning/input/purchaseLines';
import { packSizeIn } from '@/planning/input/quoteForm';
import { readNumber } from '@/planning/input/readNumber';
import type { BoughtPack, PurchaseKind } from '@/planning/ledger';
import type { MaterialEntry } from '@/planning/records';
import { formatExact, formatQuantity } from '@/planning/wording/format';
import { PURCHASE_WORDS } from '@/planning/wording/purchases';
import { FieldPair, NumberField } from '../numbers/NumberField';
import { NumberMessage } from '../numbers/NumberMessage';
import { useNumberField } from '../numbers/useNumberField';
import { Checkbox } from '../ui/Checkbox';
import { ScrollHere } from '../ui/form/FormScroller';
import { AS_TYPED, type Form } from '../ui/form/useField';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Lead, Spread } from '../ui/Spread';
import { Caption, Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { PackStepper } from './PackStepper';

interface LineFieldsProps {
  form: Form<PurchaseValues>;
  kind: PurchaseKind;
  index: number;
  material: MaterialEntry;
  /** Where the form leaves this material. */
  effect: string;
  isLeftShort: boolean;
  /** On a return, the pack that goes back. */
  bought?: BoughtPack;
  /** Whether the form opens at this line. */
  isSought: boolean;
  currency: string;
  onChoosePack: (index: number) => void;
  onTypeSize: (index: number, size: string) => void;
  onRemove: (index: number) => void;
}

function PackTitle({ form, kind, index, material, bought, onChoosePack }: LineFieldsProps) {
  const [quoteId, typedSize] = useWatch({
    control: form.control,
    name: [`lines.${index}.quoteId`, `lines.${index}.packSize`],
  });
  const packSize = readNumber(typedSize, packSizeIn(material.unit), form.decimalMark).value;
  const size = formatQuantity(packSize ?? 0, material.unit);
  const name = (
    <Text size="row" weight="semibold">
      {material.name}
    </Text>
  );
  if (kind === 'return') {
    const returned = bought && bought.bought - bought.kept;
    return (
      <>
        {name}
        <Caption>
          {size}
          {bought && ` · ${formatExact(bought.bought)} bought`}
          {!!returned && `, ${formatExact(returned)} returned`}
        </Caption>
      </>
    );
  }
  const quote = material.quotes.find(({ id }) => id === quoteId);
  return (
    <Pressable
      role="button"
      accessibilityHint="Chooses another pack"
      onPress={() => onChoosePack(index)}
      className="min-h-11 justify-center active:opacity-60"
    >
      {name}
      <View className="flex-row items-center gap-1">
        <Caption weight="semibold" color="accent">
          {quote ? `${size} · ${quote.label}` : 'No quote'}
        </Caption>
        <Icon name="chevron-down" size={14} color="accent" />
      </View>
    </Pressable>
  );
}

/** Unticked at first, since the goods may be going back to be replaced. */
function HasEnough({ form, index, material }: LineFieldsProps) {
  const isChecked = useWatch({ control: form.control, name: `lines.${index}.hasEnough` });

  function handleChange(hasEnough: boolean) {
    form.getValues('lines').forEach(({ materialId }, at) => {
      if (materialId === material.id) form.setValue(`lines.${at}.hasEnough`, hasEnough, AS_TYPED);
    });
  }
  return (
    <Checkbox
      label="I have enough"
      isChecked={isChecked}
      onChange={handleChange}
      className="gap-3 border-t border-divider py-3"
    >
      <View className="flex-1">
        <Text weight="semibold">I have enough</Text>
        <Caption>Keeps it off the list to buy</Caption>
      </View>
    </Checkbox>
  );
}

export const LineFields = memo(function LineFields(props: LineFieldsProps) {
  const { form, kind, index, material, effect, isLeftShort, bought, isSought, currency, onRemove } =
    props;
  const line = `lines.${index}` as const;
  const isPurchase = kind === 'purchase';
  const rules = lineRules(material.unit, currency, bought);
  const packs = useNumberField({
    form,
    name: `${line}.packsBought`,
    label: PURCHASE_WORDS[kind].packs,
    rule: rules.packsBought,
    onEdit: () => form.setValue(`${line}.isCountSet`, true),
  });
  const hasOwnSize =
    useWatch({ control: form.control, name: `${line}.quoteId` }) === null && isPurchase;
  const [hadPrice] = useState(() => form.getValues(`${line}.linePrice`) !== '');
  const [wantsPrice, setWantsPrice] = useState(false);
  const hasPrice = hadPrice || wantsPrice;
  const remove = (
    <TextButton
      label="Remove line"
      leadingIcon="trash-outline"
      color="danger"
      onPress={() => onRemove(index)}
      className="ml-auto"
    />
  );

  return (
    <View testID="purchase-line" className="pt-3">
      {isSought && <ScrollHere />}
      <Spread>
        <Lead>
          <PackTitle {...props} />
        </Lead>
        <PackStepper field={packs} />
      </Spread>
      <NumberMessage field={packs} />
      {(hasOwnSize || hasPrice) && (
        <View className="py-1.5">
          <FieldPair>
            {hasOwnSize && (
              <NumberField
                form={form}
                name={`${line}.packSize`}
                label="Pack size"
                rule={rules.packSize}
                onEdit={(size) => props.onTypeSize(index, size)}
                selectTextOnFocus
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
                autoFocus={wantsPrice}
                isPaired
              />
            )}
          </FieldPair>
        </View>
      )}
      {isPurchase && !hasPrice ? (
        <>
          <Caption className="-mb-1.5 pt-0.5">{effect}</Caption>
          <Spread>
            <TextButton label="Add line price" onPress={() => setWantsPrice(true)} />
            {remove}
          </Spread>
        </>
      ) : (
        <Spread>
          <Caption>{effect}</Caption>
          {remove}
        </Spread>
      )}
      {!isPurchase && isLeftShort && <HasEnough {...props} />}
    </View>
  );
});
