import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createRuntime } from '@/runtime';
import { createDiskDevice } from '../fakes/diskDevice';

const INSERT = 'INSERT INTO things VALUES (?)';
const namesIn = (db) => db.getAllSync('SELECT name FROM things').map(({ name }) => name);

let folder, databases, db;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'awhile-'));
  databases = createDiskDevice(folder, 0);
  db = createRuntime(databases).db;
  db.execSync('CREATE TABLE things (name TEXT UNIQUE)');
  db.runSync(INSERT, 'first');
});

afterEach(() => {
  db.closeSync();
  rmSync(folder, { recursive: true });
});

test('the database is in WAL mode', () => {
  expect(db.getFirstSync('PRAGMA journal_mode')).toEqual({ journal_mode: 'wal' });
});

test('once read, a snapshot neither sees nor blocks a later write', () => {
  const snapshot = databases.openSnapshot();
  namesIn(snapshot);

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
