import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { expect } from 'vitest';
import type { AppError } from '@/domain/AppError';
import { buildStoragePath } from '@/domain/media/storagePath';
import { getScopePath } from '@/domain/records/scopes';
import type { DirectoryCommand, DirectoryCommandType } from '@/types/admin';
import { firestore } from '../../dev/backend/emulatorFirestore';
import {
  type AccessFixture,
  type Actor,
  ACTORS,
  DELETED_SCOPE,
  SECTION_MANAGERS,
  SECTION_READERS,
  SECTION_SCOPE,
  SITE_READERS,
  test,
} from './support/accessFixture';

type InputBuilder<Input> = (scope: typeof SECTION_SCOPE, fixture: AccessFixture) => Input;

interface CallableRow {
  functionName: string;
  /** Distinguishes the rows of one function. */
  variant?: string;
  /** In the order of ACTORS. Every other actor is refused. */
  allowed: Actor[];
  /** Default: none. */
  allowedInDeletedSite?: Actor[];
  /** A valid input. A document that it refers to belongs to `owner`. */
  buildInput: InputBuilder<object | Promise<object>>;
}

/** They run before a session exists; see signIn.test.ts. */
const PUBLIC_FUNCTION_NAMES = ['startSignIn', 'exchangeAuthorizationCode'];

/** A function looks an id up in its caller's organization, so a foreign admin finds nothing. */
const REFUSAL_CODES = [
  'auth:signInRequired',
  'auth:permissionDenied',
  'admin:siteNotFound',
  'admin:memberNotFound',
];

const COMMAND_FIELDS: { [Type in DirectoryCommandType]: InputBuilder<Omit<DirectoryCommand<Type>, 'type'>> } =
  {
    create_site: ({ site_id }) => ({ name: 'Copy', plane_zone: 9, sections: { source_site_id: site_id } }),
    update_site: ({ site_id }) => ({ site_id, name: 'Renamed', plane_zone: 8 }),
    delete_site: ({ site_id }) => ({ site_id }),
    create_section: ({ site_id }) => ({ site_id, name: 'Section C' }),
    rename_section: (scope) => ({ ...scope, name: 'Renamed' }),
    order_sections: ({ site_id, section_id }) => ({ site_id, section_ids: [section_id] }),
    delete_section: (scope) => ({ ...scope, confirmed_record_count: 0 }),
    set_role: ({ site_id, section_id }, { getMemberId }) => ({
      site_id,
      section_ids: [section_id],
      member_id: getMemberId('viewer'),
      role: 'manager',
    }),
    create_member: () => ({ display_name: 'New', email: `${randomUUID()}@example.com`, is_admin: true }),
    rename_member: (_, { getMemberId }) => ({ member_id: getMemberId('owner'), display_name: 'Renamed' }),
    set_admin: (_, { getMemberId }) => ({ member_id: getMemberId('owner'), is_admin: true }),
    remove_member: (_, { getMemberId }) => ({ member_id: getMemberId('owner') }),
  };

function buildMediaRow(functionName: string, kind: 'photos' | 'messages', allowed: Actor[]): CallableRow {
  return {
    functionName,
    variant: kind,
    allowed,
    buildInput: (scope, { orgId, getMemberId }) => ({
      size_bytes: 1,
      path: buildStoragePath({
        orgId,
        scope: kind === 'photos' ? scope : { ...scope, section_id: null },
        kind,
        recordId: 'R1',
        uploaderId: getMemberId('owner'),
        fileName: 'image.jpg',
      }),
    }),
  };
}

async function createChangeset(scope: typeof SECTION_SCOPE, { orgId, getMemberId }: AccessFixture) {
  await firestore
    .doc(`${getScopePath(orgId, scope)}/changesets/C1`)
    .set({ owner_id: getMemberId('owner'), results: '[]' });
  return { ...scope, changeset_id: 'C1' };
}

const ROWS: CallableRow[] = [
  ...Object.entries(COMMAND_FIELDS).map<CallableRow>(([type, buildFields]) => ({
    functionName: 'changeDirectory',
    variant: type,
    // A foreign admin creates the member in their own organization.
    allowed: type === 'create_member' ? ['foreignAdmin', 'admin'] : ['admin'],
    buildInput: (scope, fixture) => ({ type, ...buildFields(scope, fixture) }),
  })),
  { functionName: 'getSiteUsage', allowed: ['admin'], buildInput: ({ site_id }) => ({ site_id }) },
  {
    functionName: 'sendInvitation',
    allowed: ['admin'],
    buildInput: (_, { getMemberId }) => ({ member_id: getMemberId('owner'), language: 'ja' }),
  },
  {
    functionName: 'transferOwnership',
    allowed: SECTION_MANAGERS,
    buildInput: (scope, { getMemberId }) => ({
      ...scope,
      from_member_id: getMemberId('owner'),
      to_member_id: getMemberId('editor'),
    }),
  },
  { functionName: 'reprocessChangeset', allowed: ['owner'], buildInput: createChangeset },
  {
    functionName: 'cancelChangeset',
    allowed: ['owner'],
    allowedInDeletedSite: ['owner'],
    buildInput: createChangeset,
  },
  buildMediaRow('signMediaUpload', 'photos', ['owner']),
  buildMediaRow('signMediaUpload', 'messages', ['owner']),
  buildMediaRow('signMediaDownload', 'photos', SECTION_READERS),
  buildMediaRow('signMediaDownload', 'messages', SITE_READERS),
  buildMediaRow('removeMediaFile', 'photos', ['owner']),
];

/** Calls in the order of ACTORS, so that the admin's call, which may delete its target, is the last. */
async function listAllowedActors(row: CallableRow, scope: typeof SECTION_SCOPE, fixture: AccessFixture) {
  const allowed: Actor[] = [];
  for (const actor of ACTORS) {
    await fixture.callAs(actor, row.functionName, await row.buildInput(scope, fixture)).then(
      () => allowed.push(actor),
      (error: AppError) => expect(REFUSAL_CODES, `${actor}: ${error.message}`).toContain(error.code),
    );
  }
  return allowed;
}

test('has a row for every callable', () => {
  const callableNames = readdirSync('functions/src', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.ts'))
    .flatMap(
      (path) =>
        readFileSync(`functions/src/${path}`, 'utf8').match(/\w+(?= = (?:define\w*Callable|onCall)\b)/g) ??
        [],
    );
  expect(new Set(callableNames)).toEqual(
    new Set([...PUBLIC_FUNCTION_NAMES, ...ROWS.map((row) => row.functionName)]),
  );
});

for (const row of ROWS) {
  test(`${row.functionName} ${row.variant ?? ''}`, async ({ fixture }) => {
    const namesSite = JSON.stringify(await row.buildInput(DELETED_SCOPE, fixture)).includes(
      DELETED_SCOPE.site_id,
    );
    if (namesSite)
      expect(await listAllowedActors(row, DELETED_SCOPE, fixture), 'soft-deleted site').toEqual(
        row.allowedInDeletedSite ?? [],
      );
    expect(await listAllowedActors(row, SECTION_SCOPE, fixture)).toEqual(row.allowed);
  });
}
