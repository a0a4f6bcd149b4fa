import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { getSuggestions } from '@/services/today/suggestion.service';
import { logAt } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';

const MONDAY = '2027-03-08T08:30';

/** The names suggested at `now`, given each item's log times in 2027. */
function suggest(logs, now = MONDAY) {
  const app = createTestApp({ now });
  for (const [name, times] of Object.entries(logs)) {
    const item = addItem(app, { name, hidden: name === 'Hidden' });
    times.forEach((time) => logAt(app, item, `2027-${time}`));
  }
  return getSuggestions(app).map(({ item }) => item.name);
}

test('one log on another weekday is not enough', () => {
  expect(suggest({ Coffee: ['03-05T08:00'] })).toEqual([]);
});

test('one log on the same weekday is', () => {
  expect(suggest({ Coffee: ['03-01T08:00'] })).toEqual(['Coffee']);
});

test('three logs on other weekdays beat one on the same weekday', () => {
  const logs = { Once: ['03-01T08:00'], Thrice: ['02-23T08:00', '02-24T08:00', '02-25T08:00'] };

  expect(suggest(logs)).toEqual(['Thrice', 'Once']);
});

test('at 08:30, the hours 7 to 9 count, and no others', () => {
  const logs = {
    In: ['03-01T07:00'],
    AlsoIn: ['03-01T09:59'],
    Out: ['03-01T06:59', '03-01T10:00'],
  };

  expect(suggest(logs)).toEqual(['AlsoIn', 'In']);
});

test('at 00:15, logs made at 23:30 count', () => {
  expect(suggest({ Melatonin: ['03-03T23:30', '03-04T23:30'] }, '2027-03-08T00:15')).toEqual([
    'Melatonin',
  ]);
});

test('at 23:15, logs made at 00:30 count', () => {
  expect(suggest({ Melatonin: ['03-03T00:30', '03-04T00:30'] }, '2027-03-08T23:15')).toEqual([
    'Melatonin',
  ]);
});

test('logs older than 60 days do not count', () => {
  const logs = { In: ['01-07T08:30', '01-08T08:30'], Out: ['01-07T08:29', '01-08T08:30'] };

  expect(suggest(logs)).toEqual(['In']);
});

test('the three best show, and a tie goes to the latest log', () => {
  const logs = {
    Oldest: ['03-01T07:10'],
    Best: ['02-22T08:00', '02-23T08:00'],
    Older: ['03-01T07:20'],
    Latest: ['03-01T07:30'],
  };

  expect(suggest(logs)).toEqual(['Best', 'Latest', 'Older']);
});

test('a hidden item is not suggested', () => {
  expect(suggest({ Hidden: ['03-01T08:00'] })).toEqual([]);
});

test('a running duration is not suggested', () => {
  const app = createTestApp({ now: MONDAY });
  logItem(app, addItem(app, { name: 'Nap', kind: 'duration' }).id);

  expect(getSuggestions(app)).toEqual([]);
});
