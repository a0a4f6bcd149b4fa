import Lock from 'lucide-react-native/icons/lock';
import { Badge } from '@/components/Badge';
import { Row, type RowContent } from '@/components/Row';
import type { ProFeature } from '@/lib/pro/features';
import { useSetting } from '@/stores/useApp';
import { usePaywall } from '../hooks/usePaywall';

/** A row that shows a lock and opens the paywall on the free plan. */
export function ProRow({
  feature,
  onPress,
  ...content
}: RowContent & { feature: ProFeature; onPress?: () => void }) {
  const openPaywall = usePaywall();
  if (useSetting('isPro')) return <Row {...content} onPress={onPress} />;
  return (
    <Row
      {...content}
      trailing={<Badge icon={Lock} tone="accent" label="Pro" />}
      onPress={() => openPaywall(feature)}
    />
  );
}
