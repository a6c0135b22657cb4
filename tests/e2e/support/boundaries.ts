import type { Locator, Page } from '@playwright/test';
import { buildManualPointFields } from '@/domain/measurement/manualPoint';
import { buildInsert } from '@/domain/records/recordChanges';
import type { NamedPosition } from '@/types/primitives';
import type { RecordScope } from '@/types/records/table';
import { downloadFile } from './downloadFile';
import { getButton } from './navigation';

/** Each point's id is its name. */
export function buildPointInserts(scope: RecordScope, points: NamedPosition[]) {
  return points.map((point) =>
    buildInsert('points', scope, buildManualPointFields(point, 'boundary', Date.now()), point.name),
  );
}

/** Reads the X and Y that `locator` displays. */
export async function readPosition(locator: Locator) {
  const [, x, y] = /X\s(-?\d+\.\d{3})\s+Y\s(-?\d+\.\d{3})/.exec(await locator.innerText())!;
  return { x: Number(x), y: Number(y) };
}

export async function downloadSheetCsv(page: Page) {
  return (await downloadFile(getButton(page, 'Export CSV'))).toString();
}

export async function readRadiusMm(page: Page, cornerName: string) {
  return Number(/±(\d+)/.exec(await page.getByTestId(`restored-${cornerName}`).innerText())![1]);
}
