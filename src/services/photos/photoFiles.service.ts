import {
  forgetDiscardedFile,
  selectAllPhotos,
  selectDiscardedFileNames,
  updatePhoto,
} from '@/db/photo.queries';
import { crc32 } from '@/lib/backups/checksum';
import type { AppRuntime } from '@/types/app.types';
import type { Photo } from '@/types/photo.types';

const pathOf = (fileName: string) => `photos/${fileName}` as const;

/** It covers the checksum too, which can be damaged like anything else in the database. */
function fingerprintOf(app: AppRuntime, fileName: string, checksum: number): string {
  return `${app.device.files.md5(pathOf(fileName))} ${checksum}`;
}

/** Writes the file under a new name of our own, whole or not at all. */
export function storePhotoFile(
  app: AppRuntime,
  jpeg: Uint8Array,
  checksum = crc32(jpeg),
): Omit<Photo, 'id'> {
  const fileName = `${app.device.newId()}.jpg`;
  try {
    app.device.files.append(pathOf(fileName), jpeg);
  } catch (error) {
    removePhotoFile(app, fileName);
    throw error;
  }
  return {
    fileName,
    checksum,
    size: jpeg.length,
    fingerprint: fingerprintOf(app, fileName, checksum),
  };
}

export function removePhotoFile(app: AppRuntime, fileName: string): void {
  app.device.files.remove(pathOf(fileName));
}

/** Null for a file that is lost or damaged. The slow checksum is needed only when in doubt. */
export function readSoundPhoto(app: AppRuntime, photo: Photo): Uint8Array | null {
  const { files } = app.device;
  if (files.size(pathOf(photo.fileName)) === null) return null;

  const jpeg = files.read(pathOf(photo.fileName));
  const fingerprint = fingerprintOf(app, photo.fileName, photo.checksum);
  if (fingerprint === photo.fingerprint) return jpeg;
  if (crc32(jpeg) !== photo.checksum) return null;
  updatePhoto(app.db, photo.id, { fingerprint });
  return jpeg;
}

export function keepOnlyPhotoFiles(app: AppRuntime, fileNames: string[]): void {
  const kept = new Set(fileNames);
  for (const fileName of app.device.files.list('photos')) {
    if (!kept.has(fileName)) removePhotoFile(app, fileName);
  }
}

/** Deletes the files that no photo names, such as those of a restore during which the app died. */
export function sweepPhotoFiles(app: AppRuntime): void {
  keepOnlyPhotoFiles(
    app,
    selectAllPhotos(app.db).map(({ fileName }) => fileName),
  );
}

export function deleteDiscardedPhotos(app: AppRuntime): void {
  // A backup under way may still need them.
  if (app.status.getState().transfer) return;
  for (const fileName of selectDiscardedFileNames(app.db)) {
    removePhotoFile(app, fileName);
    forgetDiscardedFile(app.db, fileName);
  }
}
