import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { expect, getVisibleText, test } from './support/fixtures';
import { getSyncIndicator, signInAt } from './support/navigation';

test('the web build opens a site with neither its web server nor a network', async ({
  page,
  organization,
}, testInfo) => {
  const exportDirectory = testInfo.outputPath('export');
  cpSync('dev/dist', exportDirectory, { recursive: true });
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/buildServiceWorker.ts', exportDirectory]);
  const server = createServer(sirv(exportDirectory, { single: true, dotfiles: true }))
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  await signInAt(
    page,
    `http://127.0.0.1:${server.address().port}/sites/${organization.siteId}/progress`,
    organization.getMemberId('editor'),
  );
  await expect(getSyncIndicator(page)).toHaveAccessibleName(/Synced/);
  await page.evaluate(() => navigator.serviceWorker.ready);

  server.close().closeAllConnections();
  await page.context().setOffline(true);
  const response = await page.reload();
  expect(response.fromServiceWorker()).toBe(true);
  await expect(getVisibleText(page, 'No processes yet')).toBeVisible();
  await expect(getSyncIndicator(page)).toHaveAccessibleName(/Offline/);
  expect(await page.evaluate(async () => (await document.fonts.load('16px RobotoSlab_700Bold')).length)).toBe(
    1,
  );
});
