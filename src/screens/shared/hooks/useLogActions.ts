import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '@/components/overlays/confirm';
import { removeLogs } from '@/services/logs/logging.service';
import { useApp } from '@/stores/useApp';
import { useAttempt } from './useAttempt';

export function useLogActions() {
  const app = useApp();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const attempt = useAttempt();

  async function remove(logId: string, onRemoved?: () => void) {
    const isSure = await confirm({
      title: 'Delete this log?',
      message: 'Its note and photos go with it. This can’t be undone.',
      confirmLabel: 'Delete log',
    });
    if (!isSure) return;
    await attempt(() => {
      removeLogs(app, [logId]);
      onRemoved?.();
    });
  }

  return {
    edit: (logId: string) =>
      navigation.navigate('LogEditor', { kind: 'saved', logId }, { pop: true }),
    remove,
  };
}
