import { openSettings as openAppSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';
import { createNotificationScheduler } from '@/device/scheduler';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-permissions', () => ({
  canScheduleExactAlarms: jest.fn(),
  openSettings: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationPermissions.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const TEXT = { title: 'Pill', body: 'Last logged Mon 10:00' };
const SHOWN_AT = 1_800_000_000_000;

const responseTo = (actionIdentifier) => ({
  actionIdentifier,
  notification: {
    date: Platform.select({ ios: SHOWN_AT / 1000, android: SHOWN_AT }),
    request: { identifier: 'a' },
  },
});

beforeEach(() => {
  jest.clearAllMocks();
  library.getPermissionsAsync.mockResolvedValue({ granted: true });
  library.scheduleNotificationAsync.mockResolvedValue('a');
  canScheduleExactAlarms.mockResolvedValue(true);
});

test.each([
  [SHOWN_AT, { type: 'date', date: SHOWN_AT }],
  [
    { hour: 9, minute: 30 },
    { type: 'daily', hour: 9, minute: 30 },
  ],
])('an alert at %j is requested under its own id', async (fireAt, trigger) => {
  await createNotificationScheduler().schedule('a', fireAt, TEXT, 'log');

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { ...TEXT, sound: true, interruptionLevel: 'active', categoryIdentifier: 'log' },
    trigger: { ...trigger, channelId: 'reminders.2' },
  });
});

test('an important alert is time-sensitive, and has a channel of its own', async () => {
  await createNotificationScheduler().schedule('a', SHOWN_AT, TEXT, 'log', 'important');

  expect(library.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { content: { interruptionLevel: 'timeSensitive' }, trigger: { channelId: 'important.1' } },
  ]);
});

test('with notifications denied, an alert is still requested, and reported as blocked', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createNotificationScheduler().schedule('a', SHOWN_AT, TEXT, 'log')).toBe('blocked');
  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['log', true],
  ['fastLog', Platform.OS === 'ios'],
  ['stop', Platform.OS === 'ios'],
])('the first button of the set "%s" opens the app: %s', async (category, opens) => {
  await createNotificationScheduler().permissionState();

  const [, [first]] = library.setNotificationCategoryAsync.mock.calls.find(
    ([id]) => id === category,
  );
  expect(first.options.opensAppToForeground).toBe(opens);
});

test('the tap that launched the app is handed on, with its time in milliseconds', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(
    responseTo('expo.modules.notifications.actions.DEFAULT'),
  );
  const handle = jest.fn();

  createNotificationScheduler().onResponse(handle);

  expect(handle).toHaveBeenCalledWith({ alertId: 'a', shownAt: SHOWN_AT, action: 'open' });
});

test('buttons that failed to register are tried again with the next alert', async () => {
  library.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('Busy'));
  const scheduler = createNotificationScheduler();
  await expect(scheduler.schedule('a', SHOWN_AT, TEXT, 'log')).rejects.toThrow('Busy');

  expect(await scheduler.schedule('a', SHOWN_AT, TEXT, 'log')).toBe('scheduled');
});

if (Platform.OS === 'android') {
  test('reminders vibrate', async () => {
    await createNotificationScheduler().permissionState();

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
      'reminders.2',
      expect.objectContaining({ enableVibrate: true }),
    );
  });

  test('the channel that could not vibrate leaves the phone’s settings', async () => {
    await createNotificationScheduler().permissionState();

    expect(library.deleteNotificationChannelAsync).toHaveBeenCalledWith('reminders');
  });

  test('a channel that failed to register is tried again', async () => {
    library.setNotificationChannelAsync.mockRejectedValueOnce(new Error('Busy'));
    const scheduler = createNotificationScheduler();
    await expect(scheduler.permissionState()).rejects.toThrow('Busy');

    await scheduler.permissionState();

    expect(library.deleteNotificationChannelAsync).toHaveBeenCalledTimes(1);
  });

  test('a muted channel is a block', async () => {
    library.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await createNotificationScheduler().permissionState()).toBe('channel');
  });

  test('denied exact alarms are a block', async () => {
    canScheduleExactAlarms.mockResolvedValue(false);

    expect(await createNotificationScheduler().permissionState()).toBe('exactAlarms');
  });

  test('that block is fixed on the alarms page', async () => {
    await createNotificationScheduler().openSettings('exactAlarms');

    expect(openSettings).toHaveBeenCalledWith('alarms');
  });

  test('a press with the app shut arrives through the task', async () => {
    const handle = jest.fn();
    createNotificationScheduler().onResponse(handle);
    const [[, runTask]] = defineTask.mock.calls;

    await runTask({ data: responseTo('snooze') });

    expect(handle).toHaveBeenCalledWith({ alertId: 'a', shownAt: SHOWN_AT, action: 'snooze' });
  });
} else {
  test('a block is fixed on the app’s page in Settings', async () => {
    await createNotificationScheduler().openSettings('notifications');

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });
}
