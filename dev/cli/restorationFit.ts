import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { captureAppError } from '@/domain/captureAppError';
import { listMovedMarkerNames } from '@/domain/restoration/solution';
import { solveRestoration } from '@/domain/restoration/solveRestoration';
import { decodeText } from '@/domain/text/encoding';
import { translateError } from '@/i18n/messages';
import { DEFAULT_TOLERANCE_MM } from '@/types/records/restorationJob';
import { readPairTable } from './pairTable';
import { commandI18n, printJson, runCommand } from './runCommand';

// Prints one line per file: the Helmert fit of all its pairs, as the restoration screen first shows it.
runCommand(() => {
  const { positionals: filePaths } = parseArgs({ allowPositionals: true });
  if (filePaths.length === 0) throw new Error('Usage: npm run -s restoration:fit -- FILE...');
  for (const filePath of filePaths) {
    const { value: solution, error } = captureAppError(() => {
      const input = readPairTable(decodeText(readFileSync(filePath)));
      return solveRestoration({ ...input, method: 'helmert', toleranceMm: DEFAULT_TOLERANCE_MM });
    });
    if (!solution) throw new Error(`${filePath}: ${translateError(commandI18n, error)}`);
    printJson({
      params: solution.params,
      rms_mm: solution.rms_mm,
      validation_status: solution.validation_status,
      outlier_names: listMovedMarkerNames(solution),
      stakeout_points: solution.stakeout_points.map(({ name, x, y }) => ({ name, x, y })),
      findings: solution.findings,
    });
  }
});
