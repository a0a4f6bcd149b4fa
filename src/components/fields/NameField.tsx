import { type FieldValues, useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { SheetModal, useSheet } from '../overlays/SheetModal';
import { Field, type FieldOf } from './Field';
import { IconPickerSheet } from './IconPicker.sheet';
import { Input } from './Input';

interface NameFieldProps<Draft extends FieldValues> extends FieldOf<Draft, string> {
  iconName: FieldOf<Draft, string>['name'];
  label?: string;
}

/** A name, with the button for its icon beside it. */
export function NameField<Draft extends FieldValues>({
  control,
  name,
  iconName,
  label = 'Name',
}: NameFieldProps<Draft>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const icon = useController({ control, name: iconName }).field;
  const picker = useSheet();

  return (
    <Field label={label} error={fieldState.error}>
      <View className="flex-row gap-2">
        <Pressable
          role="button"
          aria-label="Change icon"
          className="w-12 items-center justify-center rounded-2xl bg-accent/10 active:opacity-60"
          onPress={picker.open}
        >
          <Icon icon={icon.value} size={24} tone="accent" />
        </Pressable>
        <Input
          ref={ref}
          label={label}
          className="min-w-0 flex-1"
          value={value}
          onChangeText={onChange}
        />
      </View>
      <SheetModal {...picker}>
        <IconPickerSheet selected={icon.value} onPick={icon.onChange} />
      </SheetModal>
    </Field>
  );
}
