import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useStack } from '@/navigation/routes';
import type { FormSubject } from '@/planning/drafts';
import { useRuntime } from '@/store/hooks';
import { keepUnchanged } from '@/store/keepUnchanged';

/** Keeps a form as the draft for as long as it is changed. */
export function useDraft<Values extends FieldValues>(
  subject: FormSubject,
  initial: Values,
  { getValues, subscribe }: Pick<UseFormReturn<Values>, 'getValues' | 'subscribe'>,
) {
  const { drafts, intake } = useRuntime();
  const navigation = useStack();
  const [isChanged, setIsChanged] = useState(false);
  const isOver = useRef(false);
  const { id } = subject;

  const update = useEffectEvent(() => {
    if (isOver.current || !navigation.isFocused()) return;
    const values = getValues();
    const hasChanges =
      keepUnchanged(initial, values) !== initial ||
      !!drafts.draftOf(id)?.photos.length ||
      intake.waiting.getState()[id] !== undefined;
    setIsChanged(hasChanges);
    if (hasChanges) drafts.keep(subject, values);
    else void drafts.drop(id);
  });

  useEffect(() => {
    const subscriptions = [
      subscribe({ formState: { values: true }, callback: () => update() }),
      intake.waiting.subscribe(() => update()),
      // On opening, and on coming back from the viewer or from another form.
      navigation.addListener('focus', () => update()),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      void drafts.interrupt(id);
    };
  }, [id, drafts, intake, navigation, subscribe]);

  function dropDraft() {
    isOver.current = true;
    void drafts.drop(id);
  }

  return { isChanged, dropDraft };
}
