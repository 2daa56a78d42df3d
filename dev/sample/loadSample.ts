import { localDay } from '../../src/domain/dates';
import { freezeJob } from '../../src/domain/freeze';
import { blankJob } from '../../src/domain/newJob';
import type { Profile } from '../../src/domain/records/profile';
import type { Region } from '../../src/domain/region';
import { encodeStrokes } from '../../src/domain/signature';
import { thresholdRules } from '../../src/i18n/thresholdRules';
import type { Book } from '../../src/storage/book';
import { replaceBook, type Stage } from '../../src/storage/replaceBook';
import type { Records } from '../../src/storage/schema';
import { regionFacts } from './facts';
import { sampleOwner } from './people';
import { sampleSignature, type SamplePictures } from './pictures';
import { seeded } from './random';
import { sampleWork, wornOn } from './work';

export interface SampleSize {
  region: Region;
  seed: number;
  jobs: number;
}

interface SampleOptions extends SampleSize, SamplePictures {
  /** Gives every job this many photo files and a signature file of its own. Otherwise jobs share a few. */
  ownPhotos?: number;
}

const dayMs = 24 * 60 * 60 * 1000;
const jobsADay = 8;
/** One customer is a fleet, with every 15th of the latest 3,000 jobs. */
const isFleetJob = (age: number): boolean => age < 3000 && age % 15 === 4;

async function fill(
  stage: Stage,
  book: Book,
  { region, seed, jobs, photos, logo, ownPhotos }: SampleOptions,
): Promise<number> {
  const random = seeded(seed);
  const now = book.now().getTime();
  const momentOf = (age: number): Date => new Date(now - (age * dayMs) / jobsADay);

  const unlisted: string[] = [];
  async function addFile(bytes: Uint8Array, extension: string): Promise<string> {
    const name = `${random.id()}.${extension}`;
    await book.files.write(stage.mediaPath(name), bytes);
    unlisted.push(name);
    return name;
  }
  const addSignature = (): Promise<string> =>
    addFile(encodeStrokes(sampleSignature(random)), 'json');
  const sharedPhotos = await Promise.all(
    (ownPhotos ? [] : photos).map((photo) => addFile(photo, 'jpg')),
  );
  const sharedSignature = await addSignature();

  const profile: Profile = {
    ...regionFacts[region].profile,
    logoPath: await addFile(logo, 'jpg'),
    signaturePath: await addSignature(),
    paymentsSince: momentOf(jobs).toISOString(),
  };
  const opened = momentOf(jobs).toISOString();
  const fleet = sampleOwner(random, region, opened, Math.min(30, Math.ceil(jobs / 80)));
  const others = Array.from({ length: Math.max(1, Math.round((jobs * 2) / 3) - 1) }, () =>
    sampleOwner(random, region, opened),
  );
  await stage.addRecords('profile', [profile]);
  await stage.addRecords(
    'customer',
    [fleet, ...others].map(({ customer }) => customer),
  );
  await stage.addRecords(
    'vehicle',
    [fleet, ...others].flatMap(({ vehicles }) => vehicles),
  );

  const batch: { [T in 'job' | 'corner' | 'photo' | 'payment']: Records[T][] } = {
    job: [],
    corner: [],
    photo: [],
    payment: [],
  };
  const fleetTreads = new Map<string, number>();
  let sheetNumber = 0;
  for (let age = jobs - 1; age >= 0; age -= 1) {
    const at = momentOf(age);
    const { customer, vehicles } = isFleetJob(age) ? fleet : random.pick(others);
    const vehicle = random.pick(vehicles);
    if (isFleetJob(age)) fleetTreads.set(vehicle.id, wornOn(random, fleetTreads.get(vehicle.id)));
    const { job, corners } = sampleWork(
      random,
      blankJob(random.id(), vehicle, profile, at),
      fleetTreads.get(vehicle.id),
    );
    batch.corner.push(...corners);

    const photoCount = ownPhotos ?? 4;
    for (let index = 0; index < photoCount; index += 1) {
      const path = ownPhotos
        ? await addFile(random.pick(photos), 'jpg')
        : random.pick(sharedPhotos);
      batch.photo.push({
        id: random.id(),
        jobId: job.id,
        stage: index < photoCount / 2 ? 'arrival' : 'completion',
        path,
        takenAt: at.toISOString(),
      });
    }

    if (age === 0) batch.job.push(job);
    else {
      const signaturePath = ownPhotos ? await addSignature() : sharedSignature;
      const signing = {
        now: at,
        sheetNumber: ++sheetNumber,
        signaturePath,
        business: profile,
        rules: thresholdRules,
        corrected: null,
      };
      batch.job.push(freezeJob({ job, customer, vehicle }, signing));
      const isOwed = age < 40 && isFleetJob(age);
      if (!isOwed)
        batch.payment.push({
          id: random.id(),
          jobId: job.id,
          amount: job.price,
          paidOn: localDay(at),
          method: random.pick(['card', 'card', 'cash', 'transfer']),
        });
    }

    if (age % 500 > 0) continue;
    for (const table of ['job', 'corner', 'photo', 'payment'] as const)
      await stage.addRecords(table, batch[table].splice(0));
    await stage.addMediaNames(unlisted.splice(0));
  }
  return sheetNumber;
}

/** Replaces the book with made-up work, eight jobs a day up to now, by the same way in as a restore. */
export async function loadSample(book: Book, options: SampleOptions): Promise<void> {
  await replaceBook(book, {
    fill: (stage) => fill(stage, book, options),
    confirm: async () => true,
  });
}
