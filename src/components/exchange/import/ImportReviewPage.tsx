import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Source } from '@/domain/exchange/readSource';
import { formatMeters } from '@/domain/text/numbers';
import { type CompletedImport, useConfirmImport } from '@/hooks/exchange/useConfirmImport';
import { useImportReview } from '@/hooks/exchange/useImportReview';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { Button, Card, Column, DetailRow, ErrorBanner, Page, SplitColumns, StatusChip } from '../../ui';
import { DiagnosticsBanner } from '../DiagnosticsBanner';
import { DrawingPreview } from '../DrawingPreview';
import { EntityCountList } from '../EntityCountList';
import { LayerChecklist } from '../LayerChecklist';
import { TaskProgress } from '../TaskProgress';
import { ColumnMappingCard } from './ColumnMappingCard';
import { DuplicatesCard } from './DuplicatesCard';
import { ImportWarnings } from './ImportWarnings';
import { LotSelection } from './LotSelection';
import { PlacementCard } from './PlacementCard';
import { SkippedEntities } from './SkippedEntities';

interface ImportReviewPageProps {
  fileName: string;
  source: Source;
  onCancel: () => void;
  onComplete: (completed: CompletedImport) => void;
}

export function ImportReviewPage({
  fileName,
  source,
  onCancel,
  onComplete,
}: ImportReviewPageProps): ReactElement {
  const { t } = useTranslation(['cad', 'common']);
  const { section } = useOpenSite();
  const isPhone = useLayoutSize() === 'phone';
  const review = useImportReview(source);
  const { settings, preview, choices, updateChoices } = review;
  const confirmation = useConfirmImport(fileName, review, onComplete);

  const summary = (
    <>
      <ErrorBanner error={review.error} />
      <ImportWarnings review={review} />
      {settings && preview && (
        <>
          <Card
            title={fileName}
            actions={
              <StatusChip
                severity="info"
                icon="description"
                label={t(`formats.${settings.source.format}`)}
                testID="import-format"
              />
            }
          >
            <DrawingPreview
              drawing={preview.drawing}
              bounds={preview.bounds}
              sitePositions={settings.destination === 'coordinateSet' ? undefined : review.site.positions}
            />
            <EntityCountList counts={preview.counts} />
            <Column gap="none" testID="import-bounds">
              {(['x', 'y'] as const).map((axis) => (
                <DetailRow
                  key={axis}
                  isNumeric
                  label={t(`columns.${axis}`)}
                  value={t('preview.range', {
                    min: formatMeters(preview.bounds[`min_${axis}`]),
                    max: formatMeters(preview.bounds[`max_${axis}`]),
                  })}
                />
              ))}
            </Column>
          </Card>
          <DiagnosticsBanner title={t('import.notes')} diagnostics={preview.diagnostics} />
          <SkippedEntities skippedCounts={settings.source.skippedCounts} />
        </>
      )}
    </>
  );
  const controls = (
    <>
      {'table' in source && (
        <ColumnMappingCard
          table={source.table}
          settings={review.tableSettings}
          onChange={review.setTableSettings}
        />
      )}
      <DuplicatesCard review={review} />
      {settings && <PlacementCard review={review} settings={settings} />}
      {settings && (
        <LotSelection
          drawing={settings.source.drawing}
          lots={choices.lots ?? []}
          onChange={(lots) => updateChoices({ lots })}
        />
      )}
      {settings && 'drawings' in source && (
        <Card title={t('layers.title')}>
          <LayerChecklist
            layerCounts={settings.layerCounts}
            excludedLayers={choices.excludedLayers}
            onChange={(excludedLayers) => updateChoices({ excludedLayers })}
          />
        </Card>
      )}
    </>
  );

  return (
    <Page
      title={t('import.reviewTitle')}
      subtitle={section.name}
      width="wide"
      actions={
        <>
          {confirmation.error !== undefined && (
            <Column style={{ width: '100%' }}>
              <ErrorBanner error={confirmation.error} />
            </Column>
          )}
          <TaskProgress
            label={t(confirmation.isBusy ? 'import.saving' : 'import.previewing')}
            fraction={confirmation.progress ?? review.progress}
          />
          <Button
            isFlexible={isPhone}
            variant="secondary"
            label={t('common:actions.cancel')}
            onPress={confirmation.isBusy ? confirmation.cancel : onCancel}
          />
          <Button
            isFlexible={isPhone}
            icon="check"
            label={t('import.confirm')}
            isBusy={confirmation.isBusy}
            isDisabled={!review.isCurrent}
            onPress={confirmation.run}
            testID="confirm-import"
          />
        </>
      }
    >
      <SplitColumns left={summary} right={controls} />
    </Page>
  );
}
