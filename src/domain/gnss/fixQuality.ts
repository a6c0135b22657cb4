import type { FixStatus, GnssEpoch } from './gnssEpoch';
import type { GgaSentence, GstSentence } from './nmeaSentences';

export const CORRECTION_WARNING_AGE_SECONDS = 5;
export const CORRECTION_EXPIRY_AGE_SECONDS = 30;

/** A receiver that sends no GGA for this long has no fix. */
export const SOLUTION_TIMEOUT_MS = 3000;

/** GGA field 6. 3 is PPS and 9 is SBAS. Dead reckoning (6), manual input (7) and simulation (8) are no fix. */
const STATUS_BY_QUALITY: Record<number, FixStatus | undefined> = {
  1: 'single',
  2: 'dgps',
  3: 'single',
  4: 'fix',
  5: 'float',
  9: 'dgps',
};

const ESTIMATED_SIGMA_H_METERS = { dgps: 0.5, float: 0.1, fix: 0.02 };
const SINGLE_METERS_PER_HDOP = 3;
const VERTICAL_SIGMA_FACTOR = 1.5;

/** The accuracy without GST. Undefined for Single without an HDOP. */
export function estimateAccuracy(
  status: Exclude<FixStatus, 'none'>,
  hdop: number | undefined,
): GnssEpoch['accuracy'] {
  const sigmaH =
    status === 'single' ? hdop && hdop * SINGLE_METERS_PER_HDOP : ESTIMATED_SIGMA_H_METERS[status];
  return sigmaH ? { sigmaH, sigmaV: sigmaH * VERTICAL_SIGMA_FACTOR, basis: 'estimate' } : undefined;
}

/** Decides the status and the accuracy of a receiver's solution. */
export function evaluateFixQuality(
  gga: GgaSentence,
  gst: GstSentence | undefined,
): Pick<GnssEpoch, 'status' | 'accuracy'> {
  const reportedStatus = (gga.position && STATUS_BY_QUALITY[gga.quality]) ?? 'none';
  if (reportedStatus === 'none') return { status: 'none' };

  const status = (gga.correctionAgeSeconds ?? 0) > CORRECTION_EXPIRY_AGE_SECONDS ? 'single' : reportedStatus;
  if (gst?.sigmaH !== undefined) {
    return { status, accuracy: { sigmaH: gst.sigmaH, sigmaV: gst.sigmaV, basis: 'gst' } };
  }
  return { status, accuracy: estimateAccuracy(status, gga.hdop) };
}
