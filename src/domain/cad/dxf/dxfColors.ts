/** Drawn black on a light background and white on a dark one. */
export const FOREGROUND_COLOR_INDEX = 7;

const WHITE = 0xffffff;
const STANDARD_COLORS = [
  0xff0000, 0xffff00, 0x00ff00, 0x00ffff, 0x0000ff, 0xff00ff, 0x000000, 0x808080, 0xc0c0c0,
];
const BRIGHTNESS_LEVELS = [255, 165, 127, 76, 38];
const GRAYS = [0x333333, 0x5b5b5b, 0x848484, 0xadadad, 0xd6d6d6, WHITE];

/** Indexes 10 to 249 are 24 hues, each in five brightness levels at full and half saturation. */
function computeWheelColor(wheelIndex: number): number {
  const hueSector = Math.floor(wheelIndex / 10) / 4;
  const brightness = BRIGHTNESS_LEVELS[Math.floor((wheelIndex % 10) / 2)];
  const saturation = wheelIndex % 2 === 0 ? 1 : 0.5;
  return [5, 3, 1].reduce((color, channelPhase) => {
    const sector = (channelPhase + hueSector) % 6;
    const attenuation = Math.max(0, Math.min(sector, 4 - sector, 1));
    return color * 256 + Math.floor(brightness * (1 - saturation * attenuation));
  }, 0);
}

/** The AutoCAD Color Index (ACI), starting at index 1. */
const PALETTE = [
  ...STANDARD_COLORS,
  ...Array.from({ length: 240 }, (_, wheelIndex) => computeWheelColor(wheelIndex)),
  ...GRAYS,
];

/** 0xRRGGBB of `colorIndex`, or undefined outside 1 to 255. */
export function getIndexedColor(colorIndex: number): number | undefined {
  return colorIndex >= 1 && colorIndex <= PALETTE.length ? PALETTE[colorIndex - 1] : undefined;
}

export function findNearestColorIndex(color: number): number {
  if (color === WHITE) return FOREGROUND_COLOR_INDEX;
  const distances = PALETTE.map((candidate) =>
    Math.hypot(...[16, 8, 0].map((shift) => ((candidate >> shift) & 0xff) - ((color >> shift) & 0xff))),
  );
  return distances.indexOf(Math.min(...distances)) + 1;
}
