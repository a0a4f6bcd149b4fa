import type { Database } from '@/types/database.types';
import type { Photo, PhotoOwner } from '@/types/photo.types';
import { insertRow, updateRow } from './sql';

const OWNER_COLUMNS = { log: 'logId', journeyEntry: 'journeyEntryId' };

export function selectPhotos(db: Database, { kind, id }: PhotoOwner): Photo[] {
  return db.getAllSync(`SELECT * FROM photos WHERE ${OWNER_COLUMNS[kind]} = ? ORDER BY rowid`, id);
}

export function selectAllPhotos(db: Database): Photo[] {
  return db.getAllSync('SELECT * FROM photos ORDER BY rowid');
}

export function updatePhoto(db: Database, id: string, file: Partial<Photo>): void {
  updateRow(db, 'photos', id, file);
}

export function insertPhoto(db: Database, owner: PhotoOwner, photo: Photo): void {
  insertRow(db, 'photos', { ...photo, [OWNER_COLUMNS[owner.kind]]: owner.id });
}

export function deletePhoto(db: Database, id: string): void {
  db.runSync('DELETE FROM photos WHERE id = ?', id);
}

export function selectDiscardedFileNames(db: Database): string[] {
  return db
    .getAllSync<Pick<Photo, 'fileName'>>('SELECT * FROM discardedPhotos')
    .map((row) => row.fileName);
}

export function forgetDiscardedFile(db: Database, fileName: string): void {
  db.runSync('DELETE FROM discardedPhotos WHERE fileName = ?', fileName);
}
