import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { Refusal } from '@/planning/Refusal';
import type { BackupPicker } from '../backupPicker';
import { pause } from '../pause';
import { hasCode } from './errorCode';
import { expoFiles, fileInCache } from './files';

const INCOMING = 'incoming.json';

function nullIfCancelled(error: unknown): null {
  if (hasCode(error, 'ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED')) return null;
  throw error;
}

/** A provider may tell a new file's size late, so it is asked again after each of these. */
const PATIENCE_MS = [100, 400, 1000, 2500];

async function copyWhole(file: File, directory: Directory): Promise<void> {
  const earlier = new Set(directory.list().map(({ uri }) => uri));
  // Android's providers list a file by an id: `home:` or a card's number before its name, or no name at all.
  const findCopy = () =>
    directory
      .list()
      .find(
        ({ uri, name }) => !earlier.has(uri) && (name.endsWith(file.name) || !name.includes('.')),
      );

  function removeCopy() {
    const partial = findCopy();
    if (partial instanceof File) partial.delete();
  }

  await file.copy(directory).catch((error: unknown) => {
    removeCopy();
    throw error;
  });

  let copy = findCopy();
  for (const wait of PATIENCE_MS) {
    if (copy?.size === file.size) return;
    await pause(wait);
    copy ??= findCopy();
  }
  if (copy?.size === file.size) return;
  // With no size to go by, the copy may well be whole, so it stays.
  if (!copy?.size) {
    throw new Refusal(
      'That folder has not confirmed the file. Look for it there, or try another, such as Documents.',
    );
  }
  removeCopy();
  throw new Refusal('That folder did not take the whole file. Try another, such as Documents.');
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
        // From a provider that streams, a copy of no bytes is reported as a success.
        if (fileInCache(INCOMING).size === 0) {
          throw new Refusal(
            'None of that file reached Wholepack. If it is in a cloud folder or a message, save it to this phone first, and import that copy.',
          );
        }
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
