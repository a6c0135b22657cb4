import { type CallableRequest, HttpsError } from 'firebase-functions/https';
import type { MemberRoles } from '@/types/directory';
import { firestore } from './firestore';

/** The caller's current roles. Refuses a caller who is signed out or has been removed. */
export async function requireMemberRoles({ auth }: Pick<CallableRequest, 'auth'>): Promise<MemberRoles> {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token');
  const snapshot = await firestore.collection('member_roles').doc(auth.uid).get();
  if (!snapshot.exists) throw new HttpsError('permission-denied', `uid ${auth.uid} is not a member`);
  return snapshot.data() as MemberRoles;
}
