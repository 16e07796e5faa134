import type { Material, PurchaseEntry } from '@/planning/records';
import { describeDayAndStore, describePacks } from '@/planning/wording/phrases';
import { FoldingRows } from '../ui/FoldingRows';
import { ListRow } from '../ui/ListRow';

interface MaterialPurchasesProps {
  material: Material;
  purchases: readonly PurchaseEntry[];
  onOpen: (purchaseId: string) => void;
}

/** The purchases that hold a material, each with the packs of it that were bought. */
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
        <ListRow
          key={purchase.id}
          icon="receipt-outline"
          title={packsIn(purchase)}
          detail={describeDayAndStore(purchase)}
          onPress={() => onOpen(purchase.id)}
        />
      )}
    />
  );
}
