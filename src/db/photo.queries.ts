import type { Database } from '@/types/database.types';
import type { Photo, PhotoOwner } from '@/types/photo.types';
import { insertRow, updateRow } from './sql';

export function selectPhotos(db: Database, owner: PhotoOwner): Photo[] {
  const [column, id] =
    'logId' in owner ? ['logId', owner.logId] : ['journeyEntryId', owner.journeyEntryId];
  return db.getAllSync(`SELECT * FROM photos WHERE ${column} = ? ORDER BY rowid`, id);
}

export function selectAllPhotos(db: Database): Photo[] {
  return db.getAllSync('SELECT * FROM photos ORDER BY rowid');
}

export function updatePhoto(db: Database, id: string, file: Omit<Photo, 'id'>): void {
  updateRow(db, 'photos', id, file);
}

export function insertPhoto(db: Database, photo: Photo & PhotoOwner): void {
  insertRow(db, 'photos', photo);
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
