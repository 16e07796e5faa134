import { Text, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';
import { RoundIcon } from './Icon';

const SIZE = 40;
const STROKE = 3.5;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

interface ProgressRingProps {
  /** From 0 to 100. At 100 the ring becomes a tick. */
  percent: number;
}

/** Repeats figures written next to it, so its label keeps its size when text is enlarged. */
export function ProgressRing({ percent }: ProgressRingProps) {
  const palette = usePalette();
  if (percent >= 100) return <RoundIcon name="checkmark" />;
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center">
      <View className="absolute">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={palette.divider} />
          {percent > 0 && (
            <Circle
              {...RING}
              stroke={palette.accent}
              strokeLinecap="round"
              strokeDasharray={[(LENGTH * percent) / 100, LENGTH]}
              transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
            />
          )}
        </Svg>
      </View>
      <Text allowFontScaling={false} className="font-semibold text-ring text-muted">
        {percent}%
      </Text>
    </View>
  );
}
