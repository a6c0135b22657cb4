import { buildManualPointFields } from '@/domain/measurement/manualPoint';
import { buildInsert } from '@/domain/records/recordChanges';
import type { NamedPosition } from '@/types/primitives';
import { buildEpoch, buildMeasuredPoint, OBSERVED_AT } from '../support/measurementFixtures';
import {
  answerConfirmation,
  checkScreen,
  expect,
  getButton,
  getVisibleText,
  openMenuEntry,
  test,
} from './support/fixtures';
import { pressMapAt, startMapTool } from './support/map';
import { seedMap } from './support/mapSeed';
import { expectStoredPoint, fillFields, selectOption } from './support/measurement';
import { getPointRows } from './support/navigation';
import type { MemberKey, TestOrganization } from './support/testOrganization';

function seedMeasuredPoints(organization: TestOrganization, member: MemberKey, numbers: number[]) {
  const changes = numbers.map((number) => {
    const epoch = buildEpoch({
      north: number,
      up: -number / 10,
      status: number === 2 ? 'float' : 'fix',
      satelliteCount: 21,
    });
    const fields = {
      ...buildMeasuredPoint([epoch, epoch]),
      name: `K${number}`,
      observer_id: organization.getMemberId(member),
    };
    return buildInsert('points', organization.sectionScope, fields, `point-${number}`);
  });
  return organization.seedRecords(member, changes);
}

function seedManualPoints(organization: TestOrganization, positions: NamedPosition[]) {
  const changes = positions.map((position) =>
    buildInsert(
      'points',
      organization.sectionScope,
      buildManualPointFields(position, 'boundary', OBSERVED_AT),
    ),
  );
  return organization.seedRecords('editor', changes);
}

test('finds, edits, duplicates and deletes points by their ownership', async ({ openApp, organization }) => {
  await seedMeasuredPoints(organization, 'editor', [1, 2, 10]);
  await seedMeasuredPoints(organization, 'colleague', [3]);
  await organization.seedRecords('colleague', [
    buildInsert('features', organization.sectionScope, {
      type: 'line',
      name: 'East side',
      layer: '',
      vertex_ids: ['point-1', 'point-3'],
    }),
  ]);
  const page = await openApp('editor', 'points');
  await expect(getPointRows(page)).toHaveText([/K1/, /K2.*Float/, /K3/, /K10/]);

  await getButton(page, 'Name, ascending').click();
  await checkScreen(page, 'point-sort');
  await getButton(page, 'X (north)').click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await checkScreen(page, 'points');
  await getButton(page, 'Correct antenna height').click();
  await expect(getVisibleText(page, 'stay unchanged: K3 (Chiba)')).toBeVisible();
  await fillFields(page, { 'Correct height': '1.8' });
  await checkScreen(page, 'antenna-correction');
  await getButton(page, 'Recompute').click();
  await expect(getPointRows(page)).toHaveText([/13\.600/, /13\.500/, /13\.200/, /12\.700/]);
  await getButton(page, 'Clear selection').click();

  await getButton(page, /^K1 /).click();
  await expect(page.getByTestId('point-details')).toContainText(
    /2025\/06\/06 12:00:00.*Endo.*H\s0\.010.*1\.800/,
  );
  await checkScreen(page, 'point-details');
  await getButton(page, 'Edit').click();
  await fillFields(page, { Name: 'K3' });
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'already has a point with this name')).toBeVisible();
  await fillFields(page, { Name: 'Corner' });
  await getButton(page, 'Save').click();
  await expectStoredPoint(organization, 'Corner', { x: 1, h: 13.6, observation: { antenna_height: 1.8 } });
  await getButton(page, 'Delete').click();
  await answerConfirmation(page, 'delete-vertex');
  await expect(page.getByRole('alert')).toContainText('Corner');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await page.getByRole('searchbox').fill('ｃｈｉｂａ');
  await expect(getPointRows(page)).toHaveText([/K3/]);
  await getButton(page, /^K3 /).click();
  await expect(getVisibleText(page, 'Only Chiba can change this point')).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeHidden();
  await getButton(page, 'Duplicate').click();
  await expectStoredPoint(organization, 'K3-copy1', {
    owner_id: organization.getMemberId('editor'),
    observer_id: organization.getMemberId('colleague'),
  });
  await getButton(page, 'Back').click();
  await getButton(page, /^K3-copy1 /).click();
  await getButton(page, 'Delete').click();
  await answerConfirmation(page, 'delete-point');
  await expect(getPointRows(page)).toHaveText([/K3/]);
});

test('a viewer sorts and selects in a long table on a PC', async ({ page, openApp, organization }) => {
  await seedManualPoints(
    organization,
    Array.from({ length: 600 }, (_, index) => ({
      name: `B${index + 1}`,
      x: -135000 + 3 * index,
      y: -108000 + 4 * index,
    })),
  );
  await page.setViewportSize({ width: 1440, height: 900 });
  await openApp('viewer', 'points');
  await expect(getPointRows(page).first()).toContainText('B1');
  expect(await getPointRows(page).count()).toBeLessThan(100);

  await getButton(page, 'X (north)').click();
  await getButton(page, 'X (north), ascending').click();
  await getButton(page, /^B600 /).click();
  await expect(page.getByTestId('point-x')).toHaveText('-133203.000');
  await expect(getButton(page, /^(Edit|Duplicate|Delete|Add point manually)$/)).toBeHidden();
  await checkScreen(page, 'point-table');
  await getButton(page, /^B598 /).click({ modifiers: ['Control'] });
  await expect(page.getByTestId('inverse-summary')).toContainText(/10\.000.*233°07′48″/);
  await getButton(page, /^B595 /).click({ modifiers: ['Shift'] });
  await expect(getVisibleText(page, 'Selected: 5')).toBeVisible();
  await getButton(page, /^B590 /).click();
  await getButton(page, 'Show on map').click();
  await expect(page).toHaveURL(/\/map/);
  await expect(page.getByTestId('point-x')).toHaveText('-133233.000');

  await openMenuEntry(page, 'CoordinateSettings');
  await expect(page.getByRole('radio', { name: /Local/ })).toBeDisabled();
  await expect(getButton(page, 'Import parameter file')).toBeHidden();
});

test('types a point, and constructs corners from other points', async ({ openApp, organization }) => {
  const [a, b, c] = [
    { name: 'A', x: 0, y: 0, h: 10 },
    { name: 'B', x: 5, y: 0 },
    { name: 'C', x: 8, y: -9 },
  ];
  await seedManualPoints(organization, [a, b, c]);
  const page = await openApp('editor');

  async function saveConstruction(name: string, expectedFields: object) {
    await getButton(page, 'Save as point').click();
    await fillFields(page, { Name: name });
    await getButton(page, 'Save').click();
    await expectStoredPoint(organization, name, expectedFields);
  }

  await startMapTool(page, 'Add point manually');
  await fillFields(page, { Name: 'D', 'X (north)': '3000', 'Y (east)': '－４．０', 'H (height)': '22' });
  await checkScreen(page, 'manual-point');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '3.0 km from the site')).toBeVisible();
  await page.getByTestId('confirmation-dialog').getByRole('button', { name: 'Cancel' }).click();
  await fillFields(page, { 'X (north)': '3' });
  await getButton(page, 'Save').click();
  await expectStoredPoint(organization, 'D', { x: 3, y: -4, h: 22, fix: 'manual' });

  await startMapTool(page, 'Distance and bearing');
  await pressMapAt(page, a);
  await pressMapAt(page, { x: 3, y: -4 });
  await expect(page.getByTestId('inverse-summary')).toContainText(/5\.000.*306°52′12″.*\+12\.000.*13\.000/);
  await checkScreen(page, 'inverse');
  await getButton(page, 'Close').click();

  await startMapTool(page, 'Offset point');
  await selectOption(page, 'From', 'A');
  await selectOption(page, 'Towards', 'B');
  await fillFields(page, { 'Forward (− back)': '-1.5', 'Right (− left)': '0.4' });
  await checkScreen(page, 'offset-point');
  await page.getByLabel('Right (− left)').press('Enter');
  await expect(page.getByLabel('X (north)')).toHaveValue('-1.500');
  await getButton(page, 'Cancel').click();
  await saveConstruction('E', {
    x: -1.5,
    y: 0.4,
    note: 'Offset from A towards B: -1.500 m forward, 0.400 m right',
  });

  await startMapTool(page, 'Intersection of two lines');
  for (const position of [a, b, c, { x: 3, y: -4 }]) await pressMapAt(page, position);
  await checkScreen(page, 'line-intersection');
  await saveConstruction('F', { x: -1, y: 0 });

  await startMapTool(page, 'Point from two distances');
  await selectOption(page, 'Point A', 'A');
  await selectOption(page, 'Point B', 'B');
  await page.getByRole('radio', { name: 'Right' }).click();
  await fillFields(page, { 'Distance from A': '3', 'Distance from B': '1' });
  await expect(getVisibleText(page, 'No point lies at both distances')).toBeVisible();
  await fillFields(page, { 'Distance from B': '4' });
  await checkScreen(page, 'distance-intersection');
  await saveConstruction('G', { x: 1.8, y: 2.4 });
});

test('an edit keeps a change that synced while its form was open', async ({
  openApp,
  organization,
  createDevice,
}) => {
  await seedMap(organization, { K1: { x: 1, y: 2 } });
  const phone = await openApp('editor', 'points/K1');
  await getButton(phone, 'Edit').click();
  await fillFields(phone, { Note: 'Under the hedge' });

  const office = await openApp('editor', 'points/K1', await createDevice());
  await getButton(office, 'Edit').click();
  await fillFields(office, { 'X (north)': '1.234' });
  await getButton(office, 'Save').click();
  await expect(phone.getByTestId('point-x')).toHaveText('1.234');
  await getButton(phone, 'Save').click();
  await expectStoredPoint(organization, 'K1', { x: 1.234, note: 'Under the hedge' });
});
