import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';
import type { Billing, StorePurchase } from '../ports';
import { withStore } from './storeConnection';

const productId = 'com.tirejobsheet.app.adfree';

const outcomes = new Map<ErrorCode, 'pending' | 'cancelled' | 'alreadyOwned'>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [ErrorCode.DuplicatePurchase, 'alreadyOwned'],
]);

/** iOS announces a refund as one more update of the purchase. */
function isUnlock(purchase: Purchase): boolean {
  const refunded = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return purchase.productId === productId && !refunded;
}

function toStorePurchase(purchase: Purchase): StorePurchase {
  const state = purchase.purchaseState === 'purchased' ? 'purchased' : 'pending';
  const acknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return {
    state,
    async finish() {
      if (state === 'pending' || acknowledged) return;
      await withStore(() => finishTransaction({ purchase, isConsumable: false }));
    },
  };
}

async function price(): Promise<string> {
  const products = await withStore(() => fetchProducts({ skus: [productId], type: 'in-app' }));
  const displayPrice = products?.[0]?.displayPrice;
  if (!displayPrice) throw new Error('The store does not list the product');
  return displayPrice;
}

export function createBilling(): Billing {
  // iOS sends a failure to connect at launch to the error listener too, where it is no outcome.
  let hasAskedToBuy = false;

  return {
    price,

    async purchases() {
      const held = await withStore(() => getAvailablePurchases());
      return held.filter(isUnlock).map(toStorePurchase);
    },

    sync: () => withStore(() => restorePurchases()),

    async buy() {
      // `requestPurchase` neither rejects nor reconnects when the store is out of reach.
      await price();
      hasAskedToBuy = true;
      await requestPurchase({
        type: 'in-app',
        request: { apple: { sku: productId }, google: { skus: [productId] } },
      });
    },

    listen(listener) {
      purchaseUpdatedListener(
        (purchase) => {
          if (isUnlock(purchase))
            listener({ kind: 'purchase', purchase: toStorePurchase(purchase) });
        },
        // Buying again on iOS repeats the old transaction, which would otherwise give no outcome.
        { dedupeTransactionIOS: false },
      );
      purchaseErrorListener(({ code }) => {
        if (hasAskedToBuy) listener({ kind: outcomes.get(code) ?? 'failed' });
      });
    },
  };
}
