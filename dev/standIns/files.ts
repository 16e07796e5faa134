import type { FileReader, Files, Folder } from '@/device/files';

export function readerOf(blob: Blob): FileReader {
  let offset = 0;
  return {
    read: async (maxBytes) =>
      new Uint8Array(await blob.slice(offset, (offset += maxBytes)).arrayBuffer()),
    close: async () => undefined,
  };
}

function nullIfMissing(error: DOMException): null {
  if (error.name === 'NotFoundError') return null;
  throw error;
}

/** Reports a used-up quota the way a phone reports a full disk. */
function asOnPhone(error: DOMException): never {
  throw error.name === 'QuotaExceededError' ? new Error('ENOSPC') : error;
}

function folder(folderName: string): Folder {
  const uris = new Map<string, string>();
  const directory = async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(folderName, { create: true });
  const handle = async (name: string, create = false) =>
    (await directory()).getFileHandle(name, { create });
  const file = async (name: string) => (await handle(name)).getFile();
  const readBytes = async (name: string) => new Uint8Array(await (await file(name)).arrayBuffer());

  async function openWriter(name: string) {
    const stream = await (await handle(name, true)).createWritable();
    return {
      write: (content: FileSystemWriteChunkType) => stream.write(content).catch(asOnPhone),
      close: () => stream.close(),
    };
  }

  async function write(name: string, content: FileSystemWriteChunkType) {
    const writer = await openWriter(name).catch(asOnPhone);
    await writer.write(content);
    await writer.close();
  }

  async function remove(name: string) {
    URL.revokeObjectURL(uris.get(name) ?? '');
    uris.delete(name);
    await (await directory()).removeEntry(name).catch(nullIfMissing);
  }

  return {
    readBytes,
    openWriter,
    remove,
    list: async () => Array.fromAsync((await directory()).keys()),
    size: (name) => file(name).then(({ size }) => size, nullIfMissing),
    readBase64: async (name) => (await readBytes(name)).toBase64(),
    readText: async (name) => (await file(name)).text(),
    write: async (name, content, encoding) =>
      write(name, encoding === 'base64' ? Uint8Array.fromBase64(content) : content),
    openReader: async (name) => readerOf(await file(name)),
    async uri(name) {
      const uri = uris.get(name) ?? URL.createObjectURL(await file(name));
      uris.set(name, uri);
      return uri;
    },
    async rename(from, to) {
      await write(to, await file(from));
      await remove(from);
    },
  };
}

/** The app's folders, in the browser's private file system, where they outlive a reload. */
export const browserFiles: Files = {
  folder,
  cache: folder('cache'),
  async freeSpace() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
