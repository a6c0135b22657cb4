import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { AppError } from '@/domain/AppError';
import { getScopeRole, hasMinimumRole } from '@/domain/records/roles';
import { getScopePath, getTableDefinition, isTableInScope } from '@/domain/records/scopes';
import type { MemberRoles, Role } from '@/types/directory';
import { TABLE_NAMES, type TableName } from '@/types/records/tables';
import {
  type SequenceCounter,
  type TransferOwnershipRequest,
  transferOwnershipRequestSchema,
  type TransferOwnershipResponse,
} from '@/types/sync';
import { defineCallable, firestore, requireMemberRoles } from '../shared';
import { advanceCounter, assertScopeUnlocked, getCounterPath } from './sequenceCounter';

interface OwnedDocument {
  table: TableName;
  reference: DocumentReference;
}

/** Under Firestore's 10 MiB per transaction. */
const PAGE_KIBIBYTES = 8_000;

function getMaxRecordKibibytes(table: TableName): number {
  return table === 'points' || table === 'photos' ? 8 : 400;
}

/** Omits the tables that `newRole` cannot write, such as processes for an editor. */
async function readOwnedPage(
  transaction: Transaction,
  scopePath: string,
  input: TransferOwnershipRequest,
  newRole: Role | undefined,
): Promise<{ documents: OwnedDocument[]; isFull: boolean }> {
  const documents: OwnedDocument[] = [];
  let remainingKibibytes = PAGE_KIBIBYTES;
  for (const table of TABLE_NAMES) {
    const { isServerOwned, minimumRole = 'editor' } = getTableDefinition(table);
    if (isServerOwned || !isTableInScope(table, input) || !hasMinimumRole(newRole, minimumRole)) continue;
    const limit = Math.ceil(remainingKibibytes / getMaxRecordKibibytes(table));
    const owned = firestore.collection(`${scopePath}/${table}`).where('owner_id', '==', input.from_member_id);
    const { docs } = await transaction.get(owned.select().limit(limit));
    documents.push(...docs.map(({ ref }) => ({ table, reference: ref })));
    if (docs.length === limit) return { documents, isFull: true };
    remainingKibibytes -= docs.length * getMaxRecordKibibytes(table);
  }
  return { documents, isFull: false };
}

async function transferPage(
  transaction: Transaction,
  orgId: string,
  input: TransferOwnershipRequest,
): Promise<TransferOwnershipResponse> {
  const scopePath = getScopePath(orgId, input);
  const [rolesSnapshot, counterSnapshot] = await transaction.getAll(
    firestore.doc(`member_roles/${input.to_member_id}`),
    firestore.doc(getCounterPath(scopePath)),
  );
  const newOwner = rolesSnapshot.data() as MemberRoles | undefined;
  const newRole = newOwner?.org_id === orgId ? getScopeRole(newOwner, input) : undefined;
  if (!hasMinimumRole(newRole, 'editor') || input.to_member_id === input.from_member_id) {
    throw new AppError('sync:invalidNewOwner');
  }
  const { documents, isFull } = await readOwnedPage(transaction, scopePath, input, newRole);
  const counter = counterSnapshot.data() as SequenceCounter | undefined;
  assertScopeUnlocked(scopePath, counter);
  const firstRevision = (counter?.sequence_number ?? 0) + 1;
  const writes = documents.map((document, index) => ({ ...document, revision: firstRevision + index }));
  for (const { reference, revision } of writes) {
    transaction.update(reference, { owner_id: input.to_member_id, revision });
  }
  if (writes.length > 0) transaction.set(counterSnapshot.ref, advanceCounter(counter, writes, Date.now()));
  return { record_count: writes.filter(({ table }) => table !== 'chunks').length, has_more: isFull };
}

/** A manager gives one member's records in a scope to another member. The organization level needs an admin. */
export const transferOwnership = defineCallable(transferOwnershipRequestSchema, async (input, request) => {
  const roles = await requireMemberRoles(request);
  if (input.site_id === null ? !roles.is_admin : getScopeRole(roles, input) !== 'manager') {
    throw new HttpsError('permission-denied', `Member ${roles.id} is not a manager of the scope`);
  }
  return firestore.runTransaction((transaction) => transferPage(transaction, roles.org_id, input));
});
