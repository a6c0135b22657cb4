import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { PORTS } from '../../dev/backend/addresses';
import { FILE_SERVER_URL } from '../../dev/media/fileServerAddress';
import { computeSha256 } from '../support/photoFixtures';
import { downloadFile } from './support/downloadFile';
import { expect, getButton, getVisibleText, openMenuEntry, pressButtons } from './support/fixtures';
import { createSite, signInByMail, test } from './support/journey';
import { fillFields } from './support/measurement';
import { getSyncIndicator } from './support/navigation';
import { readServerFile } from './support/photos';
import { connectSimulator } from './support/simulator';

const POINT_COUNT = 200;
const PHOTO_COUNT = 30;
const SERVER_URL = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/|^${FILE_SERVER_URL}/`);

const buildPoint = (index: number) => ({
  name: `P${index + 1}`,
  x: 5 * Math.floor(index / 10) + 1,
  y: 4 * (index % 10) + 1,
  h: 20 + index / 8,
});
const POINTS = Array.from({ length: POINT_COUNT }, (_, index) => buildPoint(index));

async function measurePoints(page: Page, points: typeof POINTS) {
  const simulator = await connectSimulator(page, { timeScale: 100 });
  for (const { name, ...position } of points) {
    await simulator.moveTo(position);
    await page.getByTestId('measure-point').click();
    await expect(page.getByTestId('toast')).toContainText(`${name} を保存しました`);
  }
}

async function takePhotos(page: Page, photoCount: number) {
  await page.getByTestId('tab-Photos').click();
  await getButton(page, '撮影').click();
  for (let savedCount = 1; savedCount <= photoCount; savedCount += 1) {
    await getButton(page, 'シャッター').click();
    await expect(getVisibleText(page, `${savedCount}枚保存`)).toBeVisible();
  }
  await getButton(page, '完了').click();
  await page.getByTestId('tab-Map').click();
}

test.use({ viewport: { width: 360, height: 640 } });

test('a day offline with a restart reaches a second device in full', async ({
  page,
  context,
  createDevice,
  emptyOrganization: { adminEmail, readRecords },
}) => {
  test.slow();

  await test.step('create the first site in the office', async () => {
    await createSite(page, { name: '筑波山麓 現況測量', sectionNames: ['第1工区'] });
    await pressButtons(page, '現場を開く');
    await page.getByTestId('measurement-summary').click();
    await fillFields(page, { アンテナ高: '２．０００' });
    await getButton(page, '保存').click();
    await expect(getSyncIndicator(page)).toContainText('同期済み');
  });

  await test.step('work in airplane mode', async () => {
    await context.setOffline(true);
    await measurePoints(page, POINTS.slice(0, POINT_COUNT / 2));
    await takePhotos(page, PHOTO_COUNT / 2);
  });

  await test.step('restart out of reach of the servers, and go on', async () => {
    // A browser needs its web server to load the app, which a phone has installed.
    await context.route(SERVER_URL, (route) => route.abort('internetdisconnected'));
    await context.setOffline(false);
    await page.reload();
    await expect(page.getByTestId('measurement-summary')).toContainText(`P${POINT_COUNT / 2 + 1}`);
    await measurePoints(page, POINTS.slice(POINT_COUNT / 2));
    await takePhotos(page, PHOTO_COUNT / 2);
    await expect(getSyncIndicator(page)).toContainText(`未送信 ${POINT_COUNT + PHOTO_COUNT}件`);
    expect(await readRecords('points')).toEqual([]);
  });

  await test.step('reconnect', async () => {
    await context.setOffline(true);
    await context.unroute(SERVER_URL);
    await context.setOffline(false);
    await expect(getSyncIndicator(page)).toContainText('同期済み', { timeout: 180_000 });
    expect(await readRecords('points')).toMatchObject(POINTS);
    const photos = await readRecords('photos', 'taken_at');
    expect(photos).toHaveLength(PHOTO_COUNT);
    for (const { storage_path, sha256 } of photos)
      expect(computeSha256((await readServerFile(storage_path))!)).toBe(sha256);
  });

  await test.step('find everything on a second device', async () => {
    const secondDevice = await createDevice();
    await signInByMail(secondDevice, adminEmail);
    await getVisibleText(secondDevice, '筑波山麓 現況測量').click();
    await secondDevice.getByTestId('tab-Photos').click();
    await expect(getVisibleText(secondDevice, `${PHOTO_COUNT}枚`)).toBeVisible();
    await openMenuEntry(secondDevice, 'Points');
    await expect(getVisibleText(secondDevice, `${POINT_COUNT} 点`)).toBeVisible();

    await pressButtons(secondDevice, '戻る');
    await secondDevice.getByTestId('menu-SiteExport').click();
    const files = unzipSync(await downloadFile(getButton(secondDevice, 'ZIP を出力')));
    expect(JSON.parse(strFromU8(files['records/points.json']))).toMatchObject(POINTS);
    for (const { storage_path, sha256 } of await readRecords('photos'))
      expect(computeSha256(files[`files/${storage_path}`])).toBe(sha256);
  });
});
