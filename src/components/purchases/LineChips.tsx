import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../ui/Chip';
import { Spread } from '../ui/Spread';
import { Caption } from '../ui/Text';

/** Further ones are reached through Add line. */
const MOST_CHIPS = 12;

export interface LineOffer {
  key: string;
  label: string;
  isUsed: boolean;
  onPress: () => void;
}

interface LineChipsProps {
  title: string;
  aside?: ReactNode;
  offers: readonly LineOffer[];
  /** Left out where nothing is left to add. */
  onAddLine?: () => void;
}

/** The ways to add lines: a chip for each likely one, and Add line for all. */
export function LineChips({ title, aside, offers, onAddLine }: LineChipsProps) {
  return (
    <View>
      <Spread className="-mt-2 min-h-11">
        <Caption role="heading" weight="semibold">
          {title}
        </Caption>
        {aside}
      </Spread>
      <View className="flex-row flex-wrap gap-2">
        {offers.slice(0, MOST_CHIPS).map(({ key, ...offer }) => (
          <Chip key={key} icon="add" spokenLabel={`Add ${offer.label}`} {...offer} />
        ))}
        {onAddLine && <Chip icon="add" label="Add line" onPress={onAddLine} />}
      </View>
    </View>
  );
}
