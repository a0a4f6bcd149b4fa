import { useEffect, useState } from 'react';
import { purchasePro, restorePurchase } from '@/services/pro/billing.service';
import { useApp } from '@/stores/useApp';
import type { BillingResult } from '@/types/billing.types';

const OUTCOMES: Record<Exclude<BillingResult, 'pro'>, string> = {
  free: 'The store has no active Pro subscription for this account.',
  pending: 'Your purchase is waiting for approval. Pro starts when the store confirms it.',
  cancelled: 'Cancelled. Your plan hasn’t changed.',
  failed: 'The store couldn’t finish that. Your plan hasn’t changed.',
  unavailable: 'The store is unavailable right now. Your plan hasn’t changed.',
};

export function useCheckout(onPro: () => void) {
  const app = useApp();
  const [price, setPrice] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [outcome, setOutcome] = useState<string>();

  useEffect(() => {
    void app.device.billing.getPrice().then(setPrice);
  }, [app]);

  async function ask(request: typeof purchasePro) {
    setIsBusy(true);
    setOutcome(undefined);
    const result = await request(app);
    setIsBusy(false);
    if (result === 'pro') onPro();
    else setOutcome(OUTCOMES[result]);
  }

  return {
    price,
    isBusy,
    outcome,
    purchase: () => ask(purchasePro),
    restore: () => ask(restorePurchase),
  };
}
