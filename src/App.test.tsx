import { writeFileSync } from 'node:fs';
import { render, screen, waitFor } from '@testing-library/react-native';
import { addDraft, addFinished, addVehicle, newBook } from '../test/builders';
import { memoryKeyValue } from '../test/memoryKeyValue';
import { readPdf } from '../test/pdf/readPdf';
import { control, renderApp, tap } from '../test/renderApp';
import { fakeBilling } from '../test/fakeBilling';
import { App } from './App';
import { thresholdRules } from './i18n/thresholdRules';
import { preloadSheetMaker } from './state/sheetFile';
import { closeBook } from './storage/openBook';

beforeAll(preloadSheetMaker);

async function folderWithJobs() {
  const book = await newBook();
  await addFinished(book);
  await addDraft(book, { vehicle: await addVehicle(book, { name: 'Later' }) });
  await closeBook(book);
  return book.root;
}

test('acceptance 8, frozen threshold: under a changed table, the reopened sheet prints the original figure', async () => {
  const rules = thresholdRules.map((rule) => ({
    ...rule,
    value: '3',
    wording: 'The figure is now 3 mm.',
    version: 'next',
  }));
  const { ports } = renderApp(await folderWithJobs(), { rules });
  await tap('Seán');
  const { text } = readPdf(await ports.files.read((await control('Sheet preview')).props.testID));
  expect(text).toContain('in the United Kingdom is 1.6 mm');
  expect(text).toContain('below the 1.6 mm figure');
  expect(text).not.toContain('3 mm');

  await tap('Back$');
  await tap('Later');
  await tap('NSF');
  expect(await screen.findByText(/below the 3 mm figure/)).toBeOnTheScreen();
});

test('a render error is reported, and shows a screen that recovers', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const error = new TypeError('Cannot draw');
  const PdfView = () => {
    throw error;
  };
  const { ports } = renderApp(await folderWithJobs(), { PdfView });
  await tap('Seán');
  await tap('Back to Jobs');
  expect(await control('Seán')).toBeOnTheScreen();
  expect(ports.analytics.exceptions).toEqual([error]);
  quiet.mockRestore();
});

test('mounted again, as Android may do, the app carries on with the book that it has open', async () => {
  const { ports } = renderApp(await folderWithJobs());
  await tap('Later');
  await waitFor(() => expect(ports.keyValue.items.get('settings')).toContain('jobId'));
  screen.unmount();
  const open = jest.spyOn(ports.databases, 'open');
  render(<App ports={ports} rules={thresholdRules} />);
  expect(await control('Finish$')).toBeOnTheScreen();
  expect(open).not.toHaveBeenCalled();
});

test('a database that will not open is explained, with Restore on offer and no first run', async () => {
  const root = await folderWithJobs();
  writeFileSync(
    `${root}/data/book-1.sqlite`,
    'not a database, though it is long enough to be one'.repeat(99),
  );
  renderApp(root);
  await screen.findByText('Your records could not be opened');
  expect(await control('Restore')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Get started')).toBeNull();
});

test.each([
  ['a standard user', null, 1],
  ['an ad-free user', 'true', 0],
])('ad requests by %s, with the store unreachable', async (_, cached, requests) => {
  const [keyValue, billing, next] = [
    memoryKeyValue(),
    Object.assign(fakeBilling(), { reachable: false }),
    jest.fn(async () => null),
  ];
  if (cached) await keyValue.setItem('entitlement.adFree', cached);
  renderApp(await folderWithJobs(), { keyValue, billing, ads: { next } });
  await control('Seán');
  expect(next).toHaveBeenCalledTimes(requests);
});
