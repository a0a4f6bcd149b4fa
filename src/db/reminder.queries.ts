import type { Database, Row } from '@/types/database.types';
import type { Reminder } from '@/types/reminder.types';
import { insertRow, updateRow } from './sql';

type ReminderRow = Row<Omit<Reminder, 'resetBy'>> & { resetBy: string | null };

const toRow = (reminder: Reminder) => ({
  ...reminder,
  resetBy: reminder.resetBy && JSON.stringify(reminder.resetBy),
});

export function selectReminders(db: Database): Reminder[] {
  return db.getAllSync<ReminderRow>('SELECT * FROM reminders ORDER BY rowid').map((row) => ({
    ...row,
    enabled: row.enabled === 1,
    keepsAsking: row.keepsAsking === 1,
    isImportant: row.isImportant === 1,
    restAtGoal: row.restAtGoal === 1,
    resetBy: row.resetBy === null ? null : (JSON.parse(row.resetBy) as string[]),
  }));
}

export function insertReminder(db: Database, reminder: Reminder): void {
  insertRow(db, 'reminders', toRow(reminder));
}

export function updateReminder(db: Database, reminder: Reminder): void {
  updateRow(db, 'reminders', reminder.id, toRow(reminder));
}

export function deleteReminder(db: Database, id: string): void {
  db.runSync('DELETE FROM reminders WHERE id = ?', id);
}
