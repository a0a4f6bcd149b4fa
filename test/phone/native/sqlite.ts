import { backup, DatabaseSync } from '@photostructure/sqlite';
import { mkdirSync } from 'node:fs';
import { onDisk } from './disk';

const connections = [];

export function closeConnections() {
  connections.splice(0).forEach((sqlite) => sqlite.isOpen && sqlite.close());
}

class NativeDatabase {
  constructor(path) {
    this.sqlite = new DatabaseSync(path, { enableForeignKeyConstraints: false });
    connections.push(this.sqlite);
  }
  initSync() {}
  closeSync = () => this.sqlite.close();
  execSync = (sql) => this.sqlite.exec(sql);
  isInTransactionSync = () => this.sqlite.isTransaction;
  prepareAsync = async (statement, sql) => this.prepareSync(statement, sql);
  prepareSync(statement, sql) {
    statement.prepared = this.sqlite.prepare(sql);
    statement.prepared.setReturnArrays(true);
  }
}

class NativeStatement {
  runSync(_database, params) {
    const [firstRowValues = [], ...otherRows] = this.prepared.all(...Object.values(params));
    this.otherRows = otherRows;
    return { firstRowValues };
  }
  runAsync = async (database, params) => this.runSync(database, params);
  getColumnNamesAsync = async () => this.getColumnNamesSync();
  stepAsync = async () => null;
  finalizeAsync = async () => {};
  getAllSync = () => this.otherRows;
  getColumnNamesSync = () => this.prepared.columns().map((column) => column.name);
}

const defaultDatabaseDirectory = onDisk('app/documents/SQLite');

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory,
  backupDatabaseAsync: jest.fn((to, _name, from) => backup(from.sqlite, to.sqlite.location())),
  ensureDatabasePathExistsSync: () => mkdirSync(defaultDatabaseDirectory, { recursive: true }),
};
