import { fakeBackupPicker } from './backupPicker';
import { nodeCrypto } from './crypto';
import { memoryFiles } from './files';
import { fakePages } from './pages';
import { fakePhotoSource } from './photoSource';
import { memorySqlite } from './sqlite';

export async function fakeDevice({ sqlite, files = memoryFiles() } = {}) {
  sqlite ??= await memorySqlite();
  return {
    sqlite,
    files,
    connectDatabase: async () => sqlite,
    crypto: nodeCrypto,
    photoSource: fakePhotoSource(),
    backupPicker: fakeBackupPicker(files.cache),
    pages: fakePages('loaded'),
    regionCurrency: () => 'EUR',
    decimalMark: () => '.',
    shareText: jest.fn(async () => {}),
    playHaptic: jest.fn(),
    onBackKey: () => () => {},
  };
}
