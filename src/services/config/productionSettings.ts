import type { FirebaseOptions } from 'firebase/app';

const REQUIRED_NAMES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
] as const;

type Environment = Record<(typeof REQUIRED_NAMES)[number], string | undefined>;

export function parseFirebaseSettings(environment: Environment): {
  options: FirebaseOptions;
  missingNames: string[];
} {
  return {
    options: {
      apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    missingNames: REQUIRED_NAMES.filter((name) => !environment[name]?.trim()),
  };
}
