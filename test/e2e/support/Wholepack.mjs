import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { expect } from '@playwright/test';

const isOnSlidingSheet = (element) =>
  element.closest('[role=dialog]')?.getBoundingClientRect().bottom > innerHeight + 1;

/** The app as a user handles it: by what the screen says. */
export class Wholepack {
  #lastTap = {};

  constructor(page) {
    this.page = page;
    this.sheet = page.getByRole('dialog');
    this.quoteCards = page.getByTestId('quote-card');
    this.lines = page.getByTestId('purchase-line');
  }

  role = (role, name, within = this.page) => within.getByRole(role, { name, exact: true });
  button = (name, within) => this.role('button', name, within);
  field = (name, within) => this.role('textbox', name, within);
  text = (text) => this.page.getByText(text).filter({ visible: true });

  /** The figure under a label such as Planned total. */
  figure = (label) => this.text(new RegExp(`^${label}$`)).locator('+ *');

  async launch(query = '') {
    await this.page.goto(`/${query}`);
    await this.button('Continue').tap();
    await this.role('heading', 'Projects').waitFor();
  }

  /** A locator as it is, or the button of this name that no sheet covers. */
  #control = (target) =>
    target.tap ? target : this.button(target).and(this.page.locator(':not([inert] *)')).first();

  /** A touch near the last one waits, as it would otherwise be the second of a double tap. */
  async #aimAt(control, down = 0.5) {
    let box;
    // A control of the same name on the screen before may go just as it is found.
    await expect(async () => {
      expect(await control.evaluate(isOnSlidingSheet)).toBe(false);
      await control.scrollIntoViewIfNeeded();
      expect((box = await control.boundingBox())).not.toBeNull();
    }).toPass({ intervals: [30], timeout: 45_000 });
    const point = { x: box.x + box.width / 2, y: box.y + box.height * down };
    const { x, y, time } = this.#lastTap;
    if (Math.hypot(point.x - x, point.y - y) < 80) await setTimeout(time + 320 - Date.now());
    return point;
  }

  /** Taps each in turn. After Save it waits until the form has closed. */
  async tap(...targets) {
    for (const target of targets) {
      const control = this.#control(target);
      const point = await this.#aimAt(control);
      const save = target === 'Save' ? await control.elementHandle() : null;
      await control.tap();
      this.#lastTap = { ...point, time: Date.now() };
      await save?.waitForElementState('hidden');
    }
  }

  /** Two real touches on one spot, this far down the target, 175 ms apart by their own clock. */
  async doubleTap(target, down) {
    const point = await this.#aimAt(this.#control(target), down);
    const devtools = await this.page.context().newCDPSession(this.page);
    const start = Date.now();
    for (const [index, after] of [0, 40, 175, 215].entries()) {
      await setTimeout(start + after - Date.now());
      await devtools.send('Input.dispatchTouchEvent', {
        type: index % 2 ? 'touchEnd' : 'touchStart',
        touchPoints: index % 2 ? [] : [point],
        timestamp: (start + after) / 1000,
      });
    }
    // Time for a second press to show.
    await setTimeout(500);
  }

  async fill(fields, within) {
    for (const [name, text] of Object.entries(fields)) {
      await this.field(name, within).fill(String(text));
    }
  }

  async save(fields = {}) {
    await this.fill(fields);
    await this.tap('Save');
  }

  async choose(button, files) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(files);
  }

  importBackup(backup) {
    const buffer = Buffer.from(JSON.stringify(backup));
    return this.choose(/^Import backup/, {
      name: 'backup.json',
      mimeType: 'application/json',
      buffer,
    });
  }

  async download(button) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return {
      name: download.suggestedFilename(),
      mimeType: 'application/json',
      buffer: await readFile(await download.path()),
    };
  }
}
