import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { startApp } from '@/start';
import { createTestApp } from '../support/testApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('a database that cannot be migrated gets a screen that says so', async () => {
  const { device, db } = createTestApp();
  db.execSync('PRAGMA user_version = 99');

  startApp(device);
  const [[Root]] = jest.mocked(registerRootComponent).mock.calls;
  render(<Root />);

  expect(await screen.findByText('Awhile can’t open your data')).toBeOnTheScreen();
});
