import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** Bypasses the security rules. */
export const firestore = getFirestore(initializeApp());
firestore.settings({ ignoreUndefinedProperties: true });
