import { PurchaseFields } from '@/components/purchases/PurchaseFields';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { useStack, type Routes } from '@/navigation/routes';
import { purchaseForm } from '@/planning/input/purchaseForm';
import { linesFor } from '@/planning/input/purchaseLines';
import type { PurchaseEntry } from '@/planning/records';
import { alsoDeletes } from '@/planning/wording/phrases';
import { usePlanOnOpening, useRuntime } from '@/store/hooks';
import { EditorScreen } from '../editor/EditorScreen';
import { useRecordId } from '../editor/subjects';
import { useEditor } from '../editor/useEditor';
import { attemptDelete } from '../failures/attempt';
import { PhotoTray } from '../photos/PhotoTray';

export function PurchaseEditor({ projectId, purchaseId, quoteIds }: Routes['Purchase']) {
  const { actions } = useRuntime();
  const navigation = useStack();
  const plan = usePlanOnOpening(projectId);
  const [id] = useRecordId(purchaseId);
  const purchase = plan.purchases.find((saved) => saved.id === id);

  const editor = useEditor({
    subject: { kind: 'purchase', id, isNew: !purchase, projectId },
    reader: purchaseForm(plan, purchase, quoteIds && linesFor(plan, quoteIds)),
    save: (input) => actions.savePurchase(projectId, input, id),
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
    <EditorScreen editor={editor}>
      <PurchaseFields form={editor.form} plan={plan} purchase={purchase} />
      <PhotoTray projectId={projectId} ownerType="batch" ownerId={id} />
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
