import Lock from 'lucide-react-native/icons/lock';
import { Badge } from '@/components/Badge';
import { Row, type RowContent } from '@/components/Row';
import type { ProFeature } from '@/lib/plan';
import { useSetting } from '@/stores/useApp';
import { useProGate } from '../hooks/usePaywall';

export function ProBadge() {
  return <Badge icon={Lock} tone="accent" label="Pro" />;
}

/** A row that shows a lock and opens the paywall on the free plan. */
export function ProRow({
  feature,
  onPress,
  ...content
}: RowContent & { feature: ProFeature; onPress: () => void }) {
  const withPro = useProGate();
  const trailing = useSetting('isPro') ? undefined : <ProBadge />;
  return <Row {...content} trailing={trailing} onPress={() => withPro(feature, onPress)} />;
}
