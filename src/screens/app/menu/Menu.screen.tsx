import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { ProRow } from '@/screens/app/pro/components/ProRow';
import type { ScreenProps } from '@/types/navigation.types';

export function MenuScreen({ navigation: { navigate } }: ScreenProps<'Menu'>) {
  return (
    <Page title="Menu">
      <RowGroup caption="Your things">
        <Row
          icon={LayoutGrid}
          title="My items"
          detail="Find, hide, move or merge"
          onPress={() => navigate('MyItems')}
        />
        <Row
          icon={Bell}
          title="Reminders"
          detail="What is due, and when"
          onPress={() => navigate('Reminders')}
        />
        <Row
          icon="book-open"
          title="Books"
          detail="Pace and finish dates"
          onPress={() => navigate('Books')}
        />
        <Row
          icon="map-pin"
          title="Places"
          detail="Where you log, and how often"
          onPress={() => navigate('Places')}
        />
      </RowGroup>
      <RowGroup caption="Look closer">
        <ProRow
          feature="journeys"
          icon={Route}
          title="Journeys"
          detail="Follow a condition over days"
          onPress={() => navigate('Journeys')}
        />
        <ProRow
          feature="stats"
          icon={ChartColumn}
          title="Stats"
          detail="Counts, gaps and streaks"
          onPress={() => navigate('Stats')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon={Settings}
          title="Settings"
          detail="Plan, theme and backups"
          onPress={() => navigate('Settings')}
        />
      </RowGroup>
    </Page>
  );
}
