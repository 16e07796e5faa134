import { formatMoney, formatQuantity } from '@/planning/wording/format';
import { Chip } from '../ui/Chip';
import { FieldMessage } from '../ui/form/FieldMessage';
import { Text } from '../ui/Text';
import type { NumberFieldState } from './useNumberField';

/** Why a number field fails, with a chip for each thing that ambiguous text could mean. */
export function NumberMessage({ field: { fault, setText } }: { field: NumberFieldState }) {
  return (
    <FieldMessage message={fault?.message}>
      {fault?.choices?.map(({ label, text }) => (
        <Chip key={label} label={label} onPress={() => setText(text)} />
      ))}
    </FieldMessage>
  );
}

/** What a sum comes to, as it is typed. It keeps its line while the sum is unfinished. */
export function SumResult({ field: { reading, rule, input } }: { field: NumberFieldState }) {
  if (rule.factor || !(reading.sum || /[+−×÷(]/.test(input.value))) return null;
  const format = (value: number) =>
    rule.currency ? formatMoney(value, rule.currency) : formatQuantity(value, rule.unit ?? '');
  const hasValue = reading.status === 'value';
  return (
    <Text
      aria-live="polite"
      size="row"
      weight="bold"
      color={hasValue ? 'accent' : 'muted'}
      className="-mt-1.5 pb-2 text-right"
    >
      {hasValue ? `${reading.isRounded ? '≈' : '='} ${format(reading.value)}` : '= …'}
    </Text>
  );
}
