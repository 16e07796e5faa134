import { useState } from 'react';
import { PurchaseFields } from '@/components/purchases/PurchaseFields';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { useStack } from '@/navigation/routes';
import { purchaseForm, purchaseValues, type PurchaseValues } from '@/planning/input/purchaseForm';
import type { ProjectPlan } from '@/planning/projectPlan';
import type { PurchaseEntry } from '@/planning/records';
import { alsoDeletes } from '@/planning/wording/phrases';
import { useRuntime } from '@/store/hooks';
import { EditorScreen } from '../editor/EditorScreen';
import { useEditor } from '../editor/useEditor';
import { attemptDelete } from '../failures/attempt';
import { FormPhotoTray } from '../photos/FormPhotoTray';

interface PurchaseEditorProps {
  plan: ProjectPlan;
  purchase: PurchaseEntry | undefined;
  resumed: PurchaseValues | undefined;
}

export function PurchaseEditor(props: PurchaseEditorProps) {
  // Kept as they were on opening: once saved, the plan would count the lines a second time.
  const [{ plan, purchase, resumed }] = useState(props);
  const projectId = plan.project.id;
  const { actions } = useRuntime();
  const navigation = useStack();
  const reader = purchaseForm(plan);

  const editor = useEditor({
    noun: 'Purchase',
    initial: purchaseValues(purchase),
    resumed,
    reader,
    save: (input) => actions.savePurchase(projectId, input, purchase?.id),
  });

  function remove(saved: PurchaseEntry) {
    const contents = alsoDeletes({ line: saved.lines.length, receipt: saved.photos.length });
    return attemptDelete({
      noun: 'Purchase',
      name: 'this purchase',
      effect: `It will no longer count as bought or paid. ${contents}`,
      remove: () => actions.deletePurchase(saved),
      onDeleted: () => editor.leave(navigation.goBack),
    });
  }

  return (
    <EditorScreen title={purchase ? 'Edit purchase' : 'Record purchase'} editor={editor}>
      <PurchaseFields form={editor.form} plan={plan} purchase={purchase} />
      <FormPhotoTray form={editor.form} noun="receipt" />
      <TextField form={editor.form} name="note" label="Note" placeholder="Optional" multiline />
      {purchase && (
        <Button
          label="Delete purchase"
          icon="trash-outline"
          variant="danger"
          onPress={() => remove(purchase)}
          className="mt-3"
        />
      )}
    </EditorScreen>
  );
}
