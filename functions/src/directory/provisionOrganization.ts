import { randomUUID } from 'node:crypto';
import { firestore } from '../shared/firestore';
import { buildMember, buildOrganization } from './documentBuilders';
import { getMemberEmailReference } from './memberEmails';
import { writeNewOrganization } from './writeDirectory';

interface ProvisioningRequest {
  organizationName: string;
  adminName: string;
  adminEmail: string;
}

/** Creates an organization with no sites and one admin. */
export async function provisionOrganization({
  organizationName,
  adminName,
  adminEmail,
}: ProvisioningRequest): Promise<{ org_id: string; member_id: string }> {
  const organization = buildOrganization({ id: randomUUID(), name: organizationName });
  const admin = buildMember({
    id: randomUUID(),
    org_id: organization.id,
    display_name: adminName,
    email: adminEmail,
    is_admin: true,
  });
  await firestore.runTransaction(async (transaction) => {
    const memberEmail = (await transaction.get(getMemberEmailReference(adminEmail))).data();
    if (memberEmail)
      throw new Error(`${adminEmail} is already a member of organization ${memberEmail.org_id}`);
    const state = { members: [admin], sites: [], sections: [], sectionAccess: [] };
    writeNewOrganization(transaction, organization, state);
  });
  return { org_id: organization.id, member_id: admin.id };
}
