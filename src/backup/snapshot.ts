import type { Database, Transaction } from '@/db/database';
import { APP_SCHEMA } from '@/db/migrations';
import { upgrade } from '@/db/migrations/upgrades';
import { readRecords } from '@/db/services/records';
import { forgetSnapshot, readSnapshot, replaceSnapshot } from '@/db/services/snapshots';
import type { Crypto } from '@/device/crypto';
import type { Folder } from '@/device/files';
import type { Counts, Records } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { hashOfText } from './digest';
import { countsOf, KINDS, type Kind } from './format';
import { recordsIn, type Backup } from './validate';

/** What Recover would bring back. There are no counts where its file cannot be read. */
export interface PreviousData {
  setAsideAt: string;
  counts: Counts | null;
}

/** The data as it was before the last restore: a file of its rows, whose photos stay in the library. */
export interface Snapshots {
  /** Writes the present rows to a new file, which becomes the snapshot if the transaction commits. */
  take(tx: Transaction): Promise<void>;
  /** A snapshot whose file is gone or unreadable is forgotten, and refused. */
  open(): Promise<Backup>;
  describe(): Promise<PreviousData | null>;
  /** The photo files that the snapshot keeps from the sweep. */
  fileNames(): Promise<readonly string[]>;
  /** Deletes every file but the snapshot's own. */
  prune(): Promise<void>;
}

/** The lists of a snapshot file, in the schema that it names. */
type Written = Pick<Records, Kind> & { appSchema: number };

function parse(text: string): Written | null {
  try {
    const written: Written = JSON.parse(text);
    return KINDS.every((kind) => Array.isArray(written[kind])) ? written : null;
  } catch {
    return null;
  }
}

export function createSnapshots(database: Database, folder: Folder, crypto: Crypto): Snapshots {
  let summary: { filePath: string; fileNames: string[]; counts: Counts | null } | undefined;

  const read = async (name: string) =>
    (await folder.size(name)) === null ? null : parse(await folder.readText(name));

  /** A file's name holds the hash of what was written to it. */
  const isAsWritten = async (name: string) =>
    name.includes(await crypto.sha256(await folder.readBytes(name)));

  async function summarise(filePath: string) {
    if (summary?.filePath !== filePath) {
      const written = await read(filePath);
      summary = {
        filePath,
        fileNames: written?.images.map(({ fileName }) => fileName) ?? [],
        counts: written && countsOf(written),
      };
    }
    return summary;
  }

  return {
    async take(tx) {
      const text = JSON.stringify({ appSchema: APP_SCHEMA, ...(await readRecords(tx)) });
      const name = `${tx.newId()}.${await hashOfText(text, crypto)}.json`;
      await folder.write(name, text, 'utf8');
      if (!(await isAsWritten(name))) {
        throw new Refusal('Your present data could not be set aside safely.');
      }
      await replaceSnapshot(tx, name);
    },

    async open() {
      const snapshot = await database.read(readSnapshot);
      if (!snapshot) throw new Refusal('There is no previous data to recover.');
      const written = await read(snapshot.filePath);
      if (!written) {
        await database.write(forgetSnapshot);
        throw new Refusal(
          'The file that held the previous data is missing or damaged, so that data cannot be brought back.',
        );
      }
      // What the database held goes back unchecked, so that no fault in it can bar the way.
      const exportedAt = snapshot.createdAt;
      if (await isAsWritten(snapshot.filePath)) {
        return {
          exportedAt,
          seal: 'intact',
          records: upgrade(written, written.appSchema) as Written,
        };
      }
      // Schema 1 put no hash in the name.
      return {
        exportedAt,
        seal: written.appSchema === 1 ? 'none' : 'broken',
        records: recordsIn(written),
      };
    },

    async describe() {
      const snapshot = await database.read(readSnapshot);
      if (!snapshot) return null;
      const known = await summarise(snapshot.filePath).catch(() => undefined);
      return { setAsideAt: snapshot.createdAt, counts: known?.counts ?? null };
    },

    async fileNames() {
      const snapshot = await database.read(readSnapshot);
      return snapshot ? (await summarise(snapshot.filePath)).fileNames : [];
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
