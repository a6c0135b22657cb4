import { AppError } from '@/domain/AppError';
import type { GeoidModel } from '@/domain/geodesy/geoid';
import { formatSigma } from '@/domain/gnss/accuracyReadout';
import type { GnssEpoch } from '@/domain/gnss/gnssEpoch';
import { createNmeaDecoder } from '@/domain/gnss/nmeaDecoder';
import { createNmeaFramer } from '@/domain/gnss/nmeaFramer';
import { parseTimestamp } from '@/domain/gnss/nmeaSentences';
import { isWorseStatus, type PositionedEpoch } from '@/domain/measurement/acceptance';
import { addEpoch, startAveraging } from '@/domain/measurement/averaging';
import { buildMeasurement, type Measurement } from '@/domain/measurement/measuredPoint';
import { getNextPointName } from '@/domain/measurement/pointNames';
import { getMissingHeightReason, type NamedParameterFile } from '@/domain/measurement/reduction';
import { checkSiteDistance } from '@/domain/measurement/siteDistance';
import type { CoordinateFrame } from '@/types/records/coordinateSettings';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import { commandI18n } from './runCommand';

interface ReplayOptions {
  planeZone: number;
  antennaHeight: number;
  epochCount: number;
  geoid: GeoidModel;
  /** Without it the site is local. */
  parameterFile?: NamedParameterFile;
}

type ReplayedPoint = SurveyPointFields & { frame: CoordinateFrame; frame_label: string; warnings: string[] };

function findFirstTimestamp(log: Uint8Array): number | undefined {
  let timestamp: number | undefined;
  createNmeaFramer((sentence) => (timestamp ??= parseTimestamp(sentence)))(log);
  return timestamp;
}

/** Starts again after a moved pole, as the app's user would. */
function collectFirstSet(
  log: Uint8Array,
  targetEpochCount: number,
  initialTimestamp: number | undefined,
): readonly PositionedEpoch[] {
  const emptyAveraging = startAveraging({ targetEpochCount, source: 'receiver' });
  let averaging = emptyAveraging;
  let maxEpochCount = 0;
  let bestEpoch: GnssEpoch | undefined;
  const decoder = createNmeaDecoder({
    initialTimestamp,
    onEpoch(epoch) {
      averaging = addEpoch(averaging, epoch);
      if (averaging.phase === 'moved') averaging = addEpoch(emptyAveraging, epoch);
      maxEpochCount = Math.max(maxEpochCount, averaging.epochs.length);
      if (!bestEpoch || !isWorseStatus(epoch.status, bestEpoch.status)) bestEpoch = epoch;
    },
  });
  decoder.push(log);
  decoder.flush();
  if (averaging.phase === 'complete') return averaging.epochs;
  if (!bestEpoch) throw new AppError('measure:noGga');
  if (maxEpochCount > 0) {
    throw new AppError('measure:tooFewEpochs', { actual: maxEpochCount, expected: targetEpochCount });
  }
  throw new AppError('measure:noAcceptedEpoch', {
    fix: commandI18n.t(`fix.${bestEpoch.status}`, { ns: 'receiver' }),
    sigma: formatSigma(bestEpoch.accuracy?.sigmaH),
    age: bestEpoch.correctionAgeSeconds ?? '—',
  });
}

/** What the app shows while it measures. */
function listWarnings(measurement: Measurement): string[] {
  const { observation, reduction, quality } = measurement;
  const zone = reduction.plane_zone;
  const missingHeightReason = getMissingHeightReason(observation, reduction);
  return [
    checkSiteDistance(measurement, zone, []) &&
      commandI18n.t('farFromSite.outside_zone.title', { ns: 'measure', zone }),
    missingHeightReason && commandI18n.t(`missingHeight.${missingHeightReason}`, { ns: 'coordinates' }),
    quality.has_low_resolution && commandI18n.t('observing.lowResolution', { ns: 'measure' }),
  ].flatMap((warning) => warning || []);
}

/** The first point of `log` that meets the acceptance rule. Throws AppError when there is none. */
export function replayLog(
  log: Uint8Array,
  { planeZone, antennaHeight, epochCount, geoid, parameterFile }: ReplayOptions,
): ReplayedPoint {
  const frame = parameterFile ? 'jgd' : 'local';
  const logTimestamp = findFirstTimestamp(log);
  // The date of the replay says nothing about an undated log, so the chosen file supplies one.
  const assumedTimestamp = parameterFile && (parameterFile.validFrom + parameterFile.validUntil) / 2;
  const measurement = buildMeasurement(
    collectFirstSet(log, epochCount, logTimestamp ?? assumedTimestamp),
    { antennaHeight, coordinateEpoch: 'current' },
    { planeZone, settings: { frame }, geoid, parameterFiles: parameterFile ? [parameterFile] : [] },
  );
  const warnings = listWarnings(measurement);
  if (logTimestamp === undefined && parameterFile) {
    warnings.push(commandI18n.t('undatedLog', { ns: 'measure', name: parameterFile.name }));
  }
  return {
    name: getNextPointName(undefined, []),
    kind: 'measured',
    ...measurement,
    frame,
    frame_label: commandI18n.t(`frames.${frame}`, { ns: 'coordinates' }),
    warnings,
  };
}
