import { createHash, randomUUID } from 'node:crypto';

/** Real ids and hashes: expo-crypto's own mock returns constants. */
export const nodeCrypto = {
  newId: () => randomUUID(),
  sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};
