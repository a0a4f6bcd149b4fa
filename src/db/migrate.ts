import { Refusal } from '@/lib/errors/refusal';
import type { Database } from '@/types/database.types';
import { initial } from './migrations/001-initial';
import { secondRelease } from './migrations/002-second-release';
import { getNumber } from './sql';

/** SQL, or a function where SQL alone cannot do it. */
type Migration = string | ((db: Database) => void);

/** Append only: a released migration is never edited. */
export const MIGRATIONS: Migration[] = [initial, secondRelease];

/** 0 for a database that has never been used. */
export const versionOf = (db: Database) => getNumber(db, 'PRAGMA user_version') ?? 0;

/** Brings the database up to date. A step that fails is rolled back, and nothing is ever wiped. */
export function migrate(db: Database, migrations = MIGRATIONS): void {
  // Up to 32 MB, which only a search, merge or restore over years of logs ever fills.
  db.execSync('PRAGMA cache_size = -32000');

  const version = versionOf(db);
  if (version > migrations.length) {
    throw new Refusal('This data was saved by a newer version of Awhile. Update the app.');
  }

  // With foreign keys on, dropping a table to rebuild it would delete all that refers to it.
  db.execSync('PRAGMA foreign_keys = OFF');
  try {
    migrations.slice(version).forEach((step, index) => runStep(db, step, version + index + 1));
  } finally {
    db.execSync('PRAGMA foreign_keys = ON');
  }
}

function runStep(db: Database, step: Migration, version: number): void {
  db.withTransactionSync(() => {
    if (typeof step === 'string') db.execSync(step);
    else step(db);
    if (db.getFirstSync('PRAGMA foreign_key_check')) {
      throw new Error(`Migration ${version} would leave a broken reference.`);
    }
    db.execSync(`PRAGMA user_version = ${version}`);
  });
}
