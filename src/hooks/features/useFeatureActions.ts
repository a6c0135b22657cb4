import { useTranslation } from 'react-i18next';
import { createDraft } from '@/domain/features/draftEditing';
import { findUnusedName } from '@/domain/features/featureText';
import { buildDelete } from '@/domain/records/recordChanges';
import { MAX_NAME_LENGTH } from '@/types/primitives';
import type { Feature } from '@/types/records/feature';
import { useMapTool } from '../map/useMapTool';
import { useSectionRecords } from '../records/useRecords';
import { useSaveChanges } from '../records/useSaveChanges';
import { useStartTinTool } from '../tin/useStartTinTool';
import { useDeleteConfirmation } from '../useDeleteConfirmation';
import { useNotifications } from '../useNotifications';
import { useFeatureDraft } from './useFeatureDraft';
import { useSaveFeature } from './useSaveFeature';

const COPY_SUFFIX_LENGTH = 10;

type FeatureActions = Record<'editVertices' | 'duplicateFeature' | 'deleteFeature', () => Promise<void>>;

export function useFeatureActions(feature: Feature): FeatureActions {
  const { t } = useTranslation(['drawing', 'common']);
  const { requestConfirmation, showToast } = useNotifications();
  const confirmDelete = useDeleteConfirmation();
  const { startTool } = useMapTool();
  const { saveFeature } = useSaveFeature();
  const startTinTool = useStartTinTool();
  const saveChanges = useSaveChanges();
  const features = useSectionRecords('features');
  const [draft, setDraft] = useFeatureDraft('edit');
  const { id, name, type, vertex_ids, layer, pipe_diameter_mm, lot } = feature;

  return {
    async editVertices() {
      if (type === 'tin') return startTinTool(vertex_ids, id);
      const hasChanges = draft !== undefined && draft.edits.length > 0;
      if (hasChanges && draft.featureId === id) return startTool('edit');
      const request = {
        title: t('discard.otherTitle'),
        confirmLabel: t('common:discard.confirm'),
        isDestructive: true,
      };
      if (hasChanges && !(await requestConfirmation(request))) return;
      setDraft(createDraft(type, feature));
      startTool('edit');
    },
    duplicateFeature() {
      const copyName = findUnusedName(features, (sequenceNumber) =>
        t('copyName', { name: name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX_LENGTH), sequenceNumber }),
      );
      return saveFeature({ name: copyName, type, vertex_ids, layer, pipe_diameter_mm, lot });
    },
    async deleteFeature() {
      const isConfirmed = await confirmDelete({
        title: t('deletion.title', { name }),
        message: t('deletion.message'),
      });
      if (!isConfirmed) return;
      await saveChanges([buildDelete('features', feature)]);
      showToast(t('deleted', { name }));
    },
  };
}
