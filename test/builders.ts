import { blankLine } from '../src/domain/forms/breakdownForm';
import { jobFormOf } from '../src/domain/forms/jobForm';
import { usualUnits } from '../src/domain/readings';
import { normalizeRegistration } from '../src/domain/search';
import { thresholdRules } from '../src/i18n/thresholdRules';
import { writeSheetFile } from '../src/state/sheetFile';
import { createJob } from '../src/storage/createJob';
import { saveCorners } from '../src/storage/drafts';
import { finishJob } from '../src/storage/finishJob';
import { getJobDetail } from '../src/storage/jobs';
import { openBook } from '../src/storage/openBook';
import { addPhoto } from '../src/storage/photos';
import { createProfile } from '../src/storage/profile';
import { saveCustomerAndVehicle } from '../src/storage/vehicles';
import { nodePorts } from './nodePorts';
import { paintJpeg } from './paintJpeg';
import { tempFolder } from './tempFolder';

export const signature = [
  [
    [20, 90],
    [70, 20],
    [110, 100],
    [220, 40],
  ],
];

/** A book in a folder of its own, past first run: in the UK, unless a state is given. */
export async function newBook({ usState = null, root = tempFolder() } = {}) {
  const book = await openBook(nodePorts(root));
  const region = usState ? 'US' : 'UK';
  await createProfile(book.db, {
    name: 'Kerbside Tyres',
    region,
    usState,
    units: usualUnits[region],
  });
  return Object.assign(book, { root });
}

export function setClock(book, instant) {
  book.now = () => new Date(instant);
}

export async function addVehicle(
  book,
  { name = 'Seán O’Brien', plate = 'AB12 CDE', ...more } = {},
) {
  const customer = {
    id: book.newId(),
    name,
    phone: null,
    email: null,
    createdAt: book.now().toISOString(),
  };
  const registration = normalizeRegistration(plate);
  const vehicle = {
    id: book.newId(),
    customerId: customer.id,
    plate,
    registration,
    make: 'Ford',
    model: 'Focus',
    vehicleClass: 'car',
    ...more,
  };
  await saveCustomerAndVehicle(book.db, more.customerId ? null : customer, vehicle);
  return vehicle;
}

export const corner = (fields = {}) => ({
  ...{ position: 'FL', action: 'replaced' },
  ...{ treadValue: '1.5', treadUnit: 'mm', pressureValue: '32', pressureUnit: 'psi' },
  ...{ torqueValue: '120', torqueUnit: 'Nm', dotCode: null, note: null },
  ...{ fittedMake: null, fittedSize: null, rotatedFrom: null },
  ...fields,
});

export const typedLine = (description, unitPrice, more = {}) => ({
  ...blankLine,
  description,
  unitPrice,
  ...more,
});

/** Types into a draft: `form` is raw text, as in the editor. */
export async function fillDraft(book, id, { corners, photos = [], ...form }) {
  const draft = await getJobDetail(book.db, id);
  await saveCorners(book.db, draft.job, {
    position: 'FL',
    corners: (corners ?? draft.corners).map((fields) => ({ ...fields, jobId: id })),
    form: { ...jobFormOf(draft.job), ...form },
  });
  for (const photo of photos) await addPhoto(book, id, 'arrival', photo);
}

export async function addDraft(book, { vehicle, ...content } = {}) {
  const id = book.newId();
  await createJob(book, id, { vehicleId: (vehicle ?? (await addVehicle(book))).id });
  await fillDraft(book, id, { corners: [corner()], ...content });
  return id;
}

export async function sign(book, id) {
  await finishJob(book, id, signature, thresholdRules);
  return id;
}

export const addFinished = async (book, content) => sign(book, await addDraft(book, content));

export async function duplicate(book, duplicateOf, meaning, content) {
  const id = book.newId();
  await createJob(book, id, { duplicateOf, meaning });
  if (content) await fillDraft(book, id, content);
  return id;
}

export const sheetOf = async (book, id) =>
  book.files.read(await writeSheetFile(book, await getJobDetail(book.db, id)));

export const plainJpeg = (colour) =>
  paintJpeg(32, 24, (brush) => {
    brush.fillStyle = colour;
    brush.fillRect(0, 0, 32, 24);
  });

export const refusal = (code, values) => ({ problem: values ? { code, values } : { code } });
