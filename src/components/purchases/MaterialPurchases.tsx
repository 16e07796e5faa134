import type { Material, PurchaseEntry } from '@/planning/records';
import { formatDay } from '@/planning/wording/dates';
import { describePacks } from '@/planning/wording/phrases';
import { FoldingRows } from '../ui/FoldingRows';
import { Pressable } from '../ui/Pressable';
import { Lead, Spread } from '../ui/Spread';
import { Caption, Text } from '../ui/Text';

interface MaterialPurchasesProps {
  material: Material;
  purchases: readonly PurchaseEntry[];
  onOpen: (purchaseId: string) => void;
}

/** The purchases and returns that hold a material, each with its packs of it. */
export function MaterialPurchases({ material, purchases, onOpen }: MaterialPurchasesProps) {
  const packsIn = ({ lines }: PurchaseEntry) =>
    lines
      .filter((line) => line.materialId === material.id)
      .map((line) => describePacks(line.packsBought, line.packSize, material.unit))
      .join(' + ');
  return (
    <FoldingRows
      items={purchases}
      folded={4}
      renderRow={(purchase) => (
        <Pressable
          key={purchase.id}
          role="button"
          onPress={() => onOpen(purchase.id)}
          className="min-h-12 justify-center py-2.5 active:opacity-60"
        >
          <Spread>
            <Lead>
              <Text>{formatDay(purchase.date)}</Text>
              {!!purchase.store && <Caption>{purchase.store}</Caption>}
            </Lead>
            <Text weight="semibold" className="ml-auto text-right">
              {purchase.kind === 'return' && 'Returned '}
              {packsIn(purchase)}
            </Text>
          </Spread>
        </Pressable>
      )}
    />
  );
}
