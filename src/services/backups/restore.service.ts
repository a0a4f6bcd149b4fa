import { countRecords, replaceRecords } from '@/db/backup.queries';
import { checkLimits, dailiesAmong, dailyName } from '@/lib/backups/backupFormat';
import { commit } from '@/services/commit';
import { sweepPhotoFiles } from '@/services/photos/photo.service';
import { refreshSleep } from '@/services/sleep/sleep.service';
import type { AppRuntime } from '@/types/app.types';
import { unpackBackup } from './backupReader.service';
import { hasRecords, writeBackup } from './backupWriter.service';
import { runTransfer, type Stage } from './transfer.service';

const INCOMING = 'scratch/restore.zip';
const SAFETY_DRAFT = 'scratch/safety.zip';

export interface BackupSummary {
  createdAt: number;
  items: number;
  logs: number;
  photos: number;
}

export interface StoredBackup {
  kind: 'daily' | 'safety';
  name: string;
  at: number;
}

/** The copy from before the last restore, then the daily backups that this install can reach. */
export async function listStoredBackups(app: AppRuntime): Promise<StoredBackup[]> {
  const { files, backupFolder } = app.device;
  const ofKind = (kind: StoredBackup['kind'], names: string[]) =>
    dailiesAmong(names).map((backup) => ({ kind, ...backup }));
  // A folder that may not be listed can still be reached through the file picker.
  const dailies = await backupFolder.list().catch(() => []);
  return [...ofKind('safety', files.list('safety')), ...ofKind('daily', dailies)];
}

/**
 * Checks the backup, asks, and replaces all data. False when the user called it off. One
 * transaction switches the records and with them the photo files, so it is all or nothing even if
 * the app dies.
 */
export function restoreBackup(
  app: AppRuntime,
  source: StoredBackup | 'pickFile',
  confirm: (summary: BackupSummary) => Promise<boolean>,
): Promise<boolean> {
  const { files } = app.device;

  return runTransfer(app, async (stage) => {
    if (!(await fetchBackup(app, source))) return false;
    const staging = app.device.openScratchDatabase();
    try {
      const { createdAt, settings } = await unpackBackup(app, INCOMING, staging, stage);
      const isSure = await confirm({
        createdAt,
        items: countRecords(staging, 'items'),
        logs: countRecords(staging, 'logs'),
        photos: countRecords(staging, 'photos'),
      });
      if (!isSure) return false;

      await withSafetyCopy(app, stage, () => {
        commit(app, () => replaceRecords(app.db, staging));
        app.settings.setState(settings);
      });
      if (source === 'pickFile') app.settings.setState({ lastExportAt: createdAt });
      await refreshSleep(app);
      return true;
    } finally {
      staging.closeSync();
      files.remove(INCOMING);
      sweepPhotoFiles(app);
    }
  });
}

async function fetchBackup(app: AppRuntime, source: StoredBackup | 'pickFile'): Promise<boolean> {
  const { files, backupFolder } = app.device;
  if (source === 'pickFile') {
    const picked = await files.pick();
    if (!picked) return false;
    checkLimits({ totalBytes: picked.size });
    await picked.copyTo(INCOMING);
  } else if (source.kind === 'safety') {
    await files.copy(`safety/${source.name}`, INCOMING);
  } else {
    await backupFolder.copyOut(source.name, INCOMING);
  }
  return true;
}

/**
 * Saves the present data, then replaces it. The copy before that goes only once both have worked.
 */
async function withSafetyCopy(app: AppRuntime, stage: Stage, replace: () => void): Promise<void> {
  const { files } = app.device;
  const name = dailyName(app.now());
  const outdated = hasRecords(app) ? files.list('safety').filter((old) => old !== name) : [];

  if (hasRecords(app)) {
    await writeBackup(app, SAFETY_DRAFT, stage('Keeping a safety copy'));
    await files.move(SAFETY_DRAFT, `safety/${name}`);
  }
  await stage('Restoring')(1);
  replace();
  outdated.forEach((old) => files.remove(`safety/${old}`));
}
