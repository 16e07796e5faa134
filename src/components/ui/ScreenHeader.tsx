import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Spread } from './Spread';
import { Text } from './Text';

const EXITS = { Back: 'chevron-back', Close: 'close' } as const;

/** A longer name would fill the header, so `LongName` shows it in the page instead. */
const fitsHeader = (name: string) => name.length <= 28;

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  /** The user's own name for what the screen shows. It replaces the title where it fits. */
  name?: string;
  aside?: ReactNode;
  exit?: keyof typeof EXITS;
  onExit: () => void;
}

export function ScreenHeader({
  title,
  name,
  aside,
  exit = 'Back',
  onExit,
  children,
}: ScreenHeaderProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-0.5 px-1.5 py-1">
      <IconButton label={exit} icon={EXITS[exit]} size={24} onPress={onExit} />
      <Spread className="flex-1">
        <Text role="heading" size="heading" weight="semibold">
          {name && fitsHeader(name) ? name : title}
        </Text>
        {aside}
      </Spread>
      {children}
    </View>
  );
}

export function LongName({ name }: { name: string }) {
  return fitsHeader(name) ? null : (
    <Text role="heading" size="heading" weight="semibold">
      {name}
    </Text>
  );
}
