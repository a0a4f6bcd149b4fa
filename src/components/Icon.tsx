import { useThemeColor } from 'heroui-native/hooks';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { createElement } from 'react';
import { View } from 'react-native';
import { ITEM_ICONS } from './itemIcons';
import type { Tone } from './Text';

/** An icon, or the stored name of one. */
export type IconSource = LucideIcon | string;

interface IconProps {
  icon: IconSource;
  size?: number;
  tone?: Tone;
  strokeWidth?: number;
}

/** A map, since an object would also answer to a name such as "constructor". */
const ICONS_BY_NAME = new Map(Object.entries(ITEM_ICONS));
const iconNamed = (name: string) => ICONS_BY_NAME.get(name) ?? CircleDot;

export function Icon({ icon, size = 20, tone = 'foreground', strokeWidth }: IconProps) {
  const color = useThemeColor(tone);
  const drawing = typeof icon === 'string' ? iconNamed(icon) : icon;
  return <View aria-hidden>{createElement(drawing, { size, color, strokeWidth })}</View>;
}

export function IconChip({ icon, isSolid = false }: { icon: IconSource; isSolid?: boolean }) {
  return (
    <View
      className={cn(
        'size-10 items-center justify-center rounded-xl',
        isSolid ? 'bg-accent' : 'bg-accent/10',
      )}
    >
      <Icon icon={icon} tone={isSolid ? 'accent-foreground' : 'accent'} />
    </View>
  );
}
