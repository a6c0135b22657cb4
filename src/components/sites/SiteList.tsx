import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getInitialSiteSort, type SiteSort, siteSortSchema, sortSites } from '@/domain/progress/siteSort';
import { filterByText } from '@/domain/text/search';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSiteSummaries } from '@/hooks/sites/useSiteSummaries';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePreference } from '@/hooks/usePreference';
import type { Preference } from '@/store/preferences/preferences';
import { Column, EmptyState, Row, SearchField } from '../ui';
import { SiteCard } from './SiteCard';
import { SiteSortButton } from './SiteSortButton';
import { SiteTable } from './SiteTable';

const SITE_SORT: Preference<SiteSort> = {
  key: 'siteSort',
  schema: siteSortSchema,
  defaultValue: getInitialSiteSort('name'),
};

export function SiteList(): ReactElement {
  const { t } = useTranslation(['sites', 'common']);
  const navigation = useAppNavigation();
  const { roles } = useDirectory();
  const summaries = useSiteSummaries();
  const isPhone = useLayoutSize() === 'phone';
  const [query, setQuery] = useState('');
  const [sort, setSort] = usePreference(SITE_SORT);
  if (summaries.length === 0) {
    return (
      <EmptyState
        icon="map"
        title={t('empty.title')}
        message={t(roles.is_admin ? 'empty.admin' : 'empty.member')}
      />
    );
  }

  const matches = filterByText(sortSites(summaries, sort), query, ({ site }) => site.name);
  const openSite = (siteId: string): void => navigation.navigate('Site', { siteId });
  return (
    <Column>
      <Row>
        <Column isFlexible>
          <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        </Column>
        {isPhone && <SiteSortButton sort={sort} onSort={setSort} />}
      </Row>
      {matches.length === 0 && <EmptyState icon="search-off" title={t('common:noMatches')} />}
      {isPhone &&
        matches.map((summary) => (
          <SiteCard key={summary.site.id} summary={summary} onPress={() => openSite(summary.site.id)} />
        ))}
      {!isPhone && matches.length > 0 && (
        <SiteTable summaries={matches} sort={sort} onSort={setSort} onOpenSite={openSite} />
      )}
    </Column>
  );
}
