import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '@/components/overlays/confirm';
import { useToasts } from '@/components/overlays/useToasts';
import { getItem } from '@/services/items/item.service';
import { getLog } from '@/services/logs/logging.service';
import { removeLogs } from '@/services/logs/removal.service';
import { useApp } from '@/stores/useApp';
import { useAttempt } from './useAttempt';

export function useLogActions() {
  const app = useApp();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toasts = useToasts();
  const attempt = useAttempt();

  async function remove(logId: string) {
    const isSure = await confirm({
      title: 'Delete this log?',
      message: 'Its note and photos go with it.',
      confirmLabel: 'Delete log',
    });
    if (!isSure) return;
    await attempt(() => {
      const { name } = getItem(app, getLog(app, logId).itemId);
      const putBack = removeLogs(app, [logId]);
      const undo = { label: 'Undo', onPress: () => attempt(putBack) };
      return toasts.show({ title: `Deleted a log of ${name}`, actions: [undo] });
    });
  }

  return {
    edit: (logId: string) =>
      navigation.navigate('LogEditor', { kind: 'saved', logId }, { pop: true }),
    remove,
  };
}
