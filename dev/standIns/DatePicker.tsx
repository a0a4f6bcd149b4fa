import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { DatePickerProps } from '@/types/device.types';

export function BrowserDatePicker({ mode, label, value, isDark, onPick }: DatePickerProps) {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  return (
    <input
      autoFocus
      type={mode}
      aria-label={label}
      className="date-picker"
      style={{ colorScheme: isDark ? 'dark' : 'light' }}
      defaultValue={format(value, pattern)}
      onChange={(event) => {
        const picked = parse(event.target.value, pattern, value);
        if (isValid(picked)) onPick(picked);
      }}
    />
  );
}
