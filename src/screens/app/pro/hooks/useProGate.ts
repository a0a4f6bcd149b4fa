import type { ProFeature } from '@/lib/pro/features';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { useSetting } from '@/stores/useApp';

/** Runs an action on Pro, and opens the paywall on the free plan. */
export function useProGate() {
  const isPro = useSetting('isPro');
  const openSheet = useOpenSheet();
  return (feature: ProFeature, action: () => void) =>
    isPro ? action() : openSheet('Paywall', { feature });
}
