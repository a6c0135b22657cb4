import type { Page } from '@playwright/test';
import { formatGga, formatNmeaTime } from '@/domain/gnss/ggaFormat';
import { formatNmeaSentence } from '@/domain/gnss/nmeaFramer';
import { buildManualPointFields } from '@/domain/measurement/manualPoint';
import { buildInsert } from '@/domain/records/recordChanges';
import { encodeCp932 } from '@/domain/text/encoding';
import { buildEpoch, buildSemiDynaText, OBSERVED_AT, ORIGIN_RECORDS } from '../support/measurementFixtures';
import { chooseFiles } from './support/chooseFiles';
import {
  answerConfirmation,
  checkScreen,
  expect,
  getButton,
  getVisibleText,
  openMenuEntry,
  pressButtons,
  test,
} from './support/fixtures';
import {
  expectStoredPoint,
  fillFields,
  measurePoint,
  selectOption,
  setAntennaHeight,
} from './support/measurement';
import { connectSimulator } from './support/simulator';

/** A minute of Fix epochs at the origin of zone 9 on 2025-06-06, without GST. */
function buildLog() {
  const seconds = Array.from({ length: 60 }, (_, index) => {
    const timestamp = OBSERVED_AT + index * 1000;
    const rmc = `GPRMC,${formatNmeaTime(timestamp)},A,3600.0,N,13950.0,E,0,0,060625,,,R`;
    return formatNmeaSentence(rmc) + formatGga(buildEpoch({ timestamp }));
  });
  return Buffer.from(seconds.join(''));
}

async function importParameterFile(page: Page, text: string) {
  await chooseFiles(page, 'Import parameter file', { 'SemiDyna2025.par': encodeCp932(text) }, 'text/plain');
}

test('a parameter file corrects CLAS positions, also for a colleague who is offline', async ({
  openApp,
  createDevice,
  organization,
}) => {
  const page = await openApp('colleague');
  await setAntennaHeight(page);
  const simulator = await connectSimulator(page, { mode: 'clas' });
  await simulator.replayLog(buildLog());
  await expect(page.getByTestId('accuracy-badge')).toContainText('FQ est.');
  await expect(page.getByTestId('frame-problem')).toBeVisible();
  await page.getByTestId('measure-point').click();
  await expect(getVisibleText(page, 'parameter file for 2025/06/06')).toBeVisible();
  await checkScreen(page, 'frame-problem');
  await getButton(page, 'Cancel').click();

  const officePage = await openApp('editor', 'coordinates', await createDevice());
  await importParameterFile(officePage, 'name,x,y');
  await expect(getVisibleText(officePage, 'not a SemiDyna or POS2JGD parameter file')).toBeVisible();
  await importParameterFile(officePage, buildSemiDynaText(2025, ORIGIN_RECORDS));
  await expect(officePage.getByTestId('parameter-file')).toContainText('2025/04/01 – 2026/03/31');
  await checkScreen(officePage, 'coordinate-settings');

  await expect(page.getByTestId('frame-problem')).toBeHidden({ timeout: 60_000 });
  await page.context().setOffline(true);
  await measurePoint(page, 'P1');
  await page.context().setOffline(false);
  await expectStoredPoint(organization, 'P1', {
    x: 0.308,
    y: -0.501,
    reduction: { epoch_correction: { name: 'SemiDyna2025.par' } },
  });

  await getButton(officePage, 'Delete SemiDyna2025.par').click();
  await answerConfirmation(officePage, 'delete-parameter-file');
  await expect(page.getByTestId('frame-problem')).toBeVisible();
});

test('a local site moves to the national datum with a shift from a known point', async ({
  openApp,
  organization,
}) => {
  const knownPoint = buildManualPointFields(
    { name: 'T1', x: 0.2, y: -0.4, h: 20.05 },
    'control',
    OBSERVED_AT,
  );
  const scope = organization.sectionScope;
  await organization.seedRecords('colleague', [buildInsert('points', scope, knownPoint, 'T1')]);
  const page = await openApp('editor');
  await setAntennaHeight(page);
  const simulator = await connectSimulator(page, { mode: 'clas', position: { x: 10, y: 10, h: 20 } });

  async function changeFrame(name: RegExp) {
    await page.getByRole('radio', { name }).click();
    await getButton(page, 'Change frame').click();
    await expect(page.getByRole('radio', { name })).toBeChecked();
  }

  await page.getByTestId('measure-point').click();
  await getButton(page, 'Coordinate settings').click();
  await changeFrame(/Local/);
  await getButton(page, 'Back').click();
  await measurePoint(page, 'P1');
  await expectStoredPoint(organization, 'P1', { x: 10, y: 10, reduction: { frame: 'local' } });

  await openMenuEntry(page, 'CoordinateSettings');
  await selectOption(page, 'Known point', 'T1');
  await getButton(page, 'Measure shift').click();
  await expect(getVisibleText(page, 'more than crustal movement explains')).toBeVisible();
  await simulator.moveTo({ x: 0, y: 0 });
  await getButton(page, 'Measure shift').click();
  await answerConfirmation(page, 'confirm-shift', 'Use shift');
  await expect(page.getByTestId('known-point-shift')).toContainText('ΔX +0.200 ΔY -0.400 ΔH +0.050');
  await changeFrame(/National/);
  await checkScreen(page, 'known-point-shift');
  await expectStoredPoint(organization, 'P1', { x: 10.2, y: 9.6, h: 20.05, reduction: { frame: 'jgd' } });

  await organization.seedRecords('colleague', [
    { table: 'points', op: 'update', id: 'T1', scope, fields: { ...knownPoint, x: 0.29 } },
  ]);
  await expect(getButton(page, 'Recompute shift')).toBeVisible();
  await checkScreen(page, 'shift-outdated');
  await pressButtons(page, 'Back', 'Back');
  await page.getByTestId('measure-point').click();
  await expect(getVisibleText(page, 'The coordinates of T1 changed')).toBeVisible();
  await pressButtons(page, 'Coordinate settings', 'Recompute shift');
  await expectStoredPoint(organization, 'P1', { x: 10.29, y: 9.6, h: 20.05 });

  const computedPoint = { ...knownPoint, name: 'B1', is_computed: true };
  await organization.seedRecords('colleague', [
    buildInsert('points', organization.sectionScope, computedPoint),
  ]);
  await selectOption(page, 'Known point', 'B1');
  await page.getByRole('radio', { name: /Local/ }).click();
  await answerConfirmation(page, 'confirm-frame', 'Change frame');
  await expect(getVisibleText(page, 'such as B1')).toBeVisible();

  await getButton(page, 'Remove shift').click();
  await answerConfirmation(page, 'delete-shift', 'Remove shift');
  await expect(getButton(page, 'Remove shift')).toBeHidden();
});

test('a point on Hachijōjima has no height until the site has its datum offset', async ({
  openApp,
  organization,
}) => {
  const page = await openApp('editor');
  await setAntennaHeight(page);
  await connectSimulator(page, { position: { lat: 33.1, lon: 139.79, ellipsoidalHeight: 62 } });
  await measurePoint(page, 'P1');
  await openMenuEntry(page, 'Points');
  await getButton(page, /^P1/).click();
  await expect(page.getByTestId('point-h')).toHaveText('—');
  await expect(getVisibleText(page, 'Height unavailable until')).toBeVisible();

  await page.goto(`/sites/${organization.siteId}/coordinates`);
  await getButton(page, 'Set island offset').click();
  await fillFields(page, { 'Island datum offset': '0.387' });
  await checkScreen(page, 'island-offset');
  await getButton(page, 'Save').click();
  // GSI's calculator gives 43.9942 m for the geoid height plus the offset.
  await expectStoredPoint(organization, 'P1', { ell_h: 60, h: 16.006 });
});
