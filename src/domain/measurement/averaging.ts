import type { GnssEpoch } from '@/domain/gnss/gnssEpoch';
import {
  hasPosition,
  isWorseStatus,
  meetsAcceptanceRule,
  type PositionedEpoch,
  type PositionedStatus,
} from './acceptance';
import { addToMean, computeEpochOffset, type MeanPosition } from './epochStatistics';

/** The state of one set while its epochs are collected. */
export interface Averaging {
  targetEpochCount: number;
  source: GnssEpoch['source'];
  /** The worst status that the user agreed to store. Without it, only epochs that meet the acceptance rule count. */
  confirmedStatus?: PositionedStatus;
  epochs: readonly PositionedEpoch[];
  /** Both are of `epochs`, and are kept so that adding one does not revisit the others. */
  mean?: MeanPosition;
  worstSigmaH: number;
  /** `moved` and `complete` are final. `no_signal` and `below_limit` pause the count. */
  phase: 'counting' | 'no_signal' | 'below_limit' | 'moved' | 'complete';
}

/*
 * An epoch further than this from the mean of the earlier ones means that the pole moved. On a fixed antenna, real
 * logs reach 0.03 m with RTK (σ 0.014 m), and 0.08 m horizontally and 0.15 m vertically with CLAS (estimated σ 0.02 m).
 */
const MIN_MOVEMENT_LIMIT_METERS = 0.05;
const MOVEMENT_LIMIT_SIGMAS = 5;
const VERTICAL_LIMIT_FACTOR = 2;
/** Within this many epochs those CLAS logs reach only 0.04 m and 0.09 m, which the minimum limit covers. */
const SHORT_SET_EPOCH_COUNT = 10;

export function startAveraging(
  options: Pick<Averaging, 'targetEpochCount' | 'source' | 'confirmedStatus'>,
): Averaging {
  return { ...options, epochs: [], worstSigmaH: 0, phase: 'counting' };
}

export function isAveragingFinished({ phase }: Averaging): boolean {
  return phase === 'moved' || phase === 'complete';
}

function isEpochAccepted(epoch: GnssEpoch, confirmedStatus: PositionedStatus | undefined): boolean {
  return confirmedStatus ? !isWorseStatus(epoch.status, confirmedStatus) : meetsAcceptanceRule(epoch);
}

function hasPoleMoved(
  { mean, epochs, confirmedStatus }: Averaging,
  epoch: PositionedEpoch,
  sigmaH: number,
): boolean {
  if (!mean) return false;
  const isEstimatedFix = !confirmedStatus && epoch.accuracy?.basis === 'estimate';
  const noiseLimit =
    isEstimatedFix && epochs.length < SHORT_SET_EPOCH_COUNT ? 0 : MOVEMENT_LIMIT_SIGMAS * sigmaH;
  const limit = Math.max(MIN_MOVEMENT_LIMIT_METERS, noiseLimit);
  const { north, east, up = 0 } = computeEpochOffset(mean, epoch);
  return Math.hypot(north, east) > limit || Math.abs(up) > VERTICAL_LIMIT_FACTOR * limit;
}

/** Pass undefined when the source has gone silent. */
export function addEpoch(averaging: Averaging, epoch: GnssEpoch | undefined): Averaging {
  if (isAveragingFinished(averaging)) return averaging;
  if (!hasPosition(epoch) || epoch.source !== averaging.source) return { ...averaging, phase: 'no_signal' };
  if (!isEpochAccepted(epoch, averaging.confirmedStatus)) return { ...averaging, phase: 'below_limit' };
  const worstSigmaH = Math.max(averaging.worstSigmaH, epoch.accuracy?.sigmaH ?? Infinity);
  if (hasPoleMoved(averaging, epoch, worstSigmaH)) return { ...averaging, phase: 'moved' };
  const epochs = [...averaging.epochs, epoch];
  return {
    ...averaging,
    epochs,
    mean: addToMean(averaging.mean, epoch, averaging.epochs.length),
    worstSigmaH,
    phase: epochs.length < averaging.targetEpochCount ? 'counting' : 'complete',
  };
}

/** Whether the alert tone sounds: counting has just stopped, or a confirmed measurement has just lost its Fix. */
export function shouldAlert(previous: Averaging, next: Averaging): boolean {
  if (next.phase === 'moved') return true;
  if (next.epochs.length === previous.epochs.length) return previous.phase === 'counting';
  return previous.epochs.at(-1)?.status === 'fix' && next.epochs.at(-1)?.status !== 'fix';
}
