import { Buffer } from 'node:buffer';
import { explain } from '@/device/failures';
import { readDraft } from '@/photos/draft';
import { startApp, startWithBathroom } from '../support/app';
import { aPurchase } from '../support/inputs';

const ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad.jpg';
const nextTick = () => new Promise((resolve) => setTimeout(resolve));

/** An open form that takes photos. */
async function withForm(room = 10) {
  const app = await startWithBathroom();
  const photos = [];
  const fileNames = () => photos.map(({ fileName }) => fileName);
  const recipient = {
    room,
    onWaiting: jest.fn(),
    receive: async (photo) => void photos.push(photo),
  };
  function add(picks) {
    app.device.photoSource.picks = picks;
    const routes = [{ name: 'MaterialForm', params: { resumed: { values: { name: 'Grout' } } } }];
    return app.intake.add(
      'camera',
      { projectId: app.projectId, routes, fileNames: fileNames() },
      recipient,
    );
  }
  return { ...app, photos, recipient, add, close: app.library.hold(fileNames) };
}

test('a photo is named by its SHA-256, and stored once', async () => {
  const { add, photos, photoFiles, recipient, device } = await withForm();
  await add(['abc', 'abc']);
  expect(photos.map(({ fileName }) => fileName)).toEqual([ABC, ABC]);
  expect(photoFiles()).toEqual([ABC]);
  expect(recipient.onWaiting.mock.calls.flat()).toEqual([2, 1, 0]);
  expect(device.photoSource.prepare).toHaveBeenCalledWith('abc', 2048);
});

test('an open form keeps its photos, and discarding it frees them', async () => {
  const { add, close, library, photoFiles } = await withForm();
  await add(['abc']);
  await library.sweep();
  expect(photoFiles()).toEqual([ABC]);
  close();
  await nextTick();
  expect(photoFiles()).toEqual([]);
});

test.each([[[]], ['denied']])('the answer %j changes nothing', async (picks) => {
  const { add, photos, photoFiles, device } = await withForm();
  await add(picks);
  expect([photos, photoFiles(), await device.files.drafts.list()]).toEqual([[], [], []]);
});

test('what is no photo or has no room is counted, and every temporary copy goes', async () => {
  const { add, photos, device } = await withForm(2);
  const picks = ['plan.pdf', 'a', 'b', 'c'];
  expect(await add(picks)).toEqual({ unreadable: 1, overLimit: 2 });
  expect(photos).toHaveLength(1);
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
  const { actions, add, addPhotos, close, library, photos, photoFiles, plan, projectId, material } =
    await withForm();
  await addPhotos(material, 'abc');
  await add(['receipt']);
  await actions.savePurchase(projectId, aPurchase({ photos }));
  close();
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
  const { add, device, photos, recipient } = await withForm();
  await add(['abc']);
  device.photoSource.pick.mockReturnValueOnce(new Promise(() => {}));
  void add(['taken meanwhile']);
  await nextTick();

  const restarted = await startApp(device);
  await restarted.tidy();
  expect(restarted.draft.routes[0].params.resumed.values).toEqual({ name: 'Grout' });
  expect(restarted.photoFiles()).toEqual([ABC]);

  restarted.library.hold(() => photos.map(({ fileName }) => fileName));
  await restarted.intake.resume(recipient);
  expect(restarted.photoFiles()).toHaveLength(2);
  expect(await readDraft(device.files.drafts)).toBeNull();
});

test('a draft that was cut off is passed over', async () => {
  const { device } = await startWithBathroom();
  await device.files.drafts.write('form.json', '{"projectId":', 'utf8');
  expect((await startApp(device)).draft).toBeNull();
});
