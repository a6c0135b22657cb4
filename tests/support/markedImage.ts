import { PNG } from 'pngjs';

interface Pixels {
  width: number;
  data: ArrayLike<number>;
}

/** A blue image with a red square, whose centre is the upper left corner of the pixel at `column` and `row`. */
export function drawMarkedImage(width: number, height: number, column: number, row: number, radius = 4) {
  const image = new PNG({ width, height });
  image.data.fill(Buffer.from([0, 0, 255, 255]));
  for (let top = row - radius; top < row + radius; top += 1) {
    const offset = (top * width + column) * 4;
    image.data.fill(Buffer.from([255, 0, 0, 255]), offset - radius * 4, offset + radius * 4);
  }
  return image;
}

/** The count and the centroid of the RGBA pixels in which `channel` exceeds 127 and the other two do not. */
export function findColorRegion({ width, data }: Pixels, channel: 'red' | 'green' | 'blue') {
  const channelIndex = ['red', 'green', 'blue'].indexOf(channel);
  let [pixelCount, columnSum, rowSum] = [0, 0, 0];
  for (let index = 0; index < data.length / 4; index += 1) {
    if (![0, 1, 2].every((offset) => data[index * 4 + offset] > 127 === (offset === channelIndex))) continue;
    pixelCount += 1;
    columnSum += (index % width) + 0.5;
    rowSum += Math.floor(index / width) + 0.5;
  }
  return { pixelCount, left: columnSum / pixelCount, top: rowSum / pixelCount };
}
