import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPeriod, type PhotoVariant } from '@/domain/photos/photoDescription';
import { hasEdits } from '@/domain/photos/photoEdits';
import { useExportPhotos } from '@/hooks/photos/useExportPhotos';
import type { BatchReport } from '@/services/photos/storePhotos';
import type { Photo } from '@/types/records/photo';
import { Banner, Button, ChoiceChips, Column, Dialog, ErrorBanner, ListRow, TaskProgress, Text } from '../ui';
import { FailureList } from './FailureList';
import { ToolbarAction } from './ToolbarAction';

const VARIANTS = ['original', 'edited'] as const;
const FORMAT_ICONS = { jpeg: 'image', zip: 'folder-zip', ledger: 'picture-as-pdf' } as const;

interface ExportPhotosProps {
  photos: Photo[];
}

function ExportDialog({ photos, onClose }: ExportPhotosProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('photos');
  const editedCount = photos.filter(hasEdits).length;
  // The default is what the screen shows, so that nobody hands over a cropped-out area by accident.
  const [variant, setVariant] = useState<PhotoVariant>(editedCount > 0 ? 'edited' : 'original');
  const [report, setReport] = useState<BatchReport>();
  const output = useExportPhotos(photos, variant, (result) =>
    result.failures.length > 0 ? setReport(result) : onClose(),
  );
  const formats = photos.length === 1 ? (['jpeg', 'ledger', 'zip'] as const) : (['ledger', 'zip'] as const);

  function renderStep(): ReactElement {
    if (report) {
      return (
        <>
          <Banner
            severity="warning"
            message={t('export.partial', { total: report.successCount, failed: report.failures.length })}
          />
          <FailureList failures={report.failures} />
        </>
      );
    }
    if (output.isBusy) {
      return (
        <>
          <TaskProgress label={t('export.progress')} fraction={output.progress ?? 0} />
          <Button variant="secondary" label={t('stop')} onPress={output.cancel} />
        </>
      );
    }
    return (
      <>
        <ErrorBanner error={output.error} />
        <ChoiceChips
          label={t('export.variant')}
          hint={t(`export.variantHints.${variant}`)}
          options={VARIANTS.map((value) => ({ value, label: t(`variants.${value}`) }))}
          value={variant}
          onChange={setVariant}
        />
        <Column gap="none">
          {formats.map((format) => (
            <ListRow
              key={format}
              icon={FORMAT_ICONS[format]}
              title={t(`export.formats.${format}`)}
              description={t(`export.formatHints.${format}`)}
              onPress={() => output.run(format)}
            />
          ))}
        </Column>
      </>
    );
  }

  return (
    <Dialog title={t('export.title')} onClose={onClose}>
      <Text variant="secondary" color="mutedText">
        {t('export.summary', { total: photos.length, edited: editedCount, dates: formatPeriod(photos) })}
      </Text>
      {renderStep()}
    </Dialog>
  );
}

export function ExportPhotosButton({ photos }: ExportPhotosProps): ReactElement {
  const { t } = useTranslation('photos');
  const [isOpen, setIsOpen] = useState(false);
  const isEmpty = photos.length === 0;
  return (
    <>
      <ToolbarAction
        icon="ios-share"
        label={t('export.title')}
        isDisabled={isEmpty}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && !isEmpty && <ExportDialog photos={photos} onClose={() => setIsOpen(false)} />}
    </>
  );
}
