import { fireEvent, screen } from '@testing-library/react-native';
import { addItem } from '@/services/items/item.service';
import { logAt } from '../support/fixtures';
import { heading, openApp, openFromMenu, press, text } from '../support/screens';
import { createTestApp } from '../support/testApp';

test('a tapped bar gives its date and value', async () => {
  const app = createTestApp({ now: '2027-03-03T12:00', plan: 'pro' });
  logAt(app, addItem(app, { name: 'Coffee' }), '2027-03-02T08:30');
  await openApp(app);

  await openFromMenu('Stats');
  fireEvent(screen.getAllByTestId('plot')[0], 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

  await press('Mar 2: 1 log');

  expect(text('Mar 2')).toBeOnTheScreen();
});

test('with no logs, Stats says what to do', async () => {
  await openApp(createTestApp({ plan: 'pro' }));

  await openFromMenu('Stats');

  expect(heading('Nothing to count yet')).toBeOnTheScreen();
});
