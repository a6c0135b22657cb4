import {
  FORMAT_VERSION,
  type Member,
  type Organization,
  type SectionAccess,
  type Site,
  type WorkSection,
} from '@/types/directory';

export function buildOrganization(fields: Pick<Organization, 'id' | 'name'>): Organization {
  return { ...fields, format_version: FORMAT_VERSION, created_at: Date.now() };
}

export function buildMember(
  fields: Pick<Member, 'id' | 'org_id' | 'display_name' | 'email' | 'is_admin'>,
): Member {
  return { ...fields, format_version: FORMAT_VERSION, auth_subject: fields.id, removed_at: null };
}

export function buildSite(fields: Pick<Site, 'id' | 'org_id' | 'name' | 'plane_zone'>): Site {
  return {
    ...fields,
    format_version: FORMAT_VERSION,
    geoid_model: 'JPGEO2024',
    created_at: Date.now(),
    deleted_at: null,
  };
}

export function buildSection(site: Site, fields: Pick<WorkSection, 'id' | 'name' | 'order'>): WorkSection {
  return { ...fields, format_version: FORMAT_VERSION, org_id: site.org_id, site_id: site.id };
}

export function buildSectionAccess(
  section: WorkSection,
  fields: Pick<SectionAccess, 'member_id' | 'role'>,
): SectionAccess {
  return {
    ...fields,
    id: `${section.id}_${fields.member_id}`,
    format_version: FORMAT_VERSION,
    org_id: section.org_id,
    site_id: section.site_id,
    section_id: section.id,
  };
}
