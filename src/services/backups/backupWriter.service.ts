import { strToU8 } from 'fflate';
import {
  BACKUP_TABLES,
  columnsOf,
  countContents,
  countRecords,
  readPages,
} from '@/db/backup.queries';
import { MIGRATIONS } from '@/db/migrate';
import { selectAllPhotos } from '@/db/photo.queries';
import { checkLimits, MANIFEST_ENTRY, pageEntry, photoEntry } from '@/lib/backups/backupFormat';
import type { PagedManifest } from '@/lib/backups/manifest';
import { createZipWriter, type ZipWriter } from '@/lib/backups/zipWriter';
import { sum } from '@/lib/collections';
import { Refusal } from '@/lib/errors/refusal';
import { preferencesOf } from '@/lib/settings/preferences';
import { readSoundPhoto } from '@/services/photos/photoFiles.service';
import type { AppRuntime } from '@/types/app.types';
import type { BackupCounts, Progress } from '@/types/backup.types';
import type { Database, SqlValue } from '@/types/database.types';
import type { FilePath } from '@/types/files.types';
import type { Photo } from '@/types/photo.types';
import { checkData } from './recovery.service';

/** A database that is too damaged to tell counts as having some. */
export function hasRecords(app: AppRuntime): boolean {
  try {
    return countRecords(app.db, 'items', 'places', 'journeys') > 0;
  } catch {
    return true;
  }
}

export function requireRecords(app: AppRuntime): void {
  if (!hasRecords(app)) throw new Refusal('There is nothing to back up yet.');
}

/**
 * Works from a snapshot, so logging can go on meanwhile and the backup is still of one moment.
 * Throws `DamagedData` rather than write a backup that would not restore.
 */
export async function writeBackup(
  app: AppRuntime,
  path: FilePath,
  progress: Progress,
): Promise<BackupCounts> {
  const { files } = app.device;
  const snapshot = app.device.openSnapshot();
  try {
    await checkData(app, snapshot);
    const zip = createZipWriter((bytes) => files.append(path, bytes));
    const leftOut = await writePhotos(app, zip, selectAllPhotos(snapshot), (done) =>
      progress(done / 2),
    );
    const manifest: PagedManifest = {
      app: 'awhile',
      version: MIGRATIONS.length,
      layout: 'paged',
      createdAt: app.now(),
      settings: preferencesOf(app.settings.getState()),
      tables: await writeTables(zip, snapshot, leftOut, (done) => progress((1 + done) / 2)),
    };
    zip.addFile(MANIFEST_ENTRY, strToU8(JSON.stringify(manifest)));
    zip.end();
    checkLimits({ totalBytes: files.size(path) ?? 0 });

    app.settings.setState(({ photosLeftOutSeen }) => ({
      photosLeftOut: leftOut.size,
      photosLeftOutSeen: Math.min(photosLeftOutSeen, leftOut.size),
    }));
    const counts = countContents(snapshot);
    return { ...counts, photos: counts.photos - leftOut.size };
  } finally {
    snapshot.closeSync();
  }
}

/** Returns the ids of the photos that were left out, because their files are lost or damaged. */
async function writePhotos(
  app: AppRuntime,
  zip: ZipWriter,
  photos: Photo[],
  progress: Progress,
): Promise<Set<string>> {
  const { files } = app.device;
  const totalBytes = sum(photos.map(({ size }) => size));
  checkLimits({ totalBytes, photos: photos.length });
  // It is written here and then copied out. Filling the disk would stop logging too.
  if (files.freeSpace() < 2 * totalBytes) throw new Refusal('Your phone is too full for a backup.');

  const leftOut = new Set<string>();
  for (const [index, photo] of photos.entries()) {
    const jpeg = readSoundPhoto(app, photo);
    if (jpeg) zip.addFile(photoEntry(photo.fileName), jpeg, photo.checksum);
    else leftOut.add(photo.id);
    await progress(index / photos.length);
  }
  return leftOut;
}

async function writeTables(
  zip: ZipWriter,
  snapshot: Database,
  photosLeftOut: Set<SqlValue>,
  progress: Progress,
): Promise<PagedManifest['tables']> {
  const tables: PagedManifest['tables'] = {};
  const totalRows = countRecords(snapshot, ...BACKUP_TABLES);
  let dataBytes = 0;
  let rowsDone = 0;

  for (const table of BACKUP_TABLES) {
    const written = { columns: columnsOf(snapshot, table), rows: 0, pages: 0 };
    for (const page of readPages(snapshot, table)) {
      const rows = table === 'photos' ? page.filter(([id = null]) => !photosLeftOut.has(id)) : page;
      const bytes = strToU8(JSON.stringify(rows));
      dataBytes += bytes.length;
      checkLimits({ dataBytes });
      written.pages += 1;
      written.rows += rows.length;
      zip.addFile(pageEntry(table, written.pages), bytes);
      await progress((rowsDone + written.rows) / totalRows);
    }
    rowsDone += written.rows;
    tables[table] = written;
  }
  return tables;
}
