import { useToasts } from '@/components/overlays/useToasts';
import { describeCounts, describePhotosLeftOut } from '@/lib/backups/backupText';
import { joinParts } from '@/lib/text/text';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { backUpNow, stopAskingForFolder } from '@/services/backups/backup.service';
import { hasRecords } from '@/services/backups/backupWriter.service';
import { exportBackup } from '@/services/exports/export.service';
import { useApp } from '@/stores/useApp';

const BACKING_UP = { failure: 'The backup failed' };

/** The things that the user can do about backups, each with its confirmation. */
export function useBackups() {
  const app = useApp();
  const toasts = useToasts();
  const attempt = useAttempt();

  async function backUpAndConfirm() {
    const counts = await backUpNow(app);
    const { photosLeftOut } = app.settings.getState();
    const detail = joinParts([
      describeCounts(counts),
      photosLeftOut > 0 && describePhotosLeftOut(photosLeftOut),
    ]);
    await toasts.show({ title: 'Backed up', detail });
  }

  async function chooseFolder() {
    const isChosen = await app.device.backupFolder.choose?.();
    if (!isChosen) return;
    stopAskingForFolder(app);
    if (hasRecords(app)) await backUpAndConfirm();
  }

  return {
    backUp: () => attempt(backUpAndConfirm, BACKING_UP),
    chooseFolder: () => attempt(chooseFolder, { failure: 'That folder can’t be used' }),
    exportFile: () => attempt(() => exportBackup(app), BACKING_UP),
  };
}
