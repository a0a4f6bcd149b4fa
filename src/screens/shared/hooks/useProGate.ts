import type { ProFeature } from '@/lib/pro/features';
import { isPro } from '@/services/pro/plan.service';
import { useApp } from '@/stores/useApp';
import { useOpenSheet } from './useOpenSheet';

/** Runs an action on Pro. On the free plan it opens the paywall first, and goes ahead if Pro is bought. */
export function useProGate() {
  const app = useApp();
  const openSheet = useOpenSheet();

  return async (feature: ProFeature, action: () => unknown) => {
    if (!isPro(app)) await openSheet('Paywall', { feature });
    if (isPro(app)) await action();
  };
}
