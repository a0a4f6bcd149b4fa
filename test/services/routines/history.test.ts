import { daysUpTo } from '@/lib/time/day';
import { logPage } from '@/services/books/book.service';
import { readAgain } from '@/services/books/ending.service';
import { addItem, changeItem } from '@/services/items/item.service';
import { addPastRun, runRoutine } from '@/services/routines/routine.service';
import {
  getRoutineDraft,
  ownStep,
  saveRoutineDraft,
} from '@/services/routines/routineDraft.service';
import { getRoutineHistory } from '@/services/routines/routineHistory.service';
import { currentDay } from '@/services/time/day.service';
import { getSuggestions } from '@/services/today/suggestion.service';
import { addPaperBook, addRoutine } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';
import { at, DAY, localTime } from '../../support/time';

/** On Wednesday, after two of five steps on Monday and all five on Tuesday. */
function onWednesday() {
  const app = createTestApp({ now: '2027-03-01T08:00', plan: 'pro' });
  const items = ['A', 'B', 'C', 'D', 'E'].map((name) => addItem(app, { name }));
  const routine = addRoutine(app, 'Morning', items);
  runRoutine(app, routine, [items[0].id, items[1].id]);
  app.advance(DAY);
  runRoutine(app, routine);
  app.advance(DAY);
  return { app, routine, items };
}

function lastDays(app, routine, count = 3) {
  const { days } = getRoutineHistory(app, routine);
  return daysUpTo(currentDay(app), count).map(
    (day) => `${days.get(day).done}/${days.get(day).total}`,
  );
}

function changeSteps(app, routine, change) {
  const draft = getRoutineDraft(app, routine);
  saveRoutineDraft(app, { ...draft, steps: change(draft.steps) });
}

describe('a past day keeps its steps', () => {
  test('when three are removed', () => {
    const { app, routine } = onWednesday();

    changeSteps(app, routine, (steps) => steps.slice(0, 2));

    expect(lastDays(app, routine)).toEqual(['2/5', '5/5', '0/2']);
  });

  test('when one is added', () => {
    const { app, routine } = onWednesday();

    changeSteps(app, routine, (steps) => [...steps, ownStep(app, addItem(app, { name: 'F' }))]);

    expect(lastDays(app, routine)).toEqual(['2/5', '5/5', '0/6']);
  });

  test('when one is hidden for a day', () => {
    const { app, routine, items } = onWednesday();

    changeItem(app, items[4].id, { hidden: true });
    app.advance(DAY);
    changeItem(app, items[4].id, { hidden: false });

    expect(lastDays(app, routine, 4)).toEqual(['2/5', '5/5', '0/4', '0/5']);
  });

  test('when its book is finished, and later read again', () => {
    const app = createTestApp();
    const book = addPaperBook(app, 'Emma', 100);
    const routine = addRoutine(app, 'Bedtime', [addItem(app, { name: 'Floss' }), book]);
    logPage(app, book.id, '100');
    app.advance(2 * DAY);

    readAgain(app, book.id);

    expect(lastDays(app, routine)).toEqual(['1/2', '0/1', '0/2']);
  });
});

test('a day before the routine existed has no steps to miss', () => {
  const { app, routine } = onWednesday();

  expect(lastDays(app, routine, 4)[0]).toBe('0/0');
});

test('a completion from before the four weeks is found', () => {
  const { app, routine } = onWednesday();
  app.advance(100 * DAY);

  expect(getRoutineHistory(app, routine).lastCompletedAt).toBe(at('2027-03-02T08:00'));
});

test('a run added to a past day logs only what that day lacks', () => {
  const { app, routine } = onWednesday();

  const { logs } = addPastRun(app, routine, currentDay(app) - 2);

  expect(logs.map((log) => localTime(log.at))).toEqual(Array(3).fill('2027-03-01T08:00'));
});

test('a run scores in the Now card as one log of the routine', () => {
  const { app } = onWednesday();

  expect(getSuggestions(app).map(({ item }) => item.name)).toEqual(['Morning']);
});
