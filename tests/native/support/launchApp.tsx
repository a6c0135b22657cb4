import { readFileSync } from 'node:fs';
import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { AppRegistry } from 'react-native';
import { createKeyValueStore } from '@/services/storage/platformStores';
import { DirectoryCache } from '@/services/sync/DirectoryCache';
import { buildDirectory } from '../../support/sync/fixtures';

configure({ asyncUtilTimeout: 60_000 });

const directory = buildDirectory('office', 'manager', 'manager');
const DOCUMENT = { format_version: 1, org_id: 'office' };
export const MEMBER_ID = directory.roles.id;

/** What an earlier online session leaves on the device. */
async function storeCachedSession() {
  await AsyncStorage.setItem('v1/session/member_id', MEMBER_ID);
  await new DirectoryCache(createKeyValueStore(), MEMBER_ID).writeDirectory({
    ...directory,
    sites: [{ ...directory.sites[0], name: 'Tsukuba' }],
    sections: [{ ...DOCUMENT, id: 'section', site_id: 'site', name: 'North', order: 0 }],
    members: [
      {
        ...DOCUMENT,
        id: MEMBER_ID,
        auth_subject: MEMBER_ID,
        display_name: 'Aoki',
        email: null,
        is_admin: false,
        removed_at: null,
      },
    ],
  });
}

/** jest-expo maps every asset to one id, and the geoid grid is the only asset whose bytes the app reads. */
function installGeoidAsset() {
  const file = new File(Paths.cache, 'geoid.bin');
  file.write(new Uint8Array(readFileSync('assets/geoid/jpgeo2024.bin')));
  Object.assign(Asset.fromModule(1), { downloaded: true, localUri: file.uri });
}

/** Runs the production entry point, and mounts the component that it registers. */
export async function launchApp() {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-native',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  });
  await storeCachedSession();
  installGeoidAsset();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const RootComponent = registerComponent.mock.lastCall![1]();
  render(<RootComponent />);
}

export async function pressButton(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}
