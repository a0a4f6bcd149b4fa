import { backupDatabaseAsync, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import type { Sqlite } from './database';
import { fileAt, plainPath } from './files';

// Android closes a shared connection when the first of its users is garbage collected.
const OPTIONS = { useNewConnection: true };

export const phoneSqlite: Sqlite<SQLiteDatabase> = {
  connect(path) {
    if (path === ':memory:') return openDatabaseSync(path, OPTIONS);
    const { name, parentDirectory } = fileAt(path);
    return openDatabaseSync(name, OPTIONS, plainPath(parentDirectory));
  },
  copy: (sourceDatabase, destDatabase) => backupDatabaseAsync({ sourceDatabase, destDatabase }),
};
