import { dequal } from 'dequal';
import Lock from 'lucide-react-native/icons/lock';
import { type Control, useController, useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/Chip';
import { IntervalField } from '@/components/fields/IntervalField';
import { Hint } from '@/components/Text';
import { PRO_REMINDERS } from '@/lib/pro/features';
import type { ReminderDraft } from '@/lib/reminders/reminderDraft';
import { toIntervalDraft } from '@/lib/time/interval';
import { useProGate } from '@/screens/app/pro/hooks/useProGate';
import { listActivity } from '@/services/items/item.service';
import { useSetting } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import { TimeOfDayField } from './TimeOfDayField';

const ITEM_TYPES = [
  ['afterLast', 'After last log'],
  ['dailyAt', 'Daily'],
  ['awake', 'Awake'],
] as const;

const INTERVAL_LABELS = {
  afterLast: 'Time since the last log',
  groupSilence: 'Time with nothing logged',
  awake: 'Time awake',
};

const PRESET_HOURS = { '2h': 2, '3h': 3, '4h': 4, '6h': 6, '8h': 8, '12h': 12, '1d': 24 };

export function ReminderTiming({
  control,
  groupId,
}: {
  control: Control<ReminderDraft>;
  groupId: string | null;
}) {
  const type = useWatch({ control, name: 'type' });
  const interval = useController({ control, name: 'interval' }).field;
  const isSleepOn = useSetting('healthEnabled');

  return (
    <>
      {groupId ? <ResetBy groupId={groupId} /> : <TypeChips control={control} />}
      {type === 'dailyAt' ? (
        <TimeOfDayField control={control} name="timeOfDay" label="Every day at" />
      ) : (
        <IntervalField
          control={control}
          name="interval"
          label={INTERVAL_LABELS[type]}
          hint={
            type === 'awake' && !isSleepOn ? 'This needs Sleep switched on in Settings.' : undefined
          }
          units={type === 'awake' ? ['minute', 'hour'] : ['minute', 'hour', 'day', 'week', 'month']}
        >
          <ChipRow>
            {Object.entries(PRESET_HOURS).map(([label, hours]) => {
              const preset = toIntervalDraft(hours * 60);
              return (
                <Chip
                  key={label}
                  label={label}
                  isSelected={dequal(preset, interval.value)}
                  className="grow px-0"
                  onPress={() => interval.onChange(preset)}
                />
              );
            })}
          </ChipRow>
        </IntervalField>
      )}
    </>
  );
}

function TypeChips({ control }: { control: Control<ReminderDraft> }) {
  const isPro = useSetting('isPro');
  const { value, onChange } = useController({ control, name: 'type' }).field;
  const withPro = useProGate();

  return (
    <ChipRow>
      {ITEM_TYPES.map(([type, label]) => {
        const feature = PRO_REMINDERS[type];
        const choose = () => onChange(type);
        return (
          <Chip
            key={type}
            label={label}
            icon={feature && !isPro ? Lock : undefined}
            isSelected={type === value}
            className="grow"
            onPress={feature ? () => withPro(feature, choose) : choose}
          />
        );
      })}
    </ChipRow>
  );
}

function ResetBy({ groupId }: { groupId: string }) {
  const members = useRead(listActivity).filter(({ item }) => item.groupId === groupId);
  const names = members.map(({ item }) => item.name).join(', ');
  return (
    <Hint>
      {names ? `Reset by any log of: ${names}.` : 'This group has no items to reset it yet.'}
    </Hint>
  );
}
