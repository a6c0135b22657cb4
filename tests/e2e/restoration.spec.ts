import { buildInsert } from '@/domain/records/recordChanges';
import { encodeCp932 } from '@/domain/text/encoding';
import { buildPointInserts, downloadSheetCsv, readPosition, readRadiusMm } from './support/boundaries';
import { chooseFiles } from './support/chooseFiles';
import {
  answerConfirmation,
  checkScreen,
  expect,
  getButton,
  getVisibleText,
  openMenuEntry,
  pressButtons,
  test,
} from './support/fixtures';
import { expectMapColor, mapColors, moveMapCamera, startMapTool } from './support/map';
import { expectStoredPoint, fillFields, selectOption } from './support/measurement';

const PLAN_POINTS = [
  { name: 'A', x: -10, y: -10 },
  { name: 'B', x: 20, y: -10 },
  { name: 'L', x: 20, y: 20 },
  { name: 'C', x: -10, y: 20 },
];
const ROTATION = (0.5 * Math.PI) / 180;
/** A, B and C, turned by 0.5° about their centroid and shifted by 1 m. */
const MEASURED_POINTS = PLAN_POINTS.filter(({ name }) => name !== 'L').map(({ name, x, y }) => ({
  name,
  x: x * Math.cos(ROTATION) - y * Math.sin(ROTATION) + 0.6,
  y: x * Math.sin(ROTATION) + y * Math.cos(ROTATION) + 0.8,
}));

test(
  'recovers a 0.5° rotation and a 1 m shift, and keeps the saved job',
  { tag: '@acceptance-6' },
  async ({ organization, openApp, createDevice }) => {
    const { sectionScope } = organization;
    const pointInserts = buildPointInserts(
      sectionScope,
      MEASURED_POINTS.map((point) => ({ ...point, name: `TS-${point.name}` })),
    );
    await organization.seedRecords('editor', [
      buildInsert(
        'coordinate_sets',
        sectionScope,
        { name: 'Old plan', points: PLAN_POINTS, rings: [] },
        'plan',
      ),
      ...pointInserts,
    ]);
    const page = await openApp('editor', 'restoration/fit/plan');
    for (const { name } of MEASURED_POINTS) {
      await getButton(page, 'Add control pair').click();
      await selectOption(page, 'Recorded point', name);
      if (name === 'A') await checkScreen(page, 'pair-dialog');
      await selectOption(page, 'Measured point', `TS-${name}`);
    }
    await expect(page.getByTestId('fit-verdict')).toContainText('Passed · RMS 0.0 mm');
    await expect(page.getByTestId('method-helmert')).toContainText(/Rotation\s*0°30′00″\s*Scale\s*0 ppm/);
    await expect(page.getByTestId('fit-shift')).toContainText('1.000 m (ΔX +0.600 ΔY +0.800)');
    await getButton(page, 'Save and list for stakeout').click();
    expect(await readPosition(page.getByTestId('stakeout-row-L'))).toEqual({ x: 20.425, y: 20.974 });

    await organization.seedRecords('editor', [
      { table: 'points', op: 'delete', id: 'TS-B', scope: sectionScope },
    ]);
    const viewerPage = await openApp('viewer', 'restoration', await createDevice());
    await viewerPage.getByTestId('job-list').getByText('Out of date').click();
    await expect(getVisibleText(viewerPage, 'Changed or deleted since this was saved: TS-B')).toBeVisible();
    expect(await readPosition(viewerPage.getByTestId('stakeout-row-L'))).toEqual({ x: 20.425, y: 20.974 });
    await expect(getButton(viewerPage, 'Delete')).toBeHidden();
    await getButton(viewerPage, 'Start stakeout').click();
    await expect(getButton(viewerPage, 'Staked')).toBeDisabled();

    await viewerPage.getByTestId('section-selector').click();
    await pressButtons(viewerPage, /^Section B/);
    await viewerPage.goto(page.url());
    await expect(getVisibleText(viewerPage, 'This record is in “Section A”')).toBeVisible();
    await checkScreen(viewerPage, 'record-other-section');
    await pressButtons(viewerPage, 'Switch section and open');
    await expect(viewerPage.getByTestId('stakeout-row-L')).toBeVisible();

    await getButton(page, 'Delete').click();
    await answerConfirmation(page, 'delete-job');
    await expect(page.getByTestId('job-list')).toContainText('Open an old plan');
    await expect(getVisibleText(viewerPage, 'This restoration was not found')).toBeVisible();
    await checkScreen(viewerPage, 'record-missing');
  },
);

test('reads a plan from a Shift_JIS file, checks its outline and corrects swapped axes', async ({
  organization,
  openApp,
}) => {
  await organization.seedRecords('colleague', buildPointInserts(organization.sectionScope, MEASURED_POINTS));
  const page = await openApp('editor', 'restoration/plan');
  await page.getByLabel('Coordinate table').fill('name,X,Y\nA,0,0\nB,1O,0');
  await expect(getVisibleText(page, /Line 3.*1O/)).toBeVisible();

  const table = ['点名,X,Y', ...PLAN_POINTS.map(({ name, x, y }) => `${name},${y},${x}`)].join('\r\n');
  await chooseFiles(page, 'Read CSV or SIMA', { '旧図面.csv': encodeCp932(table) }, 'text/csv');
  await answerConfirmation(page, 'confirm-plan-replacement', 'Replace');
  await expect(page.getByLabel('Plan name')).toHaveValue('旧図面');
  await expect(page.getByTestId('plan-outlines')).toContainText('900.00 m²');

  await getButton(page, 'Add outline').click();
  await page.getByLabel('Outline name').fill('5-2');
  for (const name of ['A', 'L', 'B', 'C']) await page.getByRole('checkbox', { name, exact: true }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'The sides cross or overlap')).toBeVisible();
  await checkScreen(page, 'outline-dialog');
  await page.getByRole('checkbox', { name: 'L', exact: true }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('plan-outlines')).toContainText('5-2 450.00 m²');

  await page.getByLabel('Plan name').press('Enter');
  await expect(page.getByTestId('fit-verdict')).toContainText('X and Y of the plan appear to be swapped');
  await getButton(page, 'Swap X and Y').click();
  await expect(page.getByTestId('fit-verdict')).toContainText('Passed');
  await page.getByTestId('pair-C').getByRole('checkbox').click();
  await expect(page.getByTestId('fit-verdict')).toContainText('Unverified');
  await getButton(page, 'Tolerance 20 mm').click();
  await page.getByRole('textbox', { name: 'Residual tolerance' }).fill('150');
  await checkScreen(page, 'fit-tolerance');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Tolerance 150 mm')).toBeVisible();
  const [center, radiusMm] = [
    await readPosition(page.getByTestId('restored-L')),
    await readRadiusMm(page, 'L'),
  ];
  await getButton(page, 'Save and list for stakeout').click();
  await expect(page.getByTestId('stakeout-row-L')).toContainText('From an unverified restoration');

  await page.getByTestId('stakeout-row-L').click();
  await moveMapCamera(page, { type: 'centerOn', center, pixelsPerMeter: 200 });
  await expectMapColor(page, mapColors.light.warning, { x: center.x, y: center.y + radiusMm / 1000 }, 4);
});

test('a point constructed from a restored corner inherits the validation status of its fit, and the lot follows a new fit', async ({
  organization,
  openApp,
}) => {
  const { sectionScope, siteId } = organization;
  const plan = {
    name: 'Old plan',
    points: PLAN_POINTS,
    rings: [{ name: '5-2', point_indexes: [0, 1, 2, 3] }],
  };
  await organization.seedRecords('editor', [
    buildInsert('coordinate_sets', sectionScope, plan, 'plan'),
    ...buildPointInserts(sectionScope, MEASURED_POINTS),
  ]);
  const page = await openApp('editor', 'restoration/fit/plan');
  await pressButtons(page, 'Change the pair of C', 'Unpair (the marker is lost)');
  await expect(page.getByTestId('fit-verdict')).toContainText('Unverified');
  await pressButtons(page, 'Save and list for stakeout', 'Register as a lot', 'Save');
  await expectStoredPoint(organization, 'L', { fit_status: 'unverified' });

  await page.goto(`/sites/${siteId}/map`);
  for (const [name, directionName] of [
    ['E', 'L'],
    ['F', 'A'],
  ]) {
    await startMapTool(page, 'Offset point');
    await selectOption(page, 'From', 'B');
    await selectOption(page, 'Towards', directionName);
    await fillFields(page, { 'Forward (− back)': '10', 'Right (− left)': '1' });
    if (name === 'E')
      await expect(page.getByTestId('construction-panel')).toContainText('From an unverified restoration');
    await pressButtons(page, 'Save as point');
    await fillFields(page, { Name: name });
    await pressButtons(page, 'Save');
  }
  await expectStoredPoint(organization, 'E', { is_computed: true, fit_status: 'unverified' });

  await openMenuEntry(page, 'Sheets');
  expect(await downloadSheetCsv(page)).toContain('判定が「未検証」の復元計算による点を含む：CR、E、L。');
  await selectOption(page, 'Sheet', 'Staking record');
  await checkScreen(page, 'sheets-empty');

  await page.goto(`/sites/${siteId}/restoration/fit/plan`);
  await pressButtons(page, 'Add control pair');
  await selectOption(page, 'Recorded point', 'C');
  await selectOption(page, 'Measured point', 'C');
  await pressButtons(page, 'Save and list for stakeout', /^5-2.*Out of date/);
  await checkScreen(page, 'lot-outdated');
  await pressButtons(page, 'Update to the latest fit');
  await expect(page.getByTestId('side-L')).toContainText('L–C 30.000 m');
  await expectStoredPoint(organization, 'L', { fit_status: 'passed', plan_corner: { name: 'L' } });
  await page.goto(`/sites/${siteId}/map`);
  await openMenuEntry(page, 'Sheets');
  expect(await downloadSheetCsv(page)).toContain('更新していない点を含む：CR、E。');
});
