import type { Counts, Records } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { formatExact } from '@/planning/wording/format';

export const FORMAT_VERSION = 2;

/** A backup's lists, in the order that they are written. */
export const KINDS = [
  'projects',
  'materials',
  'quotes',
  'batches',
  'lines',
  'images',
] as const satisfies (keyof Records)[];

export type Kind = (typeof KINDS)[number];

export const LIMITS = {
  photoBytes: 12 * 2 ** 20,
  records: 100_000,
  recordText: 32_000_000,
  nesting: 32,
  topLevelKeys: 100,
  /** In all records together. */
  fields: 2_000_000,
  /** Characters outside the records. */
  outline: 4_000_000,
  /** Characters in one record, outside its strings. */
  recordSyntax: 100_000,
};

export const countsOf = ({ projects, materials, batches, images }: Records): Counts => ({
  projects: projects.length,
  materials: materials.length,
  batches: batches.length,
  images: images.length,
});

export const NOT_A_BACKUP = 'This file is not a Wholepack backup.';
export const PHOTO_TOO_LARGE = `A photo in a backup can be at most ${LIMITS.photoBytes / 2 ** 20} MB, and one is larger.`;
export const TOO_MUCH_TEXT = `A backup can hold at most ${formatExact(LIMITS.recordText)} characters of records, and this is more.`;

/** Counts records as they go in or out, so that the app never writes what it would refuse to read. */
export function createRecordMeter(): (record: unknown) => string {
  let records = 0;
  let characters = 0;
  return (record) => {
    const text = JSON.stringify(record);
    records += 1;
    characters += text.length;
    if (records > LIMITS.records) {
      throw new Refusal(
        `A backup can hold at most ${formatExact(LIMITS.records)} records, and this is more.`,
      );
    }
    if (characters > LIMITS.recordText) throw new Refusal(TOO_MUCH_TEXT);
    return text;
  };
}
