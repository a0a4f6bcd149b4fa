import { cn } from 'heroui-native/utils';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon, IconChip } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatPages } from '@/lib/books/bookText';
import { currentPage } from '@/lib/books/pace';
import type { Tile, TileText } from '@/lib/today/tile';

export interface TileFaceProps {
  tile: Tile;
  text: TileText;
  isPressed: boolean;
}

/** Its height depends on the item's settings, never on its logs, so a tap moves nothing. */
export function TileFace({ tile, text, isPressed }: TileFaceProps) {
  const { item, reading } = tile;
  const hasLimit = item.maxLogs !== null || item.maxAmount !== null;
  const canTally = item.kind === 'duration' || item.usualAmount !== null || item.asks === 'amount';
  const canWarn = hasLimit || item.cooldownMin !== null || tile.reminders.length > 0;

  return (
    <View
      className={cn(
        'grow items-center rounded-3xl px-0.5 pt-4 pb-3',
        isPressed ? 'bg-default' : 'bg-surface',
      )}
    >
      <View className="mb-1.5">
        <IconChip icon={item.icon} isSolid={tile.runningSince !== null} />
        {text.isMet && (
          <View className="absolute -right-1.5 -bottom-1 rounded-full border-2 border-surface bg-accent p-0.5">
            <Icon icon={Check} size={11} tone="accent-foreground" strokeWidth={4} />
          </View>
        )}
      </View>
      <Text variant="strong" numberOfLines={2} className="max-w-full px-1.5 text-center">
        {item.name}
      </Text>
      <Text
        variant="detail"
        tone={tile.lastAt === null ? 'muted' : 'accent'}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="font-medium"
      >
        {text.elapsed}
      </Text>
      {(canTally || text.tally !== null) && <SmallLine text={text.tally} />}
      {item.kind === 'list' && <SmallLine text={text.lastMember} />}
      {reading && (
        <View className="items-center gap-0.5 self-stretch px-3 pt-1">
          <ProgressBar fraction={currentPage(reading) / reading.totalPages} />
          <SmallLine text={formatPages(reading)} />
        </View>
      )}
      {canWarn && <Warning {...text} />}
      <View className="absolute top-2.5 min-h-4 w-full max-w-36 flex-row items-center px-2.5">
        {text.hasReminder && (
          <Icon icon={Bell} size={13} tone={text.overdue ? 'warning' : 'muted'} />
        )}
        {!reading && text.count !== '0' && (
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.5}
            className="ml-auto font-bold"
          >
            {text.count}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Keeps its height while it has nothing to say. */
function SmallLine({ text }: { text: string | null }) {
  return (
    <Text
      variant="caption"
      tone="muted"
      numberOfLines={1}
      adjustsFontSizeToFit
      className="max-w-full px-1"
    >
      {text ?? '\u00a0'}
    </Text>
  );
}

/** A limit or a cooldown comes first: a tile must not urge a dose that would be early. */
function Warning({ nextFit, cooldown, overdue }: TileText) {
  const wait = nextFit ?? cooldown;
  const label = wait ?? overdue;
  return (
    <View className="h-6 max-w-full justify-end">
      {label !== null && (
        <Badge isCompact icon={wait ? Hourglass : undefined} tone="warning" label={label} />
      )}
    </View>
  );
}
