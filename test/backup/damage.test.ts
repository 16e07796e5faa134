import { Buffer } from 'node:buffer';
import { deleteKeptAside } from '@/backup/dataSets';
import { DamagedData } from '@/device/failures';
import { exportDamagedData, replaceDamagedData } from '@/store/rescue';
import { startRuntime } from '@/store/runtime';
import { fileOf } from '../fakes/backupPicker';
import { copyOfDevice } from '../fakes/device';
import {
  startApp,
  startWithBathroom,
  startWithHousehold,
  unwatched,
  withoutDate,
} from '../support/app';
import { aProject } from '../support/inputs';

const PAGE = 4096;

/** Starts the app and has it look for damage, as it does soon after a launch. */
const launch = (device) => startRuntime(device).then((runtime) => runtime.check());
const contentsOf = ({ sqlite, files }) => [
  Buffer.from(sqlite.file()).toString('base64'),
  [...files.photos.contents.keys()],
  [...files.snapshots.contents.keys()],
];

test('whichever page is zeroed, the damage is found, a backup restores, and nothing is deleted', async () => {
  const app = await startWithHousehold();
  const [backup, records] = [await app.exportText(), await app.records()];
  // A free page holds nothing, so zeroing one is no damage.
  await app.device.sqlite.exec('VACUUM');
  const pages = app.device.sqlite.file().length / PAGE;
  const harms = [
    () => new Uint8Array(),
    (bytes) => bytes.fill(0, 0, 100),
    (bytes) => bytes.slice(0, 5 * PAGE),
    ...Array.from(
      { length: pages },
      (_, page) => (bytes) => bytes.fill(0, page * PAGE, (page + 1) * PAGE),
    ),
  ];
  expect(pages).toBeGreaterThan(25);

  for (const harm of harms) {
    const device = await copyOfDevice(app.device, harm);
    const before = contentsOf(device);
    await expect(launch(device)).rejects.toThrow(DamagedData);
    await replaceDamagedData(device, ({ backups }) =>
      backups.importFile(fileOf(backup), unwatched(), async () => true),
    );
    const rescued = await startApp(device);
    await rescued.tidy();
    expect(await rescued.records()).toEqual(records);
    expect(contentsOf(device)).toEqual(before);
  }
});

test('damage that a query meets is told once, and from then on nothing is written or swept', async () => {
  const { device } = await startWithHousehold();
  const onDamage = jest.fn();
  const { actions, tidy } = await startRuntime(device, onDamage);
  await device.files.photos.write('unheld.jpg', 'x', 'utf8');
  jest
    .spyOn(device.sqlite, 'query')
    .mockRejectedValueOnce(new Error('database disk image is malformed'));
  await expect(actions.loadProject('any')).rejects.toThrow(DamagedData);
  await expect(actions.saveProject(aProject())).rejects.toThrow(DamagedData);
  await tidy();
  expect([onDamage.mock.calls.length, await device.files.photos.size('unheld.jpg')]).toEqual([
    1, 1,
  ]);
});

test('damage that spares the records can still be exported, and is not written to', async () => {
  const app = await startWithHousehold();
  const backup = await app.exportText();
  const [[page]] = await app.device.sqlite.query(
    "SELECT rootpage FROM sqlite_schema WHERE name = 'lines_quote'",
  );
  const device = await copyOfDevice(app.device, (bytes) =>
    bytes.fill(0, (page - 1) * PAGE, page * PAGE),
  );
  const before = contentsOf(device);
  const { fileName } = await exportDamagedData(device, unwatched());
  expect(withoutDate(device.backupPicker.sent.get(fileName))).toBe(withoutDate(backup));
  expect(contentsOf(device)).toEqual(before);
});

test('a damaged column name is found before any sweep', async () => {
  const { device } = await startWithHousehold();
  await device.sqlite.exec('ALTER TABLE images RENAME file_name TO gile_name');
  const onDamage = jest.fn();
  await (await startRuntime(device, onDamage)).library.sweep();
  expect([onDamage.mock.calls.length, device.files.photos.contents.size]).toEqual([1, 2]);
});

test('a later set of files is never cleared to make room', async () => {
  const device = await copyOfDevice((await startWithHousehold()).device, () => new Uint8Array());
  await device.files.folder('photos-1').write('only copy.jpg', 'x', 'utf8');
  for (const isFilled of [false, true]) await replaceDamagedData(device, async () => isFilled);
  expect(await device.files.folder('photos-1').list()).toEqual(['only copy.jpg']);
});

test('a snapshot that has changed on disk is not offered as intact', async () => {
  const { backups, device, exportText, restore } = await startWithHousehold();
  await restore(await exportText());
  const { snapshots } = device.files;
  const [name] = await snapshots.list();
  await snapshots.write(name, (await snapshots.readText(name)).replace('581.6', '981.6'), 'utf8');
  const decline = jest.fn(async () => false);
  await backups.recover(decline);
  expect(decline.mock.calls[0][0].seal).toBe('broken');
});

test('what is set aside has a size, and stays until it is deleted', async () => {
  const device = await copyOfDevice((await startWithHousehold()).device, (bytes) =>
    bytes.fill(0, 0, 100),
  );
  await replaceDamagedData(device, async () => true);
  const { actions, backups, records } = await startApp(device);
  await actions.saveProject(aProject());
  expect((await backups.holdings()).bytesKeptAside).toBeGreaterThan(device.sqlite.file().length);

  await deleteKeptAside(device);
  expect((await backups.holdings()).bytesKeptAside).toBeNull();
  expect([[...device.databases.open.keys()], await device.files.photos.list()]).toEqual([
    ['wholepack-1.db'],
    [],
  ]);
  expect((await records()).projects).toHaveLength(1);
});

test('a photo whose read throws is left out of an export, and mended by an import', async () => {
  const { backups, device, exportText, restore, library, photoFiles } = await startWithHousehold();
  const backup = await exportText();
  const { photos } = device.files;
  const [name] = photoFiles();
  const [rotten, { readBytes }] = [photos.contents.get(name), photos];
  photos.readBytes = (file) =>
    photos.contents.get(file) === rotten ? Promise.reject(new Error('EIO')) : readBytes(file);

  expect((await backups.exportAll('folder', unwatched())).leftOut).toEqual([
    expect.stringContaining('in Bathroom refit'),
  ]);
  await restore(backup);
  expect(await library.readIntact(name)).toBe(rotten.toString('base64'));
});

test.each([
  ['emptied', (folder, name) => folder.write(name, '', 'utf8')],
  ['missing', (folder, name) => folder.remove(name)],
])('with the snapshot file %s, clearing goes on, and Recover says so once', async (_, harm) => {
  const { device } = await startWithHousehold();
  await harm(device.files.snapshots, ...(await device.files.snapshots.list()));
  const { actions, backups, library, photoFiles, recover, store } = await startApp(device);
  await actions.deleteProject(store.getState().projects[0].id);
  await library.sweep();
  expect(photoFiles()).toEqual([]);

  await expect(recover()).rejects.toThrow('previous data is missing or damaged');
  expect((await backups.holdings()).previous).toBeNull();
});

test.each(['2026-13-12', '2026-1"-12'])(
  'the stored date %s is named by an export, and bars no recovery',
  async (date) => {
    const { device, exportText, restore, recover, records, check } = await startWithHousehold();
    const backup = await exportText();
    await device.sqlite.exec(
      `PRAGMA ignore_check_constraints = ON; UPDATE batches SET date = '${date}' WHERE seq = 1; PRAGMA ignore_check_constraints = OFF`,
    );
    await check();
    const before = await records();
    await expect(exportText()).rejects.toThrow(
      'Purchase 1 (“Tessaly Tile Yard”) has no valid date.',
    );
    await restore(backup);
    await recover();
    expect(await records()).toEqual(before);
  },
);

test.each(['9999-12-31T23:59:59-01:00', '+010000-01-01T00:59:59.000Z'])(
  'the time %s can be exported and read back',
  async (time) => {
    const { exportText, restore, records } = await startWithBathroom();
    await restore((await exportText()).replace(/"createdAt":"[^"]*"/, `"createdAt":"${time}"`));
    await restore(await exportText());
    expect((await records()).projects[0].createdAt).toBe('9999-12-31T23:59:59.999Z');
  },
);

test('a deleted record does not stay readable in the database file', async () => {
  const { actions, device, projectId } = await startWithBathroom();
  await actions.deleteProject(projectId);
  expect(Buffer.from(device.sqlite.file()).includes('Tile adhesive')).toBe(false);
});
