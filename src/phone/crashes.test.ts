import { reportCrashes } from './crashes';

type Handler = (error: unknown, isFatal?: boolean) => void;

const error = new Error('boom');

function start() {
  const previous = jest.fn();
  const setGlobalHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => previous, setGlobalHandler },
    HermesInternal: { enablePromiseRejectionTracker },
  });
  let finishStoring = () => {};
  const captureException = jest.fn(() => new Promise<void>((done) => (finishStoring = done)));
  reportCrashes({ captureException });
  return {
    previous,
    captureException,
    finishStoring: () => finishStoring(),
    raise: setGlobalHandler.mock.calls[0][0] as Handler,
    tracker: enablePromiseRejectionTracker.mock.calls[0][0],
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a fatal crash is stored before the app dies', async () => {
  const app = start();
  app.raise(error, true);
  await jest.advanceTimersByTimeAsync(500);
  expect(app.captureException).toHaveBeenCalledWith(error);
  expect(app.previous).not.toHaveBeenCalled();

  app.finishStoring();
  await jest.advanceTimersByTimeAsync(0);
  expect(app.previous.mock.calls).toEqual([[error, true]]);
});

test('a fatal crash still ends the app when storage hangs', async () => {
  const app = start();
  app.raise(error, true);
  await jest.advanceTimersByTimeAsync(2000);
  expect(app.previous.mock.calls).toEqual([[error, true]]);
});

test('an unhandled rejection is reported, and is not fatal', () => {
  const app = start();
  app.tracker.onUnhandled(1, error);
  expect(app.captureException).toHaveBeenCalledWith(error);
  expect(app.previous.mock.calls).toEqual([[error, false]]);
});
