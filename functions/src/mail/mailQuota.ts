import { Timestamp } from 'firebase-admin/firestore';
import { FORMAT_VERSION } from '@/types/directory';
import { firestore } from '../shared/firestore';
import { computeSha256 } from '../shared/hash';
import { appendRequestTime, computeRetryDelayMinutes } from './rateLimit';

/** Longer than every window of the rate limit. */
const RETENTION_MS = 48 * 60 * 60_000;

/** Counts one mail to `recipient` and resolves to 0, or resolves to the minutes until the next one is allowed. */
export function consumeMailQuota(purpose: 'sign_in' | 'invitation', recipient: string): Promise<number> {
  const reference = firestore.doc(`mail_limits/${purpose}_${computeSha256(recipient)}`);
  return firestore.runTransaction(async (transaction) => {
    const requestTimes: number[] = (await transaction.get(reference)).get('request_times') ?? [];
    const now = Date.now();
    const retryDelayMinutes = computeRetryDelayMinutes(requestTimes, now);
    if (retryDelayMinutes > 0) return retryDelayMinutes;
    transaction.set(reference, {
      format_version: FORMAT_VERSION,
      request_times: appendRequestTime(requestTimes, now),
      delete_at: Timestamp.fromMillis(now + RETENTION_MS),
    });
    return 0;
  });
}
