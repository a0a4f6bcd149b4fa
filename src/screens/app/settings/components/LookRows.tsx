import SunMoon from 'lucide-react-native/icons/sun-moon';
import { View } from 'react-native';
import { SwitchRow } from '@/components/Row';
import { Text } from '@/components/Text';
import { ThemePicker } from '@/screens/shared/components/ThemePicker';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { chooseTheme } from '@/services/settings/settings.service';
import { useApp, useSetting } from '@/stores/useApp';
import { useTheme } from '@/stores/useTheme';
import type { SettingProps } from './settingProps';

export function ThemeRow({ title }: SettingProps) {
  return (
    <View className="gap-3 p-4">
      <Text variant="label">{title}</Text>
      <ThemePicker />
    </View>
  );
}

export function FollowPhoneRow({ title }: SettingProps) {
  const app = useApp();
  const attempt = useAttempt();
  const { name } = useTheme();
  return (
    <SwitchRow
      icon={SunMoon}
      title={title}
      detail="Light or dark, as your phone is"
      value={useSetting('theme') === 'system'}
      onChange={(follows) => attempt(() => chooseTheme(app, follows ? 'system' : name))}
    />
  );
}
