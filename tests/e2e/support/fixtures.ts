import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';
import { signInAt } from './navigation';
import { createTestOrganization, type MemberKey, type TestOrganization } from './testOrganization';

export { checkScreen } from './checkScreen';
export { answerConfirmation } from './confirmation';
export { getButton, getVisibleText, openMenuEntry, pressButtons } from './navigation';
export { expect };

/** What the browser and the Firestore SDK log by themselves for a request that fails or is refused. */
const NETWORK_LOG = /Failed to load resource|@firebase\/firestore/;

interface Fixtures {
  /** A new organization for each test, so that tests can run in parallel. */
  organization: TestOrganization;
  /** Signs in and opens `path`. A path without a leading slash is below the site's URL; the default is the map. */
  openApp: (member: MemberKey, path?: string, device?: Page) => Promise<Page>;
  /** A browser with storage of its own. */
  createDevice: () => Promise<Page>;
  /** Uncaught exceptions and console errors. The test fails unless this is empty at its end. */
  browserErrors: string[];
}

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) errors.push(message.text());
  });
}

export const test = baseTest.extend<Fixtures>({
  browserErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors, 'browser errors').toEqual([]);
    },
    { auto: true },
  ],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  organization: async ({}, provide) => provide(await createTestOrganization()),
  openApp: async ({ page, organization }, provide) =>
    provide(async (member, path = 'map', device = page) => {
      const url = path.startsWith('/') ? path : `/sites/${organization.siteId}/${path}`;
      await signInAt(device, url, organization.getMemberId(member));
      return device;
    }),
  createDevice: async ({ browser, browserErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, browserErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
