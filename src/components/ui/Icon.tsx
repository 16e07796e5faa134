import { Text, View } from 'react-native';
import icons from '@/theme/icons.json';
import { ICON_FONT, type ColorName } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { TONES, type Tone } from './tones';

export type IconName = keyof typeof icons;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps) {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontFamily: ICON_FONT, fontSize: size, color: palette[color], userSelect: 'none' }}
    >
      {String.fromCodePoint(icons[name])}
    </Text>
  );
}

interface RoundIconProps {
  name: IconName;
  tone?: Tone;
}

export function RoundIcon({ name, tone = 'accent' }: RoundIconProps) {
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-full ${TONES[tone].tint}`}>
      <Icon name={name} color={TONES[tone].color} />
    </View>
  );
}

/** The illustration of an empty or failed screen. */
export function Emblem({ name, tone = 'accent' }: RoundIconProps) {
  return (
    <View className={`h-20 w-20 items-center justify-center rounded-full ${TONES[tone].tint}`}>
      <Icon name={name} size={38} color={TONES[tone].color} />
    </View>
  );
}
