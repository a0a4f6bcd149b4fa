import { format } from 'date-fns/format';
import { useConfirm } from '@/components/overlays/confirm';
import { useToasts } from '@/components/overlays/useToasts';
import { countOf } from '@/lib/text/text';
import { formatClock } from '@/lib/time/dateText';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { hasRecords } from '@/services/backups/backupWriter.service';
import {
  type BackupSummary,
  restoreBackup,
  type StoredBackup,
} from '@/services/backups/restore.service';
import { useApp, useStatus } from '@/stores/useApp';

export function useRestore(onRestored: () => void) {
  const app = useApp();
  const toasts = useToasts();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const uses24h = useStatus('uses24h');

  function ask({ createdAt, items, logs, photos }: BackupSummary) {
    const date = `${format(createdAt, 'MMM d, yyyy')}, ${formatClock(createdAt, uses24h)}`;
    const contents = `From ${date}, with ${countOf(items, 'item')}, ${countOf(logs, 'log')} and ${countOf(photos, 'photo')}.`;
    const warning =
      'It replaces everything in Awhile. A safety copy is kept under Earlier backups.';
    return confirm({
      title: 'Restore this backup?',
      message: hasRecords(app) ? `${contents} ${warning}` : contents,
      confirmLabel: 'Restore backup',
    });
  }

  async function restore(source: StoredBackup | 'pickFile') {
    if (!(await restoreBackup(app, source, ask))) return;
    toasts.show({ title: 'Backup restored' });
    onRestored();
  }

  return (source: StoredBackup | 'pickFile') =>
    attempt(() => restore(source), {
      failure: 'The backup wasn’t restored',
      onRefusal: ({ message }) =>
        toasts.show({ isError: true, title: message, detail: 'Your data hasn’t changed.' }),
    });
}
