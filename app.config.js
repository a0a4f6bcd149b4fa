const { version } = require('./package.json');

// Both stores want a higher build number with every upload: version 1.2.3 is build 1002003.
const [major, minor, patch] = version.split('.').map(Number);
const buildNumber = major * 1_000_000 + minor * 1000 + patch;

/** app.json, with the version of package.json. */
module.exports = ({ config }) => ({
  ...config,
  version,
  android: { ...config.android, versionCode: buildNumber },
  ios: { ...config.ios, buildNumber: String(buildNumber) },
});
