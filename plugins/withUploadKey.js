const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING = `
android {
    signingConfigs {
        upload {
            if (project.hasProperty('AWHILE_UPLOAD_STORE_FILE')) {
                storeFile file(project.property('AWHILE_UPLOAD_STORE_FILE'))
                storePassword project.property('AWHILE_UPLOAD_STORE_PASSWORD')
                keyAlias project.property('AWHILE_UPLOAD_KEY_ALIAS')
                keyPassword project.property('AWHILE_UPLOAD_KEY_PASSWORD')
            }
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.upload
        }
    }
}
`;

/** In the template's release build: the debug key, and the caution above it. */
const DEBUG_SIGNING = /(?<=release \{)(\s*\/\/.*)*\s*signingConfig signingConfigs\.debug/;

/** Signs releases with the key that Gradle's properties name. Without one, a release build fails. */
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    const { contents } = gradle.modResults;
    if (!contents.includes(SIGNING)) {
      gradle.modResults.contents = contents.replace(DEBUG_SIGNING, '') + SIGNING;
    }
    return gradle;
  });
