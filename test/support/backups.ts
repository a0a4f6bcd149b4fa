import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { BACKUP_TABLES } from '@/db/backup.queries';
import { backUp } from '@/services/backups/backup.service';
import { restoreBackup } from '@/services/backups/restore.service';
import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { attachPhoto } from '@/services/photos/photo.service';
import { createTestApp } from './testApp';

/** Has the four bytes that end an entry for a streaming zip reader. */
export const PHOTO = strToU8('a photo with PK\x07\x08 inside');

/** An app with one item and this many logs, the first with a photo. */
export function appWithLogs(count, options = {}) {
  const app = createTestApp(options);
  const item = addItem(app, { name: `Item of ${count}` });
  const logs = Array.from({ length: count }, () => logItem(app, item.id));
  attachPhoto(app, { kind: 'log', id: logs[0].id }, PHOTO);
  return app;
}

export async function zipOf(app) {
  await backUp(app);
  return [...app.device.backupFolder.zips.values()].at(-1);
}

export function restore(app, zip, isSure = true) {
  app.device.files.picked = zip;
  return restoreBackup(app, 'pickFile', async () => isSure);
}

export const dataIn = (zip) => JSON.parse(strFromU8(unzipSync(zip)['awhile.json']));

/** A sound zip whose JSON has been changed by `edit`. */
export function withEditedData(zip, edit) {
  const data = dataIn(zip);
  edit(data);
  return zipSync({ ...unzipSync(zip), 'awhile.json': strToU8(JSON.stringify(data)) });
}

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
