import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { getScopePath } from '@/domain/records/scopes';
import type { Photo } from '@/types/records/photo';
import { firestore } from '../../../dev/backend/emulatorFirestore';
import { FILE_SERVER_URL } from '../../../dev/media/fileServerAddress';
import { getButton } from './navigation';
import type { TestOrganization } from './testOrganization';

export function getTiles(page: Page) {
  return page.getByTestId('photo-grid').getByTestId('photo-tile');
}

/** Of the first section. */
export async function readServerPhotos({ id, sectionScope }: TestOrganization) {
  const { docs } = await firestore
    .collection(`${getScopePath(id, sectionScope)}/photos`)
    .orderBy('taken_at')
    .get();
  return docs.map((snapshot) => snapshot.data() as Photo);
}

export async function readServerFile(path: string) {
  const response = await fetch(`${FILE_SERVER_URL}/${path}`);
  return response.ok ? Buffer.from(await response.arrayBuffer()) : undefined;
}

export async function addPhotoFiles(page: Page, bytesByName: Record<string, Uint8Array>) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Add photos').click(),
  ]);
  await chooser.setFiles(
    Object.entries(bytesByName).map(([name, bytes]) => ({
      name,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(bytes),
    })),
  );
}

export async function downloadExport(page: Page, variant: 'Original' | 'Edited', format: RegExp) {
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: variant }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, format).click()]);
  return readFileSync(await download.path());
}
