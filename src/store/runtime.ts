import { createBackups, type Backups } from '@/backup/backups';
import { dataSetInUse, type DataSet } from '@/backup/dataSets';
import { createSnapshots } from '@/backup/snapshot';
import { openDatabase, type Database } from '@/db/database';
import { readPhotoFileNames } from '@/db/services/photos';
import { readProjects } from '@/db/services/projects';
import type { Device } from '@/device/device';
import { ignoreUnlessDamage } from '@/device/failures';
import { createPhotoIntake, type PhotoIntake } from '@/photos/intake';
import { createPhotoLibrary, type PhotoLibrary } from '@/photos/library';
import { canResume, type Draft } from '@/planning/drafts';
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
  const library: PhotoLibrary = createPhotoLibrary(files.photos, crypto, async () => {
    // The draft comes first, as a save may move its photos to the rows meanwhile.
    const drafted = drafts.state.getState().draft?.photos.map(({ fileName }) => fileName) ?? [];
    // A damaged database may have lost rows whose photos are still good.
    await database.check();
    return [
      ...drafted,
      ...(await database.read(readPhotoFileNames)),
      ...(await snapshots.fileNames()),
    ];
  });
  const actions = createActions(database, store, drafts, sweep);
  const backups = createBackups({
    device,
    database,
    library,
    snapshots,
    onRestored: (projects) => store.setState(freshState(projects)),
  });

  async function dropIfStale(draft: Draft) {
    await actions.loadProject(draft.projectId);
    if (!canResume(draft, store.getState().plans.get(draft.projectId))) await drafts.drop(draft.id);
  }

  const { draft, picking } = drafts.state.getState();
  if (draft) await dropIfStale(draft).catch(ignoreUnlessDamage);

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

export async function openRuntime(
  device: Device,
  files: DataSet,
  onDamage = () => {},
): Promise<Runtime> {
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
export const startRuntime = async (device: Device, onDamage?: () => void): Promise<Runtime> =>
  openRuntime(device, await dataSetInUse(device), onDamage);
