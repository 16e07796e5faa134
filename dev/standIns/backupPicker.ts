import type { BackupPicker, PickedFile } from '@/device/backupPicker';
import { switches } from '../switches';
import { browserFiles, readerOf } from './files';

export const pickedFile = (blob: Blob): PickedFile => ({
  size: blob.size,
  open: async () => readerOf(blob),
  discard: async () => undefined,
});

const DOWNLOAD_TIME_MS = 60_000;

async function download(name: string): Promise<void> {
  // A copy, as the cached file is deleted before the browser has finished reading.
  const href = URL.createObjectURL(new Blob([await browserFiles.cache.readBytes(name)]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_TIME_MS);
}

/** A file chooser and a download. `?export=cancelled` plays closing the folder picker. */
export const browserBackupPicker: BackupPicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? pickedFile(file) : null);
      };
      document.body.appendChild(input).click();
    }),
  async saveToFolder(name) {
    if (switches.get('export') === 'cancelled') return 'cancelled';
    await download(name);
    return 'saved';
  },
  share: download,
  shareGraceMs: 0,
};
