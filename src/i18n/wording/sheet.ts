import type { Vocabulary } from '../vocabulary';

export const notice =
  'A job sheet is a commercial record of work done. It is not an inspection, a certificate of roadworthiness or advice on the law. The tread figure that governs is the one where the fitter works.';

export const sheet = (v: Vocabulary) => ({
  title: `${v.Tire} service job sheet`,
  number: 'Sheet {{number}}',
  replaces: 'This sheet replaces sheet {{number}}. The job was first signed on {{date}}.',
  customer: 'Customer',
  vehicle: 'Vehicle',
  removed: 'Removed',
  removedTread: '{{reading}} tread',
  treadNotMeasured: 'Tread not measured',
  notMeasured: 'Not measured',
  fitted: 'Fitted',
  replacement: `Replacement ${v.tire}`,
  fittedDot: `DOT, fitted ${v.tire}`,
  ownDot: `DOT, this ${v.tire}`,
  movedFrom: 'Moved from',
  seeNotes: 'See under Notes.',
  threshold: 'Tread figure used',
  customerSignature: 'Customer’s signature',
  signedBy: 'Signed by',
  onBehalfOf: 'for',
  businessSignature: 'Signed for the business',
  lostPicture: 'This picture is no longer on the fitter’s device.',
  page: 'Page {{page}} of {{pages}}',
});
