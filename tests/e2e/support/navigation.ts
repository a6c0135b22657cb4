import type { Page } from '@playwright/test';

export async function signInAt(page: Page, url: string, memberId: string) {
  await page.goto(url);
  await page.waitForFunction(() => globalThis.signInForTest !== undefined);
  await page.evaluate((id) => globalThis.signInForTest!(id), memberId);
  await page.getByTestId('sync-indicator').first().waitFor({ state: 'attached' });
}

/** Opens a screen of the site's menu by its route name. */
export async function openMenuEntry(page: Page, screenName: string) {
  await page.getByTestId('site-menu').click();
  await page.getByTestId(`menu-${screenName}`).click();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

/** Screens below the top one stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getSyncIndicator(page: Page) {
  return page.getByTestId('sync-indicator').last();
}

export function getPointRows(page: Page) {
  return page.getByTestId('point-row').filter({ visible: true });
}
