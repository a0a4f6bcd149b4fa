import { type FieldValues, useController } from 'react-hook-form';
import { Field, type FieldOf, type FieldText } from './Field';
import { Input, type InputProps } from './Input';

export function TextField<Draft extends FieldValues>({
  control,
  name,
  hint,
  ...input
}: FieldOf<Draft, string | null> & FieldText & InputProps) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <Field label={input.label} hint={hint} error={fieldState.error}>
      <Input ref={ref} value={value} onChangeText={onChange} {...input} />
    </Field>
  );
}
