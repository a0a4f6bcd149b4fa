import { Switch } from 'heroui-native/switch';
import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { joinParts } from '@/lib/text/text';
import { Icon, IconChip, type IconSource } from './Icon';
import { Text, type Tone } from './Text';

export interface RowContent {
  title: string;
  detail?: string;
  detailTone?: Tone;
  /** A plain icon, for settings and actions. */
  icon?: IconSource;
  /** An icon on a tinted chip, for the user's own things. */
  chip?: IconSource;
  /** Shown at the end of the row, and pressed with it. */
  trailing?: ReactNode;
  /** A control of its own beside the row. */
  aside?: ReactNode;
}

type BaseRowProps = RowContent & Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'>;

function BaseRow({
  title,
  detail,
  detailTone = 'muted',
  icon,
  chip,
  trailing,
  aside,
  ...control
}: BaseRowProps) {
  const Frame = control.onPress ? Pressable : View;
  return (
    <View className="flex-row items-center">
      <Frame
        accessible
        aria-label={joinParts([title, detail], ', ')}
        className={cn(
          'min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3',
          control.onPress && 'active:opacity-60',
        )}
        {...control}
      >
        {icon && <Icon icon={icon} />}
        {chip && <IconChip icon={chip} />}
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          {detail ? (
            <Text variant="detail" tone={detailTone}>
              {detail}
            </Text>
          ) : null}
        </View>
        {trailing}
      </Frame>
      {aside && <View className="-ml-3 flex-row items-center pr-2">{aside}</View>}
    </View>
  );
}

/** A pressable row ends in a chevron, unless `trailing` says otherwise. */
export function Row({ onPress, ...content }: RowContent & { onPress?: () => void }) {
  if (!onPress) return <BaseRow {...content} />;
  const { trailing = <Icon icon={ChevronRight} size={18} tone="muted" /> } = content;
  return <BaseRow role="button" onPress={() => onPress()} {...content} trailing={trailing} />;
}

interface ToggleRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, trailing, ...content }: ToggleRowProps) {
  return (
    <BaseRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden className="pointer-events-none flex-row items-center gap-2">
          {trailing}
          <Switch isSelected={value} focusable={false} />
        </View>
      }
      {...content}
    />
  );
}

interface CheckRowProps extends ToggleRowProps {
  role?: 'checkbox' | 'radio';
}

export function CheckRow({ role = 'checkbox', value, onChange, ...content }: CheckRowProps) {
  return (
    <BaseRow
      role={role}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={cn(
            'size-6 items-center justify-center',
            role === 'radio' ? 'rounded-full' : 'rounded-lg',
            value ? 'bg-accent' : 'border-2 border-muted',
          )}
        >
          {value && <Icon icon={Check} size={16} tone="accent-foreground" strokeWidth={3} />}
        </View>
      }
      {...content}
    />
  );
}
