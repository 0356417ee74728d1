const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the entitlement that expo-notifications adds. Reminders are local notifications, which do not need it. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
