import { downloadFile } from './support/downloadFile';
import { answerConfirmation, checkScreen, expect, getButton, getVisibleText, test } from './support/fixtures';
import { countMapPixels, expectMapColor, mapColors, pressMapAt, startMapTool } from './support/map';
import { readStoredFeatures, seedDrawing, seedMap } from './support/mapSeed';
import { expectStoredPoint, fillFields, setAntennaHeight } from './support/measurement';
import { connectSimulator } from './support/simulator';
import { waitForStorageWrites } from './support/storage';

const POINTS = {
  K1: { x: 0, y: 0, h: 20 },
  K2: { x: 20, y: 0 },
  K3: { x: 20, y: 10 },
  K4: { x: 0, y: 10 },
  K5: { x: 26, y: 5 },
};
const { K1, K2, K3, K4, K5 } = POINTS;

test('a polygon is drawn across a restart, edited and deleted', async ({ organization, openApp }) => {
  await seedMap(organization, POINTS);
  const page = await openApp('editor');
  const vertices = page.getByTestId('draft-panel').getByRole('radio');
  await expectMapColor(page, mapColors.light.ink, K5);
  await page.getByTestId('map-tools').click();
  await checkScreen(page, 'map-tools');
  await getButton(page, 'Draw a polygon').click();

  await pressMapAt(page, { x: 10, y: 5 });
  await expect(getVisibleText(page, 'No point or vertex there')).toBeVisible();
  for (const position of [{ x: 0.4, y: -0.3 }, K2, K4, K3]) await pressMapAt(page, position);
  await expect(getVisibleText(page, /Sides cross or overlap/)).toBeVisible();
  await expect(getButton(page, 'Finish')).toBeDisabled();

  await waitForStorageWrites(page);
  await page.reload();
  await expect(getButton(page, /Polygon not finished/)).toBeVisible();
  await checkScreen(page, 'draft-reminder');
  await getButton(page, /Polygon not finished/).click();
  await expect(vertices).toHaveText(['K1', 'K2', 'K4', 'K3']);
  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo').click();
  for (const position of [K3, K4]) await pressMapAt(page, position);
  await expect(page.getByTestId('draft-panel')).toContainText(/60\.000 m.*200\.00 m²/);
  await getButton(page, 'Show everything').click();
  await expectMapColor(page, mapColors.light.selection, { x: 5, y: 10 }, 2);
  await checkScreen(page, 'draft');
  await getButton(page, 'Cancel drawing').click();
  await answerConfirmation(page, 'confirm-draft-discard', 'Keep editing');
  await pressMapAt(page, K1);
  await expect(page.getByTestId('feature-panel')).toContainText(/Polygon 1.*200\.00 m²/);

  await getButton(page, 'Edit vertices').click();
  await vertices.getByText('K2').click();
  await getButton(page, 'Choose a point from the list').click();
  await checkScreen(page, 'vertex-picker');
  await getButton(page, /^K5 /).click();
  await getButton(page, 'Finish').click();
  await expect(page.getByTestId('feature-panel')).toContainText('230.00 m²');
  await getButton(page, 'Edit name and attributes').click();
  await fillFields(page, { Name: 'Yard' });
  await getButton(page, 'Save').click();
  await expect
    .poll(() => readStoredFeatures(organization))
    .toMatchObject([{ name: 'Yard', type: 'polygon', vertex_ids: ['K1', 'K2', 'K5', 'K3', 'K4'] }]);
  await getButton(page, 'Show everything').click();
  await checkScreen(page, 'feature');

  await getButton(page, 'Delete').click();
  await answerConfirmation(page, 'delete-feature');
  await expect.poll(() => readStoredFeatures(organization)).toEqual([]);
  expect(await countMapPixels(page, mapColors.light.accent, { x: 5, y: 10 })).toBe(0);
});

test('a pipe runs from an existing point to a measured one, and is exported', async ({
  organization,
  openApp,
}) => {
  await seedMap(organization, POINTS);
  const page = await openApp('editor');
  await expectMapColor(page, mapColors.light.ink, K5);
  await setAntennaHeight(page);
  await connectSimulator(page, { position: { x: 12, y: 5, h: 19.87 } });
  await startMapTool(page, 'Draw a pipe');
  await pressMapAt(page, K1);
  await expect(page.getByTestId('draft-panel').getByRole('radio')).toHaveText(['K1']);
  await getButton(page, 'Measure vertex').click();
  await expect(page.getByTestId('draft-panel')).toContainText('13.000 m');

  await getButton(page, 'Finish').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Required')).toBeVisible();
  await checkScreen(page, 'pipe-dialog');
  await fillFields(page, { Diameter: '２００' });
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('feature-panel')).toContainText(/200 mm.*K1 → P113\.000-10\.0/);
  await getButton(page, 'Close').click();
  await getButton(page, 'Show everything').click();
  await expectMapColor(page, mapColors.light.pipe, { x: 6, y: 2.5 });
  await expect
    .poll(() => readStoredFeatures(organization))
    .toMatchObject([{ type: 'pipe', pipe_diameter_mm: 200, vertex_ids: ['K1', expect.any(String)] }]);

  await startMapTool(page, 'Export');
  const invertSwitch = page.getByRole('switch', { name: 'Pipe heights are inverts' });
  const downloadXml = async () =>
    Buffer.from(await downloadFile(page.getByTestId('confirm-export'))).toString();
  await expect(page.getByTestId('diagnostics')).toContainText('without a diameter');
  await expect(invertSwitch).toBeHidden();
  await page.getByRole('radio', { name: /^LandXML/ }).click();
  expect(await downloadXml()).toMatch(/<PlanFeature .*desc="φ200"/);
  await invertSwitch.click();
  expect(await downloadXml()).toMatch(/<Invert elev="20.000000"[^]*<CircPipe diameter="200"/);
  await checkScreen(page, 'export-pipes');
});

test('a line snaps to the exact vertices of a drawing, except on a hidden CAD layer', async ({
  organization,
  openApp,
}) => {
  await seedDrawing(organization, {
    layers: [
      { name: 'Wall', color: 0xff0000 },
      { name: 'Kerb', color: 0x0000ff },
    ],
    entities: [
      {
        type: 'polyline',
        layer: 'Wall',
        isClosed: false,
        vertices: [1.234, 2.345, NaN, 21.234, 17.345, 7.5],
      },
      { type: 'point', layer: 'Kerb', x: 20, y: 3 },
    ],
  });
  const page = await openApp('editor');
  await expectMapColor(page, '#0000FF', { x: 20, y: 3 });
  await getButton(page, 'Layers').click();
  await getButton(page, /^CAD layers of/).click();
  await page.getByRole('checkbox', { name: 'Kerb' }).click();
  await checkScreen(page, 'map-cad-layers');
  await getButton(page, 'Layers').click();
  expect(await countMapPixels(page, '#0000FF', { x: 20, y: 3 })).toBe(0);

  await startMapTool(page, 'Draw a line');
  for (const position of [
    { x: 1, y: 2 },
    { x: 20, y: 3 },
    { x: 21, y: 17 },
  ])
    await pressMapAt(page, position);
  await expect(page.getByTestId('draft-panel')).toContainText('25.000 m');
  await getButton(page, 'Finish').click();
  await expectStoredPoint(organization, 'V1', { x: 1.234, y: 2.345 });
  await expectStoredPoint(organization, 'V2', { x: 21.234, y: 17.345, h: 7.5 });
});

test('a colleague cannot change a feature, and edits a duplicate instead', async ({
  organization,
  openApp,
}) => {
  await seedMap(organization, POINTS, [{ name: 'Fence', type: 'line', vertex_ids: ['K2', 'K3', 'K4'] }]);
  const page = await openApp('colleague');
  await expectMapColor(page, mapColors.light.ink, { x: 20, y: 5 }, 2);
  await pressMapAt(page, { x: 20, y: 5 });
  await expect(page.getByTestId('feature-panel')).toContainText('Only Endo can change this feature');
  await expect(getButton(page, 'Edit vertices')).toHaveCount(0);
  await getButton(page, 'Duplicate').click();
  await getButton(page, 'Edit vertices').click();
  await getButton(page, 'Remove the selected vertex').click();
  await getButton(page, 'Reverse direction').click();
  await getButton(page, 'Finish').click();
  await expect
    .poll(() => readStoredFeatures(organization))
    .toMatchObject([
      { name: 'Fence', vertex_ids: ['K2', 'K3', 'K4'] },
      { name: 'Fence-copy1', vertex_ids: ['K3', 'K2'], owner_id: organization.getMemberId('colleague') },
    ]);
});
