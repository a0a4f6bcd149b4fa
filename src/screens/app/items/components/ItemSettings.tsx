import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ruler from 'lucide-react-native/icons/ruler';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { formatAmount } from '@/lib/logs/amountText';
import { countOf, joinParts } from '@/lib/text/text';
import { formatInterval } from '@/lib/time/interval';
import { GroupPickerSheet } from '@/screens/app/groups/components/GroupPicker.sheet';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { findGroup } from '@/services/groups/group.service';
import { moveToGroup } from '@/services/items/item.service';
import { listMembers } from '@/services/lists/list.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';
import { AmountFields, EACH_TAP } from './AmountFields';
import { CooldownField, COUNTS_FROM, CountsFromField, GoalField, NameFields } from './ItemFields';
import { MembersField } from './MembersField';
import { type ItemSetting, SettingRow } from './SettingRow';

function describeAmounts({ usualAmount, unit, asks, maxLogs, maxAmount }: Item): string {
  const most =
    maxLogs === null
      ? maxAmount !== null && formatAmount(maxAmount, unit)
      : countOf(maxLogs, 'log');
  const eachTap = usualAmount === null ? asks && EACH_TAP[asks] : formatAmount(usualAmount, unit);
  return joinParts([eachTap, most && `most ${most} in 24h`]) || (unit ?? 'None');
}

/** Each setting is a row that shows its value. */
export function ItemSettings({ item }: { item: Item }) {
  const { id, kind, name, icon, goalPerDay, cooldownMin, countsFrom } = item;
  const members = useRead(listMembers, id);
  const row = (setting: ItemSetting) => <SettingRow itemId={id} {...setting} />;
  const isBook = kind === 'book';

  return (
    <RowGroup caption="Settings">
      {!isBook &&
        row({
          icon: Hourglass,
          title: 'Cooldown',
          value: cooldownMin === null ? 'None' : formatInterval(cooldownMin),
          Fields: CooldownField,
        })}
      {!isBook &&
        row({
          icon: 'target',
          title: 'Goal',
          value: goalPerDay === null ? 'None' : `${goalPerDay} a day`,
          Fields: GoalField,
        })}
      {!isBook &&
        row({
          icon: Ruler,
          title: 'Amount and limit',
          value: describeAmounts(item),
          Fields: AmountFields,
        })}
      {countsFrom !== null &&
        row({
          icon: Clock,
          title: 'Counts from',
          value: COUNTS_FROM[countsFrom],
          Fields: CountsFromField,
        })}
      {kind === 'list' &&
        row({
          icon: ITEM_KINDS.list.icon,
          title: 'Members',
          value: members.map((member) => member.name).join(', '),
          Fields: MembersField,
        })}
      {row({
        icon,
        title: isBook ? 'Title, author and pages' : 'Name and icon',
        value: name,
        Fields: NameFields,
      })}
      <GroupRow item={item} />
    </RowGroup>
  );
}

function GroupRow({ item }: { item: Item }) {
  const app = useApp();
  const attempt = useAttempt();
  const picker = useSheet();
  const group = useRead(findGroup, item.groupId);
  return (
    <>
      <Row
        icon={group?.icon ?? 'folder'}
        title="Group"
        detail={group?.name ?? 'None'}
        onPress={picker.open}
      />
      <SheetModal {...picker}>
        <GroupPickerSheet onPick={(picked) => attempt(() => moveToGroup(app, [item.id], picked))} />
      </SheetModal>
    </>
  );
}
