import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text, type TextProps } from './Text';

interface TextButtonProps extends Pick<TextProps, 'size' | 'color'> {
  label: string;
  onPress: () => void;
  /** Drawn after the label. */
  icon?: IconName;
  /** Drawn before it. */
  leadingIcon?: IconName;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  className?: string;
}

/** Looks like a link, with a full-size target around it. */
export function TextButton({
  label,
  onPress,
  icon,
  leadingIcon,
  spokenLabel,
  size = 'caption',
  color = 'accent',
  className = '',
}: TextButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 active:opacity-60 ${className}`}
    >
      {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
      <Text size={size} weight="semibold" color={color}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} color={color} />}
    </Pressable>
  );
}
