import type { Database } from '@/db/database';
import { countRecords, readRecords, replaceRecords } from '@/db/services/records';
import { readSnapshot } from '@/db/services/snapshots';
import type { PickedFile } from '@/device/backupPicker';
import type { Device } from '@/device/device';
import type { PhotoLibrary } from '@/photos/library';
import type { Counts, Project, Records } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { createExporter, type Destination } from './exporter';
import { progressReporter, type Job } from './job';
import { readBackup } from './read';
import type { Snapshots } from './snapshot';
import type { Backup } from './validate';

export type Backups = ReturnType<typeof createBackups>;

export interface Holdings {
  counts: Counts;
  /** When the last restore set the data before it aside. Null when there has been none. */
  restoredAt: string | null;
}

/** What a restore would bring in, beside what it would replace. */
export interface Preview {
  exportedAt: string;
  incoming: Counts;
  present: Holdings;
}

/** Shows the preview, and resolves to whether the user wants to go on. */
export type Approve = (preview: Preview) => Promise<boolean>;

interface Parts {
  device: Device;
  database: Database;
  library: PhotoLibrary;
  snapshots: Snapshots;
  onRestored(projects: Project[]): void;
}

const countsOf = ({ projects, materials, batches, images }: Records): Counts => ({
  projects: projects.length,
  materials: materials.length,
  batches: batches.length,
  images: images.length,
});

export function createBackups({ device, database, library, snapshots, onRestored }: Parts) {
  const exporter = createExporter(device, library);

  const holdings = (): Promise<Holdings> =>
    database.read(async (reader) => ({
      counts: await countRecords(reader),
      restoredAt: (await readSnapshot(reader))?.createdAt ?? null,
    }));

  /** A file left over does no harm, so a failure here never fails a restore. */
  const tidy = () => Promise.allSettled([snapshots.prune(), exporter.clearCache()]);

  async function read({ size = 0, open }: PickedFile, job: Job): Promise<Backup> {
    if (size > (await device.files.freeSpace())) {
      throw new Refusal(
        'This backup is larger than the free space on this device. Free some space, then try again.',
      );
    }
    const reportProgress = progressReporter(job);
    await reportProgress(0);
    const reader = await open();
    return readBackup(reader, library, (bytes) => reportProgress(size && bytes / size)).finally(
      () => reader.close(),
    );
  }

  /** Resolves to whether the data was replaced. Until the one commit, nothing that is in use has changed. */
  const restore = (load: () => Promise<Backup>, approve: Approve) =>
    library
      .withoutSweep(async () => {
        const { exportedAt, records } = await load();
        if (
          !(await approve({ exportedAt, incoming: countsOf(records), present: await holdings() }))
        ) {
          return false;
        }
        await database.write(async (tx) => {
          await snapshots.take(tx);
          await replaceRecords(tx, records);
        });
        onRestored(records.projects);
        return true;
      })
      .finally(tidy);

  return {
    holdings,
    tidy,
    exportAll: (destination: Destination, job: Job) =>
      library.withoutSweep(async () =>
        exporter.send(await database.read(readRecords), destination, job),
      ),
    exportPrevious: (job: Job) =>
      library.withoutSweep(async () =>
        exporter.send((await snapshots.open()).records, 'folder', job),
      ),
    importFile: (file: PickedFile, job: Job, approve: Approve) =>
      restore(() => read(file, job), approve),
    recover: (approve: Approve) => restore(snapshots.open, approve),
  };
}
