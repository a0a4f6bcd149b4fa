import { exampleOfTimeOfDay, timeOfDayAt } from '@/lib/time/timeOfDay';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import type { Binding } from '@/screens/shared/hooks/useDraft';

export function TimeOfDayField({ value, onChange, ...field }: Binding<string> & { label: string }) {
  return (
    <DateTimeField
      only="time"
      value={exampleOfTimeOfDay(value)}
      onChange={(at) => onChange(timeOfDayAt(at))}
      {...field}
    />
  );
}
