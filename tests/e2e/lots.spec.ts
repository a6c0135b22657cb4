import { buildInsert } from '@/domain/records/recordChanges';
import { buildPointInserts, downloadSheetCsv } from './support/boundaries';
import { answerConfirmation, checkScreen, expect, getButton, getVisibleText, test } from './support/fixtures';
import { selectOption } from './support/measurement';
import { pressMapAt, startMapTool } from './support/map';
import { getPointRows, openMenuEntry, pressButtons } from './support/navigation';
import { connectSimulator } from './support/simulator';

const CORNERS = [
  { name: 'P1', x: -35123.456, y: -6789.012 },
  { name: 'P2', x: -35113.456, y: -6789.012 },
  { name: 'P3', x: -35113.456, y: -6769.012 },
  { name: 'P4', x: -35123.456, y: -6769.012 },
];

test.beforeEach(({ organization }) =>
  organization.seedRecords('colleague', buildPointInserts(organization.sectionScope, CORNERS)),
);

test('adds a lot, checks its tolerances and divides it by an offset or through two points', async ({
  openApp,
}) => {
  const page = await openApp('editor', 'lots');
  await getButton(page, 'Add lot').click();
  await page.getByLabel('Lot number').fill('7');
  await page.getByLabel('Registered area').fill('199.2');
  for (const { name } of CORNERS) await page.getByRole('checkbox', { name, exact: true }).click();
  await checkScreen(page, 'lot-dialog');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('legal-area')).toHaveText('200.00 m²');
  await expect(page.getByTestId('area-check')).toContainText('Within');
  await selectOption(page, 'Accuracy class', '甲1');
  await expect(page.getByTestId('area-check')).toContainText(
    /\+0\.80 from 199\.20 \(tolerance 0\.51\).*Exceeded/,
  );
  await page.getByTestId('side-P1').click();
  await page.getByLabel('Recorded or taped length').fill('10.02');
  await checkScreen(page, 'recorded-length');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('side-P1')).toContainText(
    /-0\.020 from 10\.020 \(tolerance 0\.029\).*Within/,
  );

  await getButton(page, 'Subdivide').click();
  await page.getByRole('radio', { name: 'Parallel to a side' }).click();
  await page.getByLabel('Distance from the side').fill('25');
  await expect(getVisibleText(page, 'This line does not divide the lot')).toBeVisible();
  await page.getByLabel('Distance from the side').fill('12.3 m');
  await expect(page.getByTestId('piece-area-0')).toHaveText('123.00 m²');
  await page.getByRole('radio', { name: 'Through two points' }).click();
  await selectOption(page, 'First point', 'P1');
  await selectOption(page, 'Second point', 'P3');
  await getButton(page, 'Subdivide').click();
  await expect(getVisibleText(page, 'Lots after subdivision')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('lot-list')).toContainText(/Subdivided.*7-1.*100\.00 m².*7-2.*100\.00 m²/);
  await checkScreen(page, 'lots');
  await page.getByTestId('lot-list').getByText('7-2').click();
  await getButton(page, 'Area sheet').click();
  expect(await downloadSheetCsv(page)).toMatch(/地番 7番2[^]*倍面積,200\.000000[^]*地積,100\.00/);
});

test('deleting the last piece of a subdivision deletes only its new corners', async ({
  openApp,
  organization,
}) => {
  const page = await openApp('editor', 'lots');
  await getButton(page, 'Add lot').click();
  await page.getByLabel('Lot number').fill('7');
  for (const { name } of CORNERS) await page.getByRole('checkbox', { name, exact: true }).click();
  await pressButtons(page, 'Save', 'Subdivide');
  await page.getByRole('radio', { name: 'Parallel to a side' }).click();
  await page.getByLabel('Distance from the side').fill('5');
  await getButton(page, 'Subdivide and stake out').click();
  await expect(page.getByTestId('stakeout-panel')).toBeVisible();
  await openMenuEntry(page, 'Lots');

  for (const [lotNumber, expectedMessage] of [
    ['7-1', 'Its corner points are kept.'],
    ['7-2', /are deleted too: \w+, \w+\./],
  ] as const) {
    await page.getByTestId('lot-list').getByText(lotNumber).click();
    await getButton(page, 'Delete').click();
    await expect(getVisibleText(page, expectedMessage)).toBeVisible();
    await answerConfirmation(page, 'delete-lot');
    await expect(page.getByTestId('lot-list')).not.toContainText(lotNumber);
  }
  await expect(page.getByTestId('lot-list')).not.toContainText('Subdivided');
  await page.goto(`/sites/${organization.siteId}/points`);
  await expect(getPointRows(page)).toHaveText(CORNERS.map(({ name }) => new RegExp(name)));
});

test('stakes to a line, and never reports arrival without Fix', async ({ openApp, page }) => {
  const playedSounds: string[] = [];
  await page.exposeFunction('recordSound', (url: string) => playedSounds.push(url));
  await page.addInitScript('HTMLMediaElement.prototype.play = function () { return recordSound(this.src); }');
  await openApp('editor');
  const simulator = await connectSimulator(page, { position: { x: -35119.456, y: -6788.762, h: 20 } });
  const panel = page.getByTestId('stakeout-panel');
  await startMapTool(page, 'Stakeout');
  await page.getByRole('radio', { name: 'To a line' }).click();
  await pressMapAt(page, CORNERS[0]);
  await expect(getButton(page, 'Start: P1')).toBeVisible();
  await checkScreen(page, 'stakeout-setup');
  await selectOption(page, 'End', 'P2');
  await expect(panel).toContainText('0.250 m right of the line');
  await expect(panel).toContainText('4.000 m from P1 · 6.000 m to P2');
  await expect.poll(() => playedSounds.join()).toContain('tick');
  await checkScreen(page, 'stakeout-line');

  await simulator.setFix('float');
  await simulator.moveTo({ x: -35119.456, y: -6789.005, h: 20 });
  await expect(panel).toContainText('Wait for Fix');
  await expect(panel).not.toContainText('On target');
  expect(playedSounds.join()).not.toContain('success');
  await simulator.setFix('fix');
  await expect(panel).toContainText('On target');
  await expect.poll(() => playedSounds.join()).toContain('success');
  await getButton(page, 'Staked').click();
  await page.getByRole('textbox', { name: 'Antenna height' }).fill('2');
  await getButton(page, 'Start measuring').click();
  await expect(panel).toContainText(/P1\+4\.00 staked\s*Off by 7 mm \(north 0, east \+7\)/);
});

test('makes a lot of a polygon on the map, and stakes its vertices', async ({ organization, openApp }) => {
  const polygon = {
    name: 'Garden',
    type: 'polygon' as const,
    layer: '',
    vertex_ids: CORNERS.map(({ name }) => name),
  };
  await organization.seedRecords('editor', [buildInsert('features', organization.sectionScope, polygon)]);
  const page = await openApp('editor');
  await pressMapAt(page, { x: CORNERS[1].x, y: CORNERS[1].y + 10 });
  await getButton(page, 'Register as a lot').click();
  await page.getByLabel('Lot number').fill('8-1');
  await selectOption(page, 'Land category', '畑');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('legal-area')).toHaveText('200 m²');
  await getButton(page, 'Stake out vertices').click();
  await getButton(page, 'Choose target').click();
  await checkScreen(page, 'stakeout-targets');
  await getButton(page, /^P3/).click();
  await expect(page.getByTestId('stakeout-panel')).toContainText(/Stakeout P3.*There is no position/);
  await checkScreen(page, 'stakeout-no-position');
});
