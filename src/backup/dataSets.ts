import type { Device } from '@/device/device';
import type { Folder } from '@/device/files';
import { sum } from '@/planning/decimal';

// A database cannot be renamed, so damaged data stays where it is and the app moves on to a set of
// files with the next number. One new, empty file makes that move, so it is never half made.

const RECORD = 'data-sets';

export type DataSet = ReturnType<typeof dataSet>;

/** A database, and the folders that belong to it. */
export function dataSet({ databases, files }: Device, number: number) {
  const suffix = number > 0 ? `-${number}` : '';
  const databaseName = `wholepack${suffix}.db`;
  const folders = {
    photos: files.folder(`photos${suffix}`),
    snapshots: files.folder(`snapshots${suffix}`),
    drafts: files.folder(`drafts${suffix}`),
  };

  async function eachFile<T>(work: (folder: Folder, name: string) => Promise<T>): Promise<T[]> {
    const results: T[] = [];
    for (const folder of Object.values(folders)) {
      for (const name of await folder.list()) results.push(await work(folder, name));
    }
    return results;
  }

  return {
    ...folders,
    number,
    connect: () => databases.connect(databaseName),
    async hasFiles() {
      const lists = await Promise.all(Object.values(folders).map((folder) => folder.list()));
      return lists.flat().length > 0;
    },
    async size() {
      const sizes = await eachFile(async (folder, name) => (await folder.size(name)) ?? 0);
      return sum([await databases.size(databaseName), ...sizes]).toNumber();
    },
    async remove() {
      await eachFile((folder, name) => folder.remove(name));
      await databases.remove(databaseName);
    },
    /** Sets every earlier set aside. */
    putInUse: () => files.folder(RECORD).write(`${number}.begun`, '', 'utf8'),
  };
}

export async function dataSetInUse(device: Device): Promise<DataSet> {
  const numbers = (await device.files.folder(RECORD).list()).map((name) => parseInt(name, 10));
  return dataSet(device, Math.max(0, ...numbers.filter(Number.isInteger)));
}

async function setsKeptAside(device: Device): Promise<DataSet[]> {
  const names = await device.files.folder(RECORD).list();
  const { number } = await dataSetInUse(device);
  return Array.from({ length: number }, (_, earlier) => dataSet(device, earlier)).filter(
    (set) => !names.includes(`${set.number}.deleted`),
  );
}

/** In bytes. Null when nothing is kept aside. */
export async function sizeKeptAside(device: Device): Promise<number | null> {
  const sets = await setsKeptAside(device);
  return sets.length > 0 ? sum(await Promise.all(sets.map((set) => set.size()))).toNumber() : null;
}

export async function deleteKeptAside(device: Device): Promise<void> {
  for (const set of await setsKeptAside(device)) {
    await set.remove();
    await device.files.folder(RECORD).write(`${set.number}.deleted`, '', 'utf8');
  }
}
