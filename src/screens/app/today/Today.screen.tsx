import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/layouts/Page.layout';
import { getToday } from '@/services/today.service';
import { useRead } from '@/stores/useRead';
import { GroupSection } from './components/GroupSection';

export function TodayScreen() {
  const navigation = useNavigation();
  const { sections, hasItems } = useRead(getToday);

  return (
    <Page title="Today">
      {sections.map((section) => (
        <GroupSection key={section.group?.id ?? 'other'} section={section} />
      ))}
      {!hasItems && (
        <EmptyState
          icon={Hourglass}
          title="When did you last…?"
          message="Log a coffee, a pill or a walk. It becomes a tile here, and shows how long it has been."
          action={{ label: 'Log your first thing', onPress: () => navigation.navigate('QuickLog') }}
        />
      )}
    </Page>
  );
}
