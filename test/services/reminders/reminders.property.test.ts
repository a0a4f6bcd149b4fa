import * as fc from 'fast-check';
import { parseAlertId } from '@/lib/reminders/alertId';
import { stateOf } from '@/lib/reminders/reminderState';
import { ensureGroup, listGroups } from '@/services/groups/group.service';
import { addItem, changeItem, listActivity } from '@/services/items/item.service';
import { mergeItems } from '@/services/items/merge.service';
import { wake } from '@/services/lifecycle/lifecycle.service';
import { logItem, moveLogs } from '@/services/logs/logging.service';
import { removeLogs } from '@/services/logs/removal.service';
import { getAlerts } from '@/services/reminders/alertSync.service';
import {
  pauseAllReminders,
  putOffReminder,
  resumeAllReminders,
  skipReminder,
} from '@/services/reminders/putOff.service';
import { listReminders } from '@/services/reminders/reminderFacts.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { restore, zipOf } from '../../support/backups';
import { addReminder, editReminder } from '../../support/reminders';
import { createTestApp } from '../../support/testApp';
import { DAY, HOUR, MINUTE } from '../../support/time';

// Each action takes a number, which picks what it acts on and how far.
const oneOf = (things, n) => things[n % things.length];
const item = (app, n) => oneOf(listActivity(app), n).item;
const logIds = (app, n) =>
  listEntries(app)
    .slice(n % 3, (n % 3) + 1)
    .map(({ id }) => id);

const ACTIONS = {
  wait: (app, n) => app.advance(n * MINUTE),
  waitBriefly: (app, n) => app.advance((n % 20) * MINUTE),
  log: (app, n) => logItem(app, item(app, n).id),
  remove: (app, n) => removeLogs(app, logIds(app, n)),
  backdate: (app, n) => moveLogs(app, logIds(app, n), app.now() - n * MINUTE),
  hide: (app, n) => changeItem(app, item(app, n).id, { hidden: !item(app, n).hidden }),
  regroup: (app, n) =>
    changeItem(app, item(app, n).id, { groupId: oneOf(listGroups(app), n >> 2).id }),
  merge: (app, n) =>
    listActivity(app).length > 1 && mergeItems(app, item(app, n).id, [item(app, n + 1).id]),
  edit: (app, n) =>
    editReminder(app, oneOf(listReminders(app), n).id, { minutes: n, enabled: n % 5 > 0 }),
  skip: (app, n) => skipReminder(app, oneOf(listReminders(app), n).id),
  putOff: (app, n) =>
    putOffReminder(app, oneOf(listReminders(app), n).id, n % 7 ? app.now() + n * MINUTE : null),
  pauseAll: (app, n) =>
    n % 2 ? resumeAllReminders(app) : pauseAllReminders(app, app.now() + 2 * DAY),
  async stayAway(app, n) {
    app.advance(n * HOUR);
    await wake(app);
  },
  restore: (app) => restore(app, [...app.device.backupFolder.zips.values()][0]),
  changePlan(app, n) {
    app.device.billing.status = oneOf(['pro', 'free'], n);
    return wake(app);
  },
  async loseAlarms(app) {
    await app.device.scheduler.cancelAll();
    await wake(app);
  },
  async press({ device: { scheduler } }, n) {
    const [shown] = scheduler.tray.values();
    if (shown) await scheduler.press(shown, oneOf(['snooze', 'log', 'open', 'skip'], n));
  },
};

async function appWithReminders() {
  const app = createTestApp({ now: '2027-03-27T18:00', plan: 'pro' });
  const groups = ['A', 'B'].map((name) => ensureGroup(app, { name, icon: 'folder' }));
  const items = [0, 1, 2, 3].map((n) =>
    addItem(app, { name: `${n}`, goalPerDay: 2, groupId: groups[n % 2].id }),
  );
  addReminder(app, items[0], { minutes: 30, repeatMin: 10 });
  addReminder(app, items[1], { minutes: 90, restAtGoal: true, text: 'With food' });
  addReminder(app, items[2], { type: 'dailyAt', timeOfDay: '20:00' });
  addReminder(app, groups[0], {
    minutes: 120,
    repeatMin: 45,
    quietFrom: '22:00',
    quietTo: '07:00',
  });
  addReminder(app, groups[1], { minutes: 60 });
  await zipOf(app);
  return app;
}

/** Runs `check` after each action of many random sequences. */
function afterAnyActions(check) {
  const step = fc.tuple(
    fc.constantFrom('wait', 'log', ...Object.keys(ACTIONS)),
    fc.integer({ min: 1, max: 300 }),
  );
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 15, maxLength: 40 }),
    async (steps) => {
      const app = await appWithReminders();
      for (const [action, n] of steps) {
        await ACTIONS[action](app, n);
        await app.settled();
        await check(app, app.device.scheduler);
      }
    },
  );
  return fc.assert(property, { seed: 2027, numRuns: 40 });
}

test('after any actions, what is pending is what the last run planned', () =>
  afterAnyActions(async (app, scheduler) => {
    app.requestFollowUps();
    await app.settled();
    const planned = getAlerts(app).pending.map(({ text, ...alert }) => [
      alert.id,
      { ...alert, ...text, at: expect.any(Number) },
    ]);

    expect(Object.fromEntries(scheduler.pending)).toEqual(Object.fromEntries(planned));
  }));

test('after any actions, a reminder that keeps asking has an alert pending, or shows why not', () =>
  afterAnyActions((app, { pending }) => {
    const asking = new Set([...pending.keys()].map((id) => parseAlertId(id).subjectId));
    const unpaused = listReminders(app).filter(
      (reminder) => stateOf(reminder, app.now()).kind !== 'paused',
    );

    expect(asking).toEqual(new Set(unpaused.map(({ id }) => id)));
  }));

test('after any actions, no alert has fired twice', () =>
  afterAnyActions((_, { fired }) => {
    const showings = fired.map(({ id, fireAt, at }) =>
      typeof fireAt === 'number' ? id : `${id} ${at}`,
    );

    expect(showings).toEqual([...new Set(showings)]);
  }));
