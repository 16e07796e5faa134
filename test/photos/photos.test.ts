import { Buffer } from 'node:buffer';
import { explain } from '@/device/failures';
import { ownerOf, startApp, startWithBathroom } from '../support/app';
import { aPurchase } from '../support/inputs';

const ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad.jpg';
const nextTick = () => new Promise((resolve) => setTimeout(resolve));

/** The open form of a new purchase. */
async function withForm(room = 10) {
  const app = await startWithBathroom();
  const subject = { kind: 'purchase', id: 'new', isNew: true, projectId: app.projectId };
  app.drafts.keep(subject, { store: 'Yard' });
  function add(picks) {
    app.device.photoSource.picks = picks;
    return app.intake.add({ owner: ownerOf(subject, 'batch'), room }, 'camera');
  }
  return {
    ...app,
    add,
    photos: () => app.drafts.draftOf('new').photos,
    close: () => app.drafts.drop('new'),
  };
}

test('a photo is named by its SHA-256, and stored once', async () => {
  const { add, photos, photoFiles, intake, device } = await withForm();
  const waiting = new Set();
  intake.waiting.subscribe((counts) => waiting.add(counts.new));
  await add(['abc', 'abc']);
  expect(photos().map(({ fileName }) => fileName)).toEqual([ABC, ABC]);
  expect(photoFiles()).toEqual([ABC]);
  expect([...waiting]).toEqual([0, 2, 1, undefined]);
  expect(device.photoSource.prepare).toHaveBeenCalledWith('abc', 2048);
});

test('an open form keeps its photos, and discarding it frees them', async () => {
  const { add, close, library, photoFiles } = await withForm();
  await add(['abc']);
  await library.sweep();
  expect(photoFiles()).toEqual([ABC]);
  await close();
  await nextTick();
  expect(photoFiles()).toEqual([]);
});

test.each([[[]], ['denied']])('the answer %j changes nothing', async (picks) => {
  const { add, photos, photoFiles, device } = await withForm();
  await add(picks);
  expect([photos(), photoFiles()]).toEqual([[], []]);
  expect(await (await startApp(device)).intake.recover()).toBeNull();
});

test('photos that arrive before, during and after the first save all reach the record', async () => {
  const { add, actions, close, device, projectId, plan, photoFiles } = await withForm();
  const prepare = device.photoSource.prepare.getMockImplementation();
  device.photoSource.prepare.mockImplementation((pick) => {
    if (pick === 'b') void actions.savePurchase(projectId, aPurchase(), 'new').then(close);
    return prepare(pick);
  });
  await add(['a', 'b', 'c', 'd']);
  await actions.savePurchase(projectId, aPurchase({ store: 'Edited' }), 'new');
  expect(plan(projectId).purchases[0].photos).toHaveLength(4);
  expect(photoFiles()).toHaveLength(4);
});

test('what is no photo or has no room is counted, and every temporary copy goes', async () => {
  const { add, photos, device } = await withForm(2);
  const picks = ['plan.pdf', 'a', 'b', 'c'];
  expect(await add(picks)).toEqual({ unreadable: 1, overLimit: 2 });
  expect(photos()).toHaveLength(1);
  expect(device.photoSource.discard.mock.calls.flat()).toEqual(picks);
});

test('a full disk keeps the earlier photos and leaves no part of the new one', async () => {
  const {
    add,
    photoFiles,
    device: { files },
  } = await withForm();
  await add(['abc']);
  files.photos.write = async (name) => {
    files.photos.contents.set(name, Buffer.from('half'));
    throw new Error('write failed: ENOSPC (No space left on device)');
  };
  expect(await add(['next']).catch(explain)).toMatch(/out of storage/);
  expect(photoFiles()).toEqual([ABC]);
});

test('storage refuses an eleventh photo', async () => {
  const { addPhotos, material, photoFiles } = await startWithBathroom();
  await addPhotos(material, ...'0123456789');
  await expect(addPhotos(material, 'one more')).rejects.toThrow('Keep at most 10 photos');
  expect(photoFiles()).toHaveLength(10);
});

test('a copy shares material photos but no receipts, and the last owner takes the file along', async () => {
  const { actions, add, addPhotos, close, library, photoFiles, plan, projectId, material } =
    await withForm();
  await addPhotos(material, 'abc');
  await add(['receipt']);
  await actions.savePurchase(projectId, aPurchase(), 'new');
  await close();
  const [first, second] = [
    await actions.copyProject(projectId),
    await actions.copyProject(projectId),
  ];
  const filesWithout = (id) => actions.deleteProject(id).then(nextTick).then(photoFiles);

  expect(await filesWithout(first)).toHaveLength(2);
  expect(await filesWithout(projectId)).toEqual([ABC]);
  expect(await library.locate(plan(second).materials[0].material.photos[0].fileName)).toBe(
    `memory:///${ABC}`,
  );
  expect(await filesWithout(second)).toEqual([]);
  expect(await library.locate(ABC)).toBeNull();
});

test('nothing is swept during other work, or when the holders cannot be read', async () => {
  const { library, photoFiles, device } = await startWithBathroom();
  await library.withoutSweep(async () => {
    await library.store(btoa('abc'));
    await library.sweep();
    expect(photoFiles()).toEqual([ABC]);
    jest.spyOn(device.sqlite, 'query').mockRejectedValueOnce(new Error('I/O error'));
  });
  expect(photoFiles()).toEqual([ABC]);
  await library.sweep();
  expect(photoFiles()).toEqual([]);
});

test('when the app is ended behind the camera, the form returns with its text and both photos', async () => {
  const { add, device } = await withForm();
  await add(['abc']);
  device.photoSource.pick.mockReturnValueOnce(new Promise(() => {}));
  void add(['taken meanwhile']);
  await nextTick();

  const restarted = await startApp(device);
  await restarted.tidy();
  expect(restarted.drafts.draftOf('new').values).toEqual({ store: 'Yard' });
  expect(restarted.photoFiles()).toEqual([ABC]);

  await restarted.intake.recover();
  expect(restarted.drafts.draftOf('new').photos).toHaveLength(2);
  expect(restarted.photoFiles()).toHaveLength(2);
  expect(await restarted.intake.recover()).toBeNull();
});
