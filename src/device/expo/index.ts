import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, BackHandler, Share } from 'react-native';
import type { Device } from '../device';
import { expoBackupPicker } from './backupPicker';
import { expoCrypto } from './crypto';
import { expoDatabases } from './databases';
import { expoFiles, expoTemporaryFiles } from './files';
import { expoPages } from './pages';
import { createExpoPhotoSource } from './photos';
import { regionCurrency, regionDecimalMark } from './region';

export const expoDevice: Device = {
  databases: expoDatabases,
  crypto: expoCrypto,
  files: expoFiles,
  photoSource: createExpoPhotoSource(expoTemporaryFiles),
  backupPicker: expoBackupPicker,
  pages: expoPages,
  regionCurrency,
  decimalMark: regionDecimalMark,
  shareText: (message) => Share.share({ message }),
  // A phone that cannot vibrate has still made the selection.
  playHaptic: () => void selectionAsync().catch(() => undefined),
  moveFocusTo: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  onBackKey(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
};
