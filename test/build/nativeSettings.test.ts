import { execSync } from 'node:child_process';

// The manifest, plist and entitlements as the config plugins generate them. Gradle later adds the
// libraries' own permissions, for notifications, restarts, wake locks and the network's state.
const { android, ios } = JSON.parse(execSync('npx expo config --type introspect --json'))._internal
  .modResults;
const { manifest } = android.manifest;

function permissions(isWanted) {
  const entries = manifest['uses-permission'].map((entry) => entry.$).filter(isWanted);
  return entries.map((entry) => entry['android:name'].split('.').at(-1)).sort();
}

test('Android gets only the permissions that the app uses', () => {
  expect(permissions((entry) => entry['tools:node'] !== 'remove')).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'READ_SLEEP',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('no library can bring back the photo library, the microphone or the overlay', () => {
  expect(permissions((entry) => entry['tools:node'] === 'remove')).toEqual(
    expect.arrayContaining(['READ_MEDIA_IMAGES', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']),
  );
});

test('storage is asked for only up to Android 10', () => {
  expect(permissions((entry) => entry['android:maxSdkVersion'] === '29')).toEqual([
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android’s cloud backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has a text for only the permissions that the app uses', () => {
  const asked = Object.keys(ios.infoPlist).flatMap(
    (key) => key.match(/^NS(.+)UsageDescription$/)?.[1] ?? [],
  );

  // The store demands HealthUpdate and Motion, which are never asked for, because libraries link
  // that code. LocalNetwork is the development client's, which takes it out of release builds.
  expect(asked.sort()).toEqual([
    'Camera',
    'FaceID',
    'HealthShare',
    'HealthUpdate',
    'LocalNetwork',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
  ]);
});

test('iOS is entitled to Health, time-sensitive alerts and the widget’s app group, and not to push', () => {
  expect(Object.keys(ios.entitlements).sort()).toEqual([
    'com.apple.developer.healthkit',
    'com.apple.developer.usernotifications.time-sensitive',
    'com.apple.security.application-groups',
  ]);
});

test('iOS asks each screen for the colour of the status bar', () => {
  expect(ios.infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
});
