import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandAction } from '@/hooks/admin/useAdminApi';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { type Member, ROLES, type WorkSection } from '@/types/directory';
import { Icon, ListRow, OptionDialog, Row, StatusChip } from '../ui';
import { RoleChip } from './RoleChip';

interface RoleRowProps {
  title: string;
  member: Member;
  /** One or more sections of one site. */
  sections: WorkSection[];
}

/** Shows and sets the role of `member` on `sections`. */
export function RoleRow({ title, member, sections }: RoleRowProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { sectionAccess } = useDirectory();
  const action = useCommandAction();
  const [isOpen, setIsOpen] = useState(false);
  if (member.is_admin) return <ListRow title={title} indicator={<RoleChip role="admin" />} />;

  const section_ids = sections.map(({ id }) => id);
  const grants = sectionAccess.filter(({ member_id }) => member_id === member.id);
  const roles = section_ids.map((id) => grants.find(({ section_id }) => section_id === id)?.role ?? null);
  const isMixed = new Set(roles).size > 1;
  return (
    <>
      <ListRow
        title={title}
        onPress={action.isDisabled ? undefined : () => setIsOpen(true)}
        indicator={
          <Row gap="none">
            {action.isBusy ? (
              <StatusChip severity="neutral" icon="sync" label={t('access.saving')} />
            ) : (
              <RoleChip role={isMixed ? 'mixed' : roles[0]} />
            )}
            <Icon name="arrow-drop-down" color={action.isDisabled ? 'border' : 'mutedText'} />
          </Row>
        }
      />
      {isOpen && (
        <OptionDialog
          title={`${member.display_name} / ${sections.length > 1 ? t('access.allSections') : sections[0].name}`}
          options={[null, ...ROLES].map((role) => ({
            value: role,
            label: role ? t(`common:roles.${role}`) : t('access.none'),
            description: t(`access.descriptions.${role ?? 'none'}`),
          }))}
          value={isMixed ? undefined : roles[0]}
          onSelect={(role) =>
            action.run({
              type: 'set_role',
              site_id: sections[0].site_id,
              section_ids,
              member_id: member.id,
              role,
            })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
