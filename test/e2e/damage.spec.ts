import { damageDatabase } from './support/damage';
import { expect, test } from './support/test';

const photosSetAside = (page) =>
  page.evaluate(async () =>
    Array.fromAsync(
      (await (await navigator.storage.getDirectory()).getDirectoryHandle('photos')).keys(),
    ),
  );

async function launchDamaged(app, pageNumber?) {
  await app.launch('?sample');
  await damageDatabase(app.page, pageNumber);
  await app.page.goto('/');
  await app.tap('Continue', /^Try again/);
  await expect(app.role('heading', 'Your data is damaged')).toBeVisible();
}

for (const pageNumber of [1, 2, 8]) {
  test(`with page ${pageNumber} of the database zeroed, a backup is the way out`, async ({
    app,
  }) => {
    await launchDamaged(app, pageNumber);
    for (const answer of ['Cancel', 'Replace local data']) {
      await app.choose(/^Restore a backup/, 'test/fixtures/format-2.backup.json');
      await expect(app.sheet).toContainText('This backup is intact');
      await app.tap(answer);
    }
    await expect(app.button(/^Bathroom refit/)).toContainText('€882.80');
    await app.launch();
    await app.tap(/^Bathroom refit/, /^Floor tiles/);
    await expect(app.page.getByAltText('Photo 1')).toBeVisible();
  });
}

test('an emptied database is no new install, and its photos stay until the user deletes them', async ({
  app,
  page,
}) => {
  await launchDamaged(app);
  await app.tap(/^Start afresh/, 'Start afresh');
  await expect(app.text('No projects yet')).toBeVisible();
  await app.tap('Backup', /^Delete damaged data \d+\skB/);
  expect(await photosSetAside(page)).toHaveLength(2);
  await app.tap('Delete');
  await expect(app.button(/^Delete damaged data/)).toHaveCount(0);
  expect(await photosSetAside(page)).toEqual([]);
});
