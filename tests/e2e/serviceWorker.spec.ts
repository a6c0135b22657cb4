import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { checkScreen, expect, getButton, getVisibleText, openMenuEntry, test } from './support/fixtures';
import { waitForMap } from './support/map';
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
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const progressUrl = page.url();

  server.close().closeAllConnections();
  await page.context().setOffline(true);
  // The first visit's tab loads a bundle that it has not requested yet.
  await getButton(page, 'Site list').click();
  await getButton(page, 'Settings').click();
  await getButton(page, /About Kuimori/).click();
  await expect(getVisibleText(page, 'proj4')).toBeAttached();

  const response = await page.goto(progressUrl);
  expect(response.fromServiceWorker()).toBe(true);
  await expect(getVisibleText(page, 'No processes yet')).toBeVisible();
  await expect(getSyncIndicator(page)).toHaveAccessibleName(/Offline/);
  expect(await page.evaluate(async () => (await document.fonts.load('16px RobotoSlab_700Bold')).length)).toBe(
    1,
  );
  await page.getByTestId('tab-Map').click();
  await waitForMap(page);
  await openMenuEntry(page, 'Import');
  await expect(getButton(page, 'Choose a file')).toBeVisible();
});

test('a bundle that cannot be downloaded shows an error, and loads on a retry', async ({
  page,
  organization,
}) => {
  const isDeferredBundle = ({ pathname }: URL) => /\/(page|exchangeScreens)-\w+\.js$/.test(pathname);
  await page.route(isDeferredBundle, (route) => route.abort());
  await signInAt(page, `/sites/${organization.siteId}/map`, organization.getMemberId('editor'));
  await expect(getVisibleText(page, 'This needs a connection')).toBeVisible();
  await checkScreen(page, 'map-unavailable');
  await openMenuEntry(page, 'Import');
  await expect(getVisibleText(page, 'This needs a connection')).toBeVisible();

  await page.unroute(isDeferredBundle);
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Retry').click();
  await waitForMap(page);
});
