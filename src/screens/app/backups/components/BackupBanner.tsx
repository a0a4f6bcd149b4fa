import { Banner } from '@/components/Banner';
import { describePhotosLeftOut } from '@/lib/backups/backupText';
import {
  acknowledgePhotosLeftOut,
  isExportOverdue,
  shouldAskForFolder,
  stopAskingForFolder,
} from '@/services/backups/backup.service';
import { offerRecovery } from '@/services/backups/recovery.service';
import { useApp, useSetting, useStatus } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import { useBackups } from '../hooks/useBackups';

/** The most pressing thing that backups need from the user, if any. */
export function BackupBanner() {
  const app = useApp();
  const backups = useBackups();
  const failure = useSetting('backupFailure');
  const photosLeftOut = useSetting('photosLeftOut');
  const hasNewDamage = photosLeftOut > useSetting('photosLeftOutSeen');
  const needsFolder = useRead(shouldAskForFolder);
  const needsExport = useRead(isExportOverdue);
  const transfer = useStatus('transfer');
  const progress = transfer && `${Math.round(transfer.fraction * 100)}%`;

  if (failure?.isDamage) {
    return (
      <Banner
        title="Your data is damaged"
        message="No new backup can be made. The earlier ones are kept."
        action={{ label: 'Restore', onPress: () => offerRecovery(app) }}
      />
    );
  }
  if (failure) {
    return (
      <Banner
        title="The backup failed"
        message={failure.why}
        action={{ label: progress ?? 'Retry', onPress: backups.backUp }}
      />
    );
  }
  if (hasNewDamage) {
    return (
      <Banner
        title={`${describePhotosLeftOut(photosLeftOut)} of the backup`}
        message="Everything else is in it. An earlier backup may be whole."
        action={{ label: 'OK', onPress: () => acknowledgePhotosLeftOut(app) }}
      />
    );
  }
  if (needsFolder) {
    return (
      <Banner
        title="Keep your backups safe"
        message="Deleting Awhile would delete them. Choose a folder in Files for them."
        action={{ label: 'Choose a folder', onPress: backups.chooseFolder }}
        alternative={{ label: 'Not now', onPress: () => stopAskingForFolder(app) }}
      />
    );
  }
  if (needsExport) {
    return (
      <Banner
        title="Keep a copy somewhere safe"
        message="No backup has left this phone for a month."
        action={{ label: progress ?? 'Export', onPress: backups.exportFile }}
      />
    );
  }
  return null;
}
