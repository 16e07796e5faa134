import type { Preview } from '@/backup/backups';
import { CountsTable } from '@/components/backup/CountsTable';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { confirm } from '@/components/ui/sheet/dialogs';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { ask } from '@/components/ui/sheet/sheetStore';
import { formatInstant } from '@/planning/wording/dates';

export const previewImport = ({ exportedAt, incoming, present }: Preview) =>
  confirm({
    title: 'This backup is intact',
    subtitle: `Exported ${formatInstant(exportedAt)}`,
    icon: 'shield-checkmark',
    action: 'Replace local data',
    children: (
      <>
        <CountsTable present={present.counts} incoming={incoming} source="Backup" />
        <Notice
          tone="warning"
          text="Everything on this device is replaced. You can bring it back with Recover previous data."
        />
      </>
    ),
  });

export function confirmReplace({ present: { restoredAt } }: Preview) {
  const title = 'Replace everything on this device?';
  return ask<'replace' | 'export previous'>(title, (answer, dismiss) => (
    <SheetBody
      title={title}
      text="Your present projects are set aside, and the backup takes their place."
      icon="warning-outline"
      tone="danger"
    >
      {restoredAt !== null && (
        <Notice
          tone="warning"
          text={`Only one earlier state is kept. The data set aside on ${formatInstant(restoredAt)} can then no longer be recovered.`}
        />
      )}
      <Button label="Replace" variant="danger" onPress={() => answer('replace')} />
      {restoredAt !== null && (
        <Button
          label="Export that data first"
          icon="download-outline"
          variant="tint"
          onPress={() => answer('export previous')}
        />
      )}
      <Button label="Cancel" variant="tint" onPress={dismiss} />
    </SheetBody>
  ));
}

export const confirmRecover = ({ exportedAt, incoming, present }: Preview) =>
  confirm({
    title: 'Recover previous data?',
    subtitle: `Set aside ${formatInstant(exportedAt)}`,
    icon: 'arrow-undo-outline',
    action: 'Recover',
    children: (
      <>
        <CountsTable present={present.counts} incoming={incoming} source="Previous" />
        <Notice
          tone="warning"
          text="The two change places. To undo this, use Recover previous data again."
        />
      </>
    ),
  });
