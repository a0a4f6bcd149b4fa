const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const STORAGE_PERMISSION = /\.(READ|WRITE)_EXTERNAL_STORAGE$/;

/** Backups need the storage permission up to Android 10 only, and on 10 the legacy flag as well. */
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    application.$['android:requestLegacyExternalStorage'] = 'true';

    for (const { $: permission } of android.modResults.manifest['uses-permission']) {
      if (STORAGE_PERMISSION.test(permission['android:name'])) {
        permission['android:maxSdkVersion'] = '29';
        permission['tools:replace'] = 'android:maxSdkVersion';
      }
    }
    return android;
  });
