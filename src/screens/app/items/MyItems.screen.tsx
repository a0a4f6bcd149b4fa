import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { IconButton } from '@/components/Button';
import { EmptyState, NothingFound } from '@/components/EmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { CheckRow, Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Page } from '@/layouts/Page.layout';
import { toggle } from '@/lib/collections';
import { describeItem } from '@/lib/items/itemText';
import { joinParts } from '@/lib/text/text';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import { listGroups } from '@/services/groups/group.service';
import { searchItems } from '@/services/items/item.service';
import { useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { Group, ItemActivity } from '@/types/item.types';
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

  function drawItem(activity: ItemActivity) {
    const { item } = activity;
    return (
      <CheckRow
        key={item.id}
        chip={item.icon}
        title={item.name}
        detail={joinParts([
          groups.find(({ id }) => id === item.groupId)?.name,
          describeItem(activity, now),
        ])}
        value={ids.includes(item.id)}
        onChange={() => setIds(toggle(ids, item.id))}
        aside={
          <IconButton
            isPlain
            icon={ChevronRight}
            label={`Open ${item.name}`}
            onPress={() => openItem(item)}
          />
        }
      />
    );
  }

  const drawGroup = ({ id, name, icon }: Group) => (
    <Row
      key={id}
      icon={icon}
      title={name}
      onPress={() => navigation.navigate('Group', { groupId: id })}
    />
  );

  const header =
    all.length > 0 ? (
      <>
        <SearchField label="Search items" value={text} onChange={setText} />
        {matches.length === 0 && <NothingFound onClear={() => setText('')} />}
      </>
    ) : (
      <EmptyState
        icon={LayoutGrid}
        title="No items yet"
        message="Whatever you log becomes an item."
        action={{ label: 'Log something', onPress: () => navigation.navigate('QuickLog') }}
      />
    );

  return (
    <Page
      title="My items"
      scrolls={false}
      footer={selected.length > 0 && <BulkActions items={selected} onDone={() => setIds([])} />}
    >
      <RowList
        header={header}
        groups={[
          { caption: 'Select items to hide, move or merge', rows: matches.map(drawItem) },
          { caption: 'Groups', rows: text === '' ? groups.map(drawGroup) : [] },
        ]}
      />
    </Page>
  );
}
