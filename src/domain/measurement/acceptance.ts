import { FIX_STATUSES, type FixStatus, type GnssEpoch } from '@/domain/gnss/gnssEpoch';
import type { GeographicPosition } from '@/types/primitives';

export const MAX_ACCEPTED_SIGMA_H_METERS = 0.05;
/** Absorbs the binary error of √(σlat² + σlon²). */
const SIGMA_EPSILON_METERS = 1e-9;

export type PositionedStatus = Exclude<FixStatus, 'none'>;
export type PositionedEpoch = GnssEpoch & { position: GeographicPosition; status: PositionedStatus };

export function hasPosition(epoch: GnssEpoch | undefined): epoch is PositionedEpoch {
  return epoch?.position !== undefined && epoch.status !== 'none';
}

export function isSigmaAccepted(sigmaH: number | undefined): boolean {
  return sigmaH !== undefined && sigmaH <= MAX_ACCEPTED_SIGMA_H_METERS + SIGMA_EPSILON_METERS;
}

/** Whether an epoch can be stored without confirmation. */
export function meetsAcceptanceRule({ status, accuracy }: GnssEpoch): boolean {
  return status === 'fix' && isSigmaAccepted(accuracy?.sigmaH);
}

export function isWorseStatus(status: FixStatus, otherStatus: FixStatus): boolean {
  return FIX_STATUSES.indexOf(status) < FIX_STATUSES.indexOf(otherStatus);
}
