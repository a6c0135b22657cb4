import { AppError } from '../AppError';
import { readSima } from '../cad/sima/readSima';
import { buildPlanGeometry } from '../exchange/coordinateSetImport';
import { detectFormat } from '../exchange/detectFormat';
import { runTaskSync } from '../task';
import { decodeText } from '../text/encoding';
import { formatPlanPoints, listCustomOutlines, type OutlineDraft, type Plan } from './plan';

/** A plan as the user edits it. */
export interface PlanInput {
  text: string;
  /** Absent while the only outline follows the table. */
  customOutlines?: OutlineDraft[];
}

export function toPlanInput(plan: Plan): PlanInput {
  return { text: formatPlanPoints(plan.points), customOutlines: listCustomOutlines(plan) };
}

/** Reads a text table or a SIMA file. A drawing needs the unit and layer choices of the import screen, so it throws AppError. */
export function readPlanFile(bytes: Uint8Array): PlanInput {
  const format = detectFormat(bytes);
  if (format instanceof AppError) throw format;
  if (format === 'csv') return { text: decodeText(bytes) };
  if (format !== 'sima') throw new AppError('restoration:drawingFile');
  const { drawings } = runTaskSync(readSima(decodeText(bytes)));
  return toPlanInput(buildPlanGeometry(drawings.flatMap(({ entities }) => entities)));
}
