import { View } from 'react-native';
import { Gauge } from '@/components/Arc';
import { Card } from '@/components/Card';
import { Elapsed } from '@/components/Elapsed';
import { Text } from '@/components/Text';
import { describeLimit, describeTotals } from '@/lib/logs/amountText';
import { joinParts } from '@/lib/text/text';
import { formatDateTime } from '@/lib/time/dateText';
import { describeTile } from '@/lib/today/tileText';
import { findTile } from '@/services/today/today.service';
import { useStatus } from '@/stores/useApp';
import { useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';
import { LogButtons } from './LogButtons';

/** How long ago it was, in a gauge where it has a goal, a cooldown or a reminder. Then the ways to log it. */
export function ItemHead({ item }: { item: Item }) {
  const now = useNow();
  const uses24h = useStatus('uses24h');
  const tile = useRead(findTile, item.id);
  if (!tile) return null;

  const { lastAt, lastOffsetMin, totals } = tile;
  const text = describeTile(tile, now, uses24h);
  const limit = describeLimit(tile, now);
  const warning = text.nextFit ?? text.cooldown ?? text.overdue;
  const figure = (
    <View accessible className="max-w-full items-center">
      <Elapsed text={text.elapsed} className="text-4xl" />
      {lastAt !== null && lastOffsetMin !== null && (
        <Text variant="detail" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
          {formatDateTime(lastAt, now, uses24h, lastOffsetMin)}
        </Text>
      )}
      {(warning ?? text.due) !== null && (
        <Text
          tone={warning === null ? 'foreground' : 'warning'}
          maxFontSizeMultiplier={1.3}
          className="pt-2 font-semibold"
        >
          {warning ?? text.due}
        </Text>
      )}
    </View>
  );

  return (
    <Card>
      {text.ring === null ? figure : <Gauge fraction={text.ring}>{figure}</Gauge>}
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <Text>{joinParts([`Today: ${text.count}`, totals && describeTotals(totals)])}</Text>
        {limit !== null && <Text>{`Limit: ${limit}`}</Text>}
      </View>
      <LogButtons item={item} />
    </Card>
  );
}
