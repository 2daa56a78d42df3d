import { regionFacts } from '../../dev/sample/facts';
import {
  addFinished,
  addVehicle,
  corner,
  newBook,
  plainJpeg,
  sheetOf,
  signature,
  typedLine,
} from '../../test/builders';
import { readPdf } from '../../test/pdf/readPdf';
import { positions } from '../domain/corners';
import { encodeStrokes } from '../domain/signature';
import { setBusinessMark, updateProfile } from '../storage/profile';

const words = (length, last) =>
  `${'Worn inner edge, '.repeat(length).slice(0, length - last.length - 1)} ${last}`;
const fourCorners = (fields) =>
  positions.map((position) => corner({ position, ...fields(position) }));

async function sheetWith(region, business, { owner, ...job }) {
  const book = await newBook();
  await updateProfile(book.db, { ...regionFacts[region].profile, ...business });
  await setBusinessMark(book, 'logoPath', { bytes: await plainJpeg('blue'), extension: 'jpg' });
  await setBusinessMark(book, 'signaturePath', {
    bytes: encodeStrokes(signature),
    extension: 'json',
  });
  const bytes = await sheetOf(
    book,
    await addFinished(book, { vehicle: await addVehicle(book, owner), ...job }),
  );
  return readPdf(bytes);
}

const overlap = (a, b) =>
  a.x < b.x + b.width - 0.5 &&
  b.x < a.x + a.width - 0.5 &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

function expectTidy({ pages }) {
  for (const { runs, width, height } of pages) {
    expect(
      runs.filter(
        (run) =>
          run.x < 35 ||
          run.x + run.width > width - 35 ||
          run.y < 18 ||
          run.y + run.height > height - 18,
      ),
    ).toEqual([]);
    expect(runs.filter((a) => runs.some((b) => a !== b && overlap(a, b)))).toEqual([]);
  }
}

describe.each([
  ['UK', 'A4', 595.28, 841.89],
  ['US', 'Letter', 612, 792],
])('%s on %s', (region, _, width, height) => {
  test('a usual four-tire job with four price lines fits one page, with all of the business’s details', async () => {
    const { name, phone, email, taxNumber, footer, tax } = regionFacts[region].profile;
    const sheet = await sheetWith(
      region,
      {},
      {
        corners: fourCorners(() => ({
          dotCode: 'DOT 4B9X ABCD 2324',
          fittedMake: 'Continental PremiumContact 7',
          fittedSize: '225/45 R17 94Y',
          note: 'New valve.',
        })),
        breakdown: {
          tax,
          lines: ['Tyres', 'Fitting', 'Disposal', 'Call-out'].map((what) => typedLine(what, '25')),
        },
        notes: 'Locking wheel nut key is in the glovebox.\nAlignment check advised.',
        odometer: '48200',
        orderReference: 'PO-77',
      },
    );
    expect(sheet.pages).toMatchObject([{ width, height }]);
    for (const detail of [name, 'Foundry', phone, email, taxNumber, footer])
      expect(sheet.text).toContain(detail);
    expectTidy(sheet);
  });

  test('long content: nothing overlaps or is clipped', async () => {
    const lines = Array.from({ length: 60 }, (_, index) => `Line ${index + 1}.`);
    const sheet = await sheetWith(
      region,
      { name: words(80, 'Limited') },
      {
        corners: fourCorners((position) => ({ note: words(300, `end${position}`) })),
        notes: lines.join('\n'),
      },
    );
    for (const ending of [...lines, 'Limited', ...positions.map((position) => `end${position}`)])
      expect(sheet.text).toContain(ending);
    expectTidy(sheet);
  });

  test('every field at its limit, in the widest letter and with no spaces, is all printed', async () => {
    let typed = 0;
    const wide = (length, printings = 1) => ((typed += length * printings), 'Щ'.repeat(length));
    const business = {
      name: wide(200),
      address: wide(500),
      phone: wide(200),
      email: wide(200),
      taxNumber: wide(200),
      footer: wide(10_000),
    };
    const sheet = await sheetWith(region, business, {
      owner: { name: wide(200, 2), plate: 'W'.repeat(20), make: wide(200), model: wide(200) },
      corners: fourCorners((position) => ({
        dotCode: wide(20),
        fittedMake: wide(position === 'RR' ? 200 : 50),
        fittedSize: wide(49),
        note: wide(100),
      })),
      breakdown: {
        tax: { name: wide(30), rate: '99.9999', included: true },
        lines: Array.from({ length: 40 }, () => typedLine(wide(200), '2.50', { quantity: '9999' })),
      },
      ...{
        notes: wide(10_000),
        orderReference: wide(200),
        signerName: wide(200),
        odometer: '9999999',
      },
    });
    expect(sheet.text.match(/Щ/g)).toHaveLength(typed);
    expectTidy(sheet);
  });
});
