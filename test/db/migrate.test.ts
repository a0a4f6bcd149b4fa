import { migrate } from '@/db/migrate';
import { openTestDatabase } from '../support/testApp';

const FIRST = `CREATE TABLE things (name TEXT); INSERT INTO things VALUES ('kept')`;

function databaseAtVersionOne() {
  const db = openTestDatabase();
  migrate(db, [FIRST]);
  return db;
}

test('a new migration runs once, on the rows that are there', () => {
  const db = databaseAtVersionOne();
  const migrations = [FIRST, `UPDATE things SET name = name || '!'`];

  migrate(db, migrations);
  migrate(db, migrations);

  expect(db.getAllSync('SELECT name FROM things')).toEqual([{ name: 'kept!' }]);
});

test('a migration that fails midway leaves the data as it was', () => {
  const db = databaseAtVersionOne();

  expect(() => migrate(db, [FIRST, 'DELETE FROM things; NOT SQL'])).toThrow('syntax error');
  expect(db.getAllSync('SELECT name FROM things')).toEqual([{ name: 'kept' }]);
});

test('data from a newer app is refused', () => {
  expect(() => migrate(databaseAtVersionOne(), [])).toThrow('Update the app');
});
