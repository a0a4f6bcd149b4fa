import * as HealthKit from '@kingstinct/react-native-healthkit';
import { toSessions } from '@/lib/sleep/sessions';
import type { SleepSource } from '@/types/sleep.types';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const READ_SLEEP = { toRead: [SLEEP] } as const;

// HealthKit's values for a sample. The one left out, 2, is awake.
const IN_BED = [0];
const ASLEEP = [1, 3, 4, 5];

export const sleepSource: SleepSource = {
  async connect() {
    if (HealthKit.isHealthDataAvailable()) await HealthKit.requestAuthorization(READ_SLEEP);
  },

  // HealthKit tells only whether it has asked. To us, a refusal looks like no sleep.
  async readSessions({ from, to }) {
    if (!HealthKit.isHealthDataAvailable()) return 'unavailable';
    const request = await HealthKit.getRequestStatusForAuthorization(READ_SLEEP);
    if (request !== HealthKit.AuthorizationRequestStatus.unnecessary) return 'noPermission';

    const date = { startDate: new Date(from), endDate: new Date(to) };
    const samples = await HealthKit.queryCategorySamples(SLEEP, { limit: 0, filter: { date } });
    const spansOf = (values: number[]) =>
      samples
        .filter(({ value }) => values.includes(value))
        .map(({ startDate, endDate }) => ({ start: startDate.getTime(), end: endDate.getTime() }));
    return toSessions(spansOf(ASLEEP), spansOf(IN_BED));
  },
};
