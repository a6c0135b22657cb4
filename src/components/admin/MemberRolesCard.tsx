import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSitesByName, useSiteSections } from '@/hooks/admin/useDirectoryLists';
import { useDirectory } from '@/hooks/directory/useDirectory';
import type { Member, Site } from '@/types/directory';
import { Button, Card, Column, OptionDialog, Text } from '../ui';
import { RoleRow } from './RoleRow';

/** With more sites than this, only those on which the member has a role are listed at first. */
const MAX_UNFILTERED_SITE_COUNT = 5;

function SiteRoles({ member, site }: { member: Member; site: Site }): ReactElement | null {
  const { t } = useTranslation('admin');
  const sections = useSiteSections(site.id);
  if (sections.length === 0) return null;
  return (
    <Column gap="none">
      <Text role="heading" aria-level={3} variant="label" color="accent">
        {site.name}
      </Text>
      {sections.length > 1 && <RoleRow title={t('access.allSections')} member={member} sections={sections} />}
      {sections.map((section) => (
        <RoleRow key={section.id} title={section.name} member={member} sections={[section]} />
      ))}
    </Column>
  );
}

export function MemberRolesCard({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('admin');
  const sites = useSitesByName();
  const grants = useDirectory().sectionAccess.filter(({ member_id }) => member_id === member.id);
  const [addedSiteIds, setAddedSiteIds] = useState<string[]>([]);
  const [isAdding, setIsAdding] = useState(false);
  if (member.is_admin || sites.length === 0) {
    return (
      <Card title={t('access.title')}>
        <Text color="mutedText">{t(member.is_admin ? 'access.adminNote' : 'access.noSites')}</Text>
      </Card>
    );
  }

  const listedSiteIds = new Set([...grants.map(({ site_id }) => site_id), ...addedSiteIds]);
  const isListed = ({ id }: Site): boolean =>
    sites.length <= MAX_UNFILTERED_SITE_COUNT || listedSiteIds.has(id);
  const otherSites = sites.filter((site) => !isListed(site));
  return (
    <Card title={t('access.title')}>
      {sites.filter(isListed).map((site) => (
        <SiteRoles key={site.id} member={member} site={site} />
      ))}
      {otherSites.length > 0 && (
        <Button
          variant="secondary"
          icon="add"
          label={t('access.addSite')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <OptionDialog
          title={t('access.addSite')}
          options={otherSites.map(({ id, name }) => ({ value: id, label: name }))}
          onSelect={(siteId) => setAddedSiteIds([...addedSiteIds, siteId])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
}
