import { onDocumentDeleted } from 'firebase-functions/firestore';
import { firestore } from '../shared';

/** Deleting a document leaves its subcollections, which can be too large for the command's transaction. */
export const purgeDeletedSection = onDocumentDeleted(
  { document: 'orgs/{orgId}/sites/{siteId}/sections/{sectionId}', retry: true, timeoutSeconds: 540 },
  (event) => firestore.recursiveDelete(firestore.doc(event.document)),
);
