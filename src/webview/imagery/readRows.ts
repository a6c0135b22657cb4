import type { GeoTIFFImage } from 'geotiff';

const PHOTOMETRICS = { whiteIsZero: 0, blackIsZero: 1, palette: 3 };

/** Yields the rows from `top` to `bottom` as RGBA, in one reused array. */
export async function* readRows(
  image: GeoTIFFImage,
  mask: GeoTIFFImage | undefined,
  top: number,
  bottom: number,
): AsyncGenerator<Uint8ClampedArray> {
  const width = image.getWidth();
  const options = { window: [0, top, width, bottom], interleave: true as const };
  const photometric = image.fileDirectory.getValue('PhotometricInterpretation');
  const isInverted = photometric === PHOTOMETRICS.whiteIsZero;
  // `readRGB` turns the white of a black and white scan grey or black.
  const isGray = isInverted || photometric === PHOTOMETRICS.blackIsZero;
  const samples = await (isGray
    ? image.readRasters(options)
    : image.readRGB({ ...options, enableAlpha: true }));
  const maskSamples = await mask?.readRasters(options);
  const channelCount = samples.length / (width * (bottom - top));
  const channelStep = isGray ? 0 : 1;
  const hasAlpha = channelCount === (isGray ? 2 : 4);
  const scale = isGray || samples.BYTES_PER_ELEMENT > 1 ? 255 / (2 ** image.getBitsPerSample() - 1) : 1;
  // The no-data value of a palette image is an index, which `samples` no longer holds.
  const noData = photometric === PHOTOMETRICS.palette ? null : image.getGDALNoData();
  const rgba = new Uint8ClampedArray(width * 4);
  for (let row = 0; row < bottom - top; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const pixelIndex = row * width + column;
      const offset = pixelIndex * channelCount;
      let hasData = false;
      for (let channel = 0; channel < 3; channel += 1) {
        const sample = samples[offset + channel * channelStep];
        hasData ||= sample !== noData;
        rgba[column * 4 + channel] = isInverted ? 255 - sample * scale : sample * scale;
      }
      const alpha = hasAlpha ? samples[offset + channelCount - 1] * scale : 255;
      rgba[column * 4 + 3] = hasData && maskSamples?.[pixelIndex] !== 0 ? alpha : 0;
    }
    yield rgba;
  }
}
