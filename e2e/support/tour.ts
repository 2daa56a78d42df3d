import { sampleSignature } from '../../dev/sample/pictures';
import { seeded } from '../../dev/sample/random';
import type { Fitter } from './fitter';

export type Stop = (name: string) => Promise<void>;

const longName =
  'Llanfairpwllgwyngyll and District Agricultural Machinery Cooperative Society Limited';

async function emptyApp(app: Fitter, stop: Stop): Promise<void> {
  await stop('first-run');
  await app.choose('United States');
  await app.tap('Get started');
  await stop('first-run-needs-state');
  await app.tap('Working state');
  await stop('state-picker');
  await app.choose('Ohio');
  await app.type({ 'Business name': longName });
  await app.tap('Get started');
  await app.text('No jobs yet').waitFor();
  await stop('jobs-empty');
  await app.tap('Open menu');
  await stop('drawer');
  await app.tap('Customers');
  await stop('customers-empty');
  await app.goTo('Takings');
  await stop('takings-empty');
}

async function jobWithMistakes(app: Fitter, stop: Stop): Promise<void> {
  await app.goTo('Jobs');
  await app.tap('New job');
  await app.type({ Search: 'hgk 4821' });
  await app.text('No match').waitFor();
  await stop('new-job-unknown-plate');
  await app.tap('New customer');
  await app.type({ Email: 'nobody' });
  await app.choose('Motorcycle');
  await app.tap('Start job');
  await stop('new-customer-errors');
  await app.choose('Car or van');
  await app.type({
    Name: longName,
    Email: '',
    Make: 'Mercedes-Benz',
    Model: 'Sprinter 2500 High Roof Extended',
  });
  await app.tap('Start job');
  await app.inEditor();
  await stop('editor-empty');
  await app.tap('Finish');
  await app.dialog.waitFor();
  await stop('finish-blocked');
  await app.tap('OK');
  await app.tap('LF');
  await stop('corner-empty');
  await app.type({ Tread: '1/16', Torque: '1200' });
  await app.tap('Save');
  await stop('corner-errors');
  await app.tap('Close');
  await app.wheel('RF', 'Pressure only', { Tread: '2.5 mm', Pressure: '35' });
  await app.tap('LR');
  await app.choose('Rotated');
  await app.choose('From RF');
  await app.tap('RF', 'checkbox');
  await stop('corner-rotated');
  await app.tap('Save');
  await stop('overwrite-dialog');
  await app.tap('Cancel');
  await app.tap('RF', 'checkbox');
  await app.tap('Save');
  await app.inEditor();
  await app.standIn({ storage: 'full', camera: 'denied', gallery: 'denied' });
  await app.type({ Price: '1.2.3' });
  await app.control('button', 'Try again').waitFor();
  await stop('editor-errors');
  await app.standIn({ storage: 'normal' });
  await app.tap('Camera');
  await app.dialog.waitFor();
  await stop('camera-denied');
  await app.tap('Choose from gallery');
  await stop('gallery-denied');
  await app.tap('Cancel');
  await app.standIn({ gallery: 'limited' });
  await app.tap('Gallery');
  await app.tap('Photo 2', 'checkbox');
  await stop('library-grid');
  await app.tap('Use chosen photos');
  await app.tap('Arrival photo 1');
  await stop('photo-dialog');
  await app.tap('Close');
  await app.tap('Job options');
  await stop('job-options');
  await app.tap('Edit vehicle');
  await stop('edit-vehicle');
  await app.type({ Make: 'Ram' });
  await app.tap('Back');
  await stop('leave-dialog');
  await app.tap('Discard');
  await app.goTo('Jobs');
  await stop('jobs-long-name');
  await app.goTo('Customers');
  await app.tap('Llanfairpwllgwyngyll');
  await stop('customer-long-name');
  await app.tap('Edit customer');
  await stop('edit-customer');
}

async function wholeJob(app: Fitter, stop: Stop): Promise<void> {
  await stop('jobs');
  await app.tap('New job');
  await app.type({ Search: 'ai' });
  await stop('new-job');
  await app.tap('Aire Valley Couriers');
  await stop('pick-vehicle');
  await app.goTo('Jobs');
  await app.page.getByRole('button', { name: /Draft$/ }).click();
  await app.inEditor();
  await stop('editor');
  await app.tap('NSF');
  await stop('corner');
  await app.tap('All four');
  await app.tap('Same DOT code', 'checkbox');
  await app.type({ 'OSF tread': '1.5', 'NSR tread': '2.2' });
  await stop('corner-other-wheels');
  await app.tap('Save');
  await app.tap('Overwrite');
  await app.tap('Price');
  await stop('breakdown');
  await app.field('Tax rate').scrollIntoViewIfNeeded();
  await stop('breakdown-tax');
  await app.tap('Done');
  await app.field('Order reference').scrollIntoViewIfNeeded();
  await stop('editor-lower');
  await app.tap('Finish');
  await app.tap('Sign and finish');
  await stop('sign-refused');
  await app.draw(...sampleSignature(seeded(3)));
  await stop('sign');
  await app.tap('Sign and finish');
  await app.page.locator('canvas').nth(1).waitFor();
  await stop('sheet-preview');
  await app.tap('Duplicate as new job');
  await stop('duplicate-dialog');
  await app.tap('Cancel');
  await app.tap('Payment');
  await app.type({ Amount: '100' });
  await app.tap('Record payment');
  await app.tap('Payment');
  await stop('payment');
}

async function fullBook(app: Fitter, stop: Stop): Promise<void> {
  await app.goTo('Customers');
  await stop('customers');
  await app.tap('Aire Valley Couriers');
  await stop('customer');
  await app.tap('Delete customer');
  await stop('delete-customer-dialog');
  await app.tap('Cancel');
  await app.page
    .getByRole('button', { name: /^[A-Z]{2}\d\d [A-Z]{3}/ })
    .first()
    .click();
  await stop('vehicle');
  await app.goTo('Takings');
  await app.choose('Last 30 days');
  await stop('takings');
  await app.goTo('Settings');
  await stop('settings');
  await app.tap('Business details');
  await stop('business-details');
  await app.tap('Back');
  await app.tap('Business signature');
  await app.tap('Draw it');
  await stop('business-signature');
  await app.tap('Back');
  await app.tap('Tax');
  await stop('usual-tax');
  await app.tap('Back');
  await app.tap('Track payments', 'switch');
  await app.tap('Stop tracking');
  await app.page.getByRole('switch', { checked: false }).click();
  await stop('payments-dialog');
  await app.tap('My first job');
  await app.tap('Restore purchases');
  await stop('settings-lower');
}

async function backups(app: Fitter, stop: Stop): Promise<void> {
  await stop('jobs-reminder');
  await app.goTo('Backup');
  await stop('backup');
  await app.standIn({ storage: 'slow' });
  await app.tap('Create backup');
  const download = app.page.waitForEvent('download', { timeout: 60_000 });
  await app.text(/[1-9]\d%/).waitFor();
  await stop('backup-progress');
  await app.standIn({ storage: 'normal' });
  await download;
  const backup = await app.backUp();
  await app.pick('Restore', { ...backup, bytes: backup.bytes.subarray(0, 9000) });
  await app.text('cut short').waitFor();
  await stop('restore-refused');
  await app.tap('OK');
  await app.pick('Restore', backup);
  await app.control('button', 'Replace all data').waitFor();
  await stop('restore-dialog');
  await app.tap('Cancel');
  await app.goTo('Jobs');
}

/** Breaks what the app stands on, first for a read, then for drawing, then for opening the book. */
async function failures(app: Fitter, stop: Stop): Promise<void> {
  const breakDatabase =
    'void (Worker.prototype.postMessage = () => { throw new Error("disk I/O error"); })';
  await app.page.evaluate(breakDatabase);
  await app.goTo('Customers');
  await app.type({ Search: 'x' });
  await app.control('button', 'Try again').waitFor();
  await stop('read-failed');
  await app.page.evaluate('void (String.prototype.normalize = undefined)');
  await app.type({ Search: 'Ann' });
  await app.tap('New customer');
  await app.type({ Registration: 'A1' });
  await app.control('button', 'Back to Jobs').waitFor();
  await stop('crashed');
  await app.page.addInitScript(breakDatabase);
  await app.launch();
  await app.text('could not be opened').waitFor();
  await stop('unopened');
}

/** Visits the screens and dialogs, empty, full and failing, from a clean install. */
export async function tour(app: Fitter, look: Stop): Promise<void> {
  const stop: Stop = async (name) => {
    // Long enough for a read to arrive and the drawer to come to rest.
    await app.page.waitForTimeout(name.startsWith('drawer') || name.endsWith('empty') ? 600 : 200);
    await look(name);
  };
  await emptyApp(app, stop);
  await jobWithMistakes(app, stop);
  // With this seed, the sample's one draft is a four-tire job.
  await app.loadSample('UK', 240, 7);
  await backups(app, stop);
  await wholeJob(app, stop);
  await fullBook(app, stop);
  await failures(app, stop);
}
