import { computeNoise } from '../media/Raster';
import { type Area, computeSmoothNoise, mixColors, Surface } from '../media/Surface';
import { LOT_STATIONS, POND_CREST, POND_STATION } from './constructionDemo';

const AREA: Area = [-108, 108, -46, 38];
const CELL_METERS = 0.1;
const ASPHALT = 0x777b80;
const CONCRETE = 0xd2d1cb;
const ROAD_MARKING = 0xf2f2ee;

function paintGround(surface: Surface): void {
  surface.paintArea(AREA, (along, right) => {
    const patches = 0.6 * computeSmoothNoise(along, right, 7) + 0.4 * computeSmoothNoise(along, right, 1.1);
    const grass = mixColors(0x7d955c, 0xa7b378, 0.5 + patches / 2);
    const soil = mixColors(0xad9070, 0xcbb391, 0.5 - patches / 2);
    const earthworksDepth = Math.min(39 - along, along + 97, 27 - right, right + 32) + 2.5 * patches;
    const trackOffset = Math.abs(right + 7.7 - 7 * Math.sin((along - 36) / 24));
    const trackDepth = along > 36 ? 1 - Math.abs(trackOffset - 1) + patches / 2 : 0;
    const mound = 2.9 * Math.exp(-(((along - 6) / 20) ** 2) - ((right - 12) / 10) ** 2);
    return {
      color: mixColors(grass, soil, Math.max(earthworksDepth, trackDepth)),
      height: mound - 0.7 + patches / 7,
    };
  });
}

function paintPond(surface: Surface): void {
  // A side's normal, scaled so that its dot product with any position on that side is 1.
  const normals = POND_CREST.map(([along, right], index) => {
    const [nextAlong, nextRight] = POND_CREST[(index + 1) % POND_CREST.length];
    const determinant = along * nextRight - right * nextAlong;
    return [(nextRight - right) / determinant, (along - nextAlong) / determinant];
  });
  surface.paintArea([POND_STATION - 24, POND_STATION + 24, -18, 18], (along, right) => {
    const scale = normals.reduce(
      (maximum, normal) => Math.max(maximum, normal[0] * (along - POND_STATION) + normal[1] * right),
      0,
    );
    if (scale > 1.07) return undefined;
    if (scale < 0.6)
      return {
        color: mixColors(0x6f9694, 0xa39a7c, scale * 6 - 2.2 + computeSmoothNoise(along, right, 5)),
        height: -4.2,
      };
    return {
      color: scale > 1 ? CONCRETE : mixColors(0xaaa9a0, 0xbfbeb6, ((scale * 20) % 1) * 4),
      height: Math.min(-1, scale * 8 - 9),
    };
  });
  surface.paintArea([-82, -80, -1, 1], { color: CONCRETE, height: -2.6 });
  surface.paintArea([-104.5, -102, AREA[2], AREA[3]], { color: CONCRETE, height: -0.7 });
  surface.paintArea([-104.1, -102.4, AREA[2], AREA[3]], { color: 0x6f9694, height: -1.6 });
}

function paintStreets(surface: Surface): void {
  surface.paintArea([-40, 38, -11, -4.4], { color: CONCRETE, height: -0.6 });
  surface.paintArea([-46.5, -39, AREA[2], AREA[3]], { color: CONCRETE, height: -0.6 });
  surface.paintArea([-46, -39.5, AREA[2], AREA[3]], { color: 0x8e9194 });
  surface.paintArea([-39.5, 24, -10.5, -4.9], { color: ASPHALT });
  surface.paintArea([24, 38, -10.5, -4.9], { color: 0xb0ada5 });
  for (let right = AREA[2]; right < AREA[3]; right += 8)
    surface.paintArea([-42.85, -42.65, right, right + 4], { color: ROAD_MARKING });
  surface.paintArea([-37.9, -37.5, -7.7, -5.1], { color: ROAD_MARKING });
  for (const station of [-34, -7, 20]) {
    surface.paintArea([station - 1, station + 1, -8.5, -6.5], (along, right) =>
      Math.hypot(along - station, right + 7.5) < 0.5 ? { color: 0x46423e } : undefined,
    );
  }
}

/** Two finished houses, a foundation and an empty lot. */
function paintLots(surface: Surface): void {
  const roofColors = [0x66788a, 0xb5765c];
  LOT_STATIONS.slice(1).forEach((end, index) => {
    const start = LOT_STATIONS[index];
    surface.paintArea([start, end, -27, -11], { color: CONCRETE, height: -0.1 });
    surface.paintArea([start + 0.2, end - 0.2, -26.8, -11.2], (along, right) => ({
      color: mixColors(
        index === 0 ? 0x8fae68 : 0xdcc9a3,
        0xc9b88e,
        computeSmoothNoise(along, right, 2.5) / 2 + 0.2,
      ),
      height: -0.4,
    }));
    if (index === 3) return;
    const house: Area = [start + 4, end - 1.5, -25.5, -15.5];
    surface.paintArea([start + 4, end - 3, -15.5, -11], { color: CONCRETE, height: -0.4 });
    surface.paintArea(house, (along, right) => {
      const inset = Math.min(along - house[0], house[1] - along, right - house[2], house[3] - right);
      if (index < roofColors.length)
        return { color: mixColors(roofColors[index], 0, (inset % 0.5) / 4), height: 5 + inset / 2 };
      const isWall = inset < 0.2 || (along - house[0]) % 4 < 0.2 || (right - house[2]) % 3.6 < 0.2;
      return { color: isWall ? 0xe0dfda : 0xbdbdb9, height: isWall ? 0.3 : -0.3 };
    });
  });
}

function paintVehicles(surface: Surface): void {
  const boxes: [Area, color: number, height: number][] = [
    // Site office
    [[-37, -34.5, 8, 16], 0xe6e9ea, 2],
    // Dump truck
    [[27, 31.6, -8.9, -6.6], 0x4f86b5, 1.6],
    [[27.2, 31.4, -8.7, -6.8], 0x96785a, 1.7],
    [[31.9, 33.6, -8.8, -6.7], 0xf0f2f3, 1.9],
    // Excavator
    [[18, 22, 2, 2.6], 0x3f3f3f, 0.8],
    [[18, 22, 4.2, 4.8], 0x3f3f3f, 0.8],
    [[18.8, 21.2, 1.6, 5], 0xf0b429, 2.3],
    [[19.7, 20.3, 5, 10], 0xf0b429, 2.6],
    [[19.4, 20.6, 10, 11], 0x3f3f3f, 2],
  ];
  for (const [area, color, height] of boxes) surface.paintArea(area, { color, height });
}

function paintTrees(surface: Surface): void {
  for (let index = 0; index < 150; index += 1) {
    const treeAlong = AREA[0] + index * 1.45;
    if (Math.abs(treeAlong + 43) < 7) continue;
    const treeRight = (index % 3 === 0 ? 35 : -41) + 3.5 * computeNoise(index, 2);
    const radius = 2.8 + computeNoise(index, 3);
    const color = mixColors(0x4a7040, 0x7f9c4e, 0.5 + computeNoise(index, 4) / 2);
    surface.paintArea(
      [treeAlong - 5, treeAlong + 5, treeRight - 5, treeRight + 5],
      (along, right, groundHeight) => {
        const leaves = computeSmoothNoise(along, right, 0.55);
        const height =
          2.5 +
          leaves / 3 +
          Math.sqrt((radius + leaves / 3) ** 2 - (along - treeAlong) ** 2 - (right - treeRight) ** 2);
        return height > groundHeight ? { color, height } : undefined;
      },
    );
  }
}

/** The housing development of constructionDemo.ts, as a drone sees it. */
export function paintDevelopmentSurface(): Surface {
  const surface = new Surface(AREA, CELL_METERS);
  [paintGround, paintPond, paintStreets, paintLots, paintVehicles, paintTrees].forEach((paint) =>
    paint(surface),
  );
  surface.applySunlight();
  return surface;
}
