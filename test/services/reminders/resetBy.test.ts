import { ensureGroup } from '@/services/groups/group.service';
import { addItem, changeItem, removeItem } from '@/services/items/item.service';
import { mergeItems } from '@/services/items/merge.service';
import { logItem } from '@/services/logs/logging.service';
import { listReminders } from '@/services/reminders/reminderFacts.service';
import { listNewStops } from '@/services/reminders/stopped.service';
import { runRoutine } from '@/services/routines/routine.service';
import { addRoutine } from '../../support/fixtures';
import { addReminder, editReminder, nextAlert } from '../../support/reminders';
import { createTestApp } from '../../support/testApp';
import { at } from '../../support/time';

/** A silence of 3 hours that only Bottle and Breast reset, after a bottle at 01:00. */
function afterBottle() {
  const app = createTestApp({ now: '2027-03-01T01:00' });
  const baby = ensureGroup(app, { name: 'Baby', icon: 'baby' });
  const [bottle, breast, diaper] = ['Bottle', 'Breast', 'Wet diaper'].map((name) =>
    addItem(app, { name, groupId: baby.id }),
  );
  const reminder = addReminder(app, baby, { minutes: 180, resetBy: [bottle.id, breast.id] });
  logItem(app, bottle.id);
  app.advanceTo('2027-03-01T02:30');
  return { app, baby, bottle, breast, diaper, reminder };
}

test('a log of an item that is not ticked resets nothing', async () => {
  const { app, diaper } = afterBottle();

  logItem(app, diaper.id);

  expect(await nextAlert(app)).toBe('2027-03-01T04:00');
});

test('a tick follows its item through a merge', async () => {
  const { app, baby, bottle } = afterBottle();

  mergeItems(app, addItem(app, { name: 'Feed', groupId: baby.id }).id, [bottle.id]);

  expect(await nextAlert(app)).toBe('2027-03-01T04:00');
  expect(listReminders(app)[0].lastAt).toBe(at('2027-03-01T01:00'));
});

test('with every ticked item gone, the reminder is reported as stopped', () => {
  const { app, bottle, breast } = afterBottle();

  [bottle, breast].forEach(({ id }) => removeItem(app, id));

  expect(listNewStops(app)).toMatchObject([{ name: 'Baby', why: 'noItems' }]);
});

test('the run of a routine in the group resets it', async () => {
  const { app, baby, reminder } = afterBottle();
  const routine = addRoutine(app, 'Night feed', [addItem(app, { name: 'Lamp' })]);
  changeItem(app, routine, { groupId: baby.id });
  editReminder(app, reminder, { resetBy: null });

  runRoutine(app, routine);

  expect(await nextAlert(app)).toBe('2027-03-01T05:30');
});
