import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';
import japanese from '../../assets/locales/ja.json';

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { ios, android } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

it('explains each iOS permission in both languages', () => {
  for (const subject of [
    'BluetoothAlways',
    'LocationWhenInUse',
    'Camera',
    'Microphone',
    'PhotoLibrary',
    'LocalNetwork',
  ]) {
    const key = `NS${subject}UsageDescription`;
    expect(ios.infoPlist[key], key).toMatch(/^(?!Allow|Expo)\w.{20,}/);
    expect(japanese.ios[key], key).toMatch(/使用します/);
  }
  expect(ios.infoPlist.NSMicrophoneUsageDescription).toContain('Nothing is recorded');
});

it('runs only Bluetooth in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['bluetooth-central']);
});

it('requests the Android permissions of the receiver and the camera, and cannot record', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions).toEqual(
    expect.arrayContaining(['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'ACCESS_FINE_LOCATION', 'CAMERA']),
  );
  expect(permissions).not.toContain('RECORD_AUDIO');
  expect(permissions).not.toContain('ACCESS_BACKGROUND_LOCATION');
});

it('raises the Android storage limit and keeps records out of backups', () => {
  const limit = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  expect(Number(limit.value)).toBeGreaterThanOrEqual(1000);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('registers the sign-in redirect scheme', () => {
  expect(ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('kuimori');
});
