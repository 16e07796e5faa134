import { useWatch, type FieldPathValue, type FieldValues } from 'react-hook-form';
import { Chip } from '../Chip';
import { AS_TYPED, type FieldProps } from './useField';

interface SuggestionsProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'form' | 'name' | 'next'
> {
  options: readonly string[];
  suffix?: string;
}

/** A chip for each likely value of a field. A tap fills the field in. */
export function Suggestions<Values extends FieldValues>({
  form,
  name,
  next,
  options,
  suffix = '',
}: SuggestionsProps<Values>) {
  const text: string = useWatch({ control: form.control, name });

  function handlePick(option: string) {
    form.setValue(name, option as FieldPathValue<Values, typeof name>, AS_TYPED);
    if (next) form.setFocus(next);
  }

  return options.map((option) => (
    <Chip
      key={option}
      label={option + suffix}
      selected={option === text.trim()}
      onPress={() => handlePick(option)}
    />
  ));
}
