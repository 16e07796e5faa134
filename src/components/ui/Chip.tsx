import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
}

export function Chip({ label, onPress, icon, selected, spokenLabel }: ChipProps) {
  const color = selected ? 'on-accent' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-sheet border px-3 py-1 active:opacity-70 ${
        selected ? 'border-accent bg-accent' : 'border-divider bg-card'
      }`}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text size="label" color={color} weight={selected ? 'semibold' : 'regular'}>
        {label}
      </Text>
    </Pressable>
  );
}

/** One line of chips that scrolls out to the edges of the page. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}
