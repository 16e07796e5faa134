import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';

interface TextButtonProps extends Pick<TextProps, 'size'> {
  label: string;
  onPress: () => void;
  /** Drawn after the label. */
  icon?: IconName;
  className?: string;
}

/** Looks like a link, with a full-size target around it. */
export function TextButton({
  label,
  onPress,
  icon,
  size = 'caption',
  className = '',
}: TextButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 active:opacity-60 ${className}`}
    >
      <Text size={size} weight="semibold" color="accent">
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} color="accent" />}
    </Pressable>
  );
}
