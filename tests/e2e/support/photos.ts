import type { Page } from '@playwright/test';
import { getScopePath } from '@/domain/records/scopes';
import type { Photo } from '@/types/records/photo';
import { firestore } from '../../../dev/backend/emulatorFirestore';
import { FILE_SERVER_URL } from '../../../dev/media/fileServerAddress';
import { chooseFiles } from './chooseFiles';
import { downloadFile } from './downloadFile';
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
  await chooseFiles(page, 'Add photos', bytesByName, 'image/jpeg');
}

export async function downloadExport(page: Page, variant: 'Original' | 'Edited', format: RegExp) {
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: variant }).click();
  return downloadFile(getButton(page, format));
}
