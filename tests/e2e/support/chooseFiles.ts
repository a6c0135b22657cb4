import type { Page } from '@playwright/test';
import { getButton } from './navigation';

/** Presses a button that opens the file picker, and picks files with the given contents. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  contentByName: Record<string, Uint8Array | string>,
  mimeType = 'application/octet-stream',
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles(
    Object.entries(contentByName).map(([name, content]) => ({
      name,
      mimeType,
      buffer: Buffer.from(content),
    })),
  );
}
