import { dataSet, dataSetInUse, type DataSet } from '@/backup/dataSets';
import type { Exported } from '@/backup/exporter';
import type { Job } from '@/backup/job';
import type { Device } from '@/device/device';
import { DamagedData } from '@/device/failures';
import { Refusal } from '@/planning/Refusal';
import { openRuntime, startRuntime, type Runtime } from './runtime';

// What can still be done once the data in use is damaged.

/** A later set that holds anything is passed over, as it may be all that is left of something. */
async function nextUnusedSet(device: Device): Promise<DataSet> {
  let { number } = await dataSetInUse(device);
  do number += 1;
  while ((await dataSet(device, number).size()) > 0);
  return dataSet(device, number);
}

/**
 * Starts empty data beside the damaged data, and has `fill` put a backup in it or leave it empty.
 * Only once that resolves to true is the damaged data set aside.
 */
export async function replaceDamagedData(
  device: Device,
  fill: (runtime: Runtime) => Promise<boolean>,
): Promise<boolean> {
  const fresh = await nextUnusedSet(device);
  const runtime = await openRuntime(device, fresh);
  let isFilled = false;
  try {
    isFilled = await fill(runtime);
  } finally {
    await runtime.close();
    if (!isFilled) await fresh.remove();
  }
  if (isFilled) await fresh.putInUse();
  return isFilled;
}

/** Damage often spares the records themselves, as most of a database is indexes. */
export async function exportDamagedData(device: Device, job: Job): Promise<Exported> {
  try {
    const { backups, close } = await startRuntime(device);
    return await backups.exportAll('folder', job).finally(close);
  } catch (error) {
    throw error instanceof DamagedData
      ? new Refusal('The damage is in your records themselves, so they cannot be read.')
      : error;
  }
}
