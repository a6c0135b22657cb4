import type { Page } from '@playwright/test';
import { checkScreen } from './checkScreen';

/** Checks the open confirmation as the screen `screenName`, then presses its button `buttonName`. */
export async function answerConfirmation(page: Page, screenName: string, buttonName = 'Delete') {
  const button = page
    .getByTestId('confirmation-dialog')
    .getByRole('button', { name: buttonName, exact: true });
  await button.waitFor();
  await checkScreen(page, screenName);
  await button.click();
}
