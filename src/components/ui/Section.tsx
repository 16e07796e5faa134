import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Spread } from './Spread';
import { Caption } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Stands opposite the title. */
  aside?: ReactNode;
}

export function Section({ title, aside, children }: SectionProps) {
  return (
    <View className="gap-2 pt-1">
      <Spread>
        <Caption role="heading" weight="semibold">
          {title}
        </Caption>
        {aside}
      </Spread>
      {children}
    </View>
  );
}
