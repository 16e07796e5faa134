import type { ComponentProps, ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Caption, Text } from '../Text';
import { GrowingInput } from './GrowingInput';

type InputProps = ComponentProps<typeof TextInput>;

/** How a field looks and types, apart from the form that it is in. */
export interface FieldLook extends Pick<
  InputProps,
  | 'placeholder'
  | 'multiline'
  | 'readOnly'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'selectTextOnFocus'
> {
  /** Makes the field a pill, which its icon and placeholder name in place of a label. */
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** Chips that stand next to the box. */
  beside?: ReactNode;
}

interface FieldBoxProps extends InputProps, FieldLook {
  label: string;
  isFocused: boolean;
  isFaulty: boolean;
  /** Whether long text wraps, and the box grows with it. */
  grows?: boolean;
  /** Stands in the box, under the text. */
  below?: ReactNode;
}

export function edgeOf(isFocused: boolean, isFaulty: boolean): string {
  if (isFaulty) return 'border-2 border-danger';
  return isFocused ? 'border-2 border-accent' : 'border border-edge p-px';
}

/** The look of a text input. */
export function FieldBox({
  label,
  icon,
  prefix,
  suffix,
  beside,
  isFocused,
  isFaulty,
  grows,
  below,
  ...input
}: FieldBoxProps) {
  return (
    <View className="gap-1.5">
      {!icon && <Caption weight="semibold">{label}</Caption>}
      <View className="flex-row flex-wrap items-center gap-1.5">
        <View
          className={`max-w-full grow basis-text-sm bg-card ${icon ? 'rounded-sheet' : 'rounded-field'} ${edgeOf(isFocused, isFaulty)}`}
        >
          <View className="flex-row items-center gap-2 px-3">
            {icon && <Icon name={icon} size={18} />}
            {!!prefix && (
              <Text size="row" color="muted">
                {prefix}
              </Text>
            )}
            {grows ? (
              <GrowingInput
                aria-invalid={isFaulty}
                className="min-h-11.5 py-3.25 font-regular text-field"
                {...input}
              />
            ) : (
              <TextInput
                aria-invalid={isFaulty}
                className={`min-w-11 flex-1 py-2.5 font-regular text-ink outline-none ${icon ? 'min-h-11 text-pill' : 'min-h-11.5 text-field'}`}
                submitBehavior="submit"
                {...input}
              />
            )}
            {!!suffix && (
              <Text size="row" color="muted">
                {suffix}
              </Text>
            )}
          </View>
          <View className="px-3">{below}</View>
        </View>
        {beside}
      </View>
    </View>
  );
}
