import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import type { PurchaseValues } from '@/planning/input/purchaseForm';
import type { FiguresById } from '@/planning/input/purchaseLines';
import { formatCount } from '@/planning/wording/format';
import { describeEffect } from '@/planning/wording/phrases';
import { RowsCard } from '../ui/Card';
import type { Form } from '../ui/form/useField';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { LineFields } from './LineFields';

/** Drawing hundreds of lines at once would stall the form. */
const LINES_AT_A_TIME = 20;

interface PurchaseLinesProps {
  form: Form<PurchaseValues>;
  lines: readonly { id: string; materialId: string }[];
  figuresById: FiguresById;
  currency: string;
  onRemove: (index: number) => void;
}

/** The lines of a purchase form. In a long one the earlier lines fold away, unless they fail. */
export function PurchaseLines({
  form,
  lines,
  figuresById,
  currency,
  onRemove,
}: PurchaseLinesProps) {
  const { errors } = useFormState({ control: form.control, name: 'lines' });
  const [limit, setLimit] = useState(LINES_AT_A_TIME);
  const folded = lines.length - limit;
  return (
    <RowsCard>
      {lines.length === 0 && (
        <Text size="label" color="muted" className="py-3.5">
          No lines yet. A delivery or a fee can be saved without any.
        </Text>
      )}
      {folded > 0 && (
        <TextButton
          label={formatCount(folded, 'earlier line')}
          icon="chevron-down"
          onPress={() => setLimit(limit + LINES_AT_A_TIME)}
        />
      )}
      {lines.map(({ id, materialId }, index) => {
        const after = figuresById.get(materialId);
        if (!after || (index < folded && !errors.lines?.[index])) return null;
        return (
          <LineFields
            key={id}
            form={form}
            index={index}
            material={after.material}
            effect={describeEffect(after)}
            currency={currency}
            onRemove={onRemove}
          />
        );
      })}
    </RowsCard>
  );
}
