import type { z } from 'zod';
import type { Role } from '../directory';

export type ScopeLevel = 'organization' | 'site' | 'section';

/** Where a record is stored: both ids for a section, `site_id` alone for a site, neither for the organization. */
export interface RecordScope {
  site_id: string | null;
  section_id: string | null;
}

/** Fields that the write path sets on every record. */
export interface RecordEnvelope extends RecordScope {
  id: string;
  org_id: string;
  owner_id: string;
  updated_by: string;
  updated_at: number;
  /** The scope's `sequence_number` at the record's last write; 0 until the server has stored the record. */
  revision: number;
}

export interface TableDefinition {
  /** The fields that a client supplies. Firestore cannot store an array directly inside an array. */
  fields: z.ZodObject;
  scopeLevels: readonly ScopeLevel[];
  /** Default: editor. */
  minimumRole?: Role;
  /** The server owns the record and sets it from the latest entry of any member with `minimumRole`. */
  isServerOwned?: boolean;
  /** The record can be inserted and deleted, never updated. */
  isImmutable?: boolean;
}
