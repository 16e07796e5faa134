import type { Approve } from '@/backup/backups';
import { deleteKeptAside } from '@/backup/dataSets';
import type { Destination, Exported } from '@/backup/exporter';
import { Cancelled, type Job } from '@/backup/job';
import { Notice } from '@/components/ui/Notice';
import { inform } from '@/components/ui/sheet/dialogs';
import { hideProgress, showBusy, showProgress } from '@/components/ui/sheet/progress';
import { showToast } from '@/components/ui/toast';
import type { PickedFile } from '@/device/backupPicker';
import type { Device } from '@/device/device';
import { formatCount } from '@/planning/wording/format';
import type { Runtime } from '@/store/runtime';
import { attempt, attemptDelete } from '../failures/attempt';
import { confirmRecover, confirmReplace, previewImport } from './restoreQuestions';

/** Runs long work under a progress sheet that has a Cancel button. */
async function asJob(title: string, whenCancelled: string, work: (job: Job) => Promise<void>) {
  const controller = new AbortController();
  const onProgress = (share: number) => showProgress(title, share, () => controller.abort());
  try {
    onProgress(0);
    await work({ signal: controller.signal, onProgress });
  } catch (error) {
    if (!(error instanceof Cancelled)) throw error;
    showToast(whenCancelled);
  } finally {
    hideProgress();
  }
}

/** A share claims no success: the share sheet does not tell sent from dismissed. */
async function reportExport({ fileName, leftOut }: Exported, destination: Destination) {
  hideProgress();
  const photos = `${formatCount(leftOut.length, 'photo')} left out`;
  const notice = leftOut.length > 0 && (
    <Notice
      tone="warning"
      title="Missing or damaged, so not in the backup"
      text={[...new Set(leftOut)].join('\n')}
    />
  );
  if (destination === 'folder') {
    await inform({
      title: 'Backup exported',
      subtitle: fileName,
      text: 'Keep a copy somewhere other than this phone.',
      icon: 'checkmark',
      children: notice,
    });
  } else if (notice) {
    await inform({ title: photos, icon: 'warning-outline', tone: 'warning', children: notice });
  }
}

export const runExport = (destination: Destination, send: (job: Job) => Promise<Exported>) =>
  attempt('No backup was exported', () =>
    asJob('Writing the backup', 'Export cancelled', async (job) =>
      reportExport(await send(job), destination),
    ),
  );

/** Has the user pick a file, and restores it under a progress sheet. */
export const importPicked = (
  device: Device,
  restore: (file: PickedFile, job: Job) => Promise<boolean>,
  onRestored?: () => void,
) =>
  attempt('Not restored. Your data is unchanged', async () => {
    const file = await device.backupPicker.pickFile();
    if (!file) return;
    await asJob('Checking the backup', 'Import cancelled', async (job) => {
      if (!(await restore(file, job))) return;
      showToast('Backup restored');
      onRestored?.();
    });
  });

export const thenRestoring =
  (approve: Approve, busyTitle = 'Restoring the backup'): Approve =>
  async (preview) => {
    hideProgress();
    const isApproved = await approve(preview);
    if (isApproved) showBusy(busyTitle);
    return isApproved;
  };

/** The Backup screen's commands, each with its sheets from start to end. */
export function backupCommands({ backups, device }: Runtime) {
  const approveImport = thenRestoring(async (preview) => {
    if (!(await previewImport(preview))) return false;
    let answer = await confirmReplace(preview);
    while (answer === 'export previous') {
      await runExport('folder', backups.exportPrevious);
      answer = await confirmReplace(preview);
    }
    return answer !== null;
  });

  const approveRecovery = thenRestoring(confirmRecover, 'Recovering your data');

  return {
    exportTo: (destination: Destination) =>
      runExport(destination, (job) => backups.exportAll(destination, job)),

    importFile: () =>
      importPicked(device, (file, job) => backups.importFile(file, job, approveImport)),

    deleteDamaged: () =>
      attemptDelete({
        noun: 'Damaged data',
        name: 'the damaged data',
        effect:
          'The damaged file and the photos set aside with it go. Your present projects are not touched.',
        remove: () => deleteKeptAside(device),
      }),

    recover: () =>
      attempt('Not recovered. Your data is unchanged', async () => {
        showBusy('Reading the previous data');
        if (await backups.recover(approveRecovery).finally(hideProgress)) {
          showToast('Previous data recovered');
        }
      }),
  };
}
