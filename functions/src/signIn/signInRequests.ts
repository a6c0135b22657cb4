import { randomBytes } from 'node:crypto';
import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import type { StartSignInRequest } from '@/types/signIn';
import { firestore } from '../shared/firestore';
import { computeSha256 } from '../shared/hash';

export const CODE_LENGTH = 8;

/** `sign_in_requests/{SHA-256 of the request id}` */
export interface SignInRequest extends Pick<StartSignInRequest, 'redirect_uri' | 'code_challenge' | 'state'> {
  format_version: number;
  member_id: string;
  /** Which secret `secret_hash` and `expires_at` describe. */
  stage: 'mailed_code' | 'authorization_code';
  secret_hash: string;
  expires_at: number;
  remaining_attempt_count: number;
  /** The field of the collection's time-to-live policy. */
  delete_at: Timestamp;
}

export function getSignInRequestReference(requestId: string): DocumentReference<SignInRequest> {
  return firestore.doc(`sign_in_requests/${computeSha256(requestId)}`) as DocumentReference<SignInRequest>;
}

export function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** `requestId` is not stored, so a copy of the database is not enough to try all 10^8 codes against the hash. */
export function hashSecret(requestId: string, secret: string): string {
  return computeSha256(`${requestId}:${secret}`);
}
