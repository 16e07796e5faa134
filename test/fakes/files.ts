import { Buffer } from 'node:buffer';

/** A folder in memory. `contents` maps each name to its bytes. */
export function memoryFolder(contents = new Map()) {
  function bytesOf(name) {
    if (!contents.has(name)) throw new Error(`No such file: ${name}`);
    return contents.get(name);
  }
  return {
    contents,
    list: async () => [...contents.keys()],
    size: async (name) => contents.get(name)?.length ?? null,
    uri: async (name) => `memory:///${name}`,
    readBytes: async (name) => new Uint8Array(bytesOf(name)),
    readBase64: async (name) => bytesOf(name).toString('base64'),
    readText: async (name) => bytesOf(name).toString('utf8'),
    write: async (name, content, encoding) =>
      void contents.set(name, Buffer.from(content, encoding)),
    remove: async (name) => void contents.delete(name),
    async rename(from, to) {
      if (contents.has(to)) throw new Error(`File exists: ${to}`);
      contents.set(to, bytesOf(from));
      contents.delete(from);
    },
    async openReader(name) {
      const bytes = bytesOf(name);
      let offset = 0;
      return {
        read: async (maxBytes) => new Uint8Array(bytes.subarray(offset, (offset += maxBytes))),
        close: async () => {},
      };
    },
    async openWriter(name) {
      contents.set(name, Buffer.alloc(0));
      return {
        write: async (text) =>
          void contents.set(name, Buffer.concat([bytesOf(name), Buffer.from(text)])),
        close: async () => {},
      };
    },
  };
}

/** `folders` maps each name to its folder. Those of the first data set are at hand by name too. */
export function memoryFiles(folders = new Map()) {
  const folder = (name) => folders.get(name) ?? folders.set(name, memoryFolder()).get(name);
  return {
    folders,
    folder,
    ...Object.fromEntries(
      ['photos', 'snapshots', 'drafts', 'cache'].map((name) => [name, folder(name)]),
    ),
    freeSpace: async () => Number.MAX_SAFE_INTEGER,
  };
}
