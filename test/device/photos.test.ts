import { readFileSync } from 'node:fs';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { createExpoPhotoSource } from '@/device/expo/photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const discard = jest.fn();
const read = jest.fn();
const write = jest.fn();
const source = createExpoPhotoSource({ discard, read, write });
const fixture = (name) => new Uint8Array(readFileSync(`test/fixtures/photos/${name}`)).buffer;
const PICKED = { canceled: false, assets: [{ uri: 'file:///a.heic', width: 0, height: 0 }] };
const coded = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.resetAllMocks();
  read.mockResolvedValue(fixture('small.png'));
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('the library opens with a limit and without asking for permission', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(PICKED);
  expect(await source.pick('library', 3)).toEqual(['file:///a.heic']);
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('a cancel picks nothing', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await source.pick('camera', 1)).toEqual([]);
});

test('a refused camera is never opened', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await source.pick('camera', 1)).toBe('denied');
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  ['camera', 'ERR_USER_REJECTED_PERMISSIONS', 'denied'],
  ['camera', 'ERR_MISSING_CAMERA_PERMISSION', 'denied'],
  ['library', 'ERR_USER_REJECTED_PERMISSIONS', 'denied'],
  ['library', 'ERR_FAILED_TO_READ_IMAGE', 'ERR_FAILED_TO_READ_IMAGE'],
])('the %s failing with %s gives %s', async (origin, code, expected) => {
  for (const launch of [picker.launchCameraAsync, picker.launchImageLibraryAsync]) {
    launch.mockRejectedValue(coded(code));
  }
  expect(await source.pick(origin, 1).catch((error) => error.code)).toBe(expected);
});

test.each([
  [PICKED, ['file:///a.heic']],
  [null, []],
  [{ code: 'ERR_FAILED_TO_PICK_MEDIA', message: '' }, []],
])('the pending result %j', async (result, expected) => {
  picker.getPendingResultAsync.mockResolvedValue(result);
  expect(await source.recoverPicks()).toEqual(expected);
});

/** Plays a photo of this upright size, and returns the native objects that are not yet released. */
function manipulate(size, saveError?) {
  const alive = new Set();
  function native(object) {
    alive.add(Object.assign(object, { release: () => alive.delete(object) }));
    return object;
  }
  const context = native({
    resize: (to) => Object.assign(context, { size: to }),
    size,
    async renderAsync() {
      if (!size) throw coded('ERR_IMAGE_LOADING_FAILED');
      const rendered = context.size;
      const saveAsync = async ({ format }) =>
        saveError
          ? Promise.reject(saveError)
          : { ...rendered, uri: `out.${format}`, base64: format };
      return native({ ...rendered, saveAsync });
    },
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return alive;
}

test.each([
  [3000, 4000, 1536, 2048],
  [4000, 3000, 2048, 1536],
  [300, 200, 300, 200],
  [9000, 1, 2048, 1],
])('%d × %d is stored as a JPEG of %d × %d', async (fromWidth, fromHeight, width, height) => {
  const alive = manipulate({ width: fromWidth, height: fromHeight });
  expect(await source.prepare('file:///a.heic', 2048)).toEqual({ base64: 'jpeg', width, height });
  expect([alive.size, discard.mock.calls]).toEqual([0, [['out.png'], ['out.jpeg']]]);
  expect(write).not.toHaveBeenCalled();
});

test('a transparent photo is laid on white before it becomes a JPEG', async () => {
  manipulate({ width: 300, height: 200 });
  read.mockResolvedValue(fixture('transparent-receipt.png'));
  write.mockReturnValue('flat.bmp');
  await source.prepare('file:///receipt.png', 2048);

  const pixels = write.mock.calls[0][1].subarray(54);
  expect(pixels.filter((byte) => byte === 255).length / pixels.length).toBeGreaterThan(0.9);
  expect(pixels.includes(0)).toBe(true);
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('flat.bmp');
  expect(discard).toHaveBeenCalledWith('flat.bmp');
});

test('a file that is no photo and a full disk are told apart, and free their memory', async () => {
  const first = manipulate(null);
  expect(await source.prepare('file:///a.pdf', 2048)).toBeNull();
  const second = manipulate({ width: 1, height: 1 }, new Error('ENOSPC'));
  await expect(source.prepare('file:///a.heic', 2048)).rejects.toThrow('ENOSPC');
  expect([first.size, second.size]).toEqual([0, 0]);
});
