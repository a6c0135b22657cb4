import { seedDemo } from '../../dev/demo/seedDemo';
import { checkScreen, expect, getButton, getVisibleText, openMenuEntry, test } from './support/fixtures';

test.use({ locale: 'ja-JP' });

test('a test login opens the demo, whose old plan has one moved marker', async ({ page }) => {
  await seedDemo();
  await page.goto('/');
  await getButton(page, '編集者').click();
  await expect(page.getByTestId('site-item')).toContainText([/つくば市.*%/, /岡崎市.*%/, /流山市.*%/]);
  await checkScreen(page, 'sites');
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.getByRole('button', { name: /進捗.*並/ }).click();
  await expect(page.getByTestId('site-item').first()).toContainText('流山市');
  await checkScreen(page, 'site-table');
  await getVisibleText(page, 'つくば市春日').click();
  await openMenuEntry(page, 'Restoration');
  await getButton(page, /平成7年 地積測量図/).click();
  await expect(getButton(page, 'K4 を除外')).toBeVisible();
});
