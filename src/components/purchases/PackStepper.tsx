import { TextInput, View } from 'react-native';
import type { NumberFieldState } from '../numbers/useNumberField';
import { IconButton } from '../ui/IconButton';
import { TABULAR, Text } from '../ui/Text';

interface PackStepperProps {
  field: NumberFieldState;
}

/** A pack count that can be stepped or typed. */
export function PackStepper({
  field: { reading, input, isFocused, fault, rule, setNumber },
}: PackStepperProps) {
  const value = reading.value ?? 0;
  const step = (by: number) => setNumber(value + by);
  const idleEdge = isFocused ? 'border-accent' : 'border-divider';
  return (
    <View className="ml-auto max-w-full flex-row items-center gap-0.5">
      <IconButton
        label="One pack fewer"
        icon="remove"
        color="accent"
        className="bg-accent-tint"
        disabled={value <= 1}
        isRepeatable
        onPress={() => step(-1)}
      />
      <View
        className={`min-h-12 min-w-11 shrink justify-center border-b-2 ${fault ? 'border-danger' : idleEdge}`}
      >
        {/* An input does not grow with its text, so an unseen copy of the text gives it its width. */}
        <Text
          aria-hidden
          isNumber
          size="heading"
          weight="semibold"
          numberOfLines={1}
          className="px-1 opacity-0"
        >
          {input.value}
        </Text>
        <TextInput
          {...input}
          aria-invalid={!!fault}
          selectTextOnFocus
          className="absolute inset-0 w-full p-0 text-center font-semibold text-count text-ink outline-none"
          style={TABULAR}
        />
      </View>
      <IconButton
        label="One pack more"
        icon="add"
        color="accent"
        className="bg-accent-tint"
        isRepeatable
        disabled={value >= rule.max}
        onPress={() => step(1)}
      />
    </View>
  );
}
