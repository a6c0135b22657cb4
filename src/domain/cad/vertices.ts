import type { SurfaceEntity, Vertices } from './drawing';

export interface Vertex {
  x: number;
  y: number;
  h?: number;
}

export function packVertices(positions: readonly Vertex[]): number[] {
  const vertices = new Array<number>(positions.length * 3);
  positions.forEach(({ x, y, h }, index) => {
    vertices[index * 3] = x;
    vertices[index * 3 + 1] = y;
    vertices[index * 3 + 2] = h ?? NaN;
  });
  return vertices;
}

export function getVertex(vertices: Vertices, index: number): Vertex {
  const h = vertices[index * 3 + 2];
  return { x: vertices[index * 3], y: vertices[index * 3 + 1], h: Number.isNaN(h) ? undefined : h };
}

export function unpackVertices(vertices: Vertices): Vertex[] {
  const positions: Vertex[] = [];
  for (let index = 0; index * 3 < vertices.length; index += 1) positions.push(getVertex(vertices, index));
  return positions;
}

/** Whether triangle `faceIndex` runs clockwise as seen from above. */
export function isFaceClockwise({ vertices, faces }: SurfaceEntity, faceIndex: number): boolean {
  const first = faces[faceIndex * 3] * 3;
  const second = faces[faceIndex * 3 + 1] * 3;
  const third = faces[faceIndex * 3 + 2] * 3;
  return (
    (vertices[second] - vertices[first]) * (vertices[third + 1] - vertices[first + 1]) >
    (vertices[second + 1] - vertices[first + 1]) * (vertices[third] - vertices[first])
  );
}

/** Appends a face of three or four vertex indexes as triangles, without those that repeat a vertex. */
export function appendFace(faces: number[], corners: readonly number[]): void {
  const first = corners[0];
  for (let index = 2; index < corners.length; index += 1) {
    const second = corners[index - 1];
    const third = corners[index];
    if (first !== second && second !== third && third !== first) faces.push(first, second, third);
  }
}
