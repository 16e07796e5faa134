import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FieldBox, type FieldLook } from './FieldBox';
import { FieldMessage } from './FieldMessage';
import { useField, type FieldProps } from './useField';

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, FieldLook {
  /** Holds its message back until the user leaves the field, as a blank one does. */
  isUnfinished?: boolean;
}

/** In a note, the return key starts a new line. */
const MULTILINE = {
  returnKeyType: undefined,
  onSubmitEditing: undefined,
  submitBehavior: 'newline',
  textAlignVertical: 'top',
} as const;

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  next,
  isUnfinished,
  ...look
}: TextFieldProps<Values>) {
  const { text, input, isFocused, isLeft, fault } = useField({ form, name, label, next });
  const message = isLeft || (text.trim() !== '' && !isUnfinished) ? fault : undefined;
  return (
    <View>
      <FieldBox
        {...input}
        {...look}
        {...(look.multiline && MULTILINE)}
        label={label}
        isFocused={isFocused}
        isFaulty={!!message}
      />
      <FieldMessage message={message} />
    </View>
  );
}
