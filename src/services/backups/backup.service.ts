import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { selectItems } from '@/db/item.queries';
import { nameBackup, parseBackupName } from '@/lib/backups/backupNames';
import { explainFailure, isDamage } from '@/lib/errors/failure';
import { recordError } from '@/services/errors/errorLog.service';
import { sweepPhotoFiles } from '@/services/photos/photoFiles.service';
import { currentDay, dayAt } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { BackupCounts } from '@/types/backup.types';
import { hasRecords, requireRecords } from './backupWriter.service';
import { hasOwnData } from './recovery.service';
import { pruneAfter, storeBackup } from './storedBackups.service';
import { runTransfer, transferEnd } from './transfer.service';

const EXPORT_NUDGE_AFTER = 30 * millisecondsInDay;

/** A failure is also kept in the settings, where Today shows it until a backup succeeds. */
function backUp(app: AppRuntime, kind: 'daily' | 'manual'): Promise<BackupCounts> {
  return runTransfer(app, 'backup', async (stage) => {
    const backup = nameBackup(kind, app.now());
    try {
      const counts = await storeBackup(app, backup, stage('Backing up'));
      app.settings.setState({ lastBackupAt: backup.at, backupFailure: null });
      await pruneAfter(app, backup);
      sweepPhotoFiles(app);
      return counts;
    } catch (error) {
      const backupFailure = {
        at: backup.at,
        why: explainFailure(error),
        isDamage: isDamage(error),
      };
      app.settings.setState({ backupFailure });
      throw error;
    }
  });
}

export async function backUpNow(app: AppRuntime): Promise<BackupCounts> {
  requireRecords(app);
  return backUp(app, 'manual');
}

export async function backUpIfDue(app: AppRuntime): Promise<void> {
  if (!isDailyDue(app) || !hasOwnData(app) || !hasRecords(app)) return;
  // Waiting keeps a background run alive for the backup that the last visit left unfinished.
  if (app.status.getState().transfer) return transferEnd(app);
  await backUp(app, 'daily').catch((error: unknown) =>
    recordError(app, 'The daily backup failed', error),
  );
}

function isDailyDue(app: AppRuntime): boolean {
  const { ownBackups, backupFailure } = app.settings.getState();
  // A refused permission prompt ends in a resume, so trying again at once would ask forever.
  if (backupFailure && Math.abs(app.now() - backupFailure.at) < millisecondsInHour) return false;
  return !Object.keys(ownBackups)
    .map(parseBackupName)
    .some((backup) => backup?.kind === 'daily' && dayAt(app, backup.at) === currentDay(app));
}

/** Once there is something to lose, the user is asked for a folder that outlives the app. */
export function shouldAskForFolder(app: AppRuntime): boolean {
  const { backupFolder } = app.device;
  const { hasAskedForFolder, lastBackupAt } = app.settings.getState();
  const canChoose = backupFolder.choose !== undefined && backupFolder.name() === null;
  return canChoose && lastBackupAt !== null && !hasAskedForFolder;
}

export function stopAskingForFolder(app: AppRuntime): void {
  app.settings.setState({ hasAskedForFolder: true });
}

/** Without a folder the backups go when the app does, so a copy should leave it now and then. */
export function isExportOverdue(app: AppRuntime): boolean {
  if (app.device.backupFolder.name() !== null) return false;
  const since = app.settings.getState().lastExportAt ?? selectItems(app.db)[0]?.createdAt;
  return since !== undefined && app.now() - since > EXPORT_NUDGE_AFTER;
}

export function acknowledgePhotosLeftOut(app: AppRuntime): void {
  app.settings.setState(({ photosLeftOut }) => ({ photosLeftOutSeen: photosLeftOut }));
}
