import EyeOff from 'lucide-react-native/icons/eye-off';
import { SwitchRow } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { describeStopping } from '@/lib/reminders/reminderText';
import { joinParts } from '@/lib/text/text';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { changeItem } from '@/services/items/item.service';
import { countRemindersOf } from '@/services/reminders/stopped.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { Item, ItemChanges } from '@/types/item.types';

/** Like any switch, these take effect at once. */
export function ItemSwitches({ item }: { item: Item }) {
  const app = useApp();
  const attempt = useAttempt();
  const stopping = describeStopping(useRead(countRemindersOf, [item.id]));
  const change = (changes: ItemChanges) => attempt(() => changeItem(app, item.id, changes));

  return (
    <RowGroup>
      {item.kind !== 'routine' && (
        <SwitchRow
          icon="map-pin"
          title="Also ask where"
          detail="Pick a place after each log"
          value={item.askWhere}
          onChange={(askWhere) => change({ askWhere })}
        />
      )}
      <SwitchRow
        icon={EyeOff}
        title="Hidden"
        detail={joinParts(
          ['Off Today, with its logs kept', stopping && `${stopping} while it is hidden`],
          '\n',
        )}
        detailTone={stopping && item.hidden ? 'warning' : 'muted'}
        value={item.hidden}
        onChange={(hidden) => change({ hidden })}
      />
    </RowGroup>
  );
}
