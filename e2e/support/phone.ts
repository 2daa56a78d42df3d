import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import type { StandIns } from '../../dev/standIns/settings';

type Role = Parameters<Page['getByRole']>[0];

export interface SharedFile {
  name: string;
  bytes: Uint8Array;
}

const escaped = (text: string): string => text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');

/** The browser as a phone in the hand: what can be seen, tapped and typed. */
export class Phone {
  /** Each tap, and each field entered. */
  taps = 0;

  constructor(
    public page: Page,
    readonly url: string,
  ) {}

  async launch(): Promise<void> {
    await this.page.goto(this.url);
    await this.page.locator('#phone').getByRole('heading').first().waitFor();
  }

  /** Ends the app without warning, and opens it again. */
  async relaunch(): Promise<void> {
    const context = this.page.context();
    const next = await context.newPage();
    await this.page.close();
    this.page = next;
    await this.launch();
  }

  /** The control whose accessible name starts with these words. */
  control(role: Role, name: string): Locator {
    return this.page.getByRole(role, { name: new RegExp(`^${escaped(name)}(?![A-Za-z])`) });
  }

  field(name: string): Locator {
    return this.control('textbox', name);
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  get dialog(): Locator {
    return this.page.getByRole('alertdialog');
  }

  async tap(name: string, role: Role = 'button'): Promise<void> {
    this.taps += 1;
    await this.control(role, name).first().click();
  }

  choose(name: string): Promise<void> {
    return this.tap(name, 'radio');
  }

  async type(fields: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(fields)) {
      this.taps += 1;
      await this.field(name).fill(text);
    }
  }

  /** Taps a button that opens a picker, and picks these files. */
  async pick(button: string, ...files: SharedFile[]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(
      files.map(({ name, bytes }) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
      })),
    );
  }

  /** Taps a button that opens the share sheet, and gives what was shared. */
  async shared(button: string): Promise<SharedFile> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** Draws strokes on the signature pad, in points from its top left corner. */
  async draw(...strokes: [number, number][][]): Promise<void> {
    const pad = await this.control('img', 'Signature pad').boundingBox();
    if (!pad) throw new Error('There is no signature pad on screen');
    const { mouse } = this.page;
    for (const stroke of strokes) {
      for (const [index, [x, y]] of stroke.entries()) {
        await mouse.move(pad.x + x, pad.y + y, { steps: index > 0 && stroke.length < 9 ? 3 : 1 });
        if (index === 0) await mouse.down();
      }
      await mouse.up();
    }
  }

  /** Sets the panel's stand-ins. A new backend takes effect at the next launch. */
  async standIn(settings: Partial<StandIns>): Promise<void> {
    await this.withPanel(async (panel) => {
      for (const [name, value] of Object.entries(settings)) {
        const control = panel.locator(`[name=${name}]`);
        await (name === 'backendUrl' ? control.fill(value) : control.selectOption(value));
      }
    });
  }

  async loadSample(region: string, jobs: number, seed: number = 1): Promise<void> {
    await this.withPanel(async (panel) => {
      await panel.getByLabel('Sample jobs').fill(String(jobs));
      await panel.getByLabel('Sample seed').fill(String(seed));
      await Promise.all([
        this.page.waitForEvent('load', { timeout: 600_000 }),
        panel.getByText(`Load ${region} sample`).click(),
      ]);
    });
    await this.control('button', 'New job').waitFor();
  }

  /** The panel shows only in a wide window. */
  private async withPanel(use: (panel: Locator) => Promise<void>): Promise<void> {
    const size = this.page.viewportSize();
    await this.page.setViewportSize({ width: 1100, height: 880 });
    await use(this.page.locator('#panel'));
    if (size) await this.page.setViewportSize(size);
  }
}
