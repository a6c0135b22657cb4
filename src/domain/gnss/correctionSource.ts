import type { ReceiverProfile } from '@/types/receiverProfile';
import { CORRECTION_EXPIRY_AGE_SECONDS, estimateAccuracy } from './fixQuality';
import type { GnssEpoch } from './gnssEpoch';
import { isSameDevice } from './receiverProfiles';

/** All times are the device's clock in milliseconds. */
interface CorrectionSourceTracker {
  selectProfile(profile: ReceiverProfile): void;
  /** Corrections of the selected profile were written to the receiver. */
  recordWrite(now: number): void;
  /** Returns `epoch`, or a Single copy if its correction age shows that the receiver used another source. */
  verifyEpoch(epoch: GnssEpoch, now: number): GnssEpoch;
}

/** Allows for receivers that report a rounded or constant age. */
const AGE_TOLERANCE_SECONDS = 10;

function getSourceKey({ mode, ntrip_host, port, mountpoint }: ReceiverProfile): string {
  return mode === 'ntrip' ? `${ntrip_host}:${port}/${mountpoint}` : mode;
}

/**
 * The profile decides whether positions are current-epoch, and GGA does not name its correction source. A receiver
 * that falls back to CLAS while NTRIP is down, or that holds the previous profile's corrections, reports a Fix that
 * the app would misplace by up to 2.6 m.
 */
export function createCorrectionSourceTracker(): CorrectionSourceTracker {
  let profile: ReceiverProfile | undefined;
  let latestWriteAt = -Infinity;
  let previousSourceWriteAt = -Infinity;

  function matchesProfile(ageSeconds: number, now: number): boolean {
    const correctionAt = now - ageSeconds * 1000;
    if (correctionAt <= previousSourceWriteAt + 1000) return false;
    return profile?.mode !== 'ntrip' || correctionAt <= latestWriteAt + AGE_TOLERANCE_SECONDS * 1000;
  }

  return {
    selectProfile(nextProfile) {
      if (!profile || !isSameDevice(nextProfile, profile)) {
        previousSourceWriteAt = -Infinity;
        latestWriteAt = -Infinity;
      } else if (getSourceKey(nextProfile) !== getSourceKey(profile)) {
        previousSourceWriteAt = Math.max(previousSourceWriteAt, latestWriteAt);
        latestWriteAt = -Infinity;
      }
      profile = nextProfile;
    },
    recordWrite(now) {
      latestWriteAt = now;
    },
    verifyEpoch(epoch, now) {
      const { status, hdop, correctionAgeSeconds = CORRECTION_EXPIRY_AGE_SECONDS } = epoch;
      if ((status !== 'fix' && status !== 'float') || matchesProfile(correctionAgeSeconds, now)) return epoch;
      return {
        ...epoch,
        status: 'single',
        accuracy: estimateAccuracy('single', hdop),
        hasSourceMismatch: true,
      };
    },
  };
}
