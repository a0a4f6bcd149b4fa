import { useNavigation } from '@react-navigation/native';
import type { Action } from '@/components/Button';
import type { ToastContent } from '@/components/overlays/ToastCard';
import { useToasts } from '@/components/overlays/useToasts';
import { describeMark } from '@/lib/logs/logText';
import { formatMoment } from '@/lib/time/dateText';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { listEntries } from '@/services/timeline/timeline.service';
import { type Tap, useBurstStore } from '@/stores/burst.store';
import { useApp } from '@/stores/useApp';

/** The toast for taps in quick succession. It lasts 5 s from the last, and can undo every one. */
export function useBurstToast() {
  const app = useApp();
  const store = useBurstStore();
  const toasts = useToasts();
  const attempt = useAttempt();
  const openSheet = useOpenSheet();
  const navigation = useNavigation();

  function show(taps: Tap[], toast: ToastContent) {
    const burst = [...taps];
    store.setState({ taps: burst });
    void toasts.show(toast, () => {
      if (store.getState().taps === burst) store.setState({ taps: [] });
    });
  }

  function showLatest(earlier: Tap[], tap: Tap, { wasMoved } = { wasMoved: false }) {
    const taps = [...earlier, tap];
    const entries = listEntries(app, { ids: tap.logIds });
    const [entry] = entries;
    if (!entry) return;

    const time = entry[tap.moves] ?? entry.at;
    async function move() {
      await openSheet('Earlier', { logIds: tap.logIds, moves: tap.moves });
      const [after] = listEntries(app, { ids: tap.logIds });
      showLatest(earlier, tap, { wasMoved: after?.[tap.moves] !== time });
    }

    show(taps, {
      title: tap.title,
      detail: wasMoved
        ? `Moved to ${formatMoment(time, app.now(), app.status.getState().uses24h)}`
        : (tap.describe(entry) ?? undefined),
      mark: entries.map(describeMark).find(Boolean),
      actions: [
        { label: 'Earlier', onPress: move },
        { label: 'Edit', onPress: earlier.length > 0 ? () => listLogs(taps) : tap.edit },
        undoAction(taps),
      ],
    });
  }

  /** Says something else, and keeps the burst's Undo beside it. */
  function tell(taps: Tap[], title: string, action: Action) {
    const next = taps.at(-1);
    show(taps, {
      title,
      detail: next && `Next to undo: ${next.name}`,
      actions: [action, undoAction(taps)],
    });
  }

  /** With nothing left it stays, disabled, so that one tap too many does not land on its neighbour. */
  function undoAction(taps: Tap[]) {
    const tap = taps.at(-1);
    const onPress = () => tap && attempt(() => undo(taps.slice(0, -1), tap));
    return { label: 'Undo', isDisabled: !tap, onPress };
  }

  function undo(earlier: Tap[], tap: Tap) {
    const putBack = tap.undo();
    function redo() {
      putBack();
      showLatest(earlier, tap);
    }
    tell(earlier, `Removed ${tap.name}`, { label: 'Put back', onPress: () => attempt(redo) });
  }

  function listLogs(taps: Tap[]) {
    const ids = taps.flatMap((tap) => tap.logIds);
    navigation.navigate('Logs', { title: 'Just logged', filter: { ids } });
  }

  return {
    /** The taps so far. */
    current: () => store.getState().taps,
    showLatest,
    tell,
  };
}
