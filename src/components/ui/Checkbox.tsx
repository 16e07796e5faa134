import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

interface CheckboxProps extends PropsWithChildren {
  /** What a screen reader says. The children are what shows beside the box. */
  label: string;
  hint?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  className?: string;
}

export function Checkbox({
  label,
  hint,
  isChecked,
  onChange,
  className = '',
  children,
}: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className={`min-h-11 max-w-full flex-row items-center active:opacity-60 ${className}`}
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-pack border-2 ${isChecked ? 'border-accent bg-accent' : 'border-edge bg-card'}`}
      >
        {isChecked && <Icon name="checkmark" size={18} color="on-accent" />}
      </View>
      {children}
    </Pressable>
  );
}
