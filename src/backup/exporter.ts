import type { Device } from '@/device/device';
import type { PhotoLibrary } from '@/photos/library';
import { dayOf, timeOf } from '@/planning/days';
import type { Records } from '@/planning/records';
import { describePhoto } from './describe';
import { Cancelled, type Job } from './job';
import { writeBackup } from './write';

export type Destination = 'folder' | 'share';

export interface Exported {
  fileName: string;
  /** Whose photos were left out, as their files are missing or damaged. */
  leftOut: string[];
}

export interface Exporter {
  /** Rejects with `Cancelled` when the user stops it or closes the folder picker. */
  send(records: Records, destination: Destination, job: Job): Promise<Exported>;
  /** Empties the cache folder, but for files that another app may still be reading. */
  clearCache(): Promise<void>;
}

export function createExporter(
  { files: { cache }, backupPicker, crypto }: Device,
  library: PhotoLibrary,
): Exporter {
  const inUse = new Set<string>();

  function newName() {
    const now = new Date();
    return `wholepack-${dayOf(now)}-${timeOf(now).replace(':', '')}-${crypto.newId().slice(0, 4)}.json`;
  }

  async function clearCache() {
    for (const name of await cache.list()) if (!inUse.has(name)) await cache.remove(name);
  }

  function release(name: string) {
    inUse.delete(name);
    // A file that stays is cleared at the next launch, or by the system.
    return cache.remove(name).catch(() => undefined);
  }

  return {
    clearCache,
    async send(records, destination, job) {
      const fileName = newName();
      let graceMs = 0;
      inUse.add(fileName);
      try {
        const writer = await cache.openWriter(fileName);
        const leftOut = await writeBackup(records, writer, library, crypto, job).finally(() =>
          writer.close(),
        );
        if (destination === 'share') {
          await backupPicker.share(fileName);
          graceMs = backupPicker.shareGraceMs;
        } else if ((await backupPicker.saveToFolder(fileName)) === 'cancelled') {
          throw new Cancelled();
        }
        return { fileName, leftOut: leftOut.map((image) => describePhoto(image, records)) };
      } finally {
        if (graceMs > 0) setTimeout(() => release(fileName), graceMs);
        else await release(fileName);
      }
    },
  };
}
