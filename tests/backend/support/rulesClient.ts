import { getApps, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  type FirestoreError,
  getFirestore,
  serverTimestamp,
  setLogLevel,
} from 'firebase/firestore/lite';
import { FORMAT_VERSION } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import { BACKEND_HOST, PORTS } from '../../../dev/backend/addresses';
import { EMULATOR_OPTIONS } from '../../../dev/backend/emulatorClient';

// The SDK logs every denied request.
setLogLevel('silent');

/** Firestore Lite has no cache and no retries, so every call is one decision of the rules. */
export function getRulesClient(memberId: string | undefined) {
  const appName = `rules-${memberId}`;
  const app = getApps().find(({ name }) => name === appName);
  if (app) return getFirestore(app);
  const client = getFirestore(initializeApp(EMULATOR_OPTIONS, appName));
  connectFirestoreEmulator(
    client,
    BACKEND_HOST,
    PORTS.firestore,
    memberId ? { mockUserToken: { sub: memberId } } : {},
  );
  return client;
}

/** Rejects for any failure other than a denial. */
export function isAllowed(request: Promise<unknown>) {
  return request.then(
    () => true,
    (error: FirestoreError) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

export interface DocumentAddress extends RecordScope {
  id: string;
  org_id: string;
  memberId: string;
}

export function buildChangeset({ memberId, org_id, site_id, section_id }: DocumentAddress) {
  return {
    owner_id: memberId,
    org_id,
    site_id,
    section_id,
    format_version: FORMAT_VERSION,
    tables: ['chunks'],
    payload: '[]',
    sent_at: 0,
    received_at: serverTimestamp(),
  };
}

export function buildMessage({ id, memberId, org_id, site_id }: DocumentAddress) {
  return {
    id,
    author_id: memberId,
    org_id,
    site_id,
    format_version: FORMAT_VERSION,
    body: 'K1 is missing',
    mention_ids: [],
    created_at: serverTimestamp(),
  };
}

export function buildReadMark({ memberId, org_id, site_id }: DocumentAddress) {
  return {
    member_id: memberId,
    org_id,
    site_id,
    format_version: FORMAT_VERSION,
    last_read_at: serverTimestamp(),
  };
}
