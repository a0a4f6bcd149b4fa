import { View } from 'react-native';
import { type Action, Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconSource;
  title: string;
  message: string;
  action: Action;
}

/** Something that needs the user's attention, with the button that deals with it. */
export function Banner({ icon, title, message, action }: BannerProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-3 rounded-3xl border border-warning/60 bg-surface p-4">
      <Icon icon={icon} tone="warning" />
      <View accessible role="alert" className="min-w-32 flex-1">
        <Text className="font-semibold">{title}</Text>
        <Text variant="detail">{message}</Text>
      </View>
      <Button {...action} className="min-w-16" />
    </View>
  );
}
