import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Repeatable } from '@/components/BounceGuard';
import { IconButton } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { listGroups, moveGroup } from '@/services/groups/group.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';

export function GroupOrder({ groupId }: { groupId: string }) {
  const app = useApp();
  const attempt = useAttempt();
  const groups = useRead(listGroups);
  const position = groups.findIndex(({ id }) => id === groupId) + 1;
  const move = (places: number) => attempt(() => moveGroup(app, groupId, places));

  return (
    <RowGroup>
      <Row
        title="Order on Today"
        detail={`${position} of ${groups.length}`}
        aside={
          <Repeatable className="flex-row">
            <IconButton
              isPlain
              icon={ArrowUp}
              label="Move up"
              isDisabled={position === 1}
              onPress={() => move(-1)}
            />
            <IconButton
              isPlain
              icon={ArrowDown}
              label="Move down"
              isDisabled={position === groups.length}
              onPress={() => move(1)}
            />
          </Repeatable>
        }
      />
    </RowGroup>
  );
}
