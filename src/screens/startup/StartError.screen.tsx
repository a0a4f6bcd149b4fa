import { reloadAppAsync } from 'expo';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { BarePage } from '@/layouts/Bare.layout';
import { knownCause, messageOf } from '@/lib/errors/failure';

export function StartErrorScreen({ error }: { error: unknown }) {
  return (
    <BarePage footer={<Button label="Try again" onPress={reloadAppAsync} />}>
      <EmptyState
        icon={TriangleAlert}
        title="Awhile couldn’t start"
        message="Nothing has been deleted. Don’t uninstall the app: that would remove your logs."
      />
      <Text selectable variant="detail" tone="muted" className="text-center">
        {knownCause(error) ?? messageOf(error)}
      </Text>
    </BarePage>
  );
}
