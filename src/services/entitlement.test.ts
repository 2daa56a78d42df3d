import { setImmediate as settle } from 'node:timers/promises';
import { fakeBilling } from '../../test/fakeBilling';
import { memoryKeyValue } from '../../test/memoryKeyValue';
import { createEntitlement } from './entitlement';

let billing;
let keyValue;
/** For each call of `finish`, whether the entitlement had been saved by then. */
let finished;
const purchase = (state) => ({
  state,
  finish: async () => void finished.push(keyValue.items.size === 1),
});

async function launch() {
  const store = createEntitlement({ billing, keyValue });
  await store.getState().start();
  return store.getState;
}

async function buy(state, event) {
  await state().buy();
  billing.emit(event);
  await settle();
}

beforeEach(() => {
  [billing, keyValue, finished] = [fakeBilling(), memoryKeyValue(), []];
});

test('a purchase is saved, then finished, and holds while the store is unreachable', async () => {
  const state = await launch();
  await buy(state, { kind: 'purchase', purchase: purchase('purchased') });
  expect([state(), finished]).toMatchObject([{ adFree: true, news: 'purchased' }, [true]]);

  billing.reachable = false;
  const offline = await launch();
  await offline().restore();
  expect(offline()).toMatchObject({ adFree: true, news: 'unreachable' });
});

test.each([
  ['pending', { kind: 'purchase', purchase: purchase('pending') }],
  ['pending', { kind: 'pending' }],
  ['cancelled', { kind: 'cancelled' }],
  ['failed', { kind: 'failed' }],
])('a %s purchase unlocks nothing', async (news, event) => {
  const state = await launch();
  await buy(state, event);
  expect([state(), finished]).toMatchObject([{ adFree: false, news }, []]);
});

test('buying what is already owned restores it', async () => {
  const state = await launch();
  billing.account = [purchase('purchased')];
  await buy(state, { kind: 'alreadyOwned' });
  expect(state()).toMatchObject({ adFree: true, news: 'restored' });
});

test('a launch finishes a purchase left over, and a later one notices its refund', async () => {
  billing.account = [purchase('purchased')];
  expect([(await launch())(), finished]).toMatchObject([{ adFree: true, news: null }, [true]]);
  billing.account = [];
  expect((await launch())()).toMatchObject({ adFree: false, news: 'refunded' });
  billing.reachable = false;
  expect((await launch())().adFree).toBe(false);
});

test('a purchase that cannot be saved is left unfinished, for the store to offer again', async () => {
  keyValue.setItem = () => Promise.reject(new Error('full'));
  const state = await launch();
  await buy(state, { kind: 'purchase', purchase: purchase('purchased') });
  expect([state(), finished]).toMatchObject([{ adFree: true, news: 'notSaved' }, []]);
});

test('a slow, empty answer at launch does not undo a purchase made meanwhile', async () => {
  billing.purchases = async () => {
    billing.emit({ kind: 'purchase', purchase: purchase('purchased') });
    await settle();
    return [];
  };
  expect((await launch())().adFree).toBe(true);
});

test('Restore purchases says so when there is nothing to restore', async () => {
  const state = await launch();
  await state().restore();
  expect(state()).toMatchObject({ adFree: false, news: 'nothingToRestore' });
});
