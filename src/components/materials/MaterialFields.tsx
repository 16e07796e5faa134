import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { readNumbers } from '@/planning/input/form';
import { materialRules, requiredTextIn, type MaterialValues } from '@/planning/input/materialForm';
import { neededFor, toBuyFor } from '@/planning/packs';
import type { Material } from '@/planning/records';
import { formatQuantity } from '@/planning/wording/format';
import { FieldPair, NumberField } from '../numbers/NumberField';
import { ChipRow } from '../ui/Chip';
import { Suggestions } from '../ui/form/Suggestions';
import { TextField } from '../ui/form/TextField';
import { AS_TYPED, type Form } from '../ui/form/useField';
import { Notice } from '../ui/Notice';

const UNITS = ['m²', 'kg', 'L', 'm', 'pcs', 'ft²', 'gal', 'ft', 'lb', 'ml', 'm³'];
const WASTE_ALLOWANCES = ['0', '5', '10', '15'];

interface MaterialFieldsProps {
  form: Form<MaterialValues>;
  saved?: Material;
  /** Whether any quote or purchase was entered in the saved unit. */
  hasPacks: boolean;
}

function NeedPreview({ form, unit }: Pick<MaterialFieldsProps, 'form'> & { unit: string }) {
  const [required, waste, have] = useWatch({
    control: form.control,
    name: ['requiredQty', 'wastePct', 'alreadyHave'],
  });
  const { requiredQty, wastePct, alreadyHave } = readNumbers(
    { requiredQty: required, wastePct: waste, alreadyHave: have },
    materialRules(unit),
    form.decimalMark,
  );
  if (!requiredQty || typeof wastePct !== 'number' || alreadyHave === undefined) return null;

  const need = { requiredQty, wastePct, alreadyHave };
  const needed = `${formatQuantity(neededFor(need), unit)} needed${wastePct > 0 ? ' with waste' : ''}`;
  const words = alreadyHave
    ? {
        title: `${formatQuantity(toBuyFor(need), unit)} to buy`,
        text: `${needed}, less ${formatQuantity(alreadyHave, unit)}`,
      }
    : { title: needed };
  return <Notice tone="accent" icon="calculator-outline" {...words} />;
}

export function MaterialFields({ form, saved, hasPacks }: MaterialFieldsProps) {
  const unit = useWatch({ control: form.control, name: 'unit' }).trim();
  const rules = materialRules(unit);

  // The saved quantity follows the unit for as long as it is left untouched.
  const savedText = saved && requiredTextIn(unit, saved, form.decimalMark);
  const shownText = useRef(savedText);
  useEffect(() => {
    if (
      savedText &&
      savedText !== shownText.current &&
      form.getValues('requiredQty') === shownText.current
    ) {
      form.setValue('requiredQty', savedText, AS_TYPED);
    }
    shownText.current = savedText;
  }, [form, savedText]);

  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="Floor tiles, primer…"
        next="unit"
        autoFocus
      />
      <TextField
        form={form}
        name="unit"
        label="Unit"
        next="requiredQty"
        autoCapitalize="none"
        autoCorrect={false}
        beside={
          <ChipRow isBesideField>
            <Suggestions form={form} name="unit" options={UNITS} next="requiredQty" />
          </ChipRow>
        }
      />
      {hasPacks && !!unit && unit !== saved?.unit && (
        <Notice
          tone="warning"
          icon="warning-outline"
          text={`Pack sizes keep their numbers and will show in ${unit}. Nothing is converted.`}
        />
      )}
      <NumberField
        form={form}
        name="requiredQty"
        label="Required quantity"
        placeholder="A number, or a sum"
        rule={rules.requiredQty}
        next="wastePct"
      />
      <FieldPair>
        <NumberField
          form={form}
          name="wastePct"
          label="Waste allowance"
          rule={rules.wastePct}
          suffix="%"
          next="alreadyHave"
          selectTextOnFocus
          isPaired
        />
        <NumberField
          form={form}
          name="alreadyHave"
          label="Already have"
          placeholder="None"
          rule={rules.alreadyHave}
          isPaired
        />
      </FieldPair>
      <ChipRow>
        <Suggestions form={form} name="wastePct" options={WASTE_ALLOWANCES} suffix="%" />
      </ChipRow>
      <NeedPreview form={form} unit={unit} />
      <TextField form={form} name="notes" label="Notes" placeholder="Optional" multiline />
    </>
  );
}
