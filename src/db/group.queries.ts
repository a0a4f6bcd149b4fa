import type { Database } from '@/types/database.types';
import type { Group } from '@/types/item.types';
import { insertRow, updateRow } from './sql';

export function selectGroups(db: Database): Group[] {
  return db.getAllSync('SELECT * FROM groups ORDER BY sortOrder');
}

export function insertGroup(db: Database, group: Group): void {
  insertRow(db, 'groups', group);
}

export function updateGroup(db: Database, id: string, changes: Partial<Omit<Group, 'id'>>): void {
  updateRow(db, 'groups', id, changes);
}

export function deleteGroup(db: Database, id: string): void {
  db.runSync('DELETE FROM groups WHERE id = ?', id);
}
