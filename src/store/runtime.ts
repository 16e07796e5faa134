import { openDatabase } from '@/db/database';
import { readImageFileNames } from '@/db/services/images';
import { readProjects } from '@/db/services/projects';
import type { Device } from '@/device/device';
import { readDraft, type Draft } from '@/photos/draft';
import { createPhotoIntake, type PhotoIntake } from '@/photos/intake';
import { createPhotoLibrary, type PhotoLibrary } from '@/photos/library';
import { createActions, type Actions } from './actions';
import { createProjectStore, type ProjectStore } from './projectStore';

/** The running app: what its screens read and call. */
export interface Runtime {
  device: Device;
  store: ProjectStore;
  actions: Actions;
  library: PhotoLibrary;
  intake: PhotoIntake;
  /** Where the user was, if Android ended the app while they were picking a photo. */
  draft: Draft | null;
  /** Deletes the files that an earlier run left behind. */
  tidy(): Promise<void>;
}

export async function startRuntime(device: Device): Promise<Runtime> {
  const { files, crypto } = device;
  const database = await openDatabase(await device.connectDatabase(), crypto.newId);
  const store = createProjectStore(await database.read(readProjects));

  const library = createPhotoLibrary(files.photos, crypto, async () => [
    ...(await database.read(readImageFileNames)),
    ...((await readDraft(files.drafts))?.fileNames ?? []),
  ]);
  const actions = createActions(database, store, () => void library.sweep());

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
    // A draft that will not open must not keep the app from starting.
    draft: await openDraft().catch(() => null),
    tidy: library.sweep,
  };
}
