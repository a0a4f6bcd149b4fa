import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { latest } from '@/lib/collections';
import { summarizeReminders } from '@/lib/reminders/reminderText';
import { joinParts } from '@/lib/text/text';
import { formatElapsed } from '@/lib/time/elapsed';
import type { TodaySection } from '@/services/today/today.service';
import { useClock } from '@/stores/useClock';

export function GroupHeader({ section: { name, group, reminders } }: { section: TodaySection }) {
  const navigation = useNavigation();
  const lastAt = latest(reminders.map((reminder) => reminder.lastAt));
  const { hasReminder, overdue } = useClock((now) => summarizeReminders(reminders, now));
  const silence = useClock((now) =>
    hasReminder && lastAt !== null ? `silent ${formatElapsed(lastAt, now)}` : null,
  );

  return (
    <Pressable
      role="button"
      aria-label={joinParts(
        [`Group ${name}`, silence, overdue ?? (hasReminder && 'reminder set')],
        ', ',
      )}
      hitSlop={{ top: 10 }}
      className="min-h-8.5 flex-row items-center gap-1.5 px-2 active:opacity-60"
      onPress={() =>
        group ? navigation.navigate('Group', { groupId: group.id }) : navigation.navigate('MyItems')
      }
    >
      <Text variant="heading" numberOfLines={1} className="min-w-14 flex-1">
        {name}
      </Text>
      <Text
        variant="detail"
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
        className="shrink"
      >
        {silence}
      </Text>
      {overdue !== null && <Badge isCompact icon={Bell} tone="warning" label={overdue} />}
      {hasReminder && overdue === null && <Icon icon={Bell} size={14} tone="muted" />}
      <Icon icon={ChevronRight} size={16} tone="muted" />
    </Pressable>
  );
}
