import { migrate, MIGRATIONS } from '@/db/migrate';
import { appWithLogs } from '../support/backups';
import { countRows, openTestDatabase } from '../support/testApp';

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

describe('with 10 logs', () => {
  test('rebuilding the items table by SQLite’s recipe keeps them', () => {
    const app = appWithLogs(10);
    const { sql } = app.db.getFirstSync(`SELECT sql FROM sqlite_schema WHERE name = 'items'`);
    const rebuild = `${sql.replace('items', 'newItems')};
      INSERT INTO newItems SELECT * FROM items; DROP TABLE items; ALTER TABLE newItems RENAME TO items`;

    migrate(app.db, [...MIGRATIONS, rebuild]);

    expect(countRows(app, 'logs')).toBe(10);
  });

  test('a migration that would leave them without their item is rolled back', () => {
    const app = appWithLogs(10);

    expect(() => migrate(app.db, [...MIGRATIONS, 'DELETE FROM items'])).toThrow('broken reference');
    expect(countRows(app, 'items')).toBe(1);
  });
});
