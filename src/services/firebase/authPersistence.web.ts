import { indexedDBLocalPersistence, type Persistence } from 'firebase/auth';

export function createAuthPersistence(): Persistence {
  return indexedDBLocalPersistence;
}
