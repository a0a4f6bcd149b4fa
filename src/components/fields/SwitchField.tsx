import { type FieldValues, useController } from 'react-hook-form';
import { type RowContent, SwitchRow } from '../Row';
import type { FieldOf } from './Field';

export function SwitchField<Draft extends FieldValues>({
  control,
  name,
  ...row
}: FieldOf<Draft, boolean> & RowContent) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow value={value} onChange={onChange} {...row} />;
}
