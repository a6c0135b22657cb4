import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportFormatCard } from '@/components/exchange/export/ExportFormatCard';
import { ExportLayers } from '@/components/exchange/export/ExportLayers';
import { ExportPreview } from '@/components/exchange/export/ExportPreview';
import {
  Button,
  ChoiceChips,
  EmptyState,
  ErrorBanner,
  LoadingState,
  Page,
  SplitColumns,
  TaskProgress,
} from '@/components/ui';
import { type ExportScope, useExportContent } from '@/hooks/exchange/useExportContent';
import { useExportFile } from '@/hooks/exchange/useExportFile';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useLayoutSize } from '@/hooks/useLayoutSize';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation(['cad', 'common']);
  const { site, section, sections } = useOpenSite();
  const isPhone = useLayoutSize() === 'phone';
  const [scope, setScope] = useState<ExportScope>('section');
  const selection = useExportContent(scope);
  const file = useExportFile(selection, scope);
  const { content, error, sharing } = file;

  return (
    <Page
      title={t('export.title')}
      subtitle={scope === 'site' ? site.name : section.name}
      width="wide"
      actions={
        <>
          <TaskProgress label={t('export.writing')} fraction={sharing.progress} />
          {sharing.progress !== undefined && (
            <Button
              isFlexible={isPhone}
              variant="secondary"
              label={t('common:actions.cancel')}
              onPress={sharing.cancel}
            />
          )}
          <Button
            isFlexible={isPhone}
            icon="ios-share"
            label={t('export.confirm')}
            isDisabled={
              selection.isEmpty || error !== undefined || (!content.isLoading && !content.value?.bounds)
            }
            isBusy={sharing.isBusy}
            onPress={sharing.run}
            testID="confirm-export"
          />
        </>
      }
    >
      <ErrorBanner error={error} onRetry={content.reload} />
      <ErrorBanner error={sharing.error} />
      {sections.length > 1 && (
        <ChoiceChips
          isLabelHidden
          label={t('export.scope.label')}
          options={(['section', 'site'] as const).map((value) => ({
            value,
            label: t(`export.scope.${value}`),
          }))}
          value={scope}
          onChange={setScope}
        />
      )}
      {selection.isEmpty ? (
        <EmptyState icon="ios-share" title={t('export.empty.title')} message={t('export.empty.message')} />
      ) : (
        <SplitColumns
          left={
            <>
              <ExportFormatCard file={file} hasContent={content.latestValue?.bounds !== undefined} />
              <ExportLayers selection={selection} content={content.latestValue} />
            </>
          }
          right={
            content.latestValue ? (
              <ExportPreview content={content.latestValue} file={file} />
            ) : (
              content.isLoading && <LoadingState />
            )
          }
        />
      )}
    </Page>
  );
}
