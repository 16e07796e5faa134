import { MaterialFields } from '@/components/materials/MaterialFields';
import type { ScreenProps } from '@/navigation/routes';
import { materialForm } from '@/planning/input/materialForm';
import { purchasesOf } from '@/planning/ledger';
import { findFigures } from '@/planning/projectPlan';
import { usePlanOnOpening, useRuntime } from '@/store/hooks';
import { EditorScreen } from '../editor/EditorScreen';
import { useRecordId } from '../editor/subjects';
import { useEditor } from '../editor/useEditor';
import { PhotoTray } from '../photos/PhotoTray';
import { DeleteMaterial } from './DeleteMaterial';

export function MaterialFormScreen({ route, navigation }: ScreenProps<'MaterialForm'>) {
  const { projectId } = route.params;
  const [materialId] = useRecordId(route.params.materialId);
  const { actions } = useRuntime();
  const plan = usePlanOnOpening(projectId);
  const saved = findFigures(plan, materialId)?.material;
  const purchases = saved ? purchasesOf(plan.purchases, saved.id) : [];

  const editor = useEditor({
    subject: { kind: 'material', id: materialId, isNew: !saved, projectId },
    reader: materialForm(saved),
    save: (input) => actions.saveMaterial(projectId, input, materialId),
    onCreated: () => navigation.replace('Material', { projectId, materialId }),
  });

  const handleDeleted = () => editor.leave(() => navigation.popTo('Project', { projectId }));

  return (
    <EditorScreen editor={editor}>
      <MaterialFields
        form={editor.form}
        saved={saved}
        hasPacks={!!saved?.quotes.length || purchases.length > 0}
      />
      <PhotoTray projectId={projectId} ownerType="material" ownerId={materialId} />
      {saved && (
        <DeleteMaterial projectId={projectId} materialId={materialId} onDeleted={handleDeleted} />
      )}
    </EditorScreen>
  );
}
