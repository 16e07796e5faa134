import * as v from 'valibot';
import type { Crypto } from '@/device/crypto';
import type { FileReader } from '@/device/files';
import { photoFileName, type PhotoLibrary } from '@/photos/library';
import { Refusal } from '@/planning/Refusal';
import { formatExact } from '@/planning/wording/format';
import { createRecordMeter, LIMITS, NOT_A_BACKUP, PHOTO_TOO_LARGE, TOO_MUCH_TEXT } from './format';
import { JsonSplitter } from './splitJson';
import { validateBackup, type Backup } from './validate';

const CHUNK_BYTES = 64 * 1024;

const NOT_TEXT =
  'This file is not a Wholepack backup, or is damaged: it is not UTF-8 text. If it is a zipped backup, unzip it first.';
const NOT_JSON = 'This file is damaged: it is not valid JSON.';

const NESTED = {};

const photoContent = v.object({ data: v.string(), sha256: v.string() });

function orRefuse<T>(read: () => T, reason: string): T {
  try {
    return read();
  } catch {
    throw new Refusal(reason);
  }
}

/** Stores a record's photo. Returns its file name, or null when it does not match its hash. */
async function storePhoto(content: object, library: PhotoLibrary): Promise<string | null> {
  if (!v.is(photoContent, content)) return null;
  if (content.data.length * 0.75 > LIMITS.photoBytes) throw new Refusal(PHOTO_TOO_LARGE);
  const fileName = await library.store(content.data).catch((error: unknown) => {
    // Only sound base64 makes the failure this device's and not the file's.
    if (content.data.length % 4 === 0 && !/[^A-Za-z\d+/=]|=[^=]/.test(content.data)) throw error;
  });
  return fileName === photoFileName(content.sha256.toLowerCase()) ? fileName : null;
}

function refusePast(limit: number, amount: number, what: string): void {
  if (amount > limit) {
    throw new Refusal(`${NOT_A_BACKUP} It has more than ${formatExact(limit)} ${what}.`);
  }
}

/** Stops at JSON that no backup resembles, before it has cost much time or memory. */
function checkShape(json: JsonSplitter): void {
  refusePast(LIMITS.nesting, json.deepest, 'levels of nesting');
  refusePast(LIMITS.topLevelKeys, json.topLevelStrings / 2, 'keys at its top level');
  refusePast(LIMITS.outline, json.outlineLength, 'characters outside its records');
  refusePast(
    LIMITS.recordSyntax,
    json.mostSyntax,
    'characters of numbers and punctuation in one record',
  );
  if (json.held > LIMITS.recordText) {
    throw new Refusal(json.key === 'images' ? PHOTO_TOO_LARGE : TOO_MUCH_TEXT);
  }
}

/** No field of ours is a list or an object, so what is inside one is let go. Returns the number of fields. */
function flatten(record: object): number {
  const fields = record as Record<string, unknown>;
  const keys = Object.keys(fields);
  for (const key of keys) if (fields[key] && typeof fields[key] === 'object') fields[key] = NESTED;
  return keys.length;
}

/**
 * Reads and checks a backup in one pass, holding about one photo at a time. Its photos are stored
 * beside the present ones, so run it with the sweep paused.
 */
export async function readBackup(
  reader: FileReader,
  library: PhotoLibrary,
  crypto: Crypto,
  onBytes: (read: number) => Promise<void>,
): Promise<Backup> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const json = new JsonSplitter();
  const meter = createRecordMeter();
  let bytesRead = 0;
  let fields = 0;

  for (let bytes: Uint8Array; (bytes = await reader.read(CHUNK_BYTES)).length > 0;) {
    const text = orRefuse(() => decoder.decode(bytes, { stream: true }), NOT_TEXT);
    if (json.deepest === 0 && /^\s*[^\s{]/.test(text)) throw new Refusal(NOT_A_BACKUP);

    const pieces = orRefuse(() => json.push(text), NOT_JSON);
    checkShape(json);

    for (const { key, value } of pieces) {
      refusePast(LIMITS.fields, (fields += flatten(value)), 'fields in its records');
      // The photo leaves memory here, and the name in the file is never used.
      if (key === 'images') {
        Object.assign(value, { fileName: await storePhoto(value, library), data: undefined });
      }
      meter(value);
    }
    await onBytes((bytesRead += bytes.length));
  }

  if (json.deepest === 0) throw new Refusal('This file is empty.');
  if (json.depth > 0) {
    throw new Refusal(
      'This file is cut off, or is not valid JSON. Copy the backup to this device again.',
    );
  }
  return validateBackup(
    orRefuse(() => json.end(), NOT_JSON),
    crypto,
  );
}
