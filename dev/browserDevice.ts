import type { Device } from '@/device/device';
import { expoCrypto } from '@/device/expo/crypto';
import { connectExpoSqlite } from '@/device/expo/sqlite';
import { browserBackupPicker } from './standIns/backupPicker';
import { claimDatabase } from './standIns/claimDatabase';
import { onEscapeKey } from './standIns/escapeKey';
import { browserFiles } from './standIns/files';
import { browserPages } from './standIns/pages';
import { browserPhotoSource } from './standIns/photoSource';
import { regionCurrency } from './standIns/region';
import { switches } from './switches';

/** The phone's own implementations where they work in a browser, and stand-ins for the rest. */
export const browserDevice: Device = {
  async connectDatabase() {
    await claimDatabase();
    const connection = await connectExpoSqlite();
    if (switches.has('sample')) {
      const { loadSample } = await import('./sample/loadSample');
      await loadSample(browserDevice, connection);
    }
    return connection;
  },
  crypto: expoCrypto,
  files: browserFiles,
  photoSource: browserPhotoSource,
  backupPicker: browserBackupPicker,
  pages: browserPages,
  regionCurrency,
  playHaptic: () => undefined,
  onBackKey: onEscapeKey,
};
