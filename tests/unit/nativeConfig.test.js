import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

import packageJson from '../../package.json';

const config = JSON.parse(
  execFileSync(process.execPath, ['scripts/expo.js', 'config', '--type', 'introspect', '--json'])
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const nameOf = (entry) => entry.$['android:name'];

test('tablets, every orientation and automatic dark mode are on', () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  expect(android.strings.resources.string).toContainEqual(
    expect.objectContaining({ _: 'automatic' })
  );
});

test('Android keeps the data on the device, with room for it', () => {
  const [application] = manifest.application;
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
  expect(application['meta-data'].map((entry) => entry.$)).toContainEqual({
    'android:name': 'firebase_messaging_auto_init_enabled',
    'android:value': 'false',
  });
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('Android gets exactly the permissions we need, counting the libraries’ own manifests', () => {
  const fromLibraries = Object.keys(packageJson.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => fs.existsSync(file))
    .flatMap((file) => fs.readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []);
  const blocked = manifest['uses-permission']
    .filter((entry) => entry.$['tools:node'] === 'remove')
    .map(nameOf);
  const asked = new Set(
    [...manifest['uses-permission'].map(nameOf), ...fromLibraries].filter(
      (name) => !blocked.includes(name)
    )
  );
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CHANGE_WIFI_MULTICAST_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('iOS asks only for the local network, and has no push entitlement', () => {
  expect(ios.infoPlist.NSBonjourServices).toEqual(['_quadtasks._tcp']);
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
  expect(ios.entitlements).toEqual({});
});
