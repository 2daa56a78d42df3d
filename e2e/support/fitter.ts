import { readPdf } from '../../test/pdf/readPdf';
import { Phone, type SharedFile } from './phone';

interface QuickJob {
  name?: string;
  plate?: string;
  price?: string;
}

/** The steps of a fitter's day. */
export class Fitter extends Phone {
  /** With a state, in the US; without, in the UK. */
  async firstRun(state?: string, business: string = 'Kerbside Tyres'): Promise<void> {
    await this.choose(state ? 'United States' : 'United Kingdom');
    if (state) {
      await this.tap('Working state');
      await this.choose(state);
    }
    await this.type({ 'Business name': business });
    await this.tap('Get started');
    await this.control('button', 'New job').waitFor();
  }

  /** Backs out of whatever is open, and goes to one of the drawer's sections. */
  async goTo(section: string): Promise<void> {
    const [menu, back] = [this.control('button', 'Open menu'), this.control('button', 'Back')];
    while ((await menu.or(back).getAttribute('aria-label')) === 'Back') await back.click();
    if (!(await this.control('heading', section).first().isVisible())) {
      await menu.click();
      await this.page.getByRole('navigation').getByRole('button', { name: section }).click();
      await this.page.waitForFunction(
        () => Number(document.querySelector('nav')?.getBoundingClientRect().right) < 1,
      );
    }
    await this.page.locator('[aria-busy=true]').first().waitFor({ state: 'detached' });
  }

  async newJob(
    name: string = 'Seán O’Brien',
    plate: string = 'AB12 CDE',
    more: Record<string, string> = {},
  ): Promise<void> {
    await this.goTo('Jobs');
    await this.tap('New job');
    await this.tap('New customer');
    await this.type({ Name: name, ...more });
    await this.field('Registration').or(this.field('License plate')).fill(plate);
    await this.tap('Start job');
    await this.inEditor();
  }

  async jobForKnown(plate: string): Promise<void> {
    await this.goTo('Jobs');
    await this.tap('New job');
    await this.type({ Search: plate });
    await this.tap(`Start job, ${plate}`);
    await this.inEditor();
  }

  inEditor(): Promise<void> {
    return this.control('button', 'Finish').waitFor();
  }

  async wheel(label: string, action: string, fields: Record<string, string> = {}): Promise<void> {
    await this.tap(label);
    await this.choose(action);
    await this.type(fields);
    await this.tap('Save');
    await this.inEditor();
  }

  sign(): Promise<void> {
    return this.draw([
      [30, 110],
      [80, 40],
      [110, 120],
      [170, 60],
      [230, 100],
    ]);
  }

  async finish(): Promise<void> {
    await this.tap('Finish');
    await this.sign();
    await this.tap('Sign and finish');
    await this.control('button', 'Share').waitFor();
  }

  /** One inspected wheel, signed. */
  async quickJob({ name, plate, price = '80' }: QuickJob = {}): Promise<void> {
    await this.newJob(name, plate);
    await this.wheel(
      (await this.control('button', 'NSF').isVisible()) ? 'NSF' : 'LF',
      'Inspected',
      { Tread: '4' },
    );
    await this.type({ Price: price });
    await this.finish();
  }

  /** The text of the open sheet's real PDF. */
  async sheetText(): Promise<string> {
    return readPdf((await this.shared('Share')).bytes).text;
  }

  async backUp(): Promise<SharedFile> {
    await this.goTo('Backup');
    return this.shared('Create backup');
  }

  /** Everything that is stored, as a backup shows it. */
  async records(): Promise<Record<string, unknown>> {
    return JSON.parse(Buffer.from((await this.backUp()).bytes).toString());
  }

  async deleteAllData(): Promise<void> {
    await this.goTo('Backup');
    await this.tap('Delete all data');
    await this.dialog.getByRole('button', { name: 'Delete all data' }).click();
    await this.control('button', 'Get started').waitFor();
  }

  async restore(file: SharedFile): Promise<void> {
    await this.pick('Restore', file);
    await this.tap('Replace all data');
    await this.control('heading', 'Backup restored').waitFor();
    await this.tap('OK');
  }
}
