import type { Database } from '@/types/database.types';
import { initial } from './migrations/001-initial';
import { getNumber } from './sql';

/** Append only: a released migration is never edited. */
export const MIGRATIONS = [initial];

/** Brings the database up to date. A step that fails is rolled back, and nothing is ever wiped. */
export function migrate(db: Database, migrations = MIGRATIONS): void {
  db.execSync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  // Up to 32 MB, which only a search, merge or restore over years of logs ever fills.
  db.execSync('PRAGMA cache_size = -32000');

  const version = getNumber(db, 'PRAGMA user_version') ?? 0;
  if (version > migrations.length) {
    throw new Error('This data was saved by a newer version of Awhile. Update the app.');
  }
  migrations.slice(version).forEach((sql, index) => {
    db.withTransactionSync(() => {
      db.execSync(sql);
      db.execSync(`PRAGMA user_version = ${version + index + 1}`);
    });
  });
}
