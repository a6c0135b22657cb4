import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMembers } from '@/hooks/admin/useDirectoryLists';
import { Column, EmptyState } from '../ui';
import { MemberAccountCard } from './MemberAccountCard';
import { MemberRolesCard } from './MemberRolesCard';

export function MemberDetails({
  memberId,
  onRemoved,
}: {
  memberId: string;
  onRemoved: () => void;
}): ReactElement {
  const { t } = useTranslation('admin');
  const member = useCurrentMembers().find(({ id }) => id === memberId);
  if (!member) return <EmptyState icon="person-off" title={t('errors.memberNotFound')} />;
  return (
    <Column key={memberId} gap="lg">
      <MemberAccountCard member={member} onRemoved={onRemoved} />
      <MemberRolesCard member={member} />
    </Column>
  );
}
