import Gauge from 'lucide-react-native/icons/gauge';
import X from 'lucide-react-native/icons/x';
import { type Control, useController } from 'react-hook-form';
import { IconButton } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/fields/Field';
import { ScaleField } from '@/components/fields/ScaleField';
import type { LogDraft } from '@/services/logs/logDraft.service';

export function OptionalScale({ control }: { control: Control<LogDraft> }) {
  const { value, onChange } = useController({ control, name: 'scale' }).field;
  if (value === null) {
    return (
      <Field label="Scale">
        <ChipRow>
          <Chip icon={Gauge} label="Rate it from 1 to 10" onPress={() => onChange(5)} />
        </ChipRow>
      </Field>
    );
  }
  return (
    <ScaleField label="Scale" control={control} name="scale">
      <IconButton isPlain icon={X} label="Remove the scale" onPress={() => onChange(null)} />
    </ScaleField>
  );
}
