import type { Device } from '@/device/device';
import type { SqlConnection } from '@/device/sqlite';
import { startRuntime } from '@/store/runtime';
import { pickedFile } from '../standIns/backupPicker';
import household from './household.backup.json';

/** Restores the sample household into an empty database, the way a user's backup is restored. */
export async function loadSample(device: Device, connection: SqlConnection): Promise<void> {
  const { store, backups } = await startRuntime({
    ...device,
    databases: { ...device.databases, connect: async () => connection },
  });
  if (store.getState().projects.length > 0) return;
  const job = { signal: new AbortController().signal, onProgress: () => undefined };
  await backups.importFile(
    pickedFile(new Blob([JSON.stringify(household)])),
    job,
    async () => true,
  );
}
