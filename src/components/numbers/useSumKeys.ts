import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { FieldRule } from '@/planning/input/fieldRules';
import { keysFor, typeKey, type Key } from '@/planning/input/keys';
import { KeyTargetContext } from './SumKeys';

type Selection = { start: number; end: number };

interface KeyedField {
  text: string;
  setText: (text: string) => void;
  isFocused: boolean;
}

/** Has the row of keys type into this field, at its cursor, while it has focus. */
export function useSumKeys(rule: FieldRule, { text, setText, isFocused }: KeyedField) {
  const offer = use(KeyTargetContext);
  const keys = keysFor(rule);
  const selection = useRef<Selection>(null);
  // The input is told where its cursor is only after a key. Telling it always would fight typing.
  const [placed, setPlaced] = useState<{ text: string; selection: Selection }>();

  const handleKey = useEffectEvent((key: Key) => {
    const typed = typeKey(text, selection.current ?? { start: text.length, end: text.length }, key);
    selection.current = { start: typed.cursor, end: typed.cursor };
    setPlaced({ text: typed.text, selection: selection.current });
    setText(typed.text);
  });

  useEffect(() => {
    if (!isFocused || !keys) return;
    offer({ keys, onKey: (key) => handleKey(key) });
    return () => offer(null);
  }, [isFocused, keys, offer]);

  const cursorProps = {
    selection: placed?.text === text ? placed.selection : undefined,
    onSelectionChange({ nativeEvent }) {
      selection.current = nativeEvent.selection;
      setPlaced(undefined);
    },
  } satisfies TextInputProps;

  /** Swaps the whole text, after which keys type at its end. */
  function replaceText(whole: string) {
    selection.current = null;
    setText(whole);
  }

  return { cursorProps, replaceText };
}
