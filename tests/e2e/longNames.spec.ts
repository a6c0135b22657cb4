import { buildInsert } from '@/domain/records/recordChanges';
import { firestore } from '../../dev/backend/emulatorFirestore';
import { seedMessages } from '../../dev/backend/seedMessages';
import { checkScreen, expect, getButton, getVisibleText, pressButtons, test } from './support/fixtures';

const SITE_NAME = '令和8年度 主要地方道つくば野田線 道路改良に伴う用地測量及び境界確定業務（その2）';
const SECTION_NAME = '第1工区 No.12+10.000〜No.25+15.500 左岸側';
const PROCESS_NAME = '隣接地権者および道路管理者との境界立会と確認書の取り交わし';
const MEMBER_NAME = '勅使河原 アレクサンドラ 美智子（協力会社）';
const NOTE = '地権者が海外に在住のため、代理人の委任状が届くまで保留する';

test.use({ colorScheme: 'dark' });

test('long names fit the office screens in dark mode', async ({ organization, openApp }) => {
  const { id, siteId, siteScope, sectionScope } = organization;
  const editorId = organization.getMemberId('editor');
  await firestore.doc(`orgs/${id}/sites/${siteId}`).update({ name: SITE_NAME });
  await firestore
    .doc(`orgs/${id}/sites/${siteId}/sections/${sectionScope.section_id}`)
    .update({ name: SECTION_NAME });
  await firestore.doc(`orgs/${id}/members/${editorId}`).update({ display_name: MEMBER_NAME });
  await organization.seedRecords('manager', [
    buildInsert('processes', siteScope, { name: PROCESS_NAME, order: 0 }, 'process'),
    buildInsert(
      'progress_cells',
      sectionScope,
      { process_id: 'process', status: 'on_hold', percent: 40, note: NOTE, assignee_id: editorId },
      `${sectionScope.section_id}_process`,
    ),
  ]);
  await seedMessages(id, siteId, [
    { author_id: editorId, body: `${NOTE} https://example.com/${'a'.repeat(120)}`, created_at: Date.now() },
  ]);
  // Bars and matrix cells have a fixed height; the lists and the dialog show each name in full.
  const barTexts = [SITE_NAME, SECTION_NAME];

  const page = await openApp('admin', '/');
  await expect(page.getByTestId('site-item')).toContainText('20%');
  await checkScreen(page, 'long-sites');
  await getButton(page, 'Members').click();
  await getButton(page, /^勅使河原/).click();
  await checkScreen(page, 'long-member');
  await page.goto(`/admin/site/${siteId}`);
  await expect(getVisibleText(page, MEMBER_NAME)).toBeVisible();
  await checkScreen(page, 'long-admin-site', [SITE_NAME]);

  await getButton(page, 'Open site').click();
  await page.getByTestId('tab-Chat').click();
  await expect(page.getByTestId('message')).toBeVisible();
  await checkScreen(page, 'long-chat', barTexts);
  await page.getByTestId('tab-Progress').click();
  await checkScreen(page, 'long-progress', [...barTexts, PROCESS_NAME, MEMBER_NAME, NOTE]);
  await getButton(page, /On hold 40%/).click();
  await checkScreen(page, 'long-progress-cell');
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  // A confirmation keeps the language in which it was requested.
  test('long names fit the confirmations', async ({ organization, openApp }) => {
    const { id, siteId } = organization;
    await firestore.doc(`orgs/${id}/sites/${siteId}`).update({ name: SITE_NAME });
    await firestore
      .doc(`orgs/${id}/members/${organization.getMemberId('editor')}`)
      .update({ display_name: MEMBER_NAME });
    const page = await openApp('admin', `/admin/site/${siteId}`);
    await pressButtons(page, '現場を削除');
    await checkScreen(page, 'long-delete-site');
    await pressButtons(page, 'キャンセル', '戻る', 'メンバー', /^勅使河原/, 'メンバーを削除');
    await checkScreen(page, 'long-remove-member');
    await pressButtons(page, 'キャンセル', '名前を変更');
    await page.getByRole('textbox').fill('勅使河原');
    await pressButtons(page, 'キャンセル');
    await checkScreen(page, 'long-discard-name');
  });
});
