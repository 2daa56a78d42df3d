import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { positions } from '../domain/corners';
import { takeTurns } from '../domain/turns';
import type { KeyValueStore } from '../ports';

const key = 'settings';

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  lastBackupAt: z.iso.datetime().nullable().catch(null),
  /** Where the fitter is inside a draft, so that the launch after an abrupt end can return there. */
  openDraft: z
    .object({
      jobId: z.string(),
      position: z.enum(positions).optional(),
      takingPhoto: z.boolean().optional(),
    })
    .nullable()
    .catch(null),
});

export type DeviceSettings = z.infer<typeof settingsSchema>;
export type OpenDraft = NonNullable<DeviceSettings['openDraft']>;

export interface DeviceStore extends DeviceSettings {
  load(): Promise<void>;
  /** Takes effect once it is stored. */
  change(changes: Partial<DeviceSettings>): Promise<void>;
}

/** What belongs to this device and not to the business, so no backup carries it. */
export function createDeviceStore(keyValue: KeyValueStore): StoreApi<DeviceStore> {
  const inTurn = takeTurns();
  return createStore<DeviceStore>((set, get) => ({
    ...settingsSchema.parse({}),
    load: async () => set(settingsSchema.parse(JSON.parse((await keyValue.getItem(key)) ?? '{}'))),
    change: (changes) =>
      inTurn(async () => {
        await keyValue.setItem(key, JSON.stringify({ ...get(), ...changes }));
        set(changes);
      }),
  }));
}
