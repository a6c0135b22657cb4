import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CompletedImport } from '@/hooks/exchange/useConfirmImport';
import { useUndoImport } from '@/hooks/exchange/useUndoImport';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useAppNavigation, useShowSiteTab } from '@/hooks/navigation/useAppNavigation';
import { useRecord } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { Banner, Button, Card, ErrorBanner, Page, SplitColumns } from '../../ui';
import { DiagnosticsBanner } from '../DiagnosticsBanner';
import { DrawingPreview } from '../DrawingPreview';
import { EntityCountList } from '../EntityCountList';
import { ImportOutcomes } from './ImportOutcomes';
import { SkippedEntities } from './SkippedEntities';

export function ImportReportPage({
  completed,
  onRestart,
}: {
  completed: CompletedImport;
  onRestart: () => void;
}): ReactElement {
  const { t } = useTranslation('cad');
  const { fileName, settings, preview, result } = completed;
  const { section } = useOpenSite();
  const navigation = useAppNavigation();
  const showSiteTab = useShowSiteTab();
  const camera = useMapCamera();
  const { clearSelection } = useMapSelection();
  const isPhone = useLayoutSize() === 'phone';
  const record = useRecord(
    settings.destination === 'parcelBackground' ? 'backgrounds' : 'imports',
    result.id,
  );
  const undo = useUndoImport(onRestart);
  const planId = result.coordinateSetId;
  const isUnchanged = result.changes.length === 0;

  function showOnMap(): void {
    clearSelection();
    camera.fitBounds(preview.bounds);
    showSiteTab('Map');
  }

  return (
    <Page
      title={t('report.title')}
      subtitle={section.name}
      width="wide"
      actions={
        <>
          <Button
            isFlexible={isPhone}
            variant="secondary"
            label={t('report.importAnother')}
            onPress={onRestart}
          />
          <Button
            isFlexible={isPhone}
            label={t(planId ? 'report.restore' : 'report.showOnMap')}
            onPress={planId ? () => navigation.replace('RestorationFit', { planId }) : showOnMap}
          />
        </>
      }
    >
      <SplitColumns
        left={
          <>
            <Banner
              severity={isUnchanged ? 'info' : 'success'}
              message={t(isUnchanged ? 'report.unchanged' : `destination.${settings.destination}.done`)}
              testID="import-done"
            />
            <Card title={fileName}>
              <EntityCountList counts={preview.counts} />
              <DrawingPreview drawing={preview.drawing} bounds={preview.bounds} />
            </Card>
          </>
        }
        right={
          <>
            <ImportOutcomes completed={completed} />
            <DiagnosticsBanner
              title={t('import.notes')}
              diagnostics={[...result.diagnostics, ...preview.diagnostics]}
            />
            <SkippedEntities skippedCounts={settings.source.skippedCounts} />
            <ErrorBanner error={undo.error} />
            {record && (
              <Button
                variant="danger"
                icon="undo"
                label={t('undo.action')}
                isBusy={undo.isBusy}
                onPress={() => undo.run(record)}
              />
            )}
          </>
        }
      />
    </Page>
  );
}
