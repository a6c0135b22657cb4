import './emulatorEnvironment';
import type { Role } from '@/types/directory';
import type { DirectoryState } from '../../functions/src/directory/directoryState';
import {
  buildMember,
  buildOrganization,
  buildSection,
  buildSectionAccess,
  buildSite,
} from '../../functions/src/directory/documentBuilders';
import { writeNewOrganization } from '../../functions/src/directory/writeDirectory';
import { firestore } from './emulatorFirestore';

export interface OrganizationSeed {
  id: string;
  name: string;
  /** A member id is a Firebase uid, so it must be unique across organizations. */
  members: readonly { id: string; display_name: string; email: string; is_admin?: boolean }[];
  sites: readonly {
    id: string;
    name: string;
    plane_zone: number;
    sections: readonly { id: string; name: string; roles: Readonly<Record<string, Role>> }[];
  }[];
}

function buildDirectoryState(seed: OrganizationSeed): DirectoryState {
  const members = seed.members.map(({ id, display_name, email, is_admin = false }) =>
    buildMember({ id, org_id: seed.id, display_name, email: email.toLowerCase(), is_admin }),
  );
  const state: DirectoryState = { members, sites: [], sections: [], sectionAccess: [] };
  for (const { id, name, plane_zone, sections } of seed.sites) {
    const site = buildSite({ id, org_id: seed.id, name, plane_zone });
    state.sites.push(site);
    for (const [order, sectionSeed] of sections.entries()) {
      const section = buildSection(site, { id: sectionSeed.id, name: sectionSeed.name, order });
      state.sections.push(section);
      for (const [member_id, role] of Object.entries(sectionSeed.roles)) {
        state.sectionAccess.push(buildSectionAccess(section, { member_id, role }));
      }
    }
  }
  return state;
}

/** Writes an organization to the Firestore emulator with the code that the functions use. */
export async function seedOrganization(seed: OrganizationSeed): Promise<void> {
  const organization = buildOrganization({ id: seed.id, name: seed.name });
  await firestore.runTransaction(async (transaction) =>
    writeNewOrganization(transaction, organization, buildDirectoryState(seed)),
  );
}
