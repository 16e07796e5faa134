import { expect, test } from './support/test';

/** Moves fingers in a straight line, each given as [fromX, toX], along the middle of the screen. */
async function touch(page, ...fingers) {
  const session = await page.context().newCDPSession(page);
  const STEPS = 20;
  for (let step = 0; step <= STEPS; step++) {
    const touchPoints = fingers.map(([from, to], id) => ({
      id,
      x: from + ((to - from) * step) / STEPS,
      y: 420,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Waits until the photo has this left edge and width. */
const expectPlace = (page, label, x, width) =>
  expect
    .poll(() => page.getByAltText(label).filter({ visible: true }).boundingBox())
    .toMatchObject({ x: expect.closeTo(x, 0), width: expect.closeTo(width, 0) });

test('a receipt opens full-screen, pinches up to 5× and pans within its edges', async ({
  app,
  page,
}) => {
  await app.launch('?sample');
  await app.tap(/^Bathroom refit/, 'Purchases · 3', /^Brindlow DIY/, 'Open receipt 1');
  await expectPlace(page, 'Receipt 1', 0, 390);

  for (let pinch = 0; pinch < 2; pinch++) await touch(page, [180, 10], [210, 380]);
  await expect(app.text('5×')).toBeVisible();
  for (let pan = 0; pan < 4; pan++) await touch(page, [20, 370]);
  await expectPlace(page, 'Receipt 1', 0, 5 * 390);

  for (let pinch = 0; pinch < 2; pinch++) await touch(page, [10, 180], [380, 210]);
  await expectPlace(page, 'Receipt 1', 0, 390);
});

test('it opens at the tapped photo, swipes only when not zoomed, and works with a mouse', async ({
  app,
  page,
}) => {
  await app.launch('?sample');
  await app.tap(/^Bathroom refit/, /^Floor tiles/, 'Add photo');
  await app.choose('Choose from library', Array(2).fill('test/fixtures/photos/small.png'));
  await expect(app.text('Photos · 3 of 10')).toBeVisible();
  await app.tap('Open photo 2');
  await expect(app.role('heading', '2 of 3')).toBeVisible();
  await touch(page, [350, 40]);
  await expect(app.role('heading', '3 of 3')).toBeVisible();
  await expectPlace(page, 'Photo 3', 0, 390);

  await page.mouse.dblclick(100, 420);
  await expectPlace(page, 'Photo 3', -150, 2.5 * 390);
  await touch(page, [40, 350]);
  await expectPlace(page, 'Photo 3', 0, 2.5 * 390);
  await page.mouse.dblclick(100, 420);
  await expectPlace(page, 'Photo 3', 0, 390);

  await app.tap('Previous', 'Zoom in');
  await expectPlace(page, 'Photo 2', -195, 2 * 390);
  await app.tap('Delete', 'Delete');
  await expect(app.role('heading', '2 of 2')).toBeVisible();
  await expectPlace(page, 'Photo 2', 0, 390);
});

test('a read-only project has no Delete in the viewer', async ({ app }) => {
  await app.launch('?sample');
  await app.tap(
    /^Bathroom refit/,
    'More for Bathroom refit',
    'Archive',
    /^Floor tiles/,
    'Open photo 1',
  );
  await expect(app.role('heading', '1 of 1')).toBeVisible();
  await expect(app.button('Delete')).toHaveCount(0);
});
