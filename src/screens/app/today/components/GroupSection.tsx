import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Grid } from '@/components/Grid';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { summarizeReminders } from '@/lib/reminders/reminderText';
import { joinParts } from '@/lib/text/text';
import { formatElapsed } from '@/lib/time/elapsed';
import type { Tile } from '@/lib/today/tile';
import type { TodaySection } from '@/services/today/today.service';
import { useClock } from '@/stores/useClock';
import { ItemTile } from './ItemTile';

export function GroupSection({ section }: { section: TodaySection }) {
  const draw = (tile: Tile) => <ItemTile key={tile.item.id} tile={tile} />;
  return (
    <View className="-mt-2">
      <GroupHeader section={section} />
      <View className="gap-3">
        {section.tiles.filter(({ steps }) => steps).map(draw)}
        <Grid>{section.tiles.filter(({ steps }) => !steps).map(draw)}</Grid>
      </View>
    </View>
  );
}

function GroupHeader({ section: { name, group, lastAt, reminders } }: { section: TodaySection }) {
  const navigation = useNavigation();
  const { silence, hasReminder, overdue } = useClock((now) => ({
    silence: lastAt === null ? null : `silent ${formatElapsed(lastAt, now)}`,
    ...summarizeReminders(reminders, now),
  }));

  return (
    <Pressable
      role="button"
      aria-label={joinParts(
        [`Group ${name}`, silence, overdue ?? (hasReminder && 'reminder set')],
        ', ',
      )}
      className="min-h-11 flex-row items-center gap-1.5 px-2 active:opacity-60"
      onPress={() =>
        group ? navigation.navigate('Group', { groupId: group.id }) : navigation.navigate('MyItems')
      }
    >
      <Text variant="heading" numberOfLines={1} className="min-w-20 flex-1">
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
