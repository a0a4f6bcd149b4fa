import {
  deletePhoto,
  forgetDiscardedFile,
  insertPhoto,
  selectAllPhotos,
  selectDiscardedFileNames,
  selectPhotos,
} from '@/db/photo.queries';
import { crc32 } from '@/lib/checksum';
import type { AppRuntime } from '@/types/app.types';
import type { PhotoDraft, PhotoOwner } from '@/types/photo.types';
import { commit } from './commit';

export function listPhotos(app: AppRuntime, owner: PhotoOwner): PhotoDraft[] {
  return selectPhotos(app.db, owner).map(({ id, fileName }) => ({
    photoId: id,
    uri: app.device.files.uri(`photos/${fileName}`),
  }));
}

/** Commits `write`, and with it makes `drafts` the photos of the record that it returns. */
export async function commitWithPhotos(
  app: AppRuntime,
  drafts: PhotoDraft[],
  write: () => PhotoOwner,
): Promise<void> {
  const added: Uint8Array[] = [];
  for (const { photoId, uri } of drafts) {
    if (photoId === null) added.push(await app.device.pictures.shrink(uri));
  }

  commit(app, () => {
    const owner = write();
    for (const { id } of selectPhotos(app.db, owner)) {
      if (!drafts.some(({ photoId }) => photoId === id)) deletePhoto(app.db, id);
    }
    added.forEach((jpeg) => attachPhoto(app, owner, jpeg));
  });
}

export function attachPhoto(app: AppRuntime, owner: PhotoOwner, jpeg: Uint8Array): void {
  const file = storePhotoFile(app, jpeg, crc32(jpeg));
  commit(app, () => insertPhoto(app.db, { id: app.device.newId(), ...owner, ...file }));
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
