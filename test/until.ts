import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for background work to make a condition true. */
export async function until(condition) {
  for (let tries = 0; tries < 2000; tries += 1) {
    if (await condition()) return;
    await sleep(10);
  }
  throw new Error(`Never became true: ${condition}`);
}
