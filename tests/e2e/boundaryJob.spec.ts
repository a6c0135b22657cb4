import type { Page } from '@playwright/test';
import { computeDistance } from '@/domain/geometry/plane';
import { DEMO_GROUND_MARKERS, DEMO_LOT_PLAN, locateOnGround } from '../../dev/demo/groundMarkers';
import { readPosition, readRadiusMm } from './support/boundaries';
import { downloadFile } from './support/downloadFile';
import {
  checkScreen,
  expect,
  getButton,
  getVisibleText,
  openMenuEntry,
  pressButtons,
} from './support/fixtures';
import { createSite, test } from './support/journey';
import { startMapTool } from './support/map';
import { fillFields, selectOption } from './support/measurement';
import { connectSimulator } from './support/simulator';

const getMarker = (name: string) => DEMO_GROUND_MARKERS.find((marker) => marker.name === name)!;
const getTrueCorner = (name: string) => locateOnGround(DEMO_LOT_PLAN.find((point) => point.name === name)!);
const getVisible = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

/** Takes the close and the wide photo that a marker needs, on the open camera screen. */
async function photographMarker(page: Page) {
  for (const [index, view] of ['近景', '遠景'].entries()) {
    await page.getByRole('radio', { name: view }).click();
    await pressButtons(page, 'シャッター');
    await expect(getVisibleText(page, new RegExp(`${index + 1} ?枚保存`))).toBeVisible();
  }
  await pressButtons(page, '完了');
}

/** Returns the HTML that the app hands to the browser's print dialog. */
async function printSheet(page: Page, title: string) {
  await pressButtons(page, 'PDF・印刷');
  const frame = page.locator('#print-frame');
  await expect(frame).toHaveAttribute('title', new RegExp(`^${title}`));
  return (await frame.getAttribute('srcdoc'))!;
}

test('a new office restores a lot from its 1995 plan, splits off 80 m², stakes and photographs each marker and prints the sheets', async ({
  page,
  emptyOrganization,
  context,
}, testInfo) => {
  test.slow();
  await createSite(page, { name: '春日二丁目 境界復元・分筆', sectionNames: ['12番3'] });
  await pressButtons(page, '現場を開く');
  const simulator = await connectSimulator(page, { position: getMarker('K1') });
  const verdict = getVisible(page, 'fit-verdict');
  const panel = page.getByTestId('stakeout-panel');

  await test.step('paste the old plan', async () => {
    await startMapTool(page, '境界復元');
    await expect(getVisibleText(page, 'この工区にはまだ旧図面がありません')).toBeVisible();
    await checkScreen(page, 'restoration-empty');
    await pressButtons(page, '旧図面を追加');
    await fillFields(page, {
      図面名: '平成7年 地積測量図',
      座標一覧: ['点名\tX\tY', ...DEMO_LOT_PLAN.map(({ name, x, y }) => `${name}\t${x}\t${y}`)].join('\n'),
    });
    await expect(page.getByTestId('plan-outlines')).toContainText('200.00 m²');
    await expect(page.getByTestId('plan-outlines')).toContainText('K1–K2 15.618 m');
    await checkScreen(page, 'plan-editor');
    await pressButtons(page, '保存');
    await expect(getVisibleText(page, '準拠点が 2 点以上必要です')).toBeVisible();
    await checkScreen(page, 'fit-empty');
  });

  await test.step('measure the four surviving markers and exclude the moved one', async () => {
    for (const name of ['K1', 'K2', 'K4', 'K6']) {
      await simulator.moveTo(getMarker(name));
      await pressButtons(page, '準拠点を追加');
      await selectOption(page, '図面の点', name);
      await selectOption(page, '境界標の種類', '石杭');
      await pressButtons(page, 'この境界標を今すぐ観測');
      if (name === 'K1') {
        await fillFields(page, { アンテナ高: '2' });
        await pressButtons(page, '観測を開始');
      }
      await expect(page.getByTestId(`pair-${name}`)).toContainText('Fix');
      if (name === 'K2') await expect(verdict).toContainText('未検証');
    }
    await expect(verdict).toContainText(/不合格.*K4 は移動しているようです.* 1[12]\d mm/s);
    await checkScreen(page, 'fit-failed');
    await pressButtons(page, '保存して杭打ちリストへ');
    await expect(page.getByText('不合格のまま保存しますか？')).toBeVisible();
    await checkScreen(page, 'confirm-failed-fit');
    await pressButtons(page, 'キャンセル', 'K4 を除外');
    await expect(verdict).toContainText(/(?<!不)合格/);
    await page.getByTestId('method-fixed_scale').click();
    await expect(page.getByTestId('method-fixed_scale')).toBeChecked();
    for (const name of ['K3', 'K4', 'K5', 'K7']) {
      expect(
        computeDistance(await readPosition(page.getByTestId(`restored-${name}`)), getTrueCorner(name)),
      ).toBeLessThan(0.004);
    }
    await checkScreen(page, 'fit-passed');
  });

  await test.step('dig at K7, find its marker and fit again', async () => {
    const initialRadiusMm = await readRadiusMm(page, 'K5');
    const center = await readPosition(page.getByTestId('restored-K7'));
    await pressButtons(page, '保存して杭打ちリストへ');
    await page.getByTestId('stakeout-row-K7').click();
    await expect(page.getByTestId('stakeout-dial-far')).toBeVisible();
    await expect(panel).toContainText(`${computeDistance(getMarker('K6'), center).toFixed(2)} m`);
    await checkScreen(page, 'stakeout-far');
    await simulator.moveTo(getMarker('K7'));
    await expect(panel).toContainText('目標位置です');
    await pressButtons(page, '既設杭を発見');
    await checkScreen(page, 'found-marker');
    await pressButtons(page, '金属鋲');
    await expect(page.getByTestId('pair-K7')).toBeVisible();
    await expect(verdict).toContainText(/(?<!不)合格/);
    expect(await readRadiusMm(page, 'K5')).toBeLessThan(initialRadiusMm);
    await pressButtons(page, '保存して杭打ちリストへ');
    await expect(getVisibleText(page, '設置済み 0 / 3 点')).toBeVisible();
    await checkScreen(page, 'job');
  });

  await test.step('stake the three corners, nearest first', async () => {
    const designs = [];
    for (const name of ['K5', 'K4R', 'K3'])
      designs.push({ name, ...(await readPosition(page.getByTestId(`stakeout-row-${name}`))) });
    await pressButtons(page, '杭打ちを開始');
    await selectOption(page, '設置する境界標', 'コンクリート杭');
    for (const { name, x, y } of designs) {
      await expect(panel).toContainText(`杭打ち ${name}`);
      await simulator.moveTo({ x: x - 0.12, y: y + 0.045, h: 24.6 });
      await expect(panel).toContainText(/北へ\s*120\s*mm\s*西へ\s*45\s*mm/);
      if (name === 'K5') await checkScreen(page, 'stakeout-near');
      await simulator.moveTo({ x: x + 0.003, y: y - 0.004, h: 24.6 });
      await expect(panel).toContainText('目標位置です');
      await pressButtons(page, '設置完了');
      await expect(panel).toContainText(`${name} を設置しました較差 5 mm（北 +3、東 -4）`);
      await pressButtons(page, '杭を撮影');
      await photographMarker(page);
      if (name !== 'K3') await pressButtons(page, '次に近い点');
    }
    await expect(panel).toContainText('すべての点を設置しました');
    await checkScreen(page, 'stakeout-complete');
  });

  await test.step('register the lot, split off 80 m² and stake the new corners', async () => {
    await openMenuEntry(page, 'Restoration');
    await expect(page.getByTestId('job-list')).toContainText('旧版');
    await checkScreen(page, 'restoration');
    await pressButtons(page, '戻る');
    await page.getByTestId('menu-Lots').click();
    await checkScreen(page, 'lots-empty');
    await pressButtons(page, '筆として登録');
    await fillFields(page, { 地番: '１２番３', 公簿地積: '２００．００' });
    await pressButtons(page, '保存');
    await expect(page.getByTestId('area-check')).toContainText('（公差 1.23）');
    await expect(page.getByTestId('side-K1')).toContainText('公差内');
    await checkScreen(page, 'lot');

    await pressButtons(page, '分筆');
    await fillFields(page, { 分筆する面積: '80' });
    await expect(page.getByTestId('piece-area-0')).toHaveText('80.00 m²');
    await expect(page.getByLabel('(A) の地番')).toHaveValue('12番4');
    await checkScreen(page, 'subdivision');
    const corners = [];
    for (const name of ['B1', 'B2'])
      corners.push({ name, ...(await readPosition(page.getByTestId(`new-corner-${name}`))) });
    await pressButtons(page, '分筆して杭打ちへ');
    await selectOption(page, '設置する境界標', '金属標');
    for (const { name, x, y } of corners) {
      await expect(panel).toContainText(`杭打ち ${name}`);
      await simulator.moveTo({ x, y, h: 24.6 });
      await expect(panel).toContainText('目標位置です');
      await pressButtons(page, '設置完了');
      await expect(panel).toContainText(`${name} を設置しました較差 0 mm`);
      await pressButtons(page, name === 'B1' ? '次に近い点' : '杭打ちリスト');
    }
    await expect(getVisibleText(page, '設置済み 5 / 5 点')).toBeVisible();
    await expect(getVisible(page, 'stakeout-row-K4R')).toContainText('設置済み');
    await expect(getVisible(page, 'stakeout-row-K4')).toContainText('除外');
    await checkScreen(page, 'stakeout-list');
  });

  await test.step('photograph the markers that have no photo yet', async () => {
    await expect(getVisible(page, 'stakeout-row-K5')).toContainText('写真あり');
    for (const name of ['B1', 'B2', 'K1', 'K2', 'K4', 'K6', 'K7']) {
      const row = getVisible(page, `stakeout-row-${name}`);
      await expect(row).toContainText('写真なし');
      await pressButtons(page, `${name} を撮影`);
      await photographMarker(page);
      await expect(row).toContainText('写真あり');
    }
    await expect.poll(() => emptyOrganization.readRecords('photos')).toHaveLength(20);
    const photos = await emptyOrganization.readRecords('photos');
    expect(new Set(photos.map(({ point_id, view }) => `${point_id}/${view}`)).size).toBe(20);
    expect((await emptyOrganization.readRecords('points')).find(({ name }) => name === 'K5S')).toMatchObject({
      kind: 'staked',
      marker_type: 'concrete',
      design: { name: 'K5', fit_status: 'passed' },
    });
  });

  await test.step('print and export the five sheets', async () => {
    await pressButtons(page, '杭打ち記録');
    // The fit, the areas and the tolerance were recomputed in Python from the plan and the marker positions.
    const sheets = [
      [
        '座標一覧表',
        'K4,10256.691,24185.905,24.694,境界点,石杭,Fix,復元で除外（差 119 mm）',
        'K4R,10256.782,24185.828,—,境界点,コンクリート杭,計算,図面の K4 の復元点',
      ],
      [
        '復元計算書',
        '総合判定,合格',
        '12°23′47″',
        'K3,116.205,106.973,K3,10258.020,24181.735',
        'K4R,10256.782,24185.828',
      ],
      ['観測記録', 'K7,Fix,2.000'],
      ['杭打ち記録', 'K4R,設計,10256.782,24185.828', 'K5S,実測,10250.056,24184.627,+3,-4,5,範囲内'],
      [
        '求積表',
        'K7,金属鋲,',
        'B1,金属標,',
        '倍面積,160.001568',
        '地積,80.00',
        '地積,120.02',
        '地積（分筆後の合計）,200.00,200.02,+0.02,1.23,範囲内',
      ],
    ];
    const printPage = await context.newPage();
    await page.bringToFront();
    for (const [title, ...expectedRows] of sheets) {
      await selectOption(page, '帳票の種類', title);
      await expect(page.getByTestId('sheet-preview').contentFrame().locator('h1')).toHaveText(title);
      const csv = (await downloadFile(getButton(page, 'CSV を出力'))).toString();
      const html = await printSheet(page, title);
      expect(csv.startsWith(`\ufeff${title}\r\n`)).toBe(true);
      for (const row of expectedRows) expect(csv).toContain(row);
      for (const output of [csv, html])
        expect(output).toMatch(/平面直角座標系 第(IX|Ⅸ)系[^]*測地成果2024[^]*JPGEO2024/);
      await printPage.setContent(html);
      await printPage.pdf({ path: testInfo.outputPath(`${title}.pdf`), preferCSSPageSize: true });
    }
    await checkScreen(page, 'sheets');
  });
});
