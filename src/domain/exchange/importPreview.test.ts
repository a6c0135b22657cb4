import proj4 from 'proj4';
import { describe, expect, it } from 'vitest';
import type { DrawingEntity, PointEntity, PolylineEntity } from '../cad/drawing';
import { packVertices } from '../cad/vertices';
import { runTaskSync } from '../task';
import { buildImportPreview, type ImportChoices, resolveImportSettings } from './importPreview';
import type { ImportSite } from './proposePlacement';
import type { SourceDrawing } from './readSource';

const SITE: ImportSite = { zone: 9, isLocalFrame: false, positions: [{ x: -35_010, y: -6_020 }] };
const EMPTY_SITE = { ...SITE, positions: [] };

function createSource(
  x: number,
  y: number,
  extent: number,
  overrides: Partial<SourceDrawing> = {},
): SourceDrawing {
  const entities = [0, extent].map<DrawingEntity>((offset) => ({
    type: 'point',
    layer: '0',
    x: x + offset,
    y,
    h: extent,
  }));
  return {
    format: 'dxf',
    isUnitDeclared: false,
    skippedCounts: {},
    diagnostics: [],
    drawing: { layers: [], entities },
    ...overrides,
  };
}

function previewSources(sources: SourceDrawing[], site = SITE, choices: ImportChoices = {}) {
  const settings = runTaskSync(resolveImportSettings(sources, site, choices));
  return { ...settings, ...runTaskSync(buildImportPreview(settings, site, choices)) };
}

describe('the proposed placement', () => {
  it.each([
    ['m', false, createSource(-35_000, -6_000, 20, { unitHint: 'mm' })],
    ['mm', false, createSource(-35e6, -6e6, 20_000, { unitHint: 'm' })],
    ['m', true, createSource(-6_000, -35_000, 20)],
    ['mm', true, createSource(-6e6, -35e6, 20_000)],
  ])('lands on the site in %s with swapped axes: %s', (unit, isAxisSwapped, source) => {
    const { placement, drawing, distanceWarning } = previewSources([source]);
    expect(placement).toMatchObject({ unit, isAxisSwapped });
    expect(drawing.entities[0]).toMatchObject({ x: -35_000, y: -6_000, h: 20 });
    expect(distanceWarning).toBeUndefined();
  });

  it('lands on the background of a site without points, and keeps the file’s axes anywhere inside it', () => {
    const site = {
      ...EMPTY_SITE,
      backgroundBounds: [{ min_x: -14_000, min_y: -9_000, max_x: -6_000, max_y: -1_000 }],
    };
    const sources = [
      createSource(-2_000, -13_000, 20),
      createSource(-6_100, -8_000, 20),
      createSource(50_000, 0, 20),
    ];
    expect(sources.map((source) => previewSources([source], site))).toMatchObject(
      [true, false, false].map((isAxisSwapped) => ({
        placement: { isAxisSwapped },
        distanceWarning: undefined,
      })),
    );
  });

  it('keeps the file’s axes inside the parcel map of a whole town', () => {
    const site = {
      ...EMPTY_SITE,
      backgroundBounds: [{ min_x: 0, min_y: 3_000, max_x: 24_000, max_y: 27_000 }],
    };
    expect(previewSources([createSource(9_000, 12_000, 20)], site).placement).toMatchObject({
      unit: 'm',
      isAxisSwapped: false,
    });
  });

  it('is the partial drawing that lands on the site', () => {
    const sources = [
      createSource(0, 0, 50, { isUnitDeclared: true }),
      createSource(-35_000, -6_000, 20, { isUnitDeclared: true }),
    ];
    expect(previewSources(sources)).toMatchObject({
      placement: { drawingIndex: 1 },
      diagnostics: [{ code: 'cad:otherDrawings' }],
    });
  });

  it('does not shrink a remote lot onto a site near the origin, and warns instead', () => {
    const { placement, distanceWarning } = previewSources([createSource(-30_000, -40_000, 20)], {
      ...SITE,
      positions: [{ x: 0, y: 0 }],
    });
    expect(placement).toMatchObject({ unit: 'm', isAxisSwapped: false });
    expect(distanceWarning).toEqual({ reason: 'far_from_points', distanceMeters: expect.closeTo(49_988, 0) });
  });

  it.each([
    ['mm', createSource(-35e6, -6e6, 20_000)],
    ['m', createSource(-35_000, -6_000, 3_000, { unitHint: 'mm' })],
    ['mm', createSource(0, 0, 30_000, { unitHint: 'mm' })],
    ['mm', createSource(0, 0, 6_000, { unitHint: 'm', medianTextHeight: 250 })],
    ['m', createSource(0, 0, 30_000, { medianTextHeight: 25 })],
  ])('is %s on a site without points', (unit, source) => {
    expect(previewSources([source], EMPTY_SITE).placement.unit).toBe(unit);
  });

  it('stays in metres when only a stray entity at the origin makes the drawing large', () => {
    const source = createSource(-35_000, -6_000, 20, { unitHint: 'mm' });
    source.drawing.entities.push({ type: 'point', layer: '0', x: 0, y: 0 });
    expect(previewSources([source], EMPTY_SITE).placement.unit).toBe('m');
  });

  it('yields to the user’s choice', () => {
    expect(
      previewSources([createSource(-6_000, -35_000, 20)], SITE, { isAxisSwapped: false }).bounds.min_x,
    ).toBe(-6_000);
    expect(() => previewSources([createSource(-35e6, -6e6, 1)], SITE, { unit: 'm' })).toThrow(
      'coordinatesOutOfRange',
    );
  });
});

it.each([
  [35.68, 139.76],
  [139.76, 35.68],
])('refuses degrees of latitude and longitude: %d, %d', (x, y) => {
  expect(() => previewSources([createSource(x, y, 0.001)], EMPTY_SITE)).toThrow('geographicCoordinates');
});

it('warns of a partial drawing at paper size', () => {
  const source = createSource(0.3, 0.4, 0.5, { format: 'p21', isUnitDeclared: true });
  source.drawing.name = 'Viewport-1';
  expect(previewSources([source], EMPTY_SITE).diagnostics).toEqual([{ code: 'cad:sheetCoordinates' }]);
});

it('warns of Tokyo Datum when a file that states no datum lies about 400 m off', () => {
  expect(previewSources([createSource(-35_370, -5_730, 20)]).diagnostics).toEqual([
    { code: 'cad:possibleTokyoDatum' },
  ]);
  expect(previewSources([createSource(-35_370, -5_730, 20, { declaredDatum: 'jgd' })]).diagnostics).toEqual(
    [],
  );
});

it('reprojects another zone, and turns arcs with the grid', () => {
  const defineZone = (longitude: number) =>
    `+proj=tmerc +lat_0=36 +lon_0=${longitude} +k=0.9999 +ellps=GRS80`;
  const [y, x] = proj4(defineZone(138.5), defineZone(139 + 50 / 60), [114_000, -34_000]);
  const point: PointEntity = { type: 'point', layer: '0', x: -34_000, y: 114_000, h: 5 };
  const entities: DrawingEntity[] = [
    point,
    {
      type: 'polyline',
      layer: '0',
      isClosed: false,
      vertices: packVertices([point, point]),
      vertexPoints: [point, point],
    },
    { ...point, type: 'arc', radius: 10, startAngle: 90, sweepAngle: 10 },
  ];
  const { drawing } = previewSources([
    createSource(0, 0, 0, { declaredZone: 8, isUnitDeclared: true, drawing: { layers: [], entities } }),
  ]);
  const expected = { x: expect.closeTo(x, 5), y: expect.closeTo(y, 5), h: 5 };
  // Grid north of zone 8 lies (139°50′ − 138°30′) × sin 35.7° = 0.78° clockwise from that of zone 9.
  expect(drawing.entities).toMatchObject([
    expected,
    { vertexPoints: [expected, expected] },
    { ...expected, startAngle: expect.closeTo(89.22, 2) },
  ]);
  expect((drawing.entities[1] as PolylineEntity).vertices.slice(0, 3)).toEqual(Object.values(expected));
});

it.each([
  [{ declaredDatum: 'tokyo', declaredZone: 8 }, false, 'coordinateSet'],
  [{ declaredDatum: 'arbitrary' }, false, 'coordinateSet'],
  [{ declaredDatum: 'arbitrary', format: 'mojxml' }, true, 'coordinateSet'],
  [{ declaredDatum: 'arbitrary' }, true, 'section'],
  [{ declaredDatum: 'jgd', format: 'jsima' }, false, 'parcelBackground'],
] as const)(
  'sends %o on a site with a local frame (%s) to %s, with its own numbers',
  (declarations, isLocalFrame, destination) => {
    const source = createSource(-35_000, -6_000, 20, declarations);
    expect(previewSources([source], { ...SITE, isLocalFrame }, { destination: 'section' })).toMatchObject({
      destination,
      bounds: { min_x: -35_000 },
    });
  },
);
