import { AxeBuilder } from '@axe-core/playwright';
import { extremeHousehold, tourWith } from '../support/tour';
import { damageDatabase } from './support/damage';
import { expect, test } from './support/test';

const SWITCHES = '/?page=failed&camera=denied';

async function take(app, step) {
  const { role, name, fill, focus, file, see, restart } = step;
  if (fill) return app.fill(fill);
  if (focus) return app.field(focus).focus();
  if (file) return app.importBackup(file);
  if (see) return app.page.getByText(see, { exact: true }).filter({ visible: true }).waitFor();
  if (restart === 'damaged') await damageDatabase(app.page);
  if (restart) return app.page.goto(SWITCHES);
  return app.tap(role ? app.role(role, name) : step);
}

/** Text that leaves its box or the window, numbers that are clipped or broken, and controls too small for a thumb. */
const layoutFaults = (page) =>
  page.evaluate(() => {
    const visible = (selector) =>
      [...document.querySelectorAll(selector)].filter((element) =>
        element.checkVisibility({ opacityProperty: true }),
      );
    const scrollsSideways = (element) =>
      !!element &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const cutOff = visible('div[dir="auto"]:not([aria-hidden]), h1').filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const parent = element.parentElement.getBoundingClientRect();
      const spills =
        element.scrollWidth > element.clientWidth + 1 ||
        right > parent.right + 1 ||
        left < parent.left - 1;
      return spills || (!scrollsSideways(element) && (left < 0 || right > innerWidth));
    });
    const small = visible('button, input, [role="radio"], [role="tab"]').filter(
      (element) => Math.min(element.offsetWidth, element.offsetHeight) < 44,
    );
    const clipped = visible('[inputmode]').filter(
      (field) =>
        field.scrollWidth > field.clientWidth + 1 || field.scrollHeight > field.clientHeight + 2,
    );
    const broken = visible('div[dir="auto"], h1, span')
      .concat(visible('[inputmode]').flatMap((field) => field.previousElementSibling ?? []))
      .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
      .flatMap((node) =>
        [...node.data.matchAll(/([A-Z]{3}\u00a0)?\d[\d.,]*\d(\u00a0\w+)?/g)].filter(
          ({ 0: number, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + number.length);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
          },
        ),
      );
    return [
      ...clipped.map((field) => `clipped: ${field.ariaLabel}`),
      ...broken.map(([number]) => `broken: ${number}`),
      ...cutOff.map((element) => `cut off: ${element.textContent}`),
      ...small.map((element) => `small: ${element.ariaLabel}`),
    ];
  });

const LOOKS = [
  { name: 'light', width: 390 },
  { name: 'dark', width: 390, colorScheme: 'dark' },
  { name: 'desktop', width: 1280 },
  { name: 'small', width: 320 },
  { name: 'longest', width: 320, backup: extremeHousehold() },
  { name: 'large text', width: 320, textSize: 200 },
];

for (const { name, width, colorScheme = 'light', textSize = 100, backup } of LOOKS) {
  test(`every screen is whole and accessible: ${name}`, async ({ app, page }) => {
    test.slow();
    let count = 0;
    async function inspect(screen) {
      // Sheets and toasts have slid in by then.
      await page.waitForTimeout(300);
      await page.screenshot({
        path: `reports/screens/${name}/${String(++count).padStart(2, '0')} ${screen}.png`,
      });
      expect.soft(await layoutFaults(page), screen).toEqual([]);
      if (width !== 390) return;
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .analyze();
      expect
        .soft(
          violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
          screen,
        )
        .toEqual([]);
    }

    await page.setViewportSize({ width, height: width === 320 ? 640 : 844 });
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await (
      await page.context().newCDPSession(page)
    ).send('Page.setFontSizes', { fontSizes: { standard: 0.16 * textSize } });

    for (const hosted of ['welcome', 'privacy']) {
      await page.goto(`/site/${hosted}.html`);
      await inspect(`${hosted} page`);
    }
    await page.goto('/?page=slow');
    await app.button('Continue').waitFor();
    await inspect('welcome loading');
    await page.goto(SWITCHES);
    for (const [screen, steps] of Object.entries(tourWith(backup))) {
      for (const step of steps) await take(app, step);
      await inspect(screen);
      if (screen === 'welcome offline' && textSize === 100) {
        await expect(app.button('Retry')).toBeInViewport({ ratio: 1 });
      }
    }
  });
}
