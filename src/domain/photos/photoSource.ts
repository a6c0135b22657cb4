import type { PhotoFields, PhotoLocation } from '@/types/records/photo';
import { readExif } from '../exif/readExif';
import { type GpsTags, writeCaptureTags } from '../exif/writeCaptureTags';
import type { GnssEpoch } from '../gnss/gnssEpoch';
import { hasPosition, type PositionedEpoch } from '../measurement/acceptance';

/** A phone reports its last known position first, and none while the app is suspended. */
const MAX_PHONE_POSITION_AGE_MS = 5_000;

/** A new photo: the bytes to store, and the fields that follow from its origin. */
export interface PhotoSource {
  bytes: Uint8Array;
  fields: Pick<
    PhotoFields,
    'taken_at' | 'is_time_unknown' | 'lat' | 'lon' | 'location' | 'heading' | 'exif' | 'file_name'
  >;
}

/** The sensors' state at the moment when the shutter is pressed. */
export interface ShutterReading {
  takenAt: number;
  solution?: PositionedEpoch;
  plane?: PhotoLocation['plane'];
  /** Metres above sea level. Tagged only while the antenna height, and so `plane.h`, is unknown. */
  antennaAltitude?: number;
  heading?: number;
}

/** The receiver's service withdraws a stale solution by itself. */
export function selectSolution(
  receiver: GnssEpoch | undefined,
  phone: GnssEpoch | undefined,
  now: number,
): PositionedEpoch | undefined {
  if (hasPosition(receiver)) return receiver;
  return hasPosition(phone) && Math.abs(now - phone.timestamp) <= MAX_PHONE_POSITION_AGE_MS
    ? phone
    : undefined;
}

function buildGpsTags(
  solution: PositionedEpoch,
  { plane, antennaAltitude, heading }: ShutterReading,
): GpsTags {
  const altitude = plane?.h ?? antennaAltitude;
  const method = solution.source === 'receiver' ? `GNSS receiver (${solution.status})` : 'Device location';
  const altitudeNote = `; altitude of the ${plane?.h === undefined ? 'antenna' : 'ground'}`;
  return {
    ...solution.position,
    timestamp: solution.timestamp,
    altitude,
    heading,
    horizontalErrorMeters: solution.accuracy?.sigmaH,
    isDifferential: solution.status !== 'single',
    processingMethod: altitude === undefined ? method : method + altitudeNote,
  };
}

export function buildCapturedPhoto(cameraJpeg: Uint8Array, reading: ShutterReading): PhotoSource {
  const { takenAt, solution, plane, heading } = reading;
  const bytes = writeCaptureTags(cameraJpeg, takenAt, solution && buildGpsTags(solution, reading));
  const location = solution && {
    source: solution.source,
    fix: solution.source === 'receiver' ? solution.status : undefined,
    sigma_h: solution.accuracy?.sigmaH,
    sigma_v: solution.accuracy?.sigmaV,
    plane,
  };
  return {
    bytes,
    fields: { taken_at: takenAt, ...solution?.position, location, heading, exif: readExif(bytes).summary },
  };
}

/** Keeps the file's bytes, time and position. Throws AppError unless it is a complete JPEG file. */
export function buildAddedPhoto(bytes: Uint8Array, fileName: string, addedAt: number): PhotoSource {
  const { summary, takenAt, position, horizontalErrorMeters, heading } = readExif(bytes);
  return {
    bytes,
    fields: {
      taken_at: takenAt ?? addedAt,
      is_time_unknown: takenAt === undefined || undefined,
      ...position,
      location: position && { source: 'exif', sigma_h: horizontalErrorMeters },
      heading,
      exif: summary,
      file_name: fileName,
    },
  };
}
