import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  collection,
  deleteDoc,
  doc,
  FieldValue,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getScopePath, getSiteScope, isTableInScope, ORGANIZATION_SCOPE } from '@/domain/records/scopes';
import { FORMAT_VERSION } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import { TABLE_NAMES } from '@/types/records/tables';
import { firestore } from '../../dev/backend/emulatorFirestore';
import {
  type AccessFixture,
  type Actor,
  ACTORS,
  createAccessFixture,
  DELETED_SCOPE,
  MEMBERS,
  SECTION_READERS,
  SECTION_SCOPE,
  SECTION_WRITERS,
  SITE_READERS,
  SITE_WRITERS,
} from './support/accessFixture';
import {
  buildChangeset,
  buildMessage,
  buildReadMark,
  type DocumentAddress,
  getRulesClient,
  isAllowed,
} from './support/rulesClient';

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
type Operation = (typeof OPERATIONS)[number];

interface CollectionRow {
  name: string;
  /** The parent document; undefined for a root collection. */
  scope?: RecordScope;
  /** Every other actor is denied. */
  allowed: Partial<Record<Operation, Actor[]>>;
  /** Of the document that is read, updated and deleted. Default: the member id of `owner`. */
  getDocumentId?: (fixture: AccessFixture) => string;
  /** Each actor creates a document under their own member id, instead of a new id. */
  isKeyedByMember?: boolean;
  /** A valid document of that member. */
  buildDocument?: (address: DocumentAddress) => object;
}

function listRecordRows(scope: RecordScope, readers: Actor[], writers: Actor[]): CollectionRow[] {
  const names = [...TABLE_NAMES.filter((table) => isTableInScope(table, scope)), 'counters', 'tombstones'];
  return [
    ...names.map((name) => ({ name, scope, allowed: { get: readers, list: readers } })),
    {
      name: 'changesets',
      scope,
      allowed: { get: ['owner'], create: writers },
      buildDocument: buildChangeset,
    },
    { name: 'unknown', scope, allowed: {} },
  ];
}

const ORGANIZATION_ROWS: CollectionRow[] = [
  { name: 'member_roles', allowed: { get: ['owner'] }, isKeyedByMember: true },
  { name: 'member_emails', allowed: {} },
  { name: 'sign_in_requests', allowed: {} },
  { name: 'mail_limits', allowed: {} },
  { name: 'changeset_cancellations', allowed: {}, isKeyedByMember: true },
  { name: 'orgs', allowed: { get: MEMBERS }, getDocumentId: ({ orgId }) => orgId },
  { name: 'members', scope: ORGANIZATION_SCOPE, allowed: { get: MEMBERS, list: MEMBERS } },
  ...listRecordRows(ORGANIZATION_SCOPE, MEMBERS, SITE_WRITERS),
];

function listSiteRows(sectionScope: typeof SECTION_SCOPE): CollectionRow[] {
  const { site_id, section_id } = sectionScope;
  const scope = getSiteScope(site_id);
  return [
    {
      name: 'sites',
      scope: ORGANIZATION_SCOPE,
      allowed: { get: SITE_READERS },
      getDocumentId: () => site_id,
    },
    { name: 'sections', scope, allowed: { get: SECTION_READERS }, getDocumentId: () => section_id },
    {
      name: 'section_access',
      scope,
      allowed: { get: SITE_READERS, list: SITE_READERS },
      getDocumentId: ({ getMemberId }) => `${section_id}_${getMemberId('owner')}`,
    },
    {
      name: 'messages',
      scope,
      allowed: { get: SITE_READERS, list: SITE_READERS, create: SITE_WRITERS },
      buildDocument: buildMessage,
    },
    {
      name: 'read_marks',
      scope,
      allowed: { get: ['owner'], create: SITE_READERS, update: ['owner'] },
      isKeyedByMember: true,
      buildDocument: buildReadMark,
    },
    { name: 'badges', scope, allowed: { get: ['owner'] }, isKeyedByMember: true },
    ...listRecordRows(scope, SITE_READERS, SITE_WRITERS),
    ...listRecordRows(sectionScope, SECTION_READERS, SECTION_WRITERS),
  ];
}

let fixture: AccessFixture;
beforeAll(async () => {
  fixture = await createAccessFixture();
});
afterAll(() => fixture.close());

function getCollectionPath({ name, scope }: CollectionRow, orgId: string) {
  return scope ? `${getScopePath(orgId, scope)}/${name}` : name;
}

function buildRowDocument(row: CollectionRow, id: string, memberId: string) {
  const location = { id, org_id: fixture.orgId, ...(row.scope ?? ORGANIZATION_SCOPE) };
  return (
    row.buildDocument?.({ ...location, memberId }) ?? {
      ...location,
      owner_id: memberId,
      format_version: FORMAT_VERSION,
    }
  );
}

/** Keeps a document that the fixture has already written. */
async function seedDocument(row: CollectionRow, id: string) {
  const reference = firestore.collection(getCollectionPath(row, fixture.orgId)).doc(id);
  if ((await reference.get()).exists) return;
  const entries = Object.entries(buildRowDocument(row, id, fixture.getMemberId('owner')));
  await reference.set(
    Object.fromEntries(
      entries.map(([key, value]) => [key, value instanceof FieldValue ? new Date() : value]),
    ),
  );
}

function sendRequest(row: CollectionRow, documentId: string, operation: Operation, actor: Actor) {
  const memberId = fixture.getMemberId(actor);
  const target = collection(
    getRulesClient(actor === 'signedOut' ? undefined : memberId),
    getCollectionPath(row, fixture.orgId),
  );
  const createdId = row.isKeyedByMember ? memberId : randomUUID();
  const requests = {
    get: () => getDoc(doc(target, documentId)),
    list: () => getDocs(target),
    create: () => setDoc(doc(target, createdId), buildRowDocument(row, createdId, memberId)),
    update: () => updateDoc(doc(target, documentId), { format_version: FORMAT_VERSION }),
    delete: () => deleteDoc(doc(target, documentId)),
  };
  return requests[operation]();
}

/** Omits an operation that is denied to everyone. */
async function listAllowedActors(row: CollectionRow) {
  const documentId = row.getDocumentId?.(fixture) ?? fixture.getMemberId('owner');
  await seedDocument(row, documentId);
  const allowed: CollectionRow['allowed'] = {};
  for (const operation of OPERATIONS) {
    const decisions = await Promise.all(
      ACTORS.map((actor) => isAllowed(sendRequest(row, documentId, operation, actor))),
    );
    if (decisions.includes(true)) allowed[operation] = ACTORS.filter((_, index) => decisions[index]);
  }
  return allowed;
}

function labelRows(rows: CollectionRow[]) {
  return rows.map((row) => [getCollectionPath(row, '{org}'), row] as const);
}

const ROWS = [...ORGANIZATION_ROWS, ...listSiteRows(SECTION_SCOPE)];

it('has a row for every collection that the rules name', () => {
  const rules = readFileSync('firestore.rules', 'utf8');
  const matchedNames = rules.match(/(?<=match \/)\w+(?=\/\{\w+Id\})/g)!;
  const syncedNames = /collectionName in \[([^\]]+)\]/.exec(rules)![1].match(/\w+/g)!;
  expect(ROWS.map(({ name }) => name)).toEqual(expect.arrayContaining([...matchedNames, ...syncedNames]));
});

it.each(labelRows(ROWS))('%s', async (_, row) => {
  expect(await listAllowedActors(row)).toEqual(row.allowed);
});

describe('a soft-deleted site denies every request', () => {
  it.each(labelRows(listSiteRows(DELETED_SCOPE)))('%s', async (_, row) => {
    expect(await listAllowedActors(row)).toEqual({});
  });
});
