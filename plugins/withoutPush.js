const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications and expo-widgets add the push entitlement, and Awhile has only local
 * notifications. Plugins take effect last to first, so this one has to be listed first.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
