import type { SyncBackend } from '@/services/sync/SyncBackend';
import type { Role } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import type { Fields } from '@/types/sync';
import type { MemberKey } from './fixtures';

/** The organization of fixtures.ts, in memory or on the emulator. */
export interface TestServer {
  orgId: string;
  connectBackend(member: MemberKey): Promise<SyncBackend>;
  /** Bypasses the security rules. */
  listDocuments<Document = Fields>(scope: RecordScope, collectionName: string): Promise<Document[]>;
  setRole(member: MemberKey, role: Role | undefined): Promise<void>;
  /** Delivers a changeset's event again. */
  runTrigger(scope: RecordScope, changesetId: string): Promise<unknown>;
}
