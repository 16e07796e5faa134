import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldRule } from '@/planning/input/fieldRules';
import { canBecomeValid, readNumber } from '@/planning/input/readNumber';
import { useField, type FieldProps } from '../ui/form/useField';

export interface NumberInputProps<Values extends FieldValues> extends FieldProps<Values> {
  rule: FieldRule;
}

/** `1,200` may be on its way to `1,200.50`. Once typing pauses, it is time to ask. */
const PAUSE_MS = 700;

export function useNumberField<Values extends FieldValues>(props: NumberInputProps<Values>) {
  const { rule } = props;
  const { text, setText, input, isFocused, isLeft } = useField(props);
  const { value, choices, fault } = readNumber(text, rule);
  const isLeftOut = rule.isOptional && text.trim() === '';

  const [pausedAt, setPausedAt] = useState<string>();
  const isAmbiguous = choices !== undefined;
  useEffect(() => {
    if (!isAmbiguous) return;
    const timer = setTimeout(() => setPausedAt(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, isAmbiguous]);

  const isShown =
    fault !== undefined &&
    !isLeftOut &&
    (isLeft || pausedAt === text || !canBecomeValid(text, rule));
  return {
    value,
    setText,
    isFocused,
    choices,
    message: isShown ? fault : undefined,
    input: { ...input, inputMode: rule.decimals > 0 ? 'decimal' : 'numeric' } as const,
  };
}
