import { formatDateTime } from '@/lib/time/dateText';
import { dateOf } from '@/lib/time/day';
import { exportCsv } from '@/services/exports/export.service';
import { addItem } from '@/services/items/item.service';
import { wake } from '@/services/lifecycle/lifecycle.service';
import { getLog } from '@/services/logs/logging.service';
import { getCharts, getSummary } from '@/services/stats/stats.service';
import { editLog, logAt, tileText } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';
import { at } from '../../support/time';
import { travelTo } from '../../support/travel';

describe('coffee at 07:30 in Berlin, seen from Los Angeles', () => {
  function flyWest() {
    const app = createTestApp({ now: '2027-02-09T22:00', plan: 'pro' });
    const log = logAt(app, addItem(app, { name: 'Coffee' }), '2027-02-09T07:30');
    travelTo('America/Los_Angeles');
    return { app, log };
  }

  test('keeps its day and clock time, and names its zone', () => {
    const { app, log } = flyWest();

    expect(formatDateTime(log.at, app.now(), true, log.offsetMin)).toBe('Feb 9, 07:30 UTC+1');
  });

  test('counts for the 9th', () => {
    expect(tileText(flyWest().app, 'Coffee').count).toBe('1');
  });

  test('was as long ago as it really was', () => {
    expect(tileText(flyWest().app, 'Coffee').elapsed).toBe('14h 30m ago');
  });

  test('is exported as it was lived', async () => {
    const { app } = flyWest();

    await exportCsv(app);

    expect(Buffer.from(app.device.files.shared[0].bytes).toString()).toContain(
      '2027-02-09T07:30:00+01:00',
    );
  });

  test('stays in Berlin when its note is edited', () => {
    const { app, log } = flyWest();

    editLog(app, log, { note: 'Before the flight' });

    expect(getLog(app, log.id)).toMatchObject({ at: log.at, offsetMin: 60 });
  });
});

test('logs at 23:00 in Berlin on three days are a streak of 3 on those dates in Tokyo', () => {
  const app = createTestApp({ now: '2027-03-04T08:00' });
  const pill = addItem(app, { name: 'Pill' });
  ['01', '02', '03'].forEach((date) => logAt(app, pill, `2027-03-${date}T23:00`));

  travelTo('Asia/Tokyo');

  const days = getCharts(app, pill, 'count').byDay.periods.filter(({ value }) => value > 0);
  expect(days.map(({ day }) => dateOf(day).getDate())).toEqual([1, 2, 3]);
  expect(getSummary(app, pill.id).streak).toBe(3);
});

test('a winter log names no zone in summer', () => {
  expect(formatDateTime(at('2027-02-09T07:30'), at('2027-07-01T12:00'), true, 60)).toBe(
    'Feb 9, 07:30',
  );
});

test.each([
  ['Asia/Tokyo', 1],
  ['Europe/Berlin', 0],
])('a resume in %s restarts the app %i times', async (zone, times) => {
  const app = createTestApp();
  const restart = jest.spyOn(app.device, 'restart');
  travelTo(zone);

  await wake(app);

  expect(restart).toHaveBeenCalledTimes(times);
});
