import firebaseConfig from '../../firebase.json';

/** The emulators never contact Google for a project whose id starts with `demo-`. */
export const PROJECT_ID = 'demo-kuimori';
export const BACKEND_HOST = '127.0.0.1';

const { auth, firestore, functions } = firebaseConfig.emulators;
export const PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  smtp: 2525,
  inbox: 8025,
} as const;

export const INBOX_URL = `http://${BACKEND_HOST}:${PORTS.inbox}/`;
