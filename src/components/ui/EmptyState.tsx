import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  /** What to do next. */
  text: string;
}

export function EmptyState({ illustration, title, text, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 px-4 py-8">
      {illustration}
      <Text role="heading" size="figure" weight="bold" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {text}
      </Text>
      {children && <View className="mt-2 min-w-64 max-w-full gap-2">{children}</View>}
    </View>
  );
}
