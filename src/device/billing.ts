import type { Billing, BillingResult } from '@/types/billing.types';
import { loadStoreBilling, type StoreBillingModule } from '../../modules/store-billing';

/** The yearly subscription, under this id in both stores. */
export const PRO_PRODUCT_ID = 'app.awhile.pro.yearly';

export const storeBilling: Billing = {
  getStatus: () => withStore(readPlan),

  purchase: () =>
    withStore(async (store) => {
      const outcome = await store.purchase(PRO_PRODUCT_ID);
      return outcome === 'finished' ? readPlan(store) : outcome;
    }),

  restore: () =>
    withStore(async (store) => {
      await store.sync?.();
      return readPlan(store);
    }),

  async getPrice() {
    const store = loadStoreBilling();
    return store && store.getPrice(PRO_PRODUCT_ID).catch(() => null);
  },
};

async function withStore(
  request: (store: StoreBillingModule) => Promise<BillingResult>,
): Promise<BillingResult> {
  const store = loadStoreBilling();
  return store ? request(store).catch(() => 'failed') : 'unavailable';
}

async function readPlan(store: StoreBillingModule): Promise<BillingResult> {
  const ours = (await store.getPurchases()).filter(({ productId }) => productId === PRO_PRODUCT_ID);
  const paid = ours.find((purchase) => purchase.isPaid);
  if (!paid) return ours.length > 0 ? 'pending' : 'free';

  // Play refunds a purchase left unacknowledged for three days. The user has paid either way, and
  // if this fails, the check on the next resume tries again.
  if (paid.unacknowledgedToken) await store.acknowledge?.(paid.unacknowledgedToken).catch(() => {});
  return 'pro';
}
