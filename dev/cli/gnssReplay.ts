import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { z } from 'zod';
import { AppError } from '@/domain/AppError';
import { createGeoidModel } from '@/domain/geodesy/geoid';
import { parseParameterFile } from '@/domain/geodesy/parameterFile';
import { createNmeaDecoder } from '@/domain/gnss/nmeaDecoder';
import type { PositionedEpoch } from '@/domain/measurement/acceptance';
import { addEpoch, startAveraging } from '@/domain/measurement/averaging';
import { buildMeasurement } from '@/domain/measurement/measuredPoint';
import {
  INITIAL_MEASUREMENT_DEFAULTS,
  measurementDefaultsSchema,
} from '@/domain/measurement/measurementDefaults';
import { getNextPointName } from '@/domain/measurement/pointNames';
import { checkSiteDistance } from '@/domain/measurement/siteDistance';
import { parseDecimal } from '@/domain/text/numbers';
import { planeZoneSchema } from '@/types/primitives';
import { antennaHeightSchema } from '@/types/records/pointObservation';
import { commandI18n, printJson, runCommand } from './runCommand';

const USAGE =
  'Usage: npm run -s gnss:replay -- LOG --zone N --antenna-height M [--epoch-count N] [--deformation-file FILE]';
const GEOID_PATH = path.resolve(__dirname, '../../assets/geoid/jpgeo2024.bin');

function parseNumberOption(name: string, text: string | undefined, schema: z.ZodNumber): number {
  const result = schema.safeParse(parseDecimal(text ?? ''));
  if (result.success) return result.data;
  throw new Error(
    `--${name} must be from ${schema.minValue} to ${schema.maxValue}, got ${text ?? 'no value'}\n${USAGE}`,
  );
}

/** Starts again after a moved pole, as the app's user would. */
function collectFirstSet(log: Uint8Array, targetEpochCount: number): readonly PositionedEpoch[] {
  const emptyAveraging = startAveraging({ targetEpochCount, source: 'receiver' });
  let averaging = emptyAveraging;
  let maxEpochCount = 0;
  const decoder = createNmeaDecoder({
    onEpoch(epoch) {
      averaging = addEpoch(averaging, epoch);
      if (averaging.phase === 'moved') averaging = addEpoch(emptyAveraging, epoch);
      maxEpochCount = Math.max(maxEpochCount, averaging.epochs.length);
    },
  });
  decoder.push(log);
  decoder.flush();
  if (averaging.phase === 'complete') return averaging.epochs;
  throw new AppError('measure:tooFewEpochs', { actual: maxEpochCount, expected: targetEpochCount });
}

runCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      zone: { type: 'string' },
      'antenna-height': { type: 'string' },
      'epoch-count': { type: 'string', default: String(INITIAL_MEASUREMENT_DEFAULTS.epoch_count) },
      'deformation-file': { type: 'string' },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const planeZone = parseNumberOption('zone', values.zone, planeZoneSchema);
  const antennaHeight = parseNumberOption('antenna-height', values['antenna-height'], antennaHeightSchema);
  const epochCount = parseNumberOption(
    'epoch-count',
    values['epoch-count'],
    measurementDefaultsSchema.shape.epoch_count,
  );
  const filePath = values['deformation-file'];
  const frame = filePath ? 'jgd' : 'local';

  const measurement = buildMeasurement(
    collectFirstSet(readFileSync(positionals[0]), epochCount),
    { antennaHeight, coordinateEpoch: 'current' },
    {
      planeZone,
      settings: { frame },
      geoid: createGeoidModel(readFileSync(GEOID_PATH)),
      parameterFiles: filePath
        ? [{ name: path.basename(filePath), ...parseParameterFile(readFileSync(filePath)) }]
        : [],
    },
  );
  const isOutsideZone = checkSiteDistance(measurement, planeZone, []) !== undefined;
  printJson({
    name: getNextPointName(undefined, []),
    kind: 'measured',
    ...measurement,
    frame,
    frame_label: commandI18n.t(`frames.${frame}`, { ns: 'coordinates' }),
    warning: isOutsideZone
      ? commandI18n.t('farFromSite.outside_zone.title', { ns: 'measure', zone: planeZone })
      : undefined,
  });
});
