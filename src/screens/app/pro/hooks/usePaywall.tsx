import { useSheets } from '@/components/overlays/sheets';
import type { ProFeature } from '@/lib/pro/features';
import { useSetting } from '@/stores/useApp';
import { PaywallSheet } from '../components/Paywall.sheet';

/** Opens the paywall, which names the feature as the reason. */
export function usePaywall() {
  const sheets = useSheets();
  return (feature?: ProFeature) => sheets.open(<PaywallSheet feature={feature} />);
}

/** Runs an action on Pro, and opens the paywall on the free plan. */
export function useProGate() {
  const isPro = useSetting('isPro');
  const openPaywall = usePaywall();
  return (feature: ProFeature, action: () => void) => (isPro ? action() : openPaywall(feature));
}
