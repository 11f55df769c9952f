const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks iOS for push notifications, which the app never receives.
module.exports = (config) =>
  withEntitlementsPlist(config, (changing) => {
    delete changing.modResults['aps-environment'];
    return changing;
  });
