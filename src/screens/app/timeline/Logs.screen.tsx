import Hourglass from 'lucide-react-native/icons/hourglass';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/layouts/Page.layout';
import { LogList } from '@/screens/shared/components/LogList';
import type { ScreenProps } from '@/types/navigation.types';

/** The logs of one item or place. */
export function LogsScreen({ route }: ScreenProps<'Logs'>) {
  const { title, filter } = route.params;
  return (
    <Page title={title} scrolls={false}>
      <LogList
        filter={filter}
        empty={<EmptyState icon={Hourglass} title="No logs" message="New ones will show here." />}
      />
    </Page>
  );
}
