import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';

const PACK = { width: 27, height: 25, rx: 6 };

/** Three stacked packs, as in assets/mark.svg. */
export function Mark({ size }: { size: number }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={23} fill={palette.brand} />
        <Rect {...PACK} x={36.5} y={22.5} fill={palette['brand-pack']} />
        <Rect {...PACK} x={20.5} y={52.5} fill={palette['on-hero']} />
        <Rect {...PACK} x={52.5} y={52.5} fill={palette['on-hero']} />
      </Svg>
    </View>
  );
}
