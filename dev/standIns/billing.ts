import type { Billing } from '@/types/billing.types';
import type { Device } from '@/types/device.types';
import { createFakeBilling } from '../../test/fakes/billing';

const PLAN_KEY = 'dev.plan';

/** A store that grants every purchase, and remembers it over a restart. */
export function createDevBilling(storage: Device['preferences']): Billing {
  const getStatus = async () => (storage.getItem(PLAN_KEY) === 'pro' ? 'pro' : 'free');
  return {
    ...createFakeBilling('free'),
    getStatus,
    restore: getStatus,
    purchase() {
      storage.setItem(PLAN_KEY, 'pro');
      return getStatus();
    },
  };
}
