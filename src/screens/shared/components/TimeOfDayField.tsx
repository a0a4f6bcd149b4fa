import { type FieldValues, useController } from 'react-hook-form';
import type { FieldOf, FieldText } from '@/components/fields/Field';
import { exampleOfTimeOfDay, timeOfDayAt } from '@/lib/time/timeOfDay';
import { DateTimeInput } from './DateTimeInput';

export function TimeOfDayField<Draft extends FieldValues>({
  control,
  name,
  label,
}: FieldOf<Draft, string> & FieldText) {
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
