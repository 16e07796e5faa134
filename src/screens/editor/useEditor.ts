import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { Form } from '@/components/ui/form/useField';
import { confirm } from '@/components/ui/sheet/dialogs';
import { showToast } from '@/components/ui/toast';
import { explain } from '@/device/failures';
import { useStack } from '@/navigation/routes';
import { resumedValues, type FormSubject } from '@/planning/drafts';
import type { FormReader } from '@/planning/input/form';
import { useRuntime } from '@/store/hooks';
import { resolverFor } from './resolver';
import { nounOf } from './subjects';
import { useDraft } from './useDraft';

interface EditorOptions<Values, Input> {
  subject: FormSubject;
  reader: FormReader<Values, Input>;
  save: (input: Input) => Promise<unknown>;
  /** Where to go once a new record is saved. Back, unless given. */
  onCreated?: () => void;
}

export interface Editor<Values extends FieldValues> {
  subject: FormSubject;
  form: Form<Values>;
  /** Saves, or else shows what stands in the way. */
  submit: () => void;
  /** Why the last save failed. */
  failure: string | null;
  /** Saves, and goes on in this way instead of the usual one. */
  saveThen: (next: () => void) => void;
  /** Navigates away without asking about unsaved changes. */
  leave: (navigate: () => void) => void;
}

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    text: 'What you entered has not been saved.',
    icon: 'create-outline',
    tone: 'danger',
    action: 'Discard',
  });

/** The life of a form: it saves once, stays put when saving fails, and asks before losing changes. */
export function useEditor<Values extends FieldValues, Input>(
  options: EditorOptions<Values, Input>,
): Editor<Values> {
  const { reader, save, onCreated } = options;
  const navigation = useStack();
  const { device, drafts } = useRuntime();
  const [decimalMark] = useState(device.decimalMark);
  // Kept as they were on opening, since the save changes them.
  const [subject] = useState(options.subject);
  const [initial] = useState(() => reader.start(decimalMark));
  const [start] = useState(() => {
    const draft = drafts.draftOf(subject.id);
    if (!draft) return initial;
    const values = resumedValues(initial, draft.values);
    return reader.refit?.(values) ?? values;
  });
  const phase = useRef<'editing' | 'saving' | 'leaving'>('editing');
  const [failure, setFailure] = useState<string | null>(null);
  const { control, getValues, setValue, setFocus, handleSubmit, subscribe } = useForm<
    Values,
    unknown,
    Input
  >({
    mode: 'all',
    defaultValues: start as DefaultValues<Values>,
    resolver: resolverFor(reader, decimalMark),
  });
  const { isChanged, dropDraft } = useDraft(subject, initial, { getValues, subscribe });

  // The reason may no longer hold once anything is changed.
  useEffect(() => {
    if (failure) {
      return subscribe({
        formState: { values: true },
        callback: ({ name }) => name && setFailure(null),
      });
    }
  }, [failure, subscribe]);

  const lastField = useRef<{ name: string; onMovedOn: () => void }>(null);
  function enterField(name: string, onMovedOn: () => void) {
    if (lastField.current?.name !== name) lastField.current?.onMovedOn();
    lastField.current = { name, onMovedOn };
  }

  function leave(navigate: () => void) {
    phase.current = 'leaving';
    dropDraft();
    navigate();
  }

  usePreventRemove(isChanged, async ({ data }) => {
    if (phase.current === 'saving') return;
    if (phase.current === 'leaving' || (await confirmDiscard())) {
      leave(() => navigation.dispatch(data.action));
    }
  });

  function saveThen(next: () => void) {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    const submit = handleSubmit(async (input) => {
      await save(input);
      showToast(`${nounOf(subject)} saved`);
      leave(next);
    });
    void submit()
      .catch((error) => setFailure(explain(error)))
      .then(() => {
        if (phase.current === 'saving') phase.current = 'editing';
      });
  }

  const submit = () => saveThen((subject.isNew && onCreated) || navigation.goBack);

  return {
    subject,
    form: { control, getValues, setValue, setFocus, decimalMark, enterField },
    submit,
    failure,
    saveThen,
    leave,
  };
}
