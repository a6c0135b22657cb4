import type { SurveyPoint } from '@/types/records/surveyPoint';
import { DEMO_SITES, type DemoSave } from './demoSites';
import { type AxisOffset, SectionBuilder } from './SectionBuilder';

export const DEVELOPMENT_BEARING = 9;
const ROAD_BEARING = 14;
export const LOT_STATIONS = [-27, -13.2, 0.3, 13.4, 28];
export const POND_STATION = -70;
/** Along and right, from the pond's centre. */
export const POND_CREST = [
  [-20, -8],
  [-13, -14],
  [14, -15],
  [21, -8],
  [20, 9],
  [13, 15],
  [-14, 13],
  [-20, 7],
];

/** Ground shots near the nodes of a grid, as a crew that paces them takes them. */
function addGroundPoints(
  section: SectionBuilder,
  stations: number[],
  sideOffsets: number[],
  getHeight: (along: number, right: number) => number,
): SurveyPoint[] {
  return stations
    .flatMap((along) => sideOffsets.map((right) => [along, right]))
    .map(([along, right], index) =>
      section.addPoint(`G${index + 1}`, [
        along + 1.3 * Math.sin(index * 2.4),
        right + 0.9 * Math.cos(index * 1.7),
        getHeight(along, right),
      ]),
    );
}

/** Four lots on a new street with its sewer, and beside them ground that is still to be cut. */
function buildHousingSection(): DemoSave {
  const section = new SectionBuilder(DEMO_SITES.development, 0, DEVELOPMENT_BEARING);
  const [rear, front] = [-27, -11].map((right, side) =>
    LOT_STATIONS.map((along, index) =>
      section.addPoint(`K${side * LOT_STATIONS.length + index + 1}`, [along, right, -0.4], 'boundary'),
    ),
  );
  for (let index = 1; index < LOT_STATIONS.length; index += 1) {
    section.addFeature({ type: 'polygon', name: `${index}号地`, layer: '区画' }, [
      rear[index - 1],
      rear[index],
      front[index],
      front[index - 1],
    ]);
  }
  const manholes = [-34, -7, 20].map((along, index) =>
    section.addPoint(`MH${index + 1}`, [along, -7.5, -2.3 + along * 0.005]),
  );
  section.addFeature({ type: 'pipe', name: '汚水本管', layer: '下水', pipe_diameter_mm: 200 }, manholes);
  const ground = addGroundPoints(
    section,
    [-27, -13, 1, 15, 28],
    [-3, 8, 19],
    (along, right) => 2.9 * Math.exp(-(((along - 6) / 20) ** 2) - ((right - 12) / 10) ** 2) - 0.7,
  );
  section.addFeature({ type: 'tin', name: '現況地盤', layer: '現況' }, ground);
  section.addPoint('T-1', [-37, -22, -0.6], 'control');
  section.addPoint('T-2', [37, -8, -0.2], 'control');
  return section.buildSave();
}

/** A ground survey whose heights are corrected to four benchmarks. Its last row lies beyond them. */
function buildGroundSection(): DemoSave {
  const section = new SectionBuilder(DEMO_SITES.development, 1, DEVELOPMENT_BEARING);
  const getHeight = (along: number, right: number): number =>
    (along - 45) * 0.05 + Math.sin(right / 9 + along / 20) * 0.9;
  const benchmarks = [
    [39, -31],
    [39, 24],
    [93, 25],
    [92, -32],
  ].map(([along, right], index) =>
    section.addPoint(`KBM.${index + 1}`, [along, right, getHeight(along, right)], 'control'),
  );
  const ground = addGroundPoints(section, [47, 60, 73, 86, 99], [-24, -10, 4, 17], getHeight);
  section.addFeature({ type: 'tin', name: '起工測量', layer: '現況' }, ground);
  section.applyCorrection('仮BMによる補正', benchmarks, [0.012, 0.018, 0.027, 0.021]);
  return section.buildSave();
}

function buildPondSection(): DemoSave {
  const section = new SectionBuilder(DEMO_SITES.development, 2, DEVELOPMENT_BEARING);
  const addRing = (prefix: string, scale: number, up: number): SurveyPoint[] =>
    POND_CREST.map(([along, right], index) =>
      section.addPoint(`${prefix}${index + 1}`, [
        along * scale + POND_STATION,
        right * scale,
        up + along * 0.004,
      ]),
    );
  const crest = addRing('法肩', 1, -1);
  const toe = addRing('法尻', 0.6, -4.2);
  section.addFeature({ type: 'tin', name: '掘削出来形', layer: '出来形' }, [...crest, ...toe]);
  section.addFeature({ type: 'line', name: '天端', layer: '出来形' }, [...crest, crest[0]]);
  section.addFeature({ type: 'polygon', name: '池底', layer: '出来形' }, toe);
  const outlet = [section.addPoint('放流桝', [-81, 0, -4.3]), section.addPoint('吐口', [-102, 2, -4.51])];
  section.addFeature({ type: 'pipe', name: '放流管', layer: '雨水', pipe_diameter_mm: 450 }, outlet);
  return section.buildSave();
}

/** 60 m of a curving street from the station `firstStation`, with the water main and a branch into a side street. */
function buildWaterMainSection(sectionIndex: number, firstStation: number): DemoSave {
  const section = new SectionBuilder(DEMO_SITES.waterworks, sectionIndex, ROAD_BEARING);
  const start = (firstStation - 3) * 20;
  const computeAxisOffset = (distance: number, right: number, depth: number = 0): AxisOffset => {
    const along = start + distance;
    return [along, right - along ** 2 / 900, along * 0.012 - depth];
  };
  const addEdge = (prefix: string, name: string, offsets: number[][]): void =>
    section.addFeature(
      { type: 'line', name, layer: '道路' },
      offsets.map(([distance, right], index) =>
        section.addPoint(`${prefix}${index + 1}`, computeAxisOffset(distance, right)),
      ),
    );
  addEdge('L', '道路端 西', [
    [0, -6],
    [15, -6],
    [30, -6],
    [45, -6],
    [60, -6],
  ]);
  addEdge('RS', '道路端 南東', [
    [0, 6],
    [23, 6],
    [26, 9],
    [26, 26],
  ]);
  addEdge('RN', '道路端 北東', [
    [34, 26],
    [34, 9],
    [37, 6],
    [60, 6],
  ]);

  const main = [0, 20, 40, 60].map((distance, index) =>
    section.addPoint(`No.${firstStation + index}`, computeAxisOffset(distance, 0, 1.2)),
  );
  const tee = section.addPoint('T字管', computeAxisOffset(30, 0, 1.2));
  main.splice(2, 0, tee);
  section.addFeature({ type: 'pipe', name: '配水本管 DIP-GX', layer: '上水', pipe_diameter_mm: 150 }, main);
  const branch = [tee, section.addPoint('仕切弁', computeAxisOffset(30, 20, 0.9))];
  section.addFeature({ type: 'pipe', name: '配水支管 HPPE', layer: '上水', pipe_diameter_mm: 75 }, branch);
  const yard = [
    [4, 10],
    [19, 10],
    [19, 26],
    [4, 26],
  ].map(([distance, right], index) =>
    section.addPoint(`Y${index + 1}`, computeAxisOffset(distance, right), 'boundary'),
  );
  section.addFeature(
    { type: 'polygon', name: sectionIndex === 0 ? '資材置場' : '残土仮置場', layer: '仮設' },
    yard,
  );
  section.addPoint(`T-${sectionIndex + 1}`, computeAxisOffset(48, 18), 'control');
  return section.buildSave();
}

export function buildConstructionDemo(): DemoSave[] {
  return [
    buildHousingSection(),
    buildGroundSection(),
    buildPondSection(),
    buildWaterMainSection(0, 3),
    buildWaterMainSection(1, 0),
  ];
}
