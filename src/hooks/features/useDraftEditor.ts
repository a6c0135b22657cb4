import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppError } from '@/domain/AppError';
import { createDraft } from '@/domain/features/draftEditing';
import { buildNewPointInserts, findDraftError } from '@/domain/features/draftPoints';
import type { FeatureDraft } from '@/types/featureDraft';
import type { NamedPosition } from '@/types/primitives';
import type { Feature } from '@/types/records/feature';
import { useMapTool } from '../map/useMapTool';
import { useRecord, useRecordLookup, useSectionRecords } from '../records/useRecords';
import { useOpenSite } from '../site/useOpenSite';
import { useNotifications } from '../useNotifications';
import { type DrawingToolId, useFeatureDraft } from './useFeatureDraft';
import { type FeatureAttributes, useSaveFeature } from './useSaveFeature';

export interface DraftEditor {
  draft: FeatureDraft;
  setDraft: (draft: FeatureDraft) => void;
  /** Absent for a new feature. A draft whose feature has been deleted is saved as a new one. */
  editedFeature: Feature | undefined;
  /** One for each vertex; undefined where the point has been deleted. */
  points: (NamedPosition | undefined)[];
  validationError: AppError | undefined;
  saveDraft: (attributes?: FeatureAttributes) => Promise<void>;
  /** Asks first when the draft has changes. */
  cancelDraft: () => Promise<void>;
}

export function useDraftEditor(toolId: DrawingToolId): DraftEditor {
  const { t } = useTranslation(['drawing', 'common']);
  const { requestConfirmation } = useNotifications();
  const { sectionScope } = useOpenSite();
  const { stopTool } = useMapTool();
  const { getDefaultAttributes, saveFeature } = useSaveFeature();
  const sectionPoints = useSectionRecords('points');
  const findPoint = useRecordLookup('points');
  const [storedDraft, setDraft] = useFeatureDraft(toolId);
  const draft = useMemo(
    () => storedDraft ?? createDraft(toolId === 'edit' ? 'line' : toolId),
    [storedDraft, toolId],
  );
  const { type, vertices } = draft;
  const editedFeature = useRecord('features', draft.featureId);
  const points = useMemo(
    () => vertices.map(({ id, newPoint }) => newPoint ?? findPoint(id)),
    [vertices, findPoint],
  );
  const validationError = useMemo(() => findDraftError(type, points), [type, points]);

  function closeDraft(): void {
    stopTool();
    setDraft(undefined);
  }

  async function saveDraft(
    attributes: FeatureAttributes = editedFeature ?? getDefaultAttributes(type),
  ): Promise<void> {
    if (validationError) throw validationError;
    const pointInserts = buildNewPointInserts(
      draft,
      sectionScope,
      sectionPoints.map(({ name }) => name),
      Date.now(),
    );
    await saveFeature(
      { ...attributes, type, vertex_ids: vertices.map(({ id }) => id) },
      editedFeature,
      pointInserts,
    );
    closeDraft();
  }

  async function cancelDraft(): Promise<void> {
    const request = {
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:discard.cancel'),
      isDestructive: true,
    };
    if (draft.edits.length === 0 || (await requestConfirmation(request))) closeDraft();
  }

  return { draft, setDraft, editedFeature, points, validationError, saveDraft, cancelDraft };
}
