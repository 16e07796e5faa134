import { useFieldArray, useWatch } from 'react-hook-form';
import {
  lineValues,
  readLines,
  type NewLine,
  type PurchaseValues,
} from '@/planning/input/purchaseForm';
import { figuresWithLines, quotedEstimate } from '@/planning/input/purchaseLines';
import type { ProjectPlan } from '@/planning/projectPlan';
import type { PurchaseEntry } from '@/planning/records';
import { storesOf } from '@/planning/shopping';
import { useFormScroll } from '../ui/form/FormScroller';
import type { Form } from '../ui/form/useField';
import { Section } from '../ui/Section';
import { AmountPaid } from './AmountPaid';
import { DateAndStore } from './DateAndStore';
import { PurchaseLines } from './PurchaseLines';
import { StillToBuyChips } from './StillToBuyChips';

interface PurchaseFieldsProps {
  form: Form<PurchaseValues>;
  plan: ProjectPlan;
  /** The purchase being edited. */
  purchase?: PurchaseEntry;
}

export function PurchaseFields({ form, plan, purchase }: PurchaseFieldsProps) {
  const currency = plan.project.currencyCode;
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const typedLines = readLines(
    useWatch({ control: form.control, name: 'lines' }),
    plan,
    form.decimalMark,
  );
  const stores = storesOf(plan);
  const figuresById = figuresWithLines(typedLines, plan.materials, purchase?.lines ?? []);
  const scroll = useFormScroll();

  function handleAdd(lines: NewLine[]) {
    if (lines.length === 1) scroll?.holdStill();
    append(
      lines.map((line) => lineValues(line, form.decimalMark)),
      { shouldFocus: false },
    );
  }

  return (
    <>
      <AmountPaid
        form={form}
        typedLines={typedLines}
        estimate={quotedEstimate(typedLines, figuresById)}
        currency={currency}
        autoFocus={!purchase}
      />
      <DateAndStore form={form} stores={stores} />
      <Section title="What you bought">
        <PurchaseLines
          form={form}
          lines={fields}
          figuresById={figuresById}
          currency={currency}
          onRemove={remove}
        />
      </Section>
      {figuresById.size > 0 && (
        <StillToBuyChips
          materials={[...figuresById.values()]}
          currency={currency}
          shortages={plan.shortages}
          onAdd={handleAdd}
        />
      )}
    </>
  );
}
