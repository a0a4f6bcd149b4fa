import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '@/types/device.types';

function InlinePicker({ mode, label, value, isDark, onPick }: DatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={isDark ? 'dark' : 'light'}
      value={value}
      style={{ alignSelf: 'center' }}
      onValueChange={(_, picked) => onPick(picked)}
    />
  );
}

function DialogPicker({ mode, value, uses24h, onPick, onClose }: DatePickerProps) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24h,
      onDismiss: onClose,
      onValueChange(_, picked) {
        onClose();
        onPick(picked);
      },
    }),
  );
  useEffect(() => open(), []);
  return null;
}

export const PhoneDatePicker = Platform.OS === 'ios' ? InlinePicker : DialogPicker;
