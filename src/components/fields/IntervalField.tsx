import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { PropsWithChildren } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import type { IntervalDraft, IntervalUnit } from '@/lib/time/interval';
import { Button } from '../Button';
import { ChoiceSheet } from '../overlays/Choice.sheet';
import { SheetModal, useSheet } from '../overlays/SheetModal';
import { Field, type FieldOf, type FieldText } from './Field';
import { Input } from './Input';

interface IntervalFieldProps<Draft extends FieldValues>
  extends PropsWithChildren<FieldText>, FieldOf<Draft, IntervalDraft> {
  units: IntervalUnit[];
}

/** A number and its unit. Children, such as presets, go above them. */
export function IntervalField<Draft extends FieldValues>({
  control,
  name,
  units,
  children,
  ...text
}: IntervalFieldProps<Draft>) {
  const { field, fieldState } = useController({ control, name });
  const value: IntervalDraft = field.value;
  const unitPicker = useSheet();

  return (
    <Field {...text} error={fieldState.error}>
      {children}
      <View className="flex-row gap-2">
        <Input
          label={text.label}
          placeholder="None"
          inputMode="decimal"
          className="min-w-0 flex-1"
          value={value.amount}
          onChangeText={(amount) => field.onChange({ ...value, amount })}
        />
        <Button
          variant="secondary"
          icon={ChevronsUpDown}
          label={`${value.unit}s`}
          spokenLabel={`In ${value.unit}s`}
          className="min-w-32 rounded-2xl"
          onPress={unitPicker.open}
        />
      </View>
      <SheetModal {...unitPicker}>
        <ChoiceSheet
          title={text.label}
          choices={units.map((unit) => ({ value: unit, title: `${unit}s` }))}
          chosen={value.unit}
          onChoose={(unit) => field.onChange({ ...value, unit })}
        />
      </SheetModal>
    </Field>
  );
}
