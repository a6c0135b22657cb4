// CIPA DC-008 (Exif 2.32), section 4.6.

export const FIELD_TYPES = { byte: 1, ascii: 2, short: 3, long: 4, rational: 5, undefined: 7, signedRational: 10 } as const;

export const TAGS = {
  ImageWidth: 0x0100,
  ImageLength: 0x0101,
  Make: 0x010f,
  Model: 0x0110,
  StripOffsets: 0x0111,
  Orientation: 0x0112,
  StripByteCounts: 0x0117,
  Software: 0x0131,
  JPEGInterchangeFormat: 0x0201,
  JPEGInterchangeFormatLength: 0x0202,
  ExposureTime: 0x829a,
  FNumber: 0x829d,
  ExifIFDPointer: 0x8769,
  GPSInfoIFDPointer: 0x8825,
  PhotographicSensitivity: 0x8827,
  ExifVersion: 0x9000,
  DateTimeOriginal: 0x9003,
  OffsetTimeOriginal: 0x9011,
  FocalLength: 0x920a,
  MakerNote: 0x927c,
  PixelXDimension: 0xa002,
  PixelYDimension: 0xa003,
} as const;

export const GPS_TAGS = {
  VersionID: 0,
  LatitudeRef: 1,
  Latitude: 2,
  LongitudeRef: 3,
  Longitude: 4,
  AltitudeRef: 5,
  Altitude: 6,
  TimeStamp: 7,
  Status: 9,
  ImgDirectionRef: 16,
  ImgDirection: 17,
  MapDatum: 18,
  ProcessingMethod: 27,
  DateStamp: 29,
  Differential: 30,
  HPositioningError: 31,
} as const;
