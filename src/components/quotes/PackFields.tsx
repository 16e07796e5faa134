import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { Numeric } from '@/planning/decimal';
import type { PriceBasis, QuoteForm, QuoteValues } from '@/planning/input/quoteForm';
import type { MaterialFigures } from '@/planning/materialFigures';
import type { Pack } from '@/planning/packs';
import { unitBasis, unitPriceOf } from '@/planning/unitPrice';
import { formatMoney, formatPer, formatUnitPrice, perUnit } from '@/planning/wording/format';
import { FieldPair, NumberField } from '../numbers/NumberField';
import { AS_TYPED, type Form } from '../ui/form/useField';
import { Spread } from '../ui/Spread';
import { Tabs } from '../ui/Tabs';
import { Caption } from '../ui/Text';

export interface PackFieldsProps {
  form: Form<QuoteValues>;
  reader: QuoteForm;
  figures: MaterialFigures;
  currency: string;
}

/** The size and the price of a pack as they read now, or null while either fails. */
export function useTypedPack({ form, reader }: PackFieldsProps): Pack | null {
  return useWatch({
    control: form.control,
    compute(values: QuoteValues) {
      const { packSize, packPrice } = reader.read(values, form.decimalMark);
      return packSize && typeof packPrice === 'number' ? { packSize, packPrice } : null;
    },
  });
}

/** The price the other way round from how it is typed. */
function OtherPrice({ pricedPer, ...props }: PackFieldsProps & { pricedPer: PriceBasis }) {
  const pack = useTypedPack(props);
  if (!pack) return null;
  const { quotes, unit } = props.figures.material;
  const money = (amount: Numeric) => formatMoney(amount, props.currency);
  const unitPrice = unitPriceOf(pack, unitBasis([...quotes, pack]));
  return (
    <Caption weight="semibold" color="accent">
      {pricedPer === 'unit'
        ? `= ${money(pack.packPrice)} a pack`
        : `${formatUnitPrice(unitPrice, money)} ${formatPer(unitPrice, unit)}`}
    </Caption>
  );
}

/** A pack's size, and its price as the shelf gives it: per pack or per unit. */
export function PackFields(props: PackFieldsProps) {
  const { form, reader } = props;
  const [packSize, pricedPer] = useWatch({
    control: form.control,
    name: ['packSize', 'pricedPer'],
  });
  const rules = reader.rules({ packSize, pricedPer }, form.decimalMark);
  const per = perUnit(props.figures.material.unit);

  const forgetExactPrice = () => form.getValues('exactPrice') && form.setValue('exactPrice', '');

  function handleTypePrice() {
    forgetExactPrice();
    if (!form.getValues('isPriceTyped')) form.setValue('isPriceTyped', true);
  }

  function handleSwitch(basis: PriceBasis) {
    const { packPrice, exactPrice } = reader.switchedTo(basis, form.getValues(), form.decimalMark);
    form.setValue('packPrice', packPrice);
    form.setValue('exactPrice', exactPrice);
    form.setValue('pricedPer', basis, AS_TYPED);
  }

  return (
    <>
      <FieldPair>
        <NumberField
          form={form}
          name="packSize"
          label="Pack size"
          rule={rules.packSize}
          next="packPrice"
          onEdit={pricedPer === 'unit' ? forgetExactPrice : undefined}
          isPaired
        />
        <NumberField
          form={form}
          name="packPrice"
          label={pricedPer === 'unit' ? `Price ${per}` : 'Pack price'}
          rule={rules.packPrice}
          onEdit={handleTypePrice}
          isPaired
        />
      </FieldPair>
      <Spread className="gap-y-1">
        <View className="min-w-text-sm max-w-full grow">
          <OtherPrice {...props} pricedPer={pricedPer} />
        </View>
        <View className="ml-auto w-text-xl max-w-full">
          <Tabs
            tabs={[
              { name: 'pack', label: 'Per pack' },
              { name: 'unit', label: per.replace('per', 'Per') },
            ]}
            selected={pricedPer}
            onSelect={handleSwitch}
          />
        </View>
      </Spread>
    </>
  );
}
