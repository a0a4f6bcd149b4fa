import { DatabaseSync } from '@photostructure/sqlite';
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
  getAllSync = () => this.otherRows;
  getColumnNamesSync = () => this.prepared.columns().map((column) => column.name);
}

const defaultDatabaseDirectory = onDisk('app/documents/SQLite');

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory,
  ensureDatabasePathExistsSync: () => mkdirSync(defaultDatabaseDirectory, { recursive: true }),
};
