import { z } from 'zod';
import { idSchema } from '@/types/primitives';

/** Named after the collection of the record that a file belongs to. */
const MEDIA_KINDS = ['photos', 'messages', 'splat_models', 'backgrounds'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

const SECTION_KINDS: readonly MediaKind[] = ['photos', 'splat_models'];

/** No id starts with an underscore, so it stands for the absent section of a site-level file. */
const NO_SECTION_SEGMENT = '_';

const mediaAddressSchema = z
  .object({
    orgId: idSchema,
    scope: z.object({ site_id: idSchema.nullable(), section_id: idSchema.nullable() }),
    kind: z.enum(MEDIA_KINDS),
    recordId: idSchema,
    uploaderId: idSchema,
    fileName: z.string().regex(/^[A-Za-z0-9][\w-]{0,63}\.[a-z0-9]{1,8}$/),
  })
  .refine(
    ({ scope, kind }) =>
      scope.site_id !== null && (scope.section_id !== null) === SECTION_KINDS.includes(kind),
    'scope is not at the level that kind requires',
  );

export type MediaAddress = z.infer<typeof mediaAddressSchema>;

/** Throws for an invalid id or file name, so a result is safe as an object key and as a relative file path. */
export function buildStoragePath(address: MediaAddress): string {
  const { orgId, scope, kind, recordId, uploaderId, fileName } = mediaAddressSchema.parse(address);
  const sectionSegment = scope.section_id ?? NO_SECTION_SEGMENT;
  return [orgId, scope.site_id, sectionSegment, kind, recordId, uploaderId, fileName].join('/');
}

/** Undefined for any text that `buildStoragePath` cannot return. */
export function parseStoragePath(path: string): MediaAddress | undefined {
  const [orgId, site_id, sectionSegment, kind, recordId, uploaderId, ...remainder] = path.split('/');
  const scope = { site_id, section_id: sectionSegment === NO_SECTION_SEGMENT ? null : sectionSegment };
  const fileName = remainder.join('/');
  return mediaAddressSchema.safeParse({ orgId, scope, kind, recordId, uploaderId, fileName }).data;
}

/** The prefix that the files of one record share. */
export function getDirectoryPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

const IMAGE_TYPES = new Map([
  ['jpg', 'image/jpeg'],
  ['png', 'image/png'],
  ['webp', 'image/webp'],
]);

function getFileExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1);
}

/** Never a type that a browser executes. */
export function getContentType(path: string): string {
  return IMAGE_TYPES.get(getFileExtension(path)) ?? 'application/octet-stream';
}

/** The prefix of every path in one section. */
export function getSectionPrefix(orgId: string, siteId: string, sectionId: string): string {
  return `${orgId}/${siteId}/${sectionId}/`;
}
