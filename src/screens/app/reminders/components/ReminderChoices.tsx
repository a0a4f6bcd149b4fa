import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { RowGroup } from '@/components/Section';
import type { ReminderDraft } from '@/lib/reminders/reminderDraft';
import { MAX_REPEATS } from '@/lib/reminders/reminderTimes';
import { ProRow } from '@/screens/app/pro/components/ProRow';
import { findItem } from '@/services/items/item.service';
import { useSetting } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import { TimeOfDayField } from './TimeOfDayField';

export function ReminderChoices({
  control,
  itemId,
}: {
  control: Control<ReminderDraft>;
  itemId: string | null;
}) {
  const [type, repeats, isQuiet] = useWatch({ control, name: ['type', 'repeats', 'isQuiet'] });
  const isPro = useSetting('isPro');
  const hasGoal = Boolean(useRead(findItem, itemId)?.goalPerDay);
  const hasInterval = type !== 'dailyAt';

  return (
    <>
      <RowGroup>
        {hasInterval && (
          <SwitchField
            control={control}
            name="repeats"
            title="Repeat until logged"
            detail={`Up to ${MAX_REPEATS} more times`}
          />
        )}
        {hasInterval && repeats && (
          <View className="p-3">
            <TextField
              control={control}
              name="repeatMin"
              label="Minutes between repeats"
              inputMode="numeric"
            />
          </View>
        )}
        {hasInterval && (
          <SwitchField
            control={control}
            name="isQuiet"
            title="Quiet hours"
            detail="It waits until they end"
          />
        )}
        {hasInterval && isQuiet && (
          <View className="gap-3 p-3">
            <TimeOfDayField control={control} name="quietFrom" label="From" />
            <TimeOfDayField control={control} name="quietTo" label="Until" />
          </View>
        )}
        {type === 'afterLast' && hasGoal && (
          <SwitchField
            control={control}
            name="restAtGoal"
            title="Rest once today’s goal is met"
            detail="Until tomorrow, at the time of today’s first log"
          />
        )}
        {!isPro && <ProRow feature="reminderText" title="Your own text" />}
      </RowGroup>
      {isPro && (
        <TextField control={control} name="text" label="Your own text" placeholder="Optional" />
      )}
    </>
  );
}
