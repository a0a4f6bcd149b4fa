import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { IconButton } from '@/components/Button';
import { EmptyState, NothingFound } from '@/components/EmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { CheckRow, Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { toggle } from '@/lib/collections';
import { describeItem } from '@/lib/items/itemText';
import { joinParts } from '@/lib/text/text';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import { listGroups } from '@/services/groups/group.service';
import { searchItems } from '@/services/items/item.service';
import { useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import { BulkActions } from './components/BulkActions';

export function MyItemsScreen() {
  const navigation = useNavigation();
  const openItem = useOpenItem();
  const now = useNow();
  const [text, setText] = useState('');
  const [ids, setIds] = useState<string[]>([]);
  const groups = useRead(listGroups);
  const all = useRead(searchItems, '').map(({ item }) => item);
  const matches = useRead(searchItems, text);
  const selected = all.filter(({ id }) => ids.includes(id));

  return (
    <Page
      title="My items"
      footer={selected.length > 0 && <BulkActions items={selected} onDone={() => setIds([])} />}
    >
      {all.length > 0 && <SearchField label="Search items" value={text} onChange={setText} />}
      <RowGroup caption="Select items to hide, move or merge">
        {matches.map((activity) => (
          <CheckRow
            key={activity.item.id}
            chip={activity.item.icon}
            title={activity.item.name}
            detail={joinParts([
              groups.find(({ id }) => id === activity.item.groupId)?.name,
              describeItem(activity, now),
            ])}
            value={ids.includes(activity.item.id)}
            onChange={() => setIds(toggle(ids, activity.item.id))}
            aside={
              <IconButton
                isPlain
                icon={ChevronRight}
                label={`Open ${activity.item.name}`}
                onPress={() => openItem(activity.item)}
              />
            }
          />
        ))}
      </RowGroup>
      {all.length > 0 && matches.length === 0 && <NothingFound onClear={() => setText('')} />}
      {all.length === 0 && (
        <EmptyState
          icon={LayoutGrid}
          title="No items yet"
          message="Whatever you log becomes an item."
          action={{ label: 'Log something', onPress: () => navigation.navigate('QuickLog') }}
        />
      )}
      <RowGroup caption="Groups">
        {text === '' &&
          groups.map(({ id, name, icon }) => (
            <Row
              key={id}
              icon={icon}
              title={name}
              onPress={() => navigation.navigate('Group', { groupId: id })}
            />
          ))}
      </RowGroup>
    </Page>
  );
}
