const { withEntitlementsPlist } = require('expo/config-plugins');

// Reminders are local notifications, so the push entitlement that expo-notifications adds has no
// use. Plugins take effect in reverse order, so this one stands first in app.json.
module.exports = (config) =>
  withEntitlementsPlist(config, (withEntitlements) => {
    delete withEntitlements.modResults['aps-environment'];
    return withEntitlements;
  });
