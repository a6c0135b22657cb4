import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResolvedFeature } from '@/domain/features/featureGeometry';
import { useCanChange, useMemberName } from '@/hooks/directory/useDirectory';
import { useFeatureActions } from '@/hooks/features/useFeatureActions';
import { useSaveFeature } from '@/hooks/features/useSaveFeature';
import { useMapShortcuts } from '@/hooks/map/useMapShortcuts';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { MapToolPanel } from '../map/MapToolPanel';
import { useModuleEntries } from '../modules/AppModule';
import { TinFigures } from '../tin/TinFigures';
import { Button, Column, DetailRow, ErrorBanner, IconButton, Text } from '../ui';
import { FeatureDialog } from './FeatureDialog';
import { FeatureFigures } from './FeatureFigures';
import { SideTable } from './SideTable';

interface FeaturePanelProps {
  resolvedFeature: ResolvedFeature;
  onClose: () => void;
}

export function FeaturePanel({
  resolvedFeature: { feature, points },
  onClose,
}: FeaturePanelProps): ReactElement {
  const { t } = useTranslation(['drawing', 'common']);
  const { canEditSection } = useOpenSite();
  const canChange = useCanChange()(feature);
  const owner = useMemberName()(feature.owner_id);
  const sections = useModuleEntries('featureDetailSections');
  const { saveFeature } = useSaveFeature();
  const { editVertices, duplicateFeature, deleteFeature } = useFeatureActions(feature);
  const deletion = useAsyncAction(deleteFeature);
  const duplication = useAsyncAction(duplicateFeature);
  const [isEditing, setIsEditing] = useState(false);
  useMapShortcuts(canChange ? { Delete: deletion.run } : {});
  const { type } = feature;

  return (
    <MapToolPanel
      title={feature.name}
      subtitle={t(`types.${type}`)}
      headerActions={
        canChange && (
          <>
            <IconButton
              icon="edit"
              color="accent"
              label={t('editAttributes')}
              onPress={() => setIsEditing(true)}
            />
            <IconButton
              icon="delete"
              color="danger"
              label={t('common:actions.delete')}
              onPress={deletion.run}
            />
          </>
        )
      }
      onClose={onClose}
      testID="feature-panel"
    >
      <ErrorBanner error={deletion.error ?? duplication.error} />
      <Column gap="xs">
        {type === 'tin' ? (
          <TinFigures points={points} />
        ) : (
          <FeatureFigures type={type} feature={feature} points={points} />
        )}
        {feature.layer ? <DetailRow label={t('fields.layer')} value={feature.layer} /> : null}
        <DetailRow label={t('fields.owner')} value={owner} />
      </Column>
      {canChange && (
        <Button variant="secondary" icon="polyline" label={t('tools.edit')} onPress={editVertices} />
      )}
      {canEditSection && !canChange && (
        <>
          <Text variant="secondary" color="mutedText">
            {t('ownedByOther', { owner })}
          </Text>
          <Button variant="secondary" icon="content-copy" label={t('duplicate')} onPress={duplication.run} />
        </>
      )}
      {sections.map((DetailSection, index) => (
        <DetailSection key={index} feature={feature} />
      ))}
      {type !== 'tin' && <SideTable type={type} points={points} />}
      {isEditing && (
        <FeatureDialog
          title={t('editAttributes')}
          attributes={feature}
          isPipe={type === 'pipe'}
          onSubmit={(attributes) => saveFeature({ ...feature, ...attributes }, feature)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </MapToolPanel>
  );
}
