import { View } from 'react-native';
import { MaterialFields } from '@/components/materials/MaterialFields';
import { MaterialPurchases } from '@/components/purchases/MaterialPurchases';
import { Button } from '@/components/ui/Button';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { ask } from '@/components/ui/sheet/sheetStore';
import type { ScreenProps } from '@/navigation/routes';
import { materialForm } from '@/planning/input/materialForm';
import { purchasesOf } from '@/planning/ledger';
import { findFigures } from '@/planning/projectPlan';
import type { MaterialEntry } from '@/planning/records';
import { formatCount } from '@/planning/wording/format';
import { alsoDeletes } from '@/planning/wording/phrases';
import { usePlan, useRuntime } from '@/store/hooks';
import { EditorScreen } from '../editor/EditorScreen';
import { useRecordId } from '../editor/subjects';
import { useEditor } from '../editor/useEditor';
import { attemptDelete } from '../failures/attempt';
import { PhotoTray } from '../photos/PhotoTray';

export function MaterialFormScreen({ route, navigation }: ScreenProps<'MaterialForm'>) {
  const { projectId } = route.params;
  const [materialId] = useRecordId(route.params.materialId);
  const { actions } = useRuntime();
  const plan = usePlan(projectId);
  const saved = findFigures(plan, materialId)?.material;
  const purchases = saved ? purchasesOf(plan.purchases, saved.id) : [];

  const editor = useEditor({
    subject: { kind: 'material', id: materialId, isNew: !saved, projectId },
    reader: materialForm(saved),
    save: (input) => actions.saveMaterial(projectId, input, materialId),
    onCreated: () => navigation.replace('Material', { projectId, materialId }),
  });

  async function explainBlockedDelete(material: MaterialEntry) {
    const title = `${material.name} is in ${formatCount(purchases.length, 'purchase')}`;
    const purchaseId = await ask<string>(title, (open, dismiss) => (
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
    if (purchaseId)
      navigation.navigate('Purchase', { projectId, purchaseId, atMaterial: materialId });
  }

  const remove = (material: MaterialEntry) =>
    attemptDelete({
      noun: 'Material',
      name: material.name,
      effect: alsoDeletes({ quote: material.quotes.length, photo: material.photos.length }),
      remove: () => actions.deleteMaterial(material),
      onDeleted: () => editor.leave(() => navigation.popTo('Project', { projectId })),
    });

  return (
    <EditorScreen editor={editor}>
      <MaterialFields
        form={editor.form}
        saved={saved}
        hasPacks={!!saved?.quotes.length || purchases.length > 0}
      />
      <PhotoTray projectId={projectId} ownerType="material" ownerId={materialId} />
      {saved && (
        <Button
          label="Delete material"
          icon="trash-outline"
          variant="danger"
          onPress={() => (purchases.length > 0 ? explainBlockedDelete(saved) : remove(saved))}
          className="mt-3"
        />
      )}
    </EditorScreen>
  );
}
