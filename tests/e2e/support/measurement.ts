import { expect, type Page } from '@playwright/test';
import { getScopePath } from '@/domain/records/scopes';
import { firestore } from '../../../dev/backend/emulatorFirestore';
import { getButton, getVisibleText } from './navigation';
import type { TestOrganization } from './testOrganization';

/** Fills text fields by their labels. */
export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }
}

/** Chooses the option that starts with `optionLabel` in a SelectField. */
export async function selectOption(page: Page, fieldLabel: string, optionLabel: string) {
  await getButton(page, new RegExp(`^${fieldLabel}:`)).click();
  await getButton(page, new RegExp(`^${optionLabel}( |$)`)).click();
}

/** The default is the height of the simulator's pole. */
export async function setAntennaHeight(page: Page, meters = '2.000') {
  await page.getByTestId('measurement-summary').click();
  await fillFields(page, { 'Antenna height': meters });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Needs the antenna height, and a receiver in Fix. */
export async function measurePoint(page: Page, expectedName: string) {
  await page.getByTestId('measure-point').click();
  await expect(getVisibleText(page, `Saved ${expectedName}`)).toBeVisible();
}

/** Waits until the server has exactly one point `name` in the first section, with `expectedFields`. */
export async function expectStoredPoint(
  organization: TestOrganization,
  name: string,
  expectedFields: object,
) {
  const points = firestore.collection(`${getScopePath(organization.id, organization.sectionScope)}/points`);
  const readPoints = async () =>
    (await points.where('name', '==', name).get()).docs.map((document) => document.data());
  await expect.poll(readPoints, { timeout: 60_000 }).toMatchObject([expectedFields]);
}
