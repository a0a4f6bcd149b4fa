import { useNavigation } from '@react-navigation/native';
import type { Action } from '@/components/Button';
import { useSheets } from '@/components/overlays/sheets';
import { useToasts } from '@/components/overlays/toasts';
import { BACKDATES } from '@/lib/backdating';
import { formatClock } from '@/lib/dateText';
import { describeGap } from '@/lib/logText';
import { joinParts } from '@/lib/text';
import { PlacePickerSheet } from '@/screens/app/places/components/PlacePicker.sheet';
import { getItem } from '@/services/item.service';
import { moveLogs, removeLogs } from '@/services/logging.service';
import { placeLogs } from '@/services/place.service';
import { useApp } from '@/stores/useApp';
import type { Log } from '@/types/log.types';
import { useAttempt } from './useAttempt';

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
  const navigation = useNavigation();
  const sheets = useSheets();
  const toasts = useToasts();
  const attempt = useAttempt();

  function showToast(logs: Log[], announcement: Announcement, movedTo?: number) {
    const [first] = logs;
    if (!first) return;

    const ids = logs.map((log) => log.id);
    const undo = announcement.undo ?? (() => removeLogs(app, ids));
    const edit = announcement.edit ?? (() => navigation.navigate('LogEditor', { logId: first.id }));
    const moveTo = announcement.moveTo ?? ((at: number) => moveLogs(app, ids, at));
    const backdate = (at: number) => attempt(() => showToast(moveTo(at), announcement, at));
    const backdates = BACKDATES.map(({ label, ms }) => ({
      label,
      onPress: () => backdate(app.now() - ms),
    }));

    toasts.show({
      title: announcement.title,
      detail: joinParts([
        movedTo !== undefined && `Moved to ${formatClock(movedTo, app.status.getState().uses24h)}`,
        (announcement.describe ?? describeGap)(first),
      ]),
      mark: logs.some((log) => log.early) ? 'early' : undefined,
      actions: [
        { label: 'Undo', onPress: () => attempt(undo) },
        { label: 'Edit', onPress: edit },
      ],
      chipRows: announcement.extras ? [announcement.extras, backdates] : [backdates],
    });
  }

  /** Asks once for all the logs. A duration is asked about when it starts, not when it stops. */
  function askWhere(logs: Log[], title: string) {
    const ids = logs
      .filter((log) => log.endAt === null && getItem(app, log.itemId).askWhere)
      .map(({ id }) => id);
    if (ids.length === 0) return;
    const save = (placeId: string) => attempt(() => placeLogs(app, ids, placeId));
    sheets.open(<PlacePickerSheet detail={title} onPick={save} />);
  }

  return (logs: Log[], announcement: Announcement) => {
    app.device.haptic();
    showToast(logs, announcement);
    askWhere(logs, announcement.title);
  };
}
