import type { Auth } from 'firebase/auth';
import {
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type FirestoreError,
  runTransaction,
} from 'firebase/firestore';
import { applyTimeout } from './applyTimeout';

/** The SDK allows each of a transaction's two requests 15 s, but never settles after a response that is not JSON. */
const TRANSACTION_TIMEOUT_MS = 45_000;

function isPermissionDenied(error: unknown): boolean {
  return (error as Partial<FirestoreError>).code === 'permission-denied';
}

/** Unlike `setDoc`, a transaction fails when offline instead of committing later. */
function createIfMissing(reference: DocumentReference, data: DocumentData): Promise<DocumentSnapshot> {
  const creation = runTransaction(
    reference.firestore,
    async (transaction) => {
      const snapshot = await transaction.get(reference);
      if (!snapshot.exists()) transaction.set(reference, data);
      return snapshot;
    },
    { maxAttempts: 1 },
  );
  return applyTimeout(creation, TRANSACTION_TIMEOUT_MS);
}

/**
 * Creates the document as `memberId` unless it exists, and resolves to its previous state. Resolves to `denied` only
 * if the security rules refuse that member; a rejection is transient.
 */
export async function createDocumentOnce(
  auth: Auth,
  memberId: string,
  reference: DocumentReference,
  data: DocumentData,
): Promise<DocumentSnapshot | 'denied'> {
  const user = auth.currentUser;
  if (user?.uid !== memberId) throw new Error(`Member ${memberId} is not signed in`);
  try {
    // A create is also denied when a delayed earlier attempt commits first; the second attempt then finds it.
    return await createIfMissing(reference, data).catch((error: unknown) => {
      if (!isPermissionDenied(error)) throw error;
      return createIfMissing(reference, data);
    });
  } catch (error) {
    // A signed-out request is denied too, and is no refusal.
    if (!isPermissionDenied(error) || auth.currentUser !== user) throw error;
    return 'denied';
  }
}
