import { useState } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard, type TextInputProps } from 'react-native';
import { usePalette } from '@/theme/usePalette';

/** What a field needs of the form that it is in. */
export type Form<Values extends FieldValues> = Pick<
  UseFormReturn<Values, unknown, unknown>,
  'control' | 'getValues' | 'setValue' | 'setFocus'
> & {
  decimalMark: '.' | ',';
  /** Tells the field that had focus before that the user has moved on. */
  enterField(name: string, onMovedOn: () => void): void;
};

/** Makes `setValue` count as the user's own change. */
export const AS_TYPED = { shouldDirty: true, shouldValidate: true };

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** The field that Next moves to. Without one the key is Done, which hides the keyboard. */
  next?: FieldPath<Values>;
  /** Called before the user's own change to the text. */
  onEdit?: (typed: string) => void;
}

/** Binds a text input to a form. `fault` is set while the field fails, shown or not. */
export function useField<Values extends FieldValues>({
  form,
  name,
  label,
  next,
  onEdit,
}: FieldProps<Values>) {
  const { field, fieldState, formState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);
  // A field that is being retyped is given the same time to become right as a new one.
  const [typedAtSubmit, setTypedAtSubmit] = useState<number | null>(null);
  const palette = usePalette();

  const text: string = value;
  const { submitCount } = formState;
  const isBeingTyped = typedAtSubmit === submitCount;

  function setText(typed: string) {
    // iOS can report a change when only the cursor of a multiline input has moved.
    if (typed === form.getValues(name)) return;
    setTypedAtSubmit(submitCount);
    onEdit?.(typed);
    onChange(typed);
  }

  const input = {
    'aria-label': label,
    value: text,
    placeholderTextColor: palette.muted,
    returnKeyType: next ? 'next' : 'done',
    onChangeText: setText,
    onFocus() {
      setIsFocused(true);
      form.enterField(name, onBlur);
    },
    onBlur() {
      setIsFocused(false);
      setTypedAtSubmit(null);
      // Hiding the keyboard is not leaving a field that was never typed in.
      if (typedAtSubmit !== null) onBlur();
    },
    onSubmitEditing: () => (next ? form.setFocus(next) : Keyboard.dismiss()),
  } satisfies TextInputProps;

  return {
    text,
    setText,
    input: { ...input, ref },
    isFocused,
    fault: fieldState.error?.message,
    /** Whether the user has finished with the field, by leaving it or by trying to save. */
    isLeft: (fieldState.isTouched || submitCount > 0) && !isBeingTyped,
  };
}
