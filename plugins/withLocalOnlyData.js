const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
} = require('expo/config-plugins');

// Room for the largest backup twice over: a wide change writes its pages before it drops the old.
const DATABASE_MB = 512;
const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/** AsyncStorage on Android stops at 6 MB by default. */
const withLargeDatabase = (config) =>
  withGradleProperties(config, (mod) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = mod.modResults.filter((entry) => entry.key !== key);
    mod.modResults = [...others, { type: 'property', key, value: String(DATABASE_MB) }];
    return mod;
  });

/** expo-notifications links Firebase Messaging even when only local notifications are used. */
const withSilentFirebase = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of FIREBASE_SWITCHES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return mod;
  });

/** It also always adds the push entitlement. Mods run last to first, so list this plugin first. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = (config) => withoutPush(withSilentFirebase(withLargeDatabase(config)));
