import { useController } from 'react-hook-form';
import type { FieldOf, FieldText } from '@/components/fields/Field';
import type { ReminderDraft } from '@/lib/reminders/reminderDraft';
import { exampleOfTimeOfDay, timeOfDayAt } from '@/lib/time/timeOfDay';
import { DateTimeInput } from '@/screens/shared/components/DateTimeInput';

export function TimeOfDayField({
  control,
  name,
  label,
}: FieldOf<ReminderDraft, string> & FieldText) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeInput
      only="time"
      label={label}
      error={fieldState.error}
      value={exampleOfTimeOfDay(field.value)}
      onChange={(at) => field.onChange(timeOfDayAt(at))}
    />
  );
}
