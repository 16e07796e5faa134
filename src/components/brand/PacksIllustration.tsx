import { View } from 'react-native';
import { decimal } from '@/planning/decimal';
import { PackBar } from '../quotes/PackBar';

const NEEDED = decimal(25.3);
const SMALL_PACKS = { packs: 6, held: decimal(30) };
const LARGE_PACKS = { packs: 2, held: decimal(40) };

/** The app's idea in one glance: the same need, in small packs and in large ones. */
export function PacksIllustration() {
  return (
    <View className="w-64 max-w-full gap-2 rounded-card bg-card p-5">
      <PackBar cover={SMALL_PACKS} needed={NEEDED} scale={LARGE_PACKS.held} isHighlighted />
      <PackBar cover={LARGE_PACKS} needed={NEEDED} />
    </View>
  );
}
