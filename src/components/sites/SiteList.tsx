import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterByText } from '@/domain/text/search';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSiteSummaries } from '@/hooks/sites/useSiteSummaries';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { Column, EmptyState, SearchField } from '../ui';
import { SiteCard } from './SiteCard';
import { SiteTable } from './SiteTable';

export function SiteList(): ReactElement {
  const { t } = useTranslation(['sites', 'common']);
  const navigation = useAppNavigation();
  const { roles } = useDirectory();
  const summaries = useSiteSummaries();
  const isPhone = useLayoutSize() === 'phone';
  const [query, setQuery] = useState('');
  if (summaries.length === 0) {
    return (
      <EmptyState
        icon="map"
        title={t('empty.title')}
        message={t(roles.is_admin ? 'empty.admin' : 'empty.member')}
      />
    );
  }

  const matches = filterByText(summaries, query, ({ site }) => site.name);
  const openSite = (siteId: string): void => navigation.navigate('Site', { siteId });
  return (
    <Column>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      {matches.length === 0 && <EmptyState icon="search-off" title={t('common:noMatches')} />}
      {isPhone &&
        matches.map((summary) => (
          <SiteCard key={summary.site.id} summary={summary} onPress={() => openSite(summary.site.id)} />
        ))}
      {!isPhone && matches.length > 0 && <SiteTable summaries={matches} onOpenSite={openSite} />}
    </Column>
  );
}
