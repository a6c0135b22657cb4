import { describe, expect, it } from 'vitest';
import { buildDelete, buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { buildLineInsert, buildPointInsert, SECTION_SCOPE } from '../../support/sync/fixtures';
import { listRefusalCodes, setUpDevices } from './setUpDevices';

const YEAR_MS = 365 * 86_400_000;

/** The phone sets X to 1, and a minute later the tablet sets it to 2. Neither has sent. */
async function setUpConflict(phoneClockOffsetMs = 0) {
  const devices = await setUpDevices(buildPointInsert('K1'));
  const { phone, tablet, clock } = devices;
  phone.clockOffsetMs = phoneClockOffsetMs;
  await phone.saveChanges(buildUpdate('points', phone.getPoint('K1'), { x: 1 }));
  clock.time += 60_000;
  await tablet.saveChanges(buildUpdate('points', tablet.getPoint('K1'), { x: 2 }));
  clock.time += 60_000;
  return devices;
}

describe.each([0, YEAR_MS, -YEAR_MS])('with a clock offset of %d ms', (offsetMs) => {
  it('keeps the later edit when the earlier one arrives last', async () => {
    const { phone, tablet } = await setUpConflict(offsetMs);
    await tablet.syncChanges();
    await phone.restartApp();
    await phone.syncChanges();
    expect(phone.getPoint('K1').x).toBe(2);
    expect(phone.listConflicts()).toMatchObject([
      { winner: 'remote', change: { record_name: 'K1', payload: { x: 1 } }, remote: { fields: { x: 2 } } },
    ]);
  });

  it('keeps the later edit when the clock is corrected before sending', async () => {
    const { phone, tablet } = await setUpConflict(offsetMs);
    phone.clockOffsetMs = 0;
    await phone.syncChanges();
    expect(phone.getPoint('K1').updated_at).toBe(Date.UTC(2026, 0, 1, 0, 1));
    await tablet.syncChanges();
    expect(tablet.getPoint('K1').x).toBe(2);
    expect(tablet.listConflicts()).toMatchObject([{ winner: 'local', remote: { fields: { x: 1 } } }]);
  });
});

it.each([
  ['phone', 'tablet'],
  ['tablet', 'phone'],
] as const)(
  'restores the overwritten value when the %s sends before the %s',
  async (firstName, secondName) => {
    const { [firstName]: first, [secondName]: second } = await setUpConflict();
    await first.syncChanges();
    await second.sendChanges();
    await second.replica.restoreOverwritten(second.listConflicts()[0]);
    await second.syncChanges();
    await first.pullChanges();
    expect(first.getPoint('K1').x).toBe(1);
    expect(second.listConflicts()).toEqual([]);
  },
);

it('reports no conflict for consecutive offline edits, or for identical edits', async () => {
  const { phone, tablet } = await setUpDevices(buildPointInsert('K1'));
  for (const x of [1, 2, 3]) await phone.saveChanges(buildUpdate('points', phone.getPoint('K1'), { x }));
  await phone.syncChanges();
  await tablet.syncChanges(buildUpdate('points', tablet.getPoint('K1'), { x: 3 }));
  expect([...phone.listConflicts(), ...tablet.listConflicts()]).toEqual([]);
  expect(tablet.getPoint('K1').x).toBe(3);
});

it('does not let an earlier delete remove a later edit', async () => {
  const { phone, tablet, clock } = await setUpDevices(buildPointInsert('K1'));
  await phone.saveChanges(buildDelete('points', phone.getPoint('K1')));
  clock.time += 60_000;
  await tablet.syncChanges(buildUpdate('points', tablet.getPoint('K1'), { x: 2 }));
  await phone.syncChanges();
  expect(phone.getPoint('K1').x).toBe(2);
  expect(phone.listConflicts()).toMatchObject([{ winner: 'remote', change: { op: 'delete' } }]);
});

it('refuses edits of a deleted record, and restores it on retry without a conflict', async () => {
  const { phone, tablet } = await setUpDevices(buildPointInsert('K1'));
  await phone.syncChanges(buildDelete('points', phone.getPoint('K1')));
  for (const x of [1, 2]) await tablet.saveChanges(buildUpdate('points', tablet.getPoint('K1'), { x }));
  await tablet.syncChanges();
  expect(listRefusalCodes(tablet)).toEqual(['sync:recordDeleted', 'sync:recordDeleted']);
  expect(tablet.listRecords('points')).toEqual([]);

  await tablet.replica.retryRefusals(tablet.listRefusals());
  await tablet.syncChanges();
  await phone.pullChanges();
  expect(phone.getPoint('K1').x).toBe(2);
  expect(tablet.replica.notices.getValue()).toEqual([]);
});

describe('a point that a feature uses', () => {
  const POINTS = [buildPointInsert('K1'), buildPointInsert('K2')];
  const LINE = buildLineInsert('Fence', ['K1', 'K2']);
  const IN_USE_REASON = { code: 'sync:pointInUse', parameters: { pointName: 'K1', featureName: 'Fence' } };

  it('is deleted only together with the feature', async () => {
    const { phone, tablet } = await setUpDevices(...POINTS, LINE);
    const pointDelete = buildDelete('points', phone.getPoint('K1'));
    await expect(phone.saveChanges(pointDelete)).rejects.toMatchObject(IN_USE_REASON);
    await phone.syncChanges(pointDelete, buildDelete('features', phone.listRecords('features')[0]));
    await tablet.pullChanges();
    expect(tablet.listRecords('points')).toMatchObject([{ name: 'K2' }]);
  });

  it('comes back when the feature from another device arrived first', async () => {
    const { phone, colleague } = await setUpDevices(...POINTS);
    await colleague.syncChanges(LINE);
    await phone.syncChanges(buildDelete('points', phone.getPoint('K1')));
    expect(phone.listRefusals()).toMatchObject([{ reason: IN_USE_REASON }]);
    expect(phone.listRecords('points')).toHaveLength(2);
  });

  it('refuses the whole save of a feature whose point was deleted first', async () => {
    const { phone, colleague } = await setUpDevices(...POINTS);
    await phone.syncChanges(buildDelete('points', phone.getPoint('K1')));
    await colleague.saveChanges(LINE, buildPointInsert('K3'));
    await colleague.syncChanges(buildPointInsert('K4'));
    expect(listRefusalCodes(colleague)).toEqual(['sync:vertexMissing', 'sync:vertexMissing']);
    expect(colleague.listRecords('points')).toMatchObject([{ name: 'K2' }, { name: 'K4' }]);
  });
});

describe('the assignee of a progress cell', () => {
  const buildCell = (percent: number, assignee_id?: string) =>
    buildInsert(
      'progress_cells',
      SECTION_SCOPE,
      { process_id: 'survey', status: 'in_progress', percent, note: '', assignee_id },
      'section_survey',
    );

  it('cannot be set by an editor, on the device or on the server', async () => {
    const { server, phone, manager } = await setUpDevices(buildCell(10));
    await expect(phone.saveChanges(buildCell(10, 'org-editor'))).rejects.toMatchObject({
      code: 'sync:managerRequired',
    });
    await server.setRole('manager', 'editor');
    await manager.syncChanges(buildCell(10, 'org-editor'));
    expect(listRefusalCodes(manager)).toEqual(['sync:managerRequired']);
  });

  it('survives the entries that an editor made offline', async () => {
    const { clock, phone, manager } = await setUpDevices(buildCell(10));
    await manager.syncChanges(buildCell(10, 'org-colleague'));
    clock.time += 60_000;
    await phone.saveChanges(buildCell(40));
    await phone.syncChanges(buildCell(60));
    expect(phone.listRecords('progress_cells')).toMatchObject([
      { percent: 60, assignee_id: 'org-colleague', owner_id: 'server' },
    ]);
  });
});

it('keeps the results of a changeset of conflicts within one document, with every overwritten position', async () => {
  const { server, clock, phone, tablet } = await setUpDevices(
    ...Array.from({ length: 800 }, (_, index) => buildPointInsert(`K${index}`)),
  );
  const points = phone.listRecords('points');
  await tablet.syncChanges(
    ...points.map((point) => buildUpdate('points', point, { x: 1, note: '杭'.repeat(500) })),
  );
  clock.time += 1_000;
  await phone.syncChanges(...points.map((point) => buildUpdate('points', point, { x: 2 })));
  const changesets = await server.listDocuments<{ results: string }>(SECTION_SCOPE, 'changesets');
  expect(Math.max(...changesets.map(({ results }) => Buffer.byteLength(results)))).toBeLessThan(1_000_000);
  expect(phone.listConflicts().map(({ remote }) => remote.fields.x)).toEqual(Array(800).fill(1));
});

it('never lets an edit lose to an earlier one of its device, if the clock advances across a restart', async () => {
  const { server, clock, phone } = await setUpDevices(buildPointInsert('K1'));
  for (const x of [1, 2]) {
    await phone.saveChanges(buildUpdate('points', phone.getPoint('K1'), { x }));
    await server.setRole('editor', x === 1 ? 'viewer' : 'editor');
    await phone.sendChanges();
  }
  clock.time += 60_000;
  await phone.replica.retryRefusals(phone.listRefusals());
  phone.clockOffsetMs = YEAR_MS;
  await phone.restartApp();
  await phone.syncChanges();
  expect(phone.getPoint('K1').x).toBe(1);
  expect(phone.listConflicts()).toMatchObject([{ winner: 'local', remote: { fields: { x: 2 } } }]);
});

it('never lets an edit lose to a version that its device had pulled, if the clock advances across a restart', async () => {
  const { phone, tablet } = await setUpConflict();
  await tablet.syncChanges();
  await phone.pullChanges();
  await phone.saveChanges(buildUpdate('points', phone.getPoint('K1'), { x: 3 }));
  phone.clockOffsetMs = YEAR_MS;
  await phone.restartApp();
  await phone.syncChanges();
  expect(phone.getPoint('K1').x).toBe(3);
});
