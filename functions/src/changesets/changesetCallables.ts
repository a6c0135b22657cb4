import { HttpsError } from 'firebase-functions/https';
import { getScopeRole } from '@/domain/records/roles';
import { getScopePath } from '@/domain/records/scopes';
import type { MemberRoles } from '@/types/directory';
import { type ChangeResult, type ChangesetRequest, changesetRequestSchema } from '@/types/sync';
import { defineCallable, firestore, requireMemberRoles } from '../shared';
import { recordCancellation } from './cancellations';
import { CHANGESET_FUNCTION_OPTIONS, commitChangeset } from './commitChangeset';
import { runDocumentTransaction } from './runDocumentTransaction';

async function commitOwnChangeset(roles: MemberRoles, input: ChangesetRequest): Promise<ChangeResult[]> {
  const path = `${getScopePath(roles.org_id, input)}/changesets/${input.changeset_id}`;
  const snapshot = await firestore.doc(path).get();
  if (snapshot.get('owner_id') !== roles.id) {
    throw new HttpsError('permission-denied', `Member ${roles.id} has no changeset ${input.changeset_id}`);
  }
  return commitChangeset(path);
}

/** Processes the caller's own changeset when its trigger is late. Returns the JSON of its results. */
export const reprocessChangeset = defineCallable(
  changesetRequestSchema,
  async (input, request) => {
    const roles = await requireMemberRoles(request);
    if (getScopeRole(roles, input) === undefined) {
      throw new HttpsError('permission-denied', `Member ${roles.id} has no role in the scope`);
    }
    return JSON.stringify(await commitOwnChangeset(roles, input));
  },
  CHANGESET_FUNCTION_OPTIONS,
);

/** Cancels the caller's own changeset. If an earlier request created it, returns the JSON of its results. */
export const cancelChangeset = defineCallable(
  changesetRequestSchema,
  async (input, request) => {
    const roles = await requireMemberRoles(request);
    await runDocumentTransaction((transaction) =>
      recordCancellation(transaction, roles.id, input.changeset_id),
    );
    const results = await commitOwnChangeset(roles, input);
    // A member without a role learns which changes were applied, and gets no field of a stored record.
    const canRead = getScopeRole(roles, input) !== undefined;
    return JSON.stringify(
      canRead ? results : results.map((result) => ({ ...result, fields: undefined, remote: undefined })),
    );
  },
  CHANGESET_FUNCTION_OPTIONS,
);
