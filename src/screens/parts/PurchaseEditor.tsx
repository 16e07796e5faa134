import { useState } from 'react';
import { PurchaseFields } from '@/components/purchases/PurchaseFields';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { useStack } from '@/navigation/routes';
import { batchForm, batchValues, type BatchValues } from '@/planning/forms';
import { alsoDeletes } from '@/planning/phrases';
import type { ProjectPlan } from '@/planning/projectPlan';
import type { BatchEntry } from '@/planning/records';
import { useRuntime } from '@/store/hooks';
import { attemptDelete } from './attemptDelete';
import { EditorScreen } from './EditorScreen';
import { FormPhotoTray } from './FormPhotoTray';
import { useEditor } from './useEditor';

interface PurchaseEditorProps {
  plan: ProjectPlan;
  batch: BatchEntry | undefined;
  resumed: BatchValues | undefined;
}

export function PurchaseEditor(props: PurchaseEditorProps) {
  // Kept as they were on opening: once saved, the plan would count the lines a second time.
  const [{ plan, batch, resumed }] = useState(props);
  const { id: projectId, currencyCode } = plan.project;
  const { actions } = useRuntime();
  const navigation = useStack();
  const schema = batchForm(currencyCode);

  const editor = useEditor({
    noun: 'Purchase',
    initial: batchValues(batch),
    resumed,
    schemaFor: () => schema,
    save: (input) => actions.saveBatch(projectId, input, batch?.id),
  });

  function remove(saved: BatchEntry) {
    const contents = alsoDeletes({ line: saved.lines.length, receipt: saved.photos.length });
    return attemptDelete({
      noun: 'Purchase',
      name: 'this purchase',
      effect: `It will no longer count as bought or paid. ${contents}`,
      remove: () => actions.deleteBatch(saved),
      onDeleted: () => editor.leave(navigation.goBack),
    });
  }

  return (
    <EditorScreen title={batch ? 'Edit purchase' : 'Record purchase'} editor={editor}>
      <PurchaseFields form={editor.form} plan={plan} batch={batch} />
      <FormPhotoTray form={editor.form} noun="receipt" />
      <TextField form={editor.form} name="note" label="Note" placeholder="Optional" multiline />
      {batch && (
        <Button
          label="Delete purchase"
          icon="trash-outline"
          variant="danger"
          onPress={() => remove(batch)}
          className="mt-3"
        />
      )}
    </EditorScreen>
  );
}
