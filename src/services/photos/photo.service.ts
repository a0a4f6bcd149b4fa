import { strToU8 } from 'fflate';
import { deletePhoto, insertPhoto, selectPhotos } from '@/db/photo.queries';
import { commit } from '@/services/commit';
import type { AppRuntime } from '@/types/app.types';
import type { PhotoDraft, PhotoOwner } from '@/types/photo.types';
import { removePhotoFile, storePhotoFile } from './photoFiles.service';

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

/** Commits `write`, and with it makes `drafts` the photos of the record that it returns. */
export function commitWithPhotos(
  app: AppRuntime,
  drafts: PhotoDraft[],
  write: () => PhotoOwner,
): void {
  const newFiles: string[] = [];
  try {
    commit(app, () => {
      const owner = write();
      for (const { id } of selectPhotos(app.db, owner)) {
        if (!drafts.some(({ photoId }) => photoId === id)) deletePhoto(app.db, id);
      }
      for (const { uri } of drafts.filter(({ photoId }) => photoId === null)) {
        const file = storePhotoFile(app, bytesOfJpegUri(uri));
        newFiles.push(file.fileName);
        insertPhoto(app.db, owner, { id: app.device.newId(), ...file });
      }
    });
  } catch (error) {
    newFiles.forEach((fileName) => removePhotoFile(app, fileName));
    throw error;
  }
}

const bytesOfJpegUri = (uri: string) => strToU8(atob(uri.slice(JPEG_URI.length)), true);
