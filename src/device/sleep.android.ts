import * as HealthConnect from 'react-native-health-connect';
import type { SleepSession, SleepSource } from '@/types/sleep.types';

const READ_SLEEP = { accessType: 'read', recordType: 'SleepSession' } as const;

async function isAvailable(): Promise<boolean> {
  const status = await HealthConnect.getSdkStatus();
  return status === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE && HealthConnect.initialize();
}

const includesSleep = (granted: { recordType: string }[]) =>
  granted.some(({ recordType }) => recordType === READ_SLEEP.recordType);

export const sleepSource: SleepSource = {
  async connect() {
    if (!(await isAvailable())) return;
    if (!includesSleep(await HealthConnect.requestPermission([READ_SLEEP]))) {
      HealthConnect.openHealthConnectSettings();
    }
  },

  async readSessions({ from, to }) {
    if (!(await isAvailable())) return 'unavailable';
    if (!includesSleep(await HealthConnect.getGrantedPermissions())) return 'noPermission';

    const timeRangeFilter = {
      operator: 'between',
      startTime: new Date(from).toISOString(),
      endTime: new Date(to).toISOString(),
    } as const;
    const sessions: SleepSession[] = [];
    let pageToken: string | undefined;
    do {
      const page = await HealthConnect.readRecords('SleepSession', { timeRangeFilter, pageToken });
      sessions.push(
        ...page.records.map(({ startTime, endTime }) => ({
          start: Date.parse(startTime),
          end: Date.parse(endTime),
        })),
      );
      pageToken = page.pageToken;
    } while (pageToken);
    return sessions;
  },
};
