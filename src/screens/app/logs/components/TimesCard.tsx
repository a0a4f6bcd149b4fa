import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ActionChips } from '@/components/Chip';
import { Field } from '@/components/fields/Field';
import { BACKDATES } from '@/lib/logs/backdating';
import { formatGap } from '@/lib/time/elapsed';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import type { DraftForm } from '@/screens/shared/hooks/useDraft';
import type { LogDraft } from '@/services/logs/logDraft.service';
import { useApp } from '@/stores/useApp';

export function TimesCard({
  form,
  isDuration,
}: {
  form: DraftForm<LogDraft>;
  isDuration: boolean;
}) {
  const app = useApp();
  const { at, endAt } = form.values;
  const backdates = BACKDATES.map(({ label, ms }) => ({
    label,
    onPress: () => form.set('at', app.now() - ms),
  }));

  return (
    <Card>
      <DateTimeField label={isDuration ? 'Start' : 'When'} {...form.bind('at')}>
        <ActionChips actions={backdates} />
      </DateTimeField>
      {endAt !== null && (
        <DateTimeField
          label="End"
          hint={endAt >= at ? `Lasted ${formatGap(at, endAt)}` : undefined}
          {...form.bind('endAt')}
          value={endAt}
        />
      )}
      {isDuration && endAt === null && (
        <Field label="End" hint="It is still running.">
          <Button
            variant="secondary"
            label="Set an end time"
            onPress={() => form.set('endAt', app.now())}
          />
        </Field>
      )}
    </Card>
  );
}
