import { getAuth } from 'firebase-admin/auth';
import { AppError } from '@/domain/AppError';
import { exchangeRequestSchema, type ExchangeResponse } from '@/types/signIn';
import { defineCallable, firestore } from '../shared';
import { computeSha256 } from '../shared/hash';
import { getSignInRequestReference, hashSecret, type SignInRequest } from './signInRequests';

/** Deletes the request that `authorizationCode` belongs to, so that even a failed exchange uses the code up. */
function consumeAuthorizationCode(authorizationCode: string): Promise<SignInRequest | undefined> {
  const [requestId, secret = ''] = authorizationCode.split('.');
  const reference = getSignInRequestReference(requestId);
  return firestore.runTransaction(async (transaction) => {
    const request = (await transaction.get(reference)).data();
    const isMatch =
      request?.stage === 'authorization_code' && request.secret_hash === hashSecret(requestId, secret);
    if (!isMatch) return undefined;
    transaction.delete(reference);
    return request;
  });
}

export const exchangeAuthorizationCode = defineCallable(
  exchangeRequestSchema,
  async ({ authorization_code, code_verifier }): Promise<ExchangeResponse> => {
    const request = await consumeAuthorizationCode(authorization_code);
    if (
      request?.code_challenge !== computeSha256(code_verifier, 'base64url') ||
      request.expires_at <= Date.now()
    ) {
      throw new AppError('auth:invalidGrant');
    }
    const { member_id } = request;
    // The member may have been removed since the code was mailed.
    const roles = await firestore.doc(`member_roles/${member_id}`).get();
    if (!roles.exists) throw new AppError('auth:accountNotFound');
    return { custom_token: await getAuth().createCustomToken(member_id, { member_id }) };
  },
);
