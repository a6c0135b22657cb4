import type { Task } from '../../task';
import { formatInBatches } from '../batches';
import type { PolylineEntity } from '../drawing';
import { formatNumberField } from '../numberFields';
import { createNameAllocator } from '../uniqueNames';
import { formatAttribute, formatVertex, NEWLINE, type PointNames } from './formatElements';
import { PIPE_DIAMETER_LABEL, PIPE_FEATURE_CODE } from './linework';

/** The Feature that marks a PlanFeature as a pipe. Empty for any other line. */
export function formatPipeFeature({ role, pipeDiameterMm }: PolylineEntity): string {
  if (role !== 'pipe') return '';
  const property = pipeDiameterMm
    ? `<Property label="${PIPE_DIAMETER_LABEL}" value="${pipeDiameterMm}"/>`
    : '';
  return `<Feature code="${PIPE_FEATURE_CODE}">${property}</Feature>`;
}

/** A Pipe is straight, and the schema requires its diameter and the invert level at each end. */
export function isNetworkPipe({ pipeDiameterMm, bulges, vertices }: PolylineEntity): boolean {
  return Boolean(pipeDiameterMm) && !bulges && !vertices.includes(NaN);
}

/** One Struct per vertex and one Pipe per segment. `isNetworkPipe` holds for all `polylines`. */
export function* formatPipeNetwork(
  layer: string,
  polylines: PolylineEntity[],
  pointNames: PointNames,
): Task<string> {
  const allocateStructName = createNameAllocator();
  const allocatePipeName = createNameAllocator();
  const structsByPosition = new Map<string, { name: string; content: string }>();

  /** Returns the name of the Struct at vertex `index`. */
  function connectPipe(
    polyline: PolylineEntity,
    index: number,
    pipeName: string,
    flow: 'in' | 'out',
  ): string {
    const [x, y, h] = Array.from(polyline.vertices.slice(index * 3, index * 3 + 3), formatNumberField);
    const invertEnd = `${formatAttribute('refPipe', pipeName)}/>`;
    // A vertical pipe needs a second Struct at its position.
    const isVertical = structsByPosition.get(`${x} ${y}`)?.content.endsWith(invertEnd);
    const key = isVertical ? `${x} ${y} ${h}` : `${x} ${y}`;
    let struct = structsByPosition.get(key);
    if (!struct) {
      const name = pointNames.get(polyline.vertexPoints?.[index]) ?? `${layer}-${structsByPosition.size + 1}`;
      const center = formatVertex('Center', polyline, index, pointNames);
      struct = { name: allocateStructName(name), content: `${center}<Connection/>` };
      structsByPosition.set(key, struct);
    }
    struct.content += `<Invert elev="${h}" flowDir="${flow}"${invertEnd}`;
    return struct.name;
  }

  const pipeText = yield* formatInBatches(polylines.length, (polylineIndex) => {
    const polyline = polylines[polylineIndex];
    const vertexCount = polyline.vertices.length / 3;
    return Array.from({ length: vertexCount - (polyline.isClosed ? 0 : 1) }, (_, index) => {
      const name = allocatePipeName(polyline.name || layer);
      const attributes =
        formatAttribute('name', name) +
        formatAttribute('refStart', connectPipe(polyline, index, name, 'out')) +
        formatAttribute('refEnd', connectPipe(polyline, (index + 1) % vertexCount, name, 'in'));
      return `<Pipe${attributes}><CircPipe diameter="${polyline.pipeDiameterMm}"/></Pipe>${NEWLINE}`;
    }).join('');
  });
  const structText = Array.from(
    structsByPosition.values(),
    ({ name, content }) => `<Struct${formatAttribute('name', name)}>${content}</Struct>${NEWLINE}`,
  ).join('');
  return (
    `<PipeNetwork${formatAttribute('name', layer)} pipeNetType="other">${NEWLINE}` +
    `<Structs>${NEWLINE}${structText}</Structs>${NEWLINE}<Pipes>${NEWLINE}${pipeText}</Pipes>${NEWLINE}` +
    `</PipeNetwork>${NEWLINE}`
  );
}
