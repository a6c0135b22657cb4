import type { Page, Route } from '@playwright/test';
import { buildInsert } from '@/domain/records/recordChanges';
import { callFunction } from '@/services/firebase/callFunction';
import { PORTS } from '../../dev/backend/addresses';
import { connectTestClient } from '../../dev/backend/connectTestClient';
import { buildPointFields, buildPointInsert } from '../support/sync/fixtures';
import { downloadFile } from './support/downloadFile';
import {
  answerConfirmation,
  checkScreen,
  expect,
  getButton,
  getVisibleText,
  openMenuEntry,
  test,
} from './support/fixtures';
import {
  expectStoredPoint,
  fillFields,
  measurePoint,
  selectOption,
  setAntennaHeight,
} from './support/measurement';
import { getPointRows, getSyncIndicator } from './support/navigation';
import { connectSimulator } from './support/simulator';
import { failNextSave } from './support/storage';
import type { TestOrganization } from './support/testOrganization';

const BACKEND_URL = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);
const OUTAGES = {
  refused: (route: Route) => route.abort('connectionrefused'),
  stalled: () => undefined,
  captivePortal: (route: Route) => route.fulfill({ contentType: 'text/html', body: '<h1>Free Wi-Fi</h1>' }),
};

const getConfirmation = (page: Page) => page.getByTestId('confirmation-dialog');

async function reloadDuringOutage(page: Page, outage: keyof typeof OUTAGES) {
  await page.context().route(BACKEND_URL, OUTAGES[outage]);
  await page.context().setOffline(false);
  await page.reload();
}

/** Ends every outage with the events of a link that comes back. */
async function restoreConnection(page: Page) {
  await page.context().setOffline(true);
  await page.context().unroute(BACKEND_URL);
  await page.context().setOffline(false);
}

async function fillManualPoint(page: Page, name: string) {
  await getButton(page, 'Add point manually').click();
  await fillFields(page, { Name: name, 'X (north)': '12.345', 'Y (east)': '-6.789' });
}

async function addManualPoint(page: Page, name: string) {
  await fillManualPoint(page, name);
  await getButton(page, 'Save').click();
  await expect(getPointRows(page).filter({ hasText: name })).toBeVisible();
}

function readStoredText(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const database = indexedDB.open('kuimori');
        database.onsuccess = () => {
          const values = database.result.transaction('values').objectStore('values').getAll();
          values.onsuccess = () => resolve(values.result.join());
        };
      }),
  );
}

async function changeDirectory(organization: TestOrganization, command: object) {
  const client = await connectTestClient(organization.getMemberId('admin'));
  await callFunction(client, 'changeDirectory', command).finally(client.close);
}

test('a point measured offline survives reloads and reaches a second browser', async ({
  openApp,
  createDevice,
  organization,
  browserErrors,
}) => {
  await organization.seedRecords('colleague', [buildPointInsert('Cached', {}, organization.sectionScope)]);
  const page = await openApp('editor');
  await setAntennaHeight(page);
  await connectSimulator(page, { position: { x: 12, y: -34, h: 5 } });
  await expect(getSyncIndicator(page)).toContainText('Synced');
  await page.context().setOffline(true);
  await measurePoint(page, 'P1');
  await expect(getSyncIndicator(page)).toContainText('Offline, 1 pending');
  await getSyncIndicator(page).click();
  await expect(page.getByTestId('pending-changes')).toContainText('Add: Point “P1”');
  await checkScreen(page, 'sync-pending');
  expect((await downloadFile(getButton(page, 'All data'))).toString()).toContain('"P1"');
  await getButton(page, 'Back').click();
  await openMenuEntry(page, 'Points');

  for (const outage of ['stalled', 'captivePortal', 'refused'] as const) {
    await reloadDuringOutage(page, outage);
    await expect(getPointRows(page), outage).toHaveText([/Cached/, /P1/]);
    await expect(getSyncIndicator(page)).toContainText('1 pending');
  }
  // The Firestore SDK throws in its own event handler when it parses the portal's page.
  browserErrors.splice(0, Infinity, ...browserErrors.filter((error) => !error.includes('Free Wi-Fi')));
  const office = await openApp('viewer', 'points', await createDevice());
  await expect(getPointRows(office)).toHaveText([/Cached/]);
  await restoreConnection(page);
  await expect(getPointRows(office)).toHaveText([/Cached/, /P1.*12\.000.*-34\.000/], { timeout: 90_000 });
  await expect(getSyncIndicator(page)).toContainText('Synced');
});

test('a site that was only listed opens offline with its points', async ({ openApp, organization }) => {
  await organization.seedRecords('colleague', [
    buildPointInsert('Prefetched', {}, organization.sectionScope),
  ]);
  const page = await openApp('editor', '/');
  await expect(getSyncIndicator(page)).toHaveAccessibleName(/Synced/);
  await page.context().route(BACKEND_URL, OUTAGES.refused);
  await page.goto(`/sites/${organization.siteId}/points`);
  await expect(getPointRows(page)).toHaveText([/Prefetched/]);
});

test('two tabs lose nothing, and a full disk fails the save', async ({ openApp, organization }) => {
  const page = await openApp('editor', 'points');
  await fillManualPoint(page, 'A0');
  await failNextSave(page);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(/storage|space/i);
  await expect(getPointRows(page)).toHaveCount(0);
  await getButton(page, 'Save').click();
  await expectStoredPoint(organization, 'A0', { x: 12.345 });
  await expect(getSyncIndicator(page)).toContainText('Synced');

  await reloadDuringOutage(page, 'refused');
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  for (const number of [1, 2]) {
    await Promise.all([addManualPoint(page, `A${number}`), addManualPoint(secondTab, `B${number}`)]);
  }
  for (const tab of [page, secondTab]) await expect(getPointRows(tab)).toHaveCount(5);
  await restoreConnection(page);
  for (const name of ['A1', 'A2', 'B1', 'B2']) await expectStoredPoint(organization, name, { x: 12.345 });
  for (const tab of [page, secondTab]) await expect(getSyncIndicator(tab)).toContainText('Synced');
});

test('a conflict names the record and both values, and can be reversed', async ({
  openApp,
  organization,
}) => {
  const seedNote = (note: string) =>
    organization.seedRecords('editor', [
      buildInsert('points', organization.sectionScope, buildPointFields('K1', { note }), 'K1'),
    ]);
  await seedNote('Original');
  const page = await openApp('editor', 'points/K1');
  await getButton(page, 'Edit').click();
  await page.context().setOffline(true);
  await fillFields(page, { Note: 'Leaning' });
  await getButton(page, 'Save').click();
  await expect(getSyncIndicator(page)).toContainText('1 pending');
  await page.context().route(BACKEND_URL, OUTAGES.refused);
  await page.context().setOffline(false);
  await page.goto('/sync');
  await expect(page.getByTestId('pending-changes')).toContainText('Edit: Point “K1”');
  await seedNote('Replaced');

  await restoreConnection(page);
  await expect(
    getVisibleText(page, /Point “K1”.*Kept: Note Replaced\. Overwritten: Note Leaning/),
  ).toBeVisible({ timeout: 90_000 });
  await getButton(page, 'Close').click();
  await expect(page.getByTestId('conflict-notice')).toContainText(/K1.*Leaning.*Replaced/s);
  await checkScreen(page, 'sync-conflict');
  await getButton(page, 'Undo overwrite').click();
  await expectStoredPoint(organization, 'K1', { note: 'Leaning' });
  await expect(page.getByTestId('conflict-notice')).toBeHidden();
});

test('unsent work outlasts sign-out, revocation and removal, and cached records do not', async ({
  openApp,
  organization,
}) => {
  await organization.seedRecords('colleague', [buildPointInsert('Private', {}, organization.sectionScope)]);
  const page = await openApp('editor', 'points');
  await expect(getPointRows(page)).toHaveText([/Private/]);
  await expect(getSyncIndicator(page)).toContainText('Synced');
  await reloadDuringOutage(page, 'refused');
  await addManualPoint(page, 'Unsent');

  async function signOut(screenName: string, expectedMessage: string) {
    await page.goto('/settings');
    await getButton(page, 'Sign out').click();
    await expect(getConfirmation(page)).toContainText(expectedMessage);
    await checkScreen(page, screenName);
    await getButton(page, 'Sign out').click();
    await expect.poll(() => readStoredText(page)).not.toMatch(/Private|Test Site/);
  }
  await signOut('sign-out-unsent', 'unsent work (Point: 1)');
  await restoreConnection(page);
  await openApp('colleague', 'points');
  await expect(getPointRows(page)).toHaveText([/Private/]);
  await expect(getSyncIndicator(page)).toContainText('Synced');
  await signOut('sign-out', 'needs a connection');

  const member_id = organization.getMemberId('editor');
  const { site_id, section_id } = organization.sectionScope;
  const setRole = (role: string | null) =>
    changeDirectory(organization, { type: 'set_role', site_id, section_ids: [section_id], member_id, role });
  await setRole('viewer');
  await openApp('editor', 'points');
  await expect(getVisibleText(page, 'A change was refused (Add: Point “Unsent”)')).toBeVisible();
  await expect(getPointRows(page)).toHaveText([/Private/]);
  await page.goto('/sync');
  await expect(page.getByTestId('sync-summary')).toContainText('Sync failed');
  await checkScreen(page, 'sync-refused');
  await setRole(null);
  await expect.poll(() => readStoredText(page)).not.toMatch(/Private|Section A/);

  await changeDirectory(organization, { type: 'remove_member', member_id });
  await expect(getVisibleText(page, 'This account was removed')).toBeVisible();
  await checkScreen(page, 'sync-removed');
  const csvBytes = await downloadFile(getButton(page, 'Points CSV'));
  expect(csvBytes.toString()).toContain('Unsent,12.345,-6.789,,manual,9,jgd');
  await getButton(page, 'Discard').click();
  await answerConfirmation(page, 'confirm-discard-change', 'Discard');
  await expect(page.getByTestId('refused-changes')).toBeHidden();
});

test('a manager reassigns a member’s records', async ({ openApp, organization }) => {
  await organization.seedRecords(
    'editor',
    ['K1', 'K2'].map((name) => buildPointInsert(name, {}, organization.sectionScope)),
  );
  const page = await openApp('manager');
  await openMenuEntry(page, 'TransferOwnership');
  await selectOption(page, 'Current owner', 'Endo');
  await selectOption(page, 'New owner', 'Chiba');
  await checkScreen(page, 'transfer-ownership');
  await getButton(page, 'Reassign').click();
  await expect(getConfirmation(page)).toContainText('Chiba becomes the owner of Endo’s records (2)');
  await answerConfirmation(page, 'confirm-transfer', 'Reassign');
  await expect(getVisibleText(page, 'Records reassigned: 2')).toBeVisible();
  await expectStoredPoint(organization, 'K2', { owner_id: organization.getMemberId('colleague'), x: 100 });
});
