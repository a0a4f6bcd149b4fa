import { Chip as HeroChip } from 'heroui-native/chip';
import { cn } from 'heroui-native/utils';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { Icon, type IconSource } from './Icon';

interface ChipProps extends Action {
  icon?: IconSource;
  /** Given when the chip is one of several choices. */
  isSelected?: boolean;
  className?: string;
}

export function Chip({ label, icon, isSelected, className, onPress }: ChipProps) {
  const tone = isSelected ? 'accent-foreground' : 'foreground';
  return (
    <HeroChip
      color={isSelected ? 'accent' : 'default'}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      className={cn(
        'min-h-11 min-w-11 max-w-full gap-1.5 rounded-full px-4 active:opacity-60',
        className,
      )}
      onPress={() => onPress()}
    >
      {icon && <Icon icon={icon} size={16} tone={tone} />}
      <HeroChip.Label numberOfLines={1} className="shrink font-semibold">
        {label}
      </HeroChip.Label>
    </HeroChip>
  );
}

export function ChipRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** Shortcuts that share one line. */
export function ActionChips({ actions }: { actions: Action[] }) {
  if (actions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {actions.map((action) => (
        <Chip key={action.label} {...action} className="grow px-1" />
      ))}
    </View>
  );
}
