import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate } from '@/db/migrate';
import { createDatabases } from '@/device/database';
import { connectNatively } from '../fakes/nativeSqlite';

const INSERT = 'INSERT INTO things VALUES (?)';
const namesIn = (db) => db.getAllSync('SELECT name FROM things').map(({ name }) => name);

let folder, databases, db;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'awhile-'));
  databases = createDatabases(connectNatively, join(folder, 'test.db'));
  db = databases.openDatabase();
  migrate(db, ['CREATE TABLE things (name TEXT UNIQUE)']);
  db.runSync(INSERT, 'first');
});

afterEach(() => {
  db.closeSync();
  rmSync(folder, { recursive: true });
});

test('the database is in WAL mode', () => {
  expect(db.getFirstSync('PRAGMA journal_mode')).toEqual({ journal_mode: 'wal' });
});

test('a snapshot neither sees nor blocks a later write', () => {
  const snapshot = databases.openSnapshot();

  db.runSync(INSERT, 'second');

  expect([namesIn(snapshot), namesIn(db)]).toEqual([['first'], ['first', 'second']]);
  snapshot.closeSync();
});

test('a statement that has failed can be run again', () => {
  expect(() => db.runSync(INSERT, 'first')).toThrow('UNIQUE');

  db.runSync(INSERT, 'second');

  expect(namesIn(db)).toEqual(['first', 'second']);
});

test('a transaction that runs out of space says so', () => {
  db.execSync('PRAGMA max_page_count = 4');

  const write = () => db.withTransactionSync(() => db.runSync(INSERT, 'x'.repeat(100_000)));

  expect(write).toThrow('disk is full');
});
