import type { Database, Transaction } from '@/db/database';
import { APP_SCHEMA } from '@/db/migrations';
import { readRecords } from '@/db/services/records';
import { readSnapshot, replaceSnapshot } from '@/db/services/snapshots';
import type { Folder } from '@/device/files';
import type { Records } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { recordsIn, type Backup } from './validate';

/** The data as it was before the last restore: a file of its rows, whose photos stay in the library. */
export interface Snapshots {
  /** Writes the present rows to a new file, which becomes the snapshot if the transaction commits. */
  take(tx: Transaction): Promise<void>;
  open(): Promise<Backup>;
  /** The photo files that the snapshot keeps from the sweep. */
  fileNames(): Promise<readonly string[]>;
  /** Deletes every file but the snapshot's own. */
  prune(): Promise<void>;
}

export function createSnapshots(database: Database, folder: Folder): Snapshots {
  let held: { filePath: string; fileNames: string[] } | undefined;

  return {
    async take(tx) {
      const name = `${tx.newId()}.json`;
      const text = JSON.stringify({ appSchema: APP_SCHEMA, ...(await readRecords(tx)) });
      await folder.write(name, text, 'utf8');
      if ((await folder.readText(name)) !== text) {
        throw new Refusal('Your present data could not be set aside safely.');
      }
      await replaceSnapshot(tx, name);
    },

    async open() {
      const snapshot = await database.read(readSnapshot);
      if (!snapshot) throw new Refusal('There is no previous data to recover.');
      return {
        exportedAt: snapshot.createdAt,
        records: recordsIn(JSON.parse(await folder.readText(snapshot.filePath))),
      };
    },

    async fileNames() {
      const filePath = (await database.read(readSnapshot))?.filePath;
      if (!filePath || (await folder.size(filePath)) === null) return [];
      if (held?.filePath !== filePath) {
        const { images }: Pick<Records, 'images'> = JSON.parse(await folder.readText(filePath));
        held = { filePath, fileNames: images.map(({ fileName }) => fileName) };
      }
      return held.fileNames;
    },

    // Inside the read, so that no restore can be writing its file meanwhile.
    prune: () =>
      database.read(async (reader) => {
        const snapshot = await readSnapshot(reader);
        for (const name of await folder.list()) {
          if (name !== snapshot?.filePath) await folder.remove(name);
        }
      }),
  };
}
