import { readFileSync } from 'node:fs';
import { describeDetails } from '@/lib/logs/logText';
import { exportCsv } from '@/services/exports/export.service';
import { planImport } from '@/services/imports/importPlan.service';
import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { fillSample, itemNamed } from '../../../dev/sample/sample';
import { addPaperBook } from '../../support/fixtures';
import { importAll, importFixture } from '../../support/imports';
import { createTestApp } from '../../support/testApp';
import { at, localTime } from '../../support/time';

const EXPECTED = readFileSync('test/fixtures/imports/expected.md', 'utf8');

/** The first table after these words. */
function expectedLogs(words) {
  const [table] = EXPECTED.slice(EXPECTED.indexOf(words)).match(/^(\|.*\n?)+/m);
  return table
    .trim()
    .split('\n')
    .slice(2)
    .map((line) => {
      const [, name, start, end, amount, note] = line.split('|').map((cell) => cell.trim());
      return [
        name,
        at(start),
        end ? at(end) : null,
        amount ? Number(amount) : null,
        note.replaceAll('\\n', '\n') || null,
      ];
    });
}

const logsOf = (app) =>
  listEntries(app).map((log) => [log.itemName, log.at, log.endAt, log.amount, log.note]);

async function importing(name, answers) {
  const app = createTestApp({ plan: 'pro' });
  const { problems } = await importAll(app, importFixture(name), answers);
  return { app, logs: logsOf(app).sort(), reported: problems.map(({ row }) => row) };
}

describe.each([
  ['track-and-graph.csv', [12]],
  ['track-and-graph-old.csv', []],
  ['Loop Habits CSV 2026-03-31.zip', []],
  ['Loop Habits CSV 2025-02-10.zip', []],
  ['simple-time-tracker.csv', []],
  ['simple-time-tracker-utc.csv', []],
  ['better-counter.csv', []],
  ['daylio.csv', []],
  ['daylio-12-hour.csv', []],
  ['sheet-long.csv', [9]],
  ['sheet-long-german-excel.csv', [11]],
])('%s', (name, reported) => {
  test('gives its logs, and reports the rows that it cannot read', async () => {
    expect(await importing(name)).toMatchObject({
      logs: expectedLogs(` ${name}`).sort(),
      reported,
    });
  });

  test('adds nothing the second time', async () => {
    const { app } = await importing(name);

    expect((await planImport(app, importFixture(name))).plan.items).toEqual([]);
  });
});

test('rows with quotes that are not doubled are reported, and the others read', async () => {
  const [first, , , ...rest] = expectedLogs('simple-time-tracker-old.csv');

  expect(await importing('simple-time-tracker-old.csv')).toMatchObject({
    logs: [first, ...rest].sort(),
    reported: [3, 4],
  });
});

test.each([
  [true, 'Day first:'],
  [false, 'Month first:'],
])('a row for each day, with the day first: %s', async (isDayFirst, table) => {
  expect((await importing('sheet-wide.csv', { isDayFirst })).logs).toEqual(
    expectedLogs(table).sort(),
  );
});

test('an archived habit is hidden, and a habit keeps its unit', async () => {
  const { app } = await importing('Loop Habits CSV 2026-03-31.zip');

  expect([itemNamed(app, '散歩').hidden, itemNamed(app, 'Water').unit]).toEqual([true, 'l']);
});

describe('our own CSV', () => {
  async function exportSample() {
    const app = createTestApp({ now: '2027-03-01T22:00', plan: 'pro' });
    fillSample(app, { days: 3 });
    logItem(app, addItem(app, { name: '=1+1' }).id, { note: '-5 °C\nwindy', scale: 7 });
    await exportCsv(app);
    return { app, csv: app.device.files.shared[0].bytes };
  }

  test('gives back every log, once its paper books have been added', async () => {
    const { app, csv } = await exportSample();
    const fresh = createTestApp({ now: '2027-03-02T08:00', plan: 'pro' });
    addPaperBook(fresh, 'Persuasion', 300);
    addPaperBook(fresh, 'The Time Machine', 120);
    const rowsOf = (of) =>
      listEntries(of, {}, 999)
        .map((log) =>
          [
            log.itemName,
            log.groupName,
            localTime(log.at),
            describeDetails(log).split(', ').sort(),
            log.note,
          ].join(),
        )
        .sort();

    await importAll(fresh, csv);

    expect(rowsOf(fresh)).toEqual(rowsOf(app));
  });

  test('adds nothing to the app that it came from', async () => {
    const { app, csv } = await exportSample();

    expect((await planImport(app, csv)).plan).toMatchObject({ items: [], problems: [] });
  });
});

test('a Better Counter line whose time a spreadsheet has rounded is reported', async () => {
  const file = 'Tea,1768433400123\r\nSheets,1.78082E+12\n';

  expect(await importAll(createTestApp(), file)).toMatchObject({
    added: 1,
    problems: [{ row: 2 }],
  });
});
