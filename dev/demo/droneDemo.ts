import jpeg from 'jpeg-js';
import { computeBounds } from '@/domain/geometry/plane';
import { roundPosition } from '@/domain/geometry/vector';
import { buildStoragePath, type MediaAddress } from '@/domain/media/storagePath';
import { buildInsert } from '@/domain/records/recordChanges';
import type { PlanePosition } from '@/types/primitives';
import type { RecordChange } from '@/types/records/tables';
import { encodeSplats, type Splat } from '../media/encodeSplats';
import { seedMediaFile } from '../media/seedMediaFile';
import type { Area, Surface } from '../media/Surface';
import { DEVELOPMENT_BEARING } from './constructionDemo';
import { DEMO_MEMBERS, DEMO_ORGANIZATION, DEMO_SITES, type DemoSave, getDemoScope } from './demoSites';
import { paintDevelopmentSurface } from './developmentSurface';
import { locateAxisOffset } from './SectionBuilder';

const SITE = DEMO_SITES.development;
const UPLOADER_ID = DEMO_MEMBERS.editor.id;
const CELLS_PER_SPLAT = 3;
const MIN_HOUSE_HEIGHT_METERS = 4.5;
const WALL_COLORS = { sunlit: [232, 226, 212], shaded: [186, 183, 176] };

async function seedFile(
  address: Omit<MediaAddress, 'orgId' | 'uploaderId'>,
  bytes: Uint8Array,
): Promise<string> {
  const path = buildStoragePath({ ...address, orgId: DEMO_ORGANIZATION.id, uploaderId: UPLOADER_ID });
  await seedMediaFile(path, bytes);
  return path;
}

/** A flat splat for each sampled cell, and a column of them down each step. Z is up. */
function sampleSplats(surface: Surface, area: Area): Splat[] {
  const { width, cellMeters, data, elevations } = surface;
  const spacing = CELLS_PER_SPLAT * cellMeters;
  const radius = spacing * 0.6;
  const [firstRow, endRow, firstColumn, endColumn] = surface.getCellRange(area);
  const splats: Splat[] = [];
  for (let row = firstRow; row < endRow; row += CELLS_PER_SPLAT) {
    for (let column = firstColumn; column < endColumn; column += CELLS_PER_SPLAT) {
      const index = row * width + column;
      const [x, y, top] = [column * cellMeters, -row * cellMeters, elevations[index]];
      const color = data.subarray(index * 4, index * 4 + 3);
      splats.push({ position: [x, y, top], scale: [radius, radius, radius / 2], color });
      const neighbors = [width, 1, -1, -width].map((step) => elevations[index + step * CELLS_PER_SPLAT]);
      const bottom = Math.min(...neighbors);
      const isFoliage = color[1] > Math.max(color[0], color[2]);
      const isHouse = top > MIN_HOUSE_HEIGHT_METERS && !isFoliage;
      const sideColor = isHouse ? WALL_COLORS[bottom === neighbors[0] ? 'sunlit' : 'shaded'] : color;
      for (let z = top - spacing; z > bottom; z -= spacing)
        splats.push({ position: [x, y, z], scale: [radius, radius, radius], color: sideColor });
    }
  }
  return splats;
}

async function seedModel(
  surface: Surface,
  sectionIndex: number,
  name: string,
  area: Area,
): Promise<RecordChange> {
  const scope = getDemoScope(SITE, sectionIndex);
  const recordId = `${scope.section_id}-model`;
  const bytes = encodeSplats(sampleSplats(surface, area));
  const path = await seedFile({ scope, kind: 'splat_models', recordId, fileName: 'model.splat' }, bytes);
  return buildInsert('splat_models', scope, { name, storage_path: path, size_bytes: bytes.length }, recordId);
}

async function seedOrthomosaic(surface: Surface): Promise<RecordChange> {
  const scope = getDemoScope(SITE);
  const recordId = `${SITE.id}-ortho`;
  const [bottom, top, left, right] = surface.area;
  const locateCorner = (along: number, sideOffset: number): PlanePosition =>
    roundPosition(locateAxisOffset(SITE, DEVELOPMENT_BEARING, [along, sideOffset, 0]));
  const corners = [
    locateCorner(top, left),
    locateCorner(top, right),
    locateCorner(bottom, right),
    locateCorner(bottom, left),
  ] as const;
  const path = await seedFile(
    { scope, kind: 'backgrounds', recordId, fileName: 'image.jpg' },
    jpeg.encode(surface, 85).data,
  );
  const fields = { name: 'UAV空撮 全景', storage_path: path, corners, bounds: computeBounds(corners)! };
  return buildInsert('backgrounds', scope, { ...fields, type: 'ortho' }, recordId);
}

/** Stores the housing development's orthomosaic and splat models, and returns their records. */
export async function seedDemoDroneFiles(): Promise<DemoSave[]> {
  const surface = paintDevelopmentSurface();
  const changes = await Promise.all([
    seedOrthomosaic(surface),
    seedModel(surface, 0, '第1工区 造成状況', [-48, 42, -33, 27]),
    seedModel(surface, 2, '調整池 掘削完了', [-98, -47, -22, 22]),
  ]);
  return [{ memberId: UPLOADER_ID, changes }];
}
