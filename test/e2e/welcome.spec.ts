import { expect, test } from './support/test';
import { Wholepack } from './support/Wholepack.mjs';

const UNAVAILABLE = 'Welcome page unavailable — connect to the internet';

test('offline at launch, the message and Retry appear, and Continue still works', async ({
  app,
  page,
}) => {
  await page.route('**/site/*.html', (route) => route.abort('internetdisconnected'));
  await page.goto('/');
  await expect(app.text(UNAVAILABLE)).toBeVisible();
  await expect(app.button('Retry')).toBeVisible();
  await app.tap('Continue');
  await expect(app.text('No projects yet — create your first project')).toBeVisible();

  await app.tap('Privacy policy');
  await expect(app.text(UNAVAILABLE)).toBeVisible();
  await page.unrouteAll();
  await app.tap('Retry');
  await expect(page.frameLocator('iframe').getByText('it is not encrypted')).toBeVisible();
});

test('an HTTP error is a failure, and a Retry can succeed', async ({ app, page }) => {
  await page.route('**/welcome.html', (route) => route.fulfill({ status: 404 }), { times: 1 });
  await page.goto('/');
  await app.tap('Retry');
  await expect(page.frameLocator('iframe').getByText('Lowest project cost')).toBeVisible();
  await expect(app.text('Wholepack')).toHaveCount(0);
});

test('a page that never loads shows the mark, then the message after 10 s', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await page.goto('/?page=slow');
  await expect(app.role('heading', 'Wholepack')).toBeVisible();
  await expect(app.button('Retry')).toHaveCount(0);
  await page.clock.fastForward(10_000);
  await expect(app.text(UNAVAILABLE)).toBeVisible();
});

test('a second tab says that the first has the data', async ({ app, context }) => {
  await app.launch();
  const second = new Wholepack(await context.newPage());
  await second.page.goto('/');
  await second.tap('Continue');
  await expect(second.text('open in another tab')).toBeVisible();
});
