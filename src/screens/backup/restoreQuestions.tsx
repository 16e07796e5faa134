import type { Preview } from '@/backup/backups';
import type { Seal } from '@/backup/digest';
import { CountsTable } from '@/components/backup/CountsTable';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { confirm } from '@/components/ui/sheet/dialogs';
import { SheetBody, type SheetBodyProps } from '@/components/ui/sheet/SheetBody';
import { ask } from '@/components/ui/sheet/sheetStore';
import type { Counts } from '@/planning/records';
import { formatInstant } from '@/planning/wording/dates';
import { describeCounts } from '@/planning/wording/phrases';

const SEALS = {
  intact: { title: 'This backup is intact', icon: 'shield-checkmark' },
  none: {
    title: 'This backup can be restored',
    text: 'It has no digest, so a change to its figures after export would not show.',
    icon: 'document-text-outline',
    tone: 'info',
  },
  broken: {
    title: 'This backup was changed after export',
    text: 'Its records are not as they were exported. If it is your only copy, restore it and check the figures.',
    icon: 'warning-outline',
    tone: 'warning',
  },
} satisfies Record<Seal, SheetBodyProps>;

const showPreview = ({ exportedAt, seal, incoming }: Preview, effect: string, present?: Counts) =>
  confirm({
    ...SEALS[seal],
    subtitle: `Exported ${formatInstant(exportedAt)}`,
    action: 'Replace local data',
    children: (
      <>
        <CountsTable present={present} incoming={incoming} source="Backup" />
        <Notice tone="warning" text={effect} />
      </>
    ),
  });

export const previewImport = (preview: Preview) =>
  showPreview(
    preview,
    'Everything on this device is replaced. You can bring it back with Recover previous data.',
    preview.present.counts,
  );

export const previewRescue = (preview: Preview) =>
  showPreview(
    preview,
    'The backup takes the place of the damaged data, which is set aside with its photos.',
  );

export const confirmFreshStart = () =>
  confirm({
    title: 'Start with no projects?',
    text: 'The damaged data is set aside with its photos. You can still restore a backup later.',
    icon: 'warning-outline',
    tone: 'warning',
    action: 'Start afresh',
  });

export function confirmReplace({ present: { previous } }: Preview) {
  const atStake = previous?.counts?.projects
    ? `the data set aside on ${formatInstant(previous.setAsideAt)}, with ${describeCounts(previous.counts)},`
    : null;
  const title = 'Replace everything on this device?';
  return ask<'replace' | 'export previous'>(title, (answer, dismiss) => (
    <SheetBody
      title={title}
      text="Your present projects are set aside, and the backup takes their place."
      icon="warning-outline"
      tone="danger"
    >
      {atStake !== null && (
        <Notice
          tone="warning"
          text={`Only one earlier state is kept, so ${atStake} can then no longer be recovered.`}
        />
      )}
      <Button label="Replace" variant="danger" onPress={() => answer('replace')} />
      {atStake !== null && (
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

export const confirmRecover = ({ exportedAt, seal, incoming, present }: Preview) =>
  confirm({
    title: 'Recover previous data?',
    subtitle: `Set aside ${formatInstant(exportedAt)}`,
    text:
      seal === 'broken'
        ? 'Its file has changed since then, so check the figures afterwards.'
        : undefined,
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
