import { readFileSync } from 'node:fs';
import { Timestamp } from 'firebase-admin/firestore';
import { vi } from 'vitest';
import { createSessionService } from '@/services/auth/sessionService';
import { MessageOutbox } from '@/services/chat/MessageOutbox';
import { createSingleTabCoordinator } from '@/services/storage/TabCoordinator';
import { OutboxRegistry } from '@/services/sync/outboxes';
import { firestore } from '../../../dev/backend/emulatorFirestore';
import { createMemoryBlobStore, createMemoryStore } from '../../support/memoryStore';
import type { EmulatorServer } from '../../support/sync/EmulatorServer';

/** What one release stored for the editor of an EmulatorServer. */
interface DataSet {
  orgId: string;
  /** Firestore, by path. */
  documents: Record<string, object>;
  storage: Record<string, string>;
  secrets: Record<string, string>;
  /** Base64. */
  unsentFiles: Record<string, string>;
  cachedFiles: Record<string, string>;
  /** The fields that the release showed, by `table/id`. */
  expectedRecords: Record<string, object>;
  /** The JSON of the drawings that the release unpacked, by record id. */
  expectedDrawings: Record<string, object>;
}

function decodeFiles(files: Record<string, string>) {
  const entries = Object.entries(files).map(([key, text]) => [key, Buffer.from(text, 'base64')] as const);
  return createMemoryBlobStore(new Map(entries));
}

/** Writes the documents into the organization of `server`. The device sends nothing before `restoreCredentials`. */
export async function restoreDataSet(release: string, server: EmulatorServer) {
  const json = readFileSync(new URL(`${release}.json`, import.meta.url), 'utf8');
  const dataSet: DataSet = JSON.parse(json.replaceAll(JSON.parse(json).orgId, server.orgId), (_, value) =>
    value?._seconds ? new Timestamp(value._seconds, value._nanoseconds) : value,
  );
  const batch = firestore.batch();
  for (const [path, document] of Object.entries(dataSet.documents)) batch.set(firestore.doc(path), document);
  await batch.commit();

  const storage = createMemoryStore(new Map(Object.entries(dataSet.storage)));
  const tabs = createSingleTabCoordinator();
  const credentials = { subscribe: vi.fn(), signIn: vi.fn(), signOut: vi.fn() };
  const services = {
    storage,
    tabs,
    auth: createSessionService(storage, credentials),
    firebase: await server.connectClient('editor'),
    network: { subscribe: () => vi.fn(), isConnected: () => true },
    secrets: { getItem: async (key: string) => dataSet.secrets[key] },
    outboxes: new OutboxRegistry(),
    messageOutbox: new MessageOutbox(storage, tabs),
    mediaStore: { put: vi.fn(), getUrl: vi.fn(), remove: vi.fn() },
    unsentFiles: decodeFiles(dataSet.unsentFiles),
    cachedFiles: decodeFiles(dataSet.cachedFiles),
    openTemporaryUri: vi.fn(),
  };
  const restoreCredentials = () => credentials.subscribe.mock.calls[0][0](server.getMemberId('editor'));
  return { dataSet, services, restoreCredentials };
}
