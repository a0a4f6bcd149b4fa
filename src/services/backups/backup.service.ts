import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { selectItems } from '@/db/item.queries';
import { dailiesToPrune, dailyName } from '@/lib/backups/backupFormat';
import { explainFailure } from '@/lib/errors/failure';
import { recordError } from '@/services/errors/errorLog.service';
import { sweepPhotoFiles } from '@/services/photos/photo.service';
import { currentDay, dayAt } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import { hasRecords, requireRecords, writeBackup } from './backupWriter.service';
import { runTransfer, transferEnd } from './transfer.service';

const DRAFT = 'scratch/backup.zip';
const EXPORT_NUDGE_AFTER = 30 * millisecondsInDay;

/**
 * A failure is not thrown but kept in the settings, where Today shows it until a backup succeeds.
 */
export async function backUp(app: AppRuntime): Promise<void> {
  requireRecords(app);
  const { backupFolder, files } = app.device;

  await runTransfer(app, async (stage) => {
    const at = app.now();
    const name = dailyName(at);
    try {
      await writeBackup(app, DRAFT, stage('Backing up'));
      await backupFolder.add(DRAFT, name);
      app.settings.setState({ lastBackupAt: at, backupFailure: null });

      // Android lets no app delete the files of its earlier install, so a refusal is expected.
      await Promise.allSettled(
        dailiesToPrune(await backupFolder.list(), name).map(backupFolder.remove),
      );
      sweepPhotoFiles(app);
    } catch (error) {
      recordError(app, 'The backup failed', error);
      app.settings.setState({ backupFailure: { at, why: explainFailure(error) } });
    } finally {
      files.remove(DRAFT);
    }
  });
}

export async function backUpIfDue(app: AppRuntime): Promise<void> {
  const { lastBackupAt, backupFailure } = app.settings.getState();
  // A refused permission prompt ends in a resume, so trying again at once would ask forever.
  if (backupFailure && Math.abs(app.now() - backupFailure.at) < millisecondsInHour) return;
  const isDone = lastBackupAt !== null && dayAt(app, lastBackupAt) === currentDay(app);
  if (isDone || !hasRecords(app)) return;
  // Waiting keeps a background run alive for the backup that the last visit left unfinished.
  await (app.status.getState().transfer ? transferEnd(app) : backUp(app));
}

/** On iOS the daily backups go when the app does, so a copy should leave the phone now and then. */
export function isExportOverdue(app: AppRuntime): boolean {
  if (app.device.platform !== 'ios') return false;
  const since = app.settings.getState().lastExportAt ?? selectItems(app.db)[0]?.createdAt;
  return since !== undefined && app.now() - since > EXPORT_NUDGE_AFTER;
}
