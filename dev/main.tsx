import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { thresholdRules } from '../src/i18n/thresholdRules';
import { bookOf } from '../src/state/context';
import { sessionFor } from '../src/state/session';
import { browserPorts } from './browser/ports';
import { paintJpeg } from './browser/paintJpeg';
import { Panel } from './Panel';
import { loadSample, type SampleSize } from './sample/loadSample';
import { samplePictures } from './sample/pictures';

const rootAt = (id: string): ReturnType<typeof createRoot> =>
  createRoot(document.getElementById(id) as HTMLElement);

const phone = rootAt('phone');

function start(): void {
  const ports = browserPorts();
  const session = sessionFor(ports, thresholdRules);
  addEventListener('error', ({ error }) => void ports.analytics.captureException(error));
  addEventListener(
    'unhandledrejection',
    ({ reason }) => void ports.analytics.captureException(reason),
  );
  phone.render(<App ports={ports} rules={thresholdRules} />);

  async function replaceWithSample(size: SampleSize): Promise<void> {
    phone.render(<p>Loading sample data…</p>);
    const book = bookOf(session);
    await loadSample(book, { ...size, ...(await samplePictures(paintJpeg, size.region)) });
    location.reload();
  }
  const showFailure = (error: unknown): void => phone.render(<p>{String(error)}</p>);
  const stopWaiting = session.bookState.subscribe(() => {
    stopWaiting();
    rootAt('panel').render(
      <Panel onSample={(size) => void replaceWithSample(size).catch(showFailure)} />,
    );
  });
}

// Only one tab can hold the database. This one waits its turn, and keeps the lock until it closes.
const busyNotice = setTimeout(
  () => phone.render(<p>The app is open in another tab. Close that one to carry on here.</p>),
  1000,
);
void navigator.locks.request('database', () => {
  clearTimeout(busyNotice);
  start();
  return new Promise(() => undefined);
});
