import { useTranslation } from 'react-i18next';
import { findUnusedName } from '@/domain/features/featureText';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import type { Feature, FeatureFields, FeatureType } from '@/types/records/feature';
import type { RecordChange } from '@/types/records/tables';
import { useMapSelection } from '../map/useMapSelection';
import { useSectionRecords } from '../records/useRecords';
import { useSaveChanges } from '../records/useSaveChanges';
import { useOpenSite } from '../site/useOpenSite';
import { useNotifications } from '../useNotifications';

export type FeatureAttributes = Pick<FeatureFields, 'name' | 'layer' | 'pipe_diameter_mm'>;

interface FeatureSaver {
  /** The type's name with the next number. The layer and the diameter are those of the type's latest feature. */
  getDefaultAttributes: (type: FeatureType) => FeatureAttributes;
  /** Updates `existingFeature`, or else inserts, in one save with `pointInserts`. Selects the feature. */
  saveFeature: (
    fields: FeatureFields,
    existingFeature?: Feature,
    pointInserts?: RecordChange[],
  ) => Promise<void>;
}

export function useSaveFeature(): FeatureSaver {
  const { t } = useTranslation('drawing');
  const { sectionScope } = useOpenSite();
  const { showToast } = useNotifications();
  const { selectFeature } = useMapSelection();
  const features = useSectionRecords('features');
  const saveChanges = useSaveChanges();
  return {
    getDefaultAttributes(type) {
      const typeName = t(`types.${type}`);
      const latest = features
        .filter((feature) => feature.type === type && feature.import_id === undefined)
        .sort((left, right) => right.updated_at - left.updated_at)
        .at(0);
      const name = findUnusedName(features, (sequenceNumber) =>
        t('defaultName', { type: typeName, sequenceNumber }),
      );
      return { name, layer: latest?.layer ?? typeName, pipe_diameter_mm: latest?.pipe_diameter_mm };
    },
    async saveFeature(fields, existingFeature, pointInserts = []) {
      const change = existingFeature
        ? buildUpdate('features', existingFeature, fields)
        : buildInsert('features', sectionScope, fields);
      await saveChanges([...pointInserts, change]);
      selectFeature(change.id);
      showToast(t('saved', { name: fields.name }));
    },
  };
}
