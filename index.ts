import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { MissingSettingsScreen } from '@/app/screens/MissingSettingsScreen';
import { createAppServices } from '@/services/appServices';
import { parseFirebaseSettings } from '@/services/config/productionSettings';
import { connectFirebase } from '@/services/firebase/firebaseConnection';
import { createPlatformMediaDevices } from '@/services/media/platformMediaDevices';
import { createPlatformReceiverDevices } from '@/services/receiver/platformReceiverDevices';

// The bundler inlines a variable only where its full name is written out.
const { options, missingNames } = parseFirebaseSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});

if (missingNames.length > 0) {
  registerRootComponent(() => createElement(MissingSettingsScreen, { names: missingNames }));
} else {
  const firebase = connectFirebase(options);
  const services = createAppServices({
    firebase,
    receiverDevices: createPlatformReceiverDevices(),
    mediaDevices: createPlatformMediaDevices(firebase),
    mapboxAccessToken: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN || undefined,
  });
  registerRootComponent(() => createElement(App, { services }));
}
