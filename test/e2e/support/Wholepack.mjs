import { readFile } from 'node:fs/promises';

/** The app as a user handles it: by what the screen says. */
export class Wholepack {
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

  /** Taps each in turn: a locator, or the name of a button that no sheet covers. */
  async tap(...targets) {
    for (const target of targets) {
      const uncovered = this.page.locator(':not([inert] *)');
      await (target.tap ? target : this.button(target).and(uncovered).first()).tap();
    }
  }

  async fill(fields, within) {
    for (const [name, text] of Object.entries(fields)) {
      await this.field(name, within).fill(String(text));
    }
  }

  /** Fills the form in, saves it, and waits until it has closed. */
  async save(fields = {}) {
    await this.fill(fields);
    const button = await this.button('Save').elementHandle();
    await this.tap('Save');
    await button.waitForElementState('hidden');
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
