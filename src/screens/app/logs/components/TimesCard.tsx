import { type Control, useController } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ActionChips } from '@/components/Chip';
import { Field } from '@/components/fields/Field';
import { BACKDATES } from '@/lib/logs/backdating';
import { formatGap } from '@/lib/time/elapsed';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import type { LogDraft } from '@/services/logs/logDraft.service';
import { useApp } from '@/stores/useApp';

export function TimesCard({
  control,
  isDuration,
}: {
  control: Control<LogDraft>;
  isDuration: boolean;
}) {
  const app = useApp();
  const { value: at, onChange: setAt } = useController({ control, name: 'at' }).field;
  const { value: endAt, onChange: setEndAt } = useController({ control, name: 'endAt' }).field;
  const backdates = BACKDATES.map(({ label, ms }) => ({
    label,
    onPress: () => setAt(app.now() - ms),
  }));

  return (
    <Card>
      <DateTimeField control={control} name="at" label={isDuration ? 'Start' : 'When'}>
        <ActionChips actions={backdates} />
      </DateTimeField>
      {endAt !== null && (
        <DateTimeField
          control={control}
          name="endAt"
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
