import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '@/components/overlays/confirm';
import { useToasts } from '@/components/overlays/useToasts';
import { formatMoment } from '@/lib/time/dateText';
import { removeLogs } from '@/services/logs/removal.service';
import { findEntry } from '@/services/timeline/timeline.service';
import { useApp } from '@/stores/useApp';
import { useAttempt } from './useAttempt';

export function useLogActions() {
  const app = useApp();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toasts = useToasts();
  const attempt = useAttempt();

  async function remove(logId: string) {
    const entry = findEntry(app, logId);
    if (!entry) return;
    const when = formatMoment(entry.at, app.now(), app.status.getState().uses24h, entry.offsetMin);
    const isSure = await confirm({
      title: `Delete ${entry.itemName}, ${when}?`,
      message: 'Its note and photos go with it.',
      confirmLabel: 'Delete log',
    });
    if (!isSure) return;
    await attempt(() => {
      const putBack = removeLogs(app, [logId]);
      const undo = { label: 'Undo', onPress: () => attempt(putBack) };
      return toasts.show({ title: `Deleted a log of ${entry.itemName}`, actions: [undo] });
    });
  }

  return {
    edit: (logId: string) =>
      navigation.navigate('LogEditor', { kind: 'saved', logId }, { pop: true }),
    remove,
  };
}
