import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { unitNamed } from '@/planning/input/units';
import { quoteInput } from '@/planning/schemas';

/** By then the list has been drawn, and the user is reading it. */
const PRELOAD_AFTER_MS = 400;

/** A module runs when it is first used. This runs the large ones that every form needs, before one is waited for. */
export function useFormPreload(): void {
  useEffect(() => {
    const timer = setTimeout(
      () => [useForm, KeyboardAwareScrollView, quoteInput, unitNamed].every(Boolean),
      PRELOAD_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}
