import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FieldBox, type FieldLook } from '../ui/form/FieldBox';
import { NumberMessage } from './NumberMessage';
import { useNumberField, type NumberInputProps } from './useNumberField';

type NumberFieldProps<Values extends FieldValues> = NumberInputProps<Values> & FieldLook;

export function NumberField<Values extends FieldValues>({
  form,
  name,
  label,
  next,
  rule,
  ...look
}: NumberFieldProps<Values>) {
  const field = useNumberField({ form, name, label, next, rule });
  return (
    <View>
      <FieldBox
        {...field.input}
        {...look}
        label={label}
        isFocused={field.isFocused}
        isFaulty={!!field.message}
      />
      <NumberMessage field={field} />
    </View>
  );
}
