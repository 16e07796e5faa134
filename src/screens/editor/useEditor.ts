import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, useFormState, type DefaultValues, type FieldValues } from 'react-hook-form';
import * as z from 'zod/mini';
import type { Form } from '@/components/ui/form/useField';
import { confirm } from '@/components/ui/sheet/dialogs';
import { showToast } from '@/components/ui/toast';
import { explain } from '@/device/failures';
import { useStack } from '@/navigation/routes';
import type { FormReader } from '@/planning/input/form';
import { useRuntime } from '@/store/hooks';

interface EditorOptions<Values, Input, Saved> {
  /** What the form edits, as a toast names it. */
  noun: string;
  initial: DefaultValues<Values>;
  /** What had been typed when Android ended the app. */
  resumed?: Values;
  reader: FormReader<Values, Input>;
  save: (input: Input) => Promise<Saved>;
  /** Where to go once saved. Back, unless given. */
  onSaved?: (saved: Saved) => void;
}

export interface Editor<Values extends FieldValues> {
  form: Form<Values>;
  /** Why the last save failed. */
  failure: string | null;
  /** Saves, and goes on in this way instead of the usual one. */
  saveThen: (next: () => void) => void;
  /** Navigates away without asking about unsaved changes. */
  leave: (navigate: () => void) => void;
}

const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    text: 'What you entered here has not been saved.',
    icon: 'create-outline',
    tone: 'danger',
    action: 'Discard',
  });

/** The life of a form: it saves once, stays put when saving fails, and asks before losing changes. */
export function useEditor<Values extends FieldValues, Input, Saved>(
  options: EditorOptions<Values, Input, Saved>,
): Editor<Values> {
  const { noun, initial, resumed, reader, save, onSaved } = options;
  const navigation = useStack();
  const { intake } = useRuntime();
  const phase = useRef<'editing' | 'saving' | 'leaving'>('editing');
  const [failure, setFailure] = useState<string | null>(null);
  const { control, getValues, setValue, setFocus, handleSubmit, reset } = useForm<
    Values,
    unknown,
    Input
  >({
    mode: 'all',
    defaultValues: initial,
    resolver: standardSchemaResolver(
      z.pipe(z.transform<Values, unknown>(reader.read), reader.schema),
    ),
  });
  const { isDirty } = useFormState({ control });

  useEffect(() => {
    if (resumed) reset(resumed, { keepDefaultValues: true });
  }, [resumed, reset]);

  usePreventRemove(isDirty, async ({ data }) => {
    if (phase.current === 'saving') return;
    if (phase.current === 'leaving' || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function leave(navigate: () => void) {
    phase.current = 'leaving';
    navigate();
  }

  function saveThen(next: (saved: Saved) => void) {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    const submit = handleSubmit(async (input) => {
      const saved = await save(input);
      showToast(`${noun} saved`);
      leave(() => next(saved));
    });
    // A photo that is still being prepared belongs in this save.
    void intake
      .settled()
      .then(() => submit())
      .catch((error) => setFailure(explain(error)))
      .then(() => {
        if (phase.current === 'saving') phase.current = 'editing';
      });
  }

  const submit = () => saveThen(onSaved ?? (() => navigation.goBack()));

  return { form: { control, getValues, setValue, setFocus, submit }, failure, saveThen, leave };
}
