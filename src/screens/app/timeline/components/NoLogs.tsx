import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { EmptyState, NothingFound } from '@/components/EmptyState';
import { hasFilter } from '@/lib/logs/filter';
import type { LogFilter } from '@/types/log.types';

export function NoLogs({ filter, onClear }: { filter: LogFilter; onClear: () => void }) {
  const navigation = useNavigation();
  if (hasFilter(filter)) return <NothingFound onClear={onClear} />;

  return (
    <EmptyState
      icon={Hourglass}
      title="No logs yet"
      message="Everything you log shows here, with how long ago it was."
      action={{ label: 'Log something', onPress: () => navigation.navigate('QuickLog') }}
    />
  );
}
