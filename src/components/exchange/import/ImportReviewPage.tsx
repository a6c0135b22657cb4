import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Source } from '@/domain/exchange/readSource';
import { type CompletedImport, useConfirmImport } from '@/hooks/exchange/useConfirmImport';
import { useImportReview } from '@/hooks/exchange/useImportReview';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { Banner, Button, Card, Column, ErrorBanner, Page, TaskProgress } from '../../ui';
import { DiagnosticsBanner } from '../DiagnosticsBanner';
import { LayerChecklist } from '../LayerChecklist';
import { ScrollPanes } from '../ScrollPanes';
import { ColumnMappingCard } from './ColumnMappingCard';
import { DuplicatesCard } from './DuplicatesCard';
import { ImportSummaryCard } from './ImportSummaryCard';
import { ImportWarnings } from './ImportWarnings';
import { LotSelection } from './LotSelection';
import { PlacementCard } from './PlacementCard';
import { SkippedEntities } from './SkippedEntities';
import { UnitQuestion } from './UnitQuestion';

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
  const { settings, preview, choices, updateChoices, duplicates, policy } = review;
  const confirmation = useConfirmImport(fileName, review, onComplete);

  const skipped = settings && <SkippedEntities skippedCounts={settings.source.skippedCounts} />;
  const summary = (
    <>
      <ErrorBanner error={review.error} />
      <UnitQuestion review={review} />
      <ImportWarnings review={review} />
      {isPhone && duplicates.length > 0 && (
        <Banner
          severity="warning"
          message={t('duplicates.notice', {
            total: duplicates.length,
            policy: t(`duplicates.${policy}.name`),
          })}
        />
      )}
      {preview && <DiagnosticsBanner title={t('import.notes')} diagnostics={preview.diagnostics} />}
      <ImportSummaryCard fileName={fileName} review={review} />
      {!isPhone && skipped}
    </>
  );
  const controls = (
    <>
      {'table' in source && (
        <ColumnMappingCard
          table={source.table}
          settings={review.tableSettings}
          drawing={settings?.source}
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
      {isPhone && skipped}
    </>
  );

  return (
    <Page
      title={t('import.reviewTitle')}
      subtitle={section.name}
      width="wide"
      isScrollable={isPhone}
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
            isDisabled={!review.isCurrent || settings?.unitQuestion !== undefined}
            onPress={confirmation.run}
            testID="confirm-import"
          />
        </>
      }
    >
      <ScrollPanes left={summary} right={controls} />
    </Page>
  );
}
