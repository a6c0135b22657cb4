import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TableName } from '@/types/records/tables';
import { firestore } from '../../../dev/backend/emulatorFirestore';
import { readLatestCode } from '../../support/readMail';
import { runProvisioning } from '../../support/runProvisioning';
import { expect, test as baseTest } from './fixtures';
import { fillFields } from './measurement';
import { getButton, pressButtons } from './navigation';

interface EmptyOrganization {
  id: string;
  adminEmail: string;
  /** An address that no other test uses. */
  getEmail: (localPart: string) => string;
  /** The server's records of `table` in all sites, in the order of `orderField`. */
  readRecords: (table: TableName, orderField?: string) => Promise<FirebaseFirestore.DocumentData[]>;
}

/** Signs in from the app's first screen with the mailed code and the hosted page, and waits for the site list. */
export async function signInByMail(page: Page, email: string) {
  await page.goto('/');
  await fillFields(page, { 組織のメールアドレス: email });
  const [hostedPage] = await Promise.all([page.waitForEvent('popup'), pressButtons(page, '続ける')]);
  const codeField = hostedPage.getByLabel('確認コード');
  await codeField.waitFor();
  await codeField.fill(await readLatestCode(email));
  await pressButtons(hostedPage, 'サインイン');
  await expect(page.getByRole('heading', { name: '現場一覧' })).toBeVisible();
}

type NewSite = { name: string; zone?: number } & ({ sectionNames: string[] } | { sourceSiteName: string });

/** Creates a site from the site list and returns its id. The page is left on 現場と工区, which has 現場を開く. */
export async function createSite(page: Page, { name, zone = 9, ...sections }: NewSite) {
  await pressButtons(page, '新しい現場');
  await fillFields(page, { 現場名: name });
  await pressButtons(page, /^座標系:/, new RegExp(`^${zone}系`));
  if ('sourceSiteName' in sections) {
    await pressButtons(page, /^工区と工程のコピー元:/, sections.sourceSiteName, '現場を作成');
  } else {
    const [firstName, ...otherNames] = sections.sectionNames;
    await fillFields(page, { 最初の工区: firstName });
    await pressButtons(page, '現場を作成');
    for (const sectionName of otherNames) {
      await pressButtons(page, '工区を追加');
      await fillFields(page, { 工区名: sectionName });
      await pressButtons(page, '保存');
      await expect(page.getByTestId('section-row').last()).toContainText(sectionName);
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
  }
  await expect(getButton(page, '現場を開く')).toBeVisible();
  await expect(page).toHaveURL(/\/admin\/site\/[\w-]+$/);
  return page.url().split('/').at(-1)!;
}

/**
 * A test in Japanese that starts as a new customer does. With `emptyOrganization`, the provider's script has created an
 * organization with one admin and no site, and `page` shows that admin's site list.
 */
export const test = baseTest.extend<{ emptyOrganization: EmptyOrganization }>({
  locale: 'ja-JP',
  emptyOrganization: async ({ page }, provide) => {
    const domain = `${randomUUID().slice(0, 8)}.example.com`;
    const getEmail = (localPart: string) => `${localPart}@${domain}`;
    const adminEmail = getEmail('aoki');
    const { org_id } = await runProvisioning(adminEmail, {
      organizationName: '青木測量事務所',
      adminName: '青木 一郎',
    });
    await signInByMail(page, adminEmail);
    await provide({
      id: org_id,
      adminEmail,
      getEmail,
      readRecords: async (table, orderField = 'updated_at') => {
        const query = firestore.collectionGroup(table).where('org_id', '==', org_id).orderBy(orderField);
        return (await query.get()).docs.map((document) => document.data());
      },
    });
  },
});
