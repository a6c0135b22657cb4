import type { Page } from '@playwright/test';
import { readMail } from '../support/readMail';
import { checkScreen, expect, getButton, getVisibleText, pressButtons } from './support/fixtures';
import { createSite, signInByMail, test } from './support/journey';
import { fillFields } from './support/measurement';
import { getSyncIndicator } from './support/navigation';
import { getTiles } from './support/photos';
import { connectSimulator } from './support/simulator';

const WEEK_MS = 7 * 86_400_000;
const LATE_SITE_NAME = '谷田部 宅地造成';
const SITE_NAMES = ['春日 道路改良', '研究学園 下水道', '桜川 護岸', LATE_SITE_NAME, '吾妻 境界確定'];

async function openSiteTab(page: Page, siteName: string, tabName: string) {
  await page.getByTestId('site-item').filter({ hasText: siteName }).click();
  await page.getByTestId(`tab-${tabName}`).click();
}

async function saveDialog(page: Page, textsByLabel: Record<string, string>, buttonName = '保存') {
  await fillFields(page, textsByLabel);
  await pressButtons(page, buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function takePhotos(page: Page, title: string, northings: number[]) {
  const simulator = await connectSimulator(page);
  await pressButtons(page, '撮影', /^タイトル・工程・測点を設定/, /^工程:/, '現況測量');
  await saveDialog(page, { タイトル: title });
  for (const [index, x] of northings.entries()) {
    await simulator.moveTo({ x, y: 22_000 });
    // Delivers the epochs of the new position.
    await page.clock.runFor(300);
    await pressButtons(page, 'シャッター');
    await expect(getVisibleText(page, `${index + 1}枚保存`)).toBeVisible();
  }
  await pressButtons(page, '完了');
}

test.use({ viewport: { width: 1440, height: 900 } });

test('a manager of five new sites finds the late one, assigns it and prints last week’s ledger', async ({
  page: admin,
  emptyOrganization,
  createDevice,
}) => {
  await test.step('the admin creates a site with processes, and four copies', async () => {
    const [sourceSiteName, ...copyNames] = SITE_NAMES;
    await createSite(admin, { name: sourceSiteName, sectionNames: ['北工区', '南工区'] });
    await pressButtons(admin, '現場を開く');
    await admin.getByTestId('tab-Progress').click();
    await pressButtons(admin, '工程を編集');
    for (const [listIndex, processName] of ['現況測量', '境界杭設置'].entries()) {
      await admin.getByRole('button', { name: '工程を追加' }).nth(listIndex).click();
      await saveDialog(admin, { 工程名: processName });
    }
    await pressButtons(admin, '戻る', '現場一覧へ');
    for (const name of copyNames) {
      await createSite(admin, { name, sourceSiteName });
      await expect(admin.getByTestId('section-row')).toContainText(['北工区', '南工区']);
      await pressButtons(admin, '戻る');
    }
    await expect(admin.getByTestId('site-item')).toContainText(SITE_NAMES.map(() => '0%'));
  });

  await test.step('the admin invites a manager and a crew, and gives roles', async () => {
    await pressButtons(admin, 'メンバー');
    for (const [name, localPart, role] of [
      ['森 由美', 'mori', '責任者'],
      ['遠藤 健太', 'endo', '編集者'],
    ]) {
      const email = emptyOrganization.getEmail(localPart);
      await pressButtons(admin, 'メンバーを招待');
      await saveDialog(admin, { 氏名: name, メールアドレス: email }, '招待を送信');
      expect(await readMail(email)).toMatchObject([{ subject: '【杭守】青木測量事務所への招待' }]);
      for (let siteCount = 1; siteCount <= SITE_NAMES.length; siteCount += 1) {
        await pressButtons(admin, 'すべての工区 権限なし', new RegExp(`^${role}`));
        await expect(admin.getByRole('button', { name: `すべての工区 ${role}` })).toHaveCount(siteCount);
      }
    }
  });

  const crew = await createDevice();
  await test.step('the crew signs in, and enters progress and two weeks of photos', async () => {
    await crew.setViewportSize({ width: 360, height: 740 });
    await signInByMail(crew, emptyOrganization.getEmail('endo'));
    for (const siteName of SITE_NAMES) {
      await openSiteTab(crew, siteName, 'Progress');
      await pressButtons(crew, /^現況測量, 北工区:/);
      if (siteName === LATE_SITE_NAME) {
        await crew.getByRole('radio', { name: '保留' }).click();
        await saveDialog(crew, { 進捗率: '３０', メモ: '隣地の立会待ち' });
      } else await saveDialog(crew, { 進捗率: '100' });
      await pressButtons(crew, '現場一覧へ');
    }
    await openSiteTab(crew, LATE_SITE_NAME, 'Photos');
    await crew.clock.setSystemTime(Date.now() - WEEK_MS);
    await takePhotos(crew, '着手前', [3010, 3020, 3030, 3040]);
    await crew.clock.setSystemTime(Date.now());
    await takePhotos(crew, '今週の作業', [3050]);
    await expect(getSyncIndicator(crew)).toContainText('同期済み');
    await pressButtons(crew, '現場一覧へ');
  });

  const manager = await createDevice();
  await test.step('the manager finds the late site, assigns its work and mentions the crew', async () => {
    await signInByMail(manager, emptyOrganization.getEmail('mori'));
    await pressButtons(manager, '進捗で並べ替え');
    // One of three cells is at 30% or at 100%.
    await expect(manager.getByTestId('site-item')).toContainText([
      /谷田部.*10%.*保留 1 件/,
      '33%',
      '33%',
      '33%',
      '33%',
    ]);
    await openSiteTab(manager, LATE_SITE_NAME, 'Progress');
    await expect(getButton(manager, /^現況測量, 北工区: 保留 30%/)).toContainText('隣地の立会待ち');
    await pressButtons(manager, /^現況測量, 南工区:/, /^担当者:/);
    await pressButtons(manager, '遠藤 健太', '保存');
    await manager.getByTestId('tab-Chat').click();
    await fillFields(manager, { メッセージ: '＠遠' });
    await pressButtons(manager, '遠藤 健太');
    await manager.keyboard.insertText('南工区の現況測量を先にお願いします');
    await pressButtons(manager, '送信');
  });

  await test.step('the crew sees the badge, the mention and the assignment', async () => {
    await expect(crew.getByTestId('unread-badge')).toHaveAccessibleName('未読 1 件（自分宛て 1 件）');
    await pressButtons(crew, '並べ替え');
    await checkScreen(crew, 'site-sort');
    // The picker exists only on a phone, so the wider screenshots close it.
    await crew.keyboard.press('Escape');
    await pressButtons(crew, '並べ替え', '保留が多い順');
    await expect(crew.getByTestId('site-item').first()).toContainText(/谷田部.*自分の担当 1 件/);
    await checkScreen(crew, 'sites-assigned');
    await openSiteTab(crew, LATE_SITE_NAME, 'Chat');
    await expect(crew.getByTestId('message')).toContainText(/森 由美.*南工区の現況測量を先に/);
    await expect(crew.getByTestId('mention')).toHaveText('@遠藤 健太');
    await crew.getByTestId('tab-Progress').click();
    await expect(getButton(crew, /^現況測量, 南工区:/)).toContainText('遠藤 健太');
  });

  await test.step('the manager prints last week’s ledger', async () => {
    await manager.getByTestId('tab-Photos').click();
    await expect(getTiles(manager)).toHaveCount(5);
    await manager.getByRole('radio', { name: '先週' }).click();
    await pressButtons(manager, '書き出し');
    await pressButtons(manager, /^写真台帳 PDF/);
    const html = await manager.locator('#print-frame').getAttribute('srcdoc');
    const ledger = await manager.context().newPage();
    await ledger.setContent(html!);
    await expect(ledger.locator('thead')).toContainText(/撮影日 [\d/]{10}.*全4枚.*谷田部 宅地造成.*森 由美/);
    await expect(ledger.locator('article')).toContainText(
      [3010, 3020, 3030, 3040].map(
        (x) => new RegExp(`着手前.*北工区／現況測量.*X.${x}\\.000.*遠藤 健太`, 's'),
      ),
    );
    await expect(ledger.locator('article').first().locator('.sketch')).toContainText('写真2');
    await expect(ledger.locator('article img')).toHaveCount(4);
  });

  await test.step('with a sixth site, the admin picks it before giving a role', async () => {
    await pressButtons(admin, '戻る');
    await createSite(admin, { name: '竹園 公園整備', sectionNames: ['園路'] });
    await admin.setViewportSize({ width: 360, height: 740 });
    await pressButtons(admin, '戻る', 'メンバー', /^遠藤/, '担当の現場を追加');
    await checkScreen(admin, 'site-picker');
    await pressButtons(admin, '竹園 公園整備', '園路 権限なし', /^編集者/);
    await expect(getButton(admin, '園路 編集者')).toBeVisible();
  });
});
