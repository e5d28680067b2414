import {
  type ConfigPlugin,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
} from 'expo/config-plugins';

// The default of 6 MB is too small: a restore stores two full copies of the records.
const ANDROID_STORAGE_LIMIT = {
  type: 'property',
  key: 'AsyncStorage_db_size_in_MB',
  value: '512',
} as const;

/** expo-notifications and expo-widgets both add the entitlement, with no option to omit it. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const otherItems = mod.modResults.filter(
      (item) => item.type !== 'property' || item.key !== ANDROID_STORAGE_LIMIT.key,
    );
    mod.modResults = [...otherItems, ANDROID_STORAGE_LIMIT];
    return mod;
  });

/** Must be listed first in app.json, because mods run in reverse order. */
const withNativeSettings: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withStorageLimit]);

export default withNativeSettings;
