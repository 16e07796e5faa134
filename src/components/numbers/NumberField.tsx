import type { PropsWithChildren } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { currencySymbol } from '@/planning/wording/format';
import { bareTextSizes, digitsWidth } from '@/theme/tokens';
import { FieldBox, type FieldLook } from '../ui/form/FieldBox';
import { useColumnWidth } from '../ui/useColumnWidth';
import { NumberMessage, SumResult } from './NumberMessage';
import { useNumberField, type NumberInputProps } from './useNumberField';

interface NumberFieldProps<Values extends FieldValues> extends NumberInputProps<Values>, FieldLook {
  /** In a `FieldPair`. It takes the whole line once its text would not fit half of one. */
  isPaired?: boolean;
}

/** What the page, the pair and the box keep for their margins, of half the width. */
const HALF_MARGINS = 57;

export function NumberField<Values extends FieldValues>({
  form,
  name,
  label,
  next,
  onEdit,
  rule,
  isPaired,
  ...look
}: NumberFieldProps<Values>) {
  const field = useNumberField({ form, name, label, next, onEdit, rule });
  const { fontScale } = useWindowDimensions();
  const half = useColumnWidth() / 2 - HALF_MARGINS;
  const prefix = rule.currency && currencySymbol(rule.currency);
  const suffix = look.suffix ?? rule.unit;
  const characters = [prefix, field.input.value, suffix].join('').length;
  const fitsHalf = digitsWidth(characters, bareTextSizes.field * fontScale) <= half;
  return (
    <View className={isPaired && fitsHalf ? 'max-w-full grow basis-text-md' : 'w-full'}>
      <FieldBox
        {...field.input}
        {...look}
        label={label}
        prefix={prefix}
        suffix={/^[\d\s.,]*$/.test(field.input.value) ? suffix : undefined}
        grows={!!rule.rounding}
        below={<SumResult field={field} />}
        isFocused={field.isFocused}
        isFaulty={!!field.fault}
      />
      <NumberMessage field={field} />
    </View>
  );
}

/** Two number fields side by side, or one above the other where they would be cramped. */
export function FieldPair({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}
