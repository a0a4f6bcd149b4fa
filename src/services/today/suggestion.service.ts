import { selectLogsInRanges } from '@/db/activity.queries';
import { rankByScore, scoringWindows } from '@/lib/today/nowScore';
import type { AppRuntime } from '@/types/app.types';
import type { ItemActivity } from '@/types/item.types';
import { getToday } from './today.service';

const MAX_SUGGESTIONS = 3;

/**
 * What the user usually logs around now, best first: only things that have a tile and are not
 * running.
 */
export function getSuggestions(app: AppRuntime): ItemActivity[] {
  const now = app.now();
  const tiles = getToday(app).sections.flatMap((section) => section.tiles);
  const candidates = tiles.filter((tile) => tile.runningSince === null);
  const logs = selectLogsInRanges(app.db, scoringWindows(now));
  return rankByScore(candidates, logs, now).slice(0, MAX_SUGGESTIONS);
}
