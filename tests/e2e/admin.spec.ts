import { randomUUID } from 'node:crypto';
import { buildPointInsert } from '../support/buildPointInsert';
import { readMail } from '../support/readMail';
import { runProvisioning } from '../support/runProvisioning';
import { checkScreen, expect, getButton, getVisibleText, test } from './support/fixtures';
import { fillFields, measurePoint, setAntennaHeight } from './support/measurement';
import { getSyncIndicator, pressButtons, signInAt } from './support/navigation';
import { connectSimulator } from './support/simulator';

test('a provisioned admin creates a site, invites a member and measures a first point', async ({ page }) => {
  const domain = `${randomUUID()}.example.com`;
  await signInAt(page, '/', (await runProvisioning(`aoki@${domain}`)).member_id);
  await expect(getVisibleText(page, 'No sites assigned yet')).toBeVisible();
  await checkScreen(page, 'sites-empty');

  await pressButtons(page, 'New site', 'Create site');
  await expect(page.getByRole('alert')).toHaveText(['Required', 'Select a zone']);
  await page.getByRole('textbox', { name: 'Site name' }).fill('Honmachi 2-chome');
  await pressButtons(page, /^Plane zone/);
  await checkScreen(page, 'admin-zones');
  await page.getByRole('dialog').getByRole('searchbox').fill('osaka');
  await pressButtons(page, /^Zone 6 \(VI\)/);
  await checkScreen(page, 'admin-new-site');
  await pressButtons(page, 'Create site', 'Add section');
  await fillFields(page, { 'Section name': 'Road side' });
  await checkScreen(page, 'admin-section-name');
  await pressButtons(page, 'Save');
  await expect(page.getByTestId('section-row')).toContainText(['Section 1', 'Road side']);

  await pressButtons(page, 'Invite member');
  await fillFields(page, { Name: 'Endo', 'E-mail': `endo@${domain}` });
  await checkScreen(page, 'admin-invitation');
  await pressButtons(page, 'Send invitation');
  await expect
    .poll(() => readMail(`endo@${domain}`))
    .toMatchObject([{ subject: 'You are invited to Aoki Survey Office on Kuimori' }]);
  await pressButtons(page, 'Section: All sections', 'Road side', /^Endo/);
  await checkScreen(page, 'admin-role');
  await pressButtons(page, /^Editor/);
  await expect(getButton(page, /^Endo/)).toContainText('Editor');
  await checkScreen(page, 'admin-site');

  await pressButtons(page, 'Open site');
  await setAntennaHeight(page);
  await connectSimulator(page);
  await measurePoint(page, 'P1');
  await expect(getSyncIndicator(page)).toContainText('Synced');

  await pressButtons(page, 'Menu', /^Edit site and sections/, 'Edit site');
  await expect(getVisibleText(page, 'The zone is locked because')).toBeVisible();
  await expect(getButton(page, /^Plane zone/)).toBeDisabled();
  await checkScreen(page, 'admin-zone-locked');
  await fillFields(page, { 'Site name': 'Honmachi 3-chome' });
  await pressButtons(page, 'Save', 'Open site');
  await expect(page.getByRole('heading', { name: 'Honmachi 3-chome' })).toBeVisible();
  await expect(page).toHaveURL(/\/map$/);
});

test('orders, renames and deletes sections, then copies and deletes the site', async ({
  openApp,
  organization,
}) => {
  await organization.seedRecords('editor', [buildPointInsert('K1', organization.sectionScope)]);
  const page = await openApp('admin', `/admin/site/${organization.siteId}`);
  const sectionRows = page.getByTestId('section-row');
  await pressButtons(page, 'Move down: Section A');
  await expect(sectionRows).toContainText(['Section B', 'Section A']);
  await pressButtons(page, 'Move up: Section A');
  await expect(sectionRows).toContainText(['Section A', 'Section B']);
  await pressButtons(page, 'Move up: Section B');
  await expect(sectionRows).toContainText(['Section B', 'Section A']);
  await pressButtons(page, 'Edit: Section B');
  await checkScreen(page, 'admin-section-menu');
  await pressButtons(page, 'Rename');
  await fillFields(page, { 'Section name': 'North' });
  await pressButtons(page, 'Save', 'Edit: Section A', 'Delete');
  await expect(getVisibleText(page, 'Records to be deleted: 1')).toBeVisible();
  await expect(getButton(page, 'Delete')).toBeDisabled();
  await checkScreen(page, 'admin-delete-section');
  await fillFields(page, { 'Type the section name to confirm': 'Section A' });
  await pressButtons(page, 'Delete');
  await expect(sectionRows).toHaveText([/North/]);

  await pressButtons(page, 'Back', 'New site', /^Plane zone/, /^Zone 8/, /^Copy sections/, 'Test Site');
  await page.getByRole('textbox', { name: 'Site name' }).fill('Test Site');
  await pressButtons(page, 'Back');
  await checkScreen(page, 'discard-confirmation');
  await pressButtons(page, 'Keep editing', 'Create site');
  await expect(page.getByRole('alert')).toContainText('A site named “Test Site” already exists');
  await page.getByRole('textbox', { name: 'Site name' }).fill('Second Site');
  await pressButtons(page, 'Create site');
  await expect(sectionRows).toHaveText([/North/]);

  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
  await expect(getButton(page, 'Delete site')).toBeDisabled();
  await checkScreen(page, 'admin-offline');
  await page.context().setOffline(false);
  await pressButtons(page, 'Delete site');
  await checkScreen(page, 'admin-delete-site');
  await pressButtons(page, 'Delete');
  await expect(getButton(page, 'New site')).toBeVisible();
  await expect(page.getByText('Second Site')).toHaveCount(0);
});

test('a copy of a site waits for the processes that this device has not sent', async ({ openApp }) => {
  const page = await openApp('admin', 'processes');
  await expect(getButton(page, 'Add process')).toBeVisible();
  const commitUrl = /documents:commit/;
  await page.route(commitUrl, (route) => route.abort());
  await pressButtons(page, 'Add process');
  await fillFields(page, { 'Process name': 'Staking' });
  await pressButtons(page, 'Save', 'Back', 'Site list', 'New site');
  await fillFields(page, { 'Site name': 'Second Site' });
  await pressButtons(page, /^Plane zone/, /^Zone 8/, /^Copy sections/, 'Test Site');
  await expect(getVisibleText(page, 'Sending that site’s processes')).toBeVisible();
  await expect(getButton(page, 'Create site')).toBeDisabled();

  await page.unroute(commitUrl);
  await pressButtons(page, 'Create site', 'Open site');
  await page.getByTestId('tab-Progress').click();
  await expect(getButton(page, /^Staking, Section B/)).toBeVisible();
});

test('a change of role, admin rights or membership reaches the member’s device', async ({
  openApp,
  createDevice,
  organization,
}) => {
  const memberPage = await openApp('viewer', '/admin/members', await createDevice());
  await expect(getVisibleText(memberPage, 'This screen is for admins')).toBeVisible();
  await checkScreen(memberPage, 'admin-only');
  await pressButtons(memberPage, 'Back');
  await expect(getVisibleText(memberPage, 'Test Site')).toBeVisible();

  const page = await openApp('admin', '/');
  await pressButtons(page, 'Members', /^Aoki/);
  await expect(getButton(page, 'Remove member')).toBeDisabled();
  await pressButtons(page, 'Back');
  await checkScreen(page, 'admin-members');
  await pressButtons(page, /^Ueda/, /^Section B/, /^Manager/);
  await expect(getButton(page, /^All sections/)).toContainText('Varies');
  await checkScreen(page, 'admin-member');
  await pressButtons(page, /^All sections/, /^No access/);
  await expect(getVisibleText(memberPage, 'No sites assigned yet')).toBeVisible();

  await pressButtons(page, 'Rename');
  await fillFields(page, { Name: 'Ueda Yui' });
  await pressButtons(page, 'Save', 'Resend invitation');
  const email = `${organization.getMemberId('viewer')}@example.com`;
  await expect
    .poll(() => readMail(email))
    .toMatchObject([{ text: expect.stringContaining('Hello Ueda Yui') }]);

  await page.getByRole('switch', { name: /^Admin/ }).click();
  await checkScreen(page, 'admin-promotion');
  await pressButtons(page, 'Make admin');
  await expect(getButton(memberPage, 'New site')).toBeVisible();

  await pressButtons(page, 'Remove member', 'Remove');
  await expect(getVisibleText(memberPage, 'This account was removed')).toBeVisible();
  await expect(getButton(page, /^Mori/)).toBeVisible();
  await expect(getButton(page, /^Ueda/)).toHaveCount(0);
});
