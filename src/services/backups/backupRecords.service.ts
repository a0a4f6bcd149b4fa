import {
  backupTablesIn,
  countRecords,
  insertPage,
  PAGE_ROWS,
  type Table,
} from '@/db/backup.queries';
import { migrate, MIGRATIONS } from '@/db/migrate';
import { checkValues } from '@/db/soundness.queries';
import { inLongTransaction } from '@/db/transactions';
import { pageEntry } from '@/lib/backups/backupFormat';
import type { Manifest } from '@/lib/backups/manifest';
import { chunk, sum } from '@/lib/collections';
import type { Progress } from '@/types/backup.types';
import type { Database } from '@/types/database.types';

type TextReader = (entry: string) => Promise<string>;

interface StoredTable {
  name: Table;
  columns: string[];
  rows: number;
  pages: number;
  /** A page's rows as JSON. Pages count from 1. */
  readPage(page: number): Promise<string>;
}

/** An older backup is loaded into the tables of its own version, and migrated like any database. */
export async function loadRecords(
  staging: Database,
  manifest: Manifest,
  readText: TextReader,
  progress: Progress,
): Promise<void> {
  // Nothing here has to outlive a crash.
  staging.execSync('PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF');
  migrate(staging, MIGRATIONS.slice(0, manifest.version));
  const tables = backupTablesIn(staging).map((name) => findTable(manifest, name, readText));
  const totalRows = sum(tables.map((table) => table.rows));
  let rowsDone = 0;

  await inLongTransaction(staging, async () => {
    for (const { name, columns, rows, pages, readPage } of tables) {
      for (let page = 1; page <= pages; page++) {
        insertPage(staging, name, columns, await readPage(page));
        await progress((rowsDone + (rows * page) / pages) / totalRows);
      }
      if (countRecords(staging, name) !== rows) throw new Error(`Rows of ${name} are missing.`);
      rowsDone += rows;
    }
  });

  await progress(1);
  migrate(staging);
  await progress(1);
  await checkValues(staging);
}

function findTable(manifest: Manifest, name: Table, readText: TextReader): StoredTable {
  if (manifest.layout === 'paged') {
    const table = getTable(manifest.tables, name);
    return { ...table, name, readPage: (page) => readText(pageEntry(name, page)) };
  }

  // These rows are objects, which leave out their nulls.
  const rows = getTable(manifest.tables, name);
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const pages = chunk(rows, PAGE_ROWS);
  const readPage = async (page: number) =>
    JSON.stringify(pages[page - 1]?.map((row) => columns.map((column) => row[column] ?? null)));
  return { name, columns, rows: rows.length, pages: pages.length, readPage };
}

function getTable<T>(tables: Record<string, T>, name: Table): T {
  const table = tables[name];
  if (!table) throw new Error(`The table ${name} is missing.`);
  return table;
}
