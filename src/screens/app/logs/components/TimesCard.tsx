import { type Control, useController } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ActionChips } from '@/components/Chip';
import { Field } from '@/components/fields/Field';
import { JUST_BEFORE } from '@/lib/logs/backdating';
import { formatZone } from '@/lib/time/dateText';
import { formatGap } from '@/lib/time/elapsed';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import { DateTimeInput } from '@/screens/shared/components/DateTimeInput';
import type { LogDraft } from '@/services/logs/logDraft.service';
import { useApp } from '@/stores/useApp';

const CHIPS_THAT_FIT = 4;

export function TimesCard({
  control,
  isDuration,
}: {
  control: Control<LogDraft>;
  isDuration: boolean;
}) {
  const app = useApp();
  const start = useController({ control, name: 'at' });
  const { value: at, onChange: setAt } = start.field;
  const { value: endAt, onChange: setEndAt } = useController({ control, name: 'endAt' }).field;
  const zone = useController({ control, name: 'awayOffsetMin' }).field;

  // Another date moves the whole of a duration, and another time only its start.
  function changeStart(to: number, part: 'date' | 'time') {
    if (part === 'date' && endAt !== null) setEndAt(endAt + to - at);
    setAt(to);
  }

  const backdates = JUST_BEFORE.slice(0, CHIPS_THAT_FIT).map(({ label, ms }) => ({
    label,
    onPress() {
      zone.onChange(null);
      setAt(app.now() - ms);
    },
  }));

  return (
    <Card>
      <DateTimeInput
        value={at}
        onChange={changeStart}
        error={start.fieldState.error}
        awayOffsetMin={zone.value}
        hint={
          zone.value === null
            ? undefined
            : `By the clock where it was logged, ${formatZone(zone.value)}`
        }
        label={isDuration ? 'Start' : 'When'}
      >
        <ActionChips actions={backdates} />
      </DateTimeInput>
      {endAt !== null && (
        <DateTimeField
          control={control}
          name="endAt"
          awayOffsetMin={zone.value}
          label="End"
          hint={endAt >= at ? `Lasted ${formatGap(at, endAt)}` : undefined}
        />
      )}
      {isDuration && endAt === null && (
        <Field label="End" hint="It is still running.">
          <Button variant="secondary" label="Set an end time" onPress={() => setEndAt(app.now())} />
        </Field>
      )}
    </Card>
  );
}
