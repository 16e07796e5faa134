import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Numeric } from '@/planning/decimal';
import type { FieldRule } from '@/planning/input/fieldRules';
import { fieldText, readNumber } from '@/planning/input/readNumber';
import { useField, type FieldProps } from '../ui/form/useField';
import { useSumKeys } from './useSumKeys';

export interface NumberInputProps<Values extends FieldValues> extends FieldProps<Values> {
  rule: FieldRule;
}

export type NumberFieldState = ReturnType<typeof useNumberField>;

/** `1,200` may be on its way to `1,200.50`. Once typing pauses, it is time to ask. */
const PAUSE_MS = 900;

export function useNumberField<Values extends FieldValues>(props: NumberInputProps<Values>) {
  const { form, rule } = props;
  const field = useField(props);
  const { text, isFocused, isLeft } = field;
  const { cursorProps, replaceText } = useSumKeys(rule, field);
  const reading = readNumber(text, rule, form.decimalMark);
  const isBlank = text.trim() === '';
  const fault = reading.status === 'value' || (rule.isOptional && isBlank) ? undefined : reading;

  const [pausedAt, setPausedAt] = useState<string>();
  const waitsForPause = fault?.status === 'ambiguous' || !!fault?.isMendable;
  useEffect(() => {
    if (!waitsForPause) return;
    const timer = setTimeout(() => setPausedAt(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, waitsForPause]);

  const isFinished = isLeft || (!isFocused && !isBlank);
  const isShown = isFinished || (waitsForPause ? pausedAt === text : fault?.status === 'wrong');
  return {
    rule,
    reading,
    isFocused,
    fault: isShown ? fault : undefined,
    setText: replaceText,
    setNumber: (value: Numeric) => replaceText(fieldText(value, rule, form.decimalMark)),
    input: {
      ...field.input,
      ...cursorProps,
      autoCorrect: false,
      inputMode: rule.decimals > 0 ? 'decimal' : 'numeric',
    } as const,
  };
}
