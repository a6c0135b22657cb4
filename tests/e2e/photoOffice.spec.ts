import type { Locator } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { decode } from 'jpeg-js';
import Papa from 'papaparse';
import { PNG } from 'pngjs';
import { projectToGeographic } from '@/domain/geodesy/planeProjection';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { addCameraExif } from '../../dev/media/addCameraExif';
import { seedPhoto } from '../../dev/media/seedPhoto';
import { buildPointInsert } from '../support/buildPointInsert';
import { CELL_PIXELS, encodeCells } from '../support/photoFixtures';
import { checkScreen, expect, getButton, getVisibleText, pressButtons, test } from './support/fixtures';
import { pressMapAt } from './support/map';
import { addPhotoFiles, downloadExport, getTiles, readServerPhotos } from './support/photos';

const UPRIGHT_CELLS = [
  [0x000000, 0xff0000, 0x00ff00, 0x0000ff],
  [0xffffff, 0xffff00, 0x00ffff, 0xff00ff],
  [0x000000, 0xffffff, 0x000000, 0xffffff],
];
const LONG_TITLE = '<b>東側の擁壁と境界標の位置関係'.repeat(5);
const CROP = { left: 1 / 4, top: 0, width: 3 / 4, height: 2 / 3 };
const CROPPED_CELLS = UPRIGHT_CELLS.slice(0, 2).map((row) => row.slice(1));

const transposeCells = (rows: number[][]) => rows[0].map((_, column) => rows.map((row) => row[column]));
const mirrorCells = (rows: number[][]) => rows.map((row) => row.toReversed());
const rotateCells = (rows: number[][], degrees: number): number[][] =>
  degrees === 0 ? rows : rotateCells(mirrorCells(transposeCells(rows)), degrees - 90);

/** By EXIF orientation: whether a viewer mirrors the stored picture, and by how much it then rotates it. */
const DISPLAY_STEPS = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 90],
  [true, 90],
  [false, 270],
] as const;

const CASES = DISPLAY_STEPS.flatMap(([isMirrored, degrees], index) =>
  ([0, 90, 180, 270] as const).map((rotation) => {
    const cells = rotateCells(UPRIGHT_CELLS, 360 - degrees);
    const jpeg = addCameraExif(encodeCells(isMirrored ? mirrorCells(cells) : cells).bytes, index + 1);
    const name = `${index + 1}-${rotation}.jpg`;
    // The trailer keeps the files from being refused as duplicates.
    return {
      name,
      rotation,
      bytes: Buffer.concat([jpeg, Buffer.from(name)]),
      expected: rotateCells(CROPPED_CELLS, rotation),
    };
  }),
);

/** The colour in each cell, with each channel rounded to 0 or 255. The samples lie inside a tile's central square. */
function sampleCells(
  { data, width, height }: { data: Uint8Array; width: number; height: number },
  shape: number[][],
) {
  const listFractions = (count: number) => (count === 2 ? [0.25, 0.75] : [0.2, 0.5, 0.8]);
  return listFractions(shape.length).map((y) =>
    listFractions(shape[0].length).map((x) => {
      const offset = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
      return data
        .subarray(offset, offset + 3)
        .reduce((color, value) => (color << 8) | (value > 127 ? 255 : 0), 0);
    }),
  );
}

async function cutElement(screenshot: PNG, element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  const part = new PNG({ width: Math.floor(width), height: Math.floor(height) });
  PNG.bitblt(screenshot, part, x, y, part.width, part.height, 0, 0);
  return part;
}

test('grid, viewer and export agree for 8 orientations and 4 rotations with a crop', async ({
  page,
  openApp,
  organization,
}) => {
  await page.setViewportSize({ width: 1440, height: 1100 });
  await openApp('editor', 'photos');
  await addPhotoFiles(page, {
    'truncated.jpg': CASES[0].bytes.subarray(0, 1200),
    'notes.jpg': Buffer.from('not a picture'),
    ...Object.fromEntries(CASES.map(({ name, bytes }) => [name, bytes])),
    'copy.jpg': CASES[0].bytes,
  });
  await expect(page.getByRole('dialog')).toContainText(
    /Added: 32\. Not added: 3\..*truncated.*damaged or incomplete.*notes.*not a JPEG.*copy.*same photo/s,
    { timeout: 90_000 },
  );
  await checkScreen(page, 'photos-add-report');
  await getButton(page, 'Close').click();
  await expect.poll(() => readServerPhotos(organization)).toHaveLength(CASES.length);
  const updates = (await readServerPhotos(organization)).map((photo) => {
    const index = CASES.findIndex(({ name }) => name === photo.file_name);
    const { name, rotation } = CASES[index];
    return buildUpdate('photos', photo, { title: name, rotation, crop: CROP, taken_at: 1e12 - index });
  });
  await organization.seedRecords('editor', updates);
  await expect(page.getByRole('button', { name: /Edited$/ })).toHaveCount(CASES.length);

  await expect(async () => {
    const screenshot = PNG.sync.read(await page.screenshot());
    for (const { name, expected } of CASES) {
      const tile = await cutElement(screenshot, getTiles(page).filter({ hasText: name }));
      expect(sampleCells(tile, expected), `tile ${name}`).toEqual(expected);
    }
  }).toPass({ timeout: 60_000 });

  const archive = unzipSync(await downloadExport(page, 'Edited', /^ZIP/));
  const indexRows = Papa.parse<Record<string, string>>(strFromU8(archive['写真一覧.csv']), {
    header: true,
  }).data;
  for (const { name, expected } of CASES) {
    const picture = decode(archive[indexRows.find((row) => row.タイトル === name)!.ファイル名]);
    expect([picture.width, picture.height]).toEqual([
      expected[0].length * CELL_PIXELS,
      expected.length * CELL_PIXELS,
    ]);
    expect(sampleCells(picture, expected), `export ${name}`).toEqual(expected);
  }

  await pressButtons(page, 'Select photos', 'Select all', 'Edit details');
  await expect(page.getByRole('dialog')).toContainText('all 32 selected photos');
  await pressButtons(page, 'Cancel', 'End selection');

  await getTiles(page).filter({ hasText: CASES[0].name }).click();
  await page.setViewportSize({ width: 390, height: 844 });
  for (const [index, { name, expected }] of CASES.entries()) {
    if (index % 2 === 1) await page.keyboard.press('ArrowRight');
    else if (index > 0) await page.getByLabel('Next photo').click();
    await expect(page.getByTestId('photo-picture')).toHaveAccessibleName(name);
    const readCells = async () =>
      sampleCells(PNG.sync.read(await page.getByTestId('photo-picture').screenshot()), expected);
    await expect.poll(readCells, `viewer ${name}`).toEqual(expected);
  }
  await getButton(page, 'Previous photo').click();
  await expect(page.getByTestId('photo-picture')).toHaveAccessibleName(CASES.at(-2)!.name);
  await page.keyboard.press('ArrowLeft');
  await expect(page.getByTestId('photo-picture')).toHaveAccessibleName(CASES.at(-3)!.name);
  await getButton(page, 'Zoom in').click();
  expect((await page.getByTestId('photo-picture').boundingBox())!.width).toBeGreaterThan(390);
});

test('a manager prints last week’s ledger and opens a photo from its pin', async ({
  page,
  context,
  openApp,
  organization,
}, testInfo) => {
  const { sectionScope, secondSectionScope } = organization;
  const corners = [
    [0, 0],
    [15, 1],
    [16, 12],
    [-1, 13],
  ].map(([x, y], index) => {
    const insert = buildPointInsert(`K${index + 1}`, sectionScope);
    return { ...insert, fields: { ...insert.fields, x, y } };
  });
  const vertex_ids = corners.map(({ id }) => id);
  const photos = await Promise.all(
    [7, 7, 7, 7, 0, 14].map((daysAgo, index) => {
      const takenAt = Date.now() - daysAgo * 86_400_000 + index;
      const plane = { x: 4 + 2 * index, y: 3 * index + 2, h: 24.613, zone: 9, frame: 'jgd' } as const;
      const position = projectToGeographic(9, plane);
      const solution = {
        source: 'receiver',
        status: 'fix',
        timestamp: takenAt,
        position,
        accuracy: { sigmaH: 0.01, basis: 'gst' },
      } as const;
      const view = index % 2 ? 'wide' : 'close';
      return seedPhoto({
        orgId: organization.id,
        uploaderId: organization.getMemberId('editor'),
        scope: index === 3 ? secondSectionScope : sectionScope,
        scene: { view, seed: index },
        reading: index === 3 ? { takenAt } : { takenAt, plane, solution, heading: (200 + 100 * index) % 360 },
        fields: {
          title: index === 1 ? LONG_TITLE : '既設境界標',
          point_id: vertex_ids[index],
          view,
          rotation: index === 2 ? 90 : 0,
        },
      });
    }),
  );
  await organization.seedRecords('editor', [
    ...corners,
    buildInsert('features', sectionScope, { name: '12-3', type: 'polygon', vertex_ids, layer: '' }),
    ...photos,
  ]);

  await openApp('manager', 'photos');
  await expect(getTiles(page).locator('img')).toHaveCount(6);
  await checkScreen(page, 'photos', [LONG_TITLE]);
  await getButton(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Only photos with no location' }).click();
  await expect(getButton(page, 'Show (1)')).toBeVisible();
  await getButton(page, 'Section: All sections').click();
  await getButton(page, 'Section A').click();
  await expect(getButton(page, 'Show (0)')).toBeVisible();
  await getButton(page, 'Clear filter').click();
  await page.getByRole('radio', { name: 'Last week' }).click();
  await checkScreen(page, 'photos-filter');
  await getButton(page, 'Show (4)').click();

  await getButton(page, 'Export').click();
  await checkScreen(page, 'photos-export');
  await getButton(page, /^Photo ledger PDF/).click();
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const ledger = await context.newPage();
  await ledger.setContent(html!);
  await expect(ledger.locator('article')).toContainText([
    /No\.1.*K1\s近景.*X\s4\.000\sY\s2\.000\sH\s24\.613.*GNSS受信機 Fix.*原本／Endo/s,
    /<b>東側/,
    /編集済み（回転 90°）/,
    /Section B.*位置情報なし/s,
  ]);
  await expect(ledger.locator('article img')).toHaveCount(4);
  const pdf = await ledger.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('ledger.pdf') });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
  await ledger.close();

  await page.route(`**/${photos[0].id}/**`, (route) => route.fulfill({ status: 404 }));
  const archive = unzipSync(await downloadExport(page, 'Original', /^ZIP/));
  expect(Object.keys(archive).map((name) => name.slice(0, 4))).toEqual(['0002', '0003', '0004', '写真一覧']);
  await expect(page.getByRole('dialog')).toContainText(/既設境界標\.jpg.*not arrived/s);
  await checkScreen(page, 'photos-export-report', [LONG_TITLE]);
  await getButton(page, 'Close').click();

  await getButton(page, 'Select photos').click();
  await getButton(page, 'Select all').click();
  await getTiles(page).first().click();
  await expect(getVisibleText(page, '3 selected')).toBeVisible();
  await expect(getButton(page, 'Delete')).toBeDisabled();
  await checkScreen(page, 'photos-selection', [LONG_TITLE]);
  await getButton(page, 'Select all').click();
  await getButton(page, 'Deselect').click();
  await expect(getVisibleText(page, '0 selected')).toBeVisible();
  await getButton(page, 'End selection').click();
  await expect(getButton(page, 'Select photos')).toBeVisible();

  await page.getByRole('tab', { name: 'Map' }).click();
  await pressMapAt(page, { x: 4, y: 2 });
  await expect(page.getByTestId('photo-location')).toContainText(/X4\.000Y2\.000/);
});
