import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Figure } from './Figure';
import { Caption } from './Text';

interface HeroCardProps extends PropsWithChildren {
  label: string;
  figure: string;
}

/** The one solid card of a screen, with its big figure. */
export function HeroCard({ label, figure, children }: HeroCardProps) {
  return (
    <View className="gap-2.5 rounded-hero bg-hero px-4.5 py-4">
      <View accessible>
        <Caption color="hero-label">{label}</Caption>
        <Figure color="on-hero">{figure}</Figure>
      </View>
      {children}
    </View>
  );
}
