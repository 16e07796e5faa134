import { Pressable } from 'react-native';
import type { ColorName } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  /** What a screen reader says. */
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  size = 22,
  className = '',
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${className}`}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
