import { createElement } from 'react';
import type { Databases } from '@/types/database.types';
import type { DatePickerProps, Device } from '@/types/device.types';
import type { WebPageProps } from '@/types/place.types';
import type { CalendarStyle } from '@/types/time.types';
import { fakeAddressSearch } from '../../dev/standIns/addressSearch';
import { createFakeBackupFolder } from './backupFolder';
import { createFakeBilling } from './billing';
import { createFakeClock } from './clock';
import { createFakeFiles } from './files';
import { createFakeLocator } from './locator';
import { createFakeLock } from './lock';
import { createFakeNetwork } from './network';
import { createFakeScheduler } from './scheduler';
import { createFakeSleep } from './sleep';
import { createFakeWidgets } from './widgets';

/** A whole phone in memory. Its views draw nothing, and keep their props for tests to use. */
export function createFakeDevice(databases: Databases, now: number, platform: Device['platform']) {
  const clock = createFakeClock(now);
  const files = createFakeFiles();
  const stored = new Map<string, string>();

  return {
    platform,
    ...databases,
    preferences: {
      getItem: (key) => stored.get(key) ?? null,
      setItem: (key, value) => stored.set(key, value),
      removeItem: (key) => stored.delete(key),
    },
    now: clock.now,
    giveWay: () => new Promise<void>((resolve) => setTimeout(resolve)),
    newId: (): string => crypto.randomUUID(),
    calendarStyle: (): CalendarStyle => ({ uses24h: true, firstWeekday: 1 }),
    isDayFirst: false,
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    restart: async () => {},
    haptic: () => {},
    scheduler: createFakeScheduler(clock),
    lock: createFakeLock(),
    billing: createFakeBilling('free'),
    files,
    backupFolder: createFakeBackupFolder(files, platform),
    pictures: {
      pickFromGallery: async () => ['file:///gallery/rash.jpg'],
      takeAsJpeg: async (uri) => btoa(`shrunk ${uri}`),
      deleteLeftovers: () => {},
    },
    openAppSettings: async () => {},
    openLink: async (_url) => {},
    locator: createFakeLocator(),
    addressSearch: { ...fakeAddressSearch },
    network: createFakeNetwork(),
    sleep: createFakeSleep(),
    widgets: createFakeWidgets(),
    onBackgroundRun: (_run) => {},
    WebPage: (props: WebPageProps) => createElement('WebPage', { testID: 'web-page', ...props }),
    DatePicker: (props: DatePickerProps) =>
      createElement('DatePicker', { testID: 'date-picker', ...props }),
  } satisfies Device;
}
