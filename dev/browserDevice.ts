import countryToCurrency from 'country-to-currency';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { showToast } from '@/components/ui/toast';
import type { Device } from '@/device/device';
import { expoCrypto } from '@/device/expo/crypto';
import { regionDecimalMark } from '@/device/expo/region';
import { connectExpoSqlite } from '@/device/expo/sqlite';
import { browserBackupPicker } from './standIns/backupPicker';
import { claimDatabase } from './standIns/claimDatabase';
import { browserFiles } from './standIns/files';
import { onEscapeKey } from './standIns/keyboard';
import { browserPages } from './standIns/pages';
import { browserPhotoSource } from './standIns/photoSource';
import { switches } from './switches';

const CURRENCIES: Record<string, string> = countryToCurrency;

/** The phone's own implementations where they work in a browser, and stand-ins for the rest. */
export const browserDevice: Device = {
  databases: {
    async connect(name) {
      await claimDatabase();
      const connection = await connectExpoSqlite(name);
      if (switches.has('sample')) {
        switches.delete('sample');
        const { loadSample } = await import('./sample/loadSample');
        await loadSample(browserDevice, connection);
      }
      return connection;
    },
    // A browser's SQLite file is out of reach.
    size: async () => 0,
    remove: deleteDatabaseAsync,
  },
  crypto: expoCrypto,
  files: browserFiles,
  photoSource: browserPhotoSource,
  backupPicker: browserBackupPicker,
  pages: browserPages,
  // A browser knows its region but, unlike a phone, not that region's currency.
  regionCurrency: () =>
    CURRENCIES[new Intl.Locale(navigator.language).maximize().region ?? ''] ?? null,
  decimalMark: regionDecimalMark,
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('Copied. A phone opens its share sheet here');
  },
  playHaptic: () => undefined,
  moveFocusTo: (view) => view instanceof HTMLElement && view.focus({ preventScroll: true }),
  onBackKey: onEscapeKey,
};
