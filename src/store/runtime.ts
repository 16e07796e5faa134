import { createBackups, type Backups } from '@/backup/backups';
import { createSnapshots } from '@/backup/snapshot';
import { openDatabase } from '@/db/database';
import { readPhotoFileNames } from '@/db/services/photos';
import { readProjects } from '@/db/services/projects';
import type { Device } from '@/device/device';
import { readDraft, type Draft } from '@/photos/draft';
import { createPhotoIntake, type PhotoIntake } from '@/photos/intake';
import { createPhotoLibrary, type PhotoLibrary } from '@/photos/library';
import { createActions, type Actions } from './actions';
import { createProjectStore, freshState, type ProjectStore } from './projectStore';

/** The running app: what its screens read and call. */
export interface Runtime {
  device: Device;
  store: ProjectStore;
  actions: Actions;
  library: PhotoLibrary;
  intake: PhotoIntake;
  backups: Backups;
  /** Where the user was, if Android ended the app while they were picking a photo. */
  draft: Draft | null;
  /** Deletes the files that an earlier run left behind. */
  tidy(): Promise<unknown>;
}

export async function startRuntime(device: Device): Promise<Runtime> {
  const { files, crypto } = device;
  const database = await openDatabase(await device.connectDatabase(), crypto.newId);
  const store = createProjectStore(await database.read(readProjects));

  const snapshots = createSnapshots(database, files.snapshots);
  const library = createPhotoLibrary(files.photos, crypto, async () => [
    ...(await database.read(readPhotoFileNames)),
    ...(await snapshots.fileNames()),
    ...((await readDraft(files.drafts))?.fileNames ?? []),
  ]);
  const actions = createActions(database, store, () => void library.sweep());
  const backups = createBackups({
    device,
    database,
    library,
    snapshots,
    onRestored: (projects) => store.setState(freshState(projects)),
  });

  async function openDraft() {
    const draft = await readDraft(files.drafts);
    if (draft) await actions.loadProject(draft.projectId);
    return draft;
  }

  return {
    device,
    store,
    actions,
    library,
    intake: createPhotoIntake(device, library),
    backups,
    // A draft that will not open must not keep the app from starting.
    draft: await openDraft().catch(() => null),
    tidy: () => Promise.all([library.sweep(), backups.tidy()]),
  };
}
