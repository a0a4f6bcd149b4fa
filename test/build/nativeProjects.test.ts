import { execSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// The native projects as `expo prebuild` generates them, for a copy of the app at version 2.3.4.
const root = fs.mkdtempSync(join(tmpdir(), 'awhile-prebuild-'));
const read = (path) => fs.readFileSync(join(root, path), 'utf8');

beforeAll(() => {
  for (const name of ['app.json', 'app.config.js']) fs.copyFileSync(name, join(root, name));
  for (const name of ['node_modules', 'plugins', 'src']) {
    fs.symlinkSync(resolve(name), join(root, name), 'junction');
  }
  const project = { ...JSON.parse(fs.readFileSync('package.json', 'utf8')), version: '2.3.4' };
  fs.writeFileSync(join(root, 'package.json'), JSON.stringify(project));

  const env = { ...process.env, EXPO_OFFLINE: '1', CI: '1' };
  execSync('npx expo prebuild --no-install', { cwd: root, env, stdio: 'pipe' });
});

afterAll(() => fs.rmSync(root, { recursive: true }));

const plistText = (target, key) =>
  read(`ios/${target}/Info.plist`).match(`<key>${key}</key>\\s*<string>(.*?)</string>`)?.[1];

test('iOS has a scene manifest that names Expo’s scene delegate', () => {
  expect(plistText('Awhile', 'UISceneDelegateClassName')).toBe('EXExpoAppSceneDelegate');
});

test('the app delegate leaves starting React Native to the scene', () => {
  expect(read('ios/Awhile/AppDelegate.swift')).not.toContain('startReactNative');
});

test('only Android’s debug build is signed with the debug key', () => {
  const signings = read('android/app/build.gradle').matchAll(
    /(\w+) \{[^{}]*signingConfig signingConfigs\.(\w+)/g,
  );

  expect([...signings].map(([, build, key]) => ({ build, key }))).toEqual([
    { build: 'debug', key: 'debug' },
    { build: 'release', key: 'upload' },
  ]);
});

test.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
  'the upload key’s %s comes from a Gradle property',
  (setting) => {
    const [uploadKey] = read('android/app/build.gradle').match(/upload \{[^}]*/);

    expect(uploadKey).toMatch(new RegExp(`${setting} .*project.property\\('AWHILE_UPLOAD_`));
  },
);

test('Android’s version code follows the version', () => {
  expect(read('android/app/build.gradle')).toContain('versionCode 2003004');
});

test.each(['Awhile', 'ExpoWidgetsTarget'])(
  'the build number of %s follows the version',
  (target) => {
    expect(plistText(target, 'CFBundleVersion')).toBe('2003004');
  },
);
