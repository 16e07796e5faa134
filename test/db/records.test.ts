import { openDatabase } from '@/db/database';
import { deleteProject } from '@/db/services/projects';
import { insertRecords, readRecords } from '@/db/services/records';
import { nodeCrypto } from '../fakes/crypto';
import { memorySqlite } from '../fakes/sqlite';
import household from '../fixtures/format-1.backup.json';
import { inSchema2 } from '../support/inputs';

const { formatVersion, appSchema, exportedAt, ...lists } = household;
const records = {
  ...inSchema2(lists),
  images: lists.images.map(({ data, sha256, ...image }) => image),
};

async function withHousehold() {
  const database = await openDatabase(await memorySqlite(), nodeCrypto);
  await database.write((tx) => insertRecords(tx, records));
  return database;
}

test('records come back as they went in, in their order', async () => {
  const database = await withHousehold();
  expect(await database.read(readRecords)).toEqual(records);
});

test('deleting the projects leaves no record of any kind', async () => {
  const database = await withHousehold();
  for (const { id } of records.projects) await database.write((tx) => deleteProject(tx, id));
  expect(Object.values(await database.read(readRecords)).flat()).toEqual([]);
});
