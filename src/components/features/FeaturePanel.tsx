import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResolvedFeature } from '@/domain/features/featureGeometry';
import { useMemberName } from '@/hooks/directory/useDirectory';
import { MapToolPanel } from '../map/MapToolPanel';
import { useModuleEntries } from '../modules/AppModule';
import { DetailRow } from '../ui';
import { FeatureFigures } from './FeatureFigures';

export function FeaturePanel({
  resolvedFeature,
  onClose,
}: {
  resolvedFeature: ResolvedFeature;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('drawing');
  const getMemberName = useMemberName();
  const sections = useModuleEntries('featureDetailSections');
  const { feature } = resolvedFeature;
  return (
    <MapToolPanel
      title={feature.name}
      subtitle={t(`types.${feature.type}`)}
      onClose={onClose}
      testID="feature-panel"
    >
      {feature.type !== 'tin' && <FeatureFigures type={feature.type} {...resolvedFeature} />}
      <DetailRow label={t('fields.owner')} value={getMemberName(feature.owner_id)} />
      {sections.map((DetailSection, index) => (
        <DetailSection key={index} feature={feature} />
      ))}
    </MapToolPanel>
  );
}
