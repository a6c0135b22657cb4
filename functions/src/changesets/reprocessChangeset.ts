import { HttpsError } from 'firebase-functions/https';
import { getScopeRole } from '@/domain/records/roles';
import { getScopePath } from '@/domain/records/scopes';
import { reprocessChangesetRequestSchema } from '@/types/sync';
import { defineCallable, firestore, requireMemberRoles } from '../shared';
import { CHANGESET_FUNCTION_OPTIONS, commitChangeset } from './commitChangeset';

/** Processes the caller's own changeset when its trigger is late. Returns the JSON of its results. */
export const reprocessChangeset = defineCallable(
  reprocessChangesetRequestSchema,
  async (input, request) => {
    const roles = await requireMemberRoles(request);
    const path = `${getScopePath(roles.org_id, input)}/changesets/${input.changeset_id}`;
    const snapshot = await firestore.doc(path).get();
    if (getScopeRole(roles, input) === undefined || snapshot.get('owner_id') !== roles.id) {
      throw new HttpsError('permission-denied', `Member ${roles.id} has no changeset ${input.changeset_id}`);
    }
    return JSON.stringify(await commitChangeset(path));
  },
  CHANGESET_FUNCTION_OPTIONS,
);
