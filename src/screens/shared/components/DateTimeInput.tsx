import CalendarIcon from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type PropsWithChildren, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/Button';
import { Field, type FieldText, type WithError } from '@/components/fields/Field';
import { formatClock, formatDay, formatWeekdayDate } from '@/lib/time/dateText';
import { dayOf } from '@/lib/time/day';
import { fromLocal, toLocal } from '@/lib/time/lived';
import { withPickedDate, withPickedTime } from '@/lib/time/picking';
import { useApp, useSetting, useStatus } from '@/stores/useApp';
import { useClock, useCurrentDay } from '@/stores/useClock';
import { useTheme } from '@/stores/useTheme';
import type { DatePickerProps } from '@/types/device.types';

type Part = DatePickerProps['mode'];

export interface DateTimeInputProps extends PropsWithChildren<FieldText>, WithError {
  value: number;
  onChange: (at: number, part: Part) => void;
  /** Shows and picks the time by the clock of another zone. */
  awayOffsetMin?: number | null;
  only?: Part;
}

export function DateTimeInput({
  value: at,
  onChange,
  awayOffsetMin = null,
  only,
  children,
  ...field
}: DateTimeInputProps) {
  const { DatePicker, now: getNow } = useApp().device;
  const { isDark } = useTheme();
  const uses24h = useStatus('uses24h');
  const startHour = useSetting('dayStartHour');
  const today = useClock((now) => dayOf(now, 0));
  const [open, setOpen] = useState<Part | null>(null);

  // The pickers know only the phone's zone, so another zone's time is shifted into it and back.
  const value = awayOffsetMin === null ? at : fromLocal(toLocal(at, awayOffsetMin));
  // A wheel reports each hour that it passes. Counting from here keeps those from moving the date.
  const [valueAtOpening, setValueAtOpening] = useState(value);

  const parts: Part[] = only ? [only] : ['date', 'time'];
  // The picker works in calendar dates, which before the day's start are not the user's "Today".
  const isSmallHours = useCurrentDay() !== today || dayOf(value, startHour) !== dayOf(value, 0);
  const formatDate = isSmallHours ? formatWeekdayDate : formatDay;
  const texts = { date: formatDate(dayOf(value, 0), today), time: formatClock(value, uses24h) };

  function toggle(part: Part) {
    Keyboard.dismiss();
    setValueAtOpening(value);
    setOpen(open === part ? null : part);
  }

  function pick(part: Part, picked: Date) {
    const next =
      part === 'date'
        ? withPickedDate(value, picked)
        : withPickedTime(valueAtOpening, picked, getNow(), startHour);
    onChange(awayOffsetMin === null ? next : at + toLocal(next) - toLocal(value), part);
  }

  return (
    <Field {...field}>
      <View className="flex-row flex-wrap gap-2">
        {parts.map((part) => (
          <Button
            key={part}
            variant={open === part ? 'primary' : 'secondary'}
            icon={part === 'date' ? CalendarIcon : Clock}
            label={texts[part]}
            spokenLabel={`${field.label} ${part}, ${texts[part]}`}
            className="grow rounded-2xl"
            onPress={() => toggle(part)}
          />
        ))}
      </View>
      {open && (
        <DatePicker
          key={open}
          mode={open}
          label={`Pick a ${open}`}
          value={new Date(value)}
          uses24h={uses24h}
          isDark={isDark}
          onPick={(picked) => pick(open, picked)}
          onClose={() => setOpen(null)}
        />
      )}
      {children}
    </Field>
  );
}
