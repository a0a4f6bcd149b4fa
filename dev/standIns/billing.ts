import type { Billing } from '@/types/billing.types';
import type { Device } from '@/types/device.types';
import { createFakeBilling } from '../../test/fakes/billing';

export const PLAN_KEY = 'dev.plan';

/** A store that grants every purchase, and remembers it over a reload. */
export function createDevBilling(storage: Device['preferences']): Billing {
  const fake = createFakeBilling(storage.getItem(PLAN_KEY) === 'pro' ? 'pro' : 'free');
  return {
    ...fake,
    purchase() {
      storage.setItem(PLAN_KEY, 'pro');
      return fake.purchase();
    },
  };
}
