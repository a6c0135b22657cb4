import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import type { TableName } from '@/types/records/tables';
import { Button, EmptyState, Page } from '../ui';

interface MissingRecordPageProps {
  title: string;
  table: TableName;
  recordId: string;
  /** Shown unless the record is in another section. */
  message: string;
}

/** For a URL whose record was deleted or belongs to another section. */
export function MissingRecordPage({ title, table, recordId, message }: MissingRecordPageProps): ReactElement {
  const { t } = useTranslation('sites', { keyPrefix: 'missingRecord' });
  const { section, sections, selectSection } = useOpenSite();
  const record = useRecord(table, recordId);
  const otherSection = sections.find(({ id }) => id === record?.section_id && id !== section.id);
  return (
    <Page title={title} subtitle={section.name}>
      {otherSection ? (
        <EmptyState icon="layers" title={t('otherSection', { name: otherSection.name })}>
          <Button label={t('switchSection')} onPress={() => selectSection(otherSection.id)} />
        </EmptyState>
      ) : (
        <EmptyState icon="search-off" title={message} message={t('cause')} />
      )}
    </Page>
  );
}
