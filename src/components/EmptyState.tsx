import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { type Action, Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-3 size-24 items-center justify-center rounded-full bg-accent/10">
        <Icon icon={icon} size={48} tone="accent" strokeWidth={1.5} />
      </View>
      <Text role="heading" variant="subtitle" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-4 px-6" />}
    </View>
  );
}

export function NothingFound({ onClear }: { onClear: () => void }) {
  return (
    <EmptyState
      icon={Search}
      title="Nothing found"
      message="Try another word."
      action={{ label: 'Show everything', onPress: onClear }}
    />
  );
}
