import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { Cancelled } from '@/backup/job';
import { fileOf } from '../fakes/backupPicker';
import { startApp, startWithBathroom, unwatched } from '../support/app';
import { inSchema2 } from '../support/inputs';

const FORMAT_1 = readFileSync('test/fixtures/format-1.backup.json', 'utf8');
const backup = JSON.parse(FORMAT_1);

function edited(edit, original = FORMAT_1) {
  const copy = JSON.parse(original);
  edit(copy);
  return JSON.stringify(copy);
}

const reversedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

test.each(
  Object.entries({
    'as it was frozen': FORMAT_1,
    'indented with tabs and CRLF': JSON.stringify(backup, null, '\t').replaceAll('\n', '\r\n'),
    'with keys reversed and images first': JSON.stringify(backup, reversedKeys),
    'after a BOM and blank lines': `\ufeff\n ${FORMAT_1}\n\n`,
    'with escapes': FORMAT_1.replaceAll('/', '\\/').replace(/[²+gd]/g, escaped),
    'with upper-case hashes': edited(({ images }) =>
      images.forEach((image) => (image.sha256 = image.sha256.toUpperCase())),
    ),
    'with unknown keys': edited(
      (b) => (b.extra = b.projects[0].extra = b.images[0].extra = [{ images: [{ data: '}' }] }]),
    ),
    'with a path for a file name': edited(
      ({ images }) => (images[0].fileName = '../../SQLite/wholepack.db'),
    ),
    'with times in another zone': FORMAT_1.replaceAll('09:00:00.000Z', '10:00:00+01:00'),
  }),
)('format 1 opens whole %s', async (_, content) => {
  const app = await startApp();
  await app.restore(content);
  const { formatVersion, appSchema, exportedAt, images, ...lists } = backup;
  expect(await app.records()).toEqual({
    ...inSchema2(lists),
    images: images.map(({ data, sha256, ...image }) => ({ ...image, fileName: `${sha256}.jpg` })),
  });
  for (const { sha256, data } of images) {
    expect(await app.library.readIntact(`${sha256}.jpg`)).toBe(data);
  }
  expect(app.photoFiles()).toHaveLength(2);
});

const FORMAT_2 = readFileSync('test/fixtures/format-2.backup.json', 'utf8');

test('format 2 opens whole', async () => {
  const app = await startApp();
  await app.restore(FORMAT_2);
  expect(await app.records()).toMatchObject(
    JSON.parse(readFileSync('test/fixtures/schema-2.snapshot.json', 'utf8'), (key, value) =>
      key === 'appSchema' ? undefined : value,
    ),
  );
});

test.each([
  ['as it was frozen', 'intact', FORMAT_2],
  [
    'with keys reversed and indented',
    'intact',
    JSON.stringify(JSON.parse(FORMAT_2), reversedKeys, 2),
  ],
  [
    'with escapes and trailing zeros',
    'intact',
    FORMAT_2.replace(/[²+gd]/g, escaped).replace(':99.5,', ':99.50,'),
  ],
  ['with an amount changed', 'broken', FORMAT_2.replace('"amountPaid":99.5', '"amountPaid":39.5')],
  ['with a line removed', 'broken', edited(({ lines }) => lines.shift(), FORMAT_2)],
  ['without its digest', 'none', edited((b) => delete b.digest, FORMAT_2)],
  ['of format 1', 'none', FORMAT_1],
])('a backup %s has the seal %s, and can be restored', async (_, seal, content) => {
  const { backups } = await startApp();
  const approve = jest.fn(async () => true);
  expect(await backups.importFile(fileOf(content), unwatched(), approve)).toBe(true);
  expect(approve.mock.calls[0][0].seal).toBe(seal);
});

test('an unknown currency code still opens', async () => {
  const app = await startApp();
  await app.restore(edited(({ projects }) => (projects[0].currencyCode = 'ZZZ')));
  expect(app.store.getState().projects[0].currencyCode).toBe('ZZZ');
});

const REFUSED = [
  ['This file is empty.', () => ' \n'],
  ['This file is not a Wholepack backup.', () => '%PDF-1.7 {'],
  ['This file is not a Wholepack backup.', () => '{}'],
  ['This file is not a Wholepack backup.', () => '[1]'],
  ['not UTF-8 text', () => Buffer.from(FORMAT_1, 'latin1')],
  ['cut off', () => FORMAT_1.slice(0, -2000)],
  ['not valid JSON', () => FORMAT_1.replace('"name"', 'name')],
  ['not valid JSON', () => `${FORMAT_1} and more`],
  ['unzip it first', () => Buffer.from('504b0304140000000800b7ff', 'hex')],
  ['more than 100 keys', () => `{${Array.from({ length: 20_000 }, (_, key) => `"${key}":[]`)}}`],
  ['more than 4,000,000 characters outside', () => `{"a":[${'0,'.repeat(2.1e6)}`],
  ['punctuation in one record', () => `{"images":[[${'{},'.repeat(1e5)}`],
  ['more than 2,000,000 fields', () => `{"a":[${`[${'0,'.repeat(40_000)}0],`.repeat(51)}`],
  ['more than 32 levels', () => `{"extra":${'['.repeat(32)}`],
  ['at most 100,000 records', () => `{"lines":[${'{},'.repeat(100_001)}`],
  ['at most 32,000,000 characters', () => `{"lines":[${`{"a":"${'x'.repeat(1e6)}"},`.repeat(32)}`],
  ['at most 32,000,000 characters', () => `{"lines":[{"note":"${'x'.repeat(32.1e6)}`],
  ...[
    ['newer version of Wholepack', (b) => (b.formatVersion = 3)],
    ['newer version of Wholepack', (b) => (b.appSchema = 99)],
    ['unknown format version', (b) => (b.formatVersion = 0)],
    ['no valid export date', (b) => delete b.exportedAt],
    ['no list of lines', (b) => delete b.lines],
    [
      'Image 1 (of “Floor tiles”) is damaged: its photo does not match its hash.',
      (b) => (b.images[0].sha256 = b.images[1].sha256),
    ],
    [
      'Image 2 (of “Brindlow DIY”) is damaged',
      (b) => (b.images[1].data = b.images[1].data.replace('A', 'B')),
    ],
    ['Image 1 (of “Floor tiles”) is damaged', (b) => delete b.images[0].data],
    ['at most 12 MB', (b) => (b.images[0].data = 'A'.repeat(16 * 2 ** 20 + 4))],
    [
      'Quote 2 (“Quarnby Trade”) has the same id as an earlier one.',
      (b) => (b.quotes[1].id = b.quotes[0].id),
    ],
    [
      'Quote 1 (“Brindlow DIY”) has no valid pack size: expected a number above 0.',
      (b) => (b.quotes[0].packSize = 0),
    ],
    [
      'Material 1 (“Tile adhesive”) has no valid waste allowance: expected at most 100.',
      (b) => (b.materials[0].wastePct = 101),
    ],
    [
      'Purchase 1 (“Tessaly Tile Yard”) has no valid date.',
      (b) => (b.batches[0].date = '12/12/2026'),
    ],
    [
      'Material 2 (“Floor tiles”) has more returned than bought',
      (b) => {
        Object.assign(b, inSchema2(b), { appSchema: 2 }).batches[0].kind = 'return';
      },
    ],
    ['Project 2 is not a record.', (b) => (b.projects[1] = null)],
    [
      'Project 1 (“Bathroom refit”) refers to a project that is missing',
      (b) => (b.projects[0].copiedFromId = 'x'),
    ],
    ['Material 1 (“Tile adhesive”) refers to a project that is missing', (b) => b.projects.shift()],
    ['Material 1 (“Tile adhesive”) refers to a quote that is missing', (b) => b.quotes.shift()],
    [
      'Quote 2 (“Quarnby Trade”) refers to a material that is missing',
      (b) => (b.quotes[1].materialId = 'x'),
    ],
    [
      'Purchase 1 (“Tessaly Tile Yard”) refers to a project that is missing',
      (b) => (b.batches[0].projectId = 'x'),
    ],
    ['Purchase line 1 refers to a purchase that is missing', (b) => b.batches.shift()],
    ['Image 1 refers to a material that is missing', (b) => (b.images[0].ownerId = 'x')],
    [
      'Material 2 (“Floor tiles”) refers to a quote of another material',
      (b) => (b.materials[1].selectedQuoteId = b.quotes[0].id),
    ],
    [
      'Purchase line 1 refers to a quote of another material',
      (b) => (b.lines[0].quoteId = b.quotes[0].id),
    ],
    [
      'Purchase line 1 refers to a material of another project',
      (b) => (b.lines[0].materialId = b.materials.at(-1).id),
    ],
    [
      'is one more than the 10',
      (b) => b.images.push(...[...'0123456789'].map((id) => ({ ...b.images[0], id }))),
    ],
  ].map(([reason, edit]) => [reason, () => edited(edit)]),
];

test.each(REFUSED)('refused, with nothing changed: %s', async (reason, content) => {
  const app = await startWithBathroom();
  await app.addPhotos(app.material, 'mine');
  const state = async () => [
    await app.records(),
    app.photoFiles(),
    await app.backups.holdings(),
    await app.device.files.snapshots.list(),
  ];
  const before = await state();
  await expect(app.restore(content())).rejects.toMatchObject({
    name: 'Refusal',
    message: expect.stringContaining(reason),
  });
  expect(await state()).toEqual(before);
});

test('a file is refused unopened without room for its copy and its photos, and the picker’s copy goes', async () => {
  const { backups, device } = await startApp();
  device.files.freeSpace = async () => 1749;
  const file = { size: 1000, open: jest.fn(), discard: jest.fn() };
  await expect(backups.importFile(file, unwatched(), jest.fn())).rejects.toThrow(/free space/);
  expect(file.open).not.toHaveBeenCalled();
  expect(file.discard).toHaveBeenCalled();
});

test('the preview counts both sides, and declining it leaves nothing', async () => {
  const { backups, records, photoFiles } = await startWithBathroom();
  const before = await records();
  const decline = jest.fn(async () => false);
  expect(await backups.importFile(fileOf(FORMAT_1), unwatched(), decline)).toBe(false);
  expect(decline).toHaveBeenCalledWith({
    exportedAt: '2027-01-06T18:30:00.000Z',
    incoming: { projects: 4, materials: 18, batches: 4, images: 2 },
    present: {
      counts: { projects: 1, materials: 1, batches: 0, images: 0 },
      previous: null,
      lastExportAt: null,
      bytesKeptAside: null,
    },
    seal: 'none',
  });
  expect([await records(), photoFiles()]).toEqual([before, []]);
});

test('Cancel stops the reading, and the photos read so far go', async () => {
  const { backups, library, photoFiles } = await startApp();
  const controller = new AbortController();
  const { store } = library;
  library.store = (data) => store(data).finally(() => controller.abort());
  await expect(
    backups.importFile(
      fileOf(FORMAT_1),
      { signal: controller.signal, onProgress: () => {} },
      jest.fn(),
    ),
  ).rejects.toThrow(Cancelled);
  expect(photoFiles()).toEqual([]);
});
