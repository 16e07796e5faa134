import { Buffer } from 'node:buffer';
import { memoryFolder } from './files';

export function fileOf(content) {
  const bytes = Buffer.from(content);
  return {
    size: bytes.length,
    discard: async () => {},
    open: () => memoryFolder(new Map([['file', bytes]])).openReader('file'),
  };
}

/** Keeps the text of what is saved or shared, by file name. */
export function fakeBackupPicker(cache) {
  const picker = {
    sent: new Map(),
    cancels: false,
    nextFile: null,
    shareGraceMs: 0,
    pickFile: async () => picker.nextFile,
    share: async (name) => void picker.sent.set(name, await cache.readText(name)),
    async saveToFolder(name) {
      if (picker.cancels) return 'cancelled';
      await picker.share(name);
      return 'saved';
    },
  };
  return picker;
}
