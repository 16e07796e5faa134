import type { Database } from '@/db/database';
import { noteExport, readLastExport } from '@/db/services/lastExport';
import { countRecords, readRecords, replaceRecords } from '@/db/services/records';
import type { PickedFile } from '@/device/backupPicker';
import type { Device } from '@/device/device';
import type { PhotoLibrary } from '@/photos/library';
import type { Counts, Project } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { formatBytes } from '@/planning/wording/format';
import { sizeKeptAside } from './dataSets';
import type { Seal } from './digest';
import { createExporter, type Destination } from './exporter';
import { countsOf } from './format';
import { progressReporter, type Job } from './job';
import { readBackup } from './read';
import type { PreviousData, Snapshots } from './snapshot';
import type { Backup } from './validate';

export type Backups = ReturnType<typeof createBackups>;

export interface Holdings {
  counts: Counts;
  /** Null when there has been no restore. */
  previous: PreviousData | null;
  lastExportAt: string | null;
  /** The size of the damaged data that is set aside, if any is. */
  bytesKeptAside: number | null;
}

/** What a restore would bring in, beside what it would replace. */
export interface Preview {
  exportedAt: string;
  seal: Seal;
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

/** An import writes a copy of the file, and then its photos, which base64 has made a third larger. */
const WRITTEN_PER_BYTE = 1.75;

export function createBackups({ device, database, library, snapshots, onRestored }: Parts) {
  const exporter = createExporter(device, library);

  const holdings = async (): Promise<Holdings> => ({
    counts: await database.read(countRecords),
    previous: await snapshots.describe(),
    lastExportAt: await database.read(readLastExport),
    bytesKeptAside: await sizeKeptAside(device),
  });

  /** A file left over does no harm, so a failure here never fails a restore. */
  const tidy = () => Promise.allSettled([snapshots.prune(), exporter.clearCache()]);

  async function read({ size = 0, open }: PickedFile, job: Job): Promise<Backup> {
    if (size * WRITTEN_PER_BYTE > (await device.files.freeSpace())) {
      throw new Refusal(
        `Importing this backup takes ${formatBytes(size * WRITTEN_PER_BYTE)} of free space, and this device has less. Free some, then try again.`,
      );
    }
    const reportProgress = progressReporter(job);
    await reportProgress(0);
    const reader = await open();
    return readBackup(reader, library, device.crypto, (bytes) =>
      reportProgress(size && bytes / size),
    ).finally(() => reader.close());
  }

  /** Resolves to whether the data was replaced. Until the one commit, nothing that is in use has changed. */
  const restore = (load: () => Promise<Backup>, approve: Approve) =>
    library
      .withoutSweep(async () => {
        const { records, ...backup } = await load();
        if (
          !(await approve({ ...backup, incoming: countsOf(records), present: await holdings() }))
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
      library.withoutSweep(async () => {
        const exported = await exporter.send(await database.read(readRecords), destination, job);
        // A share sheet does not tell whether anything was sent.
        // Damaged data is not written to, and the export stands all the same.
        if (destination === 'folder') {
          await database
            .check()
            .then(() => database.write(noteExport))
            .catch(() => undefined);
        }
        return exported;
      }),
    exportPrevious: (job: Job) =>
      library.withoutSweep(async () =>
        exporter.send((await snapshots.open()).records, 'folder', job),
      ),
    importFile: (file: PickedFile, job: Job, approve: Approve) =>
      restore(() => read(file, job).finally(file.discard), approve),
    recover: (approve: Approve) => restore(snapshots.open, approve),
  };
}
