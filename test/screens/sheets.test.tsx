import { act, screen } from '@testing-library/react-native';
import { changeItem, removeItem } from '@/services/items/item.service';
import { addPaperBook } from '../support/fixtures';
import { fill, heading, openApp, press, settle } from '../support/screens';
import { createTestApp } from '../support/testApp';

async function openPageSheet() {
  const app = createTestApp();
  const book = addPaperBook(app, 'Emma', 300, '20');
  await openApp(app);
  await press(/^Emma/);
  return { app, book };
}

test('a sheet follows a change to its record', async () => {
  const { app, book } = await openPageSheet();

  await act(async () => changeItem(app, book.id, { name: 'Persuasion' }));

  expect(heading('Persuasion')).toBeOnTheScreen();
});

test('a sheet whose record has gone closes itself', async () => {
  const { app, book } = await openPageSheet();

  await act(async () => removeItem(app, book.id));
  await settle();

  expect(heading('Today')).toBeOnTheScreen();
});

test.each([
  ['Close', () => press('Close')],
  ['a button that leads elsewhere', () => press('Book details')],
  [
    'a tap on an alert',
    (app) => act(async () => app.status.setState({ screenRequest: { kind: 'openToday' } })),
  ],
])('%s asks before a sheet’s changes are dropped', async (_, close) => {
  const { app } = await openPageSheet();
  await fill('Page reached', '42');

  await close(app);
  await settle();
  await press('Keep editing');

  expect(screen.getByLabelText('Page reached')).toHaveDisplayValue('42');
});
