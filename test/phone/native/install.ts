import { randomUUID } from 'node:crypto';
import { NativeModules, Platform } from 'react-native';
import { version as nitroVersion } from 'react-native-nitro-modules/package.json';
import { FileSystem, FolderBookmarks, ReactNativeBlobUtil } from './files';
import { notificationModules } from './notifications';
import { pictureModules } from './pictures';
import { ExpoSQLite } from './sqlite';
import { StoreBilling } from './store';
import { taskModules } from './tasks';

// Stands in for the native half of each library. Their JavaScript runs as it does on a phone.

const expoModules = {
  ...notificationModules,
  ...pictureModules,
  ...taskModules,
  ExpoSQLite,
  FileSystem,
  FolderBookmarks,
  StoreBilling,
  ExpoLocalAuthentication: {},
  ExpoScreenCapture: {
    preventScreenCapture() {},
    allowScreenCapture() {},
    disableAppSwitcherProtection() {},
  },
  ExpoCrypto: { randomUUID },
  ExpoLocalization: {
    getLocales: () => [{ languageTag: 'en-US' }],
    getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
  },
  ExpoWidgets: {
    Widget: class {
      timeline = [];
      updateTimeline = (entries) => (this.timeline = entries);
      getTimeline = async () => this.timeline;
    },
  },
};

const core = jest.requireMock('expo-modules-core');
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const fromPreset = core[lookUp];
  core[lookUp] = (name) => expoModules[name] ?? fromPreset(name);
}

Object.assign(NativeModules, {
  ReactNativeBlobUtil,
  AndroidWidget: { getWidgetInfo: async () => [] },
  RNPermissions: { canScheduleExactAlarms: async () => true },
  HealthConnect: {},
  RNCWebViewModule: {},
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

globalThis.NitroModulesProxy = {
  version: nitroVersion,
  createHybridObject: () => new Proxy({}, { get: () => () => {} }),
  box: (object) => object,
};
globalThis.requestIdleCallback = (run) => setTimeout(run);
jest
  .spyOn(Platform, 'Version', 'get')
  .mockReturnValue(Platform.select({ android: 36, ios: '27.0' }));

// Under Jest, MMKV skips its native half for a store that a restart would forget.
export const mockPreferences = new Map();
jest.mock('react-native-mmkv', () => ({
  createMMKV: () => ({
    getString: (key) => mockPreferences.get(key),
    set: (key, value) => mockPreferences.set(key, value),
    remove: (key) => mockPreferences.delete(key),
  }),
}));

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
