import type { Database, Row } from '@/types/database.types';
import type { Reminder } from '@/types/reminder.types';
import { insertRow, updateRow } from './sql';

export function selectReminders(db: Database): Reminder[] {
  return db
    .getAllSync<Row<Reminder>>('SELECT * FROM reminders ORDER BY rowid')
    .map((row) => ({ ...row, enabled: row.enabled === 1, restAtGoal: row.restAtGoal === 1 }));
}

export function insertReminder(db: Database, reminder: Reminder): void {
  insertRow(db, 'reminders', reminder);
}

export function updateReminder(db: Database, id: string, changes: Partial<Reminder>): void {
  updateRow(db, 'reminders', id, changes);
}

export function deleteReminder(db: Database, id: string): void {
  db.runSync('DELETE FROM reminders WHERE id = ?', id);
}
