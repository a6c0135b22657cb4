import type { Page } from '@playwright/test';
import { chooseFiles } from './support/chooseFiles';
import { downloadFile } from './support/downloadFile';
import { checkScreen, expect, pressButtons } from './support/fixtures';
import { createSite, test } from './support/journey';
import { pressMapAt, startMapTool } from './support/map';

test.use({ viewport: { width: 1440, height: 900 } });

const CORNERS = [
  { name: 'K1', x: -35_000, y: -6_000, h: 20 },
  { name: 'K2', x: -34_980, y: -6_000, h: 21 },
  { name: 'K3', x: -34_980, y: -5_970, h: 22.5 },
  { name: 'K4', x: -35_000, y: -5_970, h: 21.5 },
];
const UNNAMED_POINT = { x: -34_990, y: -5_950 };
/** The end of a wall, which is in the drawing only. It adds a triangle of 150 m² to the lot of 600 m². */
const WALL_END = { x: -35_010, y: -5_985 };

/** In millimetres and easting first, as TREND-ONE writes a geodetic partial drawing. */
function createSfc() {
  const formatPosition = ({ x, y }: typeof WALL_END) => `'${y * 1000}','${x * 1000}'`;
  const features = [
    ...CORNERS.flatMap((corner) => [
      `point_marker_feature('1','1',${formatPosition(corner)},'3','0','1')`,
      `text_string_feature('1','1','1',\\'${corner.name}\\',${formatPosition(corner)},'900','900','0','0','0','1','1')`,
    ]),
    `point_marker_feature('2','1',${formatPosition(UNNAMED_POINT)},'3','0','1')`,
    `line_feature('2','1','1','1',${formatPosition(WALL_END)},${formatPosition({ ...WALL_END, y: -5_960 })})`,
    "sfig_org_feature(\\'平面図\\','2')",
    "sfig_locate_feature('0',\\'平面図\\','0','0','0','0.002','0.002')",
    "drawing_sheet_feature(\\'\\','3','1','420','297')",
    "layer_feature(\\'境界点\\','1')",
    "layer_feature(\\'擁壁\\','1')",
  ].map((feature, index) => `/*SXF\n#${index + 1}0 = ${feature}\nSXF*/`);
  const header = "ISO-10303-21;\nHEADER;\nFILE_DESCRIPTION(('SCADEC level2 feature_mode'),'2;1');\nENDSEC;";
  return [header, 'DATA;', ...features, 'ENDSEC;', 'END-ISO-10303-21;'].join('\n');
}

function createSima() {
  const rows = CORNERS.map(({ name, x, y, h }, index) => `A01,${index + 1},${name},${x},${y},${h},`);
  return ['G00,01,,', 'A00,', ...rows, 'A99,'].join('\r\n');
}

async function downloadExport(page: Page, format: string) {
  await page.getByRole('radio', { name: format, exact: true }).click();
  return new TextDecoder('shift_jis').decode(await downloadFile(page.getByTestId('confirm-export')));
}

test('a CAD operator imports an SFC and a SIMA file, draws a boundary and a TIN, and exports P21 and DXF', async ({
  page,
  emptyOrganization,
}) => {
  await createSite(page, { name: '春日', sectionNames: ['第1工区'] });
  await pressButtons(page, '現場を開く', 'インポート');
  await chooseFiles(page, 'ファイルを選ぶ', { '平面図.sfc': createSfc() });
  await expect(page.getByText(/点名のない 1 点/)).toBeVisible();
  await checkScreen(page, 'import-unnamed');
  await pressButtons(page, '取り込む', '続けて取り込む');
  await chooseFiles(page, 'ファイルを選ぶ', { '成果.sim': createSima() });
  await expect(page.getByTestId('duplicate-names')).toContainText('4 点は、ファイルにだけ標高があります');
  await checkScreen(page, 'import-heights');
  await pressButtons(page, '取り込む', '地図で見る');

  await startMapTool(page, '面を作図');
  for (const position of [...CORNERS, WALL_END]) await pressMapAt(page, position);
  await expect(page.getByTestId('draft-panel')).toContainText('750.00 m²');
  await pressButtons(page, '確定');
  await expect(page.getByTestId('feature-panel')).toContainText('面1');
  await startMapTool(page, 'TINを作成');
  await pressButtons(page, 'すべて選択', 'TINを保存');
  await expect(page.getByTestId('feature-panel')).toContainText('4 点・三角形 2 面');
  await expect
    .poll(() => emptyOrganization.readRecords('points', 'name'))
    .toMatchObject([...CORNERS, { name: 'P1', ...UNNAMED_POINT }, WALL_END]);

  await startMapTool(page, 'エクスポート');
  const p21 = await downloadExport(page, 'P21');
  await expect(page.getByTestId('diagnostics')).toContainText('標高は書き出しません');
  for (const { x, y } of [...CORNERS, WALL_END])
    expect(p21).toContain(`CARTESIAN_POINT(' ',(${y}000.000000,${x}000.000000))`);

  const dxf = (await downloadExport(page, 'DXF'))
    .replace(/\d+\.\d+/g, (decimal) => String(Number(decimal)))
    .replace(/\s+/g, ' ');
  for (const { name, x, y, h } of CORNERS) {
    expect(dxf).toContain(`POINT 8 境界点 10 ${y} 20 ${x} 30 ${h} `);
    expect(dxf).toContain(` 1 ${name} `);
  }
  const boundary = [...dxf.matchAll(/VERTEX 8 面 10 (\S+) 20 (\S+)/g)].map(([, y, x]) => ({
    x: Number(x),
    y: Number(y),
  }));
  expect([...CORNERS, WALL_END]).toMatchObject(boundary);
  expect(dxf.match(/3DFACE 8 TIN /g)).toHaveLength(2);
  expect(dxf).toContain('8 擁壁 10 -5985 20 -35010 ');
});
