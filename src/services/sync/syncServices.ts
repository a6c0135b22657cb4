import type { AuthServices } from '../auth/authServices';
import type { CoreServices } from '../coreServices';
import { createTabCoordinator } from '../storage/platformTabs';
import { DirectoryCache } from './DirectoryCache';
import type { MemberSession } from './MemberSession';
import { openMemberSession, type SessionServices } from './openMemberSession';
import { OutboxRegistry } from './outboxes';

export interface SyncServices {
  /** The session syncs until `signal` aborts. */
  openMemberSession(memberId: string, signal: AbortSignal): Promise<MemberSession>;
  /** Removes the member's cached data from the device. Their unsent work stays, for their next session only. */
  signOutMember(session: MemberSession): Promise<void>;
  outboxes: OutboxRegistry;
}

async function signOutMember(
  { auth, storage, outboxes }: SessionServices,
  session: MemberSession,
): Promise<void> {
  const memberId = session.directory.getValue().roles.id;
  await auth.signOut();
  await session.replica.purgeAllScopes();
  await new DirectoryCache(storage, memberId).removeDirectory();
  await outboxes.purgeCaches(memberId, undefined);
}

export function createSyncServices(dependencies: CoreServices & AuthServices): SyncServices {
  const services = { ...dependencies, tabs: createTabCoordinator(), outboxes: new OutboxRegistry() };
  return {
    openMemberSession: (memberId, signal) => openMemberSession(services, memberId, signal),
    signOutMember: (session) => signOutMember(services, session),
    outboxes: services.outboxes,
  };
}
