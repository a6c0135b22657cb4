import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMembers, useSiteSections } from '@/hooks/admin/useDirectoryLists';
import { Card, Column, SelectField } from '../ui';
import { InviteMemberButton } from './InviteMemberButton';
import { RoleRow } from './RoleRow';

/** The role of each member on one section of the site, or on all of them. */
export function SiteAccessCard({ siteId }: { siteId: string }): ReactElement | null {
  const { t } = useTranslation('admin');
  const members = useCurrentMembers();
  const sections = useSiteSections(siteId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  if (sections.length === 0) return null;

  const selectedSection = sections.find(({ id }) => id === selectedId);
  return (
    <Card title={t('access.title')}>
      {sections.length > 1 && (
        <SelectField
          label={t('access.section')}
          options={[
            { value: null, label: t('access.allSections') },
            ...sections.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={selectedSection?.id ?? null}
          onChange={setSelectedId}
        />
      )}
      <Column gap="none">
        {members.map((member) => (
          <RoleRow
            key={member.id}
            title={member.display_name}
            member={member}
            sections={selectedSection ? [selectedSection] : sections}
          />
        ))}
      </Column>
      <InviteMemberButton variant="secondary" />
    </Card>
  );
}
