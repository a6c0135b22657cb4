import {
  collection,
  disableNetwork,
  doc,
  type DocumentData,
  type DocumentReference,
  enableNetwork,
  getDocFromServer,
  onSnapshot,
  serverTimestamp,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import type { Author } from '@/domain/records/recordFields';
import { getScopePath } from '@/domain/records/scopes';
import type { RecordScope } from '@/types/records/table';
import type { ChangeResult, Changeset, ChangesetRequest, SequenceCounter, SyncedRecord } from '@/types/sync';
import { callFunction } from '../firebase/callFunction';
import { createDocumentOnce } from '../firebase/createDocumentOnce';
import { fetchDocuments } from '../firebase/fetchDocuments';
import type { FirebaseConnection } from '../firebase/firebaseConnection';
import { watchDocuments } from '../firebase/watchDocuments';
import type { LiveSyncBackend } from './SyncBackend';

/** A changeset without results after this long is taken as missed by its trigger. */
const STALL_TIMEOUT_MS = 15_000;

const CONNECTION_ERROR_CODES: unknown[] = [
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
  'auth:serverUnreachable',
  'sync:chunkNotDownloaded',
];

/** Whether a request failed because the server could not be reached. */
export function isConnectionError(error: unknown): boolean {
  return CONNECTION_ERROR_CODES.includes((error as { code?: unknown } | null)?.code);
}

function waitForResults(reference: DocumentReference, reprocess: () => Promise<string>): Promise<string> {
  let stopWaiting: () => void;
  return new Promise<string>((resolve, reject) => {
    const unsubscribe = onSnapshot(
      reference,
      (snapshot) => snapshot.get('results') && resolve(snapshot.get('results')),
      reject,
    );
    const timer = setTimeout(() => reprocess().then(resolve, reject), STALL_TIMEOUT_MS);
    stopWaiting = () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }).finally(() => stopWaiting());
}

function buildChangesetRequest(changesetId: string, { site_id, section_id }: RecordScope): ChangesetRequest {
  return { site_id, section_id, changeset_id: changesetId };
}

export function createFirestoreBackend(firebase: FirebaseConnection, author: Author): LiveSyncBackend {
  const { firestore, firestoreLite, auth } = firebase;
  const getReference = (scope: RecordScope, path: string): DocumentReference =>
    doc(firestore, getScopePath(author.org_id, scope), path);

  function fetchAfterRevision(
    scope: RecordScope,
    collectionName: string,
    revision: number,
    constraint: lite.QueryConstraint,
  ): Promise<DocumentData[]> {
    const source = lite.collection(firestoreLite, getScopePath(author.org_id, scope), collectionName);
    const changed = lite.query(
      source,
      lite.where('revision', '>', revision),
      lite.orderBy('revision'),
      constraint,
    );
    return fetchDocuments(changed);
  }

  const createChangeset = (
    reference: DocumentReference,
    changeset: Changeset,
  ): ReturnType<typeof createDocumentOnce> =>
    createDocumentOnce(auth, author.id, reference, { ...changeset, received_at: serverTimestamp() });

  return {
    async submitChangeset(changesetId, changeset) {
      const reference = getReference(changeset, `changesets/${changesetId}`);
      const previous = await createChangeset(reference, changeset);
      if (previous === 'denied') return 'denied';
      const request = buildChangesetRequest(changesetId, changeset);
      const results: string =
        previous.get('results') ??
        (await waitForResults(reference, () => callFunction(firebase, 'reprocessChangeset', request)));
      return JSON.parse(results) as ChangeResult[];
    },
    cancelChangeset: (changesetId, scope) =>
      callFunction<string>(firebase, 'cancelChangeset', buildChangesetRequest(changesetId, scope)).then(
        (results) => JSON.parse(results) as ChangeResult[],
        // The member has no such changeset, or was removed, which is permanent.
        (error: { code?: unknown }) =>
          error.code === 'auth:permissionDenied' ? undefined : Promise.reject(error),
      ),
    async uploadPart(partId, changeset) {
      await createChangeset(getReference(changeset, `changesets/${partId}`), changeset);
    },
    async fetchCounter(scope) {
      const [counter] = await fetchDocuments(
        lite.collection(firestoreLite, getScopePath(author.org_id, scope), 'counters'),
      );
      return counter as SequenceCounter | undefined;
    },
    fetchRecords: async (table, scope, afterRevision, pageSize) =>
      (await fetchAfterRevision(scope, table, afterRevision, lite.limit(pageSize))) as SyncedRecord[],
    async fetchTombstones(table, scope, afterRevision) {
      const tombstones = await fetchAfterRevision(
        scope,
        'tombstones',
        afterRevision,
        lite.where('table', '==', table),
      );
      return tombstones.map(({ id, revision }) => ({ id, revision }));
    },
    fetchChunk: async (scope, chunkId) =>
      (await getDocFromServer(getReference(scope, `chunks/${chunkId}`))).get('data'),
    watchCounter: (scope, onCounter, onError) =>
      watchDocuments(
        collection(firestore, getScopePath(author.org_id, scope), 'counters'),
        ([counter]) => onCounter(counter as SequenceCounter | undefined),
        onError,
      ),
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
