import type { Crypto } from '@/device/crypto';
import { KINDS, type Kind } from './format';

/** Whether a backup's records are as they were exported. A file of format 1 has no way to tell. */
export type Seal = 'intact' | 'broken' | 'none';

/** A photo's bytes are covered by its hash, and its file name is never used. */
const UNCOVERED = ['data', 'fileName'];

export const hashOfText = (text: string, crypto: Crypto): Promise<string> =>
  crypto.sha256(new TextEncoder().encode(text));

function valuesOf(record: object): unknown[] {
  const fields = record as Record<string, unknown>;
  return Object.keys(fields)
    .filter((key) => !UNCOVERED.includes(key))
    .sort()
    .map((key) => (key === 'sha256' ? String(fields[key]).toLowerCase() : fields[key]));
}

/** Over the records' values, so that key order, white space and escapes make no difference. */
export const digestOf = (lists: Record<Kind, readonly object[]>, crypto: Crypto): Promise<string> =>
  hashOfText(JSON.stringify(KINDS.map((kind) => lists[kind].map(valuesOf))), crypto);
