import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const { color, tint } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-badge px-2 py-0.75 ${tint}`}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text size="micro" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}
