import { getScopeRole, hasMinimumRole } from '@/domain/records/roles';
import { getScopePath } from '@/domain/records/scopes';
import { createSingleTabCoordinator } from '@/services/storage/TabCoordinator';
import type { SyncBackend } from '@/services/sync/SyncBackend';
import type { MemberRoles, Role } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import type { Changeset, Fields, SequenceCounter, SyncedRecord } from '@/types/sync';
import { recordCancellation } from '../../../functions/src/changesets/cancellations';
import type {
  DocumentDatabase,
  DocumentFilter,
  DocumentTransaction,
} from '../../../functions/src/changesets/DocumentTransaction';
import { processChangeset } from '../../../functions/src/changesets/processChangeset';
import { InjectedError } from './faults';
import { buildDirectory, MEMBER_KEYS, MEMBER_ROLES, type MemberKey, SITE_SCOPE } from './fixtures';
import type { TestServer } from './TestServer';

export interface DocumentWrite {
  path: string;
  previous: Fields | undefined;
  next: Fields | undefined;
}

function copyJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

function matchesFilter(document: Fields, [fieldPath, operator, operand]: DocumentFilter) {
  const value = fieldPath.split('.').reduce<unknown>((parent, key) => (parent as Fields)?.[key], document);
  return operator === '=='
    ? value === operand
    : (value as unknown[]).some((item) => (operand as unknown[]).includes(item));
}

/** Runs the production changeset logic on documents in memory. */
export class MemoryServer implements TestServer, DocumentDatabase {
  readonly orgId = 'org';
  /** An InjectedError from it is a transient failure of the transaction, and any other error a permanent one. */
  beforeTransaction: () => unknown = () => undefined;
  beforeCommit: (writes: DocumentWrite[]) => void = () => undefined;
  beforeQuery: () => unknown = () => undefined;
  readonly permanentFailures: unknown[] = [];
  private readonly collections = new Map<string, Map<string, Fields>>();
  private readonly locks = createSingleTabCoordinator();

  constructor(private readonly getTime: () => number = Date.now) {
    MEMBER_KEYS.forEach((member) => void this.setRole(member, MEMBER_ROLES[member]));
    this.setZone(9);
  }

  setZone(zone: number) {
    this.setDocument(getScopePath(this.orgId, SITE_SCOPE), { plane_zone: zone });
    this.setDocument(`${getScopePath(this.orgId, SITE_SCOPE)}/sections/section`, { id: 'section' });
  }

  async setRole(member: MemberKey, role: Role | undefined) {
    const { roles } = buildDirectory(this.orgId, member, role);
    this.setDocument(`member_roles/${roles.id}`, roles);
  }

  async listDocuments<Document = Fields>(scope: RecordScope, collectionName: string) {
    return [
      ...this.getCollection(`${getScopePath(this.orgId, scope)}/${collectionName}`).values(),
    ] as Document[];
  }

  runTrigger(scope: RecordScope, changesetId: string) {
    return processChangeset(this, `${getScopePath(this.orgId, scope)}/changesets/${changesetId}`).then(
      copyJson,
    );
  }

  async deleteDocuments(paths: string[]) {
    paths.forEach((path) => this.setDocument(path, undefined));
  }

  reportPermanentFailure(error: unknown) {
    if (error instanceof InjectedError) throw error;
    this.permanentFailures.push(error);
  }

  async runTransaction<Result>(operation: (transaction: DocumentTransaction) => Promise<Result>) {
    await this.beforeTransaction();
    return this.locks.runExclusive('transaction', async () => {
      const writes = new Map<string, Fields | undefined>();
      const transaction: DocumentTransaction = {
        getDocuments: async (paths) => paths.map((path) => this.getDocument(path)),
        getInsertTargets: (paths) => transaction.getDocuments(paths),
        queryDocuments: async (path, filter) =>
          [...this.getCollection(path).values()].filter(
            (document) => !filter || matchesFilter(document, filter),
          ),
        setDocument: (path, document) => writes.set(path, copyJson(document as Fields)),
        deleteDocument: (path) => writes.set(path, undefined),
      };
      const result = await operation(transaction);
      this.beforeCommit(
        [...writes].map(([path, next]) => ({ path, previous: this.getDocument(path), next })),
      );
      writes.forEach((document, path) => this.setDocument(path, document));
      return result;
    });
  }

  async connectBackend(member: MemberKey): Promise<SyncBackend> {
    const listAfterRevision = async (scope: RecordScope, collectionName: string, afterRevision: number) => {
      await this.beforeQuery();
      return (await this.listDocuments<SyncedRecord>(scope, collectionName))
        .filter(({ revision }) => revision > afterRevision)
        .sort((left, right) => left.revision - right.revision);
    };
    return {
      submitChangeset: async (changesetId, changeset) =>
        this.createChangeset(member, changesetId, changeset)
          ? this.runTrigger(changeset, changesetId)
          : 'denied',
      cancelChangeset: async (changesetId, scope) => {
        await this.runTransaction((transaction) =>
          recordCancellation(transaction, `${this.orgId}-${member}`, changesetId),
        );
        const path = `${getScopePath(this.orgId, scope)}/changesets/${changesetId}`;
        return this.getDocument(path) && this.runTrigger(scope, changesetId);
      },
      uploadPart: async (partId, changeset) => {
        if (this.createChangeset(member, partId, changeset)) await this.runTrigger(changeset, partId);
      },
      fetchCounter: async (scope) => (await this.listDocuments<SequenceCounter>(scope, 'counters'))[0],
      fetchRecords: async (table, scope, afterRevision, pageSize) =>
        (await listAfterRevision(scope, table, afterRevision)).slice(0, pageSize),
      fetchTombstones: async (table, scope, afterRevision) =>
        (await listAfterRevision(scope, 'tombstones', afterRevision)).filter(
          (tombstone) => tombstone.table === table,
        ),
      fetchChunk: async (scope, chunkId) =>
        this.getDocument(`${getScopePath(this.orgId, scope)}/chunks/${chunkId}`)?.data as string | undefined,
    };
  }

  /** False if the security rules would deny it. */
  private createChangeset(member: MemberKey, changesetId: string, changeset: Changeset) {
    const path = `${getScopePath(this.orgId, changeset)}/changesets/${changesetId}`;
    const role = getScopeRole(
      this.getDocument(`member_roles/${this.orgId}-${member}`) as MemberRoles,
      changeset,
    );
    if (this.getDocument(path)) return role !== undefined;
    if (!hasMinimumRole(role, changeset.tables.includes('processes') ? 'manager' : 'editor')) return false;
    const receivedAt = this.getTime();
    this.setDocument(path, { ...changeset, received_at: { toMillis: () => receivedAt } });
    return true;
  }

  private getCollection(path: string) {
    if (!this.collections.has(path)) this.collections.set(path, new Map());
    return this.collections.get(path)!;
  }

  private getDocument(path: string) {
    return this.getCollection(path.slice(0, path.lastIndexOf('/'))).get(path);
  }

  private setDocument(path: string, document: object | undefined) {
    const collection = this.getCollection(path.slice(0, path.lastIndexOf('/')));
    if (document) collection.set(path, document as Fields);
    else collection.delete(path);
  }
}
