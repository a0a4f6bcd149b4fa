import { selectLastSeq, selectLogsAfter } from '@/db/log.queries';
import { selectAllPhotos } from '@/db/photo.queries';
import { countPresses } from '@/db/press.queries';
import { finishAll } from '@/lib/async/finishAll';
import { checkLimits } from '@/lib/backups/backupFormat';
import { nameBackup, type NamedBackup } from '@/lib/backups/backupNames';
import { isDamage } from '@/lib/errors/failure';
import { recordError } from '@/services/errors/errorLog.service';
import { logItem } from '@/services/logs/logging.service';
import { keepOnlyPhotoFiles } from '@/services/photos/photoFiles.service';
import { replaceAlerts } from '@/services/reminders/reminderAccess.service';
import { refreshSleep } from '@/services/sleep/sleep.service';
import type { AppRuntime } from '@/types/app.types';
import type { LogRecord } from '@/types/log.types';
import { type BackupSummary, unpackBackup } from './backupReader.service';
import { hasRecords } from './backupWriter.service';
import { checkData, endRecovery, setDataAside } from './recovery.service';
import {
  fetchStoredBackup,
  pruneAfter,
  storeBackup,
  type StoredBackup,
} from './storedBackups.service';
import { REPLACING, runTransfer, type Stage } from './transfer.service';

const INCOMING = 'scratch/restore.zip';

export type BackupSource = StoredBackup | 'pickFile';

/**
 * Checks the backup, asks, and replaces all data. False when the user called it off. One
 * transaction switches the records and with them the photo files, so it is all or nothing even if
 * the app dies.
 */
export function restoreBackup(
  app: AppRuntime,
  source: BackupSource,
  confirm: (summary: BackupSummary) => Promise<boolean>,
): Promise<boolean> {
  return runTransfer(app, 'restore', async (stage) => {
    if (!(await fetchBackup(app, source))) return false;
    const staging = app.device.openStaging();
    let photosInUse = app.device.files.list('photos');
    try {
      const summary = await unpackBackup(app, INCOMING, staging, stage);
      if (!(await confirm(summary))) return false;

      const safetyCopy = nameBackup('safety', app.now());
      const loggedMeanwhile = await keepWayBack(app, safetyCopy, stage);
      await staging.copyToMain();
      photosInUse = selectAllPhotos(staging).map(({ fileName }) => fileName);

      app.settings.setState({ ...summary.settings, backupFailure: null, photosLeftOut: 0 });
      if (source === 'pickFile') app.settings.setState({ lastExportAt: summary.createdAt });
      endRecovery(app);
      loggedMeanwhile.forEach((log) => logAgain(app, log));
      await finishAll([replaceAlerts(app), refreshSleep(app), pruneAfter(app, safetyCopy)]).catch(
        (error: unknown) => recordError(app, 'Catching up after a restore failed', error),
      );
      return true;
    } finally {
      staging.closeSync();
      keepOnlyPhotoFiles(app, photosInUse);
    }
  });
}

async function fetchBackup(app: AppRuntime, source: BackupSource): Promise<boolean> {
  if (source !== 'pickFile') {
    await fetchStoredBackup(app, source, INCOMING);
    return true;
  }
  const picked = await app.device.files.pick();
  if (!picked) return false;
  checkLimits({ totalBytes: picked.size });
  await picked.copyTo(INCOMING);
  return true;
}

/**
 * Keeps the present data: as a safety copy or, if it is damaged, as it is. Returns the logs that a
 * widget or an alert made meanwhile. Later presses wait for the restored data.
 */
async function keepWayBack(
  app: AppRuntime,
  safetyCopy: NamedBackup,
  stage: Stage,
): Promise<LogRecord[]> {
  if (app.status.getState().openFailure === null) {
    try {
      return await keepSafetyCopy(app, safetyCopy, stage);
    } catch (error) {
      if (!isDamage(error)) throw error;
    }
  }
  await stage(REPLACING)(1);
  await setDataAside(app);
  return [];
}

async function keepSafetyCopy(
  app: AppRuntime,
  safetyCopy: NamedBackup,
  stage: Stage,
): Promise<LogRecord[]> {
  await checkData(app, app.db);
  const lastSeq = selectLastSeq(app.db);

  // A press during the copy is not in it, so the copy is made again.
  let presses: number;
  do {
    presses = countPresses(app.db);
    if (hasRecords(app)) await storeBackup(app, safetyCopy, stage('Keeping a safety copy'));
  } while (presses !== countPresses(app.db));

  await stage(REPLACING)(1);
  return selectLogsAfter(app.db, lastSeq);
}

/** A log that the restored data has no place for stays in the safety copy. */
function logAgain(app: AppRuntime, { itemId, memberId, at }: LogRecord): void {
  try {
    logItem(app, itemId, { memberId, at });
  } catch (error) {
    recordError(app, 'A press during a restore is only in the safety copy', error);
  }
}
