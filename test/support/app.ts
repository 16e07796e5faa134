import { readFileSync } from 'node:fs';
import { dataSetInUse } from '@/backup/dataSets';
import { openDatabase } from '@/db/database';
import { readRecords } from '@/db/services/records';
import { startRuntime } from '@/store/runtime';
import { fileOf } from '../fakes/backupPicker';
import { fakeDevice } from '../fakes/device';
import { aMaterial, aProject, aQuote } from './inputs';

/** A job that nobody follows or cancels. */
export const unwatched = () => ({ signal: new AbortController().signal, onProgress: () => {} });

export const ownerOf = ({ id, projectId }, ownerType = 'material') => ({
  projectId,
  ownerType,
  ownerId: id,
});

/** The app below its screens, on real SQLite. Starting it again on the same device is a restart. */
export async function startApp(device?) {
  device ??= await fakeDevice();
  const runtime = await startRuntime(device);
  const inspector = await openDatabase(await (await dataSetInUse(device)).connect(), device.crypto);
  return {
    ...runtime,
    plan: (id) => runtime.store.getState().plans.get(id),
    records: () => inspector.read(readRecords),
    photoFiles: () => [...device.files.photos.contents.keys()].sort(),
    restore: (content) =>
      runtime.backups.importFile(fileOf(content), unwatched(), async () => true),
    recover: () => runtime.backups.recover(async () => true),
    async exportText() {
      const { fileName } = await runtime.backups.exportAll('folder', unwatched());
      return device.backupPicker.sent.get(fileName);
    },
    /** Adds photos to a saved material, as its screen does. */
    addPhotos(material, ...picks) {
      device.photoSource.picks = picks;
      return runtime.intake.add({ owner: ownerOf(material), room: 10 }, 'library');
    },
  };
}

/** The frozen backup of this format, restored. */
export async function startWithHousehold(format = 1) {
  const app = await startApp();
  await app.restore(readFileSync(`test/fixtures/format-${format}.backup.json`));
  return app;
}

/** 23 kg + 10% of tile adhesive, with a selected quote of 5 kg at 8.00. */
export async function startWithBathroom() {
  const app = await startApp();
  const projectId = await app.actions.saveProject(aProject());
  const material = { projectId, id: await app.actions.saveMaterial(projectId, aMaterial()) };
  const quoteId = await app.actions.saveQuote(material, aQuote(5, 8));
  await app.actions.selectQuote(material, quoteId);
  return { ...app, projectId, material, quoteId };
}

export const withoutDate = (backup) => backup.replace(/"exportedAt":"[^"]*",/, '');
