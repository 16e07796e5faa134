import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const LOOKS = {
  plain: { box: 'border-divider bg-card', color: 'ink' },
  selected: { box: 'border-accent bg-accent', color: 'on-accent' },
  used: { box: 'border-accent-tint bg-accent-tint', color: 'accent' },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  /** It has done its work, and keeps its place so that no other chip moves. */
  isUsed?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
}

export function Chip({ label, onPress, icon, selected, isUsed, spokenLabel }: ChipProps) {
  const { box, color } = LOOKS[selected ? 'selected' : isUsed ? 'used' : 'plain'];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      accessibilityState={{ selected }}
      disabled={isUsed}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-sheet border px-3 py-1 active:opacity-70 ${box}`}
    >
      {icon && <Icon name={isUsed ? 'checkmark' : icon} size={18} color={color} />}
      <Text size="label" color={color} weight={selected ? 'semibold' : 'regular'}>
        {label}
      </Text>
    </Pressable>
  );
}

/** One line of chips that scrolls out to the edges of the page. */
export function ChipRow({
  isBesideField,
  children,
}: PropsWithChildren<{ isBesideField?: boolean }>) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className={isBesideField ? '-mr-4 w-3/5 grow' : '-mx-4 grow-0'}
      contentContainerClassName={`gap-1.5 ${isBesideField ? 'pr-4' : 'px-4'}`}
    >
      {children}
    </ScrollView>
  );
}
