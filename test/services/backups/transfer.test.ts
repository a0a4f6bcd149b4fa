import { backUpNow } from '@/services/backups/backup.service';
import { runTransfer } from '@/services/backups/transfer.service';
import { exportCsv } from '@/services/exports/export.service';
import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { removeLogs } from '@/services/logs/removal.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { appWithLogs, restore, runOutOfSpaceIn, zipOf } from '../../support/backups';
import { editLog, newPhoto } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';

test('a restore is refused while a backup runs', async () => {
  const app = appWithLogs(3);
  const zip = await zipOf(appWithLogs(1));

  const backingUp = backUpNow(app);

  await expect(restore(app, zip)).rejects.toThrow('under way');
  await backingUp;
});

test('the file of a deleted photo stays until the backup under way has ended', async () => {
  const app = appWithLogs(1);
  const countFiles = () => app.settled().then(() => app.device.files.list('photos').length);

  const during = await runTransfer(app, 'backup', () => {
    removeLogs(app, [listEntries(app)[0].id]);
    return countFiles();
  });

  expect([during, await countFiles()]).toEqual([1, 0]);
});

test('an export that runs out of space leaves no file', async () => {
  const app = appWithLogs(3, { plan: 'pro' });
  runOutOfSpaceIn(app, 'scratch');

  await expect(exportCsv(app)).rejects.toThrow('ENOSPC');

  expect(['scratch', 'exports'].flatMap(app.device.files.list)).toEqual([]);
});

test('a photo that runs out of space leaves no file', () => {
  const app = createTestApp();
  const log = logItem(app, addItem(app, { name: 'Rash' }).id);
  runOutOfSpaceIn(app, 'photos');

  expect(() => editLog(app, log, { photos: [newPhoto()] })).toThrow('ENOSPC');
  expect(app.device.files.list('photos')).toEqual([]);
});
