import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { renderSignInPage } from '../../functions/src/signIn/renderSignInPage';
import { readLatestCode } from '../support/readMail';
import { checkScreen, expect, getButton, getVisibleText, test } from './support/fixtures';
import { expectStoredPoint, measurePoint, setAntennaHeight } from './support/measurement';
import { connectSimulator } from './support/simulator';

async function submitEmail(page: Page, email: string) {
  await page.getByLabel('Organization e-mail').fill(email);
  await getButton(page, 'Continue').click();
}

async function submitCode(hostedPage: Page, code: string) {
  await hostedPage.getByLabel('Sign-in code').fill(code);
  await getButton(hostedPage, 'Sign in').click();
}

test('explains an unknown account and a missing connection', async ({ page, context, organization }) => {
  await page.goto(`/sites/${organization.siteId}/map`);
  await submitEmail(page, 'nobody@example.com');
  await expect(page.getByRole('alert')).toContainText('Account not found – apply to your administrator');
  await checkScreen(page, 'sign-in');

  await context.setOffline(true);
  await submitEmail(page, `${organization.getMemberId('editor')}@example.com`);
  await expect(page.getByRole('alert')).toContainText('Sign-in needs a connection');
  await expect.poll(() => context.pages().length).toBe(1);
});

test('signs in with the mailed code, and reopens without the backend', async ({
  page,
  context,
  organization,
  baseURL,
}) => {
  const email = `${organization.getMemberId('editor')}@example.com`;
  await page.goto('/');
  const [closedPage] = await Promise.all([page.waitForEvent('popup'), submitEmail(page, email)]);
  await expect(closedPage.getByRole('heading')).toHaveText('Enter your code');
  await checkScreen(page, 'sign-in-code-sent');
  await closedPage.close();
  const [hostedPage] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, 'Enter the code').click(),
  ]);

  const code = await readLatestCode(email);
  await submitCode(hostedPage, code === '00000000' ? '11111111' : '00000000');
  await expect(hostedPage.getByRole('alert')).toHaveText('That code is not correct. Attempts left: 4');
  expect((await new AxeBuilder({ page: hostedPage }).setLegacyMode().analyze()).violations).toEqual([]);
  await submitCode(hostedPage, code);
  await expect(getVisibleText(page, 'Test Site')).toBeVisible();
  await expect.poll(() => hostedPage.isClosed()).toBe(true);
  await getButton(page, /^Test Site/).click();
  await expect(getVisibleText(page, 'Section A')).toBeVisible();

  await context.route(
    ({ origin }) => origin !== baseURL,
    (route) => route.abort(),
  );
  await page.reload();
  await expect(getVisibleText(page, 'Section A')).toBeVisible();
});

test('the hosted page is accessible with its form and after the code has expired', async ({ page }) => {
  for (const state of [{ status: 'incorrect', remainingAttemptCount: 4 }, { status: 'expired' }] as const) {
    const documents = { ja: renderSignInPage('ja', state, ''), en: renderSignInPage('en', state, '') };
    await page.setContent(documents.en);
    await page.evaluate((htmlByLanguage) => {
      globalThis.setLanguageForTest = async (language) =>
        document.documentElement.replaceWith(
          new DOMParser().parseFromString(htmlByLanguage[language], 'text/html').documentElement,
        );
    }, documents);
    await checkScreen(page, `sign-in-page-${state.status}`);
  }
});

test('keeps working after losing the credentials, and syncs after a new sign-in', async ({
  openApp,
  organization,
}) => {
  const page = await openApp('editor');
  await setAntennaHeight(page);
  // The running app holds Firebase Auth's database open, so delete it from another page of the origin.
  await page.goto('/metadata.json');
  await page.evaluate(
    () => new Promise((resolve) => (indexedDB.deleteDatabase('firebaseLocalStorageDb').onsuccess = resolve)),
  );
  await page.goto(`/sites/${organization.siteId}/map`);
  await expect(getVisibleText(page, 'Sign-in expired')).toBeVisible();
  await connectSimulator(page, { position: { x: 12, y: 34, h: 5 } });
  await measurePoint(page, 'P1');
  await checkScreen(page, 'sign-in-expired');

  await getButton(page, 'Sign in again').click();
  await checkScreen(page, 'sign-in-again');
  const [hostedPage] = await Promise.all([page.waitForEvent('popup'), getButton(page, 'Continue').click()]);
  await hostedPage.getByLabel('Sign-in code').waitFor();
  await submitCode(hostedPage, await readLatestCode(`${organization.getMemberId('editor')}@example.com`));
  await expectStoredPoint(organization, 'P1', { x: 12, y: 34 });
  await expect(page.getByText('Sign-in expired')).toHaveCount(0);
});
