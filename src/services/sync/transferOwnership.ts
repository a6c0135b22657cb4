import type { TransferOwnershipRequest, TransferOwnershipResponse } from '@/types/sync';
import { callFunction } from '../firebase/callFunction';
import type { FirebaseConnection } from '../firebase/firebaseConnection';

/** Resolves to the number of records transferred. After a failure, another call transfers the rest. */
export async function transferOwnership(
  firebase: FirebaseConnection,
  request: TransferOwnershipRequest,
): Promise<number> {
  let recordCount = 0;
  for (;;) {
    const page = await callFunction<TransferOwnershipResponse>(firebase, 'transferOwnership', request);
    recordCount += page.record_count;
    if (!page.has_more) return recordCount;
  }
}
