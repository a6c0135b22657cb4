import { randomUUID } from 'node:crypto';
import { seedOrganization } from '../../../dev/backend/seedOrganization';
import { seedRecords } from '../../../dev/backend/seedRecords';

export const MEMBER_NAMES = {
  admin: 'Aoki',
  manager: 'Mori',
  editor: 'Endo',
  colleague: 'Chiba',
  viewer: 'Ueda',
};
export type MemberKey = keyof typeof MEMBER_NAMES;

/** One site in zone 9 with two sections. `colleague` is a second editor. */
export async function createTestOrganization() {
  const id = `org-${randomUUID().slice(0, 8)}`;
  const getMemberId = (key: MemberKey) => `${id}-${key}`;
  const siteId = `${id}-site`;
  const roles = {
    [getMemberId('manager')]: 'manager',
    [getMemberId('editor')]: 'editor',
    [getMemberId('colleague')]: 'editor',
    [getMemberId('viewer')]: 'viewer',
  } as const;
  const sections = ['A', 'B'].map((letter) => ({ id: `${id}-${letter}`, name: `Section ${letter}`, roles }));
  await seedOrganization({
    id,
    name: 'Test Survey Office',
    members: (Object.keys(MEMBER_NAMES) as MemberKey[]).map((key) => ({
      id: getMemberId(key),
      display_name: MEMBER_NAMES[key],
      email: `${getMemberId(key)}@example.com`,
      is_admin: key === 'admin',
    })),
    sites: [{ id: siteId, name: 'Test Site', plane_zone: 9, sections }],
  });
  return {
    id,
    siteId,
    getMemberId,
    siteScope: { site_id: siteId, section_id: null },
    sectionScope: { site_id: siteId, section_id: sections[0].id },
    secondSectionScope: { site_id: siteId, section_id: sections[1].id },
    seedRecords: (key: MemberKey, changes: Parameters<typeof seedRecords>[2]) =>
      seedRecords(id, getMemberId(key), changes),
  };
}

export type TestOrganization = Awaited<ReturnType<typeof createTestOrganization>>;
