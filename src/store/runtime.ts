import { openDatabase } from '@/db/database';
import { readProjects } from '@/db/services/projects';
import type { Device } from '@/device/device';
import { createActions, type Actions } from './actions';
import { createProjectStore, type ProjectStore } from './projectStore';

/** The running app: what its screens read and call. */
export interface Runtime {
  device: Device;
  store: ProjectStore;
  actions: Actions;
}

export async function startRuntime(device: Device): Promise<Runtime> {
  const database = await openDatabase(await device.connectDatabase(), device.crypto.newId);
  const store = createProjectStore(await database.read(readProjects));
  return { device, store, actions: createActions(database, store, () => undefined) };
}
