import type { ColorName } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  /** What a screen reader says. */
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
  isRepeatable?: boolean;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  size = 22,
  disabled,
  isRepeatable,
  className = '',
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${disabled ? 'opacity-30' : 'opacity-100'} ${className}`}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
