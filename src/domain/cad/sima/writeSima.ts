import { scaleProgress, type Task } from '../../task';
import { countCp932Bytes } from '../../text/encoding';
import { formatMeters } from '../../text/numbers';
import { visitInBatches } from '../batches';
import { DiagnosticCounter } from '../diagnosticCounter';
import type { Drawing, DrawingEntity, PolylineEntity, WriteOptions, WriteResult } from '../drawing';
import { formatFrameLabel } from '../frameLabel';
import { PositionIndex } from '../PositionIndex';
import { createSerialNamer } from '../serialNames';
import { tessellateEntity } from '../tessellation';
import { unpackVertices, type Vertex } from '../vertices';
import { CLOSED_PARCEL_CODE, OPEN_LINE_CODE } from './readSima';

const PORTABLE_NAME_BYTE_COUNT = 16;
const LOSS_CODES = {
  arc: 'tables:simaArcsOmitted',
  text: 'formats:textsOmitted',
  surface: 'tables:simaSurfacesOmitted',
} as const;

interface WrittenPoint extends Vertex {
  /** `number,name` */
  reference: string;
}

class SimaBuilder {
  readonly losses = new DiagnosticCounter();
  readonly pointLines: string[] = [];
  readonly parcelBlocks: string[] = [];
  private readonly pointsBySource = new Map<Vertex, WrittenPoint>();
  private readonly pointsByPosition = new PositionIndex<WrittenPoint>();
  private readonly createName: () => string;

  constructor(usedNames: ReadonlySet<string | undefined>) {
    this.createName = createSerialNamer('P', (name) => usedNames.has(name));
  }

  addPoint(source: Vertex & { name?: string; note?: string }): WrittenPoint {
    const { x, y, h } = source;
    const name = this.formatName(source.name?.trim() || this.createName());
    if (countCp932Bytes(name) > PORTABLE_NAME_BYTE_COUNT) this.losses.add('tables:simaLongNames');
    if (source.note) this.losses.add('formats:notesOmitted');
    const point = { x, y, h, reference: `${this.pointLines.length + 1},${name}` };
    const height = h === undefined ? '' : formatMeters(h);
    this.pointLines.push(`A01,${point.reference},${formatMeters(x)},${formatMeters(y)},${height},`);
    this.pointsBySource.set(source, point);
    this.pointsByPosition.add(point);
    return point;
  }

  addPolyline(polyline: PolylineEntity): void {
    const isCurved = polyline.bulges?.some(Boolean);
    if (isCurved) this.losses.add('tables:simaChords');
    if (polyline.holes?.length) this.losses.add('formats:holesSeparated');
    if (polyline.pipeDiameterMm !== undefined) this.losses.add('formats:pipeDiametersOmitted');
    const name = polyline.name ?? String(this.parcelBlocks.length + 1);
    const vertices =
      (isCurved ? undefined : polyline.vertexPoints) ?? unpackVertices(tessellateEntity(polyline));
    this.addParcel(name, vertices, polyline.isClosed);
    polyline.holes?.forEach((hole, index) =>
      this.addParcel(`${name}内${index + 1}`, unpackVertices(hole), true),
    );
  }

  /** No reader can be relied on to understand quotes. */
  formatName(name: string): string {
    const field = name.replaceAll(',', '，').replace(/[\0-\x1f]+/g, ' ');
    if (field !== name) this.losses.add('tables:simaNamesChanged');
    return field;
  }

  private addParcel(name: string, vertices: readonly Vertex[], isClosed: boolean): void {
    const kind = isClosed && vertices.length > 2 ? CLOSED_PARCEL_CODE : OPEN_LINE_CODE;
    const lines = [`D00,${this.parcelBlocks.length + 1},${this.formatName(name)},${kind},`];
    for (const vertex of vertices) {
      const point = this.pointsBySource.get(vertex) ?? this.pointsByPosition.find(vertex);
      if (!point) this.losses.add('tables:simaVerticesAdded');
      lines.push(`B01,${(point ?? this.addPoint(vertex)).reference},`);
    }
    this.parcelBlocks.push(lines.concat('D99,').join('\r\n'));
  }
}

/** A vertex that is no point of the drawing is written as a new point, since a parcel can only refer to points. */
export function* writeSima({ entities }: Drawing, options: WriteOptions): Task<WriteResult> {
  const usedNames = new Set<string | undefined>();
  const builder = new SimaBuilder(usedNames);
  const points = entities.filter((entity) => entity.type === 'point');
  function addOtherEntity(entity: DrawingEntity): void {
    if (entity.type === 'polyline') builder.addPolyline(entity);
    else if (entity.type !== 'point') builder.losses.add(LOSS_CODES[entity.type]);
  }
  yield* scaleProgress(
    visitInBatches(points, ({ name }) => usedNames.add(name)),
    0,
    0.1,
  );
  yield* scaleProgress(
    visitInBatches(points, (point) => builder.addPoint(point)),
    0.1,
    0.6,
  );
  yield* scaleProgress(visitInBatches(entities, addOtherEntity), 0.6, 1);

  const frameLabel = formatFrameLabel(options);
  const header = [
    `G00,03,${builder.formatName(options.title)},`,
    ...(frameLabel ? [`Z00,${frameLabel},`] : []),
  ];
  const text = header.concat('A00,', builder.pointLines, 'A99,', builder.parcelBlocks, '').join('\r\n');
  return { text, encoding: 'cp932', diagnostics: builder.losses.toDiagnostics() };
}
