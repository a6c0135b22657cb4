import type { Page } from '@playwright/test';
import { checkScreen, expect, getButton, getVisibleText, openMenuEntry, test } from './support/fixtures';
import { startMapTool } from './support/map';
import {
  expectStoredPoint,
  fillFields,
  measurePoint,
  selectOption,
  setAntennaHeight,
} from './support/measurement';
import { connectSimulator } from './support/simulator';
import { failNextSave } from './support/storage';

const getDialog = (page: Page) => page.getByTestId('measurement-dialog');

/** Records the URL of each sound that plays, and each use of the screen's wake lock. */
async function recordDeviceEvents(page: Page) {
  const events: string[] = [];
  await page.exposeFunction('recordDeviceEvent', (event: string) => events.push(event));
  await page.addInitScript(`
    HTMLMediaElement.prototype.play = function () { return recordDeviceEvent(this.src); };
    navigator.wakeLock.request = () => recordDeviceEvent('lock').then(() => ({ release: () => recordDeviceEvent('release') }));
  `);
  return events;
}

test(
  'stores the orthometric height, and each further point with one tap',
  { tag: '@acceptance-10' },
  async ({ openApp, organization }) => {
    const page = await openApp('editor');
    await page.getByTestId('measure-point').click();
    await expect(getDialog(page)).toContainText('No receiver is connected');
    await checkScreen(page, 'no-receiver');
    await getButton(page, 'Cancel').click();

    // JPGEO2024 is 36.5010 m at 139.675°E on this latitude and 36.3911 m at 139.7°E, so 36.500 m here.
    await connectSimulator(page, {
      position: { lat: 35 + 10 / 60, lon: 139.6752275, ellipsoidalHeight: 52 },
    });
    await page.getByTestId('measure-point').click();
    await fillFields(page, { 'Antenna height': '200' });
    await getButton(page, 'Start measuring').click();
    await expect(getDialog(page)).toContainText('Enter 20 or less');
    await checkScreen(page, 'antenna-height');
    await fillFields(page, { 'Antenna height': '２．０' });
    await getButton(page, 'Start measuring').click();
    await expectStoredPoint(organization, 'P1', { ell_h: 50, h: 13.5, fix: 'fix', epochs: 10 });

    await page.getByTestId('measurement-summary').click();
    await fillFields(page, { Name: 'K-09', Note: 'Under the hedge' });
    await selectOption(page, 'Marker', 'Metal pin');
    await checkScreen(page, 'next-point');
    await getButton(page, 'Save').click();
    await page.context().setOffline(true);
    await measurePoint(page, 'K-09');
    await measurePoint(page, 'K-10');
    await expect(page.getByTestId('measurement-summary')).toContainText(/K-11.*Antenna 2\.000 m/);
    await checkScreen(page, 'point-saved');
    await page.context().setOffline(false);
    await expectStoredPoint(organization, 'K-09', { marker_type: 'metal_pin', note: 'Under the hedge' });
    await expectStoredPoint(organization, 'K-10', { marker_type: 'metal_pin', h: 13.5 });
  },
);

test('a Float point needs confirmation', { tag: '@acceptance-4' }, async ({ openApp, organization }) => {
  const page = await openApp('editor');
  await setAntennaHeight(page);
  await connectSimulator(page, { fix: 'float', position: { x: 12, y: -34, h: 5 } });
  await page.getByTestId('measure-point').click();
  await expect(getDialog(page)).toContainText('The receiver is in Float');
  await checkScreen(page, 'float-confirmation');
  await getButton(page, 'Measure anyway').click();
  await expectStoredPoint(organization, 'P1', { fix: 'float', x: 12, y: -34, h: 5 });
});

test('pauses with a tone when the fix drops, and discards a set when the pole moves', async ({
  page,
  openApp,
}) => {
  const deviceEvents = await recordDeviceEvents(page);
  await openApp('editor');
  await page.getByTestId('measurement-summary').click();
  await fillFields(page, { 'Antenna height': '2' });
  await getButton(page, /^Measurement defaults/).click();
  await fillFields(page, { 'Epochs to average': '3600' });
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'epochs: 3600')).toBeVisible();
  await getButton(page, 'Save').click();

  const simulator = await connectSimulator(page, { hasNoise: true, timeScale: 3 });
  await page.getByTestId('measure-point').click();
  await expect(page.getByTestId('epoch-count')).toHaveText(/^\d{2,} \/ 3600/);
  await checkScreen(page, 'measuring');
  expect(deviceEvents).toContain('lock');
  deviceEvents.length = 0;
  await simulator.setFix('float');
  await expect(getDialog(page)).toContainText('Paused: Float');
  const pausedCount = await page.getByTestId('epoch-count').innerText();
  await expect.poll(() => deviceEvents.join()).toContain('alert');
  await checkScreen(page, 'measuring-paused');
  await simulator.updateSettings({ output: 'silent' });
  await expect(getDialog(page)).toContainText('Paused: no position');
  await expect(page.getByTestId('epoch-count')).toHaveText(pausedCount);

  await simulator.moveTo({ x: 0.3, y: 0 });
  await simulator.updateSettings({ output: 'on', fix: 'fix' });
  await expect(getDialog(page)).toContainText('The pole moved');
  await checkScreen(page, 'pole-moved');
  await getButton(page, 'Close').click();
  await expect.poll(() => deviceEvents).toContain('release');
  await openMenuEntry(page, 'Points');
  await expect(getVisibleText(page, 'No points in this section yet')).toBeVisible();
  await checkScreen(page, 'points-empty');
});

test('observes two sets, and checks a known point', async ({ openApp, organization }) => {
  const page = await openApp('editor');
  await page.goto('/settings');
  await getButton(page, /^Measurement defaults/).click();
  await page.getByRole('switch', { name: /Observe two sets/ }).click();
  await fillFields(page, { 'Epochs to average': '3', 'X, Y tolerance': '15' });
  await checkScreen(page, 'measurement-defaults');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Two sets, epochs per set: 3')).toBeVisible();
  await getButton(page, 'Back').click();
  await getVisibleText(page, 'Test Site').click();
  await setAntennaHeight(page);
  const simulator = await connectSimulator(page);

  async function observeSecondSet(x: number) {
    await expect(getDialog(page)).toContainText('Set 1 is complete');
    await simulator.moveTo({ x, y: 0 });
    await getButton(page, 'Start set 2').click();
  }

  await page.getByTestId('measure-point').click();
  await expect(getButton(page, 'Start set 2')).toBeVisible();
  await checkScreen(page, 'second-set');
  await observeSecondSet(0.018);
  await expect(getDialog(page)).toContainText(/Over tolerance.*ΔX\+18 mm.*limit 15 mm/);
  await checkScreen(page, 'sets-differ');
  await getButton(page, 'Measure again').click();
  await observeSecondSet(0.022);
  await expectStoredPoint(organization, 'P1', { x: 0.02, epochs: 6, sets: { first: { x: 0.018 } } });

  await startMapTool(page, 'Check on a known point');
  await selectOption(page, 'Known point', 'P1');
  await checkScreen(page, 'check-tool');
  await getButton(page, 'Start check').click();
  await observeSecondSet(0.03);
  await expect(getDialog(page)).toContainText(/Within tolerance.*ΔX\+6 mm/);
  await checkScreen(page, 'check-result');
  await getButton(page, 'Done').click();
  await expectStoredPoint(organization, 'P1-check1', { checked_point: { name: 'P1', x: 0.02 } });
});

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 36, longitude: 139.8334, accuracy: 4 } });

  test('asks before using phone GPS, waits for a position, and keeps a point whose save failed', async ({
    openApp,
    organization,
  }) => {
    const page = await openApp('editor');
    await expect(page.getByTestId('accuracy-badge')).toContainText('Phone GPS');
    await page.getByTestId('measure-point').click();
    await expect(getDialog(page)).toContainText('good to about 4.0 m');
    await checkScreen(page, 'phone-gps-confirmation');
    await getButton(page, 'Use phone GPS').click();
    await expectStoredPoint(organization, 'P1', { fix: 'single', sigma_h: 4 });

    await setAntennaHeight(page);
    const simulator = await connectSimulator(page, { fix: 'none', position: { x: 3, y: 4, h: 20 } });
    await expect(page.getByTestId('accuracy-badge')).toContainText('No fix');
    await page.getByTestId('measure-point').click();
    await expect(getDialog(page)).toContainText('The receiver has no position yet');
    await checkScreen(page, 'no-fix');
    await getButton(page, 'Cancel').click();

    await simulator.setFix('fix');
    await expect(page.getByTestId('accuracy-badge')).toContainText('GST');
    await failNextSave(page);
    await page.getByTestId('measure-point').click();
    await expect(getDialog(page)).toContainText('The point is not saved yet');
    await checkScreen(page, 'save-failed');
    await simulator.moveTo({ x: 9, y: 9 });
    await getButton(page, 'Save again').click();
    await expectStoredPoint(organization, 'P2', { x: 3, y: 4, h: 20, epochs: 10 });
  });
});
