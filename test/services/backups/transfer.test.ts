import { runTransfer } from '@/services/backups/transfer.service';
import { removeLogs } from '@/services/logs/logging.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { appWithLogs, restore, zipOf } from '../../support/backups';

test('a restore is refused while a backup runs', async () => {
  const app = appWithLogs(3);
  const zip = await zipOf(appWithLogs(1));

  const backingUp = zipOf(app);

  await expect(restore(app, zip)).rejects.toThrow('under way');
  await backingUp;
});

test('the file of a deleted photo stays until the backup under way has ended', async () => {
  const app = appWithLogs(1);
  const countFiles = () => app.settled().then(() => app.device.files.list('photos').length);

  const during = await runTransfer(app, () => {
    removeLogs(app, [listEntries(app)[0].id]);
    return countFiles();
  });

  expect([during, await countFiles()]).toEqual([1, 0]);
});
