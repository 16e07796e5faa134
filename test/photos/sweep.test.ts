import { createPhotoLibrary } from '@/photos/library';
import { nodeCrypto } from '../fakes/crypto';
import { memoryFolder } from '../fakes/files';

const nextTick = () => new Promise((resolve) => setTimeout(resolve));

test('a form that saves and closes while the sweep reads the rows keeps its photo', async () => {
  const folder = memoryFolder();
  const library = createPhotoLibrary(folder, nodeCrypto, async () => {
    rowsRead += 1;
    if (rowsRead > 1) return [name];
    closeForm();
    return [];
  });
  let rowsRead = 0;
  const name = await library.store(btoa('a'));
  const closeForm = library.hold(() => [name]);

  await library.sweep();
  expect(await folder.list()).toEqual([name]);
});

test('work that begins during a sweep stops it, and waits for the delete under way', async () => {
  const folder = memoryFolder();
  const library = createPhotoLibrary(folder, nodeCrypto, async () => []);
  await library.store(btoa('a'));
  const second = await library.store(btoa('b'));

  const { remove } = folder;
  let seenByWork;
  folder.remove = (name) => {
    seenByWork ??= library.withoutSweep(folder.list);
    return nextTick().then(() => remove(name));
  };
  await library.sweep();
  expect(await seenByWork).toEqual([second]);
});
