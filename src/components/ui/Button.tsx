import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const VARIANTS = {
  solid: { box: 'rounded-button px-3 py-2 bg-accent', color: 'on-accent' },
  floating: { box: 'rounded-full bg-accent px-5 py-4 shadow-lg', color: 'on-accent' },
  tint: { box: 'rounded-button px-3 py-2 bg-accent-tint', color: 'accent' },
  danger: { box: 'rounded-button px-3 py-2 bg-danger-tint', color: 'danger' },
  disabled: { box: 'rounded-button px-3 py-2 bg-divider', color: 'muted' },
} as const;

interface ButtonProps {
  label: string;
  /** Follows the label, and is no part of the button's name. */
  detail?: string;
  onPress: () => void;
  icon?: IconName;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  disabled?: boolean;
  /** For a button inside a card. */
  isCompact?: boolean;
  className?: string;
}

export function Button({
  label,
  detail,
  onPress,
  icon,
  variant = 'solid',
  disabled,
  isCompact,
  className = '',
}: ButtonProps) {
  const { box, color } = VARIANTS[disabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-2 active:opacity-70 ${isCompact ? 'min-h-11' : 'min-h-12.5'} ${box} ${className}`}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text
        size={isCompact ? 'label' : 'row'}
        weight="semibold"
        color={color}
        className="text-center"
      >
        {detail ? `${label} · ${detail}` : label}
      </Text>
    </Pressable>
  );
}
