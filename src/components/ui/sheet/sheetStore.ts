import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface Sheet {
  /** What a screen reader calls the sheet. */
  label: string;
  content: ReactElement;
  /** Closes it with nothing chosen. Work that is under way has none, and cannot be closed. */
  dismiss?: () => void;
}

interface Sheets {
  /** Each waits until the user has answered those before it. */
  questions: Sheet[];
  /** Shows while no question does. */
  work: Sheet | null;
}

const useSheets = create<Sheets>(() => ({ questions: [], work: null }));

/** The one sheet that `SheetHost` draws over every screen. */
export const useShownSheet = (): Sheet | null =>
  useSheets(({ questions, work }) => questions[0] ?? work);

export const showWork = (work: Sheet | null): void => useSheets.setState({ work });

/** Cancels every question once the screens that asked are gone, so that no work waits on one for ever. */
export function clearSheets(): void {
  for (const { dismiss } of useSheets.getState().questions) dismiss?.();
}

/** Opens a sheet, and resolves to the answer given in it, or to null when it is dismissed. */
export const ask = <Answer>(
  label: string,
  render: (answer: (value: Answer) => void, dismiss: () => void) => ReactElement,
): Promise<Answer | null> =>
  new Promise((resolve) => {
    function answer(value: Answer | null) {
      useSheets.setState(({ questions }) => ({
        questions: questions.filter((other) => other !== sheet),
      }));
      resolve(value);
    }
    const dismiss = () => answer(null);
    const sheet = { label, content: render(answer, dismiss), dismiss };
    Keyboard.dismiss();
    useSheets.setState(({ questions }) => ({ questions: [...questions, sheet] }));
  });
