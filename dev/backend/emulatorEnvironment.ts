import { BACKEND_HOST, PORTS, PROJECT_ID } from './addresses';

// Points firebase-admin at the emulators. Import this before any module of functions/.
Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
  FIRESTORE_EMULATOR_HOST: `${BACKEND_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${BACKEND_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});
