const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Every alert is local, but expo-notifications asks for push, which a free Apple account can't sign.
 * Expo applies plugins last to first, so this one is listed before it.
 */
module.exports = (config) =>
    withEntitlementsPlist(config, (ios) => {
        delete ios.modResults["aps-environment"];
        return ios;
    });
