export type InputProblem =
  | 'required'
  | 'tooLong'
  | 'hiddenCharacters'
  | 'notANumber'
  | 'twoDecimalMarks'
  | 'unclearSeparator'
  | 'negative'
  | 'tooManyDecimals'
  | 'notWhole'
  | 'not32nds'
  | 'outOfRange'
  | 'aboveZero'
  | 'otherCurrency'
  | 'priceTooHigh'
  | 'notAnEmail'
  | 'notAPhone'
  | 'notARegistration'
  | 'unknownUnit'
  | 'sourceTaken'
  | 'chooseAction'
  | 'chooseState';

export type JobProblem =
  | 'excludedVehicle'
  | 'noCorners'
  | 'unsavedCorner'
  | 'torqueNeeded'
  | 'noSignature'
  | 'tooManyPhotos'
  | 'draftTooLarge'
  | 'alreadyCorrected'
  | 'vehicleExists'
  | 'recordGone'
  | 'notAnImage'
  | 'heicImage'
  | 'damagedImage'
  | 'imageTooLarge';

export type BookProblem =
  | 'unreadableDatabase'
  | 'newerDatabase'
  | 'noSpace'
  | 'backupEmpty'
  | 'notABackup'
  | 'backupCutShort'
  | 'backupBadJson'
  | 'backupVersion'
  | 'backupIncomplete'
  | 'backupMissingMedia'
  | 'backupDamagedMedia'
  | 'backupBrokenReference'
  | 'backupDuplicate'
  | 'backupBadValue'
  | 'backupUnsafePath'
  | 'backupRecordTooLarge';

/** Why something was refused. Each code has a sentence in the wording, which `values` fill in. */
export interface Problem {
  code: InputProblem | JobProblem | BookProblem;
  values?: Record<string, string | number>;
}

/** An error that the fitter can be told about in their own words, and that is not a crash. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: Problem['code'], values?: Problem['values']) {
    super(code);
    this.name = 'Refusal';
    this.problem = values ? { code, values } : { code };
  }
}
