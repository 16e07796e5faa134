import { createContext } from 'react';
import { ScrollView } from 'react-native';
import type { Key } from '@/planning/input/keys';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** The focused field, as the row of keys sees it. */
export interface KeyTarget {
  keys: readonly Key[];
  onKey: (key: Key) => void;
}

/** The frame of a form provides this, and draws `SumKeys` for the field that offers itself. */
export const KeyTargetContext = createContext<(target: KeyTarget | null) => void>(() => undefined);

/** The signs that a phone's number pad lacks, in a row above it. */
export function SumKeys({ keys, onKey }: KeyTarget) {
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Signs and units"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="grow-0 bg-divider"
      contentContainerClassName="grow gap-1 p-1"
    >
      {keys.map((key) => (
        <Pressable
          key={key.name}
          role="button"
          aria-label={key.name}
          isRepeatable
          onPress={() => onKey(key)}
          className="min-h-11 min-w-11 grow items-center justify-center rounded-field bg-card px-1.5 active:opacity-60"
        >
          <Text
            size={/\w/.test(key.label) ? 'body' : 'figure'}
            weight="semibold"
            color="accent"
            maxFontSizeMultiplier={1.5}
          >
            {key.label}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
