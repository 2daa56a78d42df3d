import { fromBase64 } from '@exodus/bytes/base64.js';
import { regionFacts } from '../../../dev/sample/facts';
import { sampleOwner } from '../../../dev/sample/people';
import { sampleSignature } from '../../../dev/sample/pictures';
import { seeded } from '../../../dev/sample/random';
import { sampleWork } from '../../../dev/sample/work';
import { freezeJob } from '../../../src/domain/freeze';
import { blankJob } from '../../../src/domain/newJob';
import type { FinishedJob, JobDetail } from '../../../src/domain/records/job';
import type { Profile } from '../../../src/domain/records/profile';
import { encodeStrokes } from '../../../src/domain/signature';
import { thresholdRules } from '../../../src/i18n/thresholdRules';
import { prepareImage } from '../../../src/images/prepareImage';

export const customerName = 'Zoë Łukasz Олена';

/** 16 pixels square: the left half blue, the right half transparent. */
const png =
  'iVBORw0KGgoAAAANSUhEUgAAABAAAAAQCAYAAAAf8/9hAAAABHNCSVQICAgIfAhkiAAAAAFzUkdCAK7OHOkAAAAiSURBVDiNY2Rg+P+fAS9gZMQny4RfM2EwasCoAaMGDBYDAF5IAiDm4XR7AAAAAElFTkSuQmCC';

export interface OneJob extends JobDetail<FinishedJob> {
  profile: Profile;
  media: Map<string, Uint8Array>;
}

/** Four tires replaced and signed for, made by the app's own rules. */
export function oneJob(): OneJob {
  const random = seeded(1);
  const now = new Date('2026-07-01T12:00:00Z');
  const profile = {
    ...regionFacts.UK.profile,
    logoPath: 'logo.jpg',
    signaturePath: null,
    paymentsSince: null,
  };
  const owner = sampleOwner(random, 'UK', now.toISOString());
  const [customer, vehicle] = [
    { ...owner.customer, name: customerName },
    random.pick(owner.vehicles),
  ];
  const { job, corners } = sampleWork(random, blankJob(random.id(), vehicle, profile, now), 1.2);
  const signing = {
    now,
    sheetNumber: 7,
    signaturePath: 'signature.json',
    business: profile,
    rules: thresholdRules,
    corrected: null,
  };
  const logo = prepareImage(fromBase64(png), 'artwork');
  return {
    ...{ profile, customer, vehicle, corners },
    job: freezeJob({ job, customer, vehicle }, signing),
    photos: [
      {
        id: random.id(),
        jobId: job.id,
        stage: 'arrival',
        path: 'photo.jpg',
        takenAt: job.createdAt,
      },
    ],
    media: new Map([
      ['logo.jpg', logo],
      ['photo.jpg', prepareImage(logo, 'photo')],
      ['signature.json', encodeStrokes(sampleSignature(random))],
    ]),
  };
}
