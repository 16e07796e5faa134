import { Cancelled } from '@/backup/job';
import { startApp, startWithHousehold, unwatched } from '../support/app';

afterEach(() => jest.useRealTimers());

test('each export has a new, dated name, and leaves nothing in the cache', async () => {
  const { backups, device } = await startWithHousehold();
  await backups.exportAll('folder', unwatched());
  await backups.exportAll('share', unwatched());
  const dated = expect.stringMatching(/^wholepack-\d{4}-\d\d-\d\d-\d{4}-\w{4}\.json$/);
  expect([...device.backupPicker.sent.keys()]).toEqual([dated, dated]);
  expect(await device.files.cache.list()).toEqual([]);
});

test('only an export to a folder counts as the last one, and a restore leaves that time alone', async () => {
  const { backups, exportText, restore } = await startWithHousehold();
  const last = async () => (await backups.holdings()).lastExportAt;
  await backups.exportAll('share', unwatched());
  expect(await last()).toBeNull();
  jest.useFakeTimers({ now: new Date('2027-02-01T10:00:00Z'), advanceTimers: true });
  await restore(await exportText());
  expect(await last()).toMatch(/^2027-02-01T10:0/);
});

test('a shared file stays while the other app may be reading it, and then goes', async () => {
  const { backups, device } = await startWithHousehold();
  device.backupPicker.shareGraceMs = 60_000;
  jest.useFakeTimers({ advanceTimers: true });
  const { fileName } = await backups.exportAll('share', unwatched());
  await backups.tidy();
  expect(await device.files.cache.list()).toEqual([fileName]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await device.files.cache.list()).toEqual([]);
});

test.each([
  ['closing the picker', Cancelled, ({ backupPicker }) => (backupPicker.cancels = true)],
  ['Cancel', Cancelled, (_, controller) => controller.abort()],
  [
    'a failure',
    'I/O error',
    ({ backupPicker }) =>
      (backupPicker.saveToFolder = () => Promise.reject(new Error('I/O error'))),
  ],
])('%s leaves no file', async (_, error, arrange) => {
  const { backups, device } = await startWithHousehold();
  const controller = new AbortController();
  const job = { signal: controller.signal, onProgress: () => arrange(device, controller) };
  await expect(backups.exportAll('folder', job)).rejects.toThrow(error);
  expect([device.backupPicker.sent.size, await device.files.cache.list()]).toEqual([0, []]);
});

test.each([
  [
    'missing',
    0,
    (photos, name) => photos.remove(name),
    /^A photo of Floor tiles, in Bathroom refit$/,
  ],
  [
    'damaged',
    1,
    (photos, name) => photos.write(name, 'rot', 'utf8'),
    /^A receipt of 5 Jan.* from Brindlow DIY, in Bathroom refit$/,
  ],
])('a %s photo is left out and named, and the rest restores', async (_, index, harm, whose) => {
  const { backups, device, records } = await startWithHousehold();
  const all = await records();
  await harm(device.files.photos, all.images[index].fileName);
  const { fileName, leftOut } = await backups.exportAll('folder', unwatched());
  expect(leftOut).toEqual([expect.stringMatching(whose)]);

  const otherPhone = await startApp();
  await otherPhone.restore(device.backupPicker.sent.get(fileName));
  expect(await otherPhone.records()).toEqual({ ...all, images: [all.images[1 - index]] });
});

test('restoring a backup mends a damaged photo', async () => {
  const app = await startWithHousehold();
  const backup = await app.exportText();
  const [{ fileName, data }] = JSON.parse(backup).images;
  await app.device.files.photos.write(fileName, 'rot', 'utf8');
  await app.restore(backup);
  expect(await app.library.readIntact(fileName)).toBe(data);
});

test('an export clears only its own file, and not one that an import is reading', async () => {
  const { backups, device } = await startWithHousehold();
  await device.files.cache.write('incoming.json', '{', 'utf8');
  await backups.exportAll('share', unwatched());
  expect(await device.files.cache.list()).toEqual(['incoming.json']);
});
