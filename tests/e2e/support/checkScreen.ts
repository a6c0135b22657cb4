import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SCREENSHOT_VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 820, height: 1100 },
  { width: 1440, height: 900 },
];
const LAYOUT_DELAY_MS = 400;
const UNTRANSLATED_TEXT = /{{\w+}}|\b(?:errors|diagnostics|actions)\.[a-z]\w+|\bundefined\b|\bNaN\b/;

async function saveScreenshots(page: Page, pathPrefix: string) {
  const originalViewport = page.viewportSize()!;
  const originalLanguage = await page.evaluate(() => document.documentElement.lang);
  for (const viewport of SCREENSHOT_VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const language of ['ja', 'en']) {
      await page.evaluate((code) => globalThis.setLanguageForTest!(code), language);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `${pathPrefix}-${viewport.width}-${language}.png` });
    }
  }
  await page.evaluate((code) => globalThis.setLanguageForTest!(code), originalLanguage);
  await page.setViewportSize(originalViewport);
}

/**
 * Asserts that the current screen passes axe (WCAG 2.1 AA) and shows no untranslated text. With
 * KUIMORI_SCREENSHOT_DIRECTORY set, it also saves the screen in both languages at three widths.
 */
export async function checkScreen(page: Page, screenName: string) {
  const screenshotDirectory = process.env.KUIMORI_SCREENSHOT_DIRECTORY;
  if (screenshotDirectory) await saveScreenshots(page, `${screenshotDirectory}/${screenName}`);

  const { violations } = await new AxeBuilder({ page })
    // A dialog below the top one is inactive, and react-native-web removes its role.
    .exclude('[aria-modal]:not([role])')
    .setLegacyMode()
    .options({ iframes: false })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 240)}`),
  );
  expect.soft(findings, `axe violations on ${screenName}`).toEqual([]);
  expect.soft(await page.locator('body').innerText(), `text of ${screenName}`).not.toMatch(UNTRANSLATED_TEXT);
}
