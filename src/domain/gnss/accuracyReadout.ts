import { formatMeters } from '../text/numbers';
import { CORRECTION_EXPIRY_AGE_SECONDS, CORRECTION_WARNING_AGE_SECONDS } from './fixQuality';
import type { FixStatus, GnssEpoch } from './gnssEpoch';

/** What the accuracy badge shows. */
interface AccuracyReadout {
  status: FixStatus;
  sigmaH?: number;
  sigmaV?: number;
  /** The origin of the σ values. */
  basis?: 'gst' | 'estimate' | 'phone';
  /** Present when the correction age exceeds 5 s. Above 30 s it is expired, and `status` is Single. */
  delay?: { ageSeconds: number; isExpired: boolean };
}

/** `solution` is undefined while no source is live. */
export function getAccuracyReadout(solution: GnssEpoch | undefined): AccuracyReadout {
  if (!solution || solution.status === 'none') return { status: 'none' };
  const { status, accuracy, source, correctionAgeSeconds: ageSeconds = 0 } = solution;
  const isDelayed = ageSeconds > CORRECTION_WARNING_AGE_SECONDS;
  return {
    status,
    sigmaH: accuracy?.sigmaH,
    sigmaV: accuracy?.sigmaV,
    basis: source === 'phone' ? 'phone' : accuracy?.basis,
    delay: isDelayed ? { ageSeconds, isExpired: ageSeconds > CORRECTION_EXPIRY_AGE_SECONDS } : undefined,
  };
}

/** To the millimetre. From 10 m the decimals would not fit the badge, and carry no information. */
export function formatSigma(sigma: number | undefined): string {
  if (sigma === undefined) return '—';
  return `${sigma < 10 ? formatMeters(sigma) : Math.round(sigma)} m`;
}
