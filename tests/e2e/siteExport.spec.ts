import { strFromU8, unzipSync } from 'fflate';
import jpeg from 'jpeg-js';
import { packDrawing } from '@/domain/exchange/packedDrawing';
import { buildChunkInserts } from '@/domain/records/chunks';
import { buildInsert } from '@/domain/records/recordChanges';
import { runTaskSync } from '@/domain/task';
import { chooseFiles } from './support/chooseFiles';
import { downloadFile } from './support/downloadFile';
import { checkScreen, expect, getButton, getVisibleText, openMenuEntry, test } from './support/fixtures';

test('a chat image reaches another member, whose site export holds every record and file', async ({
  organization,
  openApp,
  createDevice,
}) => {
  const { sectionScope, secondSectionScope } = organization;
  const point = { kind: 'boundary', fix: 'manual', epochs: 0, measured_at: 0 };
  const line = { type: 'polyline', layer: 'road', isClosed: false, vertices: [1, 2, NaN, 3, 4, NaN] };
  const packed = runTaskSync(packDrawing({ layers: [{ name: 'road' }], entities: [line] }));
  const { chunkIds, changes } = buildChunkInserts(sectionScope, 'plan', packed);
  await organization.seedRecords('editor', [
    buildInsert('points', sectionScope, { ...point, name: '境界1', x: -35123.456, y: 6789.012, h: 12.3 }),
    buildInsert('points', secondSectionScope, { ...point, name: '=1+1', x: -35100, y: 6700 }),
    ...changes,
    buildInsert(
      'imports',
      sectionScope,
      { file_name: 'plan.dxf', imported_at: 0, chunk_ids: chunkIds },
      'plan',
    ),
  ]);

  const sender = await openApp('editor', 'chat');
  const { data: buffer } = jpeg.encode({
    width: 64,
    height: 48,
    data: Buffer.alloc(64 * 48 * 4, Buffer.from([40, 120, 200, 255])),
  });
  await chooseFiles(sender, 'Attach an image', { 'marker.jpg': buffer }, 'image/jpeg');
  await getButton(sender, 'Remove the image').click();
  await expect(getButton(sender, 'Send')).toBeDisabled();
  await chooseFiles(sender, 'Attach an image', { 'marker.jpg': buffer }, 'image/jpeg');
  await expect(getButton(sender, 'Remove the image')).toBeVisible();
  await checkScreen(sender, 'chat-attachment');
  await getButton(sender, 'Send').click();

  const page = await openApp('viewer', 'chat', await createDevice());
  await expect(page.getByRole('img', { name: 'Attached image' })).toHaveJSProperty('naturalWidth', 64);
  await getButton(page, 'Open the attached image').click();
  await checkScreen(page, 'chat-image');
  await getButton(page, 'Back').click();
  await openMenuEntry(page, 'SiteExport');
  const files = unzipSync(await downloadFile(getButton(page, 'Export ZIP')));
  const readJson = (name) => JSON.parse(strFromU8(files[name]));

  expect(readJson('site.json')).toMatchObject({
    site: { name: 'Test Site' },
    coordinate_system: 'JGD2011 平面直角9系',
  });
  expect(readJson('records/points.json').map(({ name }) => name)).toEqual(['境界1', '=1+1']);
  expect(strFromU8(files['points.csv'])).toContain(
    '境界1,-35123.456,6789.012,12.300,Section A\r\n"\'=1+1",-35100.000,6700.000,,Section B',
  );
  expect(readJson('drawings/plan.json').entities).toMatchObject([{ vertices: [1, 2, null, 3, 4, null] }]);
  const [message] = readJson('records/messages.json');
  expect(jpeg.decode(files[`files/${message.attachment_path}`])).toMatchObject({ width: 64, height: 48 });
  await expect(getVisibleText(page, 'The site was exported.')).toBeVisible();
  await checkScreen(page, 'site-export');

  await page.getByRole('switch', { name: /^Photos and files/ }).click();
  const recordFiles = unzipSync(await downloadFile(getButton(page, 'Export ZIP')));
  expect(Object.keys(recordFiles)).toEqual(Object.keys(files).filter((name) => !name.startsWith('files/')));
});
