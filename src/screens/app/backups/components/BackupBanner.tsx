import { Banner } from '@/components/Banner';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { backUp, isExportOverdue } from '@/services/backups/backup.service';
import { exportBackup } from '@/services/exports/export.service';
import { useApp, useSetting, useStatus } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';

export function BackupBanner() {
  const app = useApp();
  const attempt = useAttempt();
  const failure = useSetting('backupFailure');
  const transfer = useStatus('transfer');
  const shouldExport = useRead(isExportOverdue);

  const actionOf = (label: string, run: typeof backUp) => ({
    label: transfer ? `${Math.round(transfer.fraction * 100)}%` : label,
    onPress: () => attempt(() => run(app), { failure: 'The backup failed' }),
  });

  if (failure !== null) {
    return (
      <Banner title="The backup failed" message={failure.why} action={actionOf('Retry', backUp)} />
    );
  }
  if (!shouldExport) return null;
  return (
    <Banner
      title="Keep a copy somewhere safe"
      message="No backup has left this phone for a month."
      action={actionOf('Export', exportBackup)}
    />
  );
}
