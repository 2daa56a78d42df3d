import { standIns } from './settings';

/** Comes before each write, so that the panel can make storage slow or full. */
export async function beforeWrite(): Promise<void> {
  const { storage } = standIns();
  if (storage === 'full') throw new Error('The disk is full');
  if (storage === 'slow') await new Promise((resolve) => setTimeout(resolve, 200));
}
