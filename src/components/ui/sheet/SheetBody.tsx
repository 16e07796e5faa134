import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { RoundIcon, type IconName } from '../Icon';
import { Lead } from '../Spread';
import { Caption, Text } from '../Text';
import type { Tone } from '../tones';

export interface SheetBodyProps extends PropsWithChildren {
  title: string;
  icon: IconName;
  tone?: Tone;
  subtitle?: string;
  text?: string;
}

export function SheetBody({ title, icon, tone, subtitle, text, children }: SheetBodyProps) {
  return (
    <ScrollView className="grow-0" contentContainerClassName="gap-2.5 px-5 pb-5 pt-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <RoundIcon name={icon} tone={tone} />
        <Lead>
          <Text role="heading" size="heading" weight="bold">
            {title}
          </Text>
          {!!subtitle && <Caption>{subtitle}</Caption>}
        </Lead>
      </View>
      {!!text && (
        <Text color="muted" className="mb-1">
          {text}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}
