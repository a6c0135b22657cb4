import { z } from 'zod';
import { idSchema, nameSchema, planeZoneSchema, timestampSchema } from './primitives';

/** Version of every stored document and local value. */
export const FORMAT_VERSION = 1;

const documentSchema = z.object({ id: idSchema, format_version: z.int() });

/** In ascending order of rights. */
export const ROLES = ['viewer', 'editor', 'manager'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

/** Normalized, so that full-width or upper-case input names the same member. */
export const emailSchema = z.string().normalize('NFKC').trim().toLowerCase().pipe(z.email().max(254));

/** `orgs/{org}` */
export const organizationSchema = documentSchema.extend({ name: nameSchema, created_at: timestampSchema });
export type Organization = z.infer<typeof organizationSchema>;

/** `orgs/{org}/members/{member}`. A removed member keeps a name, so that their records stay attributed. */
export const memberSchema = documentSchema.extend({
  org_id: idSchema,
  auth_subject: z.string(),
  display_name: nameSchema,
  email: z.email().nullable(),
  is_admin: z.boolean(),
  removed_at: timestampSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

/** `orgs/{org}/sites/{site}` */
export const siteSchema = documentSchema.extend({
  org_id: idSchema,
  name: nameSchema,
  plane_zone: planeZoneSchema,
  geoid_model: z.literal('JPGEO2024'),
  created_at: timestampSchema,
  deleted_at: timestampSchema.nullable(),
});
export type Site = z.infer<typeof siteSchema>;

/** `orgs/{org}/sites/{site}/sections/{section}` */
export const workSectionSchema = documentSchema.extend({
  org_id: idSchema,
  site_id: idSchema,
  name: nameSchema,
  order: z.int(),
});
export type WorkSection = z.infer<typeof workSectionSchema>;

/** `orgs/{org}/sites/{site}/section_access/{section}_{member}` */
export const sectionAccessSchema = documentSchema.extend({
  org_id: idSchema,
  site_id: idSchema,
  section_id: idSchema,
  member_id: idSchema,
  role: roleSchema,
});
export type SectionAccess = z.infer<typeof sectionAccessSchema>;

/**
 * `member_roles/{uid}`, derived by the server; the uid is the member id. It lists live sites only, and lists
 * an admin as manager of every one of them and of every section.
 */
export const memberRolesSchema = documentSchema.extend({
  org_id: idSchema,
  is_admin: z.boolean(),
  sites: z.record(idSchema, z.object({ role: roleSchema, sections: z.record(idSchema, roleSchema) })),
});
export type MemberRoles = z.infer<typeof memberRolesSchema>;

/** The server-written documents that one member may read. */
export interface Directory {
  organization: Organization;
  roles: MemberRoles;
  members: Member[];
  sites: Site[];
  sections: WorkSection[];
  sectionAccess: SectionAccess[];
}
