import { buildExifSegment } from '@/domain/exif/exifSegment';
import { parseJpeg, serializeJpeg } from '@/domain/exif/jpegSegments';
import { FIELD_TYPES, TAGS } from '@/domain/exif/tags';
import { buildTextField, TiffBlock } from '@/domain/exif/TiffBlock';

/** Gives a JPEG without metadata the tags that a phone's camera writes. */
export function addCameraExif(jpeg: Uint8Array, orientation: number = 1): Uint8Array {
  const tiff = TiffBlock.createEmpty();
  const exifOffset = tiff.appendDirectory([
    { tag: TAGS.ExposureTime, type: FIELD_TYPES.rational, integers: [1, 500] },
    { tag: TAGS.FNumber, type: FIELD_TYPES.rational, integers: [18, 10] },
    { tag: TAGS.PhotographicSensitivity, type: FIELD_TYPES.short, integers: [50] },
    { tag: TAGS.FocalLength, type: FIELD_TYPES.rational, integers: [51, 10] },
    { ...buildTextField(TAGS.MakerNote, 'Simulated maker note'), type: FIELD_TYPES.undefined },
  ]);
  tiff.setRootFields([
    buildTextField(TAGS.Make, 'Kuimori'),
    buildTextField(TAGS.Model, 'Simulated camera'),
    { tag: TAGS.Orientation, type: FIELD_TYPES.short, integers: [orientation] },
    { tag: TAGS.ExifIFDPointer, type: FIELD_TYPES.long, integers: [exifOffset] },
  ]);
  const { segments, imageData } = parseJpeg(jpeg);
  return serializeJpeg({ segments: [buildExifSegment(tiff), ...segments], imageData });
}
