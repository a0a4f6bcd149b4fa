import type { Billing, BillingResult } from '@/types/billing.types';

export interface FakeBilling extends Billing {
  /** What the store answers when asked for the plan. */
  status: BillingResult;
  /** How the next purchase ends. */
  purchaseResult: BillingResult;
}

export function createFakeBilling(status: BillingResult): FakeBilling {
  const billing: FakeBilling = {
    status,
    purchaseResult: 'pro',
    getPrice: async () => '$14.99',
    getStatus: async () => billing.status,
    restore: async () => billing.status,
    async purchase() {
      if (billing.purchaseResult === 'pro') billing.status = 'pro';
      return billing.purchaseResult;
    },
  };
  return billing;
}
