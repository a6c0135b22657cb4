import { featureDraftPreference } from '@/store/map/mapPreferences';
import type { FeatureDraft, OutlineType } from '@/types/featureDraft';
import { useMember } from '../directory/useDirectory';
import { useOpenSite } from '../site/useOpenSite';
import { usePreference } from '../usePreference';

/** The ids of the map tools that hold a draft. */
export type DrawingToolId = OutlineType | 'edit';

/** Each tool has one draft for each member and section, so starting one tool never discards the work of another. */
export function useFeatureDraft(
  toolId: DrawingToolId,
): [FeatureDraft | undefined, (draft: FeatureDraft | undefined) => void] {
  return usePreference(featureDraftPreference, `${useMember().id}/${useOpenSite().section.id}/${toolId}`);
}
