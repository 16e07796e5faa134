import { expect, test } from './support/test';

const SMALL = 'test/fixtures/photos/small.png';

/** Ends the app, once the draft's file holds this text, and starts it again. */
async function restart(app, typed) {
  const draft = async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('drafts');
    return folder.getFileHandle('form.json').then(async (file) => (await file.getFile()).text());
  };
  await expect.poll(() => app.page.evaluate(draft).catch(() => '')).toContain(typed);
  await app.launch();
}

test.beforeEach(({ app }) => app.launch('?sample&camera=denied'));

test('a purchase comes back after Settings and a restart, with its lines and its receipt', async ({
  app,
}) => {
  await app.tap(/^Bathroom refit/, 'Record purchase', 'Add Grout × 3', 'Add receipt');
  await app.choose('Choose from library', SMALL);
  await app.fill({ 'Amount paid': '28,20' });
  await app.tap('Add receipt', 'Take photo', 'Open Settings');
  await restart(app, '28,20');

  await expect(app.text('Unsaved: Record purchase')).toBeVisible();
  await app.tap('Resume');
  await expect(app.field('Amount paid')).toHaveValue('28,20');
  await expect(app.lines).toContainText('Grout');
  await expect(app.page.getByAltText('Receipt 1')).toHaveJSProperty('naturalWidth', 300);
  await app.save();
  await expect(app.figure('Actual paid')).toHaveText('€798.10');
  await app.launch();
  await expect(app.button('Resume')).toHaveCount(0);
});

for (const [title, taps, field] of [
  ['New project', ['New project'], 'Name'],
  ['Edit material', [/^Bathroom refit/, /^Tile adhesive/, 'Edit'], 'Notes'],
  ['New quote', [/^Bathroom refit/, /^Tile adhesive/, 'Add quote'], 'Store or brand'],
]) {
  test(`${title} is offered after a restart, until it is discarded`, async ({ app }) => {
    await app.tap(...taps);
    await app.fill({ [field]: 'Half done' });
    await restart(app, 'Half done');
    await app.tap('Resume');
    await expect(app.field(field)).toHaveValue('Half done');
    await app.tap('Close', 'Cancel');
    await app.launch();
    await expect(app.text(`Unsaved: ${title}`)).toBeVisible();
    await app.tap('Discard', app.button('Discard', app.sheet));
    await expect(app.button('Resume')).toHaveCount(0);
  });
}

test('Done and a drag hide the keyboard, and save nothing', async ({ app, page }) => {
  await app.tap(/^Bathroom refit/, 'Record purchase', 'Add everything remaining');
  await app.field('Amount paid').pressSequentially('12\nYard\n', { delay: 30 });
  await expect(app.field('Store')).toHaveValue('Yard');
  await expect(app.field('Store')).not.toBeFocused();
  await app.field('Packs bought').first().press('Enter');
  await expect(page.locator('input:focus')).toHaveCount(0);

  await app.field('Store').focus();
  const devtools = await page.context().newCDPSession(page);
  for (const [type, y] of [
    ['touchStart', 500],
    ['touchMove', 450],
    ['touchMove', 400],
    ['touchEnd'],
  ]) {
    await devtools.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 8, y }] : [] });
    // Slowly, since a fling would swallow the next tap.
    await page.waitForTimeout(200);
  }
  await expect(app.field('Store')).not.toBeFocused();
  await app.tap('Close', 'Discard');
  await expect(app.figure('Actual paid')).toHaveText('€769.90');
});

test('the minus stops at 1, and every line can be removed', async ({ app }) => {
  await app.tap(
    /^Bathroom refit/,
    'Record purchase',
    'Add Tile adhesive × 2',
    'Add Grout × 3',
    'One pack fewer',
  );
  await app.button('One pack fewer').first().tap({ force: true });
  await expect(app.field('Packs bought').first()).toHaveValue('1');
  await expect(app.field('Packs bought').last()).toHaveValue('3');
  await app.tap(app.button('Remove line').last());
  await expect(app.lines).toContainText('Tile adhesive');
});

test('a field’s message follows a change of currency or unit', async ({ app, page }) => {
  const message = page.getByRole('alert');
  async function expectOnlyValidIn(right, wrong) {
    await app.tap(right);
    await expect(message).toHaveCount(0);
    await app.tap(wrong);
    await expect(message).toHaveCount(1);
    await expect(app.button('Save')).toBeDisabled();
    await app.tap(right, 'Save');
  }
  await app.tap('New project', 'EUR');
  await app.fill({ Budget: '£40', Name: 'Shed' });
  await expectOnlyValidIn('GBP', 'EUR');
  await app.tap('Add material');
  await app.fill({ Name: 'Sand', 'Required quantity': '5 kg' });
  await expectOnlyValidIn('kg', 'L');
});
