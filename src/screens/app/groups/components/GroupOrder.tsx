import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Repeatable } from '@/components/BounceGuard';
import { IconButton } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { groupBy, moveBy } from '@/lib/collections';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import {
  listShownGroups,
  listShownItems,
  moveGroup,
  orderItems,
} from '@/services/today/order.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { Group } from '@/types/item.types';

export function GroupOrder({ group }: { group: Group }) {
  const app = useApp();
  const groups = useRead(listShownGroups);
  const items = useRead(listShownItems, group.id);
  const index = groups.findIndex(({ id }) => id === group.id);

  // Routines come first on Today, so each kind moves among its own.
  const kinds = [...groupBy(items, ({ kind }) => kind === 'routine').values()].filter(
    (peers) => peers.length > 1,
  );
  return (
    <RowGroup caption="Order on Today">
      {index >= 0 && (
        <Row
          title="This group"
          detail={`${index + 1} of ${groups.length}`}
          aside={
            <Arrows
              name={group.name}
              index={index}
              count={groups.length}
              onMove={(places) => moveGroup(app, group.id, places)}
            />
          }
        />
      )}
      {kinds.flatMap((peers) =>
        peers.map(({ id, icon, name }, place) => (
          <Row
            key={id}
            icon={icon}
            title={name}
            aside={
              <Arrows
                name={name}
                index={place}
                count={peers.length}
                onMove={(places) => orderItems(app, moveBy(peers, place, places))}
              />
            }
          />
        )),
      )}
    </RowGroup>
  );
}

interface ArrowsProps {
  name: string;
  index: number;
  count: number;
  onMove: (places: number) => void;
}

function Arrows({ name, index, count, onMove }: ArrowsProps) {
  const attempt = useAttempt();
  return (
    <Repeatable className="flex-row">
      <IconButton
        isPlain
        icon={ArrowUp}
        label={`Move ${name} up`}
        isDisabled={index === 0}
        onPress={() => attempt(() => onMove(-1))}
      />
      <IconButton
        isPlain
        icon={ArrowDown}
        label={`Move ${name} down`}
        isDisabled={index === count - 1}
        onPress={() => attempt(() => onMove(1))}
      />
    </Repeatable>
  );
}
