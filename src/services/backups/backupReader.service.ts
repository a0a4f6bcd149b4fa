import { strFromU8 } from 'fflate';
import { MIGRATIONS } from '@/db/migrate';
import { selectAllPhotos, updatePhoto } from '@/db/photo.queries';
import { checkLimits, MANIFEST_ENTRY, photoEntry } from '@/lib/backups/backupFormat';
import { type Manifest, parseManifest } from '@/lib/backups/manifest';
import { readDirectory, readEntry, type ZipEntry, type ZipSource } from '@/lib/backups/zipReader';
import { sum } from '@/lib/collections';
import { Refusal } from '@/lib/errors/refusal';
import { storePhotoFile } from '@/services/photos/photo.service';
import type { AppRuntime } from '@/types/app.types';
import type { Progress } from '@/types/backup.types';
import type { Database } from '@/types/database.types';
import type { FilePath } from '@/types/files.types';
import { loadRecords } from './backupRecords.service';
import type { Stage } from './transfer.service';

type EntryFinder = (name: string) => ZipEntry;

/**
 * Checks a backup from end to end by unpacking it: its records into the empty database `staging`,
 * and its photos into files that only `staging` names. The user's own data is not touched.
 */
export async function unpackBackup(
  app: AppRuntime,
  path: FilePath,
  staging: Database,
  stage: Stage,
): Promise<Pick<Manifest, 'createdAt' | 'settings'>> {
  const { files } = app.device;
  const zip: ZipSource = {
    size: files.size(path) ?? 0,
    read: (offset, length) => files.read(path, offset, length),
  };

  if (files.freeSpace() < zip.size) throw new Refusal('Your phone is too full for this backup.');

  try {
    const findEntry = indexEntries(readDirectory(zip));
    checkLimits({ dataBytes: findEntry(MANIFEST_ENTRY).size });
    const text = strFromU8(
      await readEntry(zip, findEntry(MANIFEST_ENTRY), stage('Reading the backup')),
    );
    const data = parseManifest(text, MIGRATIONS.length);

    const readText = async (name: string) =>
      strFromU8(await readEntry(zip, findEntry(name), async () => {}));
    await loadRecords(staging, data, readText, stage('Checking the logs'));
    await unpackPhotos(app, zip, findEntry, staging, stage('Checking the photos'));
    return { createdAt: data.createdAt, settings: data.settings };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("This backup can't be read");
  }
}

/** Looks beside the data file, since zipping a backup again often puts it in a folder. */
function indexEntries(entries: ZipEntry[]): EntryFinder {
  const dataFiles = entries.filter(
    ({ name }) => name.split('/').at(-1) === MANIFEST_ENTRY && !name.includes('__MACOSX/'),
  );
  if (dataFiles.length > 1) throw new Refusal('This zip holds several backups. Zip only one.');

  const folder = dataFiles[0]?.name.slice(0, -MANIFEST_ENTRY.length) ?? '';
  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  return (name) => {
    const entry = byName.get(folder + name);
    if (!entry) throw new Error(`${name} is missing.`);
    return entry;
  };
}

/** Each file gets a new name of our own, so no name from the zip ever becomes a path. */
async function unpackPhotos(
  app: AppRuntime,
  zip: ZipSource,
  findEntry: EntryFinder,
  staging: Database,
  progress: Progress,
): Promise<void> {
  const photos = selectAllPhotos(staging).map(({ id, fileName }) => ({
    id,
    entry: findEntry(photoEntry(fileName)),
  }));
  checkLimits({ photos: photos.length, totalBytes: sum(photos.map(({ entry }) => entry.size)) });

  for (const [index, { id, entry }] of photos.entries()) {
    checkLimits({ photoBytes: entry.size });
    const jpeg = await readEntry(zip, entry, () => progress(index / photos.length));
    updatePhoto(staging, id, storePhotoFile(app, jpeg, entry.crc));
  }
}
