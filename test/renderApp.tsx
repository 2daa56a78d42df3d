import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../src/App';
import { thresholdRules } from '../src/i18n/thresholdRules';
import { closeBook } from '../src/storage/openBook';
import { addDraft, newBook } from './builders';
import { fakeAnalytics } from './fakeAnalytics';
import { fakeBilling } from './fakeBilling';
import { memoryKeyValue } from './memoryKeyValue';
import { nodePorts } from './nodePorts';

/** The whole app, on the real database and files under `root`. */
export function renderApp(root, { rules = thresholdRules, ...overrides } = {}) {
  const real = nodePorts(root);
  let connection;
  const ports = {
    ...real,
    databases: { open: async (name) => (connection = await real.databases.open(name)) },
    keyValue: memoryKeyValue(),
    analytics: fakeAnalytics(),
    billing: fakeBilling(),
    ads: { next: async () => null },
    PdfView: ({ path, label }) => <View aria-label={label} testID={path} />,
    ...overrides,
  };
  render(<App ports={ports} rules={rules} />);
  return { ports, rows: (table) => connection.execute(`SELECT * FROM ${table}`, []) };
}

export const control = (name) => screen.findByLabelText(new RegExp(`^${name}`));

export const tap = async (name) => fireEventAsync.press(await control(name));

export const typeIn = async (name, text) => fireEventAsync.changeText(await control(name), text);

/** The app, in the editor of a draft. */
export async function renderDraft({ usState, ...content } = {}) {
  const book = await newBook({ usState });
  await addDraft(book, { corners: [], ...content });
  await closeBook(book);
  const app = renderApp(book.root);
  await tap('Seán');
  await control('Finish$');
  return app;
}
