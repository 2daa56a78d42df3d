import type { Billing, BillingEvent, StorePurchase } from '../../src/ports';
import { isOffline, standIns, useStandIns } from './settings';

async function reach(): Promise<void> {
  if (isOffline() || standIns().store === 'unreachable')
    throw new Error('The store cannot be reached');
}

const purchase = (state: StorePurchase['state']): StorePurchase => ({ state, finish: reach });

function outcome(): BillingEvent {
  const { store, account } = standIns();
  if (account === 'purchased') return { kind: 'alreadyOwned' };
  if (store !== 'purchased' && store !== 'pending')
    return { kind: store === 'cancelled' ? store : 'failed' };
  useStandIns.setState({ account: store });
  return { kind: 'purchase', purchase: purchase(store) };
}

/** An app store that does what the panel says. Emptying the account is a refund. */
export function standInStore(): Billing {
  const listeners = new Set<(event: BillingEvent) => void>();
  return {
    price: () => reach().then(() => '$9.99'),
    sync: reach,
    async purchases() {
      await reach();
      const { account } = standIns();
      return account === 'nothing' ? [] : [purchase(account)];
    },
    async buy() {
      await reach();
      const event = outcome();
      for (const listener of listeners) listener(event);
    },
    listen: (listener) => void listeners.add(listener),
  };
}
