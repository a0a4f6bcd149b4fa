import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { useSheets } from '../overlays/sheets';
import { Field } from './Field';
import { IconPickerSheet } from './IconPicker.sheet';
import { Input } from './Input';

interface NameFieldProps {
  label?: string;
  name: { value: string; onChange: (name: string) => void; error?: string };
  icon: { value: string; onChange: (icon: string) => void };
}

/** A name, with the button for its icon beside it. */
export function NameField({ label = 'Name', name, icon }: NameFieldProps) {
  const sheets = useSheets();
  return (
    <Field label={label} error={name.error}>
      <View className="flex-row gap-2">
        <Pressable
          role="button"
          aria-label="Change icon"
          className="w-12 items-center justify-center rounded-2xl bg-accent/10 active:opacity-60"
          onPress={() =>
            sheets.open(<IconPickerSheet selected={icon.value} onPick={icon.onChange} />)
          }
        >
          <Icon icon={icon.value} size={24} tone="accent" />
        </Pressable>
        <Input label={label} className="min-w-0 flex-1" {...name} />
      </View>
    </Field>
  );
}
