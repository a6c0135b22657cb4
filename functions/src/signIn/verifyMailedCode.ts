import { firestore } from '../shared';
import {
  CODE_LENGTH,
  createRandomToken,
  getSignInRequestReference,
  hashSecret,
  type SignInRequest,
} from './signInRequests';

const AUTHORIZATION_CODE_LIFETIME_MS = 60_000;

export type CodeEntryState =
  | { status: 'open' | 'malformed' | 'expired' | 'locked' }
  | { status: 'incorrect'; remainingAttemptCount: number };

type Verification = CodeEntryState | { status: 'verified'; redirectUrl: string };

export function getCodeEntryState(request: SignInRequest | undefined): CodeEntryState {
  if (request?.stage !== 'mailed_code' || request.expires_at <= Date.now()) return { status: 'expired' };
  return { status: request.remaining_attempt_count > 0 ? 'open' : 'locked' };
}

/** Counts one attempt. A correct code is replaced by an authorization code, so it works once. */
export function verifyMailedCode(requestId: string, typedCode: string): Promise<Verification> {
  // A Japanese input method types full-width digits.
  const code = typedCode.normalize('NFKC').replace(/\D/g, '');
  const reference = getSignInRequestReference(requestId);
  return firestore.runTransaction<Verification>(async (transaction) => {
    const request = (await transaction.get(reference)).data();
    const entryState = getCodeEntryState(request);
    if (!request || entryState.status !== 'open') return entryState;
    if (code.length !== CODE_LENGTH) return { status: 'malformed' };

    if (hashSecret(requestId, code) !== request.secret_hash) {
      const remainingAttemptCount = request.remaining_attempt_count - 1;
      transaction.update(reference, { remaining_attempt_count: remainingAttemptCount });
      return remainingAttemptCount > 0
        ? { status: 'incorrect', remainingAttemptCount }
        : { status: 'locked' };
    }

    const secret = createRandomToken();
    transaction.update(reference, {
      stage: 'authorization_code',
      secret_hash: hashSecret(requestId, secret),
      expires_at: Date.now() + AUTHORIZATION_CODE_LIFETIME_MS,
    });
    const query = new URLSearchParams({ code: `${requestId}.${secret}`, state: request.state });
    return { status: 'verified', redirectUrl: `${request.redirect_uri}?${query}` };
  });
}
