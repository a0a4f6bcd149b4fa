import { strToU8 } from 'fflate';
import {
  deletePhoto,
  forgetDiscardedFile,
  insertPhoto,
  selectAllPhotos,
  selectDiscardedFileNames,
  selectPhotos,
} from '@/db/photo.queries';
import { crc32 } from '@/lib/backups/checksum';
import { commit } from '@/services/commit';
import type { AppRuntime } from '@/types/app.types';
import type { PhotoDraft, PhotoOwner } from '@/types/photo.types';

const JPEG_URI = 'data:image/jpeg;base64,';

export function listPhotos(app: AppRuntime, owner: PhotoOwner): PhotoDraft[] {
  return selectPhotos(app.db, owner).map(({ id, fileName }) => ({
    photoId: id,
    uri: app.device.files.uri(`photos/${fileName}`),
  }));
}

/** A new photo lives in memory until it is saved, so a form that is dropped leaves no file. */
export async function draftPhoto(app: AppRuntime, originalUri: string): Promise<PhotoDraft> {
  return { photoId: null, uri: JPEG_URI + (await app.device.pictures.takeAsJpeg(originalUri)) };
}

/** Makes `drafts` the owner's photos. */
export function setPhotos(app: AppRuntime, owner: PhotoOwner, drafts: PhotoDraft[]): void {
  commit(app, () => {
    for (const { id } of selectPhotos(app.db, owner)) {
      if (!drafts.some(({ photoId }) => photoId === id)) deletePhoto(app.db, id);
    }
    for (const { photoId, uri } of drafts) {
      if (photoId === null) attachPhoto(app, owner, bytesOfJpegUri(uri));
    }
  });
}

const bytesOfJpegUri = (uri: string) => strToU8(atob(uri.slice(JPEG_URI.length)), true);

export function attachPhoto(app: AppRuntime, owner: PhotoOwner, jpeg: Uint8Array): void {
  const file = storePhotoFile(app, jpeg, crc32(jpeg));
  commit(app, () => insertPhoto(app.db, owner, { id: app.device.newId(), ...file }));
}

/** Writes the file under a new name of our own. */
export function storePhotoFile(app: AppRuntime, jpeg: Uint8Array, checksum: number) {
  const fileName = `${app.device.newId()}.jpg`;
  app.device.files.append(`photos/${fileName}`, jpeg);
  return { fileName, checksum, size: jpeg.length };
}

/** Deletes the files that no photo names, such as those of a restore that was called off. */
export function sweepPhotoFiles(app: AppRuntime): void {
  const named = new Set(selectAllPhotos(app.db).map(({ fileName }) => fileName));
  for (const fileName of app.device.files.list('photos')) {
    if (!named.has(fileName)) app.device.files.remove(`photos/${fileName}`);
  }
}

export function deleteDiscardedPhotos(app: AppRuntime): void {
  // A backup under way may still need them.
  if (app.status.getState().transfer) return;
  for (const fileName of selectDiscardedFileNames(app.db)) {
    app.device.files.remove(`photos/${fileName}`);
    forgetDiscardedFile(app.db, fileName);
  }
}
