import { readdirSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { encodeSplats } from '../../dev/media/encodeSplats';
import { findColorRegion } from '../support/markedImage';
import { encodePly, encodeSpz } from '../support/splatFiles';
import { chooseFiles } from './support/chooseFiles';
import { answerConfirmation, checkScreen, expect, getButton, getVisibleText, test } from './support/fixtures';

/** The first view has +X on the right. */
const SPLATS = [
  { position: [-1, 0, 0], scale: [0.15, 0.15, 0.15], color: [255, 0, 0] },
  { position: [1, 0, 0], scale: [0.15, 0.15, 0.15], color: [0, 255, 0] },
];

/** Pixels from the red splat to the green one; NaN unless both are drawn. */
async function measureSplatSpacing(page: Page) {
  const screenshot = PNG.sync.read(await page.getByTestId('splat-page').screenshot());
  const [red, green] = [findColorRegion(screenshot, 'red'), findColorRegion(screenshot, 'green')];
  return Math.min(red.pixelCount, green.pixelCount) > 200 ? green.left - red.left : NaN;
}

/** The bundles of all embedded pages are named `page-<hash>.js`. */
function findRendererBundleName(): string {
  const directory = 'dev/dist/_expo/static/js/web';
  return readdirSync(directory).find((name) => readFileSync(`${directory}/${name}`).includes('numSplats'))!;
}

test('draws each format, with orbit, zoom and reset', async ({ page, openApp }) => {
  const rendererBundleName = findRendererBundleName();
  const pageBundleUrls: string[] = [];
  page.on(
    'request',
    (request) => request.url().endsWith(rendererBundleName) && pageBundleUrls.push(request.url()),
  );
  const pollSpacing = () => expect.poll(() => measureSplatSpacing(page));
  await openApp('editor', 'models');
  await expect(getVisibleText(page, 'No 3D model for this section')).toBeVisible();
  await expect(getVisibleText(page, /up to 100 MB/)).toBeVisible();
  await checkScreen(page, 'models-empty');
  expect(pageBundleUrls).toEqual([]);

  for (const [name, bytes] of Object.entries({
    'April.ply': encodePly(SPLATS),
    'May.spz': encodeSpz(SPLATS),
    'June.splat': encodeSplats(SPLATS),
  })) {
    await chooseFiles(page, 'Add model', { [name]: bytes });
    await expect(page.getByTestId('splat-page')).toHaveAttribute('title', name.split('.')[0]);
    await pollSpacing().toBeGreaterThan(100);
  }
  expect(pageBundleUrls).toHaveLength(1);

  const initialSpacing = await measureSplatSpacing(page);
  await getButton(page, 'Zoom out').click();
  await pollSpacing().toBeLessThan(initialSpacing * 0.8);
  // A drag by half the height is half a turn.
  const { y, height } = (await page.getByTestId('splat-page').boundingBox())!;
  await page.mouse.move(20, y + 100);
  await page.mouse.down();
  await page.mouse.move(20 + height / 2, y + 100, { steps: 2 });
  await page.mouse.up();
  await pollSpacing().toBeLessThan(-50);
  await getButton(page, 'Reset view').click();
  await pollSpacing().toBeGreaterThan(initialSpacing * 0.85);
  await checkScreen(page, 'models');

  // The up axis rotates about X, so these splats lie off that axis.
  const tiltedSplats = SPLATS.map((splat) => ({
    ...splat,
    position: [1, 0.4, 0].map((factor) => factor * splat.position[0]),
  }));
  await chooseFiles(page, 'Add model', { 'Tilted.splat': encodeSplats(tiltedSplats) });
  await expect(page.getByTestId('splat-page')).toHaveAttribute('title', 'Tilted');
  await pollSpacing().toBeGreaterThan(100);
  const uprightView = await page.getByTestId('splat-page').screenshot();
  const uprightRegion = findColorRegion(PNG.sync.read(uprightView), 'red');
  await getButton(page, 'Change which way is up').click();
  await expect(async () => {
    const { left, top } = findColorRegion(
      PNG.sync.read(await page.getByTestId('splat-page').screenshot()),
      'red',
    );
    expect(Math.hypot(left - uprightRegion.left, top - uprightRegion.top)).toBeGreaterThan(10);
  }).toPass({ timeout: 30_000 });
});

test('shares a model that only its owner can delete, and reports a damaged one', async ({
  openApp,
  createDevice,
}) => {
  const owner = await openApp('editor', 'models');
  await chooseFiles(owner, 'Add model', { 'Cut.ply': encodePly(SPLATS).subarray(0, -9) });
  await expect(getVisibleText(owner, /damaged or incomplete/)).toBeVisible();
  await expect(owner.getByTestId('model-row')).toHaveCount(0);

  // The header is intact, so only the renderer finds that the splats are missing.
  await chooseFiles(owner, 'Add model', { 'Short.spz': encodeSpz(SPLATS, 5000) });
  await expect(getVisibleText(owner, 'The model cannot be shown')).toBeVisible();
  await checkScreen(owner, 'models-damaged');
  await getButton(owner, 'Delete').click();
  await answerConfirmation(owner, 'delete-model');
  await expect(getVisibleText(owner, 'No 3D model for this section')).toBeVisible();

  // 2 MB of transparent splats come first, so the visible ones are in the third part of the transfer.
  await owner.context().setOffline(true);
  await chooseFiles(owner, 'Add model', {
    'Site.splat': Buffer.concat([Buffer.alloc(2 ** 21), encodeSplats(SPLATS)]),
  });
  await expect(owner.getByTestId('model-row')).toContainText('Waiting to upload');
  await owner.context().setOffline(false);

  const colleague = await openApp('colleague', 'models', await createDevice());
  await expect.poll(() => measureSplatSpacing(colleague), { timeout: 60_000 }).toBeGreaterThan(100);
  await expect(colleague.getByTestId('model-row')).toContainText('2.0 MB · Endo');
  await expect(getButton(colleague, 'Delete')).toBeHidden();
});
