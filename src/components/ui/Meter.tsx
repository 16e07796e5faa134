import { View, type DimensionValue } from 'react-native';

export const percent = (share: number): DimensionValue => `${share * 100}%`;

interface MeterProps {
  /** Each is drawn from the left over the one before, to its share of the width. */
  fills: readonly { share: number; className: string }[];
  trackClassName?: string;
}

/** A thin bar that repeats figures written next to it. */
export function Meter({ fills, trackClassName = 'bg-divider' }: MeterProps) {
  return (
    <View aria-hidden className={`h-1.5 overflow-hidden rounded-full ${trackClassName}`}>
      {fills.map(({ share, className }) => (
        <View
          key={className}
          className={`absolute h-full rounded-full ${className}`}
          style={{ width: percent(share) }}
        />
      ))}
    </View>
  );
}
