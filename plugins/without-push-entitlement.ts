import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Removes the iOS push entitlement that expo-notifications adds, because all notifications are
 * local. Mods run in reverse order, so list this plugin before expo-notifications.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
