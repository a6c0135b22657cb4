import { collection, doc, type DocumentSnapshot, type Firestore, onSnapshot } from 'firebase/firestore';
import { getScopePath, getSiteScope } from '@/domain/records/scopes';
import type { Directory, MemberRoles, WorkSection } from '@/types/directory';
import { watchDocuments } from '../firebase/watchDocuments';
import { keepSubscribed } from './keepSubscribed';

export interface DirectoryObserver {
  /** Undefined when the member has been removed. */
  onDirectory(directory: Directory | undefined): void;
  onConnectionChange(isReachable: boolean): void;
}

type DirectoryPaths = Record<Exclude<keyof Directory, 'roles'>, string[]>;

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** The documents and collections that `roles` lets the member read. */
function listDirectoryPaths({ org_id, sites }: MemberRoles): DirectoryPaths {
  const siteIds = Object.keys(sites).sort();
  const sitePaths = siteIds.map((siteId) => getScopePath(org_id, getSiteScope(siteId)));
  return {
    organization: [`orgs/${org_id}`],
    members: [`orgs/${org_id}/members`],
    sites: sitePaths,
    sections: siteIds.flatMap((site_id) =>
      Object.keys(sites[site_id].sections).map((section_id) => getScopePath(org_id, { site_id, section_id })),
    ),
    sectionAccess: sitePaths.map((path) => `${path}/section_access`),
  };
}

/** Reports the member's directory whenever it changes, and only when every part of it has arrived. */
export function watchDirectory(
  firestore: Firestore,
  memberId: string,
  observer: DirectoryObserver,
  signal: AbortSignal,
): void {
  const sources = new Map<string, { controller: AbortController; documents?: unknown[] }>();
  let roles: MemberRoles | undefined;
  let rolesController = new AbortController();

  function publishDirectory(): void {
    if (!roles) return observer.onDirectory(undefined);
    if ([...sources.values()].some(({ documents }) => !documents)) return;
    const paths = listDirectoryPaths(roles);
    const readDocuments = <Value>(part: keyof DirectoryPaths): Value[] =>
      paths[part].flatMap((path) => sources.get(path)?.documents as Value[]);
    observer.onDirectory({
      roles,
      organization: readDocuments<Directory['organization']>('organization')[0],
      members: readDocuments('members'),
      sites: readDocuments('sites'),
      sections: readDocuments<WorkSection>('sections').sort((left, right) => left.order - right.order),
      sectionAccess: readDocuments('sectionAccess'),
    });
  }

  function setWatchedPaths(paths: string[]): void {
    for (const [path, { controller }] of sources) {
      if (paths.includes(path)) continue;
      controller.abort();
      sources.delete(path);
    }
    for (const path of paths.filter((candidate) => !sources.has(candidate))) {
      const controller = new AbortController();
      sources.set(path, { controller });
      const reference = path.split('/').length % 2 === 0 ? doc(firestore, path) : collection(firestore, path);
      const handleDocuments = (documents: unknown[]): void => {
        sources.set(path, { controller, documents });
        publishDirectory();
      };
      keepSubscribed(
        (onError) =>
          watchDocuments(reference, handleDocuments, () => {
            onError();
            // The commit that denied this listener also changed the roles, and that snapshot can be dropped.
            watchRoles({ isRestart: true });
          }),
        controller.signal,
      );
    }
  }

  function watchRoles({ isRestart }: { isRestart: boolean }): void {
    // A restarted listener can begin with a cached snapshot although the server is reachable.
    let ignoresCachedSnapshot = isRestart;
    const handleSnapshot = (snapshot: DocumentSnapshot): void => {
      const { fromCache } = snapshot.metadata;
      if (!fromCache || !ignoresCachedSnapshot) observer.onConnectionChange(!fromCache);
      ignoresCachedSnapshot = false;
      if (fromCache) return;
      roles = snapshot.data() as MemberRoles | undefined;
      setWatchedPaths(roles ? Object.values(listDirectoryPaths(roles)).flat() : []);
      publishDirectory();
    };
    rolesController.abort();
    rolesController = new AbortController();
    keepSubscribed(
      (onError) =>
        onSnapshot(doc(firestore, 'member_roles', memberId), LISTEN_OPTIONS, handleSnapshot, () => {
          observer.onConnectionChange(false);
          onError();
        }),
      rolesController.signal,
    );
  }

  if (signal.aborted) return;
  signal.addEventListener('abort', () => {
    rolesController.abort();
    setWatchedPaths([]);
  });
  watchRoles({ isRestart: false });
}
