import { PNG } from 'pngjs';
import { projectToGeographic } from '@/domain/geodesy/planeProjection';
import { checkScreen, expect, getButton, getVisibleText, test } from './support/fixtures';
import {
  countMapPixels,
  expectMapColor,
  getMapFrame,
  getMapPixel,
  mapColors,
  moveMapCamera,
  pressMapAt,
  waitForMap,
} from './support/map';
import { seedMap } from './support/mapSeed';
import { connectSimulator } from './support/simulator';
import { waitForStorageWrites } from './support/storage';

const { danger, ink, pipe, selection } = mapColors.light;
const POINTS = {
  T1: { x: 0, y: 0, kind: 'control' },
  K1: { x: 30, y: 0 },
  K2: { x: 30, y: 20 },
  K3: { x: 0, y: 20 },
  S3: { x: 0.004, y: 20.006, kind: 'staked' },
} as const;
const FEATURES = [
  { name: 'Fence', type: 'line' as const, vertex_ids: ['K1', 'K2'] },
  { name: 'Main', type: 'pipe' as const, vertex_ids: ['T1', 'K1'], pipe_diameter_mm: 150 },
];
const ON_PIPE = { x: 8, y: 0 };

test('a viewer sees the survey north up, inspects it, hides a layer and follows the position', async ({
  organization,
  openApp,
}) => {
  const page = await openApp('viewer');
  await expect(getVisibleText(page, 'Nothing surveyed here yet')).toBeVisible();
  await checkScreen(page, 'map-empty');

  await seedMap(organization, POINTS, FEATURES);
  await expectMapColor(page, danger, POINTS.T1);
  await expectMapColor(page, ink, { x: 30, y: 5 }, 2);
  await expectMapColor(page, pipe, ON_PIPE);
  const [originLeft, originTop] = await getMapPixel(page, POINTS.T1);
  const [cornerLeft, cornerTop] = await getMapPixel(page, POINTS.K2);
  expect([cornerLeft > originLeft, cornerTop < originTop]).toEqual([true, true]);

  await pressMapAt(page, POINTS.K3);
  await expect(getVisibleText(page, 'Which point?')).toBeVisible();
  await checkScreen(page, 'map-overlap');
  await getButton(page, /^S3 /).click();
  await expect(page.getByTestId('point-y')).toHaveText('20.006');
  await expectMapColor(page, selection, POINTS.S3, 14);
  await checkScreen(page, 'map-point');

  await pressMapAt(page, ON_PIPE);
  await expect(page.getByTestId('feature-panel')).toContainText(/30\.000 m.*150 mm/);
  await expect(
    page.getByTestId('feature-panel').getByRole('button', { name: /Edit|Delete|Duplicate/ }),
  ).toHaveCount(0);
  await getButton(page, 'Close').click();
  await page.getByTestId('map-tools').click();
  await expect(page.getByTestId('map-tool-menu')).not.toContainText('Draw');
  await getButton(page, 'Close').click();

  await getButton(page, 'Layers').click();
  await page.getByRole('checkbox', { name: 'Pipes' }).click();
  await waitForStorageWrites(page);
  await page.reload();
  await expectMapColor(page, danger, POINTS.T1);
  expect(await countMapPixels(page, pipe, ON_PIPE)).toBe(0);

  const simulator = await connectSimulator(page, { position: { x: 15, y: 10, h: 20 }, timeScale: 2 });
  await expectMapColor(page, selection, { x: 15, y: 10 }, 2);
  await getButton(page, 'Follow my position').click();
  await simulator.moveTo({ x: 400, y: -300, h: 20 });
  await expect.poll(async () => (await waitForMap(page)).center.y).toBeCloseTo(-300, 1);
  await expectMapColor(page, selection, { x: 400, y: -300 }, 2);
  await getButton(page, 'Show everything').click();
  await expect(getButton(page, 'Follow my position')).toBeVisible();
  await expectMapColor(page, danger, POINTS.T1);

  // The northing of a drawing in UTM coordinates.
  await moveMapCamera(page, { type: 'centerOn', center: { x: 3_990_000, y: 420_000 } });
  await expect.poll(async () => (await waitForMap(page)).center.x).toBeCloseTo(3_990_000, -2);
  await getButton(page, 'Show everything').click();
  await expectMapColor(page, danger, POINTS.T1);
});

test('on a PC the map, the table and the details share one selection', async ({
  page,
  organization,
  openApp,
}) => {
  await seedMap(organization, POINTS, FEATURES);
  await page.setViewportSize({ width: 1440, height: 900 });
  await openApp('editor');
  await expectMapColor(page, danger, POINTS.T1);
  await getButton(page, 'Zoom out').click();

  await page.mouse.move(...(await getMapPixel(page, { x: 12.5, y: 7.5 })));
  await expect(getMapFrame(page).locator('#pointer-readout')).toHaveText(/X 12\.[3-6]\d?\s+Y 7\.[3-6]\d?$/);

  await page.keyboard.down('Shift');
  await page.mouse.move(...(await getMapPixel(page, { x: 34, y: -4 })));
  await page.mouse.down();
  await page.mouse.move(...(await getMapPixel(page, { x: 25, y: 24 })), { steps: 3 });
  await page.mouse.up();
  await expect(page.getByTestId('selection-panel')).toContainText('Selected points: 2');
  await pressMapAt(page, POINTS.T1);
  await page.keyboard.up('Shift');
  await expect(page.getByTestId('selection-panel')).toContainText('Selected points: 3');
  await expect(page.getByRole('checkbox', { name: 'Select K2' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Select K3' })).not.toBeChecked();
  await checkScreen(page, 'map-selection');

  // The map's frame has the focus here, and the app's document after the click on the table.
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('section-overview')).toContainText('φ150 · 30.000 m');
  await page.getByTestId('point-table').getByText('K2', { exact: true }).click();
  await expectMapColor(page, selection, POINTS.K2, 14);
  await expect(page.getByTestId('point-x')).toHaveText('30.000');
  await page.keyboard.press('Control+a');
  await expect(page.getByTestId('selection-panel')).toContainText('Selected points: 5');

  await page.keyboard.press('l');
  for (const name of ['K3', 'T1', 'K2'])
    await page.getByTestId('point-table').getByText(name, { exact: true }).click();
  await page.keyboard.press('Control+z');
  await pressMapAt(page, POINTS.K1);
  await expect(page.getByTestId('draft-panel')).toContainText('50.000 m');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('feature-panel')).toContainText(/Line 1.*50\.000 m/);

  await page.keyboard.press('Escape');
  await getButton(page, 'Keyboard shortcuts').click();
  await expect(page.getByRole('dialog')).toContainText('Draw a polygon');
  await checkScreen(page, 'map-shortcuts');
});

test('survey data stays in view over a basemap, and when its style or tiles fail', async ({
  page,
  organization,
  openApp,
}) => {
  const tile = new PNG({ width: 256, height: 256 });
  tile.data.fill(Buffer.from('336633ff', 'hex'));
  const source = {
    type: 'raster',
    tileSize: 256,
    tiles: ['https://api.mapbox.com/tiles/{z}/{x}/{y}.png'],
    attribution: '© Test imagery',
  };
  // 130 km east of the zone's origin, grid north is 0.85° from true north: 3 px at 200 px from the centre.
  const landmark = { x: 200, y: 130_000 };
  const { lat, lon } = projectToGeographic(9, landmark);
  const style = {
    version: 8,
    sources: {
      imagery: source,
      landmark: { type: 'geojson', data: { type: 'Point', coordinates: [lon, lat] } },
    },
    layers: [{ id: 'imagery', type: 'raster', source: 'imagery' }] as object[],
  };
  const failedUrls: string[] = [];
  let hasTiles = false;
  await page.context().route(/mapbox\.com/, (route) => {
    const url = route.request().url();
    const headers = { 'access-control-allow-origin': '*' };
    if (url.includes('/satellite-v9')) return route.fulfill({ headers, json: style });
    if (url.includes('/tiles/') && hasTiles)
      return route.fulfill({ headers, contentType: 'image/png', body: PNG.sync.write(tile) });
    failedUrls.push(url);
    return route.abort();
  });
  await page.addInitScript(() => (globalThis.mapboxTokenForTest = 'pk.test'));
  await seedMap(organization, POINTS, FEATURES);
  await openApp('editor');

  async function selectBasemap(name: string) {
    await getButton(page, 'Layers').click();
    await page.getByRole('radio', { name }).click();
    if (name === 'Grid') await checkScreen(page, 'map-basemaps');
    await getButton(page, 'Layers').click();
  }

  await expect.poll(() => failedUrls.join()).toContain('/streets-v11');
  await expectMapColor(page, pipe, ON_PIPE);
  await selectBasemap('Satellite');
  await expect.poll(() => failedUrls.join()).toContain('/tiles/');
  await expectMapColor(page, mapColors.dark.pipe, ON_PIPE);

  hasTiles = true;
  style.layers.push({
    id: 'landmark',
    type: 'circle',
    source: 'landmark',
    paint: { 'circle-color': '#FF00FF', 'circle-radius': 2 },
  });
  await selectBasemap('Grid');
  await selectBasemap('Satellite');
  await expectMapColor(page, '#336633', { x: 15, y: 10 });
  await expectMapColor(page, mapColors.dark.pipe, ON_PIPE);
  await expect(getMapFrame(page).getByText('© Test imagery')).toBeAttached();
  await checkScreen(page, 'map-satellite');

  await moveMapCamera(page, { type: 'centerOn', center: { ...landmark, x: 0 }, pixelsPerMeter: 1 });
  await expectMapColor(page, '#FF00FF', landmark, 1);
});
