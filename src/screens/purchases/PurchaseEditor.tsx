import { PurchaseFields } from '@/components/purchases/PurchaseFields';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { TextButton } from '@/components/ui/TextButton';
import { useStack, type Routes } from '@/navigation/routes';
import { purchaseForm, startPurchase, startReturn } from '@/planning/input/purchaseForm';
import { planWithout } from '@/planning/projectPlan';
import type { PurchaseEntry } from '@/planning/records';
import { alsoDeletes } from '@/planning/wording/phrases';
import { usePhotos, usePlanOnOpening, useRuntime } from '@/store/hooks';
import { EditorScreen } from '../editor/EditorScreen';
import { nounOf, useRecordId } from '../editor/subjects';
import { useEditor } from '../editor/useEditor';
import { attemptDelete } from '../failures/attempt';
import { PhotoTray } from '../photos/PhotoTray';

/** The form of a purchase, and of a return. */
export function PurchaseEditor({
  projectId,
  purchaseId,
  quoteIds,
  kind,
  returnOf,
  atMaterial,
}: Routes['Purchase']) {
  const { actions } = useRuntime();
  const navigation = useStack();
  const plan = usePlanOnOpening(projectId);
  const [id] = useRecordId(purchaseId);
  const owner = { projectId, ownerType: 'batch', ownerId: id } as const;
  const receipts = usePhotos(owner);
  const saved = plan.purchases.find((purchase) => purchase.id === id);
  const from = plan.purchases.find((purchase) => purchase.id === returnOf);
  const opening =
    saved ?? (kind === 'return' ? startReturn(plan, from) : startPurchase(plan, quoteIds));

  const editor = useEditor({
    subject: { kind: opening.kind, id, isNew: !saved, projectId, returnOf },
    reader: purchaseForm(plan, opening),
    save: (input) => actions.savePurchase(projectId, input, id),
  });

  const remove = (purchase: PurchaseEntry) =>
    attemptDelete({
      noun: nounOf(purchase),
      name: `this ${purchase.kind}`,
      effect: `It will no longer count in what is bought and paid. ${alsoDeletes({ line: purchase.lines.length, receipt: receipts.length })}`,
      remove: () => actions.deletePurchase(purchase),
      onDeleted: () => editor.leave(navigation.goBack),
    });

  const handleReturn = () =>
    navigation.replace('Purchase', { projectId, kind: 'return', returnOf: id });

  return (
    <EditorScreen
      editor={editor}
      action={
        saved?.kind === 'purchase' && (
          <TextButton
            label="Record return"
            size="label"
            onPress={handleReturn}
            className="px-2.5"
          />
        )
      }
    >
      <PurchaseFields
        form={editor.form}
        kind={opening.kind}
        plan={planWithout(plan, id)}
        saved={saved}
        from={from}
        atMaterial={atMaterial}
      />
      <PhotoTray {...owner} />
      <TextField form={editor.form} name="note" label="Note" placeholder="Optional" multiline />
      {saved && (
        <Button
          label={`Delete ${saved.kind}`}
          icon="trash-outline"
          variant="danger"
          onPress={() => remove(saved)}
          className="mt-3"
        />
      )}
    </EditorScreen>
  );
}
