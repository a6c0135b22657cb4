import { randomUUID } from 'node:crypto';
import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getScopePath, getSiteScope } from '@/domain/records/scopes';
import type { ChangeResult, SentChange } from '@/types/sync';
import { firestore } from '../../dev/backend/emulatorFirestore';
import { seedOrganization } from '../../dev/backend/seedOrganization';
import { seedRecords } from '../../dev/backend/seedRecords';
import { buildPointInsert } from '../support/buildPointInsert';
import { type AccessFixture, type Actor, createAccessFixture, SECTION_SCOPE } from './support/accessFixture';
import {
  buildChangeset,
  buildMessage,
  buildReadMark,
  getRulesClient,
  isAllowed,
} from './support/rulesClient';

const SITE_SCOPE = getSiteScope(SECTION_SCOPE.site_id);
const WRITABLE_COLLECTIONS = {
  changesets: { scope: SECTION_SCOPE, buildDocument: buildChangeset },
  messages: { scope: SITE_SCOPE, buildDocument: buildMessage },
  read_marks: { scope: SITE_SCOPE, buildDocument: buildReadMark },
};

let fixture: AccessFixture;
beforeAll(async () => {
  fixture = await createAccessFixture();
});
afterAll(() => fixture.close());

function getReference(actor: Actor, path: string) {
  return doc(getRulesClient(fixture.getMemberId(actor)), path);
}

function writeDocument(
  actor: Actor,
  name: keyof typeof WRITABLE_COLLECTIONS,
  overrides: object,
  id: string = randomUUID(),
) {
  const { scope, buildDocument } = WRITABLE_COLLECTIONS[name];
  const document = buildDocument({
    ...scope,
    id,
    org_id: fixture.orgId,
    memberId: fixture.getMemberId(actor),
  });
  return setDoc(getReference(actor, `${getScopePath(fixture.orgId, scope)}/${name}/${id}`), {
    ...document,
    ...overrides,
  });
}

it.each([
  ['changesets', 'owner_id', 'colleague'],
  ['changesets', 'org_id', 'other-org'],
  ['changesets', 'site_id', 'other-site'],
  ['changesets', 'section_id', 'other-section'],
  ['changesets', 'received_at', new Date('2100-01-01')],
  ['changesets', 'results', '[]'],
  ['changesets', 'tables', ['processes']],
  ['changesets', 'payload', '杭'.repeat(150_001)],
  ['messages', 'author_id', 'colleague'],
  ['messages', 'site_id', 'other-site'],
  ['messages', 'created_at', new Date(0)],
  ['messages', 'body', 'a'.repeat(4_001)],
  ['messages', 'mention_ids', Array(51).fill('colleague')],
  ['messages', 'is_admin', true],
  ['read_marks', 'member_id', 'colleague'],
  ['read_marks', 'last_read_at', new Date('2100-01-01')],
  ['read_marks', 'role', 'manager'],
] as const)('denies an editor’s write to %s with an invalid %s', async (name, field, value) => {
  const createId = () => (name === 'read_marks' ? fixture.getMemberId('editor') : randomUUID());
  expect(await isAllowed(writeDocument('editor', name, {}, createId()))).toBe(true);
  expect(await isAllowed(writeDocument('editor', name, { [field]: value }, createId()))).toBe(false);
});

it.each(['viewer', 'editor', 'manager', 'admin'] as const)(
  'denies %s a write to their own role, is_admin or plan',
  async (actor) => {
    const memberId = fixture.getMemberId(actor);
    const orgPath = `orgs/${fixture.orgId}`;
    const writes = [
      [`member_roles/${memberId}`, { is_admin: true }],
      [`member_roles/${memberId}`, { sites: { site: { sections: { section: 'manager' } } } }],
      [`${orgPath}/members/${memberId}`, { is_admin: true }],
      [`${orgPath}/sites/site/section_access/section_${memberId}`, { member_id: memberId, role: 'manager' }],
      [`${orgPath}/sites/deleted-site`, { deleted_at: null }],
      [orgPath, { plan: 'unlimited' }],
    ] as const;
    for (const [path, fields] of writes) {
      expect(await isAllowed(setDoc(getReference(actor, path), fields, { merge: true })), path).toBe(false);
    }
  },
);

it('denies another organization whose site and section have the same ids', async () => {
  const id = `${fixture.orgId}-duplicate`;
  await seedOrganization({
    id,
    name: 'Other Office',
    members: [{ id, display_name: 'Admin', email: `${id}@example.com`, is_admin: true }],
    sites: [{ id: 'site', name: 'Site', plane_zone: 9, sections: [{ id: 'section', name: 'A', roles: {} }] }],
  });
  const readPoint = (orgId: string) =>
    getDoc(doc(getRulesClient(id), getScopePath(orgId, SECTION_SCOPE), 'points/K1'));
  expect(await isAllowed(readPoint(id))).toBe(true);
  expect(await isAllowed(readPoint(fixture.orgId))).toBe(false);
});

it('denies a collection group query', async () => {
  const points = collectionGroup(getRulesClient(fixture.getMemberId('viewer')), 'points');
  expect(await isAllowed(getDocs(query(points, where('org_id', '==', fixture.orgId))))).toBe(false);
});

it('applies a changed role to the next request', async () => {
  const member_id = fixture.getMemberId('unassigned');
  const section = getReference('unassigned', getScopePath(fixture.orgId, SECTION_SCOPE));
  for (const [role, canRead, canWrite] of [
    ['editor', true, true],
    ['viewer', true, false],
    [null, false, false],
  ] as const) {
    await fixture.runCommand({
      type: 'set_role',
      site_id: 'site',
      section_ids: ['section'],
      member_id,
      role,
    });
    expect(await isAllowed(getDoc(section))).toBe(canRead);
    expect(await isAllowed(writeDocument('unassigned', 'changesets', {}))).toBe(canWrite);
  }
});

describe('a changeset that the rules accept', () => {
  const { fields } = buildPointInsert('K1', SECTION_SCOPE);
  const getRecordPath = (path: string) => `${getScopePath(fixture.orgId, SECTION_SCOPE)}/${path}`;
  const readRecord = async (path: string) => (await firestore.doc(getRecordPath(path)).get()).data();

  async function submitChange(actor: Actor, overrides: Partial<SentChange>): Promise<ChangeResult> {
    const id = randomUUID();
    const change = {
      id,
      save_id: id,
      table: 'points',
      op: 'insert',
      payload: { ...fields, x: 999 },
      base_revision: 0,
      created_at: 0,
      coordinate_system: { zone: 9, frame: 'jgd' },
      ...overrides,
    };
    await writeDocument(actor, 'changesets', { tables: ['points'], payload: JSON.stringify([change]) }, id);
    return JSON.parse(
      await fixture.callAs(actor, 'reprocessChangeset', { ...SECTION_SCOPE, changeset_id: id }),
    )[0];
  }

  it.each(['editor', 'manager', 'admin'] as const)(
    'does not let %s change a colleague’s record',
    async (actor) => {
      const record_id = randomUUID();
      const owner_id = fixture.getMemberId('owner');
      await seedRecords(fixture.orgId, owner_id, [buildPointInsert(record_id, SECTION_SCOPE)]);
      const path = `points/${record_id}`;
      const storedPoint = await readRecord(path);
      const target = { record_id, base_revision: storedPoint!.revision };

      expect(await isAllowed(updateDoc(getReference(actor, getRecordPath(path)), { x: 999 }))).toBe(false);
      for (const op of ['insert', 'update', 'delete'] as const) {
        expect(await submitChange(actor, { ...target, op })).toMatchObject({
          status: 'refused',
          reason: { code: 'sync:notOwner' },
        });
      }
      expect(await readRecord(path)).toEqual(storedPoint);

      await submitChange('owner', { ...target, op: 'update' });
      expect(await readRecord(path)).toMatchObject({ x: 999, owner_id });
    },
  );

  it('cannot set owner_id through the payload', async () => {
    await submitChange('editor', {
      record_id: 'K2',
      payload: { ...fields, owner_id: fixture.getMemberId('owner') },
    });
    expect(await readRecord('points/K2')).toMatchObject({ owner_id: fixture.getMemberId('editor') });
  });

  it('cannot add a process for an editor by omitting it from `tables`', async () => {
    const result = await submitChange('editor', {
      table: 'processes',
      record_id: 'P1',
      payload: { name: 'Survey', order: 0 },
    });
    expect(result).toMatchObject({ status: 'refused', reason: { code: 'sync:managerRequired' } });
    expect(await readRecord('processes/P1')).toBeUndefined();
  });
});

it.each(['read_marks', 'badges'])('a member of the site can query only their own %s', async (name) => {
  function canQuery(actor: Actor, subject: Actor) {
    const client = getRulesClient(fixture.getMemberId(actor));
    const source = collection(client, getScopePath(fixture.orgId, SITE_SCOPE), name);
    return isAllowed(getDocs(query(source, where('member_id', '==', fixture.getMemberId(subject)))));
  }
  expect(await canQuery('viewer', 'viewer')).toBe(true);
  expect(await canQuery('admin', 'viewer')).toBe(false);
  expect(await canQuery('removed', 'removed')).toBe(false);
});
