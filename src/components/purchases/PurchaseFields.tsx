import { useFieldArray, useWatch } from 'react-hook-form';
import { outlookWith, quotedEstimate } from '@/planning/basket';
import type { BatchValues } from '@/planning/forms';
import type { ProjectPlan } from '@/planning/projectPlan';
import type { BatchEntry } from '@/planning/records';
import { storesOf } from '@/planning/shopping';
import type { Form } from '../ui/form/useField';
import { Section } from '../ui/Section';
import { AmountPaid } from './AmountPaid';
import { BasketLines } from './BasketLines';
import { DateAndStore } from './DateAndStore';
import { StillToBuyChips } from './StillToBuyChips';

interface PurchaseFieldsProps {
  form: Form<BatchValues>;
  plan: ProjectPlan;
  /** The purchase being edited. */
  batch?: BatchEntry;
}

export function PurchaseFields({ form, plan, batch }: PurchaseFieldsProps) {
  const currency = plan.project.currencyCode;
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const basket = useWatch({ control: form.control, name: 'lines' });
  const stores = storesOf(plan);
  const outlook = outlookWith(basket, plan.materials, batch?.lines ?? []);
  return (
    <>
      <AmountPaid
        form={form}
        basket={basket}
        estimate={quotedEstimate(basket, outlook)}
        currency={currency}
        autoFocus={!batch}
      />
      <DateAndStore form={form} stores={stores} />
      <Section title="What you bought">
        <BasketLines
          form={form}
          lines={fields}
          outlook={outlook}
          currency={currency}
          onRemove={remove}
        />
      </Section>
      {outlook.size > 0 && (
        <StillToBuyChips
          materials={[...outlook.values()]}
          currency={currency}
          onAdd={(lines) => append(lines, { shouldFocus: false })}
        />
      )}
    </>
  );
}
