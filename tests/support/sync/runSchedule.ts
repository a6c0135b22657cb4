import { expect } from 'vitest';
import { AppError } from '@/domain/AppError';
import { pickFields } from '@/domain/records/recordFields';
import type { Replica } from '@/services/sync/Replica';
import type { RecordChange } from '@/types/records/tables';
import type { ChangeResult, PendingChange, SyncedRecord } from '@/types/sync';
import { FaultInjector, InjectedError } from './faults';
import { buildPointInsert, type MemberKey, SECTION_SCOPE } from './fixtures';
import { buildEdit, type Schedule, type Step, type Turn } from './schedule';
import { sortById, TestDevice } from './TestDevice';
import type { TestServer } from './TestServer';

interface Participant {
  member: MemberKey;
  device: TestDevice;
  secondTab: Replica;
  faults: FaultInjector;
}

/** What the devices of a simulation save. */
export interface Workload {
  initialChanges: RecordChange[];
  buildEdit(step: Step, replica: Replica, serialNumber: number, deviceIndex: number): RecordChange[];
  restoresConflicts?: boolean;
  /** Called whenever the records of a tab change. */
  inspectReplica?(replica: Replica): unknown;
}

const SMALL_EDITS: Workload = {
  initialChanges: ['A', 'B', 'C'].map((name) => buildPointInsert(name)),
  buildEdit,
  restoresConflicts: true,
};

/** Only an owner edits a point, so conflicts on points need two devices of one member. */
const DEVICE_MEMBERS = ['editor', 'editor', 'colleague'] as const;
const TABLES = ['points', 'features', 'progress_cells', 'imports'] as const;
const YEAR_MS = 365 * 86_400_000;

function ignoreExpectedError(error: unknown) {
  const isRefusal = error instanceof AppError && error.code !== 'common:saveFailed';
  if (!isRefusal && !(error instanceof InjectedError || (error as Error).cause instanceof InjectedError))
    throw error;
}

async function repeatUntilSuccess(request: () => Promise<unknown>): Promise<unknown> {
  return request().catch((error: unknown) =>
    error instanceof InjectedError ? repeatUntilSuccess(request) : Promise.reject(error),
  );
}

class Simulation {
  private readonly participants: Participant[] = [];
  /** Every change that reached a queue, by id. */
  private readonly savedChanges = new Map<string, PendingChange & { member: MemberKey }>();
  /** The changes that a notice has shown to their user. */
  private readonly listedChangeIds = new Set<string>();
  private serialNumber = 0;

  constructor(
    private readonly server: TestServer,
    private readonly getTime: () => number,
    private readonly workload: Workload,
  ) {}

  async runSchedule(schedule: Schedule) {
    for (const member of DEVICE_MEMBERS) await this.addParticipant(member);
    for (const change of this.workload.initialChanges) await this.participants[0].device.syncChanges(change);
    for (const participant of this.participants) {
      await participant.device.pullChanges();
      await this.restartApp(participant);
    }
    for (const turns of schedule) {
      await Promise.all(turns.map((turn, index) => this.runTurn(this.participants[index], turn)));
    }
    for (const { member, device, faults } of this.participants) {
      await this.server.setRole(member, 'editor');
      await repeatUntilSuccess(() => device.sendChanges());
      for (const deliverRequest of faults.delayedRequests) await repeatUntilSuccess(deliverRequest);
    }
    await this.assertConvergence();
    return this.assertExactlyOnce();
  }

  private async addParticipant(member: MemberKey) {
    const faults = new FaultInjector();
    const device = await TestDevice.create(this.server, member, {
      storage: faults.createStorage(),
      backend: faults.wrapBackend(await this.server.connectBackend(member), this.server),
      getTime: this.getTime,
      pageSize: 3,
    });
    device.clockOffsetMs = (this.participants.length - 1) * YEAR_MS;
    const participant = { member, device, faults, secondTab: device.replica };
    this.participants.push(participant);
    await this.restartApp(participant);
  }

  private async restartApp(participant: Participant) {
    const { device, member } = participant;
    await device.restartApp();
    participant.secondTab = await device.openTab();
    for (const replica of [device.replica, participant.secondTab]) {
      this.workload.inspectReplica?.(replica);
      replica.records.subscribe(() => this.workload.inspectReplica?.(replica));
      replica.queue.subscribe((changes) =>
        changes.forEach((change) => this.savedChanges.set(change.id, { ...change, member })),
      );
    }
  }

  private async runTurn(participant: Participant, { steps, networkFault, writeCountBeforeCrash }: Turn) {
    const { faults } = participant;
    Object.assign(faults, { networkFault, remainingWriteCount: writeCountBeforeCrash });
    await Promise.all(steps.map((step) => this.runStep(participant, step).catch(ignoreExpectedError)));
    const needsRestart = faults.hasCrashed || steps.some(({ action }) => action === 'restart');
    Object.assign(faults, { networkFault: undefined, remainingWriteCount: Infinity });
    if (needsRestart) await this.restartApp(participant);
  }

  private async runStep(participant: Participant, step: Step): Promise<unknown> {
    const { member, device, secondTab, faults } = participant;
    const replica = step.tabIndex === 0 ? device.replica : secondTab;
    switch (step.action) {
      case 'send':
        return replica.sendNextChangeset();
      case 'pull':
        return device.pullChanges(replica);
      case 'deliverDelayed':
        return faults.delayedRequests.pop()?.();
      case 'resolveNotices':
        return this.resolveNotices(device);
      case 'adjustClock':
        device.clockOffsetMs = ((step.selector - 6) * YEAR_MS) / 6;
        return undefined;
      case 'changeRole':
        return this.server.setRole(member, step.selector < 4 ? 'viewer' : 'editor');
      default:
        this.serialNumber += 1;
        return replica.saveChanges(
          this.workload.buildEdit(step, replica, this.serialNumber, this.participants.indexOf(participant)),
        );
    }
  }

  private async resolveNotices(device: TestDevice) {
    const { replica } = device;
    await replica.reloadState();
    replica.notices.getValue().forEach(({ change }) => this.listedChangeIds.add(change.id));
    const [conflict] = device.listConflicts();
    await replica.retryRefusals(device.listRefusals());
    if (conflict && this.workload.restoresConflicts) await replica.restoreOverwritten(conflict);
  }

  private async assertConvergence() {
    const expectedTables = await Promise.all(TABLES.map((table) => this.listServerRecords(table)));
    const listTables = ({ records }: Replica) =>
      TABLES.map((table) => sortById(records.listRecords(table, SECTION_SCOPE)));
    for (const { device, secondTab } of this.participants) {
      await device.pullChanges();
      await secondTab.reloadState();
      const reopened = await device.openTab();
      for (const replica of [device.replica, secondTab, reopened]) {
        expect(replica.queue.getValue()).toEqual([]);
        expect(listTables(replica)).toEqual(expectedTables);
      }
      reopened.notices.getValue().forEach(({ change }) => this.listedChangeIds.add(change.id));
    }
    const [points, features] = expectedTables;
    const vertexIds = features.flatMap(({ vertex_ids }) => vertex_ids as string[]);
    expect(vertexIds.filter((vertexId) => !points.some(({ id }) => id === vertexId))).toEqual([]);
  }

  /** Replaying the applied changes in order of revision must give the server's records. */
  private async assertExactlyOnce() {
    const changesets = await this.server.listDocuments<{ results?: string }>(SECTION_SCOPE, 'changesets');
    // An uploaded part that no accepted save lists has no results.
    const results = changesets.flatMap((changeset): ChangeResult[] => JSON.parse(changeset.results ?? '[]'));
    const applied = results
      .filter((result) => result.status === 'applied')
      .sort((left, right) => left.revision - right.revision);
    const appliedIds = new Set(applied.map(({ change_id }) => change_id));
    expect(appliedIds.size, 'distinct applied changes').toBe(applied.length);
    expect(applied.map(({ revision }) => revision)).toEqual(applied.map((_, index) => index + 1));
    const lostChanges = [...this.savedChanges.values()].filter(
      ({ id }) => !appliedIds.has(id) && !this.listedChangeIds.has(id),
    );
    expect(lostChanges).toEqual([]);

    const history = applied.map(({ change_id }) => this.savedChanges.get(change_id)!);
    for (const table of TABLES) {
      const liveChanges = new Map<string, (typeof history)[number]>();
      for (const change of history.filter((candidate) => candidate.table === table)) {
        const owner = table === 'progress_cells' ? undefined : liveChanges.get(change.record_id)?.member;
        expect(change.member).toBe(owner ?? change.member);
        if (change.op === 'delete') liveChanges.delete(change.record_id);
        else liveChanges.set(change.record_id, change);
      }
      const records = await this.listServerRecords(table);
      expect(Object.fromEntries(records.map((record) => [record.id, pickFields(table, record)]))).toEqual(
        Object.fromEntries([...liveChanges].map(([id, { payload }]) => [id, payload])),
      );
    }
    return results;
  }

  private async listServerRecords(table: string) {
    return sortById(await this.server.listDocuments<SyncedRecord>(SECTION_SCOPE, table));
  }
}

/**
 * Runs `schedule` on three devices with two tabs each. Asserts that they converge, and that every saved change is
 * applied once or listed for its user. Resolves to the server's results.
 */
export function runSchedule(
  server: TestServer,
  schedule: Schedule,
  getTime: () => number = Date.now,
  workload = SMALL_EDITS,
) {
  return new Simulation(server, getTime, workload).runSchedule(schedule);
}
