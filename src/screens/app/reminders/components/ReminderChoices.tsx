import { View } from 'react-native';
import { TextField } from '@/components/fields/TextField';
import { SwitchRow } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import type { ReminderDraft } from '@/lib/reminders/reminderDraft';
import { MAX_REPEATS } from '@/lib/reminders/reminderTimes';
import { ProRow } from '@/screens/app/pro/components/ProRow';
import type { DraftForm } from '@/screens/shared/hooks/useDraft';
import { findItem } from '@/services/items/item.service';
import { useSetting } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import { TimeOfDayField } from './TimeOfDayField';

export function ReminderChoices({
  form,
  itemId,
}: {
  form: DraftForm<ReminderDraft>;
  itemId: string | null;
}) {
  const { type, repeats, isQuiet } = form.values;
  const isPro = useSetting('isPro');
  const hasGoal = Boolean(useRead(findItem, itemId)?.goalPerDay);
  const hasInterval = type !== 'dailyAt';

  return (
    <>
      <RowGroup>
        {hasInterval && (
          <SwitchRow
            title="Repeat until logged"
            detail={`Up to ${MAX_REPEATS} more times`}
            {...form.bind('repeats')}
          />
        )}
        {hasInterval && repeats && (
          <View className="p-3">
            <TextField
              label="Minutes between repeats"
              inputMode="numeric"
              {...form.bind('repeatMin')}
            />
          </View>
        )}
        {hasInterval && (
          <SwitchRow
            title="Quiet hours"
            detail="It waits until they end"
            {...form.bind('isQuiet')}
          />
        )}
        {hasInterval && isQuiet && (
          <View className="gap-3 p-3">
            <TimeOfDayField label="From" {...form.bind('quietFrom')} />
            <TimeOfDayField label="Until" {...form.bind('quietTo')} />
          </View>
        )}
        {type === 'afterLast' && hasGoal && (
          <SwitchRow
            title="Rest once today’s goal is met"
            detail="Until tomorrow, at the time of today’s first log"
            {...form.bind('restAtGoal')}
          />
        )}
        {!isPro && <ProRow feature="reminderText" title="Your own text" />}
      </RowGroup>
      {isPro && <TextField label="Your own text" placeholder="Optional" {...form.bind('text')} />}
    </>
  );
}
