import { createBackups, type Backups } from '@/backup/backups';
import { dataSet, dataSetInUse, type DataSet } from '@/backup/dataSets';
import { createSnapshots } from '@/backup/snapshot';
import { openDatabase, type Database } from '@/db/database';
import { readPhotoFileNames } from '@/db/services/photos';
import { readProjects } from '@/db/services/projects';
import type { Device } from '@/device/device';
import { createPhotoIntake, type PhotoIntake } from '@/photos/intake';
import { createPhotoLibrary, type PhotoLibrary } from '@/photos/library';
import { canResume } from '@/planning/drafts';
import { createActions, type Actions } from './actions';
import { openDrafts, type Drafts } from './drafts';
import { createProjectStore, freshState, type ProjectStore } from './projectStore';

/** The running app: what its screens read and call. */
export interface Runtime {
  device: Device;
  store: ProjectStore;
  actions: Actions;
  library: PhotoLibrary;
  intake: PhotoIntake;
  backups: Backups;
  drafts: Drafts;
  /** Looks for damage, and rejects if there is any. */
  check(): Promise<void>;
  /** Deletes the files that an earlier run left behind. */
  tidy(): Promise<unknown>;
  close(): Promise<void>;
}

async function assemble(device: Device, files: DataSet, database: Database): Promise<Runtime> {
  const { crypto } = device;
  const sweep = () => void library.sweep();
  const [projects, drafts] = await Promise.all([
    database.read(readProjects),
    openDrafts(files.drafts, sweep),
  ]);
  const store = createProjectStore(projects);

  const snapshots = createSnapshots(database, files.snapshots, crypto);
  // The draft comes first, as a save may move its photos to the rows meanwhile.
  const library: PhotoLibrary = createPhotoLibrary(files.photos, crypto, async () => [
    ...(drafts.state.getState().draft?.photos.map(({ fileName }) => fileName) ?? []),
    ...(await database.read(readPhotoFileNames)),
    ...(await snapshots.fileNames()),
  ]);
  const actions = createActions(database, store, drafts, sweep);
  const backups = createBackups({
    device,
    database,
    library,
    snapshots,
    onRestored: (projects) => store.setState(freshState(projects)),
  });

  const { draft, picking } = drafts.state.getState();
  if (draft) {
    await actions.loadProject(draft.projectId);
    if (!canResume(draft, store.getState().plans.get(draft.projectId))) await drafts.drop(draft.id);
  }

  return {
    device,
    store,
    actions,
    library,
    intake: createPhotoIntake(device, library, {
      interrupted: picking,
      setPicking: drafts.setPicking,
      receive: actions.addPhoto,
    }),
    backups,
    drafts,
    check: database.check,
    tidy: () => Promise.all([library.sweep(), backups.tidy()]),
    close: database.close,
  };
}

async function openRuntime(device: Device, files: DataSet, onDamage: () => void): Promise<Runtime> {
  const database = await openDatabase(await files.connect(), {
    newId: device.crypto.newId,
    hasHadData: files.hasFiles,
    onDamage,
  });
  return assemble(device, files, database).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
}

/** @param onDamage Called when the data is found damaged. At the start, that is a rejection too. */
export const startRuntime = async (device: Device, onDamage = () => {}): Promise<Runtime> =>
  openRuntime(device, await dataSetInUse(device), onDamage);

/**
 * Starts empty data beside the damaged data, and has `fill` put a backup in it or leave it empty.
 * Only once that resolves to true is the damaged data set aside.
 */
export async function replaceDamagedData(
  device: Device,
  fill: (runtime: Runtime) => Promise<boolean>,
): Promise<boolean> {
  const damaged = await dataSetInUse(device);
  const fresh = dataSet(device, damaged.number + 1);
  // What an earlier try left, if the app was ended during it.
  await fresh.remove();
  const runtime = await openRuntime(device, fresh, () => {});
  let isFilled = false;
  try {
    isFilled = await fill(runtime);
  } finally {
    await runtime.close();
    if (!isFilled) await fresh.remove();
  }
  if (isFilled) await damaged.setAside();
  return isFilled;
}
