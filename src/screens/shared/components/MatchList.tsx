import Plus from 'lucide-react-native/icons/plus';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { joinParts } from '@/lib/text/text';
import type { Matches } from '@/services/quickLog/quickLog.service';
import type { CatalogEntry, Item } from '@/types/item.types';
import { ItemRow } from './ItemRow';

interface MatchListProps {
  matches: Matches;
  /** Said of each match that would be a new item. */
  newItemNote?: string;
  onPickOwn: (item: Item) => void;
  onPickNew: (entry: CatalogEntry) => void;
}

/** The user's own items, then the catalog's, then the typed text as a new item. */
export function MatchList({ matches, newItemNote, onPickOwn, onPickNew }: MatchListProps) {
  const { own, catalog, custom } = matches;
  const plus = <Icon icon={Plus} tone="accent" />;
  return (
    <>
      <RowGroup caption="Your items">
        {own.map((activity) => (
          <ItemRow
            key={activity.item.id}
            activity={activity}
            trailing={plus}
            onPress={() => onPickOwn(activity.item)}
          />
        ))}
      </RowGroup>
      <RowGroup caption="Ideas">
        {catalog.map((entry) => (
          <Row
            key={entry.name}
            chip={entry.icon}
            title={entry.name}
            detail={joinParts([
              entry.group?.name,
              entry.kind === 'duration' && 'Timed',
              newItemNote,
            ])}
            trailing={plus}
            onPress={() => onPickNew(entry)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        {custom && (
          <Row
            chip={custom.icon}
            title={`Create “${custom.name}”`}
            detail={newItemNote}
            trailing={plus}
            onPress={() => onPickNew(custom)}
          />
        )}
      </RowGroup>
    </>
  );
}
