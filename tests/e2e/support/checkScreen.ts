import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { findLayoutFaults } from './findLayoutFaults';

const VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 820, height: 1100 },
  { width: 1440, height: 900 },
];
const LANGUAGES = ['ja', 'en'];
const LAYOUT_DELAY_MS = 400;
const MIN_TARGET_SIZE = 44;
const UNTRANSLATED_TEXT = /{{\w+}}|\b(?:errors|diagnostics|actions)\.[a-z]\w+|\bundefined\b|\bNaN\b/g;

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // A dialog below the top one is inactive, and react-native-web removes its role.
    .exclude('[aria-modal]:not([role])')
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 240)}`),
  );
}

async function findFaults(page: Page) {
  const untranslatedTexts = (await page.locator('body').innerText()).match(UNTRANSLATED_TEXT) ?? [];
  return [
    ...untranslatedTexts.map((text) => `untranslated text: ${text}`),
    ...(await findAxeViolations(page)),
    ...(await page.evaluate(findLayoutFaults, MIN_TARGET_SIZE)),
  ];
}

function setLanguage(page: Page, language: string) {
  return page.evaluate((code) => globalThis.setLanguageForTest!(code), language);
}

async function captureVariants(page: Page, pathPrefix: string) {
  const originalViewport = page.viewportSize()!;
  const originalLanguage = await page.evaluate(() => document.documentElement.lang);
  const faults: string[] = [];
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const language of LANGUAGES) {
      const variantName = `${viewport.width}-${language}`;
      await setLanguage(page, language);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      faults.push(...(await findFaults(page)).map((fault) => `${variantName}: ${fault}`));
      await page.screenshot({ path: `${pathPrefix}-${variantName}.png` });
    }
  }
  await setLanguage(page, originalLanguage);
  await page.setViewportSize(originalViewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  return faults;
}

/**
 * Asserts that the current screen passes axe (WCAG 2.1 AA) and has no untranslated or clipped text and no
 * small target. With KUIMORI_SCREENSHOT_DIRECTORY set, it checks and saves the screen in both languages at
 * three widths. `ellipsizedTexts` are users' own texts that the screen may shorten.
 */
export async function checkScreen(page: Page, screenName: string, ellipsizedTexts: string[] = []) {
  const screenshotDirectory = process.env.KUIMORI_SCREENSHOT_DIRECTORY;
  const faults = await (screenshotDirectory
    ? captureVariants(page, `${screenshotDirectory}/${screenName}`)
    : findFaults(page));
  const unexpectedFaults = faults.filter(
    (fault) => !ellipsizedTexts.some((text) => fault.endsWith(`clipped text: ${text}`)),
  );
  expect.soft(unexpectedFaults, `faults of ${screenName}`).toEqual([]);
}
