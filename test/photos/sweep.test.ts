import { createPhotoLibrary } from '@/photos/library';
import { nodeCrypto } from '../fakes/crypto';
import { memoryFolder } from '../fakes/files';
import { startWithBathroom } from '../support/app';
import { aMaterial } from '../support/inputs';

const nextTick = () => new Promise((resolve) => setTimeout(resolve));

test('a form that saves and closes while the sweep reads the rows keeps its photo', async () => {
  const { actions, addPhotos, drafts, device, library, photoFiles, projectId } =
    await startWithBathroom();
  drafts.keep({ kind: 'material', id: 'new', isNew: true, projectId }, {});
  await addPhotos({ id: 'new', projectId }, 'abc');
  const { query } = device.sqlite;
  let saving;
  device.sqlite.query = (...call) => {
    saving ??= actions.saveMaterial(projectId, aMaterial(), 'new').then(() => drafts.drop('new'));
    return query(...call);
  };
  await library.sweep();
  await saving;
  expect([drafts.draftOf('new'), photoFiles().length]).toEqual([undefined, 1]);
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
