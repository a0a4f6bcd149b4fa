import { describeStep } from '@/lib/routines/routineText';
import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { runRoutine } from '@/services/routines/routine.service';
import { getSharingDraft, saveSharing } from '@/services/routines/sharing.service';
import { getSteps } from '@/services/routines/step.service';
import { addRoutine, tileText } from '../../support/fixtures';
import { countRows, createTestApp } from '../../support/testApp';

/** At 07:30, with Teeth and Medicine in both Morning and Evening. */
function sharingAs(rule) {
  const app = createTestApp({ now: '2027-03-01T07:30' });
  const [teeth, medicine] = ['Teeth', 'Medicine'].map((name) => addItem(app, { name }));
  const [morning, evening] = ['Morning', 'Evening'].map((name) =>
    addRoutine(app, name, [teeth, medicine]),
  );
  saveSharing(app, evening, {
    ...getSharingDraft(app, evening),
    sharing: { [teeth.id]: rule, [medicine.id]: rule },
  });
  return { app, morning, evening, teeth, medicine };
}

describe('in each routine', () => {
  test('Evening is 0/2 after Morning', () => {
    const { app, morning } = sharingAs('each');

    runRoutine(app, morning);

    expect(tileText(app, 'Evening').count).toBe('0/2');
  });

  test('runs at 07:30 and 21:30 make four logs', () => {
    const { app, morning, evening } = sharingAs('each');

    runRoutine(app, morning);
    app.advanceTo('2027-03-01T21:30');
    runRoutine(app, evening);

    expect(countRows(app, 'logs')).toBe(4);
  });

  test('after Medicine on its own at 20:00, Evening logs only Teeth', () => {
    const { app, evening, teeth, medicine } = sharingAs('each');
    app.advanceTo('2027-03-01T20:00');
    logItem(app, medicine.id);

    expect(runRoutine(app, evening).logs).toMatchObject([{ itemId: teeth.id }]);
  });

  test('Medicine on its own at 16:59 belongs to Morning', () => {
    const { app, medicine } = sharingAs('each');
    app.advanceTo('2027-03-01T16:59');

    logItem(app, medicine.id);

    expect([tileText(app, 'Morning').count, tileText(app, 'Evening').count]).toEqual([
      '1/2',
      '0/2',
    ]);
  });

  test('a missed Morning is still 0/2 after Evening', () => {
    const { app, evening } = sharingAs('each');
    app.advanceTo('2027-03-01T21:30');

    runRoutine(app, evening);

    expect(tileText(app, 'Morning').count).toBe('0/2');
  });

  test('Evening run at 16:00 leaves nothing for 21:00', () => {
    const { app, evening } = sharingAs('each');
    app.advanceTo('2027-03-01T16:00');
    runRoutine(app, evening);
    app.advanceTo('2027-03-01T21:00');

    expect(runRoutine(app, evening).logs).toEqual([]);
  });
});

describe('once a day', () => {
  test('a step logged in one routine is skipped in the other', () => {
    const { app, morning, evening, teeth, medicine } = sharingAs('once');
    runRoutine(app, morning, [medicine.id]);

    expect(runRoutine(app, evening).logs).toMatchObject([{ itemId: teeth.id }]);
  });

  test('a step says when and where it was done', () => {
    const { app, morning, evening } = sharingAs('once');

    runRoutine(app, morning);

    expect(describeStep(getSteps(app, evening)[0], app.now(), true).detail).toBe(
      'Done 07:30, in Morning',
    );
  });
});
