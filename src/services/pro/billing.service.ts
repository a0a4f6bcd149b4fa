import type { AppRuntime } from '@/types/app.types';
import type { BillingResult } from '@/types/billing.types';
import { isPro } from './plan.service';

export const refreshPlan = (app: AppRuntime) => askStore(app, 'getStatus');
export const purchasePro = (app: AppRuntime) => askStore(app, 'purchase');
export const restorePurchase = (app: AppRuntime) => askStore(app, 'restore');

/** Only a definite answer changes the plan. Offline, the last known plan holds. */
async function askStore(
  app: AppRuntime,
  request: 'getStatus' | 'purchase' | 'restore',
): Promise<BillingResult> {
  const result = await app.device.billing[request]();
  if (result === 'pro' || result === 'free') changePlan(app, result === 'pro');
  return result;
}

function changePlan(app: AppRuntime, toPro: boolean): void {
  if (toPro === isPro(app)) return;
  app.settings.setState({ isPro: toPro });
}
