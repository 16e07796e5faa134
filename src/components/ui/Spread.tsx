import { View, type ViewProps } from 'react-native';

/** Children at the two ends of a line. What does not fit moves to the next line. */
export function Spread({ className = '', ...props }: ViewProps) {
  return (
    <View
      className={`flex-row flex-wrap content-center items-center justify-between gap-x-3 ${className}`}
      {...props}
    />
  );
}

/** The wordy side of a `Spread`: it wraps its own text before it pushes the other side down. */
export function Lead({ className = '', ...props }: ViewProps) {
  return <View className={`max-w-full grow basis-text-md ${className}`} {...props} />;
}
