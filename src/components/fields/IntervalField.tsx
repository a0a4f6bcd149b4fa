import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { IntervalDraft, IntervalUnit } from '@/lib/time/interval';
import { Button } from '../Button';
import { ChoiceSheet } from '../overlays/Choice.sheet';
import { useSheets } from '../overlays/sheets';
import { Field, type FieldText } from './Field';
import { Input } from './Input';

interface IntervalFieldProps extends PropsWithChildren<FieldText> {
  units: IntervalUnit[];
  value: IntervalDraft;
  onChange: (value: IntervalDraft) => void;
}

/** A number and its unit. Children, such as presets, go above them. */
export function IntervalField({ units, value, onChange, children, ...field }: IntervalFieldProps) {
  const sheets = useSheets();

  const chooseUnit = () =>
    sheets.open(
      <ChoiceSheet
        title={field.label}
        choices={units.map((unit) => ({ value: unit, title: `${unit}s` }))}
        chosen={value.unit}
        onChoose={(unit) => onChange({ ...value, unit })}
      />,
    );

  return (
    <Field {...field}>
      {children}
      <View className="flex-row gap-2">
        <Input
          label={field.label}
          error={field.error}
          placeholder="None"
          inputMode="decimal"
          className="min-w-0 flex-1"
          value={value.amount}
          onChange={(amount) => onChange({ ...value, amount })}
        />
        <Button
          variant="secondary"
          icon={ChevronsUpDown}
          label={`${value.unit}s`}
          spokenLabel={`In ${value.unit}s`}
          className="min-w-32 rounded-2xl"
          onPress={chooseUnit}
        />
      </View>
    </Field>
  );
}
