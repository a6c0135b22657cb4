import type { Page } from '@playwright/test';
import { downloadFile } from './support/downloadFile';
import { answerConfirmation, checkScreen, expect, getButton, getVisibleText, test } from './support/fixtures';
import { connectSimulator, getSimulator } from './support/simulator';

const getField = (page: Page, label: string) => page.getByLabel(label, { exact: true });

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 36.09, longitude: 140.1, accuracy: 4 } });

  test('falls back to phone GPS without Bluetooth, then sets up NTRIP and keeps the profile', async ({
    openApp,
  }) => {
    const page = await openApp('editor');
    const simulator = await getSimulator(page);
    await simulator.updateSettings({ bluetooth: 'denied', ggaRateHz: 1 });
    await expect(page.getByTestId('accuracy-badge')).toContainText(/Single.*Phone GPS.*H 4\.000 m/);
    await page.getByTestId('receiver-button').click();
    await expect(getVisibleText(page, 'Kuimori needs Bluetooth')).toBeVisible();
    await checkScreen(page, 'receiver-denied');

    await simulator.updateSettings({ bluetooth: 'on' });
    await getButton(page, 'Search').click();
    await getButton(page, /^RTK Simulator/).click();
    await getButton(page, 'Save and connect').click();
    await expect(page.getByText('Required', { exact: true })).toHaveCount(3);
    await getField(page, 'Host').fill('other.example');
    await getButton(page, 'Choose from list').click();
    await expect(getVisibleText(page, 'Cannot reach the caster at other.example:2101')).toBeVisible();
    await getField(page, 'Host').fill('http://caster.example:2101/');
    await getButton(page, 'Choose from list').click();
    await expect(page.getByRole('button', { name: /RTCM 3/ })).toHaveText([
      /^TSUKUBA1\.4 km/,
      /^NAGAREYAMA/,
      /^OKAZAKI/,
      /^VRS/,
    ]);
    await checkScreen(page, 'receiver-mountpoints');
    await getButton(page, /^VRS/).click();
    await getField(page, 'User').fill('demo');
    await getField(page, 'Password').fill('wrong');
    await page.getByRole('radio', { name: 'Reference epoch' }).click();
    await checkScreen(page, 'receiver-profile');
    await getButton(page, 'Save and connect').click();
    await expect(getVisibleText(page, 'The caster rejected the user or password')).toBeVisible();
    await expect(page.getByTestId('solution-card')).toContainText('not using the correction source');
    await checkScreen(page, 'receiver-wrong-password');

    await getButton(page, 'Settings of RTK Simulator').click();
    await getField(page, 'Password').fill('demo');
    await getButton(page, 'Save and connect').click();
    await expect(page.getByTestId('correction-status')).toContainText('Receiving');

    await page.reload();
    await getButton(page, 'Connect').click();
    await expect(page.getByTestId('correction-status')).toContainText('Receiving');
    await expect(page.getByTestId('solution-card')).toContainText(/Fix.*0\.010 m.*0\.015 m.*1\.2 sHDOP0\.7/);
    await expect(page.getByTestId('constellation-qzss')).toContainText('3 in view, 3 tracked');
    await expect(page.getByRole('img', { name: 'Sky plot' })).toContainText('J03');
    await checkScreen(page, 'receiver-connected');
    await page.getByTestId('constellation-galileo').scrollIntoViewIfNeeded();
    await checkScreen(page, 'receiver-satellites');

    await getButton(page, 'Forget RTK Simulator').click();
    await answerConfirmation(page, 'delete-receiver');
    await expect(page.getByTestId('link-status')).toBeHidden();
    await expect(page.getByTestId('solution-card')).toContainText('Phone GPS');
  });
});

test('reports too few decimals, and shares a raw log that replays', async ({ openApp }) => {
  const page = await openApp('viewer');
  const simulator = await connectSimulator(page, { fix: 'float', hasLowResolution: true, timeScale: 2 });
  await getButton(page, 'Receiver: Check').click();
  await expect(getVisibleText(page, 'Too few decimals for centimetre work')).toBeVisible();
  await getButton(page, 'Raw NMEA log').click();
  const sentenceList = page.getByTestId('sentence-list');
  await expect(sentenceList).toContainText('$GQGSV');
  await page.getByRole('radio', { name: 'GGA' }).click();
  await expect(sentenceList).not.toContainText('GSV');

  // GSI's example for zone 9, which lies at 36°06.2264875′ N, 140°05.2713025′ E.
  await getButton(page, 'Walk to…').click();
  await checkScreen(page, 'simulator-walk');
  await getButton(page, 'Type coordinates…').click();
  await getField(page, 'X').fill('11543.6883');
  await getField(page, 'Y').fill('22916.2436');
  await getButton(page, 'Walk').click();
  await expect(sentenceList).toContainText('3606.22648,N,14005.27130,E');
  await getButton(page, 'Pause').click();
  await checkScreen(page, 'receiver-log');

  const logBytes = await downloadFile(getButton(page, 'Share log'));
  await getButton(page, 'Back').click();
  await simulator.setFix('dgps');
  await expect(page.getByTestId('solution-card')).toContainText('DGPS');
  await simulator.replayLog(logBytes);
  await expect(page.getByTestId('solution-card')).toContainText(/Float.*0\.200 m/);
});

test('connects over TCP in CLAS mode, and offers to reconnect after three retries', async ({ openApp }) => {
  const page = await openApp('editor', 'receiver');
  const simulator = await getSimulator(page);
  await getButton(page, 'Connect over Wi-Fi (TCP)').click();
  await getField(page, 'Receiver’s IP address').fill('receiver.example');
  await getField(page, 'NMEA output port').fill('９００１');
  await checkScreen(page, 'receiver-tcp');
  await getButton(page, 'Next').click();
  await page.getByRole('radio', { name: 'CLAS' }).click();
  await getButton(page, 'Save and connect').click();
  await expect(getVisibleText(page, 'TCP · CLAS · Current epoch')).toBeVisible();
  await expect(page.getByTestId('link-status')).toContainText('Connected');

  await simulator.updateSettings({ output: 'off' });
  await expect(getVisibleText(page, 'Reconnecting, attempt 3 of 3')).toBeVisible();
  await expect(page.getByTestId('confirmation-dialog')).toContainText('receiver.example:9001');
  await checkScreen(page, 'receiver-lost');
  await simulator.updateSettings({ output: 'on' });
  await getButton(page, 'Reconnect').click();
  await expect(page.getByTestId('link-status')).toContainText('Connected');
});

test('says that a browser needs the phone app, and keeps the alert sound setting', async ({
  page,
  openApp,
}) => {
  await page.addInitScript(() => (globalThis.isSimulatorDisabledForTest = true));
  await openApp('editor', 'receiver');
  await expect(getVisibleText(page, 'A receiver needs the phone app')).toBeVisible();
  await page.getByRole('switch', { name: 'Alert sound' }).click();
  await checkScreen(page, 'receiver-browser');
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Alert sound' })).not.toBeChecked();
});
