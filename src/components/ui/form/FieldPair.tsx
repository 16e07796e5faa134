import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Two fields side by side, or one above the other where they would be cramped. */
export function FieldPair({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(
        children,
        (field) => field && <View className="shrink grow basis-text-md">{field}</View>,
      )}
    </View>
  );
}
