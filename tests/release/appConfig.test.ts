import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { XMLParser } from 'fast-xml-parser';
import { beforeAll, expect, it } from 'vitest';

const PREBUILD_TIMEOUT_MS = 10 * 60_000;
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'kuimori-prebuild-'));
const readProjectFile = (filePath: string) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

// Generating the Xcode and Gradle projects needs neither SDK.
beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets/brand', 'assets/locales']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  await promisify(execFile)('npx', ['expo', 'prebuild', projectDirectory, '--no-install'], {
    env: { ...process.env, CI: 'true', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return () => rmSync(projectDirectory, { recursive: true });
}, PREBUILD_TIMEOUT_MS);

const readInfoPlist = () => readProjectFile('ios/Kuimori/Info.plist').replace(/>\s+</g, '><');

function readManifest() {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });
  return parser.parse(readProjectFile('android/app/src/main/AndroidManifest.xml')).manifest;
}

it('explains each iOS permission in both languages', () => {
  const usages = [...readInfoPlist().matchAll(/<key>NS(\w+)UsageDescription<\/key><string>([^<]*)/g)];
  expect(usages.map(([, subject]) => subject).sort()).toEqual([
    'BluetoothAlways',
    'Camera',
    'LocalNetwork',
    'LocationWhenInUse',
    'Microphone',
    'Motion',
    'PhotoLibrary',
  ]);
  const japaneseTexts = readProjectFile('ios/Kuimori/Supporting/ja.lproj/InfoPlist.strings');
  for (const [, subject, text] of usages) {
    expect(text, subject).toMatch(/^(?!Allow|Expo)\w.{20,}/);
    expect(japaneseTexts).toMatch(new RegExp(`NS${subject}UsageDescription.*使用します`));
  }
});

it('runs only Bluetooth in the background', () => {
  expect(readInfoPlist()).toContain(
    'UIBackgroundModes</key><array><string>bluetooth-central</string></array>',
  );
});

it('requests the Android permissions of the receiver and the camera, and cannot record', () => {
  const permissions = readManifest()['uses-permission'].filter(({ node }) => node !== 'remove');
  const names = permissions.map(({ name }) => name.replace('android.permission.', ''));
  expect(names).toEqual(
    expect.arrayContaining(['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'ACCESS_FINE_LOCATION', 'CAMERA']),
  );
  expect(names).not.toContain('RECORD_AUDIO');
  expect(names).not.toContain('ACCESS_BACKGROUND_LOCATION');
  expect(permissions.filter(({ name }) => name.endsWith('BLUETOOTH_SCAN'))).toMatchObject([
    { usesPermissionFlags: 'neverForLocation' },
  ]);
});

it('removes the Android permission that expo-sensors declares for its step counter', () => {
  expect(readManifest()['uses-permission']).toContainEqual({
    name: 'android.permission.ACTIVITY_RECOGNITION',
    node: 'remove',
  });
});

it('raises the Android storage limit', () => {
  expect(readProjectFile('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=\d{4}$/m);
});

it('keeps records and unsent files out of cloud backups', () => {
  expect(readManifest().application.allowBackup).toBe('false');
  expect(readProjectFile('ios/Kuimori/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
});

it('registers the sign-in redirect scheme', () => {
  expect(readInfoPlist()).toMatch(/CFBundleURLSchemes<\/key><array><string>kuimori</);
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="kuimori"');
});
