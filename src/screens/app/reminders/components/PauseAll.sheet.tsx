import { millisecondsInWeek } from 'date-fns/constants';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { pauseAllReminders } from '@/services/reminders/putOff.service';
import { useApp } from '@/stores/useApp';
import { useNow } from '@/stores/useClock';

export function PauseAllSheet() {
  const app = useApp();
  const close = useCloseSheet();
  const form = useForm({ defaultValues: { at: useNow() + millisecondsInWeek } });
  const { isDirty } = form.formState;

  const save = useSubmit(form, ({ at }) => {
    pauseAllReminders(app, at);
    close();
  });

  return (
    <Sheet title="Pause all reminders" hasChanges={isDirty}>
      <DateTimeField
        control={form.control}
        name="at"
        label="Until"
        only="date"
        hint="They start again by themselves that day. Whatever is overdue by then asks once that morning."
      />
      <Button label="Pause" onPress={save} />
    </Sheet>
  );
}
