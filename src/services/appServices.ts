import { type AuthServices, createAuthServices } from './auth/authServices';
import { type ChatServices, createChatServices } from './chat/chatServices';
import { type CoreServices, createCoreServices } from './coreServices';
import type { FirebaseConnection } from './firebase/firebaseConnection';
import { createMeasurementServices, type MeasurementServices } from './measurement/measurementServices';
import { createMediaServices, type MediaDevices, type MediaServices } from './media/mediaServices';
import {
  createReceiverServices,
  type ReceiverDevices,
  type ReceiverServices,
} from './receiver/receiverServices';
import { createSyncServices, type SyncServices } from './sync/syncServices';

/** What an entry point supplies: the backend's address and the hardware. */
export interface AppEnvironment {
  firebase: FirebaseConnection;
  receiverDevices: ReceiverDevices;
  mediaDevices: MediaDevices;
  /** Without a token the map shows a plane-coordinate grid. */
  mapboxAccessToken?: string;
}

export type AppServices = CoreServices &
  AuthServices &
  SyncServices &
  ReceiverServices &
  MeasurementServices &
  MediaServices &
  ChatServices &
  Pick<AppEnvironment, 'mapboxAccessToken'>;

export function createAppServices({
  firebase,
  receiverDevices,
  mediaDevices,
  mapboxAccessToken,
}: AppEnvironment): AppServices {
  const core = createCoreServices(firebase);
  const auth = createAuthServices(core);
  const sync = createSyncServices({ ...core, ...auth });
  const media = createMediaServices({ ...core, ...auth, ...sync }, mediaDevices);
  const chat = createChatServices({ ...core, ...sync });
  const receiver = createReceiverServices(core, receiverDevices);
  const measurement = createMeasurementServices({ ...core, ...receiver });
  return { ...core, ...auth, ...sync, ...media, ...chat, ...receiver, ...measurement, mapboxAccessToken };
}
