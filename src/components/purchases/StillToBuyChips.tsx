import { View } from 'react-native';
import { lineFor } from '@/planning/basket';
import { formatExact } from '@/planning/format';
import type { LineValues } from '@/planning/forms';
import type { MaterialPlan } from '@/planning/materialPlan';
import { describeGap } from '@/planning/phrases';
import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';
import { showMenu } from '../ui/sheet/menu';
import { TextButton } from '../ui/TextButton';
import { choosePack } from './choosePack';

/** Further materials are reached through Add line. */
const MOST_CHIPS = 20;

interface StillToBuyChipsProps {
  /** Every material of the project, with the basket counted in. */
  materials: readonly MaterialPlan[];
  currency: string;
  onAdd: (lines: LineValues[]) => void;
}

/** The ways to add lines to a purchase. */
export function StillToBuyChips({ materials, currency, onAdd }: StillToBuyChipsProps) {
  const missing = materials.filter(({ isCovered }) => !isCovered);

  function handleAdd(plan: MaterialPlan) {
    const { material, choice } = plan;
    if (choice || material.quotes.length === 0) onAdd([lineFor(plan, choice?.quote ?? null)]);
    else choosePack(material, currency, (quote) => onAdd([lineFor(plan, quote)]));
  }

  const handleAddEverything = () =>
    onAdd(missing.flatMap((plan) => (plan.choice ? lineFor(plan, plan.choice.quote) : [])));

  const handleAddLine = () =>
    showMenu(
      'Which material?',
      materials.map((plan) => ({
        label: plan.material.name,
        detail: describeGap(plan),
        icon: plan.isCovered ? 'checkmark-circle-outline' : 'add-circle-outline',
        onPress: () => handleAdd(plan),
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
        {missing.slice(0, MOST_CHIPS).map((plan) => {
          const label =
            plan.material.name +
            (plan.choice ? ` × ${formatExact(plan.choice.remaining.packs)}` : '');
          return (
            <Chip
              key={plan.material.id}
              icon="add"
              label={label}
              spokenLabel={`Add ${label}`}
              onPress={() => handleAdd(plan)}
            />
          );
        })}
        <Chip icon="add" label="Add line" onPress={handleAddLine} />
      </View>
    </Section>
  );
}
