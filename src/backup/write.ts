import { APP_SCHEMA } from '@/db/migrations';
import type { FileWriter } from '@/device/files';
import { hashIn, type PhotoLibrary } from '@/photos/library';
import type { PhotoRecord, Records } from '@/planning/records';
import { createRecordMeter, FORMAT_VERSION, KINDS } from './format';
import { progressReporter, type Job } from './job';

const RECORDS_PER_WRITE = 500;

/** Writes a backup, holding one photo at a time. Returns the images left out, as their files are not intact. */
export async function writeBackup(
  records: Records,
  writer: FileWriter,
  library: PhotoLibrary,
  job: Job,
): Promise<PhotoRecord[]> {
  const reportProgress = progressReporter(job);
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
  await writer.write('"images":[\n');
  for (const [index, image] of records.images.entries()) {
    await reportProgress(index / records.images.length);
    const data = await library.readIntact(image.fileName);
    if (data === null) {
      leftOut.push(image);
      continue;
    }
    // Base64 needs no escaping, so the photo is spared a pass through JSON.stringify.
    const fields = textOf({ ...image, sha256: hashIn(image.fileName) }).slice(0, -1);
    await writer.write(`${index > leftOut.length ? ',\n' : ''}${fields},"data":"`);
    await writer.write(data);
    await writer.write('"}');
  }
  await writer.write('\n]}\n');
  await reportProgress(1);
  return leftOut;
}
