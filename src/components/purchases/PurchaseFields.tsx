import { useFieldArray, useWatch } from 'react-hook-form';
import { outlookWith, quotedEstimate } from '@/planning/basket';
import type { BatchValues } from '@/planning/forms';
import { describeEffect } from '@/planning/phrases';
import type { ProjectPlan } from '@/planning/projectPlan';
import type { BatchEntry } from '@/planning/records';
import { storesOf } from '@/planning/shopping';
import { RowsCard } from '../ui/Card';
import type { Form } from '../ui/form/useField';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { AmountPaid } from './AmountPaid';
import { DateAndStore } from './DateAndStore';
import { LineFields } from './LineFields';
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
      <DateAndStore form={form} stores={storesOf(plan)} />
      <Section title="What you bought">
        <RowsCard>
          {fields.map(({ id, materialId }, index) => {
            const after = outlook.get(materialId);
            return (
              after && (
                <LineFields
                  key={id}
                  form={form}
                  index={index}
                  material={after.material}
                  effect={describeEffect(after, after.material.unit)}
                  currency={currency}
                  onRemove={remove}
                />
              )
            );
          })}
          {fields.length === 0 && (
            <Text size="label" color="muted" className="py-3.5">
              No lines yet. A delivery or a fee can be saved without any.
            </Text>
          )}
        </RowsCard>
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
