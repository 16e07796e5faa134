import household from '../fixtures/format-1.backup.json';
import { fakeDevice } from '../fakes/device';
import { memoryFolder } from '../fakes/files';
import { memorySqlite } from '../fakes/sqlite';
import { unwatched, startApp, startWithBathroom, withoutDate } from '../support/app';

const FOLDERS = ['photos', 'snapshots', 'drafts', 'cache'];

const needsSpace = (method, [first]) => method === 'write' || /^(insert|delete|COMMIT)/.test(first);

/** Whether a step fails, given how many steps ago the fault struck. */
const FAULTS = {
  'a kill': (since) => since >= 0,
  'a full disk': (since, ...step) => since >= 0 && needsSpace(...step),
  'a one-off error': (since) => since === 0,
};

/** A phone with data and photos of its own, and a snapshot of other data with other photos. */
async function makePhone() {
  const app = await startWithBathroom();
  const bare = await app.exportText();
  await app.addPhotos(app.material, 'in the snapshot');
  await app.restore(bare);
  await app.addPhotos(app.material, 'in use');
  return { file: app.device.sqlite.file(), files: app.device.files };
}

async function boot({ file, files }) {
  const folders = FOLDERS.map((name) => [name, memoryFolder(new Map(files[name].contents))]);
  return startApp(
    await fakeDevice({
      sqlite: await memorySqlite(file.slice()),
      files: { ...files, ...Object.fromEntries(folders) },
    }),
  );
}

/** The data and the snapshot, photos included, and every file, as the next launch finds them. */
async function stateOf(phone) {
  const { tidy, backups, device, photoFiles } = await boot(phone);
  await tidy();
  await backups.exportAll('folder', unwatched());
  await backups.exportPrevious(unwatched());
  return [
    ...[...device.backupPicker.sent.values()].map(withoutDate),
    photoFiles(),
    (await device.files.snapshots.list()).length,
  ].join('\n');
}

async function run(phone, operation, fails) {
  const app = await boot(phone);
  const { sqlite, files } = app.device;
  let steps = 0;
  for (const part of [sqlite, ...FOLDERS.map((name) => files[name])]) {
    for (const [method, real] of Object.entries(part)) {
      if (typeof real !== 'function' || method === 'file') continue;
      part[method] = async (...args) => {
        if (!fails(steps++, method, args)) return real(...args);
        if (method === 'write') await real(args[0], args[1].slice(0, args[1].length / 2), args[2]);
        throw new Error('injected');
      };
    }
  }
  const isReportedDone = await operation(app).catch(() => false);
  return { steps, isReportedDone, state: await stateOf({ file: sqlite.file(), files }) };
}

describe.each([
  ['restore', (app) => app.restore(JSON.stringify(household))],
  ['recover', (app) => app.recover()],
])('%s, in each of its file and database steps,', (_, operation) => {
  test.each(Object.entries(FAULTS))(
    'leaves wholly the old or wholly the new data after %s',
    async (_, fault) => {
      const phone = await makePhone();
      const old = await stateOf(phone);
      const unharmed = await run(phone, operation, () => false);
      expect(unharmed.state).not.toBe(old);

      const outcomes = new Set();
      for (let at = 0; at < unharmed.steps; at++) {
        const { isReportedDone, state } = await run(phone, operation, (step, ...call) =>
          fault(step - at, ...call),
        );
        expect(state).toBe(isReportedDone ? unharmed.state : old);
        outcomes.add(isReportedDone);
      }
      expect(outcomes).toEqual(new Set([false, true]));
    },
  );
});
