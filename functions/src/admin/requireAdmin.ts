import { type CallableRequest, HttpsError } from 'firebase-functions/https';
import type { MemberRoles } from '@/types/directory';
import { requireMemberRoles } from '../shared';

export function assertAdmin(roles: MemberRoles | undefined): asserts roles is MemberRoles {
  if (!roles?.is_admin) throw new HttpsError('permission-denied', 'The caller does not have is_admin');
}

export async function requireAdmin(request: Pick<CallableRequest, 'auth'>): Promise<MemberRoles> {
  const roles = await requireMemberRoles(request);
  assertAdmin(roles);
  return roles;
}
