import Lock from 'lucide-react-native/icons/lock';
import { Badge } from '@/components/Badge';
import { Row, type RowContent } from '@/components/Row';
import type { ProFeature } from '@/lib/pro/features';
import { useProGate } from '@/screens/shared/hooks/useProGate';
import { useSetting } from '@/stores/useApp';

/** A row that shows a lock and opens the paywall on the free plan. */
export function ProRow({
  feature,
  onPress,
  ...content
}: RowContent & { feature: ProFeature; onPress?: () => void }) {
  const withPro = useProGate();
  if (useSetting('isPro')) return <Row {...content} onPress={onPress} />;
  return (
    <Row
      {...content}
      trailing={<Badge icon={Lock} tone="accent" label="Pro" />}
      onPress={() => withPro(feature, () => onPress?.())}
    />
  );
}
