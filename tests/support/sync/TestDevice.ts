import { randomUUID } from 'node:crypto';
import type { KeyValueStore } from '@/services/storage/KeyValueStore';
import { createSingleTabCoordinator } from '@/services/storage/TabCoordinator';
import { pullChanges } from '@/services/sync/pullChanges';
import { listTableAddresses } from '@/services/sync/RecordCache';
import { Replica } from '@/services/sync/Replica';
import type { SyncBackend } from '@/services/sync/SyncBackend';
import { listVisibleRecords } from '@/services/sync/visibleRecords';
import type { Directory } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import type { RecordChange, TableName } from '@/types/records/tables';
import type { SequenceCounter } from '@/types/sync';
import { createMemoryStore } from '../memoryStore';
import { buildDirectory, MEMBER_ROLES, type MemberKey, SECTION_SCOPE, SITE_SCOPE } from './fixtures';
import type { TestServer } from './TestServer';

export interface DeviceOptions {
  storage?: KeyValueStore;
  backend?: SyncBackend;
  /** The true time. */
  getTime?: () => number;
  pageSize?: number;
}

const SCOPES = [SITE_SCOPE, SECTION_SCOPE];

/** A production Replica that sends and pulls only when the test says so. */
export class TestDevice {
  replica!: Replica;
  directory: Directory;
  clockOffsetMs = 0;
  private tabs = createSingleTabCoordinator();

  private constructor(
    private readonly server: TestServer,
    member: MemberKey,
    readonly options: Required<DeviceOptions>,
  ) {
    this.directory = buildDirectory(server.orgId, member, MEMBER_ROLES[member]);
  }

  static async create(server: TestServer, member: MemberKey, options: DeviceOptions = {}) {
    const backend = options.backend ?? (await server.connectBackend(member));
    const defaults = { storage: createMemoryStore(), getTime: Date.now, pageSize: 1_000 };
    const device = new TestDevice(server, member, { ...defaults, ...options, backend });
    await device.restartApp();
    return device;
  }

  /** Another replica on the same storage and locks. It gets no broadcasts. */
  async openTab() {
    const { storage, backend, getTime } = this.options;
    const clock_id = randomUUID();
    const replica = new Replica({
      storage,
      backend,
      tabs: this.tabs,
      getDirectory: () => this.directory,
      readClock: () => ({
        timestamp: getTime() + this.clockOffsetMs,
        monotonic: { clock_id, elapsed_ms: getTime() },
      }),
      createId: randomUUID,
    });
    await Promise.all([replica.reloadState(), replica.scopeStatuses.loadStatuses()]);
    await replica.retainTables(listTableAddresses(SCOPES));
    return replica;
  }

  async restartApp() {
    this.tabs = createSingleTabCoordinator();
    this.replica = await this.openTab();
  }

  saveChanges(...changes: RecordChange[]) {
    return this.replica.saveChanges(changes);
  }

  async sendChanges() {
    while (await this.replica.sendNextChangeset());
  }

  async pullChanges(replica = this.replica) {
    for (const scope of SCOPES) {
      const [counter] = await this.server.listDocuments<SequenceCounter>(scope, 'counters');
      if (await pullChanges(listTableAddresses([scope]), counter, { ...this.options, replica }))
        await replica.scopeStatuses.updateStatus(scope, { is_downloaded: true });
    }
  }

  /** Saves `changes`, if any, then sends and pulls everything. */
  async syncChanges(...changes: RecordChange[]) {
    if (changes.length > 0) await this.saveChanges(...changes);
    await this.sendChanges();
    await this.pullChanges();
  }

  /** What the screens show, in order of id. */
  listRecords<Table extends TableName>(table: Table, scope: RecordScope = SECTION_SCOPE) {
    return sortById(listVisibleRecords(this.replica.records, table, scope));
  }

  getPoint(id: string) {
    return this.listRecords('points').find((point) => point.id === id)!;
  }

  listRefusals() {
    return this.replica.notices.getValue().filter((notice) => notice.kind === 'refusal');
  }

  listConflicts() {
    return this.replica.notices.getValue().filter((notice) => notice.kind === 'conflict');
  }
}

export function sortById<Item extends { id: string }>(items: readonly Item[]) {
  return [...items].sort((left, right) => (left.id < right.id ? -1 : 1));
}
