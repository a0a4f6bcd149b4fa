import { format } from 'date-fns/format';
import { useConfirm } from '@/components/overlays/confirm';
import { useToasts } from '@/components/overlays/useToasts';
import { UnreadableBackup } from '@/lib/backups/backupFormat';
import { describeCounts } from '@/lib/backups/backupText';
import type { Refusal } from '@/lib/errors/refusal';
import { countOf, joinParts } from '@/lib/text/text';
import { formatClock } from '@/lib/time/dateText';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import type { BackupSummary } from '@/services/backups/backupReader.service';
import { hasRecords } from '@/services/backups/backupWriter.service';
import { type BackupSource, restoreBackup } from '@/services/backups/restore.service';
import { useApp, useStatus } from '@/stores/useApp';

export function useRestore(onRestored?: () => void) {
  const app = useApp();
  const toasts = useToasts();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const uses24h = useStatus('uses24h');

  function ask({ createdAt, unreadablePhotos, ...counts }: BackupSummary) {
    const date = `${format(createdAt, 'PP')}, ${formatClock(createdAt, uses24h)}`;
    const isWhole = unreadablePhotos === 0;
    const sentences = [
      !isWhole && `${countOf(unreadablePhotos, 'photo is', 'photos are')} damaged or missing.`,
      `From ${date}, with ${describeCounts(counts)}.`,
      hasRecords(app) &&
        'It replaces everything in Awhile. What you have now is kept under Earlier backups.',
    ];
    return confirm({
      title: isWhole ? 'Restore this backup?' : "This backup can't be read in full",
      message: joinParts(sentences, ' '),
      confirmLabel: isWhole ? 'Restore backup' : 'Restore the rest',
    });
  }

  async function restore(source: BackupSource) {
    if (!(await restoreBackup(app, source, ask))) return;
    void toasts.show({ title: 'Backup restored' });
    onRestored?.();
  }

  function onRefusal(refusal: Refusal) {
    const reason = refusal instanceof UnreadableBackup && refusal.reason;
    const detail = joinParts([reason, 'Your data hasn’t changed.'], ' ');
    void toasts.show({ isError: true, title: refusal.message, detail });
  }

  return (source: BackupSource) =>
    attempt(() => restore(source), { failure: 'The backup wasn’t restored', onRefusal });
}
