import Slider from '@react-native-community/slider';
import { useThemeColor } from 'heroui-native/hooks';
import type { PropsWithChildren } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Repeatable } from '../BounceGuard';
import { Text } from '../Text';
import { Field, type FieldOf, type FieldText } from './Field';

export function ScaleField<Draft extends FieldValues>({
  control,
  name,
  children,
  ...text
}: PropsWithChildren<FieldOf<Draft, number | null> & FieldText>) {
  const { value, onChange } = useController({ control, name }).field;
  const [accent, muted] = useThemeColor(['accent', 'muted']);
  return (
    <Field {...text}>
      <Repeatable className="flex-row items-center gap-3 pl-1">
        <Slider
          accessibilityLabel={text.label}
          minimumValue={1}
          maximumValue={10}
          step={1}
          tapToSeek
          value={value}
          minimumTrackTintColor={accent}
          maximumTrackTintColor={muted}
          thumbTintColor={accent}
          style={{ flex: 1, height: 44 }}
          onValueChange={onChange}
        />
        <Text variant="figure" className="min-w-14 text-right">
          {value}/10
        </Text>
        {children}
      </Repeatable>
    </Field>
  );
}
