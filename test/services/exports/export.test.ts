import { parse } from 'papaparse';
import { ProRequired } from '@/lib/errors/refusal';
import { exportBackup, exportCsv, exportForAi } from '@/services/exports/export.service';
import { addItem } from '@/services/items/item.service';
import { logMix } from '@/services/lists/list.service';
import { logItem } from '@/services/logs/logging.service';
import { atPlace } from '@/services/places/place.service';
import { appWithLogs } from '../../support/backups';
import { addEntry, addJourney, addList, addPlace, logAt } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';
import { at } from '../../support/time';

const sharedText = (app) => Buffer.from(app.device.files.shared[0].bytes).toString();

async function csvRowsOf(app) {
  await exportCsv(app);
  return parse(sharedText(app), { header: true }).data;
}

describe('the CSV', () => {
  function appWithLog(name, details = {}) {
    const app = createTestApp({ now: '2027-07-01T08:00', plan: 'pro' });
    logItem(app, addItem(app, { name }).id, details);
    return app;
  }

  test('gives back quotes, accents, line breaks and decimals unchanged', async () => {
    const app = appWithLog('Té, "hot"', { note: 'one\ntwo', amount: 1.5, lat: 40.7, lng: -74 });

    expect(await csvRowsOf(app)).toMatchObject([
      { item: 'Té, "hot"', note: 'one\ntwo', amount: '1.5', longitude: '-74' },
    ]);
  });

  test('has local times with their offset', async () => {
    expect(await csvRowsOf(appWithLog('Tea'))).toMatchObject([
      { time: '2027-07-01T08:00:00+02:00' },
    ]);
  });

  test.each(['=1+1', '+1', '-1', '@sum', '=1+1\nsecond line'])(
    'keeps the note %j as text',
    async (note) => {
      expect(await csvRowsOf(appWithLog('Tea', { note }))).toMatchObject([{ note: `'${note}` }]);
    },
  );

  test('starts with the mark that makes spreadsheets read UTF-8', async () => {
    const app = appWithLog('Té');

    await exportCsv(app);

    expect(sharedText(app)).toMatch(/^\uFEFFtime,/);
  });

  test('has the start and the end of a duration', async () => {
    const app = createTestApp({ now: '2027-07-01T15:00', plan: 'pro' });
    const nap = addItem(app, { name: 'Nap', kind: 'duration' });
    logAt(app, nap, '2027-07-01T13:00', { endAt: at('2027-07-01T13:40') });

    expect(await csvRowsOf(app)).toMatchObject([
      { time: '2027-07-01T13:00:00+02:00', end: '2027-07-01T13:40:00+02:00' },
    ]);
  });

  test('has each part of a mix', async () => {
    const app = createTestApp({ plan: 'pro' });
    const { id, ids } = addList(app, 'Snack', ['Apple', 'Nuts']);
    logMix(app, id, { [ids.Apple]: '1', [ids.Nuts]: '2' });

    expect(await csvRowsOf(app)).toMatchObject([{ mix: 'Apple × 1, Nuts × 2' }]);
  });

  test('has one row for each log of a long history', async () => {
    const rows = await csvRowsOf(appWithLogs(450, { plan: 'pro' }));

    expect([rows.length, new Set(rows.map((row) => row.id)).size]).toEqual([450, 450]);
  });
});

describe('the AI export', () => {
  async function exportWeek() {
    const app = createTestApp({ now: '2027-03-10T12:00', plan: 'pro' });
    const coffee = addItem(app, { name: 'Coffee' });
    logAt(app, coffee, '2027-03-03T23:59');
    logAt(app, coffee, '2027-03-04T08:00', {
      note: 'Strong\n# Heading',
      ...atPlace(app, addPlace(app, 'Home').id),
    });
    await exportForAi(app, 7);
    return sharedText(app);
  }

  test('has a line for each log of the period, under its day', async () => {
    expect(await exportWeek()).toMatch(
      /\n## 2027-03-04 Thu\n- 08:00 “Coffee” · “Home”\n {2}\| Strong\n {2}\| # Heading$/,
    );
  });

  test('of 7 days leaves out a journey entry from 9 days ago', async () => {
    const app = createTestApp({ now: '2027-03-01T12:00', plan: 'pro' });
    const rash = addJourney(app, 'Rash');
    addEntry(app, rash, { severity: 8 });
    app.advanceTo('2027-03-10T12:00');
    addEntry(app, rash, { severity: 3 });

    await exportForAi(app, 7);

    expect(sharedText(app).match(/severity \d+/g)).toEqual(['severity 3']);
  });

  test('has no coordinates', async () => {
    expect(await exportWeek()).not.toMatch(/52\.5|13\.4/);
  });
});

test.each([exportBackup, exportCsv, (app) => exportForAi(app, 7)])(
  'on Android, %p needs Pro',
  async (run) => {
    await expect(run(appWithLogs(1, { platform: 'android' }))).rejects.toThrow(ProRequired);
  },
);

test('on iOS, exporting a backup is free', async () => {
  const app = appWithLogs(1, { now: '2027-03-01T08:00', platform: 'ios' });

  await exportBackup(app);

  expect(app.device.files.shared).toMatchObject([{ name: 'awhile-export-2027-03-01.zip' }]);
});

test('an export that is called off does not count as a copy', async () => {
  const app = appWithLogs(1, { platform: 'ios' });
  app.device.files.share = async () => false;

  await exportBackup(app);

  expect(app.settings.getState().lastExportAt).toBeNull();
});
