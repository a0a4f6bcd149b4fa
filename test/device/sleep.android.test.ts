import * as HealthConnect from 'react-native-health-connect';
import { sleepSource } from '@/device/sleep';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
  getSdkStatus: jest.fn(async () => 3),
  initialize: async () => true,
  getGrantedPermissions: jest.fn(async () => [{ accessType: 'read', recordType: 'SleepSession' }]),
  requestPermission: jest.fn(async (asked) => asked),
  readRecords: jest.fn(),
}));

const library = jest.mocked(HealthConnect);
const read = () => sleepSource.readSessions({ from: 0, to: 10 });
const record = (start, end) => ({
  startTime: new Date(start).toISOString(),
  endTime: new Date(end).toISOString(),
});

test('sessions are read from every page', async () => {
  library.readRecords.mockImplementation(async (_, { pageToken }) =>
    pageToken
      ? { records: [record(3, 4)], pageToken: '' }
      : { records: [record(1, 2)], pageToken: 'next' },
  );

  expect(await read()).toEqual([
    { start: 1, end: 2 },
    { start: 3, end: 4 },
  ]);
});

test('missing permission is reported', async () => {
  library.getGrantedPermissions.mockResolvedValueOnce([]);

  expect(await read()).toBe('noPermission');
});

test('a phone without Health Connect is reported', async () => {
  library.getSdkStatus.mockResolvedValueOnce(1);

  expect(await read()).toBe('unavailable');
});

test('only the reading of sleep is asked for', async () => {
  await sleepSource.connect();

  expect(library.requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'SleepSession' },
  ]);
});
