import type { GeographicPosition } from '@/types/primitives';
import type { COORDINATE_EPOCHS } from '@/types/receiverProfile';

/** From worst to best. */
export const FIX_STATUSES = ['none', 'single', 'dgps', 'float', 'fix'] as const;
export type FixStatus = (typeof FIX_STATUSES)[number];

/** The epoch of a correction source's coordinates: 元期 or 今期. */
export type CoordinateEpoch = (typeof COORDINATE_EPOCHS)[number];

/** One solution of the receiver or the phone, before any correction by the app. */
export interface GnssEpoch {
  source: 'receiver' | 'phone';
  /** UTC in milliseconds, as the source reports it. */
  timestamp: number;
  /** Absent without a fix. */
  position?: GeographicPosition;
  /** Of the antenna, in metres: GGA field 9 plus field 11. */
  ellipsoidalHeight?: number;
  /** After the rule that corrections older than 30 s count as Single. */
  status: FixStatus;
  correctionAgeSeconds?: number;
  /** In metres. `basis` is the badge's label: GST, or the estimate from fix quality. */
  accuracy?: { sigmaH: number; sigmaV?: number; basis: 'gst' | 'estimate' };
  hdop?: number;
  satelliteCount?: number;
  /** The sentence has too few decimals for centimetre work. */
  hasLowResolution?: boolean;
  /** The receiver used corrections that are not those of its profile, so `status` is Single. */
  hasSourceMismatch?: boolean;
}
