import { dequal } from 'dequal';
import Lock from 'lucide-react-native/icons/lock';
import { type Control, useController, useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/Chip';
import { IntervalField } from '@/components/fields/IntervalField';
import { PRO_REMINDERS } from '@/lib/pro/features';
import type { ReminderDraft } from '@/lib/reminders/reminderDraft';
import { MINUTES_IN, toIntervalDraft } from '@/lib/time/interval';
import { TimeOfDayField } from '@/screens/shared/components/TimeOfDayField';
import { useProGate } from '@/screens/shared/hooks/useProGate';
import { useSetting } from '@/stores/useApp';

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

const { hour, day, week, month } = MINUTES_IN;
const PRESET_ROWS: Record<string, number>[] = [
  {
    '2h': 2 * hour,
    '3h': 3 * hour,
    '4h': 4 * hour,
    '6h': 6 * hour,
    '8h': 8 * hour,
    '12h': 12 * hour,
  },
  { '1d': day, '3d': 3 * day, '1w': week, '2w': 2 * week, '1mo': month, '3mo': 3 * month },
];

export function ReminderTiming({
  control,
  groupId,
}: {
  control: Control<ReminderDraft>;
  groupId: string | null;
}) {
  const type = useWatch({ control, name: 'type' });

  return (
    <>
      {groupId === null && <TypeChips control={control} />}
      {type === 'dailyAt' ? (
        <TimeOfDayField control={control} name="timeOfDay" label="Every day at" />
      ) : (
        <IntervalField
          control={control}
          name="interval"
          label={INTERVAL_LABELS[type]}
          units={type === 'awake' ? ['minute', 'hour'] : ['minute', 'hour', 'day', 'week', 'month']}
        >
          <Presets
            control={control}
            rows={type === 'awake' ? PRESET_ROWS.slice(0, 1) : PRESET_ROWS}
          />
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

function Presets({ control, rows }: { control: Control<ReminderDraft>; rows: typeof PRESET_ROWS }) {
  const { value, onChange } = useController({ control, name: 'interval' }).field;
  return rows.map((presets, index) => (
    <ChipRow key={index}>
      {Object.entries(presets).map(([label, minutes]) => (
        <Chip
          key={label}
          label={label}
          isSelected={dequal(toIntervalDraft(minutes), value)}
          className="grow px-0"
          onPress={() => onChange(toIntervalDraft(minutes))}
        />
      ))}
    </ChipRow>
  ));
}
