import Gauge from 'lucide-react-native/icons/gauge';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/fields/Field';
import { ScaleField } from '@/components/fields/ScaleField';
import type { Binding } from '@/screens/shared/hooks/useDraft';

export function OptionalScale({ value, onChange }: Binding<number | null>) {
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
    <ScaleField label="Scale" value={value} onChange={onChange}>
      <IconButton isPlain icon={X} label="Remove the scale" onPress={() => onChange(null)} />
    </ScaleField>
  );
}
