import { randomUUID } from 'node:crypto';
import { test as baseTest } from 'vitest';
import { callFunction } from '@/services/firebase/callFunction';
import type { DirectoryCommand, DirectoryCommandResult } from '@/types/admin';
import { connectTestClient, type TestClient } from '../../../dev/backend/connectTestClient';
import { seedOrganization } from '../../../dev/backend/seedOrganization';

export const ACTORS = [
  'signedOut',
  /** The admin of another organization. */
  'foreignAdmin',
  /** A former admin and manager whose ID token is still valid. */
  'removed',
  /** A member with no role. */
  'unassigned',
  /** A manager of the site's other section only. */
  'otherSection',
  'viewer',
  /** An editor who owns no document. */
  'editor',
  /** The editor who owns the documents under test. */
  'owner',
  'manager',
  'admin',
] as const;
export type Actor = (typeof ACTORS)[number];

export const SECTION_MANAGERS: Actor[] = ['manager', 'admin'];
export const SECTION_WRITERS: Actor[] = ['editor', 'owner', ...SECTION_MANAGERS];
export const SECTION_READERS: Actor[] = ['viewer', ...SECTION_WRITERS];
export const SITE_WRITERS: Actor[] = ['otherSection', ...SECTION_WRITERS];
export const SITE_READERS: Actor[] = ['otherSection', ...SECTION_READERS];
export const MEMBERS: Actor[] = ['unassigned', ...SITE_READERS];

export const SECTION_SCOPE = { site_id: 'site', section_id: 'section' };
export const OTHER_SECTION_SCOPE = { site_id: 'site', section_id: 'other-section' };
/** Has the same roles as SECTION_SCOPE, in a soft-deleted site. */
export const DELETED_SCOPE = { site_id: 'deleted-site', section_id: 'section' };

export async function createAccessFixture() {
  const orgId = `org-${randomUUID().slice(0, 8)}`;
  const getMemberId = (actor: Actor) => `${orgId}-${actor}`;
  const getEmail = (actor: Actor) => `${getMemberId(actor)}@example.com`.toLowerCase();
  const buildMember = (actor: Actor) => ({
    id: getMemberId(actor),
    display_name: actor,
    email: getEmail(actor),
    is_admin: ['admin', 'foreignAdmin', 'removed'].includes(actor),
  });
  const roles = {
    [getMemberId('viewer')]: 'viewer',
    [getMemberId('editor')]: 'editor',
    [getMemberId('owner')]: 'editor',
    [getMemberId('manager')]: 'manager',
    [getMemberId('removed')]: 'manager',
  } as const;
  const sections = [
    { id: SECTION_SCOPE.section_id, name: 'Section A', roles },
    {
      id: OTHER_SECTION_SCOPE.section_id,
      name: 'Section B',
      roles: { [getMemberId('otherSection')]: 'manager' },
    },
  ] as const;
  await seedOrganization({
    id: orgId,
    name: 'Test Survey Office',
    members: [...MEMBERS, 'removed' as const].map(buildMember),
    sites: [SECTION_SCOPE, DELETED_SCOPE].map(({ site_id }) => ({
      id: site_id,
      name: site_id,
      plane_zone: 9,
      sections,
    })),
  });
  await seedOrganization({
    id: `${orgId}-foreign`,
    name: 'Other Office',
    members: [buildMember('foreignAdmin')],
    sites: [],
  });

  const clients = new Map<Actor, Promise<TestClient>>();
  function getClient(actor: Actor) {
    if (!clients.has(actor))
      clients.set(actor, connectTestClient(actor === 'signedOut' ? undefined : getMemberId(actor)));
    return clients.get(actor)!;
  }
  const callAs = async <Output>(actor: Actor, functionName: string, input: unknown) =>
    callFunction<Output>(await getClient(actor), functionName, input);
  const runCommand = (command: DirectoryCommand, actor: Actor = 'admin') =>
    callAs<DirectoryCommandResult>(actor, 'changeDirectory', command);

  await getClient('removed');
  await runCommand({ type: 'remove_member', member_id: getMemberId('removed') });
  await runCommand({ type: 'delete_site', site_id: DELETED_SCOPE.site_id });
  const close = () => Promise.all([...clients.values()].map(async (client) => (await client).close()));
  return { orgId, getMemberId, getEmail, callAs, runCommand, close };
}

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;

/** Gives each test its own organization. */
export const test = baseTest.extend<{ fixture: AccessFixture }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  fixture: async ({}, provide) => {
    const fixture = await createAccessFixture();
    await provide(fixture);
    await fixture.close();
  },
});
