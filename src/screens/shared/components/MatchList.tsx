import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { formatLastLog } from '@/lib/items/itemText';
import { joinParts } from '@/lib/text/text';
import type { Matches } from '@/services/quickLog/quickLog.service';
import { useNow } from '@/stores/useClock';
import type { CatalogEntry, Item, ListMember } from '@/types/item.types';
import { ItemRow } from './ItemRow';

interface MatchListProps {
  matches: Matches;
  /** Said of each match that would be a new item. */
  newItemNote?: string;
  onPickOwn: (item: Item, member?: ListMember) => void;
  onPickNew: (entry: CatalogEntry) => void;
  /** Gives each new item a second button, for something that was done before. */
  onLastDone?: (entry: CatalogEntry) => void;
}

/** The user's own items, then the catalog's, then the typed text as a new item. */
export function MatchList({
  matches,
  newItemNote,
  onPickOwn,
  onPickNew,
  onLastDone,
}: MatchListProps) {
  const { own, catalog, custom } = matches;
  const plus = <Icon icon={Plus} tone="accent" />;
  const now = useNow();
  const lastDone = (entry: CatalogEntry) =>
    onLastDone && (
      <IconButton
        isPlain
        icon={Clock}
        label={`Last done: ${entry.name}`}
        onPress={() => onLastDone(entry)}
      />
    );

  return (
    <>
      <RowGroup caption="Your items">
        {own.map((match) =>
          match.source === 'item' ? (
            <ItemRow
              key={match.activity.item.id}
              activity={match.activity}
              trailing={plus}
              onPress={() => onPickOwn(match.activity.item)}
            />
          ) : (
            <Row
              key={match.member.id}
              chip={match.member.icon}
              title={match.name}
              detail={`In ${match.list.name} · ${formatLastLog(match.member.lastAt, now)}`}
              trailing={plus}
              onPress={() => onPickOwn(match.list, match.member)}
            />
          ),
        )}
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
            aside={lastDone(entry)}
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
            aside={lastDone(custom)}
            onPress={() => onPickNew(custom)}
          />
        )}
      </RowGroup>
    </>
  );
}
