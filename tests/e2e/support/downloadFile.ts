import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';

/** Presses `button` and returns the content of the download that it starts. */
export async function downloadFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return readFile(await download.path());
}
