import { View } from 'react-native';
import type { MaterialFigures } from '@/planning/materialFigures';
import { formatMoney, formatQuantity } from '@/planning/wording/format';
import { describePacks } from '@/planning/wording/phrases';
import { FoldingRows } from '../ui/FoldingRows';
import { Lead, Spread } from '../ui/Spread';
import { Caption, Text } from '../ui/Text';

function describeRest({ material: { unit }, choice, shortage }: MaterialFigures): string {
  if (!choice) return formatQuantity(shortage, unit);
  const { quote, remaining } = choice;
  return `${describePacks(remaining.packs, quote.packSize, unit)} · ${quote.label}`;
}

interface ShoppingListProps {
  items: readonly MaterialFigures[];
  currency: string;
}

export function ShoppingList({ items, currency }: ShoppingListProps) {
  return (
    <View testID="shopping-list" className="rounded-card bg-card px-4 py-1">
      <FoldingRows
        items={items}
        folded={5}
        renderRow={(item) => (
          <Spread key={item.material.id} accessible className="py-2">
            <Lead className="flex-row flex-wrap items-baseline gap-x-2">
              <Text size="label" weight="semibold">
                {item.material.name}
              </Text>
              <Caption>{describeRest(item)}</Caption>
            </Lead>
            <Text size="label" weight="semibold" color={item.choice ? 'ink' : 'warning'}>
              {item.choice ? formatMoney(item.choice.remaining.cost, currency) : 'Not planned'}
            </Text>
          </Spread>
        )}
      />
    </View>
  );
}
