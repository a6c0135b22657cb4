import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterByText } from '@/domain/text/search';
import { useCurrentMembers } from '@/hooks/admin/useDirectoryLists';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { Column, Icon, ListRow, Row, SearchField, Text } from '../ui';
import { RoleChip } from './RoleChip';

interface MemberListProps {
  selectedId?: string;
  onSelect: (memberId: string) => void;
}

export function MemberList({ selectedId, onSelect }: MemberListProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const [query, setQuery] = useState('');
  const members = filterByText(
    useCurrentMembers(),
    query,
    (member) => `${member.display_name} ${member.email}`,
  );
  const assignedMemberIds = new Set(useDirectory().sectionAccess.map(({ member_id }) => member_id));
  return (
    <Column gap="sm">
      <SearchField label={t('members.search')} value={query} onChangeText={setQuery} />
      {members.length === 0 && <Text color="mutedText">{t('common:noMatches')}</Text>}
      <Column gap="none">
        {members.map(({ id, display_name, email, is_admin }) => (
          <ListRow
            key={id}
            icon={id === selectedId ? 'account-circle' : 'person-outline'}
            iconColor={id === selectedId ? 'accent' : 'mutedText'}
            isSelected={selectedId === undefined ? undefined : id === selectedId}
            title={display_name}
            description={email ?? undefined}
            onPress={() => onSelect(id)}
            indicator={
              <Row gap="none">
                {(is_admin || !assignedMemberIds.has(id)) && <RoleChip role={is_admin ? 'admin' : null} />}
                <Icon name="chevron-right" color="mutedText" />
              </Row>
            }
          />
        ))}
      </Column>
    </Column>
  );
}
