import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSiteData } from '@/hooks/records/useSiteData';
import { type OpenSite, OpenSiteContext } from '@/hooks/site/useOpenSite';
import { usePreference } from '@/hooks/usePreference';
import { getScopeRole, hasMinimumRole } from '@/domain/records/roles';
import { selectedSectionPreference } from '@/store/preferences/appPreferences';
import { Button, EmptyState, ErrorBanner, LoadingState, Page } from '../ui';

/** Undefined while the member can see no section of the site. */
function useSiteSelection(siteId: string): OpenSite | undefined {
  const { roles, sites, sections: allSections } = useDirectory();
  const [selectedId, selectSection] = usePreference(selectedSectionPreference, `${roles.id}/${siteId}`);
  const site = sites.find(({ id }) => id === siteId);
  const sections = useMemo(
    () =>
      allSections.filter(({ site_id }) => site_id === siteId).sort((left, right) => left.order - right.order),
    [allSections, siteId],
  );
  const section = sections.find(({ id }) => id === selectedId) ?? sections.at(0);
  const sectionId = section?.id ?? null;
  const siteScope = useMemo(() => ({ site_id: siteId, section_id: null }), [siteId]);
  const sectionScope = useMemo(() => ({ site_id: siteId, section_id: sectionId }), [siteId, sectionId]);
  const siteRole = getScopeRole(roles, siteScope);
  const sectionRole = getScopeRole(roles, sectionScope);

  return useMemo(() => {
    if (!site || !section || !siteRole || !sectionRole) return undefined;
    const canEditSection = hasMinimumRole(sectionRole, 'editor');
    const canEditSite = hasMinimumRole(siteRole, 'editor');
    return {
      site,
      sections,
      section,
      siteScope,
      sectionScope,
      siteRole,
      sectionRole,
      canEditSection,
      canEditSite,
      selectSection,
    };
  }, [site, sections, section, siteScope, sectionScope, siteRole, sectionRole, selectSection]);
}

/** Renders its children once the site's cached records are loaded and a section is selected. */
export function OpenSiteProvider({ siteId, children }: PropsWithChildren<{ siteId: string }>): ReactElement {
  const { t } = useTranslation('sites');
  const navigation = useAppNavigation();
  const { roles, sites } = useDirectory();
  const { isLoaded, error } = useSiteData(siteId);
  const openSite = useSiteSelection(siteId);
  if (openSite && isLoaded) return <OpenSiteContext value={openSite}>{children}</OpenSiteContext>;

  const site = sites.find(({ id }) => id === siteId);
  return (
    <Page title={site?.name ?? t('title')} tone="navy">
      {openSite && (error ? <ErrorBanner error={error} /> : <LoadingState message={t('loading')} />)}
      {!site && (
        <EmptyState icon="lock-outline" title={t('unavailable.title')} message={t('unavailable.message')} />
      )}
      {site && !openSite && (
        <EmptyState icon="layers-clear" title={t('noSections')}>
          {roles.is_admin && (
            <Button
              label={t('menu.editSite')}
              onPress={() => navigation.navigate('SiteEditor', { siteId })}
            />
          )}
        </EmptyState>
      )}
    </Page>
  );
}
