import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BillingEvent, Ports, StorePurchase } from '../ports';

const cacheKey = 'entitlement.adFree';

export type PurchaseNews =
  | 'purchased'
  | 'restored'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'notSaved'
  | 'refunded'
  | 'nothingToRestore'
  | 'unreachable';

export interface Entitlement {
  /** Null until the cache has been read. No ad is asked for meanwhile. */
  adFree: boolean | null;
  news: PurchaseNews | null;
  /** Reads the cache, then asks the store and listens to it. */
  start(): Promise<void>;
  buy(): Promise<void>;
  restore(): Promise<void>;
}

export function createEntitlement({
  billing,
  keyValue,
}: Pick<Ports, 'billing' | 'keyValue'>): StoreApi<Entitlement> {
  return createStore<Entitlement>((set, get) => {
    let grants = 0;

    /** Saves before finishing: the store offers an unfinished purchase again at the next launch. */
    async function grant(purchase: StorePurchase, news: PurchaseNews | null): Promise<void> {
      grants += 1;
      set({ adFree: true, news });
      try {
        await keyValue.setItem(cacheKey, 'true');
      } catch {
        return set({ news: 'notSaved' });
      }
      await purchase.finish().catch(() => undefined);
    }

    /** Rejects if the store cannot be reached, which leaves the cached entitlement as it is. */
    async function check(asked: boolean): Promise<void> {
      const grantsBefore = grants;
      const purchases = await billing.purchases();
      const owned = purchases.find(({ state }) => state === 'purchased');
      if (owned) return grant(owned, asked ? 'restored' : null);
      // A purchase that came in while we waited is newer than this answer.
      if (grants !== grantsBefore) return;

      const otherwise = purchases.length > 0 ? 'pending' : asked ? 'nothingToRestore' : null;
      set({ adFree: false, news: get().adFree ? 'refunded' : otherwise });
      await keyValue.removeItem(cacheKey);
    }

    const unreachable = (): void => set({ news: 'unreachable' });

    function hear(event: BillingEvent): void {
      if (event.kind === 'alreadyOwned') check(true).catch(unreachable);
      else if (event.kind !== 'purchase') set({ news: event.kind });
      else if (event.purchase.state === 'pending') set({ news: 'pending' });
      else void grant(event.purchase, 'purchased');
    }

    return {
      adFree: null,
      news: null,
      async start() {
        set({ adFree: (await keyValue.getItem(cacheKey).catch(() => null)) === 'true' });
        billing.listen(hear);
        await check(false).catch(() => undefined);
      },
      async buy() {
        set({ news: null });
        await billing.buy().catch(() => set({ news: get().news ?? 'unreachable' }));
      },
      async restore() {
        set({ news: null });
        await billing
          .sync()
          .then(() => check(true))
          .catch(unreachable);
      },
    };
  });
}
