import Slider from '@react-native-community/slider';
import { useThemeColor } from 'heroui-native/hooks';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { Field, type FieldText } from './Field';

interface ScaleFieldProps extends PropsWithChildren<FieldText> {
  value: number;
  onChange: (value: number) => void;
}

export function ScaleField({ value, onChange, children, ...field }: ScaleFieldProps) {
  const [accent, muted] = useThemeColor(['accent', 'muted']);
  return (
    <Field {...field}>
      <View className="flex-row items-center gap-3 pl-1">
        <Slider
          accessibilityLabel={field.label}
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
      </View>
    </Field>
  );
}
