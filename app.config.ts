import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withGradleProperties,
} from 'expo/config-plugins';
import { ios as usageTexts } from './assets/locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'jp.kuimori.app';
const NAVY = '#023047';

/** AsyncStorage holds the offline records, and its default limit on Android is 6 MB. */
const withLargeAsyncStorage: ConfigPlugin = (expoConfig) =>
  withGradleProperties(expoConfig, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      '2000',
    ),
  }));

/**
 * Without this flag a scan finds nothing unless precise location is granted. The option of the Bluetooth LE plugin
 * that sets it also caps the location permissions at Android 11, and the phone's GPS needs them.
 */
const withLocationIndependentScan: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const attributes = {
      'android:name': 'android.permission.BLUETOOTH_SCAN',
      'android:usesPermissionFlags': 'neverForLocation',
    };
    manifest['uses-permission'] = (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['android:name'] !== attributes['android:name'])
      .concat({ $: attributes });
    return manifestConfig;
  });

const BACKUP_EXCLUSION_SWIFT = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/** Unsent photos and models are in the documents directory, which iCloud backs up by default. */
const withoutIcloudBackup: ConfigPlugin = (expoConfig) =>
  withAppDelegate(expoConfig, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: delegateConfig.modResults.contents,
      newSrc: BACKUP_EXCLUSION_SWIFT,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });

const config: ExpoConfig = {
  name: 'Kuimori',
  slug: 'kuimori',
  scheme: 'kuimori',
  version,
  platforms: ['ios', 'android', 'web'],
  icon: './assets/brand/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  locales: { ja: './assets/locales/ja.json', en: './assets/locales/en.json' },
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, infoPlist: usageTexts },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/brand/adaptive-icon.png', backgroundColor: NAVY },
    // A backup would copy land records to a cloud outside Japan.
    allowBackup: false,
    // The warning sound needs no microphone, and of expo-sensors only the step counter needs activity recognition.
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.ACTIVITY_RECOGNITION'],
  },
  web: { output: 'single', favicon: './assets/brand/favicon.png', themeColor: NAVY },
  plugins: [
    ['expo-splash-screen', { image: './assets/brand/splash.png', imageWidth: 200, backgroundColor: NAVY }],
    // The central background mode keeps the receiver's link through a short app switch.
    ['react-native-ble-plx', { modes: ['central'] }],
    ['expo-audio', { recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-camera', { recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-image-picker',
    'expo-web-browser',
  ],
};

export default withLargeAsyncStorage(withLocationIndependentScan(withoutIcloudBackup(config)));
