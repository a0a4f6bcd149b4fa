import * as HealthKit from '@kingstinct/react-native-healthkit';
import { sleepSource } from '@/device/sleep';
import { at } from '../support/time';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  isHealthDataAvailable: () => true,
  getRequestStatusForAuthorization: jest.fn(async () => 2),
  requestAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
}));

const library = jest.mocked(HealthKit);
const [IN_BED, AWAKE, CORE, DEEP] = [0, 2, 3, 4];
const overnight = (time) => at(`2027-03-0${time > '12' ? 1 : 2}T${time}`);

function sessionsFrom(...samples) {
  library.queryCategorySamples.mockResolvedValue(
    samples.map(([value, start, end]) => ({
      value,
      startDate: new Date(overnight(start)),
      endDate: new Date(overnight(end)),
    })),
  );
  return sleepSource.readSessions({ from: 0, to: 1 });
}

test('a watch’s asleep samples and the phone’s time in bed are one session that ends on waking', async () => {
  const sessions = await sessionsFrom(
    [DEEP, '02:10', '06:30'],
    [IN_BED, '22:30', '07:00'],
    [CORE, '23:00', '02:00'],
    [AWAKE, '06:30', '06:50'],
  );

  expect(sessions).toEqual([{ start: overnight('23:00'), end: overnight('06:30') }]);
});

test('time in bed serves for a night without asleep samples', async () => {
  expect(await sessionsFrom([IN_BED, '22:30', '07:00'])).toEqual([
    { start: overnight('22:30'), end: overnight('07:00') },
  ]);
});

test('before the user has been asked, permission is missing', async () => {
  library.getRequestStatusForAuthorization.mockResolvedValueOnce(1);

  expect(await sessionsFrom()).toBe('noPermission');
});

test('only the reading of sleep is asked for', async () => {
  await sleepSource.connect();

  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKCategoryTypeIdentifierSleepAnalysis'],
  });
});
