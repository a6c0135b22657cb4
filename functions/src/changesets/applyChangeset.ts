import { onDocumentCreated } from 'firebase-functions/firestore';
import { CHANGESET_FUNCTION_OPTIONS, commitChangeset } from './commitChangeset';

function defineTrigger(scopePattern: string): ReturnType<typeof onDocumentCreated<string>> {
  return onDocumentCreated<string>(
    { ...CHANGESET_FUNCTION_OPTIONS, document: `${scopePattern}/changesets/{changesetId}`, retry: true },
    (event) => commitChangeset(event.document),
  );
}

/** One handler, deployed as a group with one document pattern per scope level. */
export const applyChangeset = {
  organization: defineTrigger('orgs/{orgId}'),
  site: defineTrigger('orgs/{orgId}/sites/{siteId}'),
  section: defineTrigger('orgs/{orgId}/sites/{siteId}/sections/{sectionId}'),
};
