import { z } from 'zod';
import { emailSchema, roleSchema } from './directory';
import { idSchema, nameSchema, planeZoneSchema } from './primitives';
import { serverLanguageSchema } from './signIn';

/** Per site. */
export const MAX_SECTION_COUNT = 50;

export const siteFieldsSchema = z.object({ name: nameSchema, plane_zone: planeZoneSchema });

export const memberFieldsSchema = z.object({
  display_name: nameSchema,
  email: emailSchema,
  is_admin: z.boolean(),
});

export const siteReferenceSchema = z.object({ site_id: idSchema });
const sectionReferenceSchema = siteReferenceSchema.extend({ section_id: idSchema });
const sectionListSchema = siteReferenceSchema.extend({
  section_ids: z.array(idSchema).min(1).max(MAX_SECTION_COUNT),
});

/** The input of `changeDirectory`. */
export const directoryCommandSchema = z.discriminatedUnion('type', [
  siteFieldsSchema.extend({
    type: z.literal('create_site'),
    /** One empty section, or a copy of another site's sections and processes. */
    sections: z.union([z.object({ section_name: nameSchema }), z.object({ source_site_id: idSchema })]),
  }),
  siteFieldsSchema.extend({ type: z.literal('update_site'), site_id: idSchema }),
  siteReferenceSchema.extend({ type: z.literal('delete_site') }),
  siteReferenceSchema.extend({ type: z.literal('create_section'), name: nameSchema }),
  sectionReferenceSchema.extend({ type: z.literal('rename_section'), name: nameSchema }),
  sectionListSchema.extend({ type: z.literal('order_sections') }),
  sectionReferenceSchema.extend({
    type: z.literal('delete_section'),
    /** The count that the admin saw. The command is refused if the section holds more records. */
    confirmed_record_count: z.int().nonnegative(),
  }),
  sectionListSchema.extend({ type: z.literal('set_role'), member_id: idSchema, role: roleSchema.nullable() }),
  memberFieldsSchema.extend({ type: z.literal('create_member') }),
  z.object({ type: z.literal('rename_member'), member_id: idSchema, display_name: nameSchema }),
  z.object({ type: z.literal('set_admin'), member_id: idSchema, is_admin: z.boolean() }),
  z.object({ type: z.literal('remove_member'), member_id: idSchema }),
]);

type AnyCommand = z.infer<typeof directoryCommandSchema>;
export type DirectoryCommandType = AnyCommand['type'];
export type DirectoryCommand<Type extends DirectoryCommandType = DirectoryCommandType> = Extract<
  AnyCommand,
  { type: Type }
>;

export interface DirectoryCommandResult {
  /** Of the site, section or member that the command created. */
  created_id: string | null;
}

export const invitationRequestSchema = z.object({ member_id: idSchema, language: serverLanguageSchema });
export type InvitationRequest = z.infer<typeof invitationRequestSchema>;

/** The output of `getSiteUsage`. */
export interface SiteUsage {
  /** The site holds records with plane coordinates. */
  is_zone_locked: boolean;
  /** By section id. */
  record_counts: Record<string, number>;
}
