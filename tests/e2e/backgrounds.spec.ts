import type { Page } from '@playwright/test';
import { writeArrayBuffer } from 'geotiff';
import { PNG } from 'pngjs';
import type { PlanePosition } from '@/types/primitives';
import { drawMarkedImage, findColorRegion } from '../support/markedImage';
import { chooseFiles } from './support/chooseFiles';
import {
  answerConfirmation,
  checkScreen,
  expect,
  getButton,
  getVisibleText,
  openMenuEntry,
  test,
} from './support/fixtures';
import { countMapPixels, getMapPixel, moveMapCamera } from './support/map';
import { seedMap } from './support/mapSeed';
import { selectOption } from './support/measurement';

const CLIP_RADIUS = 40;
/** Of a 400 × 300 image with pixels of 0.1 m, whose upper left corner is at X −13300, Y 7600. */
const MARK_POSITION = { x: -13322, y: 7631 };
const MARKED_IMAGE = drawMarkedImage(400, 300, 310, 220);

/** At 20 px/m one screen pixel is half a pixel of the image. */
async function expectMarkOnMap(page: Page, position: PlanePosition, pixelsPerMeter = 20) {
  await expect(async () => {
    await moveMapCamera(page, {
      type: 'centerOn',
      center: { x: position.x + 1, y: position.y + 2 },
      pixelsPerMeter,
    });
    const [expectedLeft, expectedTop] = await getMapPixel(page, position);
    const [x, y] = [expectedLeft, expectedTop].map((value) => Math.round(value) - CLIP_RADIUS);
    const clip = { x, y, width: 2 * CLIP_RADIUS, height: 2 * CLIP_RADIUS };
    const { left, top } = findColorRegion(PNG.sync.read(await page.screenshot({ clip })), 'red');
    expect(Math.hypot(x + left - expectedLeft, y + top - expectedTop)).toBeLessThan(1);
  }).toPass({ timeout: 60_000 });
}

function buildGeoTiff(epsgCode: number) {
  return writeArrayBuffer(Uint8Array.from(MARKED_IMAGE.data.filter((_, index) => index % 4 < 3)), {
    width: 400,
    height: 300,
    ModelPixelScale: [0.1, 0.1, 0],
    ModelTiepoint: [0, 0, 0, 7600, -13300, 0],
    GTModelTypeGeoKey: 1,
    ProjectedCSTypeGeoKey: epsgCode,
  });
}

test('shows a GeoTIFF at its coordinates to every member, also offline after a restart', async ({
  openApp,
  createDevice,
  baseURL,
}) => {
  const geoTiff = buildGeoTiff(6677);
  const editor = await openApp('editor');
  await openMenuEntry(editor, 'Backgrounds');
  await checkScreen(editor, 'backgrounds-empty');
  await getButton(editor, /Add an orthomosaic/).click();
  await chooseFiles(editor, 'Choose files', { 'Flight.tif': new Uint8Array(geoTiff, 0, 5000) });
  await expect(getVisibleText(editor, /The image cannot be read/)).toBeVisible();
  await checkScreen(editor, 'background-chooser');
  await chooseFiles(editor, 'Choose files', { 'Flight.tif': new Uint8Array(geoTiff) });
  await expect(getVisibleText(editor, '40.0 × 30.0 m')).toBeVisible();
  await checkScreen(editor, 'background-placed');
  await getButton(editor, 'Add to map').click();
  await expectMarkOnMap(editor, MARK_POSITION);

  const viewer = await openApp('viewer', 'map', await createDevice());
  await expectMarkOnMap(viewer, MARK_POSITION);
  await viewer.context().route(
    ({ origin }) => origin !== baseURL,
    (route) => route.abort(),
  );
  await viewer.reload();
  await expectMarkOnMap(viewer, MARK_POSITION);

  const pollOpaquePixels = () => expect.poll(() => countMapPixels(viewer, '#0000FF'));
  await getButton(viewer, 'Layers').click();
  const [decreaseButton, increaseButton] = await viewer.getByRole('button', { name: /Flight/ }).all();
  await decreaseButton.click();
  await pollOpaquePixels().toBe(0);
  await increaseButton.click();
  await pollOpaquePixels().toBeGreaterThan(10_000);
  await viewer.getByRole('checkbox', { name: 'Flight' }).click();
  await pollOpaquePixels().toBe(0);
  await openMenuEntry(viewer, 'Backgrounds');
  await expect(viewer.getByTestId('background-card')).toContainText('On this device');
  await expect(getButton(viewer, /Delete|Add an orthomosaic/)).toBeHidden();
  await getButton(viewer, 'Show on map').click();
  await pollOpaquePixels().toBeGreaterThan(10_000);

  await openMenuEntry(editor, 'Backgrounds');
  await checkScreen(editor, 'backgrounds');
  await getButton(editor, 'Delete').click();
  await answerConfirmation(editor, 'delete-background');
  await expect(getVisibleText(editor, 'No backgrounds')).toBeVisible();
});

test('reduces a large image with a world file, and refuses Tokyo Datum', async ({
  organization,
  openApp,
}) => {
  await seedMap(organization, { T1: { x: -13215, y: 7804.8 } });
  const image = drawMarkedImage(8192, 600, 8000, 440, 8);
  image.data.fill(0, 0, 8192 * 4 * 10);
  const page = await openApp('editor', 'backgrounds/orthomosaic');
  const files = { 'Road.png': PNG.sync.write(image, { filterType: 0 }) };
  await chooseFiles(page, 'Choose files', files);
  await expect(getVisibleText(page, /This image has no position/)).toBeVisible();
  await getButton(page, 'Choose other files').click();
  await chooseFiles(page, 'Choose files', {
    ...files,
    'Road.pgw': '0.05\n0\n0\n-0.05\n7600.025\n-13300.025',
  });
  await expect(getButton(page, 'Add to map')).toBeDisabled();
  await selectOption(page, 'Coordinate system', 'Tokyo Datum');
  await expect(getVisibleText(page, /about 450 m off/)).toBeVisible();
  await expect(getButton(page, 'Add to map')).toBeDisabled();
  await checkScreen(page, 'background-refused');
  await selectOption(page, 'Coordinate system', 'Zone 9');
  await expect(getVisibleText(page, '10.0 cm')).toBeVisible();
  await getButton(page, 'Add to map').click();
  await expect(page.getByRole('dialog')).toContainText('The nearest is 100 m from its centre');
  await checkScreen(page, 'background-distant');
  await getButton(page, 'Add anyway').click();
  await expectMarkOnMap(page, { x: -13322, y: 8000 });
});

test('places a JGD2000 image only once the user states that it is in the site’s coordinates', async ({
  openApp,
}) => {
  const page = await openApp('editor', 'backgrounds/orthomosaic');
  await chooseFiles(page, 'Choose files', { 'Flight.tif': new Uint8Array(buildGeoTiff(2451)) });
  await expect(getButton(page, 'Place by two known points')).toBeVisible();
  await expect(getButton(page, 'Add to map')).toBeDisabled();
  await checkScreen(page, 'background-other-datum');
  await page.getByRole('checkbox', { name: /already in this site’s coordinates/ }).click();
  await getButton(page, 'Add to map').click();
  await expectMarkOnMap(page, MARK_POSITION);
});

test('places a site plan by a survey point and a typed point', async ({ organization, openApp }) => {
  await seedMap(organization, { T1: { x: 100, y: 500 } });
  const page = await openApp('editor', 'backgrounds/site-plan');
  await chooseFiles(page, 'Choose files', { 'Plan.png': PNG.sync.write(MARKED_IMAGE) });
  const picture = page.getByTestId('placement-picture');

  async function pressImage(column: number, row: number, expectedLabel: string) {
    const { x, y, width, height } = (await picture.getByRole('img').first().boundingBox())!;
    await page.mouse.click(x + (column * width) / 400, y + (row * height) / 300);
    await expect(picture).toContainText(expectedLabel);
  }

  await pressImage(40, 150, 'Point 1');
  await selectOption(page, 'Survey point', 'T1');
  await getButton(page, 'Next: point 2').click();
  await getButton(page, 'Zoom in').click();
  await pressImage(290, 150, 'Point 2');
  await page.getByLabel('X (north)').fill('100');
  await page.getByLabel('Y (east)').fill('500');
  await expect(getVisibleText(page, /almost the same coordinates/)).toBeInViewport();
  await page.getByLabel('X (north)').fill('１２５');
  await getButton(page, 'Zoom out').click();
  await checkScreen(page, 'background-known-points');
  await page.getByLabel('Y (east)').press('Enter');
  // The plan's right side is north, so the mark is 27 m north and 7 m east of T1.
  await expectMarkOnMap(page, { x: 127, y: 507 }, 8);
});
