import { selectLogsInRanges } from '@/db/activity.queries';
import { rankByScore, scoringWindows } from '@/lib/today/nowScore';
import { lastDayOnToday, listItemStates } from '@/services/items/itemState.service';
import { currentDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { ItemActivity } from '@/types/item.types';

const MAX_SUGGESTIONS = 3;

/**
 * What the user usually logs around now, best first: only things that have a tile and are not
 * running.
 */
export function getSuggestions(app: AppRuntime): ItemActivity[] {
  const now = app.now();
  const today = currentDay(app);
  const candidates = listItemStates(app).filter(
    (state) => state.runningSince === null && lastDayOnToday(app, state) >= today,
  );
  const logs = selectLogsInRanges(app.db, scoringWindows(now));
  return rankByScore(candidates, logs, now).slice(0, MAX_SUGGESTIONS);
}
