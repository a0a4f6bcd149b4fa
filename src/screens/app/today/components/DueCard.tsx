import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon, IconChip } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Tint } from '@/components/Tint';
import { dueNow, stateOf } from '@/lib/reminders/reminderState';
import { describeDue, describeState } from '@/lib/reminders/reminderText';
import { useItemActions } from '@/screens/app/items/hooks/useItemActions';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { getItem } from '@/services/items/item.service';
import { listDue } from '@/services/reminders/reminderFacts.service';
import type { TodaySection } from '@/services/today/today.service';
import { useApp, useStatus } from '@/stores/useApp';
import { useNow } from '@/stores/useClock';
import type { ReminderFacts } from '@/types/reminder.types';
import { useReadOnOpening } from '../hooks/useReadOnOpening';

const MAX_SHOWN = 3;

/** A row that has been answered stays in its place, and says so. */
export function DueCard({ sections }: { sections: TodaySection[] }) {
  const navigation = useNavigation();
  const due = useReadOnOpening(listDue);
  const reminders = sections
    .flatMap((section) => [section, ...section.tiles])
    .flatMap((owner) => owner.reminders);

  const rows = due.slice(0, MAX_SHOWN).flatMap(({ id, lastSavedAt }) => {
    const reminder = reminders.find((candidate) => candidate.id === id);
    if (!reminder) return [];
    return <DueRow key={id} reminder={reminder} wasLogged={reminder.lastSavedAt !== lastSavedAt} />;
  });
  if (rows.length === 0) return null;

  return (
    <Card className="gap-1 py-3">
      <View className="flex-row items-center justify-between">
        <Text role="heading" className="font-semibold">
          Due
        </Text>
        {due.length > MAX_SHOWN && (
          <Button
            variant="ghost"
            label={`${due.length - MAX_SHOWN} more`}
            className="-my-3 -mr-3"
            onPress={() => navigation.navigate('Reminders')}
          />
        )}
      </View>
      {rows}
    </Card>
  );
}

function DueRow({ reminder, wasLogged }: { reminder: ReminderFacts; wasLogged: boolean }) {
  const app = useApp();
  const openSheet = useOpenSheet();
  const { tap } = useItemActions();
  const now = useNow();
  const uses24h = useStatus('uses24h');
  const { id: reminderId, itemId, name } = reminder;
  const state = stateOf(reminder, now);
  const isAnswered =
    state.kind !== 'overdue' && (wasLogged || dueNow([reminder], now).length === 0);

  const log = () =>
    itemId === null ? openSheet('GroupLog', { reminderId }) : tap(getItem(app, itemId));

  return (
    <View className="min-h-12 flex-row flex-wrap items-center justify-end gap-2">
      <Tint color={reminder.color}>
        <IconChip icon={reminder.icon} />
      </Tint>
      <View className="min-w-20 flex-1">
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text
          variant="caption"
          numberOfLines={1}
          tone={state.kind === 'overdue' ? 'warning' : 'muted'}
        >
          {isAnswered ? describeState(state, now, uses24h) : describeDue(state, now)}
        </Text>
      </View>
      {isAnswered && wasLogged && (
        <View className="flex-row items-center gap-1">
          <Icon icon={Check} tone="accent" />
          <Text variant="strong" tone="accent">
            Done
          </Text>
        </View>
      )}
      {!isAnswered && (
        <>
          <Button
            variant="secondary"
            label="Later"
            spokenLabel={`Later: ${name}`}
            className="min-h-11 px-3"
            onPress={() => openSheet('Later', { reminderId })}
          />
          <Button label="Log" spokenLabel={`Log ${name}`} className="min-h-11 px-4" onPress={log} />
        </>
      )}
    </View>
  );
}
