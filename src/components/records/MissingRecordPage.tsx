import type { ReactElement } from 'react';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { EmptyState, Page } from '../ui';

/** For a URL whose record was deleted or belongs to another section. */
export function MissingRecordPage({ title, message }: { title: string; message: string }): ReactElement {
  const { section } = useOpenSite();
  return (
    <Page title={title} subtitle={section.name}>
      <EmptyState icon="search-off" title={message} />
    </Page>
  );
}
