import { strToU8 } from 'fflate';
import { BACKUP_TABLES, columnsOf, countRecords, PAGE_ROWS, readPages } from '@/db/backup.queries';
import { MIGRATIONS } from '@/db/migrate';
import { selectAllPhotos } from '@/db/photo.queries';
import { checkLimits, MANIFEST_ENTRY, pageEntry, photoEntry } from '@/lib/backups/backupFormat';
import { crc32 } from '@/lib/backups/checksum';
import type { PagedManifest } from '@/lib/backups/manifest';
import { createZipWriter, type ZipWriter } from '@/lib/backups/zipWriter';
import { chunk, sum } from '@/lib/collections';
import { Refusal } from '@/lib/errors/refusal';
import { preferencesOf } from '@/lib/settings/preferences';
import type { AppRuntime } from '@/types/app.types';
import type { Progress } from '@/types/backup.types';
import type { Database } from '@/types/database.types';
import type { FilePath } from '@/types/files.types';
import type { Photo } from '@/types/photo.types';

export function hasRecords(app: AppRuntime): boolean {
  return countRecords(app.db, 'items', 'places', 'journeys') > 0;
}

export function requireRecords(app: AppRuntime): void {
  if (!hasRecords(app)) throw new Refusal('There is nothing to back up yet.');
}

/** Works from a snapshot, so logging can go on meanwhile and the backup is still of one moment. */
export async function writeBackup(
  app: AppRuntime,
  path: FilePath,
  progress: Progress,
): Promise<void> {
  const { files } = app.device;
  const snapshot = app.device.openSnapshot();
  try {
    const zip = createZipWriter((bytes) => files.append(path, bytes));
    const photos = await writePhotos(app, zip, selectAllPhotos(snapshot), (done) =>
      progress(done / 2),
    );
    const manifest: PagedManifest = {
      app: 'awhile',
      version: MIGRATIONS.length,
      layout: 'paged',
      createdAt: app.now(),
      settings: preferencesOf(app.settings.getState()),
      tables: await writeTables(zip, snapshot, photos, (done) => progress((1 + done) / 2)),
    };
    zip.addFile(MANIFEST_ENTRY, strToU8(JSON.stringify(manifest)));
    zip.end();
    checkLimits({ totalBytes: files.size(path) ?? 0 });
  } finally {
    snapshot.closeSync();
  }
}

/** Returns the photos that were written. One whose file is lost is left out, and spoils nothing. */
async function writePhotos(
  app: AppRuntime,
  zip: ZipWriter,
  photos: Photo[],
  progress: Progress,
): Promise<Photo[]> {
  const { files } = app.device;
  const totalBytes = sum(photos.map(({ size }) => size));
  checkLimits({ totalBytes, photos: photos.length });
  // It is written here and then copied out. Filling the disk would stop logging too.
  if (files.freeSpace() < 2 * totalBytes) throw new Refusal('Your phone is too full for a backup.');

  const written: Photo[] = [];
  for (const [index, photo] of photos.entries()) {
    const path = `photos/${photo.fileName}` as const;
    if (files.size(path) === null) continue;
    const bytes = files.read(path);
    const checksum = bytes.length === photo.size ? photo.checksum : crc32(bytes);
    zip.addFile(photoEntry(photo.fileName), bytes, checksum);
    written.push({ ...photo, checksum, size: bytes.length });
    await progress(index / photos.length);
  }
  return written;
}

async function writeTables(
  zip: ZipWriter,
  snapshot: Database,
  photos: Photo[],
  progress: Progress,
): Promise<PagedManifest['tables']> {
  const tables: PagedManifest['tables'] = {};
  const photoPages = chunk(photos.map(Object.values), PAGE_ROWS);
  const totalRows = countRecords(snapshot, ...BACKUP_TABLES);
  let dataBytes = 0;
  let rowsDone = 0;

  for (const table of BACKUP_TABLES) {
    const written = { columns: columnsOf(snapshot, table), rows: 0, pages: 0 };
    for (const rows of table === 'photos' ? photoPages : readPages(snapshot, table)) {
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
