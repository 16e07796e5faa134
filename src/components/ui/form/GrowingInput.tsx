import type { ComponentProps } from 'react';
import { Text as NativeText, TextInput, View } from 'react-native';
import { TABULAR } from '../Text';

/**
 * One line of input that wraps where it would be cut off. An unseen copy of the text gives it its
 * height, so `className` is for what both need: the font and the padding.
 */
export function GrowingInput({ className, ...input }: ComponentProps<typeof TextInput>) {
  return (
    <View className="min-w-11 flex-1">
      <NativeText
        allowFontScaling={input.allowFontScaling}
        aria-hidden
        className={`opacity-0 ${className}`}
        style={TABULAR}
      >
        {input.value || '0'}
      </NativeText>
      <TextInput
        {...input}
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        submitBehavior="submit"
        // React Native Web knows only this older way to make the return key submit.
        blurOnSubmit
        className={`absolute h-full w-full overflow-hidden px-0 text-ink outline-none ${className}`}
        style={TABULAR}
      />
    </View>
  );
}
