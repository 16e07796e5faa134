import { View } from 'react-native';
import { Caption, Text } from './Text';

const LOOKS = {
  plain: { box: '', labelColor: 'muted', color: 'ink' },
  hero: { box: '', labelColor: 'hero-label', color: 'on-hero' },
  alarm: { box: 'rounded-field bg-danger-tint px-3 py-1.5', labelColor: 'danger', color: 'danger' },
} as const;

interface StatProps {
  label: string;
  value: string;
  look?: keyof typeof LOOKS;
}

export function Stat({ label, value, look = 'plain' }: StatProps) {
  const { box, labelColor, color } = LOOKS[look];
  return (
    <View accessible className={`max-w-full ${box}`}>
      <Caption color={labelColor}>{label}</Caption>
      <Text isNumber size="row" weight="semibold" color={color}>
        {value}
      </Text>
    </View>
  );
}
