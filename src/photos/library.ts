import type { Crypto } from '@/device/crypto';
import type { Folder } from '@/device/files';

/** A photo file is named by the SHA-256 of its bytes, so records can share it and it never changes. */
export const photoFileName = (sha256: string): string => `${sha256}.jpg`;

export const hashIn = (fileName: string): string => fileName.replace('.jpg', '');

export interface PhotoLibrary {
  /** Stores a photo and returns its file name. Something must hold that name before the sweep resumes. */
  store(base64: string): Promise<string>;
  /** The photo as base64, or null when it is missing, unreadable or lacks the bytes that its name promises. */
  readIntact(fileName: string): Promise<string | null>;
  /** An address for an image view, or null when the file is missing. */
  locate(fileName: string): Promise<string | null>;
  /** Runs the work with no sweep under way, and sweeps after it. */
  withoutSweep<T>(work: () => Promise<T>): Promise<T>;
  /** Deletes every file that nothing holds. No other code deletes a photo. It never rejects. */
  sweep(): Promise<void>;
}

/** @param readKeptNames The file names that stored data holds: photo rows, the snapshot, the draft. */
export function createPhotoLibrary(
  folder: Folder,
  crypto: Crypto,
  readKeptNames: () => Promise<readonly string[]>,
): PhotoLibrary {
  let pauses = 0;
  let sweeping = Promise.resolve();

  const nameByContent = async (name: string) =>
    photoFileName(await crypto.sha256(await folder.readBytes(name)));

  const isIntact = async (fileName: string) =>
    (await nameByContent(fileName).catch(() => null)) === fileName;

  async function removeUnheld() {
    if (pauses > 0) return;
    const names = await folder.list();
    if (names.length === 0) return;
    const kept = new Set(await readKeptNames());
    for (const name of names) {
      if (pauses > 0) return;
      if (!kept.has(name)) await folder.remove(name);
    }
  }

  function sweep() {
    // A sweep that fails has lost nothing, and the next one finishes its work.
    sweeping = sweeping.then(removeUnheld).catch(() => undefined);
    return sweeping;
  }

  return {
    readIntact: async (fileName) =>
      (await isIntact(fileName)) ? folder.readBase64(fileName).catch(() => null) : null,
    sweep,
    locate: async (fileName) =>
      (await folder.size(fileName)) === null ? null : folder.uri(fileName),
    async store(base64) {
      const temporary = `${crypto.newId()}.tmp`;
      await folder.write(temporary, base64, 'base64');
      const fileName = await nameByContent(temporary);
      if (await isIntact(fileName)) {
        await folder.remove(temporary);
      } else {
        // Whatever has this name now is a damaged copy, which the new bytes mend.
        await folder.remove(fileName);
        await folder.rename(temporary, fileName);
      }
      return fileName;
    },
    async withoutSweep(work) {
      pauses += 1;
      try {
        await sweeping;
        return await work();
      } finally {
        pauses -= 1;
        await sweep();
      }
    },
  };
}
