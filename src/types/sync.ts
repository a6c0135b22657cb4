import { z } from 'zod';
import { idSchema, planeZoneSchema, timestampSchema } from './primitives';
import { coordinateFrameSchema } from './records/coordinateSettings';
import type { RecordEnvelope, RecordScope } from './records/table';
import { TABLE_NAMES, type TableName } from './records/tables';

/** The `owner_id` of a record whose table is `isServerOwned`. */
export const SERVER_OWNER_ID = 'server';

export type Fields = Record<string, unknown>;

/** A record of any table. `change_id` and `queue_id` are those of the change that wrote it. */
export type SyncedRecord = RecordEnvelope & {
  change_id: string;
  queue_id?: string;
  format_version: number;
} & Fields;

const coordinateSystemSchema = z.object({ zone: planeZoneSchema, frame: coordinateFrameSchema });
export type CoordinateSystem = z.infer<typeof coordinateSystemSchema>;

/** Limits of a large save, which the server validates in one transaction. The undo of the largest import fits. */
export const MAX_LARGE_SAVE_PART_COUNT = 250;
export const MAX_LARGE_SAVE_CHANGE_COUNT = 25_000;

const sentChangeSchema = z.object({
  id: idSchema,
  /** Consecutive changes with one `save_id` are applied or refused together. */
  save_id: idSchema,
  /** Identifies one member's queue on one device. Absent in data of release 1.0.0. */
  queue_id: idSchema.optional(),
  table: z.enum(TABLE_NAMES),
  op: z.enum(['insert', 'update', 'delete']),
  record_id: idSchema,
  /** All fields of the record; absent for a delete. */
  payload: z.record(z.string(), z.unknown()).optional(),
  base_revision: z.int().nonnegative(),
  /** The change that this one was made on top of, which may not have had a revision yet. */
  base_change_id: idSchema.optional(),
  /** The table's cursor at the edit, if the change takes its base from an unsent or refused one. */
  pulled_revision: z.int().optional(),
  coordinate_system: coordinateSystemSchema.optional(),
  /** Of a change of frame: the points that the rest of its save brings into the new frame. */
  recomputed_point_ids: z.array(idSchema).optional(),
  /** Of the first change of a large save: the changesets that hold the rest of it, in order. */
  part_ids: z.array(idSchema).max(MAX_LARGE_SAVE_PART_COUNT).optional(),
  /** Edit time on the device's clock. */
  created_at: timestampSchema,
});
export type SentChange = z.infer<typeof sentChangeSchema>;

export const MAX_CHANGESET_CHANGE_COUNT = 1_000;
/** A trigger's event is limited to 512 KB. */
export const MAX_CHANGESET_BYTES = 400 * 1024;
export const changesetPayloadSchema = z.array(sentChangeSchema).min(1).max(MAX_CHANGESET_CHANGE_COUNT);

/** `elapsed_ms` values are comparable only within one `clock_id`, which lasts for one run of the app. */
export interface MonotonicTime {
  clock_id: string;
  elapsed_ms: number;
}

export interface ClockReading {
  timestamp: number;
  monotonic: MonotonicTime;
}

/** Device only. */
export interface PendingChange extends SentChange {
  /** Position in the member's queue on this device; never reused. */
  queue_index: number;
  scope: RecordScope;
  monotonic_time: MonotonicTime;
  /** For the sync status screen, which can outlive the record. Empty when the record has no name. */
  record_name: string;
}

/** `{scope}/changesets/{id}`, without `received_at`. Its id is the id of its first change. */
export interface Changeset extends RecordScope {
  owner_id: string;
  org_id: string;
  format_version: number;
  tables: TableName[];
  /** JSON of SentChange[]. The server replaces it with `results`, the JSON of ChangeResult[]. */
  payload: string;
  sent_at: number;
}

/** The concurrent version that the server held when a change arrived. */
export interface RemoteVersion {
  fields: Fields;
  /** Fields were left out to keep the results within one document. */
  is_truncated?: boolean;
  revision: number;
  updated_by: string;
  updated_at: number;
}

/** The code and parameters of an AppError. */
export interface RefusalReason {
  code: `${string}:${string}`;
  parameters: Record<string, string | number>;
}

export interface AppliedResult {
  status: 'applied';
  change_id: string;
  revision: number;
  updated_at: number;
  /** Present when the stored fields differ from the payload. */
  fields?: Fields;
  /** Present when the change overwrote a concurrent version. */
  remote?: RemoteVersion;
}

export type ChangeResult =
  | AppliedResult
  | { status: 'superseded'; change_id: string; remote: RemoteVersion }
  /** Stands for the whole save of that change. `save_id` is absent when the payload could not be read. */
  | { status: 'refused'; change_id: string; save_id?: string; reason: RefusalReason };

/** `{scope}/counters/sequence`, alone in its collection. Each write takes the next `sequence_number` as its `revision`. */
export interface SequenceCounter {
  format_version: number;
  sequence_number: number;
  /** The latest revision in each table, so that a device queries only the tables that changed. */
  table_revisions: Partial<Record<TableName, number>>;
  /** The time of the scope's first write. Revisions are comparable only between counters with one `created_at`. */
  created_at: number;
  updated_at: number;
  /** The first revision of the latest large save. */
  large_save_revision?: number;
  /** That save is being written. The other fields include none of it, and nothing else may write to the scope. */
  is_locked?: boolean;
}

/** One state of a record. Without `record` it is a tombstone. */
export interface RecordVersion {
  id: string;
  revision: number;
  record?: SyncedRecord;
}

export interface RefusalNotice {
  kind: 'refusal';
  change: PendingChange;
  reason: RefusalReason;
}

export interface ConflictNotice {
  kind: 'conflict';
  change: PendingChange;
  remote: RemoteVersion;
  winner: 'local' | 'remote';
}

/** Device only: a change that left the queue and needs its author's attention. */
export type SyncNotice = RefusalNotice | ConflictNotice;

export const transferOwnershipRequestSchema = z.object({
  site_id: idSchema.nullable(),
  section_id: idSchema.nullable(),
  from_member_id: idSchema,
  to_member_id: idSchema,
});
export type TransferOwnershipRequest = z.infer<typeof transferOwnershipRequestSchema>;

export interface TransferOwnershipResponse {
  record_count: number;
  /** One call transfers a limited number of records; the caller repeats it while this is true. */
  has_more: boolean;
}

export const changesetRequestSchema = z.object({
  site_id: idSchema.nullable(),
  section_id: idSchema.nullable(),
  changeset_id: idSchema,
});
export type ChangesetRequest = z.infer<typeof changesetRequestSchema>;
