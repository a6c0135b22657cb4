import { randomUUID } from 'node:crypto';
import { doc, setDoc } from 'firebase/firestore';
import { buildInsert } from '@/domain/records/recordChanges';
import { createFirestoreBackend } from '@/services/sync/firestoreBackend';
import { connectTestClient } from '../../dev/backend/connectTestClient';
import { answerConfirmation, checkScreen, expect, getButton, getVisibleText, test } from './support/fixtures';
import { getSyncIndicator } from './support/navigation';

const getCell = (page, name) => page.getByRole('button', { name: `${name}:` });

function seedProcess(organization, name = 'Staking') {
  return organization.seedRecords('manager', [
    buildInsert('processes', organization.siteScope, { name, order: 0 }, 'process'),
  ]);
}

async function addProcess(page, listIndex, name) {
  await page.getByTestId('process-list').nth(listIndex).getByRole('button', { name: 'Add process' }).click();
  await page.getByRole('textbox', { name: 'Process name' }).fill(name);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function setPercent(page, cellName, percent) {
  await getCell(page, cellName).click();
  await page.getByRole('textbox', { name: 'Percent complete' }).fill(percent);
  await getButton(page, 'Save').click();
}

test('a viewer gets a read-only cell, and the database rejects their writes @acceptance-1', async ({
  organization,
  openApp,
}) => {
  await seedProcess(organization);
  const page = await openApp('viewer', 'progress');
  await getCell(page, 'Staking, Section A').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('read-only');
  await expect(dialog.getByRole('textbox')).toHaveCount(0);
  await expect(getButton(page, 'Save')).toBeHidden();

  const { id: org_id, sectionScope } = organization;
  const cellId = `${sectionScope.section_id}_process`;
  const payload = { process_id: 'process', status: 'in_progress', percent: 40, note: '' };
  const change = {
    id: 'change',
    save_id: 'save',
    table: 'progress_cells',
    op: 'insert',
    record_id: cellId,
    payload,
    base_revision: 0,
    created_at: 0,
  };
  const results = {};
  for (const member of ['viewer', 'editor']) {
    const owner_id = organization.getMemberId(member);
    const client = await connectTestClient(owner_id);
    const cellPath = `orgs/${org_id}/sites/${sectionScope.site_id}/sections/${sectionScope.section_id}/progress_cells/${cellId}`;
    await expect(setDoc(doc(client.firestore, cellPath), payload)).rejects.toMatchObject({
      code: 'permission-denied',
    });
    const changeset = {
      ...sectionScope,
      org_id,
      owner_id,
      format_version: 1,
      tables: ['progress_cells'],
      payload: JSON.stringify([change]),
      sent_at: 0,
    };
    results[member] = await createFirestoreBackend(client, { id: owner_id, org_id }).submitChangeset(
      randomUUID(),
      changeset,
    );
    await client.close();
  }
  expect(results).toMatchObject({ viewer: 'denied', editor: [{ status: 'applied' }] });
  await expect(dialog).toContainText('40%');
  await expect(dialog).toContainText('Last changed by Endo');
  await checkScreen(page, 'progress-cell-read-only');
});

test('a manager sets up processes, updates and assigns a cell, and sees the site card follow', async ({
  openApp,
}) => {
  const page = await openApp('manager', 'progress');
  await expect(getVisibleText(page, 'No processes yet')).toBeVisible();
  await checkScreen(page, 'progress-empty');
  await getButton(page, 'Edit processes').click();
  await addProcess(page, 2, 'Culvert');
  for (const name of ['Staking', 'Survy', 'Spare']) await addProcess(page, 0, name);
  const getItem = (name) => page.getByTestId('process-item').filter({ hasText: name });
  await getItem('Survy').getByRole('button', { name: 'Move up' }).click();
  await getButton(page, 'Survy').click();
  await page.getByRole('textbox', { name: 'Process name' }).fill('Survey');
  await getButton(page, 'Save').click();
  await getItem('Spare').getByRole('button', { name: 'Delete' }).click();
  await answerConfirmation(page, 'delete-process');
  await expect(page.getByTestId('process-item')).toContainText(['Survey', 'Staking', 'Culvert']);
  await checkScreen(page, 'processes');
  await getButton(page, 'Back').click();

  await expect(getCell(page, 'Culvert, Section B')).toBeVisible();
  await expect(getCell(page, 'Culvert, Section A')).toBeHidden();
  await setPercent(page, 'Survey, Section A', '１００％');
  await expect(getCell(page, 'Survey, Section A')).toHaveAccessibleName(/Done 100%/);
  await setPercent(page, 'Staking, Section A', '150');
  await expect(page.getByRole('alert')).toHaveText('Enter 100 or less');
  await page.getByRole('radio', { name: '50%' }).click();
  await page.getByRole('radio', { name: 'On hold' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Waiting for the neighbour');
  await getButton(page, 'Assigned to: Nobody').click();
  await getVisibleText(page, 'Endo').click();
  await checkScreen(page, 'progress-cell');
  await getButton(page, 'Save').click();
  await expect(getCell(page, 'Staking, Section A')).toHaveAccessibleName(/On hold 50% Endo/);
  await expect(getCell(page, 'Staking, Section A')).toContainText('Waiting for the neighbour');
  await checkScreen(page, 'progress', ['Waiting for the neighbour']);

  await expect(page.getByTestId('grid-columns')).toContainText('Section A75%Section B0%');
  await page.getByTestId('leave-site').click();
  // (100 + 50) / 5 cells
  await expect(page.getByTestId('site-item')).toContainText(/30%.*1 on hold/);
});

test('the site list never says that a site has no processes while they load', async ({
  page,
  organization,
  openApp,
}) => {
  await seedProcess(organization);
  const renderedTexts: string[] = [];
  await page.exposeFunction('recordText', (text: string) => renderedTexts.push(text));
  await page.addInitScript(() => {
    const observer = new MutationObserver(() =>
      Reflect.get(globalThis, 'recordText')(document.body?.innerText),
    );
    observer.observe(document, { subtree: true, childList: true, characterData: true });
  });
  await openApp('manager', '/');
  await expect.poll(() => renderedTexts.at(-1)).toContain('0%');
  expect(renderedTexts.join()).not.toContain('No processes');
});

test('saving a note keeps the percentage that a colleague set while the form was open', async ({
  organization,
  openApp,
}) => {
  await seedProcess(organization);
  const page = await openApp('manager', 'progress');
  await getCell(page, 'Staking, Section A').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Bring stakes');
  const { sectionScope } = organization;
  const fields = { process_id: 'process', status: 'in_progress', percent: 60, note: '' } as const;
  await organization.seedRecords('editor', [
    buildInsert('progress_cells', sectionScope, fields, `${sectionScope.section_id}_process`),
  ]);
  await expect(page.getByRole('dialog')).toContainText('Last changed by Endo');
  await getButton(page, 'Save').click();
  await expect(getCell(page, 'Staking, Section A')).toContainText(/60%.*Bring stakes/);
});

test('an offline edit that loses to a later one is reported with both values', async ({
  organization,
  openApp,
  createDevice,
}) => {
  await seedProcess(organization);
  const page = await openApp('editor', 'progress');
  await expect(getCell(page, 'Staking, Section A')).toBeVisible();
  await page.context().setOffline(true);
  await setPercent(page, 'Staking, Section A', '35');
  await expect(getCell(page, 'Staking, Section A')).toHaveAccessibleName(/35%/);

  const office = await openApp('colleague', 'progress', await createDevice());
  await setPercent(office, 'Staking, Section A', '80');
  await expect(getCell(office, 'Staking, Section A')).toHaveAccessibleName(/80%/);
  await setPercent(office, 'Staking, Section B', '20');
  await expect(getCell(office, 'Staking, Section B')).toHaveAccessibleName(/20%/);
  await expect(getSyncIndicator(office)).toHaveAccessibleName(/Synced/);
  // A save that changes nothing is not an edit.
  await setPercent(page, 'Staking, Section B', '0');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getSyncIndicator(page)).toContainText('1 pending');
  await page.context().setOffline(false);
  await expect(getCell(page, 'Staking, Section A')).toHaveAccessibleName(/80%/);
  await expect(getCell(page, 'Staking, Section B')).toHaveAccessibleName(/20%/);
  await expect(page.getByTestId('toast')).toContainText('Staking');
  await getButton(page, 'Close').click();
  await getSyncIndicator(page).click();
  for (const text of [/Staking/, /^35%?$/, /^80%?$/]) await expect(getVisibleText(page, text)).toBeVisible();
});

test('a large matrix keeps its headers in view and renders only nearby cells', async ({
  organization,
  openApp,
}) => {
  const inserts = Array.from({ length: 100 }, (_, order) =>
    buildInsert('processes', organization.siteScope, { name: `Step ${order + 1}`, order }),
  );
  await organization.seedRecords('manager', inserts);
  const page = await openApp('viewer', 'progress');
  await page.setViewportSize({ width: 320, height: 700 });
  await expect(getCell(page, 'Step 1, Section A')).toBeVisible();
  await page.getByTestId('grid-rows').evaluate((element) => (element.scrollTop = element.scrollHeight));
  await page.getByTestId('grid-columns').evaluate((element) => (element.scrollLeft = element.scrollWidth));
  await expect(getCell(page, 'Step 100, Section B')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Step 100', { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Section B', { exact: true })).toBeInViewport({ ratio: 1 });
  expect(await page.getByTestId('grid-rows').getByRole('button').count()).toBeLessThan(30);
});
