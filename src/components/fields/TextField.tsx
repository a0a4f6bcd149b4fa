import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useThemeColor } from 'heroui-native/hooks';
import { cn } from 'heroui-native/utils';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { withUniwind } from 'uniwind';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { useIsInSheet } from '../overlays/sheets';
import { Field, type FieldText } from './Field';

/** A sheet rises above the keyboard only for its own kind of input. */
const SheetTextInput = withUniwind(BottomSheetTextInput);

interface InputProps extends Omit<TextInputProps, 'onChange'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  error?: string;
}

export function Input({ label, onChange, error, className, ...props }: InputProps) {
  const input = useRef<{ focus(): void } | null | undefined>(null);
  // Focusing scrolls the field into view, so that its error is not missed.
  useEffect(() => {
    if (error) input.current?.focus();
  }, [error]);
  const [muted, accent] = useThemeColor(['muted', 'accent']);
  const NativeInput = useIsInSheet() ? SheetTextInput : TextInput;
  return (
    <NativeInput
      ref={(native: typeof input.current) => void (input.current = native)}
      aria-label={label}
      placeholderTextColor={muted}
      cursorColor={accent}
      maxFontSizeMultiplier={2}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={cn(
        'min-h-12 rounded-2xl border-2 border-transparent bg-default px-3.5 py-2.5 font-normal text-[16px] text-foreground focus:border-accent',
        props.multiline && 'min-h-24',
        error && 'border-danger focus:border-danger',
        className,
      )}
      onChangeText={onChange}
      {...props}
    />
  );
}

export function TextField({ hint, ...props }: InputProps & FieldText) {
  return (
    <Field label={props.label} hint={hint} error={props.error}>
      <Input {...props} />
    </Field>
  );
}

export function SearchField(props: InputProps) {
  return (
    <View className="justify-center">
      <Input
        role="searchbox"
        placeholder={props.label}
        autoCorrect={false}
        returnKeyType="search"
        className={cn('pl-11', props.value !== '' && 'pr-11')}
        {...props}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon icon={Search} size={18} tone="muted" />
      </View>
      {props.value !== '' && (
        <View className="absolute right-0.5">
          <IconButton isPlain icon={X} label="Clear" onPress={() => props.onChange('')} />
        </View>
      )}
    </View>
  );
}
