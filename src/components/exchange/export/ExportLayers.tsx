import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ExportContent, SURVEY_SOURCE_ID } from '@/domain/exchange/exportDrawing';
import type { ExportSelection } from '@/hooks/exchange/useExportContent';
import { spacing } from '@/theme/metrics';
import { Card, CheckboxRow, Column, Text } from '../../ui';
import { LayerChecklist } from '../LayerChecklist';

export function ExportLayers({
  selection,
  content,
}: {
  selection: ExportSelection;
  content: ExportContent | undefined;
}): ReactElement {
  const { t } = useTranslation('cad');
  const { storedDrawings, excludedLayers, setExcludedLayers, setDrawingIncluded } = selection;

  function renderLayers(sourceId: string): ReactElement | undefined {
    const layerCounts = content?.layerCountsBySource.get(sourceId);
    return (
      layerCounts && (
        <LayerChecklist
          layerCounts={layerCounts}
          excludedLayers={excludedLayers.get(sourceId)}
          onChange={(layers) => setExcludedLayers(sourceId, layers)}
        />
      )
    );
  }

  return (
    <Card title={t('layers.title')}>
      <Column gap="xs">
        {renderLayers(SURVEY_SOURCE_ID)}
        {storedDrawings.map(({ id, name, isParcelMap, isIncluded }) => (
          <Column key={id} gap="none">
            <CheckboxRow
              label={name}
              description={t(isParcelMap ? 'destination.parcelBackground.name' : 'export.importedDrawing')}
              isChecked={isIncluded}
              onChange={(isChecked) => setDrawingIncluded(id, isChecked)}
            />
            {isIncluded && (
              <Column style={{ paddingLeft: spacing.xxl + spacing.xs }}>{renderLayers(id)}</Column>
            )}
          </Column>
        ))}
      </Column>
      <Text variant="caption" color="mutedText">
        {t('export.layersHint')}
      </Text>
    </Card>
  );
}
