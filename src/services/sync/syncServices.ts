import type { AuthServices } from '../auth/authServices';
import type { CoreServices } from '../coreServices';
import { createTabCoordinator } from '../storage/platformTabs';
import type { MemberSession } from './MemberSession';
import { openMemberSession } from './openMemberSession';
import { OutboxRegistry } from './outboxes';

export interface SyncServices {
  /** The session syncs until `signal` aborts. */
  openMemberSession(memberId: string, signal: AbortSignal): Promise<MemberSession>;
  outboxes: OutboxRegistry;
}

export function createSyncServices(dependencies: CoreServices & AuthServices): SyncServices {
  const services = { ...dependencies, tabs: createTabCoordinator(), outboxes: new OutboxRegistry() };
  return {
    openMemberSession: (memberId, signal) => openMemberSession(services, memberId, signal),
    outboxes: services.outboxes,
  };
}
