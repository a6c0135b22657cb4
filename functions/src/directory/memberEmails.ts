import type { DocumentReference } from 'firebase-admin/firestore';
import { firestore } from '../shared/firestore';
import { computeSha256 } from '../shared/hash';

/** `member_emails/{SHA-256 of the address}`. It keeps an address unique across organizations. */
export interface MemberEmail {
  org_id: string;
  member_id: string;
  format_version: number;
}

export function getMemberEmailReference(email: string): DocumentReference<MemberEmail> {
  return firestore.collection('member_emails').doc(computeSha256(email)) as DocumentReference<MemberEmail>;
}
