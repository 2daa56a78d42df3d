export const common = {
  ok: 'OK',
  cancel: 'Cancel',
  close: 'Close',
  back: 'Back',
  save: 'Save',
  done: 'Done',
  remove: 'Remove',
  discard: 'Discard',
  search: 'Search',
  clearText: 'Clear text',
  openMenu: 'Open menu',
  closeMenu: 'Close menu',
  loading: 'Loading',
  tryAgain: 'Try again',
  showMore: 'Show more ({{hidden}})',
  notSet: 'Not set',
  failed: 'That did not work',
  notSaved: 'Not saved',
  notLoaded: 'This could not be loaded',
  unexpected: 'Something went wrong on this device. Check that it has free space, then try again.',
  leaveTitle: 'Leave without saving?',
  leaveMessage: 'What you typed here will be lost.',
  oldSheetsStay: 'Sheets that are already signed stay as they are.',
};

export const sections = {
  Jobs: 'Jobs',
  Customers: 'Customers',
  Takings: 'Takings',
  Settings: 'Settings',
  Backup: 'Backup',
};

export const firstRun = {
  promise:
    'Tap a wheel, record the work, hand over a signed sheet. No account, and no signal needed.',
  nameHint: 'Printed at the foot of every sheet.',
  restoreHint: 'New phone? Bring everything over from a backup file.',
  start: 'Get started',
};

export const unopened = {
  title: 'Your records could not be opened',
  kept: 'Nothing has been deleted. The database and its photos are still on this device, as they were.',
  restoreHint: 'Carry on from a backup file. The records that would not open are kept.',
};

export const crash = {
  title: 'This screen ran into a problem',
  kept: 'Everything that was saved is still here.',
  recover: 'Back to Jobs',
};
