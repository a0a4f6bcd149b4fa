import * as fc from 'fast-check';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DATABASE_FILE } from '@/lib/backups/databaseFile';
import { backUpIfDue } from '@/services/backups/backup.service';
import { findDamagedFile } from '@/services/backups/recovery.service';
import { restoreBackup } from '@/services/backups/restore.service';
import { listStoredBackups } from '@/services/backups/storedBackups.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { fillSample } from '../../../dev/sample/sample';
import { createDiskDevice } from '../../fakes/diskDevice';
import { attachPhoto, everythingIn, flipBitInPhoto, PHOTO } from '../../support/backups';
import { countRows, createTestApp, launch } from '../../support/testApp';
import { at, DAY } from '../../support/time';

// Damage to real files, under native SQLite.

const PAGE_BYTES = 4096;
const root = fs.mkdtempSync(join(tmpdir(), 'awhile-damage-'));
afterAll(() => fs.rmSync(root, { recursive: true }));

/** A week of the sample with a photo and one good backup, opened again after `damage`. */
async function reopenAfter(damage) {
  const device = createDiskDevice(fs.mkdtempSync(join(root, 'app-')), at('2027-03-01T08:00'));
  const app = launch(Object.assign(device, { giveWay: async () => {} }));
  fillSample(app, { days: 7 });
  attachPhoto(app, { kind: 'log', id: listEntries(app)[0].id }, PHOTO);
  await backUpIfDue(app);
  await app.settled();
  const before = everythingIn(app);
  const { rootpage } = app.db.getFirstSync(
    `SELECT rootpage FROM sqlite_schema WHERE name = 'logs'`,
  );
  app.db.execSync('PRAGMA wal_checkpoint(TRUNCATE)');
  app.db.closeSync();

  const file = device.onDisk(DATABASE_FILE);
  const damaged = damage(fs.readFileSync(file), { app, logsStart: (rootpage - 1) * PAGE_BYTES });
  fs.writeFileSync(file, damaged);
  return { app: launch(device), before, damaged };
}

const zeroPageAt = (bytes, start) => bytes.fill(0, start, start + PAGE_BYTES);

describe.each([
  ['a zeroed page of logs', (bytes, { logsStart }) => zeroPageAt(bytes, logsStart)],
  ['a zeroed first page', (bytes) => zeroPageAt(bytes, 0)],
  ['its file cut in half', (bytes) => bytes.subarray(0, bytes.length / 2)],
])('a database with %s', (_, damage) => {
  async function restoreOverDamage() {
    const reopened = await reopenAfter(damage);
    const [backup] = await listStoredBackups(reopened.app);
    await restoreBackup(reopened.app, backup, async () => true);
    return reopened;
  }

  test('is restored over, and opens whole from then on', async () => {
    const { app, before } = await restoreOverDamage();

    expect(everythingIn(launch(app.device))).toEqual(before);
  });

  test('is kept', async () => {
    const { app, damaged } = await restoreOverDamage();

    expect(damaged.equals(app.device.files.read(findDamagedFile(app)))).toBe(true);
  });
});

test('calling off a restore keeps the photos of a database that cannot be opened', async () => {
  const { app } = await reopenAfter((bytes) => zeroPageAt(bytes, 0));

  await restoreBackup(app, (await listStoredBackups(app))[0], async () => false);

  expect(app.device.files.list('photos')).toHaveLength(1);
});

const DAMAGES = {
  'a bit anywhere'(bytes, spot) {
    bytes[spot % bytes.length] ^= 1 << (spot % 8);
  },
  'a bit in a log'(bytes, spot) {
    bytes[bytes.lastIndexOf('done') - (spot % 100)] ^= 1 << (spot % 8);
  },
  'a page': (bytes, spot) => zeroPageAt(bytes, (spot * PAGE_BYTES) % bytes.length),
  'a bit in a photo': (_, spot, app) => flipBitInPhoto(app, spot),
};

test('after any damage and eight days, a backup is left, and every one that was made restores', async () => {
  const anyDamage = fc.constantFrom(...Object.keys(DAMAGES));
  const holds = fc.asyncProperty(anyDamage, fc.noBias(fc.nat()), async (kind, spot) => {
    const { app, before } = await reopenAfter((bytes, closed) => {
      DAMAGES[kind](bytes, spot, closed.app);
      return bytes;
    });

    for (let day = 0; day < 8; day++) {
      app.advance(DAY);
      await backUpIfDue(app);
    }

    const zips = [...app.device.backupFolder.zips.values()];
    expect(zips).not.toEqual([]);
    for (const zip of zips) {
      const fresh = createTestApp();
      Object.assign(fresh.device, { giveWay: async () => {} }).files.picked = zip;
      await restoreBackup(fresh, 'pickFile', async (summary) => summary.unreadablePhotos === 0);
      expect(countRows(fresh, 'logs')).toBe(before.logs.length);
      fresh.db.closeSync();
    }
  });

  await fc.assert(holds, { seed: 2027, numRuns: 40, endOnFailure: true });
});
