import { createBackups, type Backups } from '@/backup/backups';
import { createSnapshots } from '@/backup/snapshot';
import { openDatabase } from '@/db/database';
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
  /** Deletes the files that an earlier run left behind. */
  tidy(): Promise<unknown>;
}

export async function startRuntime(device: Device): Promise<Runtime> {
  const { files, crypto } = device;
  const sweep = () => void library.sweep();
  const [database, drafts] = await Promise.all([
    device.connectDatabase().then((connection) => openDatabase(connection, crypto.newId)),
    openDrafts(files.drafts, sweep),
  ]);
  const store = createProjectStore(await database.read(readProjects));

  const snapshots = createSnapshots(database, files.snapshots);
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
    tidy: () => Promise.all([library.sweep(), backups.tidy()]),
  };
}
