const { withXcodeProject } = require('expo/config-plugins');

/** With a source map beside it, Hermes leaves debug tables out of the bytecode, as on Android. */
module.exports = (config) =>
  withXcodeProject(config, (xcode) => {
    xcode.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release',
    );
    return xcode;
  });
