import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  DetailRow,
  ErrorBanner,
  MainButton,
  Page,
  SwitchRow,
  TaskProgress,
  Text,
} from '@/components/ui';
import { useSiteExport } from '@/hooks/archive/useSiteExport';
import { useSiteRecords } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';

const COUNTED_TABLES = ['points', 'features', 'restoration_jobs', 'photos'] as const;

function RecordCountRow({ table }: { table: (typeof COUNTED_TABLES)[number] }): ReactElement {
  const { t } = useTranslation('sites');
  return <DetailRow label={t(`export.tables.${table}`)} value={useSiteRecords(table).length} isNumeric />;
}

export function SiteExportScreen(): ReactElement {
  const { t } = useTranslation(['sites', 'common']);
  const { site, sections } = useOpenSite();
  const { run, cancel, progress, error, isBusy, isAvailable, missingFileCount } = useSiteExport();
  const [includesMedia, setIncludesMedia] = useState(true);
  return (
    <Page
      title={t('export.title')}
      subtitle={site.name}
      actions={
        <>
          <TaskProgress label={t('export.media')} fraction={progress} />
          {isBusy && <MainButton variant="secondary" label={t('common:actions.cancel')} onPress={cancel} />}
          <MainButton
            icon="archive"
            label={t('export.action')}
            isBusy={isBusy}
            isDisabled={!isAvailable}
            onPress={() => run(includesMedia)}
          />
        </>
      }
    >
      <ErrorBanner error={error} />
      {!isAvailable && <Banner severity="warning" message={t('export.unavailable')} />}
      {missingFileCount === 0 && <Banner severity="success" message={t('export.complete')} />}
      {Boolean(missingFileCount) && (
        <Banner severity="warning" message={t('export.missingFiles', { total: missingFileCount })} />
      )}
      <Text>{t('export.explanation')}</Text>
      <Card>
        <DetailRow label={t('section')} value={sections.map(({ name }) => name).join(', ')} />
        {COUNTED_TABLES.map((table) => (
          <RecordCountRow key={table} table={table} />
        ))}
      </Card>
      <SwitchRow
        label={t('export.media')}
        description={t('export.mediaDescription')}
        isChecked={includesMedia}
        onChange={setIncludesMedia}
      />
    </Page>
  );
}
