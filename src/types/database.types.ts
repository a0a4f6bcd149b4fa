export type SqlValue = string | number | boolean | null;

/** The part of expo-sqlite's connection that the app uses. */
export interface Database {
  execSync(sql: string): void;
  runSync(sql: string, ...params: SqlValue[]): void;
  getFirstSync<T>(sql: string, ...params: SqlValue[]): T | null;
  getAllSync<T>(sql: string, ...params: SqlValue[]): T[];
  /** Does not nest. */
  withTransactionSync(task: () => void): void;
  isInTransactionSync(): boolean;
}

/** A record as SQLite returns it, with 0 and 1 for false and true. */
export type Row<T> = { [Key in keyof T]: T[Key] extends boolean ? number : T[Key] };

export interface TemporaryDatabase extends Database {
  closeSync(): void;
}
