import { APP_SCHEMA } from '@/db/migrations';
import type { Crypto } from '@/device/crypto';
import type { FileWriter } from '@/device/files';
import { hashIn, type PhotoLibrary } from '@/photos/library';
import type { PhotoRecord, Records } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { digestOf } from './digest';
import { createRecordMeter, FORMAT_VERSION, KINDS } from './format';
import { progressReporter, type Job } from './job';
import { recordsIn } from './validate';

const RECORDS_PER_WRITE = 500;

/** The records as an import would read them, so that no file is written that it would refuse. */
function readable(stored: Records): Records {
  try {
    return recordsIn({ ...stored, appSchema: APP_SCHEMA });
  } catch (error) {
    throw error instanceof Refusal
      ? new Refusal(`${error.message} Correct or delete it, then export again.`)
      : error;
  }
}

/** Writes a backup, holding one photo at a time. Returns the photos left out, as their files are not intact. */
export async function writeBackup(
  stored: Records,
  writer: FileWriter,
  library: PhotoLibrary,
  crypto: Crypto,
  job: Job,
): Promise<PhotoRecord[]> {
  const reportProgress = progressReporter(job);
  await reportProgress(0);
  const records = readable(stored);
  const textOf = createRecordMeter();
  const exportedAt = new Date().toISOString();
  await writer.write(
    `{"formatVersion":${FORMAT_VERSION},"appSchema":${APP_SCHEMA},"exportedAt":"${exportedAt}",\n`,
  );

  for (const kind of KINDS.filter((kind) => kind !== 'images')) {
    await writer.write(`"${kind}":[\n`);
    for (let start = 0; start < records[kind].length; start += RECORDS_PER_WRITE) {
      await reportProgress(0);
      const piece = records[kind].slice(start, start + RECORDS_PER_WRITE);
      await writer.write((start > 0 ? ',\n' : '') + piece.map(textOf).join(',\n'));
    }
    await writer.write('\n],\n');
  }

  const leftOut: PhotoRecord[] = [];
  const images: object[] = [];
  await writer.write('"images":[\n');
  for (const [index, image] of records.images.entries()) {
    await reportProgress(index / records.images.length);
    const data = await library.readIntact(image.fileName);
    if (data === null) {
      leftOut.push(image);
      continue;
    }
    const record = { ...image, sha256: hashIn(image.fileName) };
    // Base64 needs no escaping, so the photo is spared a pass through JSON.stringify.
    await writer.write(`${images.length > 0 ? ',\n' : ''}${textOf(record).slice(0, -1)},"data":"`);
    images.push(record);
    await writer.write(data);
    await writer.write('"}');
  }
  await writer.write(`\n],\n"digest":"${await digestOf({ ...records, images }, crypto)}"}\n`);
  await reportProgress(1);
  return leftOut;
}
