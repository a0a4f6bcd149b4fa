import { dequal } from 'dequal';
import Lock from 'lucide-react-native/icons/lock';
import { Chip, ChipRow } from '@/components/Chip';
import { IntervalField } from '@/components/fields/IntervalField';
import { Hint } from '@/components/Text';
import { PRO_REMINDERS } from '@/lib/pro/features';
import type { ReminderDraft } from '@/lib/reminders/reminderDraft';
import { toIntervalDraft } from '@/lib/time/interval';
import { useProGate } from '@/screens/app/pro/hooks/usePaywall';
import type { DraftForm } from '@/screens/shared/hooks/useDraft';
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
  form,
  groupId,
}: {
  form: DraftForm<ReminderDraft>;
  groupId: string | null;
}) {
  const { type, interval } = form.values;
  const isSleepOn = useSetting('healthEnabled');

  return (
    <>
      {groupId ? <ResetBy groupId={groupId} /> : <TypeChips form={form} />}
      {type === 'dailyAt' ? (
        <TimeOfDayField label="Every day at" {...form.bind('timeOfDay')} />
      ) : (
        <IntervalField
          label={INTERVAL_LABELS[type]}
          hint={
            type === 'awake' && !isSleepOn ? 'This needs Sleep switched on in Settings.' : undefined
          }
          units={type === 'awake' ? ['minute', 'hour'] : ['minute', 'hour', 'day', 'week', 'month']}
          {...form.bind('interval')}
        >
          <ChipRow>
            {Object.entries(PRESET_HOURS).map(([label, hours]) => {
              const preset = toIntervalDraft(hours * 60);
              return (
                <Chip
                  key={label}
                  label={label}
                  isSelected={dequal(preset, interval)}
                  className="grow px-0"
                  onPress={() => form.set('interval', preset)}
                />
              );
            })}
          </ChipRow>
        </IntervalField>
      )}
    </>
  );
}

function TypeChips({ form }: { form: DraftForm<ReminderDraft> }) {
  const isPro = useSetting('isPro');
  const withPro = useProGate();

  return (
    <ChipRow>
      {ITEM_TYPES.map(([type, label]) => {
        const feature = PRO_REMINDERS[type];
        const choose = () => form.set('type', type);
        return (
          <Chip
            key={type}
            label={label}
            icon={feature && !isPro ? Lock : undefined}
            isSelected={type === form.values.type}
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
