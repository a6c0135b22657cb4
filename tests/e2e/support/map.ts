import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { CameraCommand, MapCommand } from '@/types/mapProtocol';
import type { PlanePosition } from '@/types/primitives';
import { Viewport } from '@/webview/map/Viewport';

export { mapColors } from '@/theme/mapColors';

const COLOR_TOLERANCE = 24;

export function getMapFrame(page: Page) {
  return page.getByTestId('map-page').contentFrame();
}

function waitForTwoFrames() {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

/** Waits until the map has drawn and its camera is at rest. */
export async function waitForMap(page: Page) {
  const body = getMapFrame(page).locator('body');
  let json: string | null = null;
  async function isViewportUnchanged() {
    const previousJson = json;
    await page.evaluate(waitForTwoFrames);
    await body.evaluate(waitForTwoFrames);
    json = await body.getAttribute('data-viewport');
    return Boolean(json) && json === previousJson;
  }
  await expect.poll(isViewportUnchanged, { message: 'the map is at rest', intervals: [0] }).toBe(true);
  const { center, pixelsPerMeter, width, height } = JSON.parse(json!) as Viewport;
  return new Viewport(center, pixelsPerMeter, width, height);
}

/** Replaces the drags and pinches with which a user brings something into view. */
export async function moveMapCamera(page: Page, command: CameraCommand) {
  await waitForMap(page);
  const message = JSON.stringify({ type: 'moveCamera', command } satisfies MapCommand);
  await page
    .getByTestId('map-page')
    .evaluate((frame: HTMLIFrameElement, json) => frame.contentWindow!.postMessage(json, '*'), message);
}

/** The pixel of the page at which the map shows plane coordinates. */
export async function getMapPixel(page: Page, position: PlanePosition) {
  const { left, top } = (await waitForMap(page)).toScreen(position);
  const frameBox = (await page.getByTestId('map-page').boundingBox())!;
  return [frameBox.x + left, frameBox.y + top] as const;
}

/** Clicks at plane coordinates, after panning to them if they are out of view or covered. */
export async function pressMapAt(page: Page, { x, y }: PlanePosition) {
  await moveMapCamera(page, { type: 'reveal', position: { x, y } });
  await page.mouse.click(...(await getMapPixel(page, { x, y })));
}

/** Counts the screen's pixels of a #RRGGBB colour within `radius` pixels of `position`, or else on the whole map. */
export async function countMapPixels(page: Page, color: string, position?: PlanePosition, radius = 8) {
  const [left, top] = await getMapPixel(page, position ?? { x: 0, y: 0 });
  const clip = position
    ? { x: left - radius, y: top - radius, width: 2 * radius, height: 2 * radius }
    : (await page.getByTestId('map-page').boundingBox())!;
  const { data } = PNG.sync.read(await page.screenshot({ clip }));
  const channels = [...Buffer.from(color.slice(1), 'hex')];
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (channels.every((channel, index) => Math.abs(data[offset + index] - channel) <= COLOR_TOLERANCE))
      pixelCount += 1;
  }
  return pixelCount;
}

/** Waits until the map shows `color` within `radius` pixels of `position`. */
export async function expectMapColor(page: Page, color: string, position: PlanePosition, radius?: number) {
  const message = `${color} at X ${position.x}, Y ${position.y}`;
  await expect(async () =>
    expect(await countMapPixels(page, color, position, radius), message).toBeGreaterThan(0),
  ).toPass({ timeout: 30_000 });
}

/** Starts a tool, or opens a screen, by its label in the map's tool menu. */
export async function startMapTool(page: Page, label: string | RegExp) {
  await page.getByTestId('map-tools').click();
  await page.getByTestId('map-tool-menu').getByRole('button', { name: label, exact: true }).click();
}
