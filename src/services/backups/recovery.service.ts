import { migrate, versionOf } from '@/db/migrate';
import { checkColumns, checkStructure, checkValues } from '@/db/soundness.queries';
import { timedName } from '@/lib/backups/backupNames';
import { DATABASE_FILE } from '@/lib/backups/databaseFile';
import { DamagedData, isStorageFailure, knownCause, messageOf } from '@/lib/errors/failure';
import { Refusal } from '@/lib/errors/refusal';
import { recordError } from '@/services/errors/errorLog.service';
import { forgetSharedReads } from '@/services/sharedReads';
import type { AppRuntime } from '@/types/app.types';
import type { Database } from '@/types/database.types';
import type { Device } from '@/types/device.types';
import type { FilePath } from '@/types/files.types';

/** Opens the user's database, or else an empty stand-in, so that a backup can still be restored. */
export function openData(
  device: Device,
  settings: AppRuntime['settings'],
): { db: Database; openFailure: string | null } {
  let db: Database | undefined;
  try {
    db = device.openDatabase();
    const hadData = settings.getState().lastBackupAt !== null;
    if (hadData && versionOf(db) === 0) settings.setState({ isDataMissing: true });
    db.execSync('PRAGMA journal_mode = WAL');
    migrate(db);
    return { db, openFailure: null };
  } catch (error) {
    db?.closeSync();
    recordError({ device }, 'Opening the data failed', error);
    return { db: openEmptyDatabase(device), openFailure: knownCause(error) ?? messageOf(error) };
  }
}

function openEmptyDatabase(device: Device): Database {
  const db = device.openScratchDatabase();
  migrate(db);
  return db;
}

/** False while the database is not the user's. Nothing may then be written or cleared up from it. */
export function hasOwnData(app: AppRuntime): boolean {
  return app.status.getState().openFailure === null && !app.settings.getState().isDataMissing;
}

/** Throws `DamagedData` unless a backup of this database would restore. */
export async function checkData(app: AppRuntime, db: Database): Promise<void> {
  const model = openEmptyDatabase(app.device);
  try {
    checkColumns(db, model);
    await checkStructure(db);
    await checkValues(db);
  } catch (error) {
    throw isStorageFailure(error) ? error : new DamagedData(messageOf(error));
  } finally {
    model.closeSync();
  }
}

/** Moves the database's files to the folder `damaged`, and opens a new one. */
export async function setDataAside(app: AppRuntime): Promise<void> {
  const { files } = app.device;
  const name = `${timedName(app.now())}.db`;
  switchTo(app, { db: openEmptyDatabase(app.device), openFailure: 'It is being replaced.' });

  for (const suffix of ['-shm', '-wal', '']) {
    const path = `${DATABASE_FILE}${suffix}` as const;
    if (files.size(path) !== null) await files.move(path, `damaged/${name}${suffix}`);
  }
  switchTo(app, openData(app.device, app.settings));
  const { openFailure } = app.status.getState();
  if (openFailure !== null) throw new Refusal(openFailure);
}

function switchTo(app: AppRuntime, { db, openFailure }: ReturnType<typeof openData>): void {
  app.db.closeSync();
  app.db = db;
  forgetSharedReads(app);
  app.status.setState({ openFailure });
}

/** The latest database that was set aside. */
export function findDamagedFile(app: AppRuntime): FilePath | null {
  const name = app.device.files
    .list('damaged')
    .filter((file) => file.endsWith('.db'))
    .sort()
    .at(-1);
  return name ? `damaged/${name}` : null;
}

export function offerRecovery(app: AppRuntime): void {
  app.status.setState({ isRecoveryOffered: true });
}

/** Leaves the recovery screen, and goes on with the database as it is. */
export function endRecovery(app: AppRuntime): void {
  app.status.setState({ isRecoveryOffered: false });
  app.settings.setState({ isDataMissing: false });
}

/** The backups of the lost data then count as another install's, and are never pruned. */
export function startAfresh(app: AppRuntime): void {
  app.settings.setState({ ownBackups: {}, lastBackupAt: null, backupFailure: null });
  endRecovery(app);
}
