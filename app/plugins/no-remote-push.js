const { withEntitlementsPlist } = require('expo/config-plugins');

/** Notifications are all local, and the push entitlement would need a paid Apple account to sign. */
module.exports = (config) =>
  withEntitlementsPlist(config, (withEntitlements) => {
    delete withEntitlements.modResults['aps-environment'];
    return withEntitlements;
  });
