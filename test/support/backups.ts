import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { BACKUP_TABLES } from '@/db/backup.queries';
import { insertPhoto } from '@/db/photo.queries';
import { pageEntry } from '@/lib/backups/backupFormat';
import { writeBackup } from '@/services/backups/backupWriter.service';
import { restoreBackup } from '@/services/backups/restore.service';
import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { storePhotoFile } from '@/services/photos/photoFiles.service';
import { createTestApp } from './testApp';

/** Has the four bytes that end an entry for a streaming zip reader. */
export const PHOTO = strToU8('a photo with PK\x07\x08 inside');

export function attachPhoto(app, owner, jpeg) {
  insertPhoto(app.db, owner, { id: app.device.newId(), ...storePhotoFile(app, jpeg) });
}

/** An app with one item and this many logs, the first with a photo. */
export function appWithLogs(count, options = {}) {
  const app = createTestApp(options);
  const item = addItem(app, { name: `Item of ${count}` });
  const logs = Array.from({ length: count }, () => logItem(app, item.id));
  attachPhoto(app, { kind: 'log', id: logs[0].id }, PHOTO);
  return app;
}

export async function zipOf(app) {
  await writeBackup(app, 'cache/test.zip', async () => {});
  const zip = app.device.files.read('cache/test.zip');
  app.device.files.remove('cache/test.zip');
  return zip;
}

export function restore(app, zip, isSure = true) {
  app.device.files.picked = zip;
  return restoreBackup(app, 'pickFile', async () => isSure);
}

/** The manifest, with each table as a list of objects. */
export function dataIn(zip) {
  const files = unzipSync(zip);
  const readJson = (name) => JSON.parse(strFromU8(files[name]));
  const data = readJson('awhile.json');
  for (const [name, { columns, pages }] of Object.entries(data.tables)) {
    data.tables[name] = Array.from({ length: pages }, (_, page) =>
      readJson(pageEntry(name, page + 1)),
    )
      .flat()
      .map((values) => Object.fromEntries(columns.map((column, index) => [column, values[index]])));
  }
  return data;
}

/** A sound zip whose data has been changed by `edit`. */
export function withEditedData(zip, edit) {
  const files = unzipSync(zip);
  const data = dataIn(zip);
  edit(data);
  for (const [name, rows] of Object.entries(data.tables)) {
    files[pageEntry(name, 1)] = strToU8(JSON.stringify(rows.map(Object.values)));
    data.tables[name] = {
      columns: Object.keys(rows[0] ?? {}),
      rows: rows.length,
      pages: Math.min(1, rows.length),
    };
  }
  return zipSync({ ...files, 'awhile.json': strToU8(JSON.stringify(data)) });
}

export const withoutPhotos = (zip) =>
  zipSync(unzipSync(zip, { filter: ({ name }) => !name.startsWith('photos/') }));

/** Every record in order, with each photo's bytes in place of its file's name. */
export function everythingIn(app) {
  const { files } = app.device;
  const rowsOf = (table) =>
    app.db
      .getAllSync(`SELECT * FROM ${table} ORDER BY rowid`)
      .map(({ seq, fileName, ...row }) =>
        fileName ? { ...row, bytes: files.read(`photos/${fileName}`) } : row,
      );
  return {
    photoFiles: files.list('photos').length,
    ...Object.fromEntries(BACKUP_TABLES.map((table) => [table, rowsOf(table)])),
  };
}

export const lastZip = (app) => [...app.device.backupFolder.zips.values()].at(-1);

export function flipBitInPhoto({ device: { files } }, at = 0) {
  const path = `photos/${files.list('photos')[0]}`;
  const bytes = files.read(path);
  bytes[at % bytes.length] ^= 1;
  files.remove(path);
  files.append(path, bytes);
}

/** From now on a file in this folder gets its first bytes, and then the disk is full. */
export function runOutOfSpaceIn({ device: { files } }, folder) {
  const { append } = files;
  files.append = (path, bytes) => {
    append(path, bytes);
    if (path.startsWith(folder)) throw new Error('ENOSPC');
  };
}
