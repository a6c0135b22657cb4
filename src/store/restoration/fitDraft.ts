import { z } from 'zod';
import { toPairChoice } from '@/domain/restoration/pairing';
import {
  DEFAULT_TOLERANCE_MM,
  FIT_METHODS,
  type RestorationSolution,
  toleranceSchema,
} from '@/types/records/restorationJob';
import type { Preference } from '../preferences/preferences';

const fitDraftSchema = z.object({
  choices: z.array(
    z.object({ recordedName: z.string(), measuredId: z.string().nullable(), isIncluded: z.boolean() }),
  ),
  method: z.enum(FIT_METHODS),
  toleranceMm: toleranceSchema,
});
export type FitDraft = z.infer<typeof fitDraftSchema>;

/** A member's choices for one plan, which survive a visit to the map and a restart. */
export const fitDraftPreference: Preference<FitDraft | undefined> = {
  key: 'fitDraft',
  schema: fitDraftSchema,
  defaultValue: undefined,
};

/** The choices of `job`, or the defaults without one. */
export function createFitDraft(job?: RestorationSolution): FitDraft {
  return {
    choices: job?.control_pairs.map(toPairChoice) ?? [],
    method: job?.method ?? 'helmert',
    toleranceMm: job?.tolerance_mm ?? DEFAULT_TOLERANCE_MM,
  };
}
