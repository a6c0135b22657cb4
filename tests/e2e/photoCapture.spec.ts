import type { Page } from '@playwright/test';
import exifr from 'exifr';
import { decode } from 'jpeg-js';
import { listPhotoPaths } from '@/domain/photos/photoFiles';
import { FILE_SERVER_URL } from '../../dev/media/fileServerAddress';
import { buildPointInsert } from '../support/buildPointInsert';
import { computeSha256 } from '../support/photoFixtures';
import {
  answerConfirmation,
  checkScreen,
  expect,
  getButton,
  getVisibleText,
  pressButtons,
  test,
} from './support/fixtures';
import { getSyncIndicator } from './support/navigation';
import { downloadExport, getTiles, readServerFile, readServerPhotos } from './support/photos';
import { connectSimulator } from './support/simulator';

const ANTENNA = { lat: 36.103774792, lon: 140.087855042, ellipsoidalHeight: 66 };
/** Half of the eighth decimal of a degree is 0.6 mm. */
const DEGREE_DIGITS = 8;

async function takePhoto(page: Page, savedCount: number) {
  await getButton(page, 'Shutter').click();
  await expect(getVisibleText(page, `${savedCount} saved`)).toBeVisible();
}

test(
  'a photo taken offline uploads with its EXIF and the receiver’s position',
  { tag: '@acceptance-9' },
  async ({ page, context, openApp, createDevice, organization }) => {
    await openApp('editor', 'photos');
    await expect(getVisibleText(page, 'No photos yet')).toBeVisible();
    await checkScreen(page, 'photos-empty');
    await connectSimulator(page, { position: ANTENNA, timeScale: 1 });
    await context.setOffline(true);
    await getButton(page, 'Take photo').click();
    await expect(page.getByTestId('viewfinder')).toContainText(/Position from the receiver.*GST/s);
    // In landscape with the top edge to the left and to magnetic north, the camera faces magnetic east.
    await page.evaluate(() =>
      dispatchEvent(
        new DeviceOrientationEvent('deviceorientationabsolute', { alpha: 0, beta: 0, gamma: -90 }),
      ),
    );
    await takePhoto(page, 1);
    await getButton(page, 'Done').click();
    await expect(getTiles(page)).toHaveAccessibleName(/Waiting to upload/);
    expect(await readServerPhotos(organization)).toEqual([]);

    await context.setOffline(false);
    await expect.poll(() => readServerPhotos(organization)).toHaveLength(1);
    await expect(getTiles(page)).not.toHaveAccessibleName(/upload/);
    const [photo] = await readServerPhotos(organization);
    const file = (await readServerFile(photo.storage_path))!;
    const tags = await exifr.parse(file, { makerNote: true });
    expect(tags).toMatchObject({
      Model: 'Simulated camera',
      FNumber: 1.8,
      GPSImgDirection: 82,
      OffsetTimeOriginal: '+09:00',
      latitude: expect.closeTo(ANTENNA.lat, DEGREE_DIGITS),
      longitude: expect.closeTo(ANTENNA.lon, DEGREE_DIGITS),
      // The geoid at Tsukuba is about 40.2 m above the ellipsoid.
      GPSAltitude: expect.closeTo(ANTENNA.ellipsoidalHeight - 40.2, 0),
    });
    expect(Buffer.from(tags.makerNote).toString()).toContain('Simulated maker note');
    expect(photo).toMatchObject({
      lat: expect.closeTo(ANTENNA.lat, DEGREE_DIGITS),
      lon: expect.closeTo(ANTENNA.lon, DEGREE_DIGITS),
      location: { source: 'receiver', fix: 'fix', plane: { zone: 9 } },
      heading: 82,
      sha256: computeSha256(file),
    });

    const office = await openApp('colleague', `photos/${photo.id}`, await createDevice());
    await expect(getVisibleText(office, /Only Endo, who owns this photo/)).toBeVisible();
    await expect(office.getByRole('button', { name: /Delete|Rotate and crop|Edit details/ })).toHaveCount(0);
    await checkScreen(office, 'photo-read-only');
    expect(computeSha256(await downloadExport(office, 'Original', /^JPEG/))).toBe(photo.sha256);
    await getButton(office, 'Show on map').click();
    await expect(office).toHaveURL(/\/map$/);
  },
);

test('a point’s photo survives a restart and a refusal, is cropped, and is deleted with its files', async ({
  page,
  openApp,
  organization,
}) => {
  await organization.seedRecords('editor', [buildPointInsert('K1', organization.sectionScope)]);
  await page.route(`${FILE_SERVER_URL}/**`, (route) => route.abort());
  await openApp('editor', 'points/K1');
  await connectSimulator(page, { timeScale: 1 });
  await getButton(page, 'Photograph this point').click();
  await page.getByRole('radio', { name: 'Wide' }).click();
  await getButton(page, 'K1').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('既設境界標');
  await checkScreen(page, 'photo-caption');
  await getButton(page, 'Save').click();
  await takePhoto(page, 1);
  await checkScreen(page, 'camera');
  await getButton(page, 'Open the latest photo').click();
  await expect(page.getByTestId('photo-picture')).toHaveAccessibleName('既設境界標');
  await getButton(page, 'Back').click();
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('point-photos')).toContainText(/K1 Wide.*既設境界標/);

  await page.route(`${FILE_SERVER_URL}/**`, (route) => route.fulfill({ status: 403 }));
  await page.reload();
  await getButton(page, /^K1 Wide.*upload failed, retry/).click();
  await expect(page.getByTestId('photo-location')).toContainText(/GNSS receiver\sFix/);
  await checkScreen(page, 'photo');
  await page.unrouteAll();
  await getButton(page, 'upload failed, retry').click();
  await expect.poll(() => readServerPhotos(organization)).toHaveLength(1);
  const [photo] = await readServerPhotos(organization);
  await expect.poll(async () => (await readServerFile(photo.storage_path))?.length).toBe(photo.size_bytes);

  await getButton(page, 'Rotate and crop').click();
  await getButton(page, 'Rotate right').click();
  const picture = (await page.getByTestId('crop-area').boundingBox())!;
  const toPixel = (x: number, y: number) => ({
    x: picture.x + x * picture.width,
    y: picture.y + y * picture.height,
  });
  await page.getByTestId('crop-handle-top-left').hover();
  await page.mouse.down();
  await page.mouse.move(toPixel(0.25, 0).x, toPixel(0, 0.2).y, { steps: 4 });
  // Gesture Handler ignores a move that crosses the handle's edge, so the pointer rests before the release.
  await page.mouse.move(toPixel(0.25, 0).x, toPixel(0, 0.2).y, { steps: 2 });
  await page.mouse.up();
  await expect
    .poll(async () => (await page.getByTestId('crop-area').boundingBox())!.x)
    .toBeCloseTo(toPixel(0.25, 0).x, 0);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [toPixel(1, 1)] });
  for (const fraction of [0.95, 0.9, 0.85]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [toPixel(fraction, fraction)],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await checkScreen(page, 'photo-editor');
  await getButton(page, 'Save').click();
  const edited = await downloadExport(page, 'Edited', /^JPEG/);
  const { width, height } = decode(edited);
  expect([width / photo.height, height / photo.width]).toEqual([expect.closeTo(0.6), expect.closeTo(0.65)]);
  const original = await downloadExport(page, 'Original', /^JPEG/);
  expect(computeSha256(original)).toBe(photo.sha256);
  expect(await exifr.parse(edited)).toEqual(await exifr.parse(original));

  await getButton(page, 'Rotate and crop').click();
  await getButton(page, 'Rotate left').click();
  await page.getByRole('radio', { name: '1:1' }).click();
  const square = (await page.getByTestId('crop-area').boundingBox())!;
  expect(square.width).toBeCloseTo(square.height, 0);
  await getButton(page, 'Reset').click();
  await getButton(page, 'Save').click();
  expect(computeSha256(await downloadExport(page, 'Edited', /^JPEG/))).toBe(photo.sha256);

  await getButton(page, 'Edit details').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('金属標');
  await page.route(/documents:commit/, (route) => route.abort());
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('photo-picture')).toHaveAccessibleName('金属標');
  await pressButtons(page, 'Back', 'Back');
  await getSyncIndicator(page).click();
  await expect(page.getByTestId('pending-changes')).toContainText('Edit: Photo “金属標”');
  await page.unrouteAll();
  await page.goto(`/sites/${organization.siteId}/points/K1`);
  await getButton(page, /^K1 Wide/).click();
  await expect
    .poll(() => readServerPhotos(organization))
    .toMatchObject([{ title: '金属標', point_id: 'K1', view: 'wide' }]);

  await getButton(page, 'Delete').click();
  await answerConfirmation(page, 'delete-photo');
  await expect(page.getByTestId('point-photos')).toContainText('This point has no photos yet.');
  await expect
    .poll(() => Promise.all(listPhotoPaths(photo).map(readServerFile)))
    .toEqual([undefined, undefined]);
  expect(await readServerPhotos(organization)).toEqual([]);
});

test('expo-camera follows the camera and location permissions', async ({
  page,
  context,
  openApp,
  organization,
}) => {
  await page.addInitScript(() => {
    globalThis.hasPlatformCameraForTest = true;
    // The machine has no camera, so a canvas supplies the video once the permission is granted.
    navigator.mediaDevices.getUserMedia = async () => {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      if (state !== 'granted') throw new DOMException('Permission denied', 'NotAllowedError');
      const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 640 });
      setInterval(() => canvas.getContext('2d')!.fillRect(0, 0, 480, 640), 100);
      return canvas.captureStream();
    };
  });
  await context.grantPermissions([]);
  await openApp('editor', 'camera');
  await expect(getVisibleText(page, 'The camera is not allowed')).toBeVisible();
  await expect(getButton(page, 'Shutter')).toBeDisabled();
  await checkScreen(page, 'camera-denied');

  await context.grantPermissions(['camera']);
  await page.reload();
  await expect(page.getByTestId('viewfinder')).toContainText('Location is denied');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await takePhoto(page, 1);

  await context.setGeolocation({ latitude: 36.1, longitude: 140.1, accuracy: 8 });
  await context.grantPermissions(['geolocation']);
  await page.reload();
  await connectSimulator(page, { fix: 'none', timeScale: 1 });
  await expect(page.getByTestId('viewfinder')).toContainText('Position from this device');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await takePhoto(page, 1);

  await expect.poll(() => readServerPhotos(organization)).toHaveLength(2);
  const [unlocated, located] = await readServerPhotos(organization);
  expect([unlocated.lat, unlocated.location, unlocated.width]).toEqual([undefined, undefined, 480]);
  expect(located).toMatchObject({ lat: 36.1, lon: 140.1, location: { source: 'phone', sigma_h: 8 } });
});

test('a photo gets no location from the receiver once location is denied', async ({ page, openApp }) => {
  await openApp('editor', 'photos');
  // Without a receiver the camera asks for the location, which the automated browser denies.
  await getButton(page, 'Take photo').click();
  await expect(page.getByTestId('viewfinder')).toContainText('Location is denied');
  await connectSimulator(page, { timeScale: 1 });
  await takePhoto(page, 1);
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('photo-tile')).toContainText('no location');
});
