import { Directory, Paths } from 'expo-file-system';
import { expoCrypto } from '@/device/expo/crypto';
import { expoFiles } from '@/device/expo/files';
import { createPhotoLibrary } from '@/photos/library';
import { memoryFiles } from '../fakes/files';

jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (...args) => subtle.digest(...args),
  };
});

// The phone's folder runs on expo-file-system's own in-memory module. The fake must behave like it.
describe.each([
  ['the phone', expoFiles.cache],
  ['the fake', memoryFiles().cache],
])('a folder of %s', (_, folder) => {
  test('writes, renames, lists and removes', async () => {
    expect([await folder.list(), await folder.size('a')]).toEqual([[], null]);
    await folder.write('a', btoa('abc'), 'base64');
    await folder.write('b', 'm²', 'utf8');
    await expect(folder.rename('a', 'b')).rejects.toThrow();
    await folder.rename('a', 'c');
    expect([
      await folder.readText('b'),
      await folder.size('b'),
      await folder.readBase64('c'),
    ]).toEqual(['m²', 3, 'YWJj']);
    for (const name of ['a', 'b']) await folder.remove(name);
    expect(await folder.list()).toEqual(['c']);
  });

  test('streams a file that is longer than one piece', async () => {
    const writer = await folder.openWriter('long');
    for (const text of ['x'.repeat(1_100_000), 'é']) await writer.write(text);
    await writer.close();
    const reader = await folder.openReader('long');
    const lengths = [await reader.read(1e6), await reader.read(1e6), await reader.read(1e6)].map(
      ({ length }) => length,
    );
    expect(lengths).toEqual([1e6, 100_002, 0]);
  });
});

test('photos still open after the documents folder has moved', async () => {
  const library = createPhotoLibrary(expoFiles.folder('photos'), expoCrypto, async () => []);
  const name = await library.store(btoa('abc'));
  expect(name).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad.jpg');

  const moved = new Directory('file:///mock/moved/');
  moved.create({ intermediates: true });
  await new Directory(Paths.document, 'photos').move(moved);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  expect([await library.locate(name), await library.readIntact(name)]).toEqual([
    `file:///mock/moved/photos/${name}`,
    'YWJj',
  ]);
});
