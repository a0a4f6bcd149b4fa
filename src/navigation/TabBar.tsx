import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ToastFloor } from '@/components/overlays/ToastFloor';
import { Text } from '@/components/Text';
import type { TabParams } from '@/types/navigation.types';

const ICONS = { Today: LayoutGrid, Timeline: Hourglass, History: CalendarDays, Map: MapIcon };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  function select(key: string, name: string) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  const tabs = state.routes.map(({ key, name }, index) => {
    const icon = ICONS[name as keyof TabParams];
    const isSelected = index === state.index;
    const tone = isSelected ? 'foreground' : 'muted';
    return (
      <Pressable
        key={name}
        role="tab"
        aria-label={name}
        aria-selected={isSelected}
        className="flex-1 items-center justify-center gap-0.5 self-stretch active:opacity-60"
        onPress={() => select(key, name)}
      >
        <Icon icon={icon} size={28} tone={tone} strokeWidth={isSelected ? 2.4 : 1.7} />
        <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {name}
        </Text>
      </Pressable>
    );
  });

  return (
    <View className="rounded-t-3xl bg-surface" style={{ paddingBottom: insets.bottom }}>
      <ToastFloor role="tablist" className="h-20 flex-row items-center px-2">
        {tabs.slice(0, 2)}
        <Pressable
          role="button"
          aria-label="Quick Log"
          className="mx-1.5 size-16 items-center justify-center rounded-full bg-accent active:opacity-70"
          onPress={() => navigation.navigate('QuickLog')}
        >
          <Icon icon={Plus} size={34} tone="accent-foreground" />
        </Pressable>
        {tabs.slice(2)}
      </ToastFloor>
    </View>
  );
}
