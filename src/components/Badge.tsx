import { cn } from 'heroui-native/utils';
import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

const GROUNDS = {
  muted: 'bg-default',
  accent: 'bg-accent/10',
  success: 'bg-success/10',
  warning: 'bg-warning/10',
};

interface BadgeProps {
  label: string;
  icon?: IconSource;
  tone?: keyof typeof GROUNDS;
  /** Keeps to one low line, for a space of fixed height. */
  isCompact?: boolean;
}

const COMPACT = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.25 };

export function Badge({ label, icon, tone = 'muted', isCompact }: BadgeProps) {
  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1 rounded-xl px-1.5 py-0.5',
        GROUNDS[tone],
      )}
    >
      {icon && <Icon icon={icon} size={12} tone={tone} strokeWidth={2.5} />}
      <Text variant="caption" tone={tone} className="shrink" {...(isCompact && COMPACT)}>
        {label}
      </Text>
    </View>
  );
}
