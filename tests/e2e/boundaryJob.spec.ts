import type { Page } from '@playwright/test';
import { computeDistance } from '@/domain/geometry/plane';
import { DEMO_GROUND_MARKERS, DEMO_LOT_PLAN, locateOnGround } from '../../dev/demo/groundMarkers';
import { downloadSheetCsv, printSheet, readPosition, readRadiusMm } from './support/boundaries';
import { checkScreen, expect, getButton, getVisibleText, openMenuEntry, test } from './support/fixtures';
import { expectStoredPoint, selectOption } from './support/measurement';
import { startMapTool } from './support/map';
import { readServerPhotos } from './support/photos';
import { connectSimulator } from './support/simulator';

const getMarker = (name: string) => DEMO_GROUND_MARKERS.find((marker) => marker.name === name)!;
const getTrueCorner = (name: string) => locateOnGround(DEMO_LOT_PLAN.find((point) => point.name === name)!);
const getVisible = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

/** Takes the close and the wide photo that a marker needs, on the open camera screen. */
async function photographMarker(page: Page) {
  for (const [index, view] of ['Close-up', 'Wide'].entries()) {
    await page.getByRole('radio', { name: view }).click();
    await getButton(page, 'Shutter').click();
    await expect(getVisibleText(page, `${index + 1} saved`)).toBeVisible();
  }
  await getButton(page, 'Done').click();
}

test('restores a lot from its 1995 plan, stakes and photographs it, splits off 80 m² and hands in the sheets', async ({
  organization,
  openApp,
  context,
}, testInfo) => {
  test.slow();
  const page = await openApp('editor');
  const simulator = await connectSimulator(page, { position: getMarker('K1') });
  const verdict = getVisible(page, 'fit-verdict');
  const panel = page.getByTestId('stakeout-panel');

  await test.step('paste the old plan', async () => {
    await startMapTool(page, 'Boundary restoration');
    await expect(getVisibleText(page, 'This section has no old plan yet')).toBeVisible();
    await getButton(page, 'Add old plan').click();
    await page.getByLabel('Plan name').fill('1995 plan');
    await page
      .getByLabel('Coordinate table')
      .fill(['点名\tX\tY', ...DEMO_LOT_PLAN.map(({ name, x, y }) => `${name}\t${x}\t${y}`)].join('\n'));
    await expect(page.getByTestId('plan-outlines')).toContainText('200.00 m²');
    await expect(page.getByTestId('plan-outlines')).toContainText('K1–K2 15.618 m');
    await checkScreen(page, 'plan-editor');
    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, 'At least 2 control pairs are required')).toBeVisible();
  });

  await test.step('measure the four surviving markers and exclude the moved one', async () => {
    for (const name of ['K1', 'K2', 'K4', 'K6']) {
      await simulator.moveTo(getMarker(name));
      await getButton(page, 'Add control pair').click();
      await selectOption(page, 'Recorded point', name);
      await getButton(page, 'Measure this marker now').click();
      if (name === 'K1') {
        await page.getByRole('textbox', { name: 'Antenna height' }).fill('2');
        await getButton(page, 'Start measuring').click();
      }
      await expect(page.getByTestId(`pair-${name}`)).toContainText('Fix');
      if (name === 'K2') await expect(verdict).toContainText('Unverified');
    }
    await expect(verdict).toContainText('Failed');
    await expect(verdict).toContainText(/K4 appears to have moved: it is 1[12]\d mm/);
    await checkScreen(page, 'fit-failed');
    await getButton(page, 'Exclude K4').click();
    await expect(verdict).toContainText('Passed');
    await page.getByTestId('method-fixed_scale').click();
    await expect(page.getByTestId('method-fixed_scale')).toBeChecked();
    for (const name of ['K3', 'K4', 'K5', 'K7']) {
      expect(
        computeDistance(await readPosition(page.getByTestId(`restored-${name}`)), getTrueCorner(name)),
      ).toBeLessThan(0.004);
    }
  });

  await test.step('dig at K7, find its marker and fit again', async () => {
    const initialRadiusMm = await readRadiusMm(page, 'K5');
    const center = await readPosition(page.getByTestId('restored-K7'));
    await getButton(page, 'Save and list for stakeout').click();
    await page.getByTestId('stakeout-row-K7').click();
    await expect(page.getByTestId('stakeout-dial-far')).toBeVisible();
    await expect(panel).toContainText(`${computeDistance(getMarker('K6'), center).toFixed(2)} m`);
    await checkScreen(page, 'stakeout-far');
    await simulator.moveTo(getMarker('K7'));
    await expect(panel).toContainText('On target');
    await getButton(page, 'Marker found').click();
    await expect(page.getByTestId('pair-K7')).toBeVisible();
    await expect(verdict).toContainText('Passed');
    expect(await readRadiusMm(page, 'K5')).toBeLessThan(initialRadiusMm);
    await getButton(page, 'Save and list for stakeout').click();
    await expect(getVisibleText(page, '0 of 3 staked')).toBeVisible();
    await checkScreen(page, 'job');
  });

  await test.step('stake the three corners, nearest first', async () => {
    const designs = [];
    for (const name of ['K5', 'K4', 'K3'])
      designs.push({ name, ...(await readPosition(page.getByTestId(`stakeout-row-${name}`))) });
    await getButton(page, 'Start stakeout').click();
    await selectOption(page, 'Marker to set', 'Concrete post');
    for (const { name, x, y } of designs) {
      await expect(panel).toContainText(`Stakeout ${name}`);
      await simulator.moveTo({ x: x - 0.12, y: y + 0.045, h: 24.6 });
      await expect(panel).toContainText(/North\s*120\s*mm\s*West\s*45\s*mm/);
      if (name === 'K5') await checkScreen(page, 'stakeout-near');
      await simulator.moveTo({ x: x + 0.003, y: y - 0.004, h: 24.6 });
      await expect(panel).toContainText('On target');
      await getButton(page, 'Staked').click();
      await expect(panel).toContainText(`${name} staked, off by 5 mm (north +3, east -4)`);
      await getButton(page, 'Photograph').click();
      await photographMarker(page);
      if (name !== 'K3') await getButton(page, 'Next nearest').click();
    }
    await expect(panel).toContainText('All points are staked');
    await checkScreen(page, 'stakeout-complete');
    await expectStoredPoint(organization, 'K5S', {
      kind: 'staked',
      marker_type: 'concrete',
      design: { ...designs[0], fit_status: 'passed' },
    });
  });

  await test.step('register the lot and split off 80 m²', async () => {
    await openMenuEntry(page, 'Restoration');
    await expect(page.getByTestId('job-list')).toContainText('Superseded');
    await checkScreen(page, 'restoration');
    await getButton(page, 'Back').click();
    await page.getByTestId('menu-Lots').click();
    await checkScreen(page, 'lots-empty');
    await getButton(page, 'Register as a lot').click();
    await page.getByLabel('Lot number').fill('12-3');
    await page.getByLabel('Registered area').fill('２００．００');
    await getButton(page, 'Save').click();
    await expect(page.getByTestId('area-check')).toContainText('(tolerance 1.23)');
    await expect(page.getByTestId('side-K1')).toContainText('Within');
    await checkScreen(page, 'lot');

    await getButton(page, 'Subdivide').click();
    await page.getByLabel('Area to split off').fill('80');
    await expect(page.getByTestId('piece-area-0')).toHaveText('80.00 m²');
    await expect(page.getByLabel('Lot number of (A)')).toHaveValue('12-4');
    await checkScreen(page, 'subdivision');
    const newCorner = await readPosition(page.getByTestId('new-corner-B1'));
    await getButton(page, 'Subdivide and stake out').click();
    await expect(panel).toContainText('Stakeout B1');
    await simulator.moveTo({ ...newCorner, h: 24.6 });
    await expect(panel).toContainText('On target');
    await getButton(page, 'Staked').click();
    await expect(panel).toContainText('B1 staked, off by 0 mm');

    await openMenuEntry(page, 'StakeoutList');
    await expect(getVisibleText(page, '4 of 5 staked')).toBeVisible();
    await expect(page.getByTestId('stakeout-row-B1')).toContainText('No photo');
    await expect(page.getByTestId('stakeout-row-B2')).toContainText('To stake');
    await checkScreen(page, 'stakeout-list');
  });

  await test.step('photograph the markers that have no photo yet', async () => {
    await expect(getVisible(page, 'stakeout-row-K5')).not.toContainText('No photo');
    for (const name of ['B1', 'K1']) {
      await getButton(page, `Photograph ${name}`).click();
      await photographMarker(page);
      await expect(getVisible(page, `stakeout-row-${name}`)).not.toContainText('No photo');
    }
    await expect.poll(() => readServerPhotos(organization)).toHaveLength(10);
    const photos = await readServerPhotos(organization);
    expect(new Set(photos.map(({ point_id, view }) => `${point_id}/${view}`)).size).toBe(10);
  });

  await test.step('print and export the five sheets', async () => {
    await getButton(page, 'Staking record').click();
    const sheets = [
      ['Coordinate list', '座標一覧表', `K1,${getMarker('K1').x.toFixed(3)},${getMarker('K1').y.toFixed(3)}`],
      ['Restoration report', '復元計算書', '総合判定,合格'],
      ['Observation record', '観測記録', 'K7,Fix,2.000'],
      ['Staking record', '杭打ち記録', '+3,-4,5,範囲内'],
      ['Area sheet', '求積表', '地積,80.00'],
    ];
    const printPage = await context.newPage();
    await page.bringToFront();
    for (const [label, title, expectedCells] of sheets) {
      await selectOption(page, 'Sheet', label);
      await expect(page.getByTestId('sheet-preview').contentFrame().locator('h1')).toHaveText(title);
      const [csv, html] = [await downloadSheetCsv(page), await printSheet(page, title)];
      expect(csv.startsWith(`\ufeff${title}\r\n`)).toBe(true);
      expect(csv).toContain(expectedCells);
      for (const output of [csv, html])
        expect(output).toMatch(/平面直角座標系 第(IX|Ⅸ)系[^]*測地成果2024[^]*JPGEO2024/);
      await printPage.setContent(html);
      await printPage.pdf({ path: testInfo.outputPath(`${label}.pdf`), preferCSSPageSize: true });
    }
    await checkScreen(page, 'sheets');
  });
});
