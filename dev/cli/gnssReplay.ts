import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { z } from 'zod';
import { createGeoidModel } from '@/domain/geodesy/geoid';
import { parseParameterFile } from '@/domain/geodesy/parameterFile';
import {
  INITIAL_MEASUREMENT_DEFAULTS,
  measurementDefaultsSchema,
} from '@/domain/measurement/measurementDefaults';
import { parseDecimal } from '@/domain/text/numbers';
import { planeZoneSchema } from '@/types/primitives';
import { antennaHeightSchema } from '@/types/records/pointObservation';
import { replayLog } from './replayLog';
import { printJson, runCommand } from './runCommand';

const USAGE =
  'Usage: npm run -s gnss:replay -- LOG --zone N --antenna-height M [--epoch-count N] [--deformation-file FILE]';
const GEOID_PATH = path.resolve(__dirname, '../../assets/geoid/jpgeo2024.bin');

function parseNumberOption(name: string, text: string | undefined, schema: z.ZodNumber): number {
  const result = schema.safeParse(parseDecimal(text ?? ''));
  if (result.success) return result.data;
  const range = `${schema.isInt ? 'an integer ' : ''}from ${schema.minValue} to ${schema.maxValue}`;
  throw new Error(`--${name} must be ${range}, got ${text ?? 'no value'}\n${USAGE}`);
}

runCommand(() => {
  const { values, positionals } = parseArgs({
    // parseArgs takes "-1" for an option. With U+2212 it is a value, and reaches the range check.
    args: process.argv.slice(2).map((argument) => argument.replace(/^-(?=[\d.])/, '−')),
    allowPositionals: true,
    options: {
      zone: { type: 'string' },
      'antenna-height': { type: 'string' },
      'epoch-count': { type: 'string', default: String(INITIAL_MEASUREMENT_DEFAULTS.epoch_count) },
      'deformation-file': { type: 'string' },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const filePath = values['deformation-file'];
  const options = {
    planeZone: parseNumberOption('zone', values.zone, planeZoneSchema),
    antennaHeight: parseNumberOption('antenna-height', values['antenna-height'], antennaHeightSchema),
    epochCount: parseNumberOption(
      'epoch-count',
      values['epoch-count'],
      measurementDefaultsSchema.shape.epoch_count,
    ),
    geoid: createGeoidModel(readFileSync(GEOID_PATH)),
    parameterFile:
      filePath === undefined
        ? undefined
        : { name: path.basename(filePath), ...parseParameterFile(readFileSync(filePath)) },
  };
  printJson(replayLog(readFileSync(positionals[0]), options));
});
