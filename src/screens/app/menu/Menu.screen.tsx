import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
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
      </RowGroup>
    </Page>
  );
}
