import { buildInsert } from '@/domain/records/recordChanges';
import { buildPointInsert } from '../support/sync/fixtures';
import { answerConfirmation, checkScreen, expect, getButton, getVisibleText, test } from './support/fixtures';
import { countMapPixels, expectMapColor, mapColors, pressMapAt, startMapTool } from './support/map';
import { seedDrawing, seedMap } from './support/mapSeed';
import { expectStoredPoint, fillFields, selectOption, setAntennaHeight } from './support/measurement';
import { connectSimulator } from './support/simulator';

test('a TIN refuses collinear points, is shaded by height and gives the height above it', async ({
  organization,
  openApp,
}) => {
  // The plane H = 20 + 0.1 X.
  const points = {
    G1: { x: 0, y: 0, h: 20 },
    G2: { x: 10, y: 0, h: 21 },
    G3: { x: 20, y: 0, h: 22 },
    G4: { x: 20, y: 20, h: 22 },
    G5: { x: 0, y: 20, h: 20 },
    N1: { x: 10, y: 12 },
  };
  const [lowColor, , , , highColor] = mapColors.light.heightRamp;
  await seedMap(organization, points);
  const page = await openApp('editor');
  await expectMapColor(page, mapColors.light.ink, points.G4);
  await startMapTool(page, 'Build a TIN');
  for (const position of [points.G1, points.G2, points.N1, points.G3]) await pressMapAt(page, position);
  await expect(page.getByTestId('tin-panel')).toContainText(/all on one line.*no height: 1/);
  await expect(getButton(page, 'Save TIN')).toBeDisabled();

  await getButton(page, 'Select all').click();
  await expect(page.getByTestId('tin-panel')).toContainText('Points: 5 · Triangles: 3');
  await getButton(page, 'Show everything').click();
  await checkScreen(page, 'tin-tool');
  await getButton(page, 'Save TIN').click();
  await expect(page.getByTestId('feature-panel')).toContainText(/TIN 1.*H 20\.000.*H 22\.000/);
  await getButton(page, 'Close').click();
  await expectMapColor(page, lowColor, { x: 0.5, y: 10 }, 2);
  await expectMapColor(page, highColor, { x: 19.5, y: 10 }, 2);

  await setAntennaHeight(page);
  const simulator = await connectSimulator(page, { position: { x: 5, y: 8, h: 20.75 }, timeScale: 2 });
  await expect(page.getByTestId('surface-readout')).toContainText('Above TIN 1+0.250 m');
  await simulator.moveTo({ x: 15, y: 8, h: 20.75 });
  await expect(page.getByTestId('surface-readout')).toContainText('Below TIN 1-0.750 m');
  await checkScreen(page, 'tin-readout');
  await simulator.moveTo({ x: 21, y: 8, h: 20.75 });
  await expect(page.getByTestId('surface-readout')).toHaveCount(0);

  await getButton(page, 'Layers').click();
  for (const percent of [80, 60, 40]) {
    await getButton(page, 'Make TIN fainter').click();
    await expect(page.getByTestId('layer-panel')).toContainText(`${percent}%`);
  }
  await checkScreen(page, 'map-layers');
  await getButton(page, 'Layers').click();
  expect(await countMapPixels(page, lowColor, { x: 0.5, y: 10 }, 2)).toBe(0);
});

test('imported surfaces are shaded and give the height above their own faces, each until it is hidden', async ({
  organization,
  openApp,
}) => {
  // A triangulation of the design's vertices would join the low corners and cut through its ridge.
  const design = { vertices: [0, 20, 22, 20, 12, 20, 40, 20, 22, 20, 28, 20], faces: [0, 1, 2, 0, 2, 3] };
  // The plane H = 19 + 0.1 Y.
  const ground = { vertices: [0, 0, 19, 45, 0, 19, 45, 45, 23.5, 0, 45, 23.5], faces: [0, 1, 2, 0, 2, 3] };
  await seedDrawing(organization, {
    layers: [{ name: 'Surfaces' }],
    entities: [
      { type: 'surface', layer: 'Surfaces', name: 'Design', ...design },
      { type: 'surface', layer: 'Surfaces', name: 'Ground', ...ground },
    ],
  });
  const [lowColor, , , , highColor] = mapColors.light.heightRamp;
  const ridge = { x: 20, y: 19.8 };
  const page = await openApp('editor');
  await expectMapColor(page, lowColor, { x: 20, y: 0.8 }, 2);
  await expectMapColor(page, highColor, ridge, 2);

  await connectSimulator(page, { position: { x: 20, y: 24, h: 21.25 }, timeScale: 2 });
  const readouts = page.getByTestId('surface-readout');
  await expect(readouts.first()).toContainText('antenna height');
  await setAntennaHeight(page);
  await expect(readouts).toContainText(['Above Design+0.250 m', 'Below Ground-0.150 m']);
  await readouts.last().click();
  await expect(page.getByTestId('entity-panel')).toContainText(/Ground.*H 19\.000.*H 23\.500/);
  await checkScreen(page, 'surface-readout');

  await getButton(page, 'Close').click();
  await getButton(page, 'Layers').click();
  await getButton(page, /layers of plan\.dxf/i).click();
  await page.getByRole('checkbox', { name: 'Design' }).click();
  await getButton(page, 'Layers').click();
  await expect(readouts).toHaveText([/Below Ground/]);
  await pressMapAt(page, { x: 10, y: 20 });
  await expect(page.getByTestId('entity-panel')).toContainText('Ground');
  expect(await countMapPixels(page, highColor, { x: 10, y: 19.8 }, 2)).toBe(0);
});

test('a TIN correction changes the heights inside its triangles, and is reverted, shared and deleted', async ({
  organization,
  openApp,
  createDevice,
}) => {
  const fix = 'fix' as const;
  const points = {
    B1: { x: 0, y: 0, h: 10, fix },
    B2: { x: 100, y: 0, h: 11, fix },
    B3: { x: 0, y: 100, h: 12, fix },
    Inside: { x: 50, y: 10, h: 20, fix },
    Outside: { x: 70, y: 70, h: 30, fix },
  };
  await seedMap(organization, points);
  const page = await openApp('editor');
  await startMapTool(page, 'TIN correction');
  await expect(getButton(page, 'Add control point')).toBeEnabled();
  await checkScreen(page, 'tin-correction-empty');
  // The offsets lie on the plane 10 mm + 0.2 mm/m × X − 0.4 mm/m × Y.
  for (const [name, knownHeight] of Object.entries({ B1: '10.010', B2: '11.030', B3: '11.970' })) {
    await expect(getButton(page, 'Apply')).toBeDisabled();
    await getButton(page, 'Add control point').click();
    await selectOption(page, 'Measured point', name);
    await fillFields(page, { 'Known height': knownHeight });
    if (name === 'B1') await checkScreen(page, 'tin-control');
    await getButton(page, 'Save').click();
  }
  await expect(page.getByRole('row', { name: /Inside/ })).toHaveText('Inside20.000+1620.016');
  await expect(page.getByRole('row', { name: /Outside/ })).toContainText('Uncorrected');
  await getButton(page, 'Apply').click();
  await expectStoredPoint(organization, 'Inside', { h: 20.016, tin_correction: { offset: 0.016 } });
  await expectStoredPoint(organization, 'Outside', { h: 30 });
  await checkScreen(page, 'tin-correction');

  await getButton(page, 'Back').click();
  await pressMapAt(page, points.Outside);
  await expect(getVisibleText(page, /Uncorrected: this point is outside/)).toBeVisible();
  await pressMapAt(page, points.Inside);
  await expect(page.getByTestId('point-h')).toHaveText('20.016');

  await startMapTool(page, 'TIN correction');
  await getButton(page, 'Revert').click();
  await expect(getVisibleText(page, 'Not applied yet: 4')).toBeVisible();
  await expectStoredPoint(organization, 'Inside', { h: 20 });

  await getButton(page, 'Apply').click();
  await expectStoredPoint(organization, 'Inside', { h: 20.016 });
  const sharedPoint = { x: 10, y: 10, h: 15, fix };
  await organization.seedRecords('colleague', [
    buildPointInsert('C1', sharedPoint, organization.sectionScope),
  ]);
  const colleaguePage = await openApp('colleague', 'tin-correction', await createDevice());
  await expect(getVisibleText(colleaguePage, 'Only Endo can change these control points')).toBeVisible();
  await expect(getButton(colleaguePage, 'Delete correction')).toHaveCount(0);
  await getButton(colleaguePage, 'Apply').click();
  await expectStoredPoint(organization, 'C1', { h: 15.008 });
  const colleagueStatus = colleaguePage.getByTestId('correction-status');
  await expect(colleagueStatus).toContainText(/In effect.*Only Endo/s);
  await getButton(page, 'Revert').click();
  await expect(colleagueStatus).toContainText(/Not in effect.*still include it: 1\./s);
  await checkScreen(colleaguePage, 'tin-correction-reverted');
  await getButton(page, 'Apply').click();
  await expect(colleagueStatus).toContainText('In effect');

  await getButton(page, 'Delete correction').click();
  await answerConfirmation(page, 'delete-correction');
  await expectStoredPoint(organization, 'Inside', { h: 20 });
  await getButton(colleaguePage, 'Back').click();
  await pressMapAt(colleaguePage, sharedPoint);
  await expect(getVisibleText(colleaguePage, '+8 mm')).toBeVisible();
  await getButton(colleaguePage, 'Revert').click();
  await expectStoredPoint(organization, 'C1', { h: 15 });
});

test('the live height, a design surface and the stake all include the applied TIN correction', async ({
  organization,
  openApp,
}) => {
  const corners = { D1: { x: 0, y: 0, h: 20 }, D2: { x: 90, y: 0, h: 20 }, D3: { x: 0, y: 90, h: 20 } };
  const target = { x: 30, y: 20, h: 20 };
  const tin_correction = { correction_id: 'correction', offset: 0.08 };
  const controls = Object.fromEntries(
    Object.entries(corners).map(([name, corner]) => [
      `${name}M`,
      { ...corner, h: 19.92, fix: 'fix' as const },
    ]),
  );
  await seedMap(
    organization,
    { ...corners, ...controls, Target: target, B1: { x: 9, y: 9, h: 5, fix: 'fix', tin_correction } },
    [{ name: 'Design', type: 'tin', vertex_ids: Object.keys(corners) }],
  );
  // The stored offsets predate a correction of the controls' antenna height by 0.2 m.
  const control_points = Object.entries(corners).map(([name, corner]) => ({
    ...corner,
    name,
    point_id: `${name}M`,
    offset: 0.28,
  }));
  await organization.seedRecords('colleague', [
    buildInsert('tin_corrections', organization.sectionScope, { name: 'C', control_points }, 'correction'),
  ]);
  const page = await openApp('editor');
  await setAntennaHeight(page);
  await connectSimulator(page, { position: { ...target, h: 19.95 } });
  await expect(page.getByTestId('surface-readout')).toContainText('Above Design+0.030 m');
  await startMapTool(page, 'Stakeout');
  await pressMapAt(page, target);
  const panel = page.getByTestId('stakeout-panel');
  await expect(panel).toContainText('0.030 m above the design height · TIN-corrected');
  await getButton(page, 'Staked').click();
  await expect(panel).toContainText('Off by 0 mm (N 0, E 0), H +30');
  await checkScreen(page, 'stakeout-height');
  await expectStoredPoint(organization, 'TargetS', { h: 20.03, tin_correction });
});
