import { onDocumentCreated } from 'firebase-functions/firestore';
import { commitChangeset } from './commitChangeset';

function defineTrigger(scopePattern: string): ReturnType<typeof onDocumentCreated<string>> {
  return onDocumentCreated<string>(
    { document: `${scopePattern}/changesets/{changesetId}`, retry: true },
    (event) => commitChangeset(event.document),
  );
}

/** One handler, deployed as a group with one document pattern per scope level. */
export const applyChangeset = {
  organization: defineTrigger('orgs/{orgId}'),
  site: defineTrigger('orgs/{orgId}/sites/{siteId}'),
  section: defineTrigger('orgs/{orgId}/sites/{siteId}/sections/{sectionId}'),
};
