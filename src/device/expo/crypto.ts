import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { Crypto } from '../crypto';

export const expoCrypto: Crypto = {
  newId: () => randomUUID(),
  async sha256(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
