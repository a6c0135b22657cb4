import { chooseFiles } from './support/chooseFiles';
import { checkScreen, expect, getButton, test } from './support/fixtures';
import { startMapTool } from './support/map';

/** One filled triangle, 1,500 across: a manhole in millimetres, or a forest in metres. */
const DXF =
  '0 SECTION 2 ENTITIES 0 HATCH 8 LOTS 91 1 92 2 10 0 20 0 10 1500 20 0 10 0 20 1200 97 0 0 ENDSEC 0 EOF';

test('a table or a drawing of uncertain unit is imported only after the unit is chosen', async ({
  openApp,
}) => {
  const page = await openApp('editor');
  await startMapTool(page, 'Import');
  await chooseFiles(page, 'Choose a file', { 'points.csv': 'K1,900000,0\nK2,923456,12000' });
  await expect(page.getByText(/23,456 m in metres, or 23\.5 m in millimetres/)).toBeVisible();
  await expect(page.getByRole('radio', { name: /metres/i, checked: true })).toHaveCount(0);
  await expect(page.getByTestId('confirm-import')).toBeDisabled();
  await checkScreen(page, 'import-table-unit');
  await page.getByRole('radio', { name: 'Metres', exact: true }).click();
  await page.getByTestId('confirm-import').click();
  await expect(page.getByRole('dialog')).toContainText('900.0 km from the zone’s origin');
  await checkScreen(page, 'confirm-distant-import');
  await getButton(page, 'Cancel').click();
  await page.getByRole('radio', { name: 'Millimetres' }).click();
  await expect(page.getByTestId('import-bounds')).toContainText('900.000 to 923.456');
  await getButton(page, 'Cancel').click();

  await chooseFiles(page, 'Choose a file', { 'plan.dxf': DXF.replaceAll(' ', '\n') });
  await expect(page.getByTestId('unit-question')).toContainText(
    /1,500 m across in metres.*1\.5 m in millimetres/,
  );
  await expect(page.getByTestId('import-bounds')).toBeVisible();
  await expect(page.getByRole('radio', { name: /metres/i, checked: true })).toHaveCount(0);
  await expect(page.getByTestId('confirm-import')).toBeDisabled();
  await checkScreen(page, 'import-unit-question');

  await getButton(page, 'Metres').click();
  await expect(page.getByTestId('unit-question')).toBeHidden();
  await expect(page.getByTestId('import-bounds')).toContainText('0.000 to 1200.000');
  await page.getByTestId('confirm-import').click();
  await expect(page.getByTestId('import-done')).toBeVisible();
  await expect(page.getByTestId('entity-counts')).toContainText('1 line');
});
