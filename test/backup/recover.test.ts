import { readFileSync } from 'node:fs';
import { LIMITS } from '@/backup/format';
import household from '../fixtures/format-1.backup.json';
import {
  startApp,
  startWithBathroom,
  startWithHousehold,
  unwatched,
  withoutDate,
} from '../support/app';

afterEach(() => jest.restoreAllMocks());

/** A bathroom with one photo, replaced by the household. */
async function afterRestore() {
  const app = await startWithBathroom();
  await app.addPhotos(app.material, 'mine');
  const previous = { records: await app.records(), backup: await app.exportText() };
  await app.restore(JSON.stringify(household));
  return { ...app, previous };
}

test('recovery survives a restart, brings the photos back, and can be undone in turn', async () => {
  const { device, previous, exportText } = await afterRestore();
  const restored = await exportText();
  const app = await startApp(device);
  await app.tidy();

  await app.recover();
  expect(withoutDate(await app.exportText())).toBe(withoutDate(previous.backup));
  expect(app.store.getState().projects).toEqual(previous.records.projects);
  await app.recover();
  expect(withoutDate(await app.exportText())).toBe(withoutDate(restored));
  expect(await device.files.snapshots.list()).toHaveLength(1);
});

test('recovery survives a schema upgrade', async () => {
  const { device, previous } = await afterRestore();
  await jest.isolateModulesAsync(async () => {
    const { MIGRATIONS } = jest.requireActual('@/db/migrations');
    jest.doMock('@/db/migrations', () => ({
      MIGRATIONS: [...MIGRATIONS, "ALTER TABLE projects ADD room text DEFAULT '' NOT NULL"],
      APP_SCHEMA: MIGRATIONS.length + 1,
    }));
    const nextRelease = await jest.requireActual('../support/app').startApp(device);
    await nextRelease.recover();
    expect(await nextRelease.records()).toEqual(previous.records);
    expect(await device.sqlite.query('SELECT room FROM projects')).toEqual([['']]);
  });
});

test.each([1, 2])('a snapshot of schema %d opens whole', async (schema) => {
  const {
    device: { files },
    recover,
    records,
  } = await startWithHousehold(schema);
  const expected = await records();
  const [name] = await files.snapshots.list();
  await files.snapshots.write(
    name,
    readFileSync(`test/fixtures/schema-${schema}.snapshot.json`, 'utf8'),
    'utf8',
  );
  await recover();
  expect(await records()).toEqual(expected);
});

test('neither an import limit nor a missing photo blocks recovery', async () => {
  const { device, previous, recover, records } = await afterRestore();
  jest.replaceProperty(LIMITS, 'records', 1);
  await device.files.photos.remove(previous.records.images[0].fileName);
  await recover();
  expect(await records()).toEqual(previous.records);
});

test('the previous data can be exported, and its photos go once a second restore replaces it', async () => {
  const { backups, device, previous, restore, photoFiles } = await afterRestore();
  const { fileName } = await backups.exportPrevious(unwatched());
  expect(JSON.parse(device.backupPicker.sent.get(fileName))).toMatchObject(
    JSON.parse(withoutDate(previous.backup)),
  );
  expect(photoFiles()).toHaveLength(3);
  await restore(JSON.stringify(household));
  expect(photoFiles()).toHaveLength(2);
});

test('a snapshot that does not read back stops the restore', async () => {
  const {
    device: { files },
    records,
    restore,
  } = await startWithBathroom();
  const before = await records();
  const { write } = files.snapshots;
  files.snapshots.write = (name, text) => write(name, text.slice(0, -1), 'utf8');
  await expect(restore(JSON.stringify(household))).rejects.toThrow(/set aside/);
  expect([await records(), await files.snapshots.list()]).toEqual([before, []]);
});
