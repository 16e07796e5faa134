import { readFileSync } from 'node:fs';
import { migrate } from '@/db/migrate';
import { APP_SCHEMA, MIGRATIONS } from '@/db/migrations';
import { DamagedData, explain } from '@/device/failures';
import { fakeDevice } from '../fakes/device';
import { memorySqlite } from '../fakes/sqlite';
import { startApp, startWithBathroom, startWithHousehold } from '../support/app';
import { aLine, aMaterial, aPurchase } from '../support/inputs';

const schemaOf = async (sqlite) => (await sqlite.query('PRAGMA user_version'))[0][0];

test('a write that fails halfway leaves nothing behind', async () => {
  const { actions, records, plan, projectId, material } = await startWithBathroom();
  const before = [await records(), plan(projectId)];
  const lines = [aLine(material.id, 4, 5), aLine('no such material', 1, 1)];
  await expect(actions.savePurchase(projectId, aPurchase({ lines }))).rejects.toThrow();
  expect([await records(), plan(projectId)]).toEqual(before);
});

test('a full disk is named, loses nothing, and can be tried again', async () => {
  const { actions, records, device, projectId, material } = await startWithBathroom();
  const before = await records();
  const save = () =>
    actions.savePurchase(
      projectId,
      aPurchase({ lines: Array(600).fill(aLine(material.id, 1, 5)) }),
    );

  await device.sqlite.exec('PRAGMA max_page_count = 1');
  expect(await save().catch(explain)).toMatch(/out of storage/);
  expect(await records()).toEqual(before);

  await device.sqlite.exec('PRAGMA max_page_count = 100000');
  await save();
  expect((await records()).lines).toHaveLength(600);
});

test('overlapping writes all land, and a failing one takes none with it', async () => {
  const { actions, plan, projectId } = await startWithBathroom();
  const names = ['a', 'b', 'c', 'd'];
  await Promise.allSettled(
    names.flatMap((name) => [
      actions.saveMaterial(projectId, aMaterial({ name })),
      actions.saveMaterial('gone', aMaterial()),
    ]),
  );
  expect(
    plan(projectId).materials.map(({ material }) => [material.name, material.sortOrder]),
  ).toEqual(['Tile adhesive', ...names].map((name, order) => [name, order]));
});

test.each([1, 2])('a database of schema %d opens whole', async (schema) => {
  const sqlite = await memorySqlite(readFileSync(`test/fixtures/schema-${schema}.sqlite`));
  const app = await startApp(await fakeDevice({ sqlite }));
  expect(await app.records()).toEqual(await (await startWithHousehold(schema)).records());
  expect(await schemaOf(sqlite)).toBe(APP_SCHEMA);
});

test('a reference that was broken already does not stop an upgrade', async () => {
  const sqlite = await memorySqlite(readFileSync('test/fixtures/schema-1.sqlite'));
  await sqlite.exec("UPDATE materials SET selected_quote_id = 'gone' WHERE seq = 1");
  await startApp(await fakeDevice({ sqlite }));
  expect(await schemaOf(sqlite)).toBe(APP_SCHEMA);
});

test('a newer database is refused and left as it is', async () => {
  const { device } = await startWithBathroom();
  await device.sqlite.exec(`PRAGMA user_version = ${APP_SCHEMA + 1}`);
  const before = device.sqlite.file();
  await expect(startApp(device)).rejects.toThrow(/Update the app/);
  expect(device.sqlite.file()).toEqual(before);
});

test('a file that is no database is not wiped', async () => {
  const sqlite = await memorySqlite(new Uint8Array(4096).fill(7));
  const [exec, query] = [jest.spyOn(sqlite, 'exec'), jest.spyOn(sqlite, 'query')];
  await expect(startApp(await fakeDevice({ sqlite }))).rejects.toThrow(DamagedData);
  expect([...exec.mock.calls, ...query.mock.calls]).toEqual([['PRAGMA user_version', []]]);
});

test('a migration that rebuilds a table keeps the rows that refer to it', async () => {
  const {
    device: { sqlite },
    records,
  } = await startWithHousehold();
  const before = await records();
  const [[create]] = await sqlite.query("SELECT sql FROM sqlite_schema WHERE name = 'batches'");
  const rebuild = `${create.replace('batches', 'next')}; INSERT INTO next SELECT * FROM batches;
    DROP TABLE batches; ALTER TABLE next RENAME TO batches;
    CREATE UNIQUE INDEX batches_id_unique ON batches (id) -- ends in a comment`;
  await migrate(sqlite, [...MIGRATIONS, rebuild]);
  expect(await records()).toEqual(before);
  expect([await schemaOf(sqlite), await sqlite.query('PRAGMA foreign_keys')]).toEqual([
    APP_SCHEMA + 1,
    [[1]],
  ]);
});

test.each(['DELETE FROM lines; NOT SQL', 'DELETE FROM projects'])(
  'the faulty migration %j is rolled back',
  async (script) => {
    const {
      device: { sqlite },
      records,
    } = await startWithHousehold();
    const before = await records();
    await expect(migrate(sqlite, [...MIGRATIONS, script])).rejects.toThrow();
    expect([await records(), await schemaOf(sqlite)]).toEqual([before, APP_SCHEMA]);
  },
);
