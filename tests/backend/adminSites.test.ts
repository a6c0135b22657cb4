import { expect } from 'vitest';
import { getSiteScope } from '@/domain/records/scopes';
import { MAX_SECTION_COUNT } from '@/types/admin';
import { siteSchema } from '@/types/directory';
import { firestore } from '../../dev/backend/emulatorFirestore';
import { seedRecords } from '../../dev/backend/seedRecords';
import { buildPointInsert } from '../support/buildPointInsert';
import { OTHER_SECTION_SCOPE, SECTION_SCOPE, test } from './support/accessFixture';
import { readCollection, readDocument } from './support/readDocuments';

const { site_id } = SECTION_SCOPE;
const NEW_SITE = {
  type: 'create_site',
  name: '本町二丁目',
  plane_zone: 6,
  sections: { section_name: '第1工区' },
} as const;

async function readSectionNames(orgId: string, siteId: string) {
  return (await readCollection(`orgs/${orgId}/sites/${siteId}/sections`, 'order')).map(({ name }) => name);
}

test('creates a site once, with a first section that only admins can open', async ({ fixture }) => {
  const { orgId, runCommand, getMemberId } = fixture;
  const siteId = (await runCommand(NEW_SITE)).created_id!;
  expect(siteSchema.parse(await readDocument(`orgs/${orgId}/sites/${siteId}`))).toMatchObject({
    name: '本町二丁目',
    plane_zone: 6,
    deleted_at: null,
  });
  const [section] = await readCollection(`orgs/${orgId}/sites/${siteId}/sections`);
  expect(section.name).toBe('第1工区');
  expect((await readDocument(`member_roles/${getMemberId('admin')}`))!.sites).toEqual({
    site: { role: 'manager', sections: { section: 'manager', 'other-section': 'manager' } },
    [siteId]: { role: 'manager', sections: { [section.id]: 'manager' } },
  });
  expect(Object.keys((await readDocument(`member_roles/${getMemberId('manager')}`))!.sites)).toEqual([
    'site',
  ]);

  await expect(runCommand(NEW_SITE)).rejects.toMatchObject({ code: 'admin:duplicateSiteName' });
  await expect(runCommand({ ...NEW_SITE, name: 'deleted-site' })).resolves.toBeDefined();
});

test('rejects invalid input', async ({ fixture }) => {
  for (const fields of [
    { plane_zone: 20 },
    { name: ' ' },
    { sections: { source_site_id: 'site/sections/section' } },
  ]) {
    await expect(fixture.runCommand({ ...NEW_SITE, ...fields })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  }
});

test('copies sections and processes, and no points or roles', async ({ fixture }) => {
  const { orgId, runCommand, getMemberId } = fixture;
  await seedRecords(orgId, getMemberId('otherSection'), [
    {
      table: 'processes',
      op: 'insert',
      id: 'P1',
      scope: getSiteScope(site_id),
      fields: { name: '資料調査', order: 0 },
    },
    {
      table: 'processes',
      op: 'insert',
      id: 'P2',
      scope: getSiteScope(site_id),
      fields: { name: '境界立会', order: 1 },
    },
    {
      table: 'processes',
      op: 'insert',
      id: 'P3',
      scope: OTHER_SECTION_SCOPE,
      fields: { name: '伐採', order: 0 },
    },
    buildPointInsert('K1', OTHER_SECTION_SCOPE),
  ]);
  const siteId = (await runCommand({ ...NEW_SITE, sections: { source_site_id: site_id } })).created_id!;

  const sitePath = `orgs/${orgId}/sites/${siteId}`;
  const sections = await readCollection(`${sitePath}/sections`, 'order');
  expect(sections).toMatchObject([{ name: 'Section A' }, { name: 'Section B' }]);
  const envelope = { site_id: siteId, owner_id: getMemberId('admin') };
  expect(await readCollection(`${sitePath}/processes`, 'order')).toMatchObject([
    { ...envelope, name: '資料調査', section_id: null, revision: 1 },
    { ...envelope, name: '境界立会', section_id: null, revision: 2 },
  ]);
  expect(await readDocument(`${sitePath}/counters/sequence`)).toMatchObject({
    sequence_number: 2,
    table_revisions: { processes: 2 },
  });
  const sectionPath = `${sitePath}/sections/${sections[1].id}`;
  expect(await readCollection(`${sectionPath}/processes`)).toMatchObject([
    { ...envelope, name: '伐採', section_id: sections[1].id },
  ]);
  expect(await readCollection(`${sectionPath}/points`)).toEqual([]);
  expect(await readCollection(`${sitePath}/section_access`)).toEqual([]);
  expect(await readSectionNames(orgId, site_id)).toEqual(['Section A', 'Section B']);
});

test('locks the zone while any section has a point', async ({ fixture }) => {
  const { orgId, runCommand, getMemberId } = fixture;
  const updateSite = (name: string, plane_zone: number) =>
    runCommand({ type: 'update_site', site_id, name, plane_zone });
  await updateSite('site', 8);
  await seedRecords(orgId, getMemberId('admin'), [buildPointInsert('K1', OTHER_SECTION_SCOPE)]);
  expect(await fixture.callAs('admin', 'getSiteUsage', { site_id })).toEqual({
    is_zone_locked: true,
    record_counts: { section: 0, 'other-section': 1 },
  });
  await expect(updateSite('site', 9)).rejects.toMatchObject({ code: 'admin:zoneLocked' });
  await updateSite('Renamed', 8);
  expect(await readDocument(`orgs/${orgId}/sites/site`)).toMatchObject({ name: 'Renamed', plane_zone: 8 });

  await seedRecords(orgId, getMemberId('admin'), [
    { table: 'points', op: 'delete', id: 'K1', scope: OTHER_SECTION_SCOPE },
  ]);
  await updateSite('Renamed', 9);
  expect(await readDocument(`orgs/${orgId}/sites/site`)).toMatchObject({ plane_zone: 9 });
});

test('keeps the records of a deleted site', async ({ fixture }) => {
  const { orgId, runCommand, getMemberId } = fixture;
  await seedRecords(orgId, getMemberId('owner'), [buildPointInsert('K1', SECTION_SCOPE)]);
  await runCommand({ type: 'delete_site', site_id });
  expect(await readDocument(`orgs/${orgId}/sites/site`)).toMatchObject({ deleted_at: expect.any(Number) });
  expect(await readCollection(`orgs/${orgId}/sites/site/sections/section/points`)).toHaveLength(1);
  const roles = await readDocument(`member_roles/${getMemberId('owner')}`);
  expect([roles!.sites, roles!.organization_role]).toEqual([{}, 'viewer']);
});

test('creates, renames and orders sections', async ({ fixture }) => {
  const { orgId, runCommand } = fixture;
  const sectionId = (await runCommand({ type: 'create_section', site_id, name: '第3工区' })).created_id!;
  await runCommand({ type: 'rename_section', ...SECTION_SCOPE, name: 'North' });
  expect(await readSectionNames(orgId, site_id)).toEqual(['North', 'Section B', '第3工区']);
  await runCommand({ type: 'order_sections', site_id, section_ids: [sectionId, 'section'] });
  expect(await readSectionNames(orgId, site_id)).toEqual(['第3工区', 'North', 'Section B']);

  const duplicateError = { code: 'admin:duplicateSectionName' };
  await expect(runCommand({ type: 'create_section', site_id, name: '第３工区' })).rejects.toMatchObject(
    duplicateError,
  );
  await expect(
    runCommand({ type: 'rename_section', ...SECTION_SCOPE, name: 'Section B' }),
  ).rejects.toMatchObject(duplicateError);
});

test('limits the number of sections', async ({ fixture }) => {
  const { orgId, runCommand } = fixture;
  const batch = firestore.batch();
  for (let order = 2; order < MAX_SECTION_COUNT - 1; order++) {
    const id = `S${order}`;
    batch.set(firestore.doc(`orgs/${orgId}/sites/site/sections/${id}`), {
      id,
      org_id: orgId,
      site_id,
      name: id,
      order,
    });
  }
  await batch.commit();
  await runCommand({ type: 'create_section', site_id, name: 'Last' });
  await expect(runCommand({ type: 'create_section', site_id, name: 'Excess' })).rejects.toMatchObject({
    code: 'admin:tooManySections',
  });
});

test('deletes a section with its grants and records only for a confirmed record count', async ({
  fixture,
}) => {
  const { orgId, runCommand, getMemberId } = fixture;
  const sitePath = `orgs/${orgId}/sites/site`;
  await seedRecords(orgId, getMemberId('admin'), [
    buildPointInsert('K1', SECTION_SCOPE),
    buildPointInsert('K2', SECTION_SCOPE),
    buildPointInsert('K3', OTHER_SECTION_SCOPE),
  ]);
  await expect(
    runCommand({ type: 'delete_section', ...SECTION_SCOPE, confirmed_record_count: 1 }),
  ).rejects.toMatchObject({
    code: 'admin:recordCountChanged',
    parameters: { recordCount: 2 },
  });

  await runCommand({ type: 'delete_section', ...SECTION_SCOPE, confirmed_record_count: 2 });
  expect(await readSectionNames(orgId, site_id)).toEqual(['Section B']);
  expect(await readCollection(`${sitePath}/section_access`)).toMatchObject([{ section_id: 'other-section' }]);
  expect((await readDocument(`member_roles/${getMemberId('editor')}`))!.sites).toEqual({});
  await expect
    .poll(
      () =>
        firestore
          .doc(`${sitePath}/sections/section`)
          .listCollections()
          .then(({ length }) => length),
      { timeout: 90_000, interval: 250 },
    )
    .toBe(0);
  expect(await readCollection(`${sitePath}/sections/other-section/points`)).toHaveLength(1);
});

test('keeps a site without sections open to admins', async ({ fixture }) => {
  for (const scope of [SECTION_SCOPE, OTHER_SECTION_SCOPE]) {
    await fixture.runCommand({ type: 'delete_section', ...scope, confirmed_record_count: 0 });
  }
  expect((await readDocument(`member_roles/${fixture.getMemberId('admin')}`))!.sites).toEqual({
    site: { role: 'manager', sections: {} },
  });
});
