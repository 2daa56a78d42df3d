import type { Vocabulary } from '../vocabulary';

export const settings = {
  onSheets: 'On your sheets',
  regionHint:
    'A job keeps the region and state that it was started in. A change of country clears your usual tax.',
  money: 'Money',
  taxHint: 'Each new price breakdown starts with this tax, and you can change it on the job.',
  theme: 'Theme',
  themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  privacy: 'Privacy',
  analytics: 'Send anonymous statistics',
  analyticsDetail: 'Crash reports and counts of use. Never customers, vehicles or jobs.',
  about: 'What this app is not',
  tool: 'This app is a record-keeping tool, not an inspection service.',
};

export const place = {
  region: 'Where you work',
  UK: 'United Kingdom',
  US: 'United States',
  state: 'Working state',
  stateName: 'State',
  chooseState: 'Choose a state',
  noState: 'No state has that name',
};

export const units = {
  title: 'Units',
  of: { tread: 'Unit for tread', pressure: 'Unit for pressure', torque: 'Unit for torque' },
  name: { mm: 'mm', '32nds': '32nds', psi: 'psi', bar: 'bar', Nm: 'Nm', lbft: 'lb-ft' },
};

export const business = (v: Vocabulary) => ({
  title: 'Business details',
  prints: 'Whatever you fill in prints on new sheets.',
  name: 'Business name',
  address: 'Address',
  taxNumber: v.TaxNumber,
  footer: 'Footer',
  footerHint: 'In your own words: terms, or a reminder to have the wheels re-torqued.',
  logoPath: 'Logo',
  signaturePath: 'Business signature',
  pick: 'Choose a picture',
  draw: 'Draw it',
  signOnce: 'Sign once',
  signOnceHint: 'Your signature prints at the foot of every new sheet.',
  signHere: 'Sign below',
});

export const ads = (v: Vocabulary) => ({
  label: 'Ad',
  spoken: 'Advertisement',
  title: 'Ad-free',
  offer: 'Remove the ads for good, with one payment through your app store.',
  unlocked: 'You have the ad-free app. Thank you.',
  buy: 'Remove ads',
  restore: 'Restore purchases',
  news: {
    purchased: 'Purchase complete.',
    restored: 'Your purchase has been restored.',
    pending: 'Your payment is pending. The ads go as soon as the store confirms it.',
    cancelled: `The purchase was ${v.cancelled}.`,
    failed: 'The store could not complete the purchase. Try again later.',
    notSaved:
      'Your purchase could not be saved on this device. It will be picked up from the store at the next launch.',
    refunded: 'The store no longer lists this purchase, so ads are back.',
    nothingToRestore: 'The store has no ad-free purchase for this account.',
    unreachable: 'The store could not be reached. Try again when you have a signal.',
  },
});
