import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { RowGroup } from '@/components/Section';
import { turnOf } from '@/lib/reminders/dueTime';
import { isLongInterval, type ReminderDraft } from '@/lib/reminders/reminderDraft';
import { describeTurn } from '@/lib/reminders/reminderText';
import { MAX_REPEATS } from '@/lib/reminders/rounds';
import { ProRow } from '@/screens/app/pro/components/ProRow';
import { TimeOfDayField } from '@/screens/shared/components/TimeOfDayField';
import { findItem } from '@/services/items/item.service';
import { useApp, useSetting, useStatus } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { ReminderFacts } from '@/types/reminder.types';

const IMPORTANT = {
  android: 'Sounds in silent mode too, at the alarm’s volume',
  ios: 'Comes through a Focus, but not through the mute switch',
};

interface ReminderChoicesProps {
  control: Control<ReminderDraft>;
  itemId: string | null;
  /** Undefined while the draft breaks a rule. */
  preview: ReminderFacts | undefined;
}

export function ReminderChoices({ control, itemId, preview }: ReminderChoicesProps) {
  const { platform } = useApp().device;
  const uses24h = useStatus('uses24h');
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
            name="keepsAsking"
            title="Keep asking"
            detail={preview && `${describeTurn(turnOf(preview), uses24h)}, until you answer`}
          />
        )}
        <SwitchField
          control={control}
          name="isImportant"
          title="Important"
          detail={IMPORTANT[platform]}
        />
        {isLongInterval(preview?.minutes) && (
          <SwitchField
            control={control}
            name="hasTimeOfDay"
            title="At a time of day"
            detail="Rather than at the time of the last log"
          />
        )}
        {hasInterval && Boolean(preview?.timeOfDay) && (
          <View className="p-3">
            <TimeOfDayField control={control} name="timeOfDay" label="Arrives at" />
          </View>
        )}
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
