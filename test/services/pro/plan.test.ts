import { ProRequired } from '@/lib/errors/refusal';
import { addItem } from '@/services/items/item.service';
import { getItemDraft, saveItemDraft } from '@/services/items/itemDraft.service';
import { logItem } from '@/services/logs/logging.service';
import { purchasePro, refreshPlan } from '@/services/pro/billing.service';
import { isPro } from '@/services/pro/plan.service';
import { listReminders } from '@/services/reminders/reminderFacts.service';
import { addList } from '../../support/fixtures';
import { addReminder, firedAt, runUntil } from '../../support/reminders';
import { countRows, createTestApp } from '../../support/testApp';

function endPro(app) {
  app.device.billing.status = 'free';
  return refreshPlan(app);
}

test.each(['pending', 'cancelled', 'failed', 'unavailable'])(
  'a purchase that is %s grants nothing',
  async (result) => {
    const app = createTestApp();
    app.device.billing.purchaseResult = result;

    await purchasePro(app);

    expect(isPro(app)).toBe(false);
  },
);

test.each(['failed', 'unavailable'])('Pro holds when the check is %s', async (result) => {
  const app = createTestApp({ plan: 'pro' });
  app.device.billing.status = result;

  await refreshPlan(app);

  expect(isPro(app)).toBe(true);
});

test.each([{ type: 'dailyAt' }, { type: 'awake' }, { text: 'With food' }])(
  'a new reminder with %j needs Pro',
  (settings) => {
    const app = createTestApp();

    expect(() => addReminder(app, addItem(app, { name: 'Pill' }), settings)).toThrow(ProRequired);
  },
);

test('daily at 09:00 stays at 09:00 across the change to summer time, with the app shut', async () => {
  const app = createTestApp({ now: '2027-03-27T08:00', plan: 'pro' });
  addReminder(app, addItem(app, { name: 'Pill' }), { type: 'dailyAt', timeOfDay: '09:00' });

  await runUntil(app, '2027-03-29T23:00');

  expect(firedAt(app)).toEqual(['2027-03-27T09:00', '2027-03-28T09:00', '2027-03-29T09:00']);
});

test.each([
  ['pro', 'With food\nNot logged yet'],
  ['free', 'Not logged yet'],
])('on %s, a reminder with its own text says %j', async (plan, body) => {
  const app = createTestApp({ plan: 'pro' });
  addReminder(app, addItem(app, { name: 'Pill' }), { minutes: 60, text: 'With food' });
  await app.settled();

  app.device.billing.status = plan;
  await refreshPlan(app);
  await runUntil(app, '23:00');

  expect(app.device.scheduler.fired).toMatchObject([{ body }]);
});

describe('when Pro ends', () => {
  test('an item beyond the limit still logs', async () => {
    const app = createTestApp({ plan: 'pro' });
    const items = [...'abcdef'].map((name) => addItem(app, { name }));
    await endPro(app);

    logItem(app, items[5].id);

    expect(countRows(app, 'logs')).toBe(1);
  });

  test('a long list can still be edited', async () => {
    const app = createTestApp({ plan: 'pro' });
    const { id } = addList(app, 'Letters', [...'abcdefg']);
    await endPro(app);

    saveItemDraft(app, { ...getItemDraft(app, id), name: 'Notes' });

    expect(getItemDraft(app, id).name).toBe('Notes');
  });

  test('a list of 5 takes no new member', async () => {
    const app = createTestApp({ plan: 'pro' });
    const draft = getItemDraft(app, addList(app, 'Letters', [...'abcde']).id);
    await endPro(app);

    const members = [...draft.members, { memberId: null, name: 'f' }];

    expect(() => saveItemDraft(app, { ...draft, members })).toThrow(ProRequired);
  });

  test('only the Pro kinds of reminder are paused', async () => {
    const app = createTestApp({ plan: 'pro' });
    const pill = addItem(app, { name: 'Pill' });
    ['afterLast', 'dailyAt', 'awake'].forEach((type) => addReminder(app, pill, { type }));

    await endPro(app);

    expect(listReminders(app).map((reminder) => reminder.pausedByPlan)).toEqual([
      false,
      true,
      true,
    ]);
  });
});
