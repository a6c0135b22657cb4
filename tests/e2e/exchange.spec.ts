import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { zipSync } from 'fflate';
import { buildManualPointFields } from '@/domain/measurement/manualPoint';
import { buildInsert } from '@/domain/records/recordChanges';
import { buildPointInsert } from '../support/sync/fixtures';
import { chooseFiles } from './support/chooseFiles';
import { downloadFile } from './support/downloadFile';
import { checkScreen, expect, getButton, getVisibleText, openMenuEntry, test } from './support/fixtures';
import { expectMapColor, mapColors, pressMapAt, startMapTool } from './support/map';
import { seedDrawing } from './support/mapSeed';
import { getSyncIndicator } from './support/navigation';

const ORIGIN = { x: -35_000, y: -6_000 };
const toPosition = (north: number, east: number) => ({ x: ORIGIN.x + north, y: ORIGIN.y + east });
const POINTS = Array.from({ length: 12 }, (_, index) =>
  toPosition(10 * Math.floor(index / 4), 10 * (index % 4)),
);
/** The first two run through points; the third does not. */
const POLYLINES = [
  POINTS.slice(0, 4),
  POINTS.slice(8),
  [toPosition(-8, 0), toPosition(-8, 30), toPosition(-4, 33)],
];

/** In millimetres, which the file does not state. */
function createDxf() {
  const formatPosition = ({ x, y }: typeof ORIGIN) => `10 ${y * 1000} 20 ${x * 1000}`;
  const entities = [
    ...POINTS.map(
      (point, index) =>
        `0 POINT 8 POINTS ${formatPosition(point)} 30 12345 0 TEXT 8 POINTS ${formatPosition(point)} 40 500 1 K${index + 1}`,
    ),
    ...POLYLINES.map(
      (line) => `0 LWPOLYLINE 8 LINES 90 ${line.length} ${line.map(formatPosition).join(' ')}`,
    ),
  ];
  return `0 SECTION 2 ENTITIES ${entities.join(' ')} 0 DIMENSION 8 0 0 ENDSEC 0 EOF`.replaceAll(' ', '\n');
}

/** Two adjacent lots of 10 m by 20 m. */
function createParcelMap(coordinateSystem: string) {
  const points = [0, 1, 2, 3, 4, 5].map((index) => {
    const { x, y } = toPosition(20 * (index % 2), 10 * Math.floor(index / 2));
    return `<GM_Point id="P${index}"><X>${x}</X><Y>${y}</Y></GM_Point><筆界点><点番名>F${index}</点番名><形状 idref="P${index}"/></筆界点>`;
  });
  const lots = [0, 2].map((first) => {
    const columns = [0, 1, 3, 2, 0].map(
      (corner) => `<column><indirect><point idref="P${first + corner}"/></indirect></column>`,
    );
    return `<GM_Curve id="C${first}"><GM_LineString><controlPoint>${columns.join('')}</controlPoint></GM_LineString></GM_Curve>
      <GM_Surface id="S${first}"><GM_Polygon><exterior><generator idref="C${first}"/></exterior></GM_Polygon></GM_Surface>
      <筆><大字名>春日</大字名><地番>12-${first + 1}</地番><形状 idref="S${first}"/></筆>`;
  });
  return `<地図><座標系>${coordinateSystem}</座標系>${points.join('')}${lots.join('')}</地図>`;
}

async function pickFile(page: Page, name: string, content: string | Uint8Array) {
  await chooseFiles(page, 'Choose a file', { [name]: content });
}

/** The file holds `text`, `repeatCount` times. */
async function dropFile(page: Page, name: string, text: string, repeatCount = 1) {
  await page.evaluate(
    (file) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([file.text.repeat(file.repeatCount)], file.name));
      document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true, cancelable: true }));
    },
    { name, text, repeatCount },
  );
}

async function downloadExport(page: Page) {
  return new TextDecoder('shift_jis').decode(await downloadFile(page.getByTestId('confirm-export')));
}

/** Holds each long task after its first time slice, by deferring the zero-delay timer with which `runTask` continues. */
async function pauseTasks(page: Page) {
  const resume = await page.evaluateHandle(() => {
    const setTimer = window.setTimeout;
    const callbacks: (() => void)[] = [];
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs: number) =>
        delayMs === 0 ? -callbacks.push(callback) : setTimer(callback, delayMs),
    });
    return () => {
      window.setTimeout = setTimer;
      callbacks.forEach((callback) => callback());
    };
  });
  return () => resume.evaluate((resumeTasks) => resumeTasks());
}

const getRadio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

test('a DXF with 12 points and 3 polylines is reported, mapped and exported @acceptance-7', async ({
  openApp,
  createDevice,
}) => {
  const page = await openApp('editor');
  await startMapTool(page, 'Import');
  await checkScreen(page, 'import-start');
  await pickFile(page, 'survey.dxf', createDxf());
  await expect(getRadio(page, 'Millimetres')).toBeChecked();
  await expect(page.getByTestId('import-bounds')).toContainText('-35008.000 to -34980.000');
  await checkScreen(page, 'import-review');
  await page.getByTestId('confirm-import').click();

  await expect(page.getByTestId('import-done')).toBeVisible();
  await expect(page.getByTestId('entity-counts')).toHaveText(/12 points.*3 lines$/);
  await expect(page.getByTestId('skipped-entities')).toContainText('DIMENSION1');
  await checkScreen(page, 'import-report');
  await getButton(page, 'Show on map').click();
  for (const point of POINTS) await expectMapColor(page, mapColors.light.accent, point);
  for (const north of [0, 20, -8]) await expectMapColor(page, mapColors.light.ink, toPosition(north, 25), 4);

  await pressMapAt(page, toPosition(-8, 15));
  await expect(page.getByTestId('entity-panel')).toContainText('35.000 m');
  await checkScreen(page, 'drawing-entity');
  await getButton(page, 'Stake out').click();
  await expect(getVisibleText(page, /LINES#1/)).toBeVisible();

  const office = await openApp('viewer', 'export', await createDevice());
  await expect(office.getByTestId('entity-counts')).toHaveText(/12 points.*3 lines$/);
  await office.getByRole('checkbox', { name: 'POINTS' }).click();
  await expect(office.getByTestId('entity-counts')).toContainText('8 points');
  const sima = await downloadExport(office);
  expect(sima).toContain('A01,2,K2,-35000.000,-5990.000,12.345,');
  expect(sima).toContain('A01,11,P3,-35004.000,-5967.000,,');
  await getRadio(office, 'SFC').click();
  await expect(office.getByTestId('diagnostics')).toContainText('without heights');
  await expect(office.getByRole('radiogroup', { name: 'Unit' }).getByRole('radio')).toHaveText([
    /Millimetres/,
  ]);
  await checkScreen(office, 'export');
  expect(await downloadExport(office)).toContain("'-5990000.000000','-35000000.000000'");
  await getRadio(office, 'CSV').click();
  await getRadio(office, 'Millimetres').click();
  expect(await downloadExport(office)).toContain('K2,-35000000,-5990000,12345,');
  await getRadio(office, 'LandXML').click();
  await expect(getRadio(office, 'Metres')).toBeChecked();
});

test('pasted coordinates replace only the user’s own points, and the import is undone', async ({
  openApp,
  organization,
}) => {
  const insertPoint = (name: string, east: number) =>
    buildInsert(
      'points',
      organization.sectionScope,
      buildManualPointFields({ name, ...toPosition(0, east) }, 'boundary', 0),
    );
  await organization.seedRecords('editor', [insertPoint('K1', 0)]);
  await organization.seedRecords('colleague', [insertPoint('K2', 10)]);
  const page = await openApp('editor', 'import');
  await getButton(page, 'Paste coordinates').click();
  await page
    .getByLabel('Coordinate list')
    .fill('K1\t-6000.040\t-35000.030\nK2\t-5990.000\t-35000.012\nK3\t-5990.000\t-34990.000');
  await checkScreen(page, 'import-paste');
  await getButton(page, 'Preview').click();
  await expect(getVisibleText(page, /X and Y are swapped/)).toBeVisible();
  await getButton(page, 'X (north): Column 2').click();
  await page.getByRole('dialog').getByText('Column 3').click();
  await expect(getRadio(page, 'As in the file')).toBeChecked();
  await expect(page.getByTestId('duplicate-names')).toContainText('K1Endo50—K2Chiba12—');
  await getRadio(page, 'Replace').click();
  await checkScreen(page, 'import-columns');
  await page.getByTestId('confirm-import').click();
  await expect(page.getByTestId('import-outcomes')).toContainText(
    /Points added1.*Points replacedK1.*K2 \(Chiba\)/,
  );

  await getButton(page, 'Import another').click();
  await getButton(page, 'Undo the import of Pasted coordinates').click();
  await expect(getVisibleText(page, /Points deleted: 1\s+Replaced points restored: 1/)).toBeVisible();
  await checkScreen(page, 'import-undo');
  await getButton(page, 'Undo import').click();
  await expect(page.getByTestId('import-history')).toContainText('None yet');
  await getButton(page, 'Back').click();
  await openMenuEntry(page, 'Export');
  expect(await downloadExport(page)).toContain(
    'A00,\r\nA01,1,K1,-35000.000,-6000.000,,\r\nA01,2,K2,-35000.000,-5990.000,,\r\nA99,',
  );
});

test('a parcel map becomes a background whose lots can be copied, unless it is in 任意座標系', async ({
  openApp,
}) => {
  const page = await openApp('editor', 'import');
  await pickFile(page, 'map.zip', zipSync({ 'map.xml': Buffer.from(createParcelMap('公共座標9系')) }));
  await expect(getRadio(page, 'Parcel background')).toBeChecked();
  await page.getByTestId('confirm-import').click();
  await getButton(page, 'Show on map').click();
  await expect(async () => {
    await pressMapAt(page, toPosition(14, 15));
    await expect(page.getByTestId('entity-panel')).toContainText(/Lot 12-3.*200\.00 m²/, { timeout: 3_000 });
  }).toPass();
  await checkScreen(page, 'parcel-lot');
  await getButton(page, 'Copy to section').click();
  await expect(getVisibleText(page, 'Copied to the section')).toBeVisible();
  await openMenuEntry(page, 'Export');
  expect(await downloadExport(page)).toContain(
    'D00,1,12-3,1,\r\nB01,1,F2,\r\nB01,2,F3,\r\nB01,4,F5,\r\nB01,3,F4,\r\nD99,',
  );

  await openApp('editor', 'import');
  await pickFile(page, 'old.xml', createParcelMap('任意座標系'));
  await expect(page.getByRole('radiogroup', { name: 'Import as' }).getByRole('radio')).toHaveText([
    /Old plan/,
  ]);
  await getButton(page, 'Choose a lot').click();
  await page.getByRole('dialog').getByText('12-1').click();
  await expect(page.getByTestId('entity-counts')).toHaveText(/4 points.*1 parcel$/);
  await checkScreen(page, 'import-old-plan');
  await page.getByTestId('confirm-import').click();
  await getButton(page, 'Restore boundary').click();
  await expect(getVisibleText(page, 'F3')).toBeVisible();
});

test('unreadable files are refused by cause, reading can be cancelled, and another zone is asked about', async ({
  openApp,
}) => {
  const page = await openApp('editor', 'import');
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await dropFile(page, 'plan.dxf', 'AC1032\0\0\0');
  await expect(page.getByRole('alert')).toContainText('This is a DWG file');
  await checkScreen(page, 'import-refused');
  await dropFile(page, 'huge.csv', '0123456789', 5_300_000);
  await expect(page.getByRole('alert')).toContainText('over 50 MB');

  await dropFile(page, 'large.csv', 'K,-35000.123,-6000.456,12.345\n', 1_700_000);
  await expect(page.getByTestId('import-progress')).toContainText(/[1-9]\d?%/);
  await expect(page.getByTestId('accuracy-badge').filter({ visible: true })).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Choose a file')).toBeVisible();

  await dropFile(page, 'zone8.csv', 'JGD2011 平面直角8系\nK1,-34000.000,114000.000\n');
  await page.getByTestId('confirm-import').click();
  await expect(getVisibleText(page, 'Convert from zone 8 to zone 9?')).toBeVisible();
  await checkScreen(page, 'import-zone');
  await getButton(page, 'Convert and import').click();
  await expect(page.getByTestId('import-outcomes')).toContainText('Zone 8 → 9');
});

test('a corrected SIMA file replaces 5,000 points and is undone, and a colleague never exports a mixture', async ({
  openApp,
  createDevice,
  organization,
}) => {
  const points = Array.from({ length: 5_000 }, (_, index) => ({
    name: `K${index}`,
    ...toPosition(Math.floor(index / 100), index % 100),
  }));
  await organization.seedRecords(
    'editor',
    points.map((point) => buildPointInsert(point.name, { ...point, h: 10 }, organization.sectionScope)),
  );
  const office = await openApp('colleague', 'export', await createDevice());
  await expect(office.getByTestId('entity-counts')).toContainText('5,000 points');
  const exportedCounts = new Set<number>();
  async function waitForCorrectedCount(expectedCount: number) {
    await expect(async () => {
      const count = (await downloadExport(office)).split(',10.250,').length - 1;
      exportedCounts.add(count);
      expect(count).toBe(expectedCount);
    }).toPass({ intervals: [500] });
  }

  const page = await openApp('editor', 'import');
  const rows = points.map(({ name, x, y }, index) => `A01,${index + 1},${name},${x},${y},10.250,`);
  await pickFile(page, 'corrected.sim', ['G00,01,,', 'A00,', ...rows, 'A99,'].join('\r\n'));
  await getRadio(page, 'Replace').click();
  await page.getByTestId('confirm-import').click();
  await expect(page.getByTestId('import-outcomes')).toContainText(/Points replaced.*5,000/);
  await waitForCorrectedCount(5_000);

  await getButton(page, 'Undo import').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Undo import' }).click();
  await waitForCorrectedCount(0);
  expect(exportedCounts).toEqual(new Set([0, 5_000]));
  await expect(getSyncIndicator(page)).toContainText('Synced');
});

test('an export can be cancelled, and a press before the file is ready downloads what was chosen then', async ({
  page,
  openApp,
  organization,
}) => {
  const lineCount = 100_000;
  await seedDrawing(organization, {
    layers: [{ name: 'Wall' }],
    entities: Array.from({ length: lineCount }, (_, index) => ({
      type: 'polyline',
      layer: 'Wall',
      isClosed: false,
      vertices: [index / 100, 0, NaN, index / 100, 5, NaN],
    })),
  });
  const fileNames: string[] = [];
  page.on('download', (download) => fileNames.push(download.suggestedFilename()));
  await openApp('editor', 'export');
  await expect(page.getByTestId('entity-counts')).toContainText('100,000 lines');
  const progressBar = page.getByRole('progressbar', { name: 'Writing the file' });

  const resumeTasks = await pauseTasks(page);
  await getRadio(page, 'P21').click();
  await expect(progressBar).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expect(progressBar).toBeHidden();
  await expect(page.getByTestId('diagnostics')).toBeHidden();
  await page.getByTestId('confirm-export').click();
  await getButton(page, 'Cancel').click();
  await resumeTasks();
  await expect(progressBar).toBeHidden();

  const resumeExport = await pauseTasks(page);
  await getRadio(page, 'DXF').click();
  await page.getByTestId('confirm-export').click();
  await getRadio(page, 'CSV').click();
  await organization.seedRecords('colleague', [buildPointInsert('Late', {}, organization.sectionScope)]);
  const [download] = await Promise.all([page.waitForEvent('download'), resumeExport()]);
  expect((await readFile(await download.path(), 'latin1')).match(/^(POLY)?LINE\r?$/gm)).toHaveLength(
    lineCount,
  );
  await expect(page.getByTestId('entity-counts')).toContainText('1 point');
  expect(await downloadExport(page)).toContain('Late,100.000,200.000');
  expect(fileNames).toEqual(['Test Site Section A.dxf', 'Test Site Section A.csv']);
});
