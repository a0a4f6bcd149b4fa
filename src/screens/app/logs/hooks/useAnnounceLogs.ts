import { describeNewLog } from '@/lib/logs/logText';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useLogActions } from '@/screens/shared/hooks/useLogActions';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { getItem } from '@/services/items/item.service';
import { removeLogs } from '@/services/logs/removal.service';
import { findEntry } from '@/services/timeline/timeline.service';
import type { Tap } from '@/stores/burst.store';
import { useApp } from '@/stores/useApp';
import type { Log } from '@/types/log.types';
import { useBurstToast } from './useBurstToast';

/** What is left out has a default that suits a plain log. */
type Announcement = Pick<Tap, 'title' | 'name'> &
  Partial<Tap> & {
    /** Asks what else the tap needs, before the toast. */
    askMore?: () => Promise<void>;
  };

/** Confirms logs that were just saved: a haptic, the questions that their items ask, then the toast. */
export function useAnnounceLogs() {
  const app = useApp();
  const attempt = useAttempt();
  const burst = useBurstToast();
  const openSheet = useOpenSheet();
  const { edit } = useLogActions();

  // A duration is asked where when it starts, and how much when it stops.
  async function askQuestions(logs: Log[]) {
    for (const { id, itemId, state, amount } of logs) {
      const { asks } = getItem(app, itemId);
      const isMix = Boolean(findEntry(app, id)?.mix.length);
      const hasQuestion = asks === 'scale' || (asks === 'amount' && amount === null && !isMix);
      if (hasQuestion && state === 'done') await openSheet('Ask', { logId: id });
    }
    const unplaced = logs.filter((log) => log.endAt === null && getItem(app, log.itemId).askWhere);
    if (unplaced.length > 0) await openSheet('Where', { logIds: unplaced.map(({ id }) => id) });
  }

  async function announce(logs: Log[], { askMore, ...announcement }: Announcement) {
    const logIds = logs.map(({ id }) => id);
    app.device.haptic();
    await askQuestions(logs);
    await askMore?.();
    burst.showLatest(burst.current(), {
      logIds,
      moves: 'at',
      undo: () => removeLogs(app, logIds),
      edit: () => logIds[0] && edit(logIds[0]),
      describe: describeNewLog,
      ...announcement,
    });
  }

  return (logs: Log[], announcement: Announcement) =>
    void attempt(() => announce(logs, announcement), { failure: 'Logged, but it can’t be shown' });
}
