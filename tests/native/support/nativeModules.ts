import { randomBytes } from 'node:crypto';
import { jest } from '@jest/globals';
import { AppState, NativeModules, Platform } from 'react-native';
import { blePlxModule } from './bleReceiver';

// The native modules that jest-expo does not mock, or mocks without the behaviour that the app depends on.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

const eventSource = { addListener() {}, removeListeners() {} };

AppState.currentState = 'active';

const nativeModules = {
  BlePlx: blePlxModule,
  RNCNetInfo: {
    ...eventSource,
    configure() {},
    getCurrentState: async () => ({ type: 'none', isConnected: false, details: null }),
  },
  RNCWebViewModule: {},
  RNGetRandomValues: { getRandomBase64: (length: number) => randomBytes(length).toString('base64') },
  // react-native.config.js leaves this module out of the iOS build.
  RNBluetoothClassic: Platform.select({
    android: { isBluetoothEnabled: async () => true, getBondedDevices: async () => [] },
  }),
  TcpSockets: eventSource,
};
Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(nativeModules));

export const printModule = { printToFileAsync: jest.fn<(options: object) => Promise<{ uri: string }>>() };
export const sharingModule = { shareAsync: jest.fn<(uri: string) => void>() };
export const secrets = new Map<string, string>();

Object.assign(globalThis.expo.modules, {
  ExpoAudio: {
    setAudioModeAsync: async () => undefined,
    AudioPlayer: class {
      seekTo() {}
      play() {}
    },
    AudioRecorder: class {
      prepareToRecordAsync() {}
    },
  },
  ExpoLightSensor: {},
  ExpoPrint: printModule,
  ExpoSharing: sharingModule,
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => secrets.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => secrets.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => secrets.delete(key),
  },
});
