import { View } from 'react-native';
import type { IntervalDraft, IntervalUnit } from '@/lib/interval';
import { Chip, ChipRow } from '../Chip';
import { Field, type FieldText } from './Field';
import { Input } from './TextField';

interface IntervalFieldProps extends FieldText {
  units: IntervalUnit[];
  value: IntervalDraft;
  onChange: (value: IntervalDraft) => void;
}

export function IntervalField({ units, value, onChange, ...field }: IntervalFieldProps) {
  const offered = units.includes(value.unit) ? units : [...units, value.unit];
  return (
    <Field {...field}>
      <ChipRow>
        <Input
          label={field.label}
          inputMode="decimal"
          className="w-18"
          value={value.amount}
          onChange={(amount) => onChange({ ...value, amount })}
        />
        {offered.map((unit) => (
          <View key={unit} className="justify-center">
            <Chip
              label={`${unit}s`}
              isSelected={unit === value.unit}
              onPress={() => onChange({ ...value, unit })}
            />
          </View>
        ))}
      </ChipRow>
    </Field>
  );
}
