import { dataSetInUse } from '@/backup/dataSets';
import { DamagedData } from '@/device/failures';
import { replaceDamagedData } from '@/store/rescue';
import { startRuntime } from '@/store/runtime';
import { fileOf } from '../fakes/backupPicker';
import { copyOfDevice } from '../fakes/device';
import household from '../fixtures/format-1.backup.json';
import { startApp, startWithBathroom, unwatched, withoutDate } from '../support/app';

const needsSpace = (method, [first]) => method === 'write' || /^(insert|delete|COMMIT)/.test(first);

/** Whether a step fails, given how many steps ago the fault struck. */
const FAULTS = Object.entries({
  'a kill': (since) => since >= 0,
  'a full disk': (since, ...step) => since >= 0 && needsSpace(...step),
  'a one-off error': (since) => since === 0,
});

/** A phone with data and photos of its own, and a snapshot of other data with other photos. */
async function makePhone() {
  const app = await startWithBathroom();
  const bare = await app.exportText();
  await app.addPhotos(app.material, 'in the snapshot');
  await app.restore(bare);
  await app.addPhotos(app.material, 'in use');
  return app.device;
}

/** The data and the snapshot, photos included, and every file in use, as the next launch finds them. */
async function stateOf(phone) {
  const device = await copyOfDevice(phone);
  const app = await startApp(device).catch((error) => error);
  if (app instanceof DamagedData) return 'damaged';
  await app.tidy();
  await app.backups.exportAll('share', unwatched());
  await app.backups.exportPrevious(unwatched());
  const { photos, snapshots } = await dataSetInUse(device);
  return [
    ...[...device.backupPicker.sent.values()].map(withoutDate),
    (await photos.list()).sort(),
    (await snapshots.list()).length,
  ].join('\n');
}

/** The device, with each step on its files and databases failing where `fails` says so. */
function faulty(device, fails) {
  const wrap = (part) =>
    new Proxy(part, {
      get: (_, method) =>
        part[method] &&
        (async (...args) => {
          if (!fails(method, args)) return part[method](...args);
          if (method === 'write' && args[1]) {
            await part.write(args[0], args[1].slice(0, args[1].length / 2), args[2]);
          }
          throw new Error('injected');
        }),
    });
  const { files, databases } = device;
  return {
    ...device,
    files: { ...files, cache: wrap(files.cache), folder: (name) => wrap(files.folder(name)) },
    databases: wrap({ ...databases, connect: async (name) => wrap(await databases.connect(name)) }),
  };
}

const restoreHousehold = ({ backups }) =>
  backups.importFile(fileOf(JSON.stringify(household)), unwatched(), async () => true);

describe.each([
  ['a restore', undefined, startRuntime, restoreHousehold],
  ['a recovery', undefined, startRuntime, ({ backups }) => backups.recover(async () => true)],
  [
    'replacing damaged data',
    () => new Uint8Array(),
    (device) => device,
    (device) => replaceDamagedData(device, restoreHousehold),
  ],
])('%s, in each of its file and database steps,', (_, harm, prepare, operation) => {
  async function run(phone, fails) {
    const device = await copyOfDevice(phone);
    let steps = null;
    const prepared = await prepare(
      faulty(device, (...call) => steps !== null && fails(steps++, ...call)),
    );
    steps = 0;
    const isReportedDone = await operation(prepared).catch(() => false);
    if (harm) expect(device.files.photos.contents).toEqual(phone.files.photos.contents);
    return { steps, isReportedDone, state: await stateOf(device) };
  }

  test.each(FAULTS)('leaves wholly the old or wholly the new data after %s', async (_, fault) => {
    const phone = await copyOfDevice(await makePhone(), harm);
    const old = await stateOf(phone);
    const unharmed = await run(phone, () => false);
    expect(unharmed.state).not.toBe(old);

    const outcomes = new Set();
    for (let at = 0; at <= unharmed.steps; at++) {
      const { isReportedDone, state } = await run(phone, (step, ...call) =>
        fault(step - at, ...call),
      );
      expect(state).toBe(isReportedDone ? unharmed.state : old);
      outcomes.add(isReportedDone);
    }
    expect(outcomes).toEqual(new Set([false, true]));
  });
});
