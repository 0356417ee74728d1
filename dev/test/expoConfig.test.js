import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

// Introspection runs the config plugins of the production app, as a native build does.
const { stdout } = await promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: path.join(import.meta.dirname, '../../mobile'),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { ios, android } = JSON.parse(stdout)._internal.modResults;

test('iOS has the app’s own text for the camera, the microphone and photos, and no other permission text', () => {
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  assert.deepEqual(Object.fromEntries(texts), {
    NSCameraUsageDescription: 'Hoistbook uses the camera to add photos and videos of a vehicle to its order.',
    NSMicrophoneUsageDescription: 'Hoistbook uses the microphone to record the sound of a vehicle in your videos.',
    NSPhotoLibraryAddUsageDescription: 'Hoistbook saves the photos and videos that you choose to your library.',
    NSPhotoLibraryUsageDescription:
      'Hoistbook uses the photos and videos that you choose for an order or as your shop’s logo.',
  });
});

test('Android declares only the permissions that the app uses', () => {
  const names = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  assert.deepEqual(names.sort(), [
    'CAMERA',
    'INTERNET',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM', // Reminders
    'VIBRATE', // Reminders
    'WRITE_EXTERNAL_STORAGE', // The photo camera on Android 9 and older
  ]);
});

test('iOS has a scene manifest with Expo’s scene delegate', () => {
  const [scene] = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});

test('iOS has no push entitlement', () => {
  assert.equal(ios.entitlements['aps-environment'], undefined);
});

test('Android’s dialogs have the app’s color', () => {
  const findValue = (items, name) => items.find(({ $: attributes }) => attributes.name === name);
  const themeItems = findValue(android.styles.resources.style, 'AppTheme').item;

  assert.equal(findValue(themeItems, 'colorAccent')._, '@color/colorPrimary');
  assert.equal(findValue(android.colors.resources.color, 'colorPrimary')._, '#DC2626');
});

test('Android’s AsyncStorage holds 256 MB', () => {
  assert.equal(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '256');
});

test('Android does not back up the shop’s data', () => {
  assert.equal(android.manifest.manifest.application[0].$['android:allowBackup'], 'false');
});
