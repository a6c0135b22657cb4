import { useMemo } from 'react';
import { applyPairChoice, type PairChoice } from '@/domain/restoration/pairing';
import { createFitDraft, type FitDraft, fitDraftPreference } from '@/store/restoration/fitDraft';
import { useMember } from '../directory/useDirectory';
import { usePreference } from '../usePreference';
import { useCurrentJobs } from './useCurrentJobs';

export interface FitDraftAccess {
  draft: FitDraft;
  updateDraft: (patch: Partial<FitDraft>) => void;
  choosePair: (choice: PairChoice) => void;
}

/** Starts from the plan's latest job, so that a colleague's exclusions carry over. */
export function useFitDraft(planId: string): FitDraftAccess {
  const [storedDraft, setDraft] = usePreference(fitDraftPreference, `${useMember().id}/${planId}`);
  const job = useCurrentJobs().find(({ coordinate_set_id }) => coordinate_set_id === planId);
  const draft = useMemo(() => storedDraft ?? createFitDraft(job), [storedDraft, job]);
  return {
    draft,
    updateDraft: (patch) => setDraft({ ...draft, ...patch }),
    choosePair: (choice) => setDraft({ ...draft, choices: applyPairChoice(draft.choices, choice) }),
  };
}
