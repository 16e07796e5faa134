import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { share, type Decimal } from '@/planning/decimal';
import type { Cover } from '@/planning/packs';
import { COLUMN_WIDTH } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { percent } from '../ui/Meter';

/** Past this many packs the blocks would be slivers, so they become one bar. */
const MOST_BLOCKS = 40;
const HEIGHT = 18;
const STRIPE_STEP = 7;
const STRIPES = Array.from(
  { length: COLUMN_WIDTH / STRIPE_STEP },
  (_, index) => `M${index * STRIPE_STEP} -1l-${HEIGHT + 2} ${HEIGHT + 2}`,
).join('');

interface PackBarProps {
  cover: Pick<Cover, 'packs' | 'held'>;
  needed: Decimal;
  /** The quantity that the full width stands for. Bars that share it have their need lines in line. */
  scale?: Decimal;
  isHighlighted?: boolean;
}

/** One block per pack, a line at the need, and the surplus hatched. */
export function PackBar({
  cover: { packs, held },
  needed,
  scale = held,
  isHighlighted,
}: PackBarProps) {
  const palette = usePalette();
  if (packs === 0) return null;
  const blocks = packs > MOST_BLOCKS ? 1 : packs;
  const atNeed = { left: percent(share(needed, held)) };
  return (
    <View
      aria-hidden
      className="justify-center py-1"
      style={{ width: percent(share(held, scale)) }}
    >
      <View
        className={`flex-row overflow-hidden rounded-pack ${blocks > 16 ? 'gap-px' : 'gap-0.75'}`}
        style={{ height: HEIGHT }}
      >
        {Array.from({ length: blocks }, (_, index) => (
          <View
            key={index}
            className={`flex-1 ${blocks > 16 ? 'rounded-sliver' : 'rounded-pack'} ${isHighlighted ? 'bg-accent' : 'bg-pack'}`}
          />
        ))}
        <View
          className="absolute bottom-0 right-0 top-0 overflow-hidden bg-warning-tint"
          style={atNeed}
        >
          <Svg width={COLUMN_WIDTH} height={HEIGHT}>
            <Path d={STRIPES} stroke={palette.hatch} strokeWidth={2} />
          </Svg>
        </View>
      </View>
      <View className="absolute bottom-0 top-0 -ml-px w-0.5 rounded-full bg-ink" style={atNeed} />
    </View>
  );
}
