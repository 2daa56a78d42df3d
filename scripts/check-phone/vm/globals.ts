/* What the phone's Hermes and React Native have, and the older VM of hermes-engine-cli lacks.
   Add nothing that a phone lacks too, or the check will pass code that dies there. */
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

declare function print(...values: unknown[]): void;

// Metro loads a module at its first use. These look for the globals below as they load, and would
// then call themselves through them, so they are used here first.
const codecs = { fromBase64, toBase64, latin1fromString, latin1toString, utf8fromStringLoose };

Object.assign(globalThis, {
  global: globalThis,
  window: globalThis,
  self: globalThis,
  navigator: { product: 'ReactNative' },
  console: { log: print, info: print, warn: print, error: print, debug: print },
  performance: { now: Date.now },
  queueMicrotask: (task: () => void) => void Promise.resolve().then(task),
  atob: (base64: string) => codecs.latin1toString(codecs.fromBase64(base64.replace(/\s/g, ''))),
  btoa: (text: string) => codecs.toBase64(codecs.latin1fromString(text)),
  TextEncoder: class {
    encode(text = ''): Uint8Array {
      return codecs.utf8fromStringLoose(text);
    }
  },
});

function at(this: ArrayLike<unknown>, index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  Object.defineProperty(prototype, 'at', { value: at, writable: true, configurable: true });
}

Object.assign(Promise, {
  allSettled: (promises: Iterable<unknown>) =>
    Promise.all(
      Array.from(promises, (promise) =>
        Promise.resolve(promise).then(
          (value) => ({ status: 'fulfilled', value }),
          (reason: unknown) => ({ status: 'rejected', reason }),
        ),
      ),
    ),
});
