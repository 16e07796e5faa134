import type { View } from 'react-native';
import type { DecimalMark } from '@/planning/input/fieldRules';
import type { BackupPicker } from './backupPicker';
import type { Crypto } from './crypto';
import type { Files } from './files';
import type { PageSource } from './pages';
import type { PhotoSource } from './photos';
import type { Databases } from './sqlite';

/** Everything the app needs from what it runs on. The entry point hands one to `<App>`. */
export interface Device {
  databases: Databases;
  crypto: Crypto;
  files: Files;
  photoSource: PhotoSource;
  backupPicker: BackupPicker;
  pages: PageSource;
  /** The ISO 4217 code of the phone's region, if it has one. */
  regionCurrency(): string | null;
  decimalMark(): DecimalMark;
  /** Hands the text to the system's share sheet. */
  shareText(text: string): Promise<unknown>;
  /** A light haptic, for a selection or a tick. */
  playHaptic(): void;
  /** Takes a screen reader, or a keyboard, to this view. */
  moveFocusTo(view: View): void;
  /** Takes over the system's back key. Returns the function that gives it back. */
  onBackKey(handler: () => void): () => void;
}
