import { View } from 'react-native';
import { MaterialPurchases } from '@/components/purchases/MaterialPurchases';
import { Button } from '@/components/ui/Button';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { ask } from '@/components/ui/sheet/sheetStore';
import { useStack } from '@/navigation/routes';
import { purchasesOf } from '@/planning/ledger';
import type { MaterialEntry, PurchaseEntry } from '@/planning/records';
import { alsoDeletes, listCounts } from '@/planning/wording/phrases';
import { useMaterialFigures, usePlan, useRuntime } from '@/store/hooks';
import { attemptDelete } from '../failures/attempt';

/** Resolves to the purchase that the user wants to open, if any. */
function explainBlockedDelete(material: MaterialEntry, purchases: readonly PurchaseEntry[]) {
  const returns = purchases.filter(({ kind }) => kind === 'return').length;
  const title = `${material.name} is in ${listCounts({ purchase: purchases.length - returns, return: returns })}`;
  return ask<string>(title, (open, dismiss) => (
    <SheetBody
      title={title}
      text="Remove its lines there first. Then it can be deleted."
      icon="warning-outline"
      tone="warning"
    >
      <View>
        <MaterialPurchases material={material} purchases={purchases} onOpen={open} />
      </View>
      <Button label="OK" variant="tint" onPress={dismiss} />
    </SheetBody>
  ));
}

interface DeleteMaterialProps {
  projectId: string;
  materialId: string;
  onDeleted: () => void;
}

export function DeleteMaterial({ projectId, materialId, onDeleted }: DeleteMaterialProps) {
  const { actions } = useRuntime();
  const navigation = useStack();
  const plan = usePlan(projectId);
  const { material } = useMaterialFigures(plan, materialId);

  async function handleDelete() {
    const purchases = purchasesOf(plan.purchases, materialId);
    if (purchases.length > 0) {
      const purchaseId = await explainBlockedDelete(material, purchases);
      if (purchaseId) {
        navigation.navigate('Purchase', { projectId, purchaseId, atMaterial: materialId });
      }
      return;
    }
    await attemptDelete({
      noun: 'Material',
      name: material.name,
      effect: alsoDeletes({ quote: material.quotes.length, photo: material.photos.length }),
      remove: () => actions.deleteMaterial(material),
      onDeleted,
    });
  }

  return (
    <Button
      label="Delete material"
      icon="trash-outline"
      variant="danger"
      onPress={handleDelete}
      className="mt-3"
    />
  );
}
