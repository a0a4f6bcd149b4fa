import { type FieldValues, useController } from 'react-hook-form';
import { Chip, ChipRow } from '../Chip';
import type { FieldOf } from './Field';

interface ChoiceChipsProps<Draft extends FieldValues> extends FieldOf<Draft, string | null> {
  /** Each value's label. */
  choices: Record<string, string>;
}

export function ChoiceChips<Draft extends FieldValues>({
  control,
  name,
  choices,
}: ChoiceChipsProps<Draft>) {
  const { value: chosen, onChange } = useController({ control, name }).field;
  return (
    <ChipRow>
      {Object.entries(choices).map(([value, label]) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === chosen}
          className="grow"
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}
