import {
  type BackupKind,
  type NamedBackup,
  outdatedBy,
  parseBackupName,
} from '@/lib/backups/backupNames';
import { recordError } from '@/services/errors/errorLog.service';
import type { AppRuntime } from '@/types/app.types';
import type { BackupCounts, BackupStore, Progress } from '@/types/backup.types';
import type { FilePath } from '@/types/files.types';
import { writeBackup } from './backupWriter.service';

const DRAFT = 'scratch/backup.zip';

/** The folder that outlives the app, or one of two inside it. */
type Location = 'outside' | 'backups' | 'safety';

export interface StoredBackup extends NamedBackup {
  location: Location;
  /** Known for the backups that this install wrote. */
  counts: BackupCounts | undefined;
}

function storeAt({ device: { backupFolder, files } }: AppRuntime, location: Location): BackupStore {
  if (location === 'outside') return backupFolder;
  return {
    list: async () => files.list(location),
    add: (from, name) => files.move(from, `${location}/${name}`),
    copyOut: (name, to) => files.copy(`${location}/${name}`, to),
    remove: async (name) => files.remove(`${location}/${name}`),
  };
}

/** Every backup that this install can reach, newest first. */
export async function listStoredBackups(app: AppRuntime): Promise<StoredBackup[]> {
  const { ownBackups } = app.settings.getState();
  const backups: StoredBackup[] = [];
  for (const location of ['safety', 'backups', 'outside'] as const) {
    // A folder that may not be listed can still be reached through the file picker.
    for (const name of await storeAt(app, location)
      .list()
      .catch(() => [])) {
      const backup = parseBackupName(name);
      if (!backup) continue;
      const kind = location === 'safety' ? 'safety' : backup.kind;
      backups.push({ ...backup, kind, location, counts: ownBackups[name] });
    }
  }
  return backups.sort((a, b) => b.at - a.at);
}

export function fetchStoredBackup(
  app: AppRuntime,
  { location, name }: StoredBackup,
  to: FilePath,
): Promise<void> {
  return storeAt(app, location).copyOut(name, to);
}

/** Writes a backup, and puts it where its kind belongs. */
export async function storeBackup(
  app: AppRuntime,
  backup: NamedBackup,
  progress: Progress,
): Promise<BackupCounts> {
  const counts = await writeBackup(app, DRAFT, progress);
  await storeAt(app, locationFor(app, backup.kind)).add(DRAFT, backup.name);
  app.settings.setState(({ ownBackups }) => ({
    ownBackups: { ...ownBackups, [backup.name]: counts },
  }));
  return counts;
}

function locationFor(app: AppRuntime, kind: BackupKind): Location {
  if (kind === 'safety') return 'safety';
  return app.device.backupFolder.name() === null ? 'backups' : 'outside';
}

/** Outside the app, a backup that this install did not write may be the only way back to old logs. */
export async function pruneAfter(app: AppRuntime, written: NamedBackup): Promise<void> {
  const own = (await listStoredBackups(app)).filter(
    ({ location, counts }) => location !== 'outside' || counts !== undefined,
  );
  if (!own.some(({ name }) => name === written.name)) return;

  for (const { location, name } of outdatedBy(written, own)) {
    try {
      await storeAt(app, location).remove(name);
      const { [name]: removed, ...ownBackups } = app.settings.getState().ownBackups;
      app.settings.setState({ ownBackups });
    } catch (error) {
      recordError(app, 'Deleting an old backup failed', error);
    }
  }
}
