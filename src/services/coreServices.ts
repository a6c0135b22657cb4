import type { FileService } from './files/FileService';
import { createFileService } from './files/platformFiles';
import type { FirebaseConnection } from './firebase/firebaseConnection';
import { createNetworkMonitor, type NetworkMonitor } from './network/networkMonitor';
import type { KeyValueStore, SecretStore } from './storage/KeyValueStore';
import { createKeyValueStore, createSecretStore } from './storage/platformStores';

/** The platform services that every other service builds on. */
export interface CoreServices {
  firebase: FirebaseConnection;
  storage: KeyValueStore;
  secrets: SecretStore;
  network: NetworkMonitor;
  files: FileService;
}

export function createCoreServices(firebase: FirebaseConnection): CoreServices {
  return {
    firebase,
    storage: createKeyValueStore(),
    secrets: createSecretStore(),
    network: createNetworkMonitor(),
    files: createFileService(),
  };
}
