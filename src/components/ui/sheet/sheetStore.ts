import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface Sheet {
  /** What a screen reader calls the sheet. */
  label: string;
  content: ReactElement;
  /** Called when the user closes it without choosing anything. */
  onDismiss?: () => void;
  /** Work is under way, so neither the back key nor a tap outside closes it. */
  isLocked?: boolean;
}

/** There is one sheet at a time, drawn by `SheetHost` over every screen. */
export const useSheetStore = create<{ sheet: Sheet | null }>(() => ({ sheet: null }));

export const closeSheet = (): void => useSheetStore.setState({ sheet: null });

export function dismissSheet(): void {
  const { sheet } = useSheetStore.getState();
  closeSheet();
  sheet?.onDismiss?.();
}

export function openSheet(sheet: Sheet): void {
  dismissSheet();
  Keyboard.dismiss();
  useSheetStore.setState({ sheet });
}

/** Opens a sheet, and resolves to the answer given in it, or to null when it is dismissed. */
export const ask = <Answer>(
  label: string,
  render: (answer: (value: Answer) => void) => ReactElement,
): Promise<Answer | null> =>
  new Promise((resolve) => {
    const content = render((value) => {
      closeSheet();
      resolve(value);
    });
    openSheet({ label, content, onDismiss: () => resolve(null) });
  });
