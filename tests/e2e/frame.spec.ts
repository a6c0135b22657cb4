import { buildInsert } from '@/domain/records/recordChanges';
import { firestore } from '../../dev/backend/emulatorFirestore';
import { checkScreen, expect, getButton, getVisibleText, pressButtons, test } from './support/fixtures';

test('each site and tab has a URL that survives reload and Back, and the section is remembered', async ({
  organization,
  openApp,
}) => {
  const page = await openApp('editor', '/');
  const search = page.getByRole('searchbox', { name: 'Search by site name' });
  await search.fill('elsewhere');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  await search.fill('ＴＥＳＴ');
  await expect(getButton(page, 'New site')).toBeHidden();
  await expect(page.getByTestId('site-item')).toContainText('Zone 9');
  await page.getByTestId('site-item').click();
  await expect(page).toHaveURL(`/sites/${organization.siteId}/map`);

  await page.getByTestId('section-selector').click();
  await checkScreen(page, 'section-selector');
  await page.getByRole('dialog').getByText('Section B').click();
  await page.getByTestId('tab-Progress').click();
  await expect(page).toHaveURL(/progress$/);
  await page.getByTestId('tab-Chat').click();
  await expect(page).toHaveURL(/chat$/);
  await page.goBack();
  await expect(page.getByRole('tab', { selected: true })).toContainText('Progress');
  await page.reload();
  await expect(page.getByRole('tab', { selected: true })).toContainText('Progress');
  await expect(page.getByTestId('section-selector')).toContainText('Section B');
  await expect(page).toHaveTitle('Progress – Test Site – Kuimori');
  await page.getByTestId('site-menu').click();
  await checkScreen(page, 'site-menu');

  await page.goto('/sites/another-site/map');
  await expect(getVisibleText(page, 'This site cannot be opened')).toBeVisible();
  await checkScreen(page, 'site-unavailable');
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('site-item')).toBeVisible();
});

test('a slow first download is explained until it ends', async ({ page, organization, openApp }) => {
  await organization.seedRecords('manager', [
    buildInsert('processes', organization.siteScope, { name: 'Staking', order: 0 }),
  ]);
  async function holdRequests(url: RegExp) {
    let releaseRequests = () => {};
    const release = new Promise<void>((resolve) => (releaseRequests = resolve));
    await page.route(url, (route) => release.then(() => route.continue()));
    return releaseRequests;
  }
  async function advanceUntilVisible(text: string) {
    await expect(async () => {
      await page.clock.fastForward(2_000);
      expect(await getVisibleText(page, text).isVisible(), text).toBe(true);
    }).toPass({ intervals: [100], timeout: 30_000 });
  }
  const releaseDirectory = await holdRequests(/Listen\/channel/);
  const releaseRecords = await holdRequests(/:runQuery/);
  await page.clock.install();
  const opening = openApp('editor', 'progress');
  await page.waitForRequest(/Listen\/channel/);
  await advanceUntilVisible('Your sites have not arrived yet');
  await checkScreen(page, 'first-download');

  releaseDirectory();
  await expect(getVisibleText(page, 'Loading the site’s data')).toBeVisible();
  await checkScreen(page, 'site-loading');
  await advanceUntilVisible('is not downloaded yet');
  await opening;
  await checkScreen(page, 'site-incomplete');
  await page.getByTestId('site-menu').click();
  await expect(page.getByTestId('site-download-warning')).toHaveCount(2);
  await pressButtons(page, 'Back');

  releaseRecords();
  await expect(getButton(page, /^Staking, Section A/)).toBeVisible();
  await expect(page.getByTestId('site-download-warning')).toHaveCount(0);
});

test('the Tab key skips the controls of an inactive tab', async ({ openApp }) => {
  const page = await openApp('editor');
  await expect(page.getByTestId('measure-point')).toBeVisible();
  await page.getByTestId('tab-Chat').click();
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
  await page.getByTestId('site-menu').press('Tab');
  await expect(getButton(page, 'Attach an image')).toBeFocused();
});

test('the browser’s Back and reload ask before they discard the input of a dialog', async ({ openApp }) => {
  const page = await openApp('manager', 'progress');
  await pressButtons(page, 'Edit processes', 'Add process');
  const nameField = page.getByRole('textbox', { name: 'Process name' });
  await nameField.fill('Staking');
  await page.goBack();
  await pressButtons(page, 'Keep editing');

  const browserDialogTypes: string[] = [];
  page.on('dialog', (dialog) => dialog.dismiss().then(() => browserDialogTypes.push(dialog.type())));
  await page.evaluate(() => location.reload());
  await expect.poll(() => browserDialogTypes).toEqual(['beforeunload']);

  await nameField.press('Enter');
  await expect(page.getByTestId('process-item')).toContainText('Staking');
  await expect(nameField).toBeHidden();
  await page.reload();
  expect(browserDialogTypes).toHaveLength(1);
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('the language follows the device until it is set, and the about page credits the data', async ({
    openApp,
  }) => {
    const page = await openApp('viewer', '/');
    await getButton(page, '設定').click();
    await checkScreen(page, 'settings');
    await page.getByRole('radio', { name: 'English' }).click();
    await getButton(page, /About Kuimori/).click();
    await expect(page).toHaveURL('/about');
    await page.reload();
    await expect(getVisibleText(page, /JPGEO2024.*CC BY 4\.0/)).toBeVisible();
    await expect(getVisibleText(page, /Version \d+\.\d+\.\d+/)).toBeVisible();
    await expect(getVisibleText(page, 'proj4')).toBeAttached();
    await checkScreen(page, 'about');
    await getButton(page, /^proj4/).click();
    await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
    await checkScreen(page, 'about-license');
  });
});

test('a rendering error shows the recovery screen and keeps an unsent change', async ({
  organization,
  openApp,
  browserErrors,
}) => {
  await organization.seedRecords('manager', [
    buildInsert('processes', organization.siteScope, { name: 'Staking', order: 0 }),
  ]);
  const page = await openApp('editor', 'progress');
  await page.route(/documents:(commit|batchGet)/, (route) => route.abort());
  const cell = page.getByRole('button', { name: 'Staking, Section A' });
  await cell.click();
  await page.getByRole('radio', { name: '75%' }).click();
  await getButton(page, 'Save').click();
  await expect(cell).toHaveAccessibleName(/75%/);

  // React throws when a child is a plain object.
  const site = firestore.doc(`orgs/${organization.id}/sites/${organization.siteId}`);
  await site.update({ name: { malformed: true } });
  await expect(getVisibleText(page, 'This screen could not be shown')).toBeVisible();
  await checkScreen(page, 'recovery');
  await site.update({ name: 'Repaired Site' });
  await expect(async () => {
    await getButton(page, 'Back to sites').click();
    await expect(page.getByTestId('site-item')).toContainText('Repaired Site', { timeout: 5000 });
  }).toPass();
  await page.getByTestId('site-item').click();
  await page.getByTestId('tab-Progress').click();
  await expect(cell).toHaveAccessibleName(/75%/);
  expect(browserErrors.splice(0).join()).toContain('React error #31');
});
