import { screen } from '@testing-library/react-native';
import { addItem } from '@/services/items/item.service';
import { logAt } from '../support/fixtures';
import { heading, openApp, openFromMenu } from '../support/screens';
import { createTestApp } from '../support/testApp';

test('each chart has a text summary', async () => {
  const app = createTestApp({ now: '2027-03-03T12:00', plan: 'pro' });
  logAt(app, addItem(app, { name: 'Coffee' }), '2027-03-02T08:30');
  await openApp(app);

  await openFromMenu('Stats');

  expect(screen.getAllByRole('img').map((chart) => chart.props['aria-label'])).toEqual([
    'By day. Mar 2: 1.',
    'By week. Mar 1: 1.',
    'Time of day. 08:00: 1.',
  ]);
});

test('with no logs, Stats says what to do', async () => {
  await openApp(createTestApp({ plan: 'pro' }));

  await openFromMenu('Stats');

  expect(heading('Nothing to count yet')).toBeOnTheScreen();
});
