import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { Refusal } from '@/planning/Refusal';
import type { BackupPicker } from '../backupPicker';
import { hasCode } from './errorCode';
import { expoFiles, fileInCache } from './files';

const INCOMING = 'incoming.json';

function nullIfCancelled(error: unknown): null {
  if (hasCode(error, 'ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED')) return null;
  throw error;
}

async function copyWhole(file: File, directory: Directory): Promise<void> {
  const earlier = new Set(directory.list().map(({ uri }) => uri));
  // Some of Android's providers list a file by an id, with no extension, in place of its name.
  const findCopy = () =>
    directory
      .list()
      .find(({ uri, name }) => !earlier.has(uri) && (name === file.name || !name.includes('.')));
  try {
    await file.copy(directory);
    if (findCopy()?.size !== file.size) {
      throw new Refusal('That folder did not take the whole file. Try another, such as Documents.');
    }
  } catch (error) {
    const partial = findCopy();
    if (partial instanceof File) partial.delete();
    throw error;
  }
}

export const expoBackupPicker: BackupPicker = {
  async pickFile() {
    // Android may label JSON as any type, and the picker's own copying would block its UI thread.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const picked = assets?.[0];
    if (!picked) return null;
    return {
      size: picked.size,
      async open() {
        await new File(picked.uri).copy(fileInCache(INCOMING), { overwrite: true });
        return expoFiles.cache.openReader(INCOMING);
      },
      discard() {
        // iOS's picker hands over a copy of its own. Android's gives the user's file itself.
        const copies = [
          fileInCache(INCOMING),
          ...(Platform.OS === 'ios' ? [new File(picked.uri)] : []),
        ];
        return Promise.allSettled(copies.map(async (copy) => copy.delete()));
      },
    };
  },

  async saveToFolder(name) {
    const directory = await Directory.pickDirectoryAsync().catch(nullIfCancelled);
    if (!directory) return 'cancelled';
    await copyWhole(fileInCache(name), directory);
    return 'saved';
  },

  share: (name) =>
    shareAsync(fileInCache(name).uri, { mimeType: 'application/json', UTI: 'public.json' }),

  // Android hands over an address, which mail and drive apps read in their own time.
  shareGraceMs: Platform.OS === 'android' ? 10 * 60_000 : 0,
};
