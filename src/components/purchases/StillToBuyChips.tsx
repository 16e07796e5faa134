import { View } from 'react-native';
import type { NewLine } from '@/planning/input/purchaseForm';
import { lineFor } from '@/planning/input/purchaseLines';
import type { MaterialFigures } from '@/planning/materialFigures';
import { formatExact } from '@/planning/wording/format';
import { describeGap } from '@/planning/wording/phrases';
import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';
import { showMenu } from '../ui/sheet/menu';
import { TextButton } from '../ui/TextButton';
import { choosePack } from './choosePack';

/** Further materials are reached through Add line. */
const MOST_CHIPS = 20;

interface StillToBuyChipsProps {
  /** What was short when the form opened. */
  shortages: readonly MaterialFigures[];
  /** Every material of the project, with the typed lines counted in. */
  materials: readonly MaterialFigures[];
  currency: string;
  onAdd: (lines: NewLine[]) => void;
}

/** The ways to add lines to a purchase. */
export function StillToBuyChips({ shortages, materials, currency, onAdd }: StillToBuyChipsProps) {
  const missing = materials.filter(({ isCovered }) => !isCovered);

  function handleAdd(figures: MaterialFigures) {
    const { material, choice } = figures;
    if (choice || material.quotes.length === 0) onAdd([lineFor(figures, choice?.quote ?? null)]);
    else choosePack(material, currency, (quote) => onAdd([lineFor(figures, quote)]));
  }

  const handleAddEverything = () =>
    onAdd(
      missing.flatMap((figures) => (figures.choice ? lineFor(figures, figures.choice.quote) : [])),
    );

  const handleAddLine = () =>
    showMenu(
      'Which material?',
      materials.map((figures) => ({
        label: figures.material.name,
        detail: describeGap(figures),
        icon: figures.isCovered ? 'checkmark-circle-outline' : 'add-circle-outline',
        onPress: () => handleAdd(figures),
      })),
    );

  return (
    <Section
      title={missing.length > 0 ? 'Still to buy' : 'Nothing else is missing'}
      aside={
        missing.some(({ choice }) => choice) && (
          <TextButton
            label="Add everything remaining"
            onPress={handleAddEverything}
            className="-my-2"
          />
        )
      }
    >
      <View className="flex-row flex-wrap gap-2">
        {shortages.slice(0, MOST_CHIPS).map((figures) => {
          const label =
            figures.material.name +
            (figures.choice ? ` × ${formatExact(figures.choice.remaining.packs)}` : '');
          return (
            <Chip
              key={figures.material.id}
              icon="add"
              label={label}
              isUsed={!missing.some(({ material }) => material.id === figures.material.id)}
              spokenLabel={`Add ${label}`}
              onPress={() => handleAdd(figures)}
            />
          );
        })}
        <Chip icon="add" label="Add line" onPress={handleAddLine} />
      </View>
    </Section>
  );
}
