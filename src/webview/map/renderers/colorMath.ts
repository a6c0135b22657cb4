const toChannels = (color: number): number[] => [color >> 16, (color >> 8) & 255, color & 255];

/** Takes 0xRRGGBB values and returns red, green and blue. */
function mixColors(from: number, to: number, fraction: number): number[] {
  const target = toChannels(to);
  return toChannels(from).map((channel, index) => Math.round(channel + (target[index] - channel) * fraction));
}

/** Red, green and blue at `fraction`, from 0 to 1, of a ramp of #RRGGBB colours. */
export function sampleRamp(ramp: readonly string[], fraction: number): number[] {
  const scaled = fraction * (ramp.length - 1);
  const index = Math.min(ramp.length - 2, Math.floor(scaled));
  const [from, to] = ramp.slice(index, index + 2).map((color) => parseInt(color.slice(1), 16));
  return mixColors(from, to, scaled - index);
}

const MAX_LUMA_ON_LIGHT = 0.55;
const MIN_LUMA_ON_DARK = 0.45;

/**
 * A CAD colour as it is shown. Black, white and no colour are the foreground colour, as in CAD programs. Others
 * keep their hue, and are darkened or lightened where they would vanish, such as yellow on white.
 */
export function getLegibleColor(color: number | undefined, foreground: string, isDark: boolean): string {
  if (color === undefined || color === 0 || color === 0xffffff) return foreground;
  const [red, green, blue] = toChannels(color);
  const luma = (0.299 * red + 0.587 * green + 0.114 * blue) / 255;
  const channels = isDark
    ? mixColors(color, 0xffffff, Math.max(0, (MIN_LUMA_ON_DARK - luma) / (1 - luma)))
    : mixColors(color, 0, Math.max(0, 1 - MAX_LUMA_ON_LIGHT / luma));
  return `rgb(${channels})`;
}
