import { countUtf8Bytes } from '../text/utf8';

interface VolumeOptions {
  /** A volume ends at a page boundary. */
  itemsPerPage: number;
  maxBytes: number;
  renderVolume(bodyHtml: string): string;
}

/** Distributes `itemsHtml` in order over the fewest documents of at most `maxBytes`. A page is never split. */
export function renderVolumes(
  itemsHtml: readonly string[],
  { itemsPerPage, maxBytes, renderVolume }: VolumeOptions,
): string[] {
  const maxBodyBytes = maxBytes - countUtf8Bytes(renderVolume(''));
  const bodies: string[][] = [[]];
  let bodyBytes = 0;
  for (let index = 0; index < itemsHtml.length; index += itemsPerPage) {
    const pageHtml = itemsHtml.slice(index, index + itemsPerPage).join('');
    const pageBytes = countUtf8Bytes(pageHtml);
    if (bodyBytes > 0 && bodyBytes + pageBytes > maxBodyBytes) {
      bodies.push([]);
      bodyBytes = 0;
    }
    bodies[bodies.length - 1].push(pageHtml);
    bodyBytes += pageBytes;
  }
  return bodies.map((pages) => renderVolume(pages.join('')));
}
