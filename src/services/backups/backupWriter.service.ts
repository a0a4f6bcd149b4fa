import { strToU8 } from 'fflate';
import { BACKUP_TABLES, countRecords, readSlices } from '@/db/backup.queries';
import { MIGRATIONS } from '@/db/migrate';
import { selectAllPhotos } from '@/db/photo.queries';
import { checkLimits, DATA_ENTRY, photoEntry, preferencesOf } from '@/lib/backups/backupFormat';
import { crc32 } from '@/lib/backups/checksum';
import { createZipWriter, type ZipWriter } from '@/lib/backups/zipWriter';
import { sum } from '@/lib/collections';
import { Refusal } from '@/lib/errors/refusal';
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
    await writeData(app, zip, snapshot, photos, (done) => progress((1 + done) / 2));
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

async function writeData(
  app: AppRuntime,
  zip: ZipWriter,
  snapshot: Database,
  photos: Photo[],
  progress: Progress,
): Promise<void> {
  const push = zip.openFile(DATA_ENTRY);
  const totalRows = countRecords(snapshot, ...BACKUP_TABLES);
  let dataBytes = 0;
  let rowsDone = 0;

  function write(text: string, isLast = false) {
    const bytes = strToU8(text);
    dataBytes += bytes.length;
    checkLimits({ dataBytes });
    push(bytes, isLast);
  }

  const settings = JSON.stringify(preferencesOf(app.settings.getState()));
  write(`{"app":"awhile","version":${MIGRATIONS.length},"createdAt":${app.now()},\n`);
  write(`"settings":${settings},\n"tables":{\n`);

  for (const table of BACKUP_TABLES.filter((name) => name !== 'photos')) {
    write(`"${table}":[`);
    let separator = '\n';
    for (const { json, rows } of readSlices(snapshot, table)) {
      write(separator + json);
      separator = ',\n';
      rowsDone += rows;
      await progress(rowsDone / totalRows);
    }
    write('],\n');
  }
  write(`"photos":${JSON.stringify(photos)}}}\n`, true);
}
