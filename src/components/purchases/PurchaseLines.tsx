import { useDeferredValue, useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { PurchaseValues } from '@/planning/input/purchaseForm';
import type { PurchaseKind } from '@/planning/ledger';
import { formatCount } from '@/planning/wording/format';
import { PURCHASE_WORDS } from '@/planning/wording/purchases';
import { RowsCard } from '../ui/Card';
import type { Form } from '../ui/form/useField';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

/** Drawing hundreds of lines at once would stall the form. */
const LINES_AT_A_TIME = 20;
const LINES_IN_VIEW = 4;

interface PurchaseLinesProps {
  form: Form<PurchaseValues>;
  kind: PurchaseKind;
  count: number;
  /** The index of a line that must show. */
  sought: number;
  renderLine: (index: number) => ReactNode;
}

/** The lines of a purchase form. In a long one the earlier lines fold away, unless they fail. */
export function PurchaseLines({ form, kind, count, sought, renderLine }: PurchaseLinesProps) {
  const { errors } = useFormState({ control: form.control, name: 'lines' });
  const [limit, setLimit] = useState(LINES_AT_A_TIME);
  const folded = count - limit;
  // Of many new lines, those that are off the screen are drawn a moment later.
  const drawn = Math.min(count, Math.max(useDeferredValue(count, 0), folded) + LINES_IN_VIEW);
  const words = PURCHASE_WORDS[kind];
  return (
    <Section title={words.lines}>
      <RowsCard>
        {count === 0 && (
          <Text size="label" color="muted" className="py-3.5">
            No lines yet. {words.noLines} can be saved without any.
          </Text>
        )}
        {folded > 0 && (
          <TextButton
            label={formatCount(folded, 'earlier line')}
            icon="chevron-down"
            onPress={() => setLimit(limit + LINES_AT_A_TIME)}
          />
        )}
        {Array.from(
          { length: drawn },
          (_, index) =>
            (index >= folded || index === sought || !!errors.lines?.[index]) && renderLine(index),
        )}
      </RowsCard>
    </Section>
  );
}
