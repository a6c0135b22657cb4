import { expect } from 'vitest';
import { memberSchema } from '@/types/directory';
import { readMail } from '../support/readMail';
import { runProvisioning } from '../support/runProvisioning';
import { test } from './support/accessFixture';
import { readCollection, readDocument } from './support/readDocuments';

const NEW_MEMBER = { type: 'create_member', display_name: '山田 <b>太郎</b>', is_admin: false } as const;

async function readSiteRoles(memberId: string) {
  return (await readDocument(`member_roles/${memberId}`))?.sites;
}

test('provisions an organization with one admin and no sites', async ({ fixture }) => {
  const email = `${fixture.orgId}-founder@example.com`;
  const { org_id, member_id } = await runProvisioning(email.toUpperCase());
  expect(await readDocument(`orgs/${org_id}`)).toMatchObject({ name: 'Aoki Survey Office' });
  expect(await readCollection(`orgs/${org_id}/members`)).toMatchObject([
    { id: member_id, email, is_admin: true },
  ]);
  expect(await readDocument(`member_roles/${member_id}`)).toMatchObject({ org_id, is_admin: true });

  await expect(runProvisioning(email)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('is already a member'),
  });
  await expect(runProvisioning('founder')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Invalid email'),
  });
});

test('creates a member and mails the invitation', async ({ fixture }) => {
  const { orgId, runCommand, callAs } = fixture;
  const email = `${orgId}-yamada@example.com`;
  const member_id = (await runCommand({ ...NEW_MEMBER, email: ` ${orgId}-Ｙamada＠example.com ` }))
    .created_id!;
  expect(memberSchema.parse(await readDocument(`orgs/${orgId}/members/${member_id}`))).toMatchObject({
    email,
    is_admin: false,
  });
  expect(await readSiteRoles(member_id)).toEqual({});

  await callAs('admin', 'sendInvitation', { member_id, language: 'ja' });
  const [mail] = await readMail(email);
  expect(mail.subject).toBe('【杭守】Test Survey Officeへの招待');
  expect(mail.text).toContain('山田 <b>太郎</b> 様');
  expect(mail.text).toContain('http://localhost:8081');
});

test('reports an undeliverable invitation, and limits repeats', async ({ fixture }) => {
  const { created_id } = await fixture.runCommand({
    ...NEW_MEMBER,
    email: `${fixture.orgId}@example.invalid`,
  });
  const errorCodes = [];
  for (let attempt = 0; attempt < 6; attempt++) {
    const invitation = fixture.callAs('admin', 'sendInvitation', { member_id: created_id, language: 'en' });
    errorCodes.push(await invitation.catch(({ code }) => code));
  }
  expect(errorCodes).toEqual([...Array(5).fill('admin:invitationFailed'), 'admin:tooManyInvitations']);
});

test('keeps an address unique across organizations until its member is removed', async ({ fixture }) => {
  const { runCommand, getEmail, getMemberId } = fixture;
  for (const actor of ['viewer', 'foreignAdmin'] as const) {
    await expect(runCommand({ ...NEW_MEMBER, email: getEmail(actor) })).rejects.toMatchObject({
      code: 'admin:duplicateEmail',
    });
  }
  const memberId = (await runCommand({ ...NEW_MEMBER, email: getEmail('removed') })).created_id!;
  expect(memberId).not.toBe(getMemberId('removed'));
  expect(await readSiteRoles(memberId)).toEqual({});
});

test('keeps only the name of a removed member', async ({ fixture }) => {
  const memberId = fixture.getMemberId('removed');
  expect(await readDocument(`orgs/${fixture.orgId}/members/${memberId}`)).toMatchObject({
    display_name: 'removed',
    email: null,
    is_admin: false,
    removed_at: expect.any(Number),
  });
  expect(await readSiteRoles(memberId)).toBeUndefined();
  const grants = await readCollection(`orgs/${fixture.orgId}/sites/site/section_access`);
  expect(grants.map(({ member_id }) => member_id)).not.toContain(memberId);
  await expect(
    fixture.runCommand({ type: 'set_admin', member_id: memberId, is_admin: true }),
  ).rejects.toMatchObject({ code: 'admin:memberNotFound' });
});

test('derives the site role from the highest section role', async ({ fixture }) => {
  const member_id = fixture.getMemberId('viewer');
  const command = { type: 'set_role', site_id: 'site', member_id } as const;
  await fixture.runCommand({ ...command, section_ids: ['other-section'], role: 'editor' });
  expect(await readSiteRoles(member_id)).toEqual({
    site: { role: 'editor', sections: { section: 'viewer', 'other-section': 'editor' } },
  });
  await fixture.runCommand({ ...command, section_ids: ['section', 'other-section'], role: null });
  expect(await readSiteRoles(member_id)).toEqual({});

  const foreignGrant = fixture.runCommand({
    ...command,
    member_id: fixture.getMemberId('foreignAdmin'),
    section_ids: ['section'],
    role: 'viewer',
  });
  await expect(foreignGrant).rejects.toMatchObject({ code: 'admin:memberNotFound' });
});

test('makes an admin a manager everywhere, and restores their grants afterwards', async ({ fixture }) => {
  const member_id = fixture.getMemberId('viewer');
  const adminRoles = {
    site: { role: 'manager', sections: { section: 'manager', 'other-section': 'manager' } },
  };
  await fixture.runCommand({ type: 'set_admin', member_id, is_admin: true });
  expect(await readSiteRoles(member_id)).toEqual(adminRoles);
  await fixture.runCommand({ type: 'set_admin', member_id, is_admin: false });
  expect(await readSiteRoles(member_id)).toEqual({
    site: { role: 'viewer', sections: { section: 'viewer' } },
  });

  const { created_id } = await fixture.runCommand({
    ...NEW_MEMBER,
    email: `${fixture.orgId}@example.com`,
    is_admin: true,
  });
  expect(await readSiteRoles(created_id!)).toEqual(adminRoles);
});

test('refuses to demote or remove the last admin', async ({ fixture }) => {
  const member_id = fixture.getMemberId('admin');
  const expectedError = { code: 'admin:lastAdmin' };
  await expect(fixture.runCommand({ type: 'set_admin', member_id, is_admin: false })).rejects.toMatchObject(
    expectedError,
  );
  await expect(fixture.runCommand({ type: 'remove_member', member_id })).rejects.toMatchObject(expectedError);
});

test('keeps one admin when two remove each other concurrently', async ({ fixture }) => {
  const { orgId, runCommand, getMemberId } = fixture;
  await runCommand({ type: 'set_admin', member_id: getMemberId('manager'), is_admin: true });
  await Promise.allSettled([
    runCommand({ type: 'remove_member', member_id: getMemberId('manager') }, 'admin'),
    runCommand({ type: 'remove_member', member_id: getMemberId('admin') }, 'manager'),
  ]);
  expect((await readCollection(`orgs/${orgId}/members`)).filter(({ is_admin }) => is_admin)).toHaveLength(1);
});
