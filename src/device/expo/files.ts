import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { Files, Folder } from '../files';
import { pause } from '../pause';
import { expoCrypto } from './crypto';
import type { TemporaryFiles } from './preparePhoto';

/** Writing blocks the app, so it goes in pieces of this many bytes. */
const WRITE_PIECE = 1 << 20;

function removeFile(file: File): void {
  if (file.exists) file.delete();
}

function fileIn(directory: Directory, name: string): File {
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, name);
}

const cacheDirectory = () => new Directory(Paths.cache, 'backups');

export const fileInCache = (name: string): File => fileIn(cacheDirectory(), name);

function folder(directory: () => Directory): Folder {
  const file = (name: string) => new File(directory(), name);
  const fileToWrite = (name: string) => fileIn(directory(), name);

  return {
    list: async () =>
      directory().exists
        ? directory()
            .list()
            .map(({ name }) => name)
        : [],
    size: async (name) => (file(name).exists ? file(name).size : null),
    uri: async (name) => file(name).uri,
    readBytes: (name) => file(name).bytes(),
    readBase64: (name) => file(name).base64(),
    readText: (name) => file(name).text(),
    write: async (name, content, encoding) => fileToWrite(name).write(content, { encoding }),
    rename: (from, to) => file(from).move(file(to)),
    remove: async (name) => removeFile(file(name)),
    async openReader(name) {
      const handle = file(name).open(FileMode.ReadOnly);
      return {
        read: async (maxBytes) => handle.readBytes(maxBytes),
        close: async () => handle.close(),
      };
    },
    async openWriter(name) {
      // iOS opens only a file that exists.
      fileToWrite(name).create({ overwrite: true });
      const handle = file(name).open(FileMode.WriteOnly);
      return {
        async write(text) {
          const bytes = new TextEncoder().encode(text);
          for (let start = 0; start < bytes.length; start += WRITE_PIECE) {
            if (start > 0) await pause();
            handle.writeBytes(bytes.slice(start, start + WRITE_PIECE));
          }
        },
        close: async () => handle.close(),
      };
    },
  };
}

export const expoFiles: Files = {
  folder: (name) => folder(() => new Directory(Paths.document, name)),
  cache: folder(cacheDirectory),
  freeSpace: async () => Paths.availableDiskSpace,
};

export const expoTemporaryFiles: TemporaryFiles = {
  read: (uri) => new File(uri).arrayBuffer(),
  write(name, bytes) {
    // Android's image loader may cache by address, so none is used twice.
    const file = new File(Paths.cache, `${expoCrypto.newId()}-${name}`);
    file.write(bytes);
    return file.uri;
  },
  discard: (uri) => removeFile(new File(uri)),
};
