import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import type { Device } from '@/types/device.types';
import type { CalendarStyle, Weekday } from '@/types/time.types';
import { onBackgroundRun } from './backgroundTask';
import { createBackupFolder } from './backupFolder';
import { storeBilling } from './billing';
import { createDatabases } from './database';
import { writesDayFirst } from './dateOrder';
import { PhoneDatePicker } from './DatePicker';
import { deleteCachedPictures, deleteFile, phoneFiles } from './files';
import { phoneAddressSearch, phoneLocator } from './location';
import { phoneLock } from './lock';
import { network } from './network';
import { createPictures } from './pictures';
import { createNotificationScheduler } from './scheduler';
import { sleepSource } from './sleep';
import { phoneSqlite } from './sqlite';
import { PhoneWebPage } from './WebPage';
import { widgets } from './widgets';

export function createPhoneDevice(): Device {
  const preferences = createPreferences();
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    ...createDatabases(phoneSqlite),
    preferences,
    now: () => Date.now(),
    // Not a timer: Android stops those when the app leaves the screen, and a backup would stall.
    giveWay: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
    newId: randomUUID,
    calendarStyle,
    isDayFirst: writesDayFirst(getLocales()[0].languageTag),
    timeZone: () => getCalendars()[0].timeZone,
    restart: () => reloadAppAsync(),
    haptic: () => void impactAsync(ImpactFeedbackStyle.Medium),
    scheduler: createNotificationScheduler(),
    lock: phoneLock,
    billing: storeBilling,
    files: phoneFiles,
    backupFolder: createBackupFolder(preferences),
    pictures: createPictures({ deleteFile, deleteLeftovers: deleteCachedPictures }),
    openAppSettings: openSettings,
    openLink: async (url) => void (await openURL(url)),
    locator: phoneLocator,
    addressSearch: phoneAddressSearch,
    network,
    sleep: sleepSource,
    widgets,
    onBackgroundRun,
    DatePicker: PhoneDatePicker,
    WebPage: PhoneWebPage,
  };
}

function createPreferences(): Device['preferences'] {
  const mmkv = createMMKV();
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => mmkv.remove(key),
  };
}

function calendarStyle(): CalendarStyle {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  // expo-localization numbers Sunday 1.
  return { uses24h: uses24hourClock ?? false, firstWeekday: ((firstWeekday ?? 1) - 1) as Weekday };
}
