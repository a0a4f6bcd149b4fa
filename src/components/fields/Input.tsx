import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useThemeColor } from 'heroui-native/hooks';
import { cn } from 'heroui-native/utils';
import { useEffect, useRef, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { withUniwind } from 'uniwind';
import { useIsInSheet } from '../overlays/sheets';

/** A sheet rises above the keyboard only for its own kind of input. */
const SheetTextInput = withUniwind(BottomSheetTextInput);

export interface InputProps extends Omit<TextInputProps, 'onChange'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  error?: string;
}

export function Input({ label, onChange, error, autoFocus, className, ...props }: InputProps) {
  const [muted, accent] = useThemeColor(['muted', 'accent']);
  const isInSheet = useIsInSheet();
  const input = useRef<{ focus(): void } | null | undefined>(null);
  const [isFocused, setIsFocused] = useState(false);

  // Focusing scrolls the field into view, so that its error is not missed.
  useEffect(() => {
    if (error) input.current?.focus();
  }, [error]);

  // A sheet notices only a keyboard that comes up, so one that is still on screen has to go first.
  useEffect(() => {
    if (autoFocus && isInSheet) void focusAfterKeyboardHides();

    async function focusAfterKeyboardHides() {
      await KeyboardController.dismiss();
      input.current?.focus();
    }
  }, [autoFocus, isInSheet]);

  const NativeInput = isInSheet ? SheetTextInput : TextInput;
  return (
    <NativeInput
      ref={(native: typeof input.current) => void (input.current = native)}
      aria-label={label}
      autoFocus={autoFocus && !isInSheet}
      placeholderTextColor={muted}
      cursorColor={accent}
      maxFontSizeMultiplier={2}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={cn(
        'min-h-12 rounded-2xl border-2 border-transparent bg-default px-3.5 py-2.5 font-normal text-[16px] text-foreground',
        props.multiline && 'min-h-24',
        isFocused && 'border-accent',
        error && 'border-danger',
        className,
      )}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      {...props}
    />
  );
}
