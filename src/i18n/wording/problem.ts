import type { Problem } from '../../domain/refusal';
import type { Vocabulary } from '../vocabulary';

export const problem = (v: Vocabulary): Record<Problem['code'], string> => ({
  required: 'Fill this in.',
  tooLong: 'Too long: the limit is {{max}} characters.',
  hiddenCharacters: 'This holds a line break or another hidden character. Type it again.',
  notANumber: 'Enter a number, in digits.',
  twoDecimalMarks: 'This has more than one decimal mark.',
  unclearSeparator: 'A comma, point or space is in an odd place, so the number is unclear.',
  negative: 'This cannot be less than zero.',
  tooManyDecimals: 'Use at most {{max}} decimal places.',
  notWhole: 'Enter a whole number.',
  not32nds: 'Write a fraction in 32nds, such as 3/32.',
  outOfRange: 'Enter a value from {{min}} to {{max}}.',
  aboveZero: 'Enter more than zero.',
  otherCurrency: 'This job is priced in {{symbol}}. Remove the other currency sign.',
  priceTooHigh: 'The most a job can come to is {{max}}.',
  notAnEmail: 'An email address looks like name@example.com.',
  notAPhone: 'A phone number needs digits.',
  notARegistration: `A ${v.plate} needs at least one letter or digit.`,
  unknownUnit: 'That unit is not known here. Type the number alone, and choose its unit beside it.',
  sourceTaken: `Another wheel already has the ${v.tire} from that corner.`,
  chooseAction: 'Choose what was done at this wheel.',
  chooseState: 'Choose the state you work in.',

  excludedVehicle: 'Motorcycles and vehicles over 3,500 kg are not covered.',
  noCorners: 'Record at least one wheel before you finish.',
  unsavedCorner: 'This wheel has changes that are not saved. Save or discard them, then finish.',
  torqueNeeded: 'Enter the torque you used. A wheel that came off needs one before you finish.',
  noSignature: 'Sign on the pad first. A dot is not enough.',
  tooManyPhotos: 'A job holds at most {{max}} photos. Remove one to add another.',
  draftTooLarge: 'This job holds over a million characters of text. Shorten what was pasted.',
  alreadyCorrected: 'This sheet already has a correction. Open that one instead.',
  vehicleExists: `This customer already has a vehicle with that ${v.plate}.`,
  recordGone: 'This record has been deleted or replaced.',
  notAnImage: 'That file is not a picture. Choose a JPEG or PNG.',
  heicImage: 'That is a HEIC picture, which could not be converted. Choose a JPEG or PNG.',
  damagedImage: 'That picture is damaged or incomplete. Choose another.',
  imageTooLarge: 'That file could not be scaled down, and is over the limit of {{max}} MB.',

  unreadableDatabase:
    'Photos or signatures are here, but the database that goes with them is empty or gone.',
  newerDatabase:
    'These records were saved by a newer version of the app. Update the app to open them.',
  noSpace:
    'This needs {{needed}} MB of free space, and the device has {{free}} MB. Free some space and try again.',
  backupEmpty: 'That file is empty. If it came from a drive or an email, download it again.',
  notABackup:
    'That file is not a backup from this app. A backup is a UTF-8 JSON file, named job-sheet-backup when it was made.',
  backupCutShort:
    'That backup is cut short: it ends before its data does. Copy or download it again.',
  backupBadJson: 'That backup is damaged: it is not valid JSON near byte {{offset}}.',
  backupVersion:
    'That backup has formatVersion {{value}}, which this version does not know. Update the app and try again.',
  backupIncomplete: 'That backup is incomplete: it has no “{{what}}”.',
  backupMissingMedia: 'That backup is missing a media file that a {{what}} refers to: {{value}}.',
  backupDamagedMedia:
    'A media file in that backup is damaged: {{value}} does not match its size or hash.',
  backupBrokenReference:
    'That backup has a broken reference: {{what}} {{value}} leads to no matching record.',
  backupDuplicate: 'That backup holds a duplicate {{what}}: {{value}}.',
  backupBadValue: 'A value in the backup is missing or out of range: {{what}}.',
  backupUnsafePath: 'The backup names an unsafe file path at {{what}}.',
  backupRecordTooLarge: 'A record in the backup is over the limit of {{max}} MiB: {{what}}.',
});
