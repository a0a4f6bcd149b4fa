import { act, render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { compileFunction } from 'node:vm';
import { AppRegistry } from 'react-native';
import { transpile } from 'typescript';
import { press, settle } from '../support/screens';
import { at } from '../support/time';
import { emptyFolder } from './native/disk';
import { mockPreferences } from './native/install';
import { clearNotifications, notificationModules } from './native/notifications';
import { closeConnections } from './native/sqlite';
import { purchases } from './native/store';
import { runTask } from './native/tasks';

// What a phone does to the app. Every test starts with a fresh install, on 1 March at 08:00.

const ENTRY = transpile(readFileSync('index.ts', 'utf8'), { module: 'commonjs' });
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// React Native warns when a restart registers the widget's task again.
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});

beforeEach(() => {
  jest.setSystemTime(at('2027-03-01T08:00'));
  purchases.length = 0;
  emptyFolder('Download');
  reinstall();
});

afterEach(endProcess);

function endProcess() {
  notificationModules.ExpoNotificationsEmitter.removeAllListeners(
    'onDidReceiveNotificationResponse',
  );
  closeConnections();
}

export function reinstall() {
  ['app/documents', 'app/cache'].forEach(emptyFolder);
  mockPreferences.clear();
  clearNotifications();
}

/** Runs index.ts afresh, with no screen. What it imports is loaded once, which saves seconds. */
export function startProcess() {
  const requireAllButCss = (path) => (path.endsWith('.css') ? {} : jest.requireActual(path));
  compileFunction(ENTRY, ['exports', 'require'], { filename: 'index.ts' })({}, requireAllButCss);
}

export async function openApp() {
  startProcess();
  const Root = registerComponent.mock.lastCall[1]();
  render(<Root />);
  await settle();
}

export function killApp() {
  screen.unmount();
  endProcess();
}

export async function runInBackground(taskName, data?) {
  let result;
  await act(async () => {
    result = runTask(taskName, data);
    await jest.advanceTimersByTimeAsync(1000);
  });
  return result;
}

export async function logFirstCoffee() {
  await openApp();
  for (const name of ['Continue', 'Allow reminders', 'Log your first thing', /^Coffee/]) {
    await press(name);
  }
}
