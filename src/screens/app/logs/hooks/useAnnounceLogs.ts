import type { Action } from '@/components/Button';
import type { ToastContent } from '@/components/overlays/ToastCard';
import { useToasts } from '@/components/overlays/useToasts';
import { BACKDATES } from '@/lib/logs/backdating';
import { describeGap } from '@/lib/logs/logText';
import { joinParts } from '@/lib/text/text';
import { formatClock } from '@/lib/time/dateText';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useLogActions } from '@/screens/shared/hooks/useLogActions';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { getItem } from '@/services/items/item.service';
import { moveLogs, removeLogs } from '@/services/logs/logging.service';
import { useApp } from '@/stores/useApp';
import type { Log } from '@/types/log.types';

interface Announcement {
  title: string;
  /** Each of these four has a default that suits a plain log. */
  describe?: (log: Log) => string;
  undo?: () => void;
  edit?: () => void;
  moveTo?: (at: number) => Log[];
  extras?: Action[];
}

/** Confirms logs that were just saved: a haptic, and a toast with Undo, Edit and the time chips. */
export function useAnnounceLogs() {
  const app = useApp();
  const openSheet = useOpenSheet();
  const toasts = useToasts();
  const attempt = useAttempt();
  const logActions = useLogActions();

  function toToast(logs: Log[], announcement: Announcement, news?: string): ToastContent {
    const [first] = logs;
    const ids = logs.map((log) => log.id);
    const {
      describe = describeGap,
      undo = () => removeLogs(app, ids),
      edit = () => first && logActions.edit(first.id),
      moveTo = (at: number) => moveLogs(app, ids, at),
    } = announcement;

    function backdate(at: number) {
      const moved = `Moved to ${formatClock(at, app.status.getState().uses24h)}`;
      return attempt(() => toasts.show(toToast(moveTo(at), announcement, moved)), {
        onRefusal: ({ message }) =>
          toasts.show({ ...toToast(logs, announcement), isError: true, detail: message }),
      });
    }
    const backdates = BACKDATES.map(({ label, ms }) => ({
      label,
      onPress: () => backdate(app.now() - ms),
    }));

    return {
      title: announcement.title,
      detail: joinParts([news, first && describe(first)]),
      mark: logs.some((log) => log.early) ? 'early' : undefined,
      actions: [
        { label: 'Undo', onPress: () => attempt(undo) },
        { label: 'Edit', onPress: edit },
      ],
      chipRows: announcement.extras ? [announcement.extras, backdates] : [backdates],
    };
  }

  return async (logs: Log[], announcement: Announcement) => {
    // A duration is asked about when it starts, not when it stops.
    const idsToPlace = logs
      .filter((log) => log.endAt === null && getItem(app, log.itemId).askWhere)
      .map(({ id }) => id);

    app.device.haptic();
    if (idsToPlace.length > 0) await openSheet('Where', { logIds: idsToPlace });
    await toasts.show(toToast(logs, announcement));
  };
}
