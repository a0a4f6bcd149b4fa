import { countContents, countRecords } from '@/db/backup.queries';
import { MIGRATIONS } from '@/db/migrate';
import { deletePhoto, selectAllPhotos, updatePhoto } from '@/db/photo.queries';
import {
  checkLimits,
  MANIFEST_ENTRY,
  NOT_OURS,
  photoEntry,
  UnreadableBackup,
} from '@/lib/backups/backupFormat';
import { type Manifest, parseManifest } from '@/lib/backups/manifest';
import { readDirectory, readEntry, type ZipEntry, type ZipSource } from '@/lib/backups/zipReader';
import { sum } from '@/lib/collections';
import { DamagedData, isStorageFailure, messageOf } from '@/lib/errors/failure';
import { Refusal } from '@/lib/errors/refusal';
import { storePhotoFile } from '@/services/photos/photoFiles.service';
import type { AppRuntime } from '@/types/app.types';
import type { BackupCounts, Progress } from '@/types/backup.types';
import type { Database } from '@/types/database.types';
import type { FilePath } from '@/types/files.types';
import { loadRecords } from './backupRecords.service';
import type { Stage } from './transfer.service';

export interface BackupSummary extends BackupCounts, Pick<Manifest, 'createdAt' | 'settings'> {
  /** How many photos are missing or damaged, and so not among `photos`. */
  unreadablePhotos: number;
}

interface OpenBackup {
  zip: ZipSource;
  /** By name, as seen from the manifest's folder. */
  entries: Map<string, ZipEntry>;
}

/**
 * Checks a backup from end to end by unpacking it: its records into the empty database `staging`,
 * and its photos into files that only `staging` names. The user's own data is not touched.
 */
export async function unpackBackup(
  app: AppRuntime,
  path: FilePath,
  staging: Database,
  stage: Stage,
): Promise<BackupSummary> {
  const { files } = app.device;
  const zip: ZipSource = {
    size: files.size(path) ?? 0,
    read: (offset, length) => files.read(path, offset, length),
  };
  if (files.freeSpace() < zip.size) throw new Refusal('Your phone is too full for this backup.');

  const { backup, createdAt, settings } = await unpackRecords(zip, staging, stage).catch(blameFile);
  const unreadablePhotos = await unpackPhotos(app, backup, staging, stage('Checking the photos'));
  return { createdAt, settings, unreadablePhotos, ...countContents(staging) };
}

function blameFile(error: unknown): never {
  if (error instanceof Refusal || isStorageFailure(error)) throw error;
  if (error instanceof SyntaxError) throw new UnreadableBackup('Its text isn’t valid JSON.');
  if (error instanceof DamagedData || /constraint failed|cannot store/.test(messageOf(error))) {
    throw new UnreadableBackup('It holds a value that Awhile doesn’t allow.');
  }
  throw new UnreadableBackup();
}

async function unpackRecords(zip: ZipSource, staging: Database, stage: Stage) {
  const backup = { zip, entries: indexEntries(readDirectory(zip)) };
  const records = [...backup.entries.values()].filter(({ name }) => name.endsWith('.json'));
  checkLimits({ dataBytes: sum(records.map(({ size }) => size)) });

  const text = await readText(backup, MANIFEST_ENTRY, stage('Reading the backup'));
  const manifest = parseManifest(text, MIGRATIONS.length);
  await loadRecords(
    staging,
    manifest,
    (name) => readText(backup, name),
    stage('Checking the logs'),
  );
  return { backup, createdAt: manifest.createdAt, settings: manifest.settings };
}

/** Looks beside the manifest, since zipping a backup again often puts it in a folder. */
function indexEntries(entries: ZipEntry[]): OpenBackup['entries'] {
  const [manifest, another] = entries.filter(
    ({ name }) => name.split('/').at(-1) === MANIFEST_ENTRY && !name.includes('__MACOSX/'),
  );
  if (!manifest) throw new UnreadableBackup(NOT_OURS);
  if (another) throw new UnreadableBackup('This zip holds several backups. Zip only one.');

  const folder = manifest.name.slice(0, -MANIFEST_ENTRY.length);
  const inFolder = entries.filter(({ name }) => name.startsWith(folder));
  return new Map(inFolder.map((entry) => [entry.name.slice(folder.length), entry]));
}

async function readText(
  { zip, entries }: OpenBackup,
  name: string,
  progress?: Progress,
): Promise<string> {
  const entry = entries.get(name);
  if (!entry) throw new UnreadableBackup('Some of its records are missing.');
  const bytes = await readEntry(zip, entry, progress);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableBackup('Its text isn’t saved as UTF-8.');
  }
}

/**
 * Each file gets a new name of our own, so no name from the zip ever becomes a path. Returns how
 * many photos could not be read.
 */
async function unpackPhotos(
  app: AppRuntime,
  { zip, entries }: OpenBackup,
  staging: Database,
  progress: Progress,
): Promise<number> {
  const photos = selectAllPhotos(staging).map(({ id, fileName }) => ({
    id,
    entry: entries.get(photoEntry(fileName)),
  }));
  checkLimits({
    photos: photos.length,
    totalBytes: sum(photos.map(({ entry }) => entry?.size ?? 0)),
  });

  for (const [index, { id, entry }] of photos.entries()) {
    const jpeg = entry && (await readPhoto(zip, entry, () => progress(index / photos.length)));
    if (jpeg) updatePhoto(staging, id, storePhotoFile(app, jpeg, entry.crc));
    else deletePhoto(staging, id);
  }
  return photos.length - countRecords(staging, 'photos');
}

async function readPhoto(
  zip: ZipSource,
  entry: ZipEntry,
  progress: Progress,
): Promise<Uint8Array | null> {
  checkLimits({ photoBytes: entry.size });
  try {
    return await readEntry(zip, entry, progress);
  } catch (error) {
    if (isStorageFailure(error)) throw error;
    return null;
  }
}
