import { File } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { AppError } from '@/domain/AppError';
import { PAGE_MARGINS_MM } from '@/domain/reports/reportPage';
import { countUtf8Bytes } from '@/domain/text/utf8';

const A4_WIDTH_MM = 210;
const A4_SIZE_POINTS = { width: 595, height: 842 };
const POINTS_PER_MM = 72 / 25.4;
/** Android's WebView loads the HTML as a base64 data URL, and loads a blank page if that exceeds 20 MiB. */
export const MAX_PRINT_BYTES = 15_000_000;

/**
 * iOS takes the margins as an option. WebKit prints a CSS pixel as 0.8 pt instead of 0.75 pt, which would enlarge a
 * figure at scale by 6.7%, but it shrinks a wider body to the printable width, and that restores the scale.
 */
function buildIosOptions(html: string): FilePrintOptions {
  const { top, right, bottom, left } = PAGE_MARGINS_MM;
  const styles = `@page { margin: 0; } body { width: ${A4_WIDTH_MM - left - right}mm; }`;
  return {
    html: html.replace('</head>', `<style>${styles}</style></head>`),
    margins: {
      top: top * POINTS_PER_MM,
      right: right * POINTS_PER_MM,
      bottom: bottom * POINTS_PER_MM,
      left: left * POINTS_PER_MM,
    },
  };
}

export async function printToPdf(html: string): Promise<Uint8Array> {
  if (countUtf8Bytes(html) > MAX_PRINT_BYTES) throw new AppError('common:documentTooLarge');
  // Android's default `textZoom` is the device's font scale.
  const options = Platform.OS === 'ios' ? buildIosOptions(html) : { html, textZoom: 100 };
  const file = new File((await printToFileAsync({ ...A4_SIZE_POINTS, ...options })).uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
