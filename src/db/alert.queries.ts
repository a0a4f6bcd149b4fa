import type { Database } from '@/types/database.types';

/** Each alert that the system has been asked for, by id, with its JSON, or null when in doubt. */
export function selectScheduledAlerts(db: Database): Map<string, string | null> {
  const rows = db.getAllSync<{ id: string; alert: string | null }>('SELECT * FROM scheduledAlerts');
  return new Map(rows.map(({ id, alert }) => [id, alert]));
}

export function recordScheduledAlert(db: Database, id: string, alertJson: string | null): void {
  db.runSync('REPLACE INTO scheduledAlerts VALUES (?, ?)', id, alertJson);
}

export function forgetScheduledAlert(db: Database, id: string): void {
  db.runSync('DELETE FROM scheduledAlerts WHERE id = ?', id);
}

/**
 * Keeps the ids, which are needed to cancel, but no longer trusts that the system has the alerts.
 */
export function doubtScheduledAlerts(db: Database): void {
  db.runSync('UPDATE scheduledAlerts SET alert = NULL');
}
