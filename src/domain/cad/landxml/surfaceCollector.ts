import type { SurfaceEntity } from '../drawing';
import type { DrawingBuilder } from '../drawingBuilder';
import { appendFace } from '../vertices';
import { parseNumberList, parsePosition, type XmlElement } from '../xmlRecords';
import { getLayerName, getName } from './elementNames';

const UNRESOLVED_INDEX = -1;

/** Receives the P and F elements of each Surface as they stream by, and then the Surface itself. */
export class SurfaceCollector {
  readonly surfaces: SurfaceEntity[] = [];
  private readonly builder: DrawingBuilder;
  /** An id is a key within one surface, not an index. */
  private readonly indexesById = new Map<number, number>();
  private vertices: number[] = [];
  private faces: number[] = [];
  private hasUnresolvedFace = false;

  constructor(builder: DrawingBuilder) {
    this.builder = builder;
  }

  readVertex(element: XmlElement): void {
    const { x, y, h = NaN } = parsePosition(element);
    const id = Number(element.attributes.id);
    this.indexesById.set(id, this.indexesById.has(id) ? UNRESOLVED_INDEX : this.vertices.length / 3);
    this.vertices.push(x, y, h);
  }

  readFace(element: XmlElement): void {
    if (element.attributes.i === '1') return this.builder.diagnostics.add('formats:invisibleSkipped');
    const corners = parseNumberList(element).map((id) => this.indexesById.get(id) ?? UNRESOLVED_INDEX);
    if (corners.length >= 3 && !corners.includes(UNRESOLVED_INDEX)) return appendFace(this.faces, corners);
    this.builder.countSkipped(element.name);
    this.hasUnresolvedFace = true;
  }

  finishSurface(element: XmlElement): void {
    const { vertices, faces, builder } = this;
    const name = getName(element);
    if (faces.length > 0)
      this.surfaces.push({ type: 'surface', layer: getLayerName(element), name, vertices, faces });
    else builder.countSkipped(element.name);
    if (this.hasUnresolvedFace)
      builder.diagnostics.add('formats:incompleteGeometry', { name: name ?? element.name });
    this.indexesById.clear();
    this.vertices = [];
    this.faces = [];
    this.hasUnresolvedFace = false;
  }
}
