import { FIX_STATUSES, type FixStatus, type GnssEpoch } from '@/domain/gnss/gnssEpoch';
import { toMillimeters } from '@/domain/text/numbers';
import type { GeographicPosition } from '@/types/primitives';

export const MAX_ACCEPTED_SIGMA_H_METERS = 0.05;

export type PositionedStatus = Exclude<FixStatus, 'none'>;
export type PositionedEpoch = GnssEpoch & { position: GeographicPosition; status: PositionedStatus };

export function hasPosition(epoch: GnssEpoch | undefined): epoch is PositionedEpoch {
  return epoch?.position !== undefined && epoch.status !== 'none';
}

/** σ is compared as the badge shows it, to the millimetre. */
export function isSigmaAccepted(sigmaH: number | undefined): boolean {
  return sigmaH !== undefined && toMillimeters(sigmaH) <= toMillimeters(MAX_ACCEPTED_SIGMA_H_METERS);
}

/** Whether an epoch can be stored without confirmation. */
export function meetsAcceptanceRule({ status, accuracy }: GnssEpoch): boolean {
  return status === 'fix' && isSigmaAccepted(accuracy?.sigmaH);
}

export function isWorseStatus(status: FixStatus, otherStatus: FixStatus): boolean {
  return FIX_STATUSES.indexOf(status) < FIX_STATUSES.indexOf(otherStatus);
}
