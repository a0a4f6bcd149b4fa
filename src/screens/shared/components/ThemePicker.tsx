import { cn } from 'heroui-native/utils';
import Lock from 'lucide-react-native/icons/lock';
import { Pressable, View } from 'react-native';
import { ScopedTheme } from 'uniwind';
import { Grid } from '@/components/Grid';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { THEME_NAMES, THEMES } from '@/lib/settings/themes';
import { chooseTheme } from '@/services/settings/settings.service';
import { useApp, useSetting } from '@/stores/useApp';
import { useTheme } from '@/stores/useTheme';
import type { ThemeName } from '@/types/settings.types';
import { useAttempt } from '../hooks/useAttempt';

export function ThemePicker() {
  return (
    <Grid>
      {THEME_NAMES.map((name) => (
        <ThemeChoice key={name} name={name} />
      ))}
    </Grid>
  );
}

function ThemeChoice({ name }: { name: ThemeName }) {
  const app = useApp();
  const attempt = useAttempt();
  const { label, isPro } = THEMES[name];
  const isLocked = !useSetting('isPro') && isPro;
  const isSelected = useTheme().name === name;

  return (
    <Pressable
      role="radio"
      aria-label={isLocked ? `${label}, needs Pro` : label}
      aria-checked={isSelected}
      className="gap-1 active:opacity-60"
      onPress={() => attempt(() => chooseTheme(app, name))}
    >
      <View
        className={cn('rounded-3xl border-2 p-0.5', isSelected ? 'border-accent' : 'border-border')}
      >
        <ScopedTheme theme={name}>
          <Miniature />
        </ScopedTheme>
      </View>
      <View className="flex-row items-center justify-center gap-1">
        {isLocked && <Icon icon={Lock} size={13} tone="muted" />}
        <Text variant="strong" tone={isSelected ? 'accent' : 'foreground'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

function Miniature() {
  return (
    <View className="gap-1.5 rounded-[20px] bg-background p-2.5">
      <View className="flex-row gap-1.5">
        {['left', 'right'].map((tile) => (
          <View key={tile} className="flex-1 items-center gap-1.5 rounded-xl bg-surface py-2.5">
            <View className="size-4 rounded-md bg-accent/60" />
            <View className="h-1 w-5 rounded-full bg-muted" />
          </View>
        ))}
      </View>
      <View className="h-3.5 rounded-full bg-accent" />
    </View>
  );
}
