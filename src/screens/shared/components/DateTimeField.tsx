import { type FieldValues, useController } from 'react-hook-form';
import type { FieldOf } from '@/components/fields/Field';
import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';

export function DateTimeField<Draft extends FieldValues>({
  control,
  name,
  ...input
}: FieldOf<Draft, number | null> & Omit<DateTimeInputProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeInput
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error}
      {...input}
    />
  );
}
