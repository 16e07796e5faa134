import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Lead, Spread } from './Spread';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
}

/** A tinted remark. Its child is the one action that answers it. */
export function Notice({ tone, icon, title, text, children }: NoticeProps) {
  const { color, tint } = TONES[tone];
  const textColor = tone === 'warning' || tone === 'danger' ? color : 'ink';
  return (
    <Spread className={`gap-y-1.5 rounded-card px-3.5 py-2.5 ${tint}`}>
      <Lead className="flex-row gap-2.5">
        {icon && <Icon name={icon} color={color} />}
        <View className="flex-1">
          {!!title && (
            <Text size="label" weight="semibold" color={textColor}>
              {title}
            </Text>
          )}
          {!!text && (
            <Text size="label" color={textColor}>
              {text}
            </Text>
          )}
        </View>
      </Lead>
      {children}
    </Spread>
  );
}
