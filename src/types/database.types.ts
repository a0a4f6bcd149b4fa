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
  /** For a slow query, which runs off the app's thread. */
  getFirstAsync<T>(sql: string): Promise<T | null>;
  closeSync(): void;
}

/** A record as SQLite returns it, with 0 and 1 for false and true. */
export type Row<T> = { [Key in keyof T]: T[Key] extends boolean ? number : T[Key] };

/** Where a restore gathers its records. */
export interface StagingDatabase extends Database {
  /** Makes the app's database a copy of this one, all or nothing. */
  copyToMain(): Promise<void>;
}

export interface Databases {
  openDatabase(): Database;
  /** The database as it is now, untouched by later writes. */
  openSnapshot(): Database;
  /** An empty database in memory. */
  openScratchDatabase(): Database;
  /** An empty database in the scratch folder. */
  openStaging(): StagingDatabase;
}
