import type { Vocabulary } from '../vocabulary';

export const jobs = {
  show: 'Jobs to show',
  filter: { all: 'All', draft: 'Drafts', finished: 'Finished', owed: 'Owed' },
  empty: {
    all: 'No jobs yet. Start one.',
    draft: 'No drafts',
    finished: 'No finished jobs',
    owed: 'Nothing is owed',
  },
  emptyHint: {
    all: 'Pick the vehicle, tap each wheel you worked on, and take a signature.',
    draft: 'A job that you start waits here until it is signed.',
    finished: 'A job comes here once the customer has signed.',
    owed: 'A finished job shows here until its payment is recorded.',
  },
  draft: 'Draft',
  finished: 'Finished',
  replaced: 'Replaced',
};

export const newJob = (v: Vocabulary) => ({
  title: 'New job',
  start: 'Start job',
  notStarted: 'Job not started',
  first: 'Who is the job for?',
  firstHint: `Type the ${v.plate} above, or tap New customer.`,
  carriesOver: 'Tap New customer, and what you typed carries over.',
  existingOwner: 'Add to an existing customer',
  whose: 'Whose vehicle is it?',
  whichVehicle: 'Which vehicle?',
});

export const job = {
  tapAWheel: 'Tap a wheel to record the work.',
  notes: 'Notes',
  extras: 'Add odometer or order reference',
  odometer: 'Odometer',
  odometerMiles: 'Odometer, in miles',
  orderReference: 'Order reference',
  isCorrection:
    'This is a correction. Once signed it replaces the earlier sheet, and keeps that sheet’s tread figure ({{place}}).',
  typingNotSaved: 'What you typed is not saved.',
  options: 'Job options',
  otherVehicle: 'Move to another vehicle',
  delete: 'Delete draft',
  deleteTitle: 'Delete this draft?',
  deleteMessage: 'Its readings, notes and photos go with it. This cannot be undone.',
  finish: 'Finish',
  notReady: 'Not ready to sign',
};

export const photos = {
  arrival: 'Photos on arrival',
  completion: 'Photos on completion',
  one: { arrival: 'Arrival photo {{number}}', completion: 'Completion photo {{number}}' },
  numbered: 'Photo {{number}}',
  camera: 'Camera',
  gallery: 'Gallery',
  remove: 'Remove photo',
  lost: 'Lost',
  notAdded: 'A photo was not added',
  notCopied:
    'It could not be copied. A photo kept only in iCloud needs a signal, and any photo needs free space.',
  lostBehindCamera:
    'The app was closed while you were adding a photo, so that photo was lost. Everything else is here.',
  cameraDenied: 'Camera access is off',
  noCamera: 'The camera is not available',
  cameraHelp: 'You can choose a photo from the gallery instead.',
  chooseFromGallery: 'Choose from gallery',
  galleryDenied: 'Photo access is off',
  galleryDeniedHelp:
    'To add pictures, allow this app to use the camera or your photos in the phone’s Settings.',
  openSettings: 'Open Settings',
  limited: 'The app can see only the photos that you have shared with it.',
  widen: 'Share more photos',
  emptyLibrary: 'No photos to choose from',
  chosenOf: '{{chosen}} chosen, up to {{limit}}',
  useChosen: 'Use chosen photos',
};

export const sign = {
  title: 'Check and sign',
  signerName: 'Signer’s name, if not the customer',
  pad: 'Signature pad',
  clear: 'Clear',
  finish: 'Sign and finish',
  notFinished: 'The job was not finished',
  noBusiness: 'This sheet will name no business. You can add your name in Settings first.',
  unprintable: 'The sheet cannot print these characters, and will show a mark for each:',
};

export const finished = {
  preview: 'Sheet preview',
  share: 'Share',
  print: 'Print',
  duplicate: 'Duplicate as new job',
  correct: 'Correct this sheet',
  correctDetail:
    'Copies everything but the signature. Once signed, it replaces this sheet in takings.',
  alreadyCorrected: 'This sheet has a correction already. Opens that one.',
  visit: 'Another visit',
  visitDetail: 'Same vehicle, work and price, with no readings or photos. Both jobs count.',
  replacedBy: 'Replaced by sheet {{number}}',
  notCounted: 'This one no longer counts in takings.',
  beingCorrected: 'A correction is in draft',
  unviewable: 'The preview could not be shown',
  unviewableHint: 'The sheet itself was made. You can still share or print it.',
};
