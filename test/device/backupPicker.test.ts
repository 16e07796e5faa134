import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { expoBackupPicker as picker } from '@/device/expo/backupPicker';
import { expoFiles } from '@/device/expo/files';

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const chosen = new Directory(Paths.document, 'chosen');
const contents = () =>
  Object.fromEntries(chosen.list().map((file) => [file.name, file.textSync()]));

beforeEach(async () => {
  jest.restoreAllMocks();
  if (chosen.exists) chosen.delete();
  chosen.create();
  new File(chosen, 'other.json').write('theirs');
  await expoFiles.cache.write('backup.json', 'whole', 'utf8');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(chosen);
});

test('the backup is copied into the chosen folder', async () => {
  expect(await picker.saveToFolder('backup.json')).toBe('saved');
  expect(contents()).toEqual({ 'other.json': 'theirs', 'backup.json': 'whole' });
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  '%s is a cancel',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));
    expect(await picker.saveToFolder('backup.json')).toBe('cancelled');
  },
);

test.each([
  ['fails halfway', /ENOSPC/, () => Promise.reject(new Error('ENOSPC'))],
  ['ends short', /did not take the whole file/, async () => {}],
])('a copy that %s is deleted', async (_, error, ending) => {
  jest.spyOn(File.prototype, 'copy').mockImplementation(() => {
    new File(chosen, 'backup.json').write('who');
    return ending();
  });
  await expect(picker.saveToFolder('backup.json')).rejects.toThrow(error);
  expect(contents()).toEqual({ 'other.json': 'theirs' });
});

test.each(['home:backup.json', '1A2B-3C4D:backup.json', 'doc=17'])(
  'a copy listed as %s, whose size comes late, is saved',
  async (name) => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
      new File(chosen, name).create();
      setTimeout(() => new File(chosen, name).write('whole'), 50);
    });
    expect(await picker.saveToFolder('backup.json')).toBe('saved');
  },
);

test('a copy whose size never comes is not deleted', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(File.prototype, 'copy')
    .mockImplementation(async () => new File(chosen, 'backup.json').create());
  const outcome = picker.saveToFolder('backup.json').catch(({ message }) => message);
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  expect([await outcome, contents()['backup.json']]).toEqual([
    expect.stringContaining('not confirmed'),
    '',
  ]);
});

test('an import that was copied as no bytes says what to do, and iOS’s copies are deleted', async () => {
  const picked = new File(chosen, 'streamed.json');
  picked.create();
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: picked.uri, size: 900 }],
  });
  const file = await picker.pickFile();
  await expect(file.open()).rejects.toThrow('save it to this phone first');
  await file.discard();
  expect([picked.exists, await expoFiles.cache.list()]).toEqual([false, ['backup.json']]);
});

test('a file of any type can be picked, and is read from a copy in the cache', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await picker.pickFile()).toBeNull();

  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: new File(chosen, 'other.json').uri, size: 6 }],
  });
  const reader = await (await picker.pickFile()).open();
  chosen.delete();
  expect(new TextDecoder().decode(await reader.read(99))).toBe('theirs');
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('sharing hands over the cached file', async () => {
  await picker.share('backup.json');
  expect(new File(shareAsync.mock.calls[0][0]).textSync()).toBe('whole');
});
