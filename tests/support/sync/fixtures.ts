import { buildInsert } from '@/domain/records/recordChanges';
import { type Directory, FORMAT_VERSION, type Role } from '@/types/directory';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import type { RecordScope } from '@/types/records/table';

export const SITE_SCOPE = { site_id: 'site', section_id: null };
export const SECTION_SCOPE = { site_id: 'site', section_id: 'section' };

export const MEMBER_ROLES = {
  editor: 'editor',
  colleague: 'editor',
  manager: 'manager',
  viewer: 'viewer',
} as const;
export type MemberKey = keyof typeof MEMBER_ROLES;
export const MEMBER_KEYS = Object.keys(MEMBER_ROLES) as MemberKey[];

/** One site in zone 9 with one section. An undefined `role` gives no access. */
export function buildDirectory(orgId: string, member: MemberKey, role: Role | undefined): Directory {
  const document = { format_version: FORMAT_VERSION, org_id: orgId };
  const sites: Directory['roles']['sites'] = role ? { site: { role, sections: { section: role } } } : {};
  return {
    organization: { ...document, id: orgId, name: 'Office', created_at: 0 },
    roles: { ...document, id: `${orgId}-${member}`, is_admin: false, sites },
    sites: [
      {
        ...document,
        id: 'site',
        name: 'Site',
        plane_zone: 9,
        geoid_model: 'JPGEO2024',
        created_at: 0,
        deleted_at: null,
      },
    ],
    sections: [],
    members: [],
    sectionAccess: [],
  };
}

export function buildPointFields(name: string, patch: Partial<SurveyPointFields> = {}): SurveyPointFields {
  return { name, x: 100, y: 200, kind: 'boundary', fix: 'manual', epochs: 0, measured_at: 0, ...patch };
}

/** The id is the name. */
export function buildPointInsert(
  name: string,
  patch?: Partial<SurveyPointFields>,
  scope: RecordScope = SECTION_SCOPE,
) {
  return buildInsert('points', scope, buildPointFields(name, patch), name);
}

export function buildLineInsert(name: string, vertexIds: string[], scope: RecordScope = SECTION_SCOPE) {
  return buildInsert('features', scope, { name, type: 'line', vertex_ids: vertexIds, layer: '' }, name);
}
