import { describePacks, describeTrip } from '@/planning/phrases';
import type { BatchEntry, Material } from '@/planning/records';
import { FoldingRows } from '../ui/FoldingRows';
import { ListRow } from '../ui/ListRow';

interface MaterialPurchasesProps {
  material: Material;
  batches: readonly BatchEntry[];
  onOpen: (batchId: string) => void;
}

/** The purchases that hold a material, each with the packs of it that were bought. */
export function MaterialPurchases({ material, batches, onOpen }: MaterialPurchasesProps) {
  const packsIn = ({ lines }: BatchEntry) =>
    lines
      .filter((line) => line.materialId === material.id)
      .map((line) => describePacks(line.packsBought, line.packSize, material.unit))
      .join(' + ');
  return (
    <FoldingRows
      items={batches}
      folded={4}
      renderRow={(batch) => (
        <ListRow
          key={batch.id}
          icon="receipt-outline"
          title={packsIn(batch)}
          detail={describeTrip(batch)}
          onPress={() => onOpen(batch.id)}
        />
      )}
    />
  );
}
