import { fakeBackupPicker } from './backupPicker';
import { nodeCrypto } from './crypto';
import { memoryFiles, memoryFolder } from './files';
import { fakePages } from './pages';
import { fakePhotoSource } from './photoSource';
import { memorySqlite } from './sqlite';

export async function fakeDevice({ sqlite, files = memoryFiles() } = {}) {
  sqlite ??= await memorySqlite();
  const open = new Map([['wholepack.db', sqlite]]);
  return {
    sqlite,
    files,
    databases: {
      open,
      connect: jest.fn(
        async (name) => open.get(name) ?? open.set(name, await memorySqlite()).get(name),
      ),
      size: async (name) => open.get(name)?.file().length ?? 0,
      remove: async (name) => void open.delete(name),
    },
    crypto: nodeCrypto,
    photoSource: fakePhotoSource(),
    backupPicker: fakeBackupPicker(files.cache),
    pages: fakePages('loaded'),
    regionCurrency: () => 'EUR',
    decimalMark: () => '.',
    shareText: jest.fn(async () => {}),
    playHaptic: jest.fn(),
    moveFocusTo: jest.fn(),
    onBackKey: () => () => {},
  };
}

/** The same phone after a kill: a copy of its files as they stand. `harm` may change its first database. */
export async function copyOfDevice({ files, databases }, harm = (bytes) => bytes) {
  const folders = [...files.folders].map(([name, { contents }]) => [
    name,
    memoryFolder(new Map(contents)),
  ]);
  const copy = await fakeDevice({ files: memoryFiles(new Map(folders)) });
  for (const [name, sqlite] of databases.open) {
    const bytes = sqlite.file().slice();
    copy.databases.open.set(
      name,
      await memorySqlite(name === 'wholepack.db' ? harm(bytes) : bytes),
    );
  }
  return { ...copy, sqlite: copy.databases.open.get('wholepack.db') };
}
