import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileChooser } from '@/components/exchange/import/FileChooser';
import { ImportHistory } from '@/components/exchange/import/ImportHistory';
import { ImportReportPage } from '@/components/exchange/import/ImportReportPage';
import { ImportReviewPage } from '@/components/exchange/import/ImportReviewPage';
import { PasteDialog } from '@/components/exchange/import/PasteDialog';
import { AccuracyBadge } from '@/components/receiver/AccuracyBadge';
import { Banner, Button, Card, Page, SplitColumns, TaskProgress } from '@/components/ui';
import { checkFileSize, readSource, type Source } from '@/domain/exchange/readSource';
import { runTask } from '@/domain/task';
import type { CompletedImport } from '@/hooks/exchange/useConfirmImport';
import { useFileDrop } from '@/hooks/files/useFileDrop';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import { useNotifications } from '@/hooks/useNotifications';
import { useServices } from '@/hooks/useServices';
import { translateError } from '@/i18n/messages';
import type { PickedFile } from '@/services/files/FileService';

type ImportStep =
  | { name: 'start' | 'paste' }
  | { name: 'review'; fileName: string; source: Source; previousStep: 'start' | 'paste' }
  | { name: 'report'; completed: CompletedImport };

export function ImportScreen(): ReactElement {
  const { t, i18n } = useTranslation(['cad', 'common']);
  const { files } = useServices();
  const { showError } = useNotifications();
  const { section, canEditSection } = useOpenSite();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const [fileName, setFileName] = useState('');
  const [pastedText, setPastedText] = useState('');
  useDiscardGuard(pastedText !== '' && step.name !== 'report');

  const reading = useCancellableAction(async (options, file: PickedFile) => {
    setStep({ name: 'start' });
    setFileName(file.name);
    checkFileSize(file.sizeBytes);
    const source = await runTask(readSource(await file.readBytes()), options);
    setStep({ name: 'review', fileName: file.name, source, previousStep: 'start' });
  });

  function readFirstFile([file]: PickedFile[]): void {
    if (file && canEditSection && step.name !== 'paste') void reading.run(file);
  }
  const drop = useFileDrop(readFirstFile);

  function reviewPastedText(text: string, source: Source): void {
    setPastedText(text);
    setStep({ name: 'review', fileName: t('paste.fileName'), source, previousStep: 'paste' });
  }

  if (step.name === 'report')
    return <ImportReportPage completed={step.completed} onRestart={() => setStep({ name: 'start' })} />;
  if (step.name === 'review') {
    const showReport = (completed: CompletedImport): void => {
      if (step.previousStep === 'paste') setPastedText('');
      setStep({ name: 'report', completed });
    };
    return (
      <ImportReviewPage
        fileName={step.fileName}
        source={step.source}
        onCancel={() => setStep({ name: step.previousStep })}
        onComplete={showReport}
      />
    );
  }

  const chooser = reading.isBusy ? (
    <Card title={fileName} testID="import-progress">
      <TaskProgress label={t('import.reading')} fraction={reading.progress ?? 0} />
      <Button variant="secondary" label={t('common:actions.cancel')} onPress={reading.cancel} />
    </Card>
  ) : (
    <>
      {reading.error !== undefined && (
        <Banner
          severity="danger"
          title={t('import.refused', { name: fileName })}
          message={translateError(i18n, reading.error)}
        />
      )}
      <FileChooser
        drop={drop}
        onPickFile={() => files.pickFiles().then(readFirstFile, showError)}
        onPaste={() => setStep({ name: 'paste' })}
      />
    </>
  );
  return (
    <Page
      title={t('import.title')}
      subtitle={section.name}
      width="wide"
      status={reading.isBusy ? <AccuracyBadge /> : undefined}
    >
      <SplitColumns
        left={canEditSection ? chooser : <Banner severity="info" message={t('import.readOnly')} />}
        right={<ImportHistory />}
      />
      {step.name === 'paste' && (
        <PasteDialog
          initialText={pastedText}
          onSubmit={reviewPastedText}
          onClose={() => setStep((current) => (current.name === 'paste' ? { name: 'start' } : current))}
        />
      )}
    </Page>
  );
}
