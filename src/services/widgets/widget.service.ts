import { format } from 'date-fns/format';
import { countLogsPerRange, selectLastTimeBefore } from '@/db/activity.queries';
import { inTime } from '@/lib/async/timeout';
import { isBounce } from '@/lib/logs/bounce';
import { recentSleep, staleFrom } from '@/lib/sleep/sessions';
import { alphabet } from '@/lib/text/text';
import { formatClock, formatMoment } from '@/lib/time/dateText';
import { dateOf } from '@/lib/time/day';
import { formatGap } from '@/lib/time/elapsed';
import { latestTrueTime } from '@/lib/time/lived';
import { commitOnce } from '@/services/commit';
import { findItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { isFastLogOn } from '@/services/pro/plan.service';
import { currentDay, dayAt, dayLived, endOfDay, rangeOfDay } from '@/services/time/day.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { getSuggestions } from '@/services/today/suggestion.service';
import type { AppRuntime } from '@/types/app.types';
import type { WidgetEntry, WidgetPress } from '@/types/widget.types';

const LATEST_SHOWN = 3;
const DAYS_AHEAD = 7;

/**
 * What both platforms' widgets show: now, when the sleep goes stale, and at each day's turn for a
 * week.
 */
export function buildWidgetTimeline(app: AppRuntime): [WidgetEntry, ...WidgetEntry[]] {
  const { uses24h, lastSleep } = app.status.getState();
  const { hidesNames } = app.settings.getState();
  const now = app.now();
  const today = currentDay(app);
  const [todayCount = 0] = countLogsPerRange(app.db, [rangeOfDay(app, today)]);
  const latest = listEntries(app, { upTo: latestTrueTime(now) }, LATEST_SHOWN);
  // In name order, so that a press does not shuffle the buttons.
  const buttons = getSuggestions(app)
    .filter(({ item }) => item.kind === 'item' && !hidesNames)
    .map(({ item }) => ({ itemId: item.id, name: item.name }))
    .sort((a, b) => alphabet.compare(a.name, b.name));

  function entryFrom(from: number): WidgetEntry {
    const day = dayAt(app, from);
    const count = day === today ? todayCount : 0;
    const sleep = recentSleep(lastSleep, from);
    return {
      from,
      count,
      countLabel: `${count === 1 ? 'log' : 'logs'} on ${format(dateOf(day), 'EEE')}`,
      latest: latest.map(({ itemName, at, localAt, offsetMin }) => ({
        name: hidesNames ? 'A log' : itemName,
        at,
        when:
          dayLived(app, localAt) === day
            ? formatClock(at, uses24h, offsetMin)
            : formatMoment(at, from, uses24h, offsetMin),
      })),
      ...(sleep && {
        sleep: {
          wokeAt: sleep.end,
          awakeSince: `Awake since ${formatClock(sleep.end, uses24h)}`,
          slept: `Slept ${formatGap(sleep.start, sleep.end)}`,
        },
      }),
      buttons,
      buttonsLog: isFastLogOn(app),
    };
  }

  const dayTurns = Array.from({ length: DAYS_AHEAD }, (_, ahead) => endOfDay(app, today + ahead));
  const changes = lastSleep ? [...dayTurns, staleFrom(lastSleep)] : dayTurns;
  return [
    entryFrom(now),
    ...changes
      .filter((at) => at > now)
      .sort((a, b) => a - b)
      .map(entryFrom),
  ];
}

/** Logs at the time of the press, once however often the press arrives. */
export function logWidgetPress(app: AppRuntime, { itemId, at }: WidgetPress): void {
  if (!findItem(app, itemId) || isBounce(at, selectLastTimeBefore(app.db, itemId, at))) return;
  commitOnce(app, `widget/${itemId}/${at}`, () =>
    logItem(app, itemId, { at: Math.min(at, app.now()) }),
  );
}

export async function syncWidgets(app: AppRuntime): Promise<void> {
  const { widgets } = app.device;
  // Showing empties the queue, so it waits until every press is saved.
  for (const press of await inTime(widgets.queuedPresses())) logWidgetPress(app, press);
  await inTime(widgets.show(buildWidgetTimeline(app)));
}
