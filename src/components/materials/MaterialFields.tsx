import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { materialRules, type MaterialValues } from '@/planning/input/materialForm';
import { readNumber } from '@/planning/input/readNumber';
import { neededFor } from '@/planning/packs';
import { formatQuantity } from '@/planning/wording/format';
import { NumberField } from '../numbers/NumberField';
import { ChipRow } from '../ui/Chip';
import { FieldPair } from '../ui/form/FieldPair';
import { Suggestions } from '../ui/form/Suggestions';
import { TextField } from '../ui/form/TextField';
import type { Form } from '../ui/form/useField';
import { Notice } from '../ui/Notice';

const UNITS = ['m²', 'kg', 'L', 'm', 'pcs', 'ft²', 'gal', 'ft', 'lb', 'ml', 'm³'];
const WASTE_ALLOWANCES = ['0', '5', '10', '15'];

interface MaterialFieldsProps {
  form: Form<MaterialValues>;
  /** The unit that the material's quotes and purchases were entered in, if it has any. */
  unitInUse?: string;
}

function NeedPreview({ form, unit }: Pick<MaterialFieldsProps, 'form'> & { unit: string }) {
  const [quantityText, wasteText] = useWatch({
    control: form.control,
    name: ['requiredQty', 'wastePct'],
  });
  const requiredQty = readNumber(quantityText, materialRules(unit).requiredQty).value;
  const wastePct = readNumber(wasteText, materialRules(unit).wastePct).value;
  if (requiredQty === undefined || wastePct === undefined) return null;
  const needed = formatQuantity(neededFor({ requiredQty, wastePct }), unit).trim();
  return (
    <Notice
      tone="accent"
      icon="calculator-outline"
      title={`${needed} needed, ${wastePct > 0 ? 'with' : 'without'} waste`}
    />
  );
}

export function MaterialFields({ form, unitInUse }: MaterialFieldsProps) {
  const unit = useWatch({ control: form.control, name: 'unit' }).trim();
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="Floor tiles, primer…"
        next="requiredQty"
        autoFocus
      />
      <FieldPair>
        <NumberField
          form={form}
          name="requiredQty"
          label="Required quantity"
          rule={materialRules(unit).requiredQty}
          next="unit"
        />
        <TextField
          form={form}
          name="unit"
          label="Unit"
          next="wastePct"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldPair>
      <ChipRow>
        <Suggestions form={form} name="unit" options={UNITS} />
      </ChipRow>
      {!!unitInUse && !!unit && unit !== unitInUse && (
        <Notice
          tone="warning"
          icon="warning-outline"
          text={`Pack sizes keep their numbers and will show in ${unit}. Nothing is converted.`}
        />
      )}
      <NumberField
        form={form}
        name="wastePct"
        label="Waste allowance"
        rule={materialRules(unit).wastePct}
        suffix="%"
        selectTextOnFocus
        beside={
          <View className="max-w-full flex-row flex-wrap gap-1.5">
            <Suggestions form={form} name="wastePct" options={WASTE_ALLOWANCES} suffix="%" />
          </View>
        }
      />
      <NeedPreview form={form} unit={unit} />
      <TextField form={form} name="notes" label="Notes" placeholder="Optional" multiline />
    </>
  );
}
