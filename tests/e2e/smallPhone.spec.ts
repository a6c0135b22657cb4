import type { Locator } from '@playwright/test';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import {
  expectMapColor,
  getMapFrame,
  getMapPixel,
  mapColors,
  pressMapAt,
  startMapTool,
  waitForMap,
} from './support/map';
import { seedDrawing, seedMap } from './support/mapSeed';
import { expectStoredPoint, selectOption, setAntennaHeight } from './support/measurement';
import { connectSimulator } from './support/simulator';
import { dragFingers } from './support/touch';

const PORTRAIT = { width: 360, height: 640 };
const LANDSCAPE = { width: 640, height: 360 };

test.use({ viewport: PORTRAIT, hasTouch: true });

for (const hasWebGl of [true, false]) {
  test(`the map follows a pinch, a drag and a tap ${hasWebGl ? 'with' : 'without'} WebGL`, async ({
    page,
    organization,
    openApp,
  }) => {
    const points = {
      K1: { x: 0, y: 0 },
      T1: { x: 20, y: 20, kind: 'control' },
      K2: { x: 40, y: 40 },
    } as const;
    await seedMap(organization, points);
    if (!hasWebGl) {
      await page.addInitScript(() => {
        HTMLCanvasElement.prototype.getContext = new Proxy(HTMLCanvasElement.prototype.getContext, {
          apply: (getContext, canvas, parameters) =>
            parameters[0] === '2d' ? Reflect.apply(getContext, canvas, parameters) : null,
        });
      });
    }
    await openApp('editor');
    await expectMapColor(page, mapColors.light.danger, points.T1);
    await expect(getMapFrame(page).locator('.mapboxgl-canvas')).toHaveCount(Number(hasWebGl));

    const initialScale = (await waitForMap(page)).pixelsPerMeter;
    const [left, top] = await getMapPixel(page, points.T1);
    await dragFingers(
      page,
      [-1, 1].map((sign) => ({ start: [left + sign * 30, top], end: [left + sign * 90, top] })),
    );
    expect((await waitForMap(page)).pixelsPerMeter).toBeGreaterThan(2 * initialScale);
    await expectMapColor(page, mapColors.light.danger, points.T1);

    await page.touchscreen.tap(left, top);
    await expect(page.getByTestId('point-x')).toHaveText('20.000');
    await getButton(page, 'Close').click();
    const initialCenter = (await waitForMap(page)).center;
    await dragFingers(page, [{ start: [left, top], end: [left + 60, top] }]);
    expect((await waitForMap(page)).center.y).toBeLessThan(initialCenter.y - 0.1);
  });
}

test('stakes a vertex of a drawing with the whole readout in view, upright and sideways', async ({
  organization,
  openApp,
}) => {
  const vertex = { x: 30, y: 20 };
  await seedDrawing(organization, {
    layers: [{ name: 'Wall', color: 0xff0000 }],
    entities: [
      { type: 'polyline', layer: 'Wall', isClosed: false, vertices: [1, 2, NaN, vertex.x, vertex.y, 20.1] },
    ],
  });
  const page = await openApp('editor');
  const panel = page.getByTestId('stakeout-panel');
  await setAntennaHeight(page);
  expect((await page.getByTestId('measure-point').boundingBox())!.y).toBeGreaterThan(PORTRAIT.height / 2);
  const simulator = await connectSimulator(page, { position: { x: 29.95, y: 20, h: 20 } });
  await startMapTool(page, 'Stakeout');
  await pressMapAt(page, vertex);
  await expect(panel).toContainText(/North\s*50\s*mm/);

  async function expectReadoutInView(...otherLocators: Locator[]) {
    for (const viewport of [PORTRAIT, LANDSCAPE]) {
      await page.setViewportSize(viewport);
      await waitForMap(page);
      for (const locator of [
        page.getByTestId('stakeout-guidance'),
        getVisibleText(page, '0.100 m below the design height'),
        getButton(page, /^Marker to set:/),
        page.getByTestId('accuracy-badge'),
        ...otherLocators,
      ])
        await expect(locator).toBeInViewport({ ratio: 1 });
    }
  }

  const result = page.getByTestId('stake-result');
  await expectReadoutInView(getButton(page, 'Staked'));
  await selectOption(page, 'Marker to set', 'Concrete post');
  await getButton(page, 'Staked').click();
  await expect(result).toContainText(/Over 20 mm.*Off by 50 mm/);
  await expectReadoutInView(result, getButton(page, 'Staked'));
  await simulator.moveTo({ ...vertex, h: 20 });
  await getButton(page, 'Staked').click();
  await expect(result).toContainText('Off by 0 mm');
  await expectReadoutInView(result, getButton(page, 'Record again'), getButton(page, 'Photograph'));
  await expectStoredPoint(organization, 'VertexS2', { ...vertex, design: vertex, marker_type: 'concrete' });
});
